import { SqliteAdapter } from 'kysely';
import * as postgres from './postgres.js';
import * as sqlite from './sqlite.js';

/**
 * All that differs between the two databases. Neither ranks, and neither knows who may read what.
 * - `insert(trx, table, rows)` takes `[key, tokens]` pairs in order; `remove(trx, table, number)` drops a document's
 * - `newNumber(trx, documentId)` gives the number by which a new document will be known
 * - `rangesOf(reader)` gives a few ranges of numbers that hold all of a reader's documents, if that helps, or else null
 * - `find(trx, table, { token, isPrefix }, { limit, ranges, numbers })` gives the keys of the rows that have the token.
 *   It may stop at `limit` of them, and may leave out the documents outside `ranges`, or other than `numbers`
 * - `findRuns(trx, table, runs, numbers, ranges)` gives the keys of the rows in which any `{ stems, endsInPrefix }` stands.
 *   Only the documents `numbers` matter, if given, though it may return others. It may miss a single stem in a text's first part
 * - `allKeys(trx, table)`. Keys come as one Buffer of digits, parted by commas, in any order, perhaps more than once
 * - `addWords(trx, words)` adds to the vocabulary
 * - `nextStamp` marks a change, and `stampBounds` are `settled` (no stamp below it is still to come) and `horizon`
 * - `beginSearch(trx)` and `compact(trx)`
 */
export const engineOf = (trx) => (trx.getExecutor().adapter instanceof SqliteAdapter ? sqlite : postgres);
