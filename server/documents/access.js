// Who reads what, as conditions that run inside a query, before any limit or count.
import { sql } from 'kysely';
import { hasPermission } from '../../domain/permissions.js';

/** The ACL in force on a document, in a query that joins `documents` to `folders`. */
export const documentAclId = sql`coalesce("documents"."aclId", "folders"."aclId")`;

/** A condition: the ACL that `aclId` gives lets the actor read. It says nothing of the workspace. */
export function mayRead(actor, aclId) {
  if (hasPermission(actor, 'admin')) return sql.lit(true);
  return sql`exists (select 1 from "aclEntries" as "entry"
    where "entry"."aclId" = ${aclId} and "entry"."principalId" in (${sql.join(actor.principalIds)}))`;
}

export const readableFolders = (db, actor) =>
  db
    .selectFrom('folders')
    .where('folders.workspaceId', '=', actor.workspaceId)
    .where(mayRead(actor, sql.ref('folders.aclId')));

/** `documents` joined to their `folders`, with nothing selected yet. The bin is left out, or asked for by `binned`. */
export const readableDocuments = (db, actor, { binned = false } = {}) =>
  db
    .selectFrom('documents')
    .innerJoin('folders', 'folders.id', 'documents.folderId')
    .where('documents.workspaceId', '=', actor.workspaceId)
    .where('documents.deletedAt', binned ? 'is not' : 'is', null)
    .where(mayRead(actor, documentAclId));
