import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { LIMITS } from '../../domain/limits.js';
import { fileTooLarge } from '../documents/accept-file.js';

const SYSTEM_NAME = /^(\.|~\$|(thumbs\.db|desktop\.ini|\$recycle\.bin|system volume information|__macosx)$)/i;

function reasonToSkip(entry, name) {
  if (SYSTEM_NAME.test(name)) return 'It is a hidden, temporary or system file.';
  if (!entry.isDirectory() && !entry.isFile()) return 'It is a link or a special file.';
}

export const cannotRead = (error) => `It cannot be read (${error.code}).`;

/**
 * Lists a drive, each folder before what it holds: `{ name, label, identity, parent, path, isFolder, skipped? }`.
 * Paths are bytes, as an old drive's names need not be UTF-8. `identity` is the path within the drive.
 */
export async function walk(path, parent = { label: '', identity: '' }, entries = []) {
  for (const entry of await readdir(path, { withFileTypes: true, encoding: 'buffer' })) {
    const name = entry.name.toString();
    const found = {
      name,
      parent,
      label: parent.label ? `${parent.label}/${name}` : name,
      identity: `${parent.identity}/${entry.name.toString('hex')}`,
      path: Buffer.concat([Buffer.from(path), Buffer.from(sep), entry.name]),
      isFolder: entry.isDirectory(),
      skipped: reasonToSkip(entry, name),
    };
    entries.push(found);
    if (found.skipped) continue;
    try {
      if (found.isFolder) await walk(found.path, found, entries);
      else {
        const { size, mtimeMs } = statSync(found.path);
        Object.assign(found, { size, modifiedAt: Math.floor(mtimeMs) });
        if (size > LIMITS.uploadBytes) found.skipped = fileTooLarge().message;
      }
    } catch (error) {
      found.skipped = cannotRead(error);
    }
  }
  return entries;
}
