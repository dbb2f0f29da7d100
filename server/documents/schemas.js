import { z } from 'zod';
import { DOCUMENT_TYPES, FORMATS, TEXT_PROBLEMS } from '../../domain/formats.js';
import { LIMITS } from '../../domain/limits.js';
import { ACCESS_LEVELS } from '../../domain/permissions.js';
import { id, instantOut, line, principal, text } from '../http/schemas.js';

const aclEntry = principal.extend({ level: z.enum(ACCESS_LEVELS) });
const acl = z
  .array(aclEntry)
  .max(LIMITS.aclEntries)
  .nullable()
  .describe('null inherits; [] leaves only Administrators');

/** Empty tags are dropped, and of two that differ only in case the first stays. */
function tidyTags(typed) {
  const tags = typed.map((tag) => tag.normalize().replace(/\s+/g, ' ')).filter(Boolean);
  const keys = tags.map((tag) => tag.toLowerCase());
  return tags.filter((_, index) => keys.indexOf(keys[index]) === index);
}
const tags = z.array(text(LIMITS.tag)).max(LIMITS.tagsPerDocument).transform(tidyTags);

export const folderFields = { parentId: id, name: line(LIMITS.fileName), acl };
export const documentFields = {
  folderId: id,
  title: line(LIMITS.title),
  description: text(LIMITS.description),
  tags,
  lendable: z.boolean(),
  acl,
};
export const newDocument = z.object(documentFields).partial().required({ folderId: true, title: true });

const format = z.enum(Object.keys(FORMATS));
const type = z.enum(DOCUMENT_TYPES);
const can = z.object({ view: z.boolean(), edit: z.boolean(), manage: z.boolean() });
const folderLink = z.object({ id, name: z.string(), isRoot: z.boolean() });
const access = z.object({
  entries: z.array(aclEntry.extend({ name: z.string() })),
  inheritedFrom: folderLink.nullable(),
});
const place = {
  path: z.array(folderLink).describe('The folders above it, top down, as far up as the caller may read'),
  access: access.describe('The ACL in force'),
  parentAccess: access.nullable().describe('What it would inherit'),
};
const parentIdOut = id.nullable().describe('null if the caller may not read that folder');

const folderSummary = folderLink.extend({ parentId: parentIdOut, acl, can });
export const listedFolder = folderSummary.extend({ hasSubfolders: z.boolean().describe('Any that you may read') });
export const folderReply = folderSummary.extend(place);

export const documentSummary = z.object({
  id,
  folderId: parentIdOut,
  title: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
  type: type.nullable(),
  format: format.nullable(),
  mimeType: z.string().nullable(),
  fileName: z.string().nullable(),
  sizeBytes: z.int(),
  version: z.int().describe('0 for a document without a file'),
  pageCount: z.int().nullable(),
  textStatus: z.enum(['pending', 'ready', 'none', 'failed']),
  textProblem: z.enum(Object.keys(TEXT_PROBLEMS)).nullable(),
  ownerId: id,
  ownerName: z.string(),
  lendable: z.boolean(),
  loanStatus: z.enum(['available', 'on_loan', 'reserved']),
  acl,
  createdAt: instantOut,
  updatedAt: instantOut,
  deletedAt: instantOut.nullable(),
  purgeAt: instantOut.nullable(),
  can: can.extend({ setLendable: z.boolean() }),
});

const versionReply = z.object({
  id,
  version: z.int(),
  fileName: z.string(),
  type,
  format,
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedBy: id,
  uploadedByName: z.string(),
  uploadedAt: instantOut,
});

export const documentReply = documentSummary.extend({
  textExcerpt: z.string(),
  versions: z.array(versionReply),
  ...place,
});

export const attachmentReply = z.object({ id, title: z.string(), type: type.nullable() });
