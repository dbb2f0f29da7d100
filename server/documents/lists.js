import { sql } from 'kysely';
import { hasPermission } from '../../domain/permissions.js';
import { documentAclId, mayRead, readableDocuments, readableFolders } from './access.js';
import { withDocumentColumns } from './documents.js';

const hasSubfolders = (actor) =>
  sql`exists (select 1 from "folders" as "child"
    where "child"."parentId" = "folders"."id" and ${mayRead(actor, sql.ref('child.aclId'))})`.as('hasSubfolders');

export const subfolders = (db, actor, parentId) =>
  readableFolders(db, actor).selectAll().select(hasSubfolders(actor)).where('parentId', '=', parentId);

export const documentsIn = (db, actor, folderId) =>
  withDocumentColumns(readableDocuments(db, actor)).where('documents.folderId', '=', folderId);

// Only an item with an ACL of its own can be readable where its folder is not.
const grantedAclIds = (db, actor) =>
  db.selectFrom('aclEntries').select('aclId').where('principalId', 'in', actor.principalIds);

export const sharedDocuments = (db, actor) =>
  withDocumentColumns(readableDocuments(db, actor))
    .where('documents.id', 'in', grantedAclIds(db, actor))
    .where((eb) => eb.not(mayRead(actor, sql.ref('folders.aclId'))));

export const sharedFolders = (db, actor) =>
  readableFolders(db, actor)
    .innerJoin('folders as parent', 'parent.id', 'folders.parentId')
    .selectAll('folders')
    .select(hasSubfolders(actor))
    .where('folders.id', 'in', grantedAclIds(db, actor))
    .where((eb) => eb.not(mayRead(actor, sql.ref('parent.aclId'))));

/** The bin shows a person what they could restore. */
export function binnedDocuments(db, actor) {
  const binned = withDocumentColumns(readableDocuments(db, actor, { binned: true }));
  if (hasPermission(actor, 'docs.manage')) return binned;
  const managed = grantedAclIds(db, actor).where('level', '=', 'manage');
  return binned.where((eb) => eb('documents.ownerId', '=', actor.id).or(documentAclId, 'in', managed));
}
