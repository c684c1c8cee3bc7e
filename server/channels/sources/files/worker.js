import { parentPort } from "node:worker_threads";
import { readFile } from "../../readers/files/index.js";
import { FileProblem } from "../../readers/files/problems.js";

parentPort.on("message", async ({ bytes, options }) => {
  try {
    parentPort.postMessage({
      file: await readFile(Buffer.from(bytes), options),
    });
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    parentPort.postMessage({ code: error.code, details: error.details });
  }
});
