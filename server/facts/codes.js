// Facts name everything by a small number, its code. The code 0 stands for nothing.
import { sql } from 'kysely';
import { insertRows, isAmong } from '../database/rows.js';

/** A Map from id to code, for those of the ids that have one. */
export async function findCodes(db, ids) {
  if (ids.length === 0) return new Map();
  const { rows } = await sql`select "id", "code" from "factCodes" where ${isAmong(db, 'id', ids)}`.execute(db);
  return new Map(rows.map(({ id, code }) => [id, code]));
}

/** Gives a code to each id that lacks one. `codeOf` takes an id or null, and `hadCode` says if it had one before. */
export async function assignCodes(trx, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const known = await findCodes(trx, wanted);
  const missing = wanted.filter((id) => !known.has(id));
  await insertRows(
    trx,
    'factCodes',
    missing.map((id) => ({ id })),
  );
  const added = await findCodes(trx, missing);
  return { codeOf: (id) => known.get(id) ?? added.get(id) ?? 0, hadCode: (id) => known.has(id) };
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
