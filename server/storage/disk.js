import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function sync(path) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openDiskStore(dataDir) {
  const root = join(dataDir, 'files');
  await mkdir(root, { recursive: true });
  const pathOf = (key) => join(root, key.slice(0, 2), key);

  return {
    async keep({ key, path }) {
      const folder = dirname(pathOf(key));
      await sync(path);
      if (await mkdir(folder, { recursive: true })) await sync(root);
      await rename(path, pathOf(key));
      await sync(folder);
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    withLocalFile: (key, work) => work(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
