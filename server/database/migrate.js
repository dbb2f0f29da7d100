import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { CommandError } from '../command-error.js';
import { copySqlite } from './sqlite-copy.js';
import { sqliteFile } from './sqlite-file.js';

const FOLDER = new URL('migrations/', import.meta.url);

/** Each migration is `up(db, { dialect, key })`, where `key` is the type of ids and sort keys: text in byte order. */
export async function loadMigrations(dialect) {
  const key = dialect === 'postgres' ? sql`text collate "C"` : 'text';
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: (db) => up(db, { dialect, key }) };
  }
  return migrations;
}

async function appliedMigrations(db) {
  const tables = await db.migrator.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await db.migrator.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

/** Brings the schema up to date in one transaction, which only one of several starting servers runs. */
export async function migrate(db, migrations, dataDir) {
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !migrations[name])) {
    throw new CommandError(
      'This database belongs to a newer release of EWMS. Install that release, or restore a backup.',
    );
  }
  const next = Object.keys(migrations)
    .sort()
    .find((name) => !applied.includes(name));
  if (!next) return;

  if (db.dialect === 'sqlite' && applied.length > 0) {
    const folder = join(dataDir, 'before-upgrade');
    await mkdir(folder, { recursive: true });
    await copySqlite(sqliteFile(dataDir), join(folder, `${next}.sqlite`));
  }
  const { error } = await new Migrator({
    db: db.migrator,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
