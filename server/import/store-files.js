import { createReadStream, readFileSync } from 'node:fs';
import { isAmong } from '../database/rows.js';
import { acceptFile } from '../documents/accept-file.js';
import { keepFiles } from '../documents/loose-files.js';
import { attempt } from './attempt.js';
import { cannotRead } from './walk.js';

/** Up to this size, streaming a file costs more than copying it. */
const SMALL_FILE_BYTES = 256 * 1024;

/** A file that cannot be read is skipped, but a scratch file that cannot be written stops the import. */
async function stage(storage, entry) {
  try {
    if (entry.size > SMALL_FILE_BYTES) return await storage.stage(createReadStream(entry.path));
    return await storage.stageBytes(readFileSync(entry.path));
  } catch (error) {
    const isOfSource = error.syscall === 'read' || error.path === String(entry.path);
    if (!isOfSource) throw error;
    entry.skipped = cannotRead(error);
  }
}

/** The test of whether an entry's document has ever had this content. */
async function loadImported(db, entries) {
  const ids = entries.map((entry) => entry.id);
  const versions = await db
    .selectFrom('documentVersions')
    .select(['documentId', 'storageKey'])
    .where(isAmong(db, 'documentId', ids))
    .execute();
  return ({ id }, key) => versions.some((version) => version.documentId === id && version.storageKey === key);
}

/** Durably stores the files that are new or changed and of a supported type, and gives `{ entry, file }` for each. */
export async function storeFiles(context, entries) {
  const isImported = await loadImported(context.db.read, entries);
  const scratch = [];
  async function prepare(entry) {
    const staged = await stage(context.storage, entry);
    if (!staged) return { entry };
    scratch.push(staged);
    if (!isImported(entry, staged.key))
      return { entry, file: await attempt(entry, () => acceptFile(staged, entry.name)) };
    entry.outcome = 'unchanged';
    return { entry };
  }
  const preparing = entries.map(prepare);
  try {
    const accepted = (await Promise.all(preparing)).filter(({ file }) => file);
    const files = accepted.map(({ file }) => file);
    if (files.length > 0) await keepFiles(context, files);
    return accepted;
  } finally {
    // When one fails, the others are still being written.
    await Promise.allSettled(preparing);
    await Promise.all(scratch.map((staged) => staged.discard()));
  }
}
