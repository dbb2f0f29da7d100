// A document's home is the ACL that it started under. On PostgreSQL each row of its frequencies ends with that as a token.
import { sql } from 'kysely';

const FILL_HOMES = `update "searchEntries" set "home" = (
  select f."aclId" from "documents" d join "folders" f on f."id" = d."folderId" where d."id" = "documentId")`;

// Making the table anew takes a fraction of the time that updating its rows would.
const ADD_HOME_TOKENS = [
  'alter table "searchFrequencies" rename to "oldFrequencies"',
  'create table "searchFrequencies" (like "oldFrequencies")',
  `insert into "searchFrequencies" select "key", "tokens" || coalesce(' @' || "home", '')
    from "oldFrequencies" left join "searchEntries" on "number" = "key" / 256 order by "key"`,
  'drop table "oldFrequencies"',
  `set local maintenance_work_mem = '256MB'`,
  'create index "searchFrequencies_key" on "searchFrequencies" ("key")',
  `create index "searchFrequencies_tokens" on "searchFrequencies"
    using gin (array_to_tsvector(string_to_array("tokens", ' '))) with (gin_pending_list_limit = 512)`,
  'alter index "searchFrequencies_tokens" alter column 1 set statistics 0',
];

export async function up(db, { dialect, key }) {
  await db.schema.alterTable('searchEntries').addColumn('home', key).execute();
  for (const statement of [FILL_HOMES, ...(dialect === 'postgres' ? ADD_HOME_TOKENS : [])]) {
    await sql.raw(statement).execute(db);
  }
}
