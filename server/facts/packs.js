// A fact is what reports need of a task or loan, in a few bytes. A pack is a scope's facts, end to end.
import { sql } from 'kysely';
import { insertRows } from '../database/rows.js';
import { isAmong, joinedFacts } from './dialect.js';

/** The `endAt` of a record that is still open, and so bears on every period. */
export const NO_END = Number.MAX_SAFE_INTEGER;

const NO_FACTS = new DataView(new ArrayBuffer(0));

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
 * to its pack. One value a scope crosses from the database, since a row each costs ten times as much.
 */
export async function loadPacks(db, table, scopeIds, { start, end }) {
  const { rows } = await sql`
    select c."id", (
      select ${joinedFacts(db)} from ${sql.table(table)}
      where "scope" = c."code" and "endAt" >= ${start} and "startAt" < ${end}) as "pack"
    from "factCodes" c where ${isAmong(db, 'c.id', scopeIds)}`.execute(db);
  const packs = new Map(rows.map(({ id, pack }) => [id, pack]));
  return (scopeId) => {
    const pack = packs.get(scopeId);
    return pack ? new DataView(pack.buffer, pack.byteOffset, pack.length) : NO_FACTS;
  };
}
