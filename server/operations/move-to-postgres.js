import Database from 'better-sqlite3';
import { CommandError } from '../command-error.js';
import { withInstall } from '../context.js';
import { exists } from '../database/rows.js';
import { sqliteFile } from '../database/sqlite-file.js';
import { rebuildIndex } from '../search/rebuild.js';
import { checkInstall } from './check-install.js';
import { copyTables } from './copy-tables.js';
import { copyFiles, usedFiles } from './stored-files.js';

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

async function move(source, sqlite, target, say) {
  if (await exists(target.db.read.selectFrom('workspaces')))
    throw new CommandError('The PostgreSQL database already holds a workspace.');
  if (target.config.S3_BUCKET) {
    say('Copying the files.');
    // A file that the disk lacks may be in the bucket already; the check below tells.
    await copyFiles(source.storage, target.storage, source.files);
  }
  say('Copying the records.');
  await target.db.write((trx) => copyTables(sqlite, trx));
  say('Building the search index. If this is interrupted, finish with `ewms reindex`.');
  await rebuildIndex(target);
  return checkInstall(target);
}

/** Copies the SQLite install in DATA_DIR to DATABASE_URL, and gives the check of the result. `say` gets each stage. */
export async function moveToPostgres(config, say) {
  // Opening it also brings its schema up to date.
  const source = await withInstall(
    { ...config, DATABASE_URL: undefined, S3_BUCKET: undefined },
    async ({ db, storage }) => ({
      storage,
      files: await usedFiles(db.read),
    }),
  );
  const sqlite = openAlone(config.DATA_DIR);
  return withInstall(config, (target) => move(source, sqlite, target, say)).finally(() => sqlite.close());
}
