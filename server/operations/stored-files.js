import { createHash } from 'node:crypto';
import pLimit from 'p-limit';

const FILES_AT_ONCE = 8;

/** Every file that a version names, once, with one document that uses it. */
export const usedFiles = (db) =>
  db
    .selectFrom('documentVersions')
    .select((eb) => ['storageKey', eb.fn.min('documentId').as('documentId')])
    .groupBy('storageKey')
    .execute();

const faultOf = ({ storageKey, documentId }, state) => `The file ${storageKey} of document ${documentId} is ${state}.`;

/** Runs `hashOf(stream, key)` on each file, and gives a sentence for each that is missing or differs from its key. */
async function readAll(storage, files, hashOf) {
  const faults = await pLimit(FILES_AT_ONCE).map(files, async (file) => {
    const stream = await storage
      .read(file.storageKey)
      .catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
    if (!stream) return faultOf(file, 'missing');
    return (await hashOf(stream, file.storageKey)) === file.storageKey ? null : faultOf(file, 'damaged');
  });
  return faults.filter(Boolean);
}

export const fileFaults = (storage, files) =>
  readAll(storage, files, async (stream) => {
    const hash = createHash('sha256');
    for await (const chunk of stream) hash.update(chunk);
    return hash.digest('hex');
  });

/** Copies files from one storage to another, checking each against its hash. Gives the faults of those left out. */
export const copyFiles = (from, to, files) =>
  readAll(from, files, async (stream, key) => {
    const staged = await to.stage(stream);
    try {
      if (staged.key === key) await to.keep(staged);
      return staged.key;
    } finally {
      await staged.discard();
    }
  });
