import { readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

/** Each migration is `up(db, { dialect, key })`, where `key` is the type of ids and sort keys: text in byte order. */
async function loadMigrations(dialect) {
  const key = dialect === 'postgres' ? sql`text collate "C"` : 'text';
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: (db) => up(db, { dialect, key }) };
  }
  return migrations;
}

export async function migrate(db) {
  const provider = { getMigrations: () => loadMigrations(db.dialect) };
  const { error } = await new Migrator({ db: db.migrator, provider }).migrateToLatest();
  if (error) throw error;
}
