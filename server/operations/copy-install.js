// A backup is laid out like DATA_DIR, so backing up and restoring are one copy, made in opposite directions.
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { CommandError } from '../command-error.js';
import { copySqlite } from '../database/sqlite-copy.js';
import { assertSqliteExists, sqliteFile } from '../database/sqlite-file.js';
import { openSqlite } from '../database/sqlite.js';
import { openStorage } from '../storage/open.js';
import { syncToDisk } from '../storage/sync.js';
import { databaseFaults, stopAtDamage } from './database-faults.js';
import { copyFiles, usedFiles } from './stored-files.js';

async function prepareEmptyFolder(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new CommandError(`Cannot use ${folder}: ${error.message}`);
  });
  // A freshly formatted disk has this one entry.
  const entries = (await readdir(folder)).filter((name) => name !== 'lost+found');
  if (entries.length > 0) throw new CommandError(`${folder} is not empty, so nothing was copied into it.`);
}

/** Gives the files that the copy names, and its faults: SQLite copies a damaged page without a word. */
async function copyRecords(fromFolder, toFolder) {
  await copySqlite(sqliteFile(fromFolder), sqliteFile(toFolder));
  const db = openSqlite(toFolder, { readOnly: true });
  try {
    return { files: await usedFiles(db.read).catch(stopAtDamage), faults: await databaseFaults(db) };
  } finally {
    await db.close();
  }
}

/**
 * `from` and `to` are settings: DATA_DIR, and S3's if files are kept there. Gives the number of files, and the faults
 * of the database and of any file that could not be copied: one fault must not cost the copy of all the rest.
 */
export async function copyInstall(from, to) {
  assertSqliteExists(from.DATA_DIR);
  await prepareEmptyFolder(to.DATA_DIR);
  const unfinished = join(to.DATA_DIR, 'unfinished');
  await mkdir(unfinished);

  // The records come first, as every file that they name was stored before them, and take their place last, so that an
  // interrupted copy cannot pass for a whole one.
  const { files, faults } = await copyRecords(from.DATA_DIR, unfinished).catch(async (error) => {
    // Left empty, the folder can be used for the next try.
    await rm(unfinished, { recursive: true });
    throw error;
  });
  const fileFaults = await copyFiles(await openStorage(from), await openStorage(to), files);
  await rename(sqliteFile(unfinished), sqliteFile(to.DATA_DIR));
  await rm(unfinished, { recursive: true });
  await syncToDisk(to.DATA_DIR, { isFolder: true });
  return { fileCount: files.length, faults: [...faults, ...fileFaults] };
}
