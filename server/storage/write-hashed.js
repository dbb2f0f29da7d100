// Each function writes a new file, and gives its SHA-256 as `key`, and its `sizeBytes`.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';

const BYTES_PER_SYNC = 4 * 2 ** 20;

// A commit waits behind whatever else the disk is syncing, which must not be several whole files at once.
const oneAtATime = pLimit(1);
// Waiting here holds the senders back, so that any number of fast uploads take turns with other requests.
const inTurns = pLimit(2);

async function copy(chunks, path) {
  const hash = createHash('sha256');
  let [sizeBytes, syncedBytes] = [0, 0];
  const file = await open(path, 'w');
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      await inTurns(() => file.writeFile(chunk));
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

export function writeBytes(bytes, path) {
  writeFileSync(path, bytes);
  return { key: createHash('sha256').update(bytes).digest('hex'), sizeBytes: bytes.length, bytes };
}
