// Ids are derived from a file's place on the drive, so a second run finds what the first made, wherever it is by then.
import { createReadStream } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { derivedId } from '../database/ids.js';
import { exists } from '../database/rows.js';
import { acceptFile, tidyFileName, titleOf } from '../documents/accept-file.js';
import { loadDocument, updateDocument } from '../documents/documents.js';
import { createFolder, loadFolder } from '../documents/folders.js';
import { subfolders } from '../documents/lists.js';
import { keepFiles } from '../documents/loose-files.js';
import { Problem } from '../errors.js';
import { addVersion, createDocument } from '../workflows/add-document.js';
import { cannotRead } from './walk.js';

// Short transactions with pauses between them leave a running server its turn to write.
const BATCH_SIZE = 20;
const PAUSE = 10;

/** Runs one entry's step. A refusal skips that entry alone; any other failure stops the import. */
async function attempt(entry, step) {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    entry.skipped = error.status === 403 || error.status === 404 ? 'The owner may not write there.' : error.message;
  }
}

async function findOrCreateFolder(trx, owner, { id, parentId, name }) {
  if (await exists(trx.selectFrom('folders').where('id', '=', id))) return id;
  const namesake = await subfolders(trx, owner, parentId).where('name', '=', name).executeTakeFirst();
  if (namesake) return namesake.id;
  await createFolder(trx, owner, { id, parentId, name });
  return id;
}

async function stageFile({ db, storage }, entry) {
  const staged = await storage.stage(createReadStream(entry.path)).catch((error) => {
    if (error.syscall === 'write') throw error;
    entry.skipped = cannotRead(error);
  });
  if (!staged) return;
  const versions = db.read.selectFrom('documentVersions').where('documentId', '=', entry.id);
  if (await exists(versions.where('storageKey', '=', staged.key))) entry.outcome = 'unchanged';
  else entry.file = await attempt(entry, () => acceptFile(staged, entry.name));
  if (!entry.file) await staged.discard();
}

async function saveFile(trx, owner, { id, parent, file, modifiedAt }, writableFolders) {
  const isKnown = await exists(trx.selectFrom('documents').where('id', '=', id));
  if (isKnown) {
    await addVersion(trx, owner, await loadDocument(trx, owner, id, 'edit'), file);
    return 'updated';
  }
  if (!writableFolders.has(parent.id)) writableFolders.add((await loadFolder(trx, owner, parent.id, 'edit')).id);
  await createDocument(trx, owner, { id, folderId: parent.id, title: titleOf(file.fileName) }, file);
  // The drive's dates are what makes "newest" and the date filter useful.
  const writtenAt = Math.max(0, Math.min(modifiedAt, Date.now()));
  await updateDocument(trx, id, { createdAt: writtenAt, updatedAt: writtenAt });
  return 'added';
}

async function prepareBatch(context, batch) {
  await Promise.all(batch.map((entry) => stageFile(context, entry)));
  const accepted = batch.filter((entry) => entry.file);
  const files = accepted.map((entry) => entry.file);
  try {
    if (files.length > 0) await keepFiles(context, files);
  } finally {
    await Promise.all(files.map((file) => file.discard()));
  }
  return accepted;
}

async function saveBatch({ db }, owner, accepted) {
  if (accepted.length === 0) return;
  await db.write(async (trx) => {
    const writableFolders = new Set();
    for (const entry of accepted)
      entry.outcome = await attempt(entry, () => saveFile(trx, owner, entry, writableFolders));
  });
  await sleep(PAUSE);
}

/** Imports what `walk` listed into a folder, leaving on each entry its `outcome` or why it was `skipped`. */
export async function importDrive(context, owner, folderId, entries, onProgress) {
  const files = [];
  for (const entry of entries) {
    entry.parent.id ??= folderId;
    entry.skipped ??= entry.parent.skipped;
    entry.id = derivedId(folderId, entry.identity, entry.isFolder);
    if (entry.skipped) continue;
    if (!entry.isFolder) files.push(entry);
    else {
      const folder = { id: entry.id, parentId: entry.parent.id, name: tidyFileName(entry.name) };
      entry.id = await attempt(entry, () => context.db.write((trx) => findOrCreateFolder(trx, owner, folder)));
    }
  }

  // The disk works on the next batch's files while the database takes the last one's records.
  let accepted = [];
  for (let start = 0; start < files.length; start += BATCH_SIZE) {
    onProgress(start, files.length);
    [accepted] = await Promise.all([
      prepareBatch(context, files.slice(start, start + BATCH_SIZE)),
      saveBatch(context, owner, accepted),
    ]);
  }
  await saveBatch(context, owner, accepted);
  onProgress(files.length, files.length);
}
