import { sql } from 'kysely';

export async function up(db, { dialect }) {
  if (dialect !== 'postgres') return;
  // Every hit shows its text. Compressed and stored aside, as by default, it takes twice as long to load.
  await sql`alter table "searchTexts" set (toast_tuple_target = 8160)`.execute(db);
}
