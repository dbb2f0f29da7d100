import { sql } from 'kysely';

/** A column with a workspace's groups of terms that mean the same, as JSON: an array of arrays of strings. */
export const synonymsOf = (workspaceId) => sql`(
  select '[' || coalesce(string_agg("terms", ',' order by "sortKey", "id"), '') || ']'
  from "synonyms" where "workspaceId" = ${workspaceId}) as "synonyms"`;

export async function loadSynonyms(db, workspaceId) {
  const { rows } = await sql`select ${synonymsOf(workspaceId)}`.execute(db);
  return JSON.parse(rows[0].synonyms);
}
