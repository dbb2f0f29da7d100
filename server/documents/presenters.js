import { DAY } from '../../domain/calendar.js';
import { FORMATS, typeOfFormat } from '../../domain/formats.js';
import { LIMITS } from '../../domain/limits.js';
import { namesOf } from '../accounts/principals.js';
import { toInstant } from '../http/reply-values.js';
import { loadAcls } from './acl.js';
import { ancestry } from './folder-tree.js';
import { documentRights, folderRights, rightsUnder } from './policy.js';

const isReadable = (actor, acl) => rightsUnder(actor, acl).view;

export async function presentFolders(db, actor, folders) {
  const acls = await loadAcls(
    db,
    folders.map((folder) => folder.aclId),
  );
  return folders.map((folder) => ({
    id: folder.id,
    name: folder.name,
    isRoot: folder.parentId === null,
    acl: folder.aclId === folder.id && isReadable(actor, acls.get(folder.id)) ? acls.get(folder.id) : null,
    can: folderRights(actor, folder, acls.get(folder.aclId)),
  }));
}

export async function presentDocuments(db, actor, documents) {
  const aclIds = documents.flatMap((document) => [document.aclInForce, document.folderAclId]);
  const ownerIds = documents.map((document) => document.ownerId);
  const [acls, names] = await Promise.all([loadAcls(db, aclIds), namesOf(db, ownerIds)]);
  return documents.map((document) => ({
    id: document.id,
    folderId: isReadable(actor, acls.get(document.folderAclId)) ? document.folderId : null,
    title: document.title,
    description: document.description,
    tags: JSON.parse(document.tags),
    type: typeOfFormat(document.format),
    format: document.format,
    mimeType: FORMATS[document.format]?.mimeType ?? null,
    fileName: document.fileName,
    sizeBytes: document.sizeBytes,
    version: document.version,
    pageCount: document.pageCount,
    textStatus: document.textStatus,
    textProblem: document.textProblem,
    ownerId: document.ownerId,
    ownerName: names.get(document.ownerId),
    lendable: Boolean(document.lendable),
    loanStatus: document.loanStatus,
    acl: document.aclId && acls.get(document.aclId),
    createdAt: toInstant(document.createdAt),
    updatedAt: toInstant(document.updatedAt),
    deletedAt: toInstant(document.deletedAt),
    purgeAt: toInstant(document.deletedAt && document.deletedAt + LIMITS.binDays * DAY),
    can: documentRights(actor, document, acls.get(document.aclInForce)),
  }));
}

/** Where an item sits and who has access to it, as far as the actor may know. */
async function presentPlace(db, actor, { id, parentId, aclId }) {
  const above = parentId ? await ancestry(db, parentId) : [];
  const acls = await loadAcls(db, [aclId, ...above.map((folder) => folder.aclId)]);
  const lastHidden = above.findLastIndex((folder) => !isReadable(actor, acls.get(folder.aclId)));
  const path = above
    .slice(lastHidden + 1)
    .map((folder) => ({ id: folder.id, name: folder.name, isRoot: !folder.parentId }));

  const visibleEntries = (someAclId) => (isReadable(actor, acls.get(someAclId)) ? acls.get(someAclId) : []);
  const parentAclId = path.length ? above.at(-1).aclId : aclId;
  const names = await namesOf(
    db,
    [aclId, parentAclId].flatMap(visibleEntries).map((entry) => entry.principalId),
  );
  const describe = (someAclId) => ({
    entries: visibleEntries(someAclId).map((entry) => ({ ...entry, name: names.get(entry.principalId) })),
    inheritedFrom: someAclId === id ? null : (path.find((folder) => folder.id === someAclId) ?? null),
  });
  return { path, access: describe(aclId), parentAccess: path.length ? describe(parentAclId) : null };
}

export async function presentFolder(db, actor, folder) {
  const [[summary], place] = await Promise.all([presentFolders(db, actor, [folder]), presentPlace(db, actor, folder)]);
  return { ...summary, parentId: place.path.at(-1)?.id ?? null, ...place };
}

async function presentVersions(db, documentId) {
  const versions = await db
    .selectFrom('documentVersions')
    .innerJoin('users', 'users.id', 'documentVersions.uploadedBy')
    .select(['documentVersions.id', 'version', 'fileName', 'format', 'sizeBytes', 'uploadedBy', 'uploadedAt'])
    .select('displayName as uploadedByName')
    .where('documentId', '=', documentId)
    .orderBy('version', 'desc')
    .execute();
  return versions.map((version) => ({
    ...version,
    type: FORMATS[version.format].type,
    mimeType: FORMATS[version.format].mimeType,
    uploadedAt: toInstant(version.uploadedAt),
  }));
}

export async function presentDocument(db, actor, document) {
  const { id, folderId, aclInForce } = document;
  const [[summary], excerpt, versions, place] = await Promise.all([
    presentDocuments(db, actor, [document]),
    db.selectFrom('documentExcerpts').select('textExcerpt').where('documentId', '=', id).executeTakeFirst(),
    presentVersions(db, id),
    presentPlace(db, actor, { id, parentId: folderId, aclId: aclInForce }),
  ]);
  return { ...summary, textExcerpt: excerpt?.textExcerpt ?? '', versions, ...place };
}
