import PQueue from "p-queue";

/** Returns `(key, work, options)`, which runs at most `concurrency` of one key's works at a time. */
export function queuesByKey(concurrency) {
  const queues = new Map();
  return (key, work, options) => {
    if (!queues.has(key)) {
      const queue = new PQueue({ concurrency });
      queue.on("idle", () => queues.delete(key));
      queues.set(key, queue);
    }
    return queues.get(key).add(work, options);
  };
}
