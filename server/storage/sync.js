import fs from 'node:fs';
import { promisify } from 'node:util';

/** Returns once a file's bytes, or a folder's entries, are on the disk. */
export async function syncToDisk(path, { isFolder = false } = {}) {
  // Windows cannot sync a folder, and syncs a file only through a handle that may write.
  if (isFolder && process.platform === 'win32') return;
  // It has just been written, so opening it takes less than handing that to a thread.
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  await promisify(fs.fsync)(descriptor).finally(() => fs.closeSync(descriptor));
}
