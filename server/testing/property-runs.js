/** fast-check's options: seeded and quick, or TEST_EFFORT times as many runs. */
export const seededRuns = (seed, numRuns) => ({ seed, numRuns: numRuns * Number(process.env.TEST_EFFORT ?? 1) });
