// Ids are derived from a file's place on the drive, so a second run finds what the first made, wherever it is by then.
import { derivedId } from '../database/ids.js';
import { attempt } from './attempt.js';
import { folderOfEntry } from './folders.js';
import { importFiles } from './import-files.js';

/** Imports what `walk` listed into a folder, leaving on each entry its `outcome` or why it was `skipped`. */
export async function importDrive(context, owner, folderId, entries, onProgress) {
  const { db } = context;
  const files = [];
  for (const entry of entries) {
    entry.parent.id ??= folderId;
    entry.skipped ??= entry.parent.skipped;
    entry.id = derivedId(folderId, entry.identity, entry.isFolder);
    if (entry.skipped) continue;
    if (entry.isFolder) entry.id = await attempt(entry, () => db.write((trx) => folderOfEntry(trx, owner, entry)));
    else files.push(entry);
  }
  await importFiles(context, owner, files, onProgress);
}
