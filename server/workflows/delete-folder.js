import { exists } from '../database/rows.js';
import { loadAcl, storeAcl } from '../documents/acl.js';
import { updateDocument } from '../documents/documents.js';
import { Problem } from '../errors.js';
import { indexDetails } from '../search/indexing.js';

/** What the bin holds from this folder will be restored one level up, with the same readers as before. */
async function rehomeBinned(trx, folder, binned) {
  const folderAcl = folder.aclId === folder.id && (await loadAcl(trx, folder.id));
  for (const { id, aclId } of binned) {
    const takesFolderAcl = folderAcl && !aclId;
    if (takesFolderAcl) await storeAcl(trx, folder.workspaceId, id, folderAcl);
    await updateDocument(trx, id, { folderId: folder.parentId, aclId: takesFolderAcl ? id : aclId });
    await indexDetails(trx, id);
  }
}

export async function deleteFolder(trx, folder) {
  if (folder.parentId === null) throw new Problem('root_folder');
  const documents = trx.selectFrom('documents').where('folderId', '=', folder.id);
  const hasSubfolder = await exists(trx.selectFrom('folders').where('parentId', '=', folder.id));
  if (hasSubfolder || (await exists(documents.where('deletedAt', 'is', null)))) throw new Problem('folder_not_empty');

  await rehomeBinned(trx, folder, await documents.select(['id', 'aclId']).execute());
  await storeAcl(trx, folder.workspaceId, folder.id, null);
  await trx.deleteFrom('folders').where('id', '=', folder.id).execute();
}
