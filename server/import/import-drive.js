// Ids are derived from a file's place on the drive, so a second run finds what the first made, wherever it is by then.
import { derivedId } from '../database/ids.js';
import { attempt } from './attempt.js';
import { folderOfEntry } from './folders.js';
import { saveDocuments } from './save-documents.js';
import { storeFiles } from './store-files.js';

// A batch is one short transaction. A running server has its turn to write while the next one's files are stored.
const BATCH = { files: 100, bytes: 100 * 2 ** 20 };

function* batchesOf(files) {
  let [batch, bytes] = [[], 0];
  for (const file of files) {
    bytes += file.size;
    if (batch.push(file) < BATCH.files && bytes < BATCH.bytes) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** One batch waits for the disk while the other waits to write. A failure closes the generator, and so ends both loops. */
async function twoAtOnce(batches, work) {
  async function loop() {
    for (const batch of batches) await work(batch);
  }
  const loops = [loop(), loop()];
  await Promise.all(loops).finally(() => Promise.allSettled(loops));
}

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

  let done = 0;
  onProgress(done, files.length);
  await twoAtOnce(batchesOf(files), async (batch) => {
    const stored = await storeFiles(context, batch);
    if (stored.length > 0) await db.write((trx) => saveDocuments(trx, owner, stored));
    done += batch.length;
    onProgress(done, files.length);
  });
}
