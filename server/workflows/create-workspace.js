import { builtInRoleId, createBuiltInRoles } from '../accounts/roles.js';
import { createUser } from '../accounts/users.js';
import { newId } from '../database/ids.js';
import { exists } from '../database/rows.js';
import { createRootFolder } from '../documents/folders.js';
import { Problem } from '../errors.js';
import { createGeneralProject } from '../tasks/projects/projects.js';

export async function assertAcceptsWorkspace(db, config) {
  if (!config.ALLOW_NEW_WORKSPACES && (await exists(db.selectFrom('workspaces'))))
    throw new Problem('workspaces_closed');
}

/** Gives the id of its Administrator. */
export async function createWorkspace(trx, { name, timeZone, displayName, email, passwordHash }) {
  const workspace = { id: newId(), name, timeZone, rootFolderId: newId(), createdAt: Date.now() };
  const workspaceId = workspace.id;
  await trx.insertInto('workspaces').values(workspace).execute();
  await createBuiltInRoles(trx, workspaceId);
  const roleIds = [await builtInRoleId(trx, workspaceId, 'administrator')];
  const administratorId = await createUser(trx, { workspaceId, displayName, email, passwordHash, roleIds });
  await createRootFolder(trx, workspace, administratorId);
  await createGeneralProject(trx, workspaceId, administratorId);
  return administratorId;
}
