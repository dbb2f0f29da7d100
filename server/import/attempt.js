import { Problem } from '../errors.js';

/** Runs one entry's step. A refusal skips that entry alone; any other failure stops the import. */
export async function attempt(entry, step) {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    entry.skipped = error.status === 403 || error.status === 404 ? 'The owner may not write there.' : error.message;
  }
}
