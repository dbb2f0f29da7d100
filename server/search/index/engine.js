import { SqliteAdapter } from 'kysely';
import * as postgres from './postgres.js';
import * as sqlite from './sqlite.js';

/**
 * All that differs between the two databases. Neither ranks, and neither knows who may read what.
 * - `insert(trx, table, rows)` takes `[key, tokens]` pairs in order; `remove(trx, table, number)` drops a document's
 * - `newNumber(trx, home)` gives the number by which a new document will be known. `home` is the id of its folder's ACL
 * - `scopeOf(reader)` says, in the engine's own terms, where all of a reader's few documents lie; or else null
 * - `find(trx, table, { token, isPrefix }, { limit, scope, numbers })` gives the keys of the rows that have the token.
 *   It may stop at `limit` of them, and may leave out the documents outside `scope`, or other than `numbers`
 * - `findRuns(trx, table, runs, numbers, scope)` gives the keys of the rows in which any `{ stems, endsInPrefix }` stands.
 *   Only the documents `numbers` matter, if given, though it may return others. It may miss a single stem in a text's first part
 * - `allKeys(trx, table)`. Keys come as one Buffer of digits, parted by commas, in any order, perhaps more than once
 * - `addWords(trx, words)` adds to the vocabulary
 * - `nextStamp` marks a change
 * - `beginSearch(trx)`, if there is one, readies the connection
 * - `openingColumns` are what a search must select first. Among them are two bounds of stamps:
 *   `settled` (none below it is still to come) and `horizon`
 * - `compact(trx)`
 */
export const engineOf = (trx) => (trx.getExecutor().adapter instanceof SqliteAdapter ? sqlite : postgres);
