import { CommandError } from '../command-error.js';
import { newId } from '../database/ids.js';
import { foldName } from '../database/name-keys.js';
import { exists } from '../database/rows.js';
import { tidyFileName } from '../documents/accept-file.js';
import { createFolder } from '../documents/folders.js';
import { subfolders } from '../documents/lists.js';

async function firstOrNew(trx, owner, namesakes, folder) {
  if (namesakes.length > 0) return namesakes[0].id;
  await createFolder(trx, owner, folder);
  return folder.id;
}

/** The id of the folder at a typed path such as "archive/2026", in any case, which is created if it is missing. */
export async function folderAtPath(trx, owner, path) {
  const names = path.split(/[/\\]/).filter((part) => part.trim());
  let parentId = owner.rootFolderId;
  for (const name of names.map(tidyFileName)) {
    const siblings = await subfolders(trx, owner, parentId).execute();
    const namesakes = siblings.filter((folder) => foldName(folder.name) === foldName(name));
    if (namesakes.length > 1) throw new CommandError(`Several folders are named "${name}". Rename one first.`);
    parentId = await firstOrNew(trx, owner, namesakes, { id: newId(), parentId, name });
  }
  return parentId;
}

/** The id of the folder for one of the drive's: that of an earlier run, one of exactly its name, or a new one. */
export async function folderOfEntry(trx, owner, entry) {
  if (await exists(trx.selectFrom('folders').where('id', '=', entry.id))) return entry.id;
  const folder = { id: entry.id, parentId: entry.parent.id, name: tidyFileName(entry.name) };
  const namesakes = await subfolders(trx, owner, folder.parentId).where('name', '=', folder.name).execute();
  return firstOrNew(trx, owner, namesakes, folder);
}
