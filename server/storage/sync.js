import { open } from 'node:fs/promises';

/** Returns once a file's bytes, or a folder's entries, are on the disk. */
export async function syncToDisk(path, { isFolder = false } = {}) {
  // Windows cannot sync a folder, and syncs a file only through a handle that may write.
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
