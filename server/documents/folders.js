import { LIMITS } from '../../domain/limits.js';
import { builtInRoleId } from '../accounts/roles.js';
import { sortKeyOf } from '../database/name-keys.js';
import { Problem, authorise, found } from '../errors.js';
import { loadAcl, storeAcl } from './acl.js';
import { ancestry, subtreeHeight, subtreeIds } from './folder-tree.js';
import { folderRights } from './policy.js';

/** A folder with `can`, whether or not the actor may see it. */
export async function findFolder(db, actor, id) {
  const folder = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', id)
    .where('workspaceId', '=', actor.workspaceId)
    .executeTakeFirst();
  return folder && { ...folder, can: folderRights(actor, folder, await loadAcl(db, folder.aclId)) };
}

/** The root is there for everyone, if only as the way to what they may read in it. */
export async function loadFolder(db, actor, id, right) {
  const folder = found(await findFolder(db, actor, id));
  found(folder.can.view || folder.parentId === null);
  if (right) authorise(folder.can[right]);
  return folder;
}

function insertFolder(trx, { name, ...folder }) {
  return trx
    .insertInto('folders')
    .values({ ...folder, name, sortKey: sortKeyOf(name), createdAt: Date.now() })
    .execute();
}

export async function createRootFolder(trx, { id: workspaceId, rootFolderId: id }, createdBy) {
  await insertFolder(trx, { id, workspaceId, parentId: null, name: 'Documents', aclId: id, createdBy });
  const principalId = await builtInRoleId(trx, workspaceId, 'member');
  await storeAcl(trx, workspaceId, id, [{ principalType: 'role', principalId, level: 'edit' }]);
}

function assertDepth(levelsAbove, height) {
  // The root is not counted.
  if (levelsAbove - 1 + height > LIMITS.folderDepth)
    throw new Problem('folder_too_deep', { limit: LIMITS.folderDepth });
}

export async function createFolder(trx, actor, { id, parentId, name, acl = null }) {
  const { workspaceId } = actor;
  const parent = await loadFolder(trx, actor, parentId, 'edit');
  assertDepth((await ancestry(trx, parentId)).length, 1);
  await insertFolder(trx, { id, workspaceId, parentId, name, aclId: acl ? id : parent.aclId, createdBy: actor.id });
  if (acl) await storeAcl(trx, workspaceId, id, acl);
}

async function moveFolder(trx, actor, folder, parentId) {
  await loadFolder(trx, actor, parentId, 'edit');
  const above = await ancestry(trx, parentId);
  if (above.some(({ id }) => id === folder.id)) throw new Problem('folder_into_itself');
  assertDepth(above.length, await subtreeHeight(trx, folder.id));
  await trx.updateTable('folders').set({ parentId }).where('id', '=', folder.id).execute();
}

export async function editFolder(trx, actor, folder, { name, parentId = folder.parentId, acl }) {
  if (folder.parentId === null && (name || parentId || acl === null)) throw new Problem('root_folder');
  if (name)
    await trx
      .updateTable('folders')
      .set({ name, sortKey: sortKeyOf(name) })
      .where('id', '=', folder.id)
      .execute();
  if (parentId !== folder.parentId) await moveFolder(trx, actor, folder, parentId);
  if (acl !== undefined) await storeAcl(trx, actor.workspaceId, folder.id, acl);

  const hasOwnAcl = acl === undefined ? folder.aclId === folder.id : acl !== null;
  const aclId = hasOwnAcl ? folder.id : (await findFolder(trx, actor, parentId)).aclId;
  if (aclId === folder.aclId) return;
  // Below a folder, those that share its ACL are exactly those that inherit from it.
  await trx
    .updateTable('folders')
    .set({ aclId })
    .where('id', 'in', subtreeIds(folder.id))
    .where('aclId', '=', folder.aclId)
    .execute();
}
