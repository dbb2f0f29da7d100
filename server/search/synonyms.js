import { sql } from 'kysely';

/** A workspace's groups of terms that mean the same, as arrays of strings. */
export async function loadSynonyms(db, workspaceId) {
  const { rows } = await sql`
    select "terms" from "synonyms" where "workspaceId" = ${workspaceId} order by "sortKey", "id"`.execute(db);
  return rows.map((row) => JSON.parse(row.terms));
}
