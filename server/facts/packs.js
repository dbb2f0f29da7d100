// A fact is what reports need of a task or loan, in a few bytes. A pack is a scope's facts, end to end, as a
// list of DataViews.
import { sql } from 'kysely';
import { groupBy, insertRows } from '../database/rows.js';
import { isAmong, joinedFacts } from './dialect.js';

/** The `endAt` of a record that is still open, and so bears on every period. */
export const NO_END = Number.MAX_SAFE_INTEGER;

/** Replaces all facts of `records`. Each of `facts` is `{ record, scopes, startAt, endAt, fact }`. */
export async function replaceFacts(trx, table, records, facts) {
  await trx
    .deleteFrom(table)
    .where(isAmong(trx, 'record', records))
    .execute();
  const rows = facts.flatMap(({ scopes, ...row }) => scopes.filter(Boolean).map((scope) => ({ scope, ...row })));
  await insertRows(trx, table, rows);
}

/**
 * Loads the facts that can bear on the instants from `start` up to `end`, and returns the function from a scope's id
 * to its pack. They cross from the database as one value a scope, since a row each costs many times more. A very
 * large scope comes in several `slices`, or the database would grow and copy one huge value.
 */
export async function loadPacks(db, table, scopeIds, { start, end }, slices) {
  const boundOf = (slice) => (slice === slices ? NO_END : Math.floor(start + ((end - start) * slice) / slices) - 1);
  const parts = [];
  for (let slice = 0; slice < slices; slice++) {
    const { rows } = await sql`
      select c."id", (
        select ${joinedFacts(db)} from ${sql.table(table)}
        where "scope" = c."code" and "endAt" > ${boundOf(slice)} and "endAt" <= ${boundOf(slice + 1)} and "startAt" < ${end}
      ) as "bytes"
      from "factCodes" c where ${isAmong(db, 'c.id', scopeIds)}`.execute(db);
    for (const row of rows) if (row.bytes) parts.push(row);
  }
  const packs = groupBy(parts, 'id', ({ bytes }) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
  return (scopeId) => packs.get(scopeId) ?? [];
}
