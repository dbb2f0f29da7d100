import { sql } from 'kysely';
import { hasPermission } from '../../domain/permissions.js';
import { isOneOf } from '../database/rows.js';
import { documentAclId, mayRead, readableDocuments, readableFolders } from './access.js';
import { withDocumentColumns } from './documents.js';

const MANY_CANDIDATES = 500;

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

/** The ids of the binned documents that the actor may well manage, or null if they are many. */
async function fewCandidates(db, actor, managedAclIds) {
  const ids = db.selectFrom('documents').select('id');
  const binned = ids.where('deletedAt', 'is not', null);
  const folders = db.selectFrom('folders').select('id').where('workspaceId', '=', actor.workspaceId);
  const rows = await binned
    .where('ownerId', '=', actor.id)
    .unionAll(binned.where('folderId', 'in', folders.where('aclId', 'in', managedAclIds)))
    .unionAll(ids.where('id', 'in', managedAclIds))
    .limit(MANY_CANDIDATES)
    .execute();
  return rows.length < MANY_CANDIDATES ? rows.map(({ id }) => id) : null;
}

/** The bin shows a person what they could restore. */
export async function binnedDocuments(db, actor) {
  const binned = withDocumentColumns(readableDocuments(db, actor, { binned: true }));
  if (hasPermission(actor, 'docs.manage')) return binned;
  const managed = grantedAclIds(db, actor).where('level', '=', 'manage');
  const theirs = binned.where((eb) => eb('documents.ownerId', '=', actor.id).or(documentAclId, 'in', managed));
  // Walking the whole workspace's bin fills a page soon only for someone who has much in it.
  const ids = await fewCandidates(db, actor, managed);
  return ids ? theirs.where(isOneOf('documents.id', ids)) : theirs;
}
