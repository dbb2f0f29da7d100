import { spendLink } from '../accounts/links.js';
import { existingIds } from '../accounts/principals.js';
import { createUser } from '../accounts/users.js';
import { setUserGroups } from './change-membership.js';

/** Gives the new user's id. Roles and groups that were deleted since the invite was made are passed over. */
export async function acceptInvite(trx, { token, displayName, passwordHash }) {
  const { workspaceId, email, ...invite } = await spendLink(trx, 'invites', token);
  const roleIds = await existingIds(trx, workspaceId, 'role', JSON.parse(invite.roleIds));
  const groupIds = await existingIds(trx, workspaceId, 'group', JSON.parse(invite.groupIds));
  const id = await createUser(trx, { workspaceId, displayName, email, passwordHash, roleIds });
  await setUserGroups(trx, { id, workspaceId }, groupIds);
  return id;
}
