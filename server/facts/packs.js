// A fact is what reports need of a task or loan, in a few bytes. A pack is a scope's facts, end to end, as a
// list of DataViews.
import { sql } from 'kysely';
import { insertRows, isAmong } from '../database/rows.js';
import { countChanges } from './blocks.js';
import { joinedFacts } from './dialect.js';

const removeFacts = (trx, table, records) =>
  trx
    .deleteFrom(table)
    .where(isAmong(trx, 'record', records))
    .returning(['record', 'endAt'])
    .execute();

/**
 * Puts `facts`, each `{ record, scopes, startAt, endAt, fact }`, in place of all those of `records`. Leave new records
 * out of these: all lie at one end of an index, where PostgreSQL would take two writers' looking for a conflict.
 */
export async function replaceFacts(trx, table, records, facts) {
  const removed = records.length > 0 ? await removeFacts(trx, table, records) : [];
  const rows = facts.flatMap(({ scopes, ...row }) => scopes.filter(Boolean).map((scope) => ({ scope, ...row })));
  await insertRows(trx, table, rows);
  await countChanges(trx, table, [...removed, ...rows]);
}

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/**
 * Loads the facts that can bear on the instants from `start` up to `end`, and returns the function from a scope's id
 * to its pack. They cross from the database as one value a scope, since a row each costs many times more.
 */
export async function loadPacks(db, table, scopeIds, { start, end }) {
  const { rows } = await sql`
    select c."id", (
      select ${joinedFacts(db)} from ${sql.table(table)}
      where "scope" = c."code" and "endAt" >= ${start} and "startAt" < ${end}
    ) as "bytes"
    from "factCodes" c where ${isAmong(db, 'c.id', scopeIds)}`.execute(db);
  const packs = new Map(rows.map(({ id, bytes }) => [id, bytes ? [viewOf(bytes)] : []]));
  return (scopeId) => packs.get(scopeId) ?? [];
}
