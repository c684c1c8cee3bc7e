// Decrypting and parsing a spreadsheet blocks a thread for seconds.
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import PQueue from "p-queue";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { FileProblem } from "../../readers/files/problems.js";

// One at a time, so that the memory limit is the server's and not each upload's.
const queue = new PQueue({ concurrency: 1 });

async function read(bytes, options) {
  const worker = new Worker(new URL("./worker.js", import.meta.url), {
    workerData: { bytes, options },
    resourceLimits: { maxOldGenerationSizeMb: IMPORT_LIMITS.readMegabytes },
  });
  const signal = AbortSignal.timeout(IMPORT_LIMITS.readSeconds * 1000);
  try {
    const [{ file, code, details }] = await once(worker, "message", { signal });
    if (code) throw new FileProblem(code, details);
    return file;
  } catch (error) {
    const isOver = signal.aborted || error.code === "ERR_WORKER_OUT_OF_MEMORY";
    throw isOver ? new FileProblem("file_too_heavy") : error;
  } finally {
    await worker.terminate();
  }
}

/** The file reader's `readFile`, within the time and memory limits. */
export const readInWorker = (bytes, options) =>
  queue.add(() => read(bytes, options));
