// A file that is sent while another thread still writes it. Clients and proxies give up on a reply that stays silent,
// and with a file between them a slow download does not hold up its writer.
import { open, rm } from 'node:fs/promises';
import { Readable, finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const CHUNK_BYTES = 256 * 1024;
const POLL_INTERVAL = 50;

async function* follow(file, writing, hasEnded) {
  for (let isWhole = false; !hasEnded();) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(CHUNK_BYTES) });
    if (bytesRead > 0) yield buffer.subarray(0, bytesRead);
    else if (isWhole) return;
    else isWhole = await Promise.race([writing, sleep(POLL_INTERVAL, false)]);
  }
}

/**
 * Creates the file at `path`, calls `write()` to fill it, and gives a stream of it once it has its first bytes. A
 * failure before that is thrown, and a later one breaks the stream. The file goes when `response` ends.
 */
export async function growingFile(path, response, write) {
  const file = await open(path, 'w+');
  let hasEnded = false;
  finished(response, () => {
    hasEnded = true;
    // What cannot be removed now is swept away later.
    Promise.allSettled([file.close(), rm(path)]);
  });
  const writing = write().then(() => true);
  // A failure that comes after the client has left concerns nobody.
  writing.catch(() => {});

  const chunks = follow(file, writing, () => hasEnded);
  const { value: first = Buffer.alloc(0) } = await chunks.next();
  const stream = Readable.from(chunks, { objectMode: false });
  stream.unshift(first);
  return stream;
}
