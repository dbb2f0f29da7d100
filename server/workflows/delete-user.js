import { assertAdministratorRemains, closeAccount } from '../accounts/users.js';
import { revokeEverywhere } from '../documents/acl.js';
import { handOverMeetings } from '../meetings/departures.js';
import { handOverUsersWork } from '../tasks/hand-over.js';
import { setUserGroups } from './change-membership.js';

export async function deleteUser(trx, actor, user) {
  await closeAccount(trx, user);
  const administratorId = await assertAdministratorRemains(trx, actor.workspaceId);
  // Another Administrator stands in for one who deletes themselves.
  const heir = { id: actor.id === user.id ? administratorId : actor.id };
  await handOverUsersWork(trx, heir, user.id);
  await setUserGroups(trx, user, []);
  await handOverMeetings(trx, user.id, heir.id);
  await revokeEverywhere(trx, user.id);
}
