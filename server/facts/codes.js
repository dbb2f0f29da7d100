// Facts name everything by a small number, its code. The code 0 stands for nothing.
import { sql } from 'kysely';
import { insertRows } from '../database/rows.js';
import { isAmong } from './dialect.js';

/** A Map from id to code, for those of the ids that have one. */
export async function findCodes(db, ids) {
  const { rows } = await sql`select "id", "code" from "factCodes" where ${isAmong(db, 'id', ids)}`.execute(db);
  return new Map(rows.map(({ id, code }) => [id, code]));
}

/** Gives a code to each id that lacks one, and returns the function from an id, or null, to its code. */
export async function assignCodes(trx, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const codes = await findCodes(trx, wanted);
  const missing = wanted.filter((id) => !codes.has(id));
  if (missing.length > 0) {
    await insertRows(
      trx,
      'factCodes',
      missing.map((id) => ({ id })),
    );
    for (const [id, code] of await findCodes(trx, missing)) codes.set(id, code);
  }
  return (id) => codes.get(id) ?? 0;
}

/** A Map from code to `{ id, name }`, for the codes of users, groups and projects; other codes have a null name. */
export async function namesOfCodes(db, codes) {
  const { rows } = await sql`
    select c."code", c."id", coalesce(
      (select "displayName" from "users" where "id" = c."id"),
      (select "name" from "projects" where "id" = c."id"),
      (select "name" from "groups" where "id" = c."id")) as "name"
    from "factCodes" c where ${isAmong(db, 'c.code', codes)}`.execute(db);
  return new Map(rows.map((row) => [row.code, row]));
}

/** A Map from code to id. */
export async function idsOfCodes(db, codes) {
  const { rows } = await sql`select "code", "id" from "factCodes" where ${isAmong(db, 'code', codes)}`.execute(db);
  return new Map(rows.map(({ code, id }) => [code, id]));
}
