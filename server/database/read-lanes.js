import { Piscina } from 'piscina';
import { Problem } from '../errors.js';

/**
 * Threads for each kind of slow read, so that one kind never holds up another, or any other request. `reports` is for
 * the figures of a person, group or project, and `workspace` for those of everyone.
 */
const THREADS = { search: 2, reports: 1, workspace: 1, exports: 1 };
const IDLE_TIMEOUT = 5 * 60_000;
// Both lie far below the defaults, under which a thread lets several times as much garbage gather.
const resourceLimitsOf = (lane) => ({
  maxYoungGenerationSizeMb: lane === 'search' ? 12 : 6,
  maxOldGenerationSizeMb: 1024,
});

export function createReadLanes({ DATA_DIR, DATABASE_URL }) {
  const pools = {};
  const running = new Set();
  const poolOf = (lane) =>
    (pools[lane] ??= new Piscina({
      filename: new URL('read-lane-worker.js', import.meta.url).href,
      workerData: { DATA_DIR, DATABASE_URL, canWait: ['workspace', 'exports'].includes(lane) },
      // A search thread takes a second to load a large library, so one stays once it has.
      minThreads: lane === 'search' ? 1 : 0,
      maxThreads: THREADS[lane],
      idleTimeout: IDLE_TIMEOUT,
      resourceLimits: resourceLimitsOf(lane),
      // A thread that blocks between tasks would not hear that PostgreSQL has dropped its connection.
      atomics: DATABASE_URL ? 'disabled' : 'sync',
      recordTiming: false,
    }));

  return {
    /**
     * Calls the export `name` of the module at `moduleUrl` as `name(trx, input, { dialect })`, in a worker thread and
     * on one snapshot. Input and result are cloned. A mocked clock does not reach a worker: pass `now` in.
     */
    async run(lane, moduleUrl, name, input) {
      const task = poolOf(lane).run({ moduleUrl: String(moduleUrl), name, input });
      running.add(task);
      const { result, problem } = await task.finally(() => running.delete(task));
      if (problem) throw new Problem(problem.code, problem.params, problem.errors);
      return result;
    },
    async close() {
      // A read outlives a client that has hung up, and ending its thread would not interrupt its query.
      await Promise.allSettled(running);
      await Promise.all(Object.values(pools).map((pool) => pool.destroy()));
    },
  };
}
