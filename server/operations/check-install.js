import { sql } from 'kysely';
import { exists } from '../database/rows.js';
import { indexFaults } from '../search/index-faults.js';
import { databaseFaults } from './database-faults.js';
import { fileFaults, usedFiles } from './stored-files.js';

async function recordFaults(db) {
  const { rows } = await sql`select "id" from "documents"
    where "version" != (select count(*) from "documentVersions" where "documentId" = "documents"."id")`.execute(db);
  return rows.map(({ id }) => `Document ${id} does not have a file for each of its versions.`);
}

/** A running server stores files during the check, so each unexpected one is asked about again. */
async function strayFileFaults({ db, storage }, files) {
  const used = new Set(files.map((file) => file.storageKey));
  const isIn = (table, key) => exists(db.read.selectFrom(table).where('storageKey', '=', key));
  const faults = [];
  for await (const key of storage.keys()) {
    if (used.has(key) || (await isIn('looseFiles', key)) || (await isIn('documentVersions', key))) continue;
    faults.push(`The file ${key} belongs to no document.`);
  }
  return faults;
}

/** Gives the number of files read, and a sentence for each fault. Changes nothing. */
export async function checkInstall(context) {
  const { db, storage } = context;
  const files = await usedFiles(db.read);
  const faults = [
    ...(await databaseFaults(db)),
    ...(await recordFaults(db.read)),
    ...(await fileFaults(storage, files)),
    ...(await strayFileFaults(context, files)),
    ...(await indexFaults(db)),
  ];
  return { fileCount: files.length, faults };
}
