import { isAmong } from '../database/rows.js';
import { titleOf } from '../documents/accept-file.js';
import { loadDocument } from '../documents/documents.js';
import { loadFolder } from '../documents/folders.js';
import { addVersion, createDocuments } from '../workflows/add-document.js';
import { attempt } from './attempt.js';

function newDocumentOf({ id, parent, modifiedAt }, file) {
  // The drive's dates are what makes "newest" and the date filter useful.
  const writtenAt = Math.max(0, Math.min(modifiedAt, Date.now()));
  return { fields: { id, folderId: parent.id, title: titleOf(file.fileName), writtenAt }, file };
}

/** Makes a document of each `{ entry, file }`, or a new version of the one that an earlier run made. */
export async function saveDocuments(trx, owner, stored) {
  const ids = stored.map(({ entry }) => entry.id);
  const known = await trx
    .selectFrom('documents')
    .select('id')
    .where(isAmong(trx, 'id', ids))
    .execute();
  const writableFolders = new Set();
  const added = [];

  async function save(entry, file) {
    if (known.some(({ id }) => id === entry.id)) {
      await addVersion(trx, owner, await loadDocument(trx, owner, entry.id, 'edit'), file);
      return 'updated';
    }
    const folderId = entry.parent.id;
    if (!writableFolders.has(folderId)) writableFolders.add((await loadFolder(trx, owner, folderId, 'edit')).id);
    added.push(newDocumentOf(entry, file));
    return 'added';
  }

  for (const { entry, file } of stored) entry.outcome = await attempt(entry, () => save(entry, file));
  await createDocuments(trx, owner, added);
}
