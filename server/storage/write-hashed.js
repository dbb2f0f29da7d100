// Each function writes a new file, and gives its SHA-256 as `key`, and its `sizeBytes`.
import { createHash } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';

// Handing a write to its thread costs the main one more than hashing a network chunk does.
const BYTES_PER_WRITE = 2 ** 19;
const CHUNKS_PER_WRITE = 1024;
const BYTES_PER_SYNC = 4 * 2 ** 20;

// A commit waits behind whatever else the disk is syncing, which must not be several whole files at once.
const oneAtATime = pLimit(1);
// Waiting here holds the senders back, so that any number of fast uploads take turns with other requests.
const inTurns = pLimit(1);

async function* inBatches(chunks) {
  let [batch, length] = [[], 0];
  for await (const chunk of chunks) {
    batch.push(chunk);
    length += chunk.length;
    if (length < BYTES_PER_WRITE && batch.length < CHUNKS_PER_WRITE) continue;
    yield { batch, length };
    [batch, length] = [[], 0];
  }
  yield { batch, length };
}

async function writeWhole(file, { batch, length }) {
  const { bytesWritten } = await file.writev(batch);
  // A disk that fills up takes a part, and gives its error only for the rest.
  if (bytesWritten < length) await file.writeFile(Buffer.concat(batch).subarray(bytesWritten));
}

async function copy(chunks, path) {
  const hash = createHash('sha256');
  let [sizeBytes, syncedBytes] = [0, 0];
  const file = await open(path, 'w');
  try {
    for await (const part of inBatches(chunks)) {
      for (const chunk of part.batch) hash.update(chunk);
      sizeBytes += part.length;
      await inTurns(() => writeWhole(file, part));
      if (sizeBytes - syncedBytes < BYTES_PER_SYNC) continue;
      await oneAtATime(() => file.datasync());
      syncedBytes = sizeBytes;
    }
  } finally {
    await file.close();
  }
  return { key: hash.digest('hex'), sizeBytes };
}

/** Fails only once the file is closed, so that it cannot appear after its removal. */
export async function writeStream(stream, path) {
  let copying;
  try {
    return await pipeline(stream, (chunks) => (copying = copy(chunks, path)));
  } finally {
    await Promise.allSettled([copying]);
  }
}

export async function writeBytes(bytes, path) {
  await writeFile(path, bytes);
  return { key: createHash('sha256').update(bytes).digest('hex'), sizeBytes: bytes.length, bytes };
}
