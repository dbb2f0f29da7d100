import { openDiskStore } from './disk.js';
import { openStaging } from './staging.js';

/**
 * Files, kept under the SHA-256 of their content, in DATA_DIR or in a bucket:
 * - `stage(stream)` writes to a scratch file and gives `{ key, path, sizeBytes, discard() }`
 * - `stageBytes(bytes)` does so for a small file in a fraction of the time. It also gives the `bytes`
 * - `keep(staged)` stores it durably. Call it before writing the row that names the key
 * - `read(key)` gives a stream, and `withLocalFile(key, work)` lends a path
 * - `remove(key)`, and `keys()` for all that is stored
 * - `scratchPath()` names a scratch file, which `clearAbandoned()` removes if this process dies
 */
export async function openStorage(config) {
  const staging = await openStaging(config.DATA_DIR);
  const store = config.S3_BUCKET
    ? (await import('./s3.js')).openS3Store(config, staging)
    : await openDiskStore(config.DATA_DIR);
  return { ...staging, ...store };
}
