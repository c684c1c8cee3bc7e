/**
 * Background work. What is due lives in the database; a job only looks for it.
 * A job never overlaps itself, and does nothing by itself until `start`.
 */
export function createJobs(log) {
  const jobs = new Map();
  let isStarted = false;

  /** Resolves after a run that began after this call. */
  function run(name) {
    const job = jobs.get(name);
    job.waiting ??= job.last.then(() => {
      job.waiting = null;
      return job.work();
    });
    job.last = job.waiting.catch((err) =>
      log.error({ err, job: name }, "job failed"),
    );
    return job.waiting;
  }

  function wake(name) {
    if (isStarted) run(name);
  }

  return {
    add(name, { everyMs, work }) {
      jobs.set(name, { everyMs, work, last: Promise.resolve() });
    },
    run,
    wake,
    start() {
      isStarted = true;
      for (const [name, job] of jobs) {
        job.timer = setInterval(() => wake(name), job.everyMs);
        wake(name);
      }
    },
    async stop() {
      isStarted = false;
      for (const job of jobs.values()) clearInterval(job.timer);
      await Promise.all([...jobs.values()].map((job) => job.last));
    },
  };
}
