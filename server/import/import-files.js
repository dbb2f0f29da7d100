import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SMALL_TEXT_BYTES } from '../extraction/queue.js';
import { saveDocuments } from './save-documents.js';
import { openTextReader } from './small-texts.js';
import { storeFiles } from './store-files.js';

// A batch is one transaction, which a server's writes wait for. Any small file may be a text, and so be indexed in it.
const BATCH = { files: 100, bytes: 100 * 2 ** 20, smallBytes: 2 ** 17 };
// While one is saved, the others wait for the disk or are read.
const BATCHES_AT_ONCE = 4;
// Lets a running server's writes in.
const PAUSE = 5;

function* batchesOf(files) {
  let [batch, bytes, smallBytes] = [[], 0, 0];
  for (const file of files) {
    bytes += file.size;
    if (file.size <= SMALL_TEXT_BYTES) smallBytes += file.size;
    if (batch.push(file) < BATCH.files && bytes < BATCH.bytes && smallBytes < BATCH.smallBytes) continue;
    yield batch;
    [batch, bytes, smallBytes] = [[], 0, 0];
  }
  if (batch.length > 0) yield batch;
}

/** A failure closes the generator `batches`, and is thrown once those under way have ended. */
async function severalAtOnce(batches, work) {
  const loops = Array.from({ length: BATCHES_AT_ONCE }, async () => {
    for (const batch of batches) await work(batch);
  });
  await Promise.all(loops).finally(() => Promise.allSettled(loops));
}

export async function importFiles(context, owner, files, onProgress) {
  const texts = openTextReader(context);
  const inTurn = pLimit(1);
  let done = 0;

  async function save(stored, readings) {
    await context.db.write(async (trx) => {
      await saveDocuments(trx, owner, stored);
      await texts.save(trx, readings);
    });
    await sleep(PAUSE);
  }

  onProgress(done, files.length);
  await severalAtOnce(batchesOf(files), async (batch) => {
    const stored = await storeFiles(context, batch);
    if (stored.length > 0) await inTurn(save, stored, await texts.read(stored));
    onProgress((done += batch.length), files.length);
  }).finally(texts.close);
}
