// Gives GIN what FTS5 has of a text's stems: every pair, and past the text's first part each stem alone too. Without it
// a phrase is looked for by reading the texts.
import { sql } from 'kysely';

const STATEMENTS = [
  `create function "sequenceLexemes"("key" bigint, "stems" text[]) returns tsvector
    language sql immutable strict parallel safe
    as $$ select array_to_tsvector(
      array(select "one" || '.' || "next" from unnest("stems", "stems"[2:]) as "pairs"("one", "next")
        where "next" is not null)
      || case when "key" % 256 > 0 then array_remove("stems", '') end
    ) $$`,
  `set local maintenance_work_mem = '256MB'`,
  `create index "searchSequences_tokens" on "searchSequences"
    using gin ("sequenceLexemes"("key", string_to_array("tokens", ' '))) with (gin_pending_list_limit = 512)`,
  'alter index "searchSequences_tokens" alter column 1 set statistics 0',
];

export async function up(db, { dialect }) {
  if (dialect === 'postgres') for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
