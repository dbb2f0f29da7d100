/** How many times as much the tests try. `npm run test:long` raises it. */
export const EFFORT = Number(process.env.TEST_EFFORT ?? 1);

/** fast-check's options: seeded and quick. */
export const seededRuns = (seed, numRuns) => ({ seed, numRuns: numRuns * EFFORT });
