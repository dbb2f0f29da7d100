// The threads of one read lane: how many, when they start and end, and which gets a read.
import { once } from 'node:events';
import { Piscina } from 'piscina';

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

export function openLanePool(lane, { DATA_DIR, DATABASE_URL }, preparation) {
  const running = new Set();
  const ready = new Set();
  const pool = new Piscina({
    filename: new URL('read-lane-worker.js', import.meta.url).href,
    workerData: { DATA_DIR, DATABASE_URL, preparation, canWait: ['workspace', 'exports'].includes(lane) },
    // A search thread takes a second to load a large library, so one stays once it has.
    minThreads: lane === 'search' ? 1 : 0,
    maxThreads: THREADS[lane],
    idleTimeout: IDLE_TIMEOUT,
    resourceLimits: resourceLimitsOf(lane),
    // A thread that blocks between tasks would not hear that PostgreSQL has dropped its connection.
    atomics: DATABASE_URL ? 'disabled' : 'sync',
    recordTiming: false,
    // Otherwise each read that ends sends one of those waiting to the back of the queue.
    stricterFIFO: true,
    // Piscina's own hands a waiting read to a thread that is still starting, even when another is free.
    loadBalancer: (_, threads) => threads.find(({ id, currentUsage }) => ready.has(id) && currentUsage === 0) ?? null,
  });
  for (const { threadId } of pool.threads) ready.add(threadId);
  pool.on('workerCreate', ({ id }) => ready.add(id));

  return {
    run(read) {
      const task = pool.run(read);
      running.add(task);
      return task.finally(() => running.delete(task));
    },
    async close() {
      // A read outlives a client that has hung up, and ending its thread would not interrupt its query.
      await Promise.allSettled(running);
      while (pool.threads.some(({ threadId }) => !ready.has(threadId))) await once(pool, 'workerCreate');
      await pool.destroy();
    },
  };
}
