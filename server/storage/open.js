import { openDiskStore } from './disk.js';
import { openStaging } from './staging.js';

/**
 * Files, kept under the SHA-256 of their content:
 * - `stage(stream)` writes to a scratch file and gives `{ key, path, sizeBytes, discard() }`
 * - `keep(staged)` stores it durably. Call it before writing the row that names the key
 * - `read(key)` gives a stream, and `withLocalFile(key, work)` lends a path
 * - `remove(key)`
 */
export async function openStorage({ DATA_DIR }) {
  return { ...(await openStaging(DATA_DIR)), ...(await openDiskStore(DATA_DIR)) };
}
