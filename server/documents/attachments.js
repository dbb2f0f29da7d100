// Documents as tasks and meetings attach them. Each reader sees only the attachments that they may open.
import { typeOfFormat } from '../../domain/formats.js';
import { activeUsers } from '../accounts/principals.js';
import { rolesOf } from '../accounts/roles.js';
import { isOneOf } from '../database/rows.js';
import { fieldProblem } from '../errors.js';
import { documentAclId, readableDocuments } from './access.js';
import { loadAcl } from './acl.js';

const readableAmong = (db, actor, ids) => readableDocuments(db, actor).where(isOneOf('documents.id', ids));

/** `{ id, title, type }` for those of `documentIds` that the actor may open, in the order given. */
export async function readableAttachments(db, actor, documentIds) {
  if (documentIds.length === 0) return [];
  const rows = await readableAmong(db, actor, documentIds).select(['documents.id', 'title', 'format']).execute();
  const byId = new Map(rows.map(({ id, title, format }) => [id, { id, title, type: typeOfFormat(format) }]));
  return documentIds.flatMap((id) => byId.get(id) ?? []);
}

/** The ids to store when the actor asks for `wantedIds`: those, and the current ones that they cannot see to keep. */
export async function attachmentsAfterEdit(db, actor, wantedIds, currentIds = []) {
  const readable = new Set((await readableAttachments(db, actor, [...wantedIds, ...currentIds])).map(({ id }) => id));
  if (!wantedIds.every((id) => readable.has(id))) throw fieldProblem('documentIds', 'unknown_reference');
  return [...wantedIds, ...currentIds.filter((id) => !readable.has(id))];
}

const NAMES_SHOWN = 10;

/** The recipients who are no Administrators, by name. */
async function ordinaryRecipients(db, actor, principalIds) {
  const roles = await rolesOf(db, actor).select(['id', 'perms']).execute();
  const adminRoleIds = roles.filter((role) => JSON.parse(role.perms).includes('admin')).map((role) => role.id);
  return activeUsers(db, principalIds)
    .select('displayName')
    .where('workspaceId', '=', actor.workspaceId)
    .where('id', 'not in', activeUsers(db, adminRoleIds))
    .orderBy('searchKey')
    .execute();
}

async function notAmongReaders(db, users, aclId) {
  const principalIds = (await loadAcl(db, aclId)).map((entry) => entry.principalId);
  const readerIds = new Set((await activeUsers(db, principalIds).execute()).map((user) => user.id));
  return users.filter((user) => !readerIds.has(user.id));
}

/** For each document that some of these recipients cannot open: how many they are, and the first of their names. */
export async function unableToOpen(db, actor, documentIds, principalIds) {
  const documents = await readableAmong(db, actor, documentIds)
    .select(['documents.id', 'title', documentAclId.as('aclId')])
    .execute();
  const recipients = await ordinaryRecipients(db, actor, principalIds);
  const usersByAcl = new Map();
  const warnings = [];
  for (const { id, title, aclId } of documents) {
    if (!usersByAcl.has(aclId)) usersByAcl.set(aclId, await notAmongReaders(db, recipients, aclId));
    const users = usersByAcl.get(aclId);
    const names = users.slice(0, NAMES_SHOWN).map((user) => user.displayName);
    if (users.length) warnings.push({ documentId: id, title, count: users.length, names });
  }
  return warnings;
}
