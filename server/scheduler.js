const TICK = 1000;

/** Runs each job at start-up, then whenever `every` milliseconds of the process's clock have passed. Returns `stop`. */
export function startScheduler(context, jobs) {
  const lastRuns = new Map();
  const running = new Map();

  function tick() {
    const now = Date.now();
    for (const job of jobs) {
      // The distance counts in both directions, so a clock that is set back does not silence a job.
      if (running.has(job) || Math.abs(now - (lastRuns.get(job) ?? -Infinity)) < job.every) continue;
      lastRuns.set(job, now);
      const run = job
        .run(context)
        .catch((error) => context.log.error({ err: error, job: job.name }, 'a scheduled job failed'))
        .finally(() => running.delete(job));
      running.set(job, run);
    }
  }

  tick();
  const timer = setInterval(tick, TICK);
  return async () => {
    clearInterval(timer);
    await Promise.all(running.values());
  };
}
