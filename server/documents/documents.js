import { newId } from '../database/ids.js';
import { sortKeyOf } from '../database/name-keys.js';
import { authorise, found } from '../errors.js';
import { documentAclId, readableDocuments } from './access.js';
import { loadAcl, storeAcl } from './acl.js';
import { loadFolder } from './folders.js';
import { claimFile } from './loose-files.js';
import { documentRights } from './policy.js';
import { recordText } from './text-status.js';

/** Selects, from `documents` joined to `folders`, the rows that the policy and the presenters take. */
export const withDocumentColumns = (query) =>
  query.selectAll('documents').select([documentAclId.as('aclInForce'), 'folders.aclId as folderAclId']);

/** A readable document with `can`. `right` names what the actor must be allowed besides. */
export async function loadDocument(db, actor, id, right, options) {
  const readable = withDocumentColumns(readableDocuments(db, actor, options));
  const document = found(await readable.where('documents.id', '=', id).executeTakeFirst());
  const can = documentRights(actor, document, await loadAcl(db, document.aclInForce));
  if (right) authorise(can[right]);
  return { ...document, can };
}

export async function loadVersion(db, documentId, version) {
  const versions = db.selectFrom('documentVersions').selectAll().where('documentId', '=', documentId);
  return found(await versions.where('version', '=', version).executeTakeFirst());
}

/** For the reply to a change, after which its author may no longer be among the readers. */
export const reloadDocument = (trx, id) =>
  withDocumentColumns(trx.selectFrom('documents').innerJoin('folders', 'folders.id', 'documents.folderId'))
    .where('documents.id', '=', id)
    .executeTakeFirstOrThrow();

export const updateDocument = (trx, id, columns) =>
  trx.updateTable('documents').set(columns).where('id', '=', id).execute();

/** The caller has checked that the actor may add to the folder. */
export async function insertDocument(trx, actor, { id, folderId, title, description = '', tags = [], lendable, acl }) {
  const now = Date.now();
  await trx
    .insertInto('documents')
    .values({
      id,
      workspaceId: actor.workspaceId,
      folderId,
      aclId: acl ? id : null,
      ownerId: actor.id,
      createdAt: now,
      updatedAt: now,
      version: 0,
      sizeBytes: 0,
      lendable: Number(Boolean(lendable)),
      loanStatus: 'available',
      textStatus: 'none',
      title,
      sortKey: sortKeyOf(title),
      tags: JSON.stringify(tags),
      description,
    })
    .execute();
  if (acl) await storeAcl(trx, actor.workspaceId, id, acl);
}

/** Gives the new version's number. The file has been through `keepFiles`. */
export async function insertVersion(trx, actor, document, { key, fileName, format, sizeBytes }, id = newId()) {
  const [version, now] = [document.version + 1, Date.now()];
  const file = { version, fileName, format, sizeBytes };
  await claimFile(trx, key);
  await trx
    .insertInto('documentVersions')
    .values({ id, documentId: document.id, storageKey: key, uploadedBy: actor.id, uploadedAt: now, ...file })
    .execute();
  await updateDocument(trx, document.id, { ...file, updatedAt: now, textStatus: 'pending' });
  if (version > 1) await recordText(trx, document.id, { textStatus: 'pending' });
  return version;
}

export async function changeDocument(trx, actor, document, { title, description, tags, lendable, folderId, acl }) {
  if (folderId && folderId !== document.folderId) await loadFolder(trx, actor, folderId, 'edit');
  if (acl !== undefined) await storeAcl(trx, actor.workspaceId, document.id, acl);
  const content = { title, description, tags: tags && JSON.stringify(tags) };
  const isRewritten = Object.entries(content).some(
    ([field, value]) => value !== undefined && value !== document[field],
  );
  await updateDocument(trx, document.id, {
    ...content,
    sortKey: title && sortKeyOf(title),
    folderId,
    lendable: Number(lendable ?? document.lendable),
    aclId: acl === undefined ? document.aclId : acl && document.id,
    updatedAt: isRewritten ? Date.now() : document.updatedAt,
  });
}
