// Reading what others wrote can hold a thread for seconds, so it happens on another.
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import PQueue from "p-queue";

/**
 * Returns `(task) => answer` for the worker at `url`, which starts when first needed and
 * answers each message with one. A task past `seconds` or `megabytes` throws `tooHeavy()`.
 * With `isKept` the thread stays for the next task; otherwise its memory is given back.
 */
export function boundedWorker(url, { seconds, megabytes, tooHeavy, isKept }) {
  // One at a time, so that the memory limit is the server's and not each task's.
  const queue = new PQueue({ concurrency: 1 });
  let idle;

  async function run(task) {
    const resourceLimits = { maxOldGenerationSizeMb: megabytes };
    const worker = idle ?? new Worker(url, { resourceLimits });
    idle = undefined;
    const signal = AbortSignal.timeout(seconds * 1000);
    try {
      worker.ref();
      worker.postMessage(task);
      const [answer] = await once(worker, "message", { signal });
      if (isKept) idle = worker;
      return answer;
    } catch (error) {
      const isOver =
        signal.aborted || error.code === "ERR_WORKER_OUT_OF_MEMORY";
      throw isOver ? tooHeavy() : error;
    } finally {
      if (idle) idle.unref();
      else await worker.terminate();
    }
  }

  return (task) => queue.add(() => run(task));
}
