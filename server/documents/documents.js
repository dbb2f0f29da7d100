import { newId } from '../database/ids.js';
import { sortKeyOf } from '../database/name-keys.js';
import { insertRows } from '../database/rows.js';
import { authorise, found } from '../errors.js';
import { documentAclId, readableDocuments } from './access.js';
import { loadAcl, storeAcl } from './acl.js';
import { loadFolder } from './folders.js';
import { claimFiles } from './loose-files.js';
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

const fileColumns = ({ fileName, format, sizeBytes }, version) => ({ version, fileName, format, sizeBytes });
const WITHOUT_FILE = { version: 0, fileName: null, format: null, sizeBytes: 0, textStatus: 'none' };

function documentRow(
  actor,
  { id, folderId, title, description = '', tags = [], lendable, acl, writtenAt = Date.now() },
  file,
) {
  return {
    id,
    workspaceId: actor.workspaceId,
    folderId,
    aclId: acl ? id : null,
    ownerId: actor.id,
    createdAt: writtenAt,
    updatedAt: writtenAt,
    lendable: Number(Boolean(lendable)),
    loanStatus: 'available',
    title,
    sortKey: sortKeyOf(title),
    tags: JSON.stringify(tags),
    description,
    ...(file ? { ...fileColumns(file, 1), textStatus: 'pending' } : WITHOUT_FILE),
  };
}

/** Each is `{ id?, documentId, version, file }`, and its file has been through `keepFiles`. */
async function insertVersions(trx, actor, versions) {
  await claimFiles(
    trx,
    versions.map(({ file }) => file.key),
  );
  const rows = versions.map(({ id = newId(), documentId, version, file }) => ({
    id,
    documentId,
    storageKey: file.key,
    uploadedBy: actor.id,
    uploadedAt: Date.now(),
    ...fileColumns(file, version),
  }));
  await insertRows(trx, 'documentVersions', rows);
}

/**
 * Each of `documents` is `{ fields, file? }`. The caller has checked that the actor may add to their folders.
 * Gives the `{ documentId, version }` of each file.
 */
export async function insertDocuments(trx, actor, documents) {
  await insertRows(
    trx,
    'documents',
    documents.map(({ fields, file }) => documentRow(actor, fields, file)),
  );
  for (const { fields } of documents) if (fields.acl) await storeAcl(trx, actor.workspaceId, fields.id, fields.acl);
  const versions = documents
    .filter(({ file }) => file)
    .map(({ fields, file }) => ({ documentId: fields.id, version: 1, file }));
  await insertVersions(trx, actor, versions);
  return versions;
}

/** Gives the new version's number. */
export async function insertVersion(trx, actor, document, file, id) {
  const version = document.version + 1;
  await insertVersions(trx, actor, [{ id, documentId: document.id, version, file }]);
  await updateDocument(trx, document.id, {
    ...fileColumns(file, version),
    updatedAt: Date.now(),
    textStatus: 'pending',
  });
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
