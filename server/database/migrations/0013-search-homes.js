// A document's home is the ACL that it started under. On PostgreSQL the sixteen rows of its frequencies become one, in
// which each token starts with the letter of its step, and the home is the last token.
import { sql } from 'kysely';

const FILL_HOMES = `update "searchEntries" set "home" = (
  select f."aclId" from "documents" d join "folders" f on f."id" = d."folderId" where d."id" = "documentId")`;

// Making the table anew takes a fraction of the time that updating its rows would.
const JOIN_STEPS = [
  'alter table "searchFrequencies" rename to "oldFrequencies"',
  'create table "searchFrequencies" (like "oldFrequencies") with (toast_tuple_target = 128)',
  `insert into "searchFrequencies"
    select "first", string_agg("letter" || replace("tokens", ' ', ' ' || "letter"), ' ') || coalesce(' @' || "home", '')
    from (
      select "key" / 16 * 16 as "first", chr(ascii('a') + ("key" % 16)::int) as "letter", "tokens",
        sum(length("tokens")) over (partition by "key" / 16 order by ctid) / 50000 as "piece"
      from "oldFrequencies"
    ) as "steps" left join "searchEntries" on "number" = "first" / 256
    group by "first", "piece", "home" order by "first"`,
  'drop table "oldFrequencies"',
  `set local maintenance_work_mem = '256MB'`,
  'create index "searchFrequencies_key" on "searchFrequencies" ("key")',
  `create index "searchFrequencies_tokens" on "searchFrequencies"
    using gin (array_to_tsvector(string_to_array("tokens", ' '))) with (gin_pending_list_limit = 256)`,
  'alter index "searchFrequencies_tokens" alter column 1 set statistics 0',
];

export async function up(db, { dialect, key }) {
  await db.schema.alterTable('searchEntries').addColumn('home', key).execute();
  for (const statement of [FILL_HOMES, ...(dialect === 'postgres' ? JOIN_STEPS : [])]) {
    await sql.raw(statement).execute(db);
  }
}
