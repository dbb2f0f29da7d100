import { mkdir, open, opendir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncToDisk } from './sync.js';

export async function openDiskStore(dataDir) {
  const root = join(dataDir, 'files');
  if (await mkdir(root, { recursive: true })) await syncToDisk(dataDir, { isFolder: true });
  const pathOf = (key) => join(root, key.slice(0, 2), key);

  // Everyone who stores into a folder waits for the sync that makes it last, whoever has created it.
  const syncedFolders = new Map();
  async function makeFolder(folder) {
    try {
      await mkdir(folder, { recursive: true });
      await syncToDisk(root, { isFolder: true });
    } catch (error) {
      syncedFolders.delete(folder);
      throw error;
    }
  }

  return {
    async keep({ key, path }) {
      const folder = dirname(pathOf(key));
      await syncToDisk(path);
      if (!syncedFolders.has(folder)) syncedFolders.set(folder, makeFolder(folder));
      await syncedFolders.get(folder);
      await rename(path, pathOf(key));
      await syncToDisk(folder, { isFolder: true });
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    withLocalFile: (key, work) => work(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
    async *keys() {
      for await (const entry of await opendir(root)) {
        if (entry.isDirectory()) for await (const file of await opendir(join(root, entry.name))) yield file.name;
      }
    },
  };
}
