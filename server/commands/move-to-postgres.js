import Database from 'better-sqlite3';
import { readConfig } from '../config.js';
import { withInstall } from '../context.js';
import { exists } from '../database/rows.js';
import { sqliteFile } from '../database/sqlite-file.js';
import { checkInstall } from '../operations/check-install.js';
import { copyTables } from '../operations/copy-tables.js';
import { copyFiles, failOnFaults, usedFiles } from '../operations/stored-files.js';
import { rebuildIndex } from '../search/rebuild.js';
import { CommandError } from './command-error.js';

/** Whatever a running server took after the copy would be left behind, so none may have the database open. */
function openAlone(dataDir) {
  const sqlite = new Database(sqliteFile(dataDir), { timeout: 0 });
  try {
    sqlite.pragma('locking_mode = exclusive');
    return sqlite.exec('begin exclusive');
  } catch (error) {
    throw error.code === 'SQLITE_BUSY'
      ? new CommandError('The SQLite database is in use. Stop the server first.')
      : error;
  }
}

async function move(source, sqlite, target) {
  if (await exists(target.db.read.selectFrom('workspaces')))
    throw new CommandError('The PostgreSQL database already holds a workspace.');
  if (target.config.S3_BUCKET) {
    console.log('Copying the files.');
    // A file that the disk lacks may be in the bucket already; the check below tells.
    await copyFiles(source.storage, target.storage, source.files);
  }
  console.log('Copying the records.');
  await target.db.write((trx) => copyTables(sqlite, trx));
  console.log('Building the search index. If this is interrupted, finish with `ewms reindex`.');
  await rebuildIndex(target);
  return checkInstall(target);
}

export async function run() {
  const config = readConfig();
  if (!config.DATABASE_URL)
    throw new CommandError('Set DATABASE_URL to the PostgreSQL database that will take the records.');
  // Opening it also brings its schema up to date.
  const source = await withInstall(
    { ...config, DATABASE_URL: undefined, S3_BUCKET: undefined },
    async ({ db, storage }) => ({
      storage,
      files: await usedFiles(db.read),
    }),
  );
  const sqlite = openAlone(config.DATA_DIR);
  const { fileCount, faults } = await withInstall(config, (target) => move(source, sqlite, target)).finally(() =>
    sqlite.close(),
  );
  failOnFaults(faults, 'The records were moved, but the check of the result found:');
  console.log(`Moved and verified every record and ${fileCount} files. The SQLite install is untouched.`);
}
