// Facts name everything by a small number, its code. The code 0 stands for nothing.
import { sql } from 'kysely';
import { insertRows, isAmong } from '../database/rows.js';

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

/** A Map from code to `{ id, name }`. The codes come by kind, and `others` have a null name. */
export async function namesOfCodes(db, { users, projects, groups, others }) {
  const { rows } = await sql`
    select "code", "id", (select "displayName" from "users" where "id" = c."id") as "name"
      from "factCodes" c where ${isAmong(db, 'code', users)}
    union all select "code", "id", (select "name" from "projects" where "id" = c."id")
      from "factCodes" c where ${isAmong(db, 'code', projects)}
    union all select "code", "id", (select "name" from "groups" where "id" = c."id")
      from "factCodes" c where ${isAmong(db, 'code', groups)}
    union all select "code", "id", null from "factCodes" where ${isAmong(db, 'code', others)}`.execute(db);
  const names = new Map();
  for (const row of rows) names.set(row.code, row);
  return names;
}

/** A Map from code to id. */
export async function idsOfCodes(db, codes) {
  const { rows } = await sql`select "code", "id" from "factCodes" where ${isAmong(db, 'code', codes)}`.execute(db);
  return new Map(rows.map(({ code, id }) => [code, id]));
}
