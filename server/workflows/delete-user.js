import { assertAdministratorRemains, closeAccount } from '../accounts/users.js';
import { revokeEverywhere } from '../documents/acl.js';
import { withdrawRequestsOf } from '../loans/departures.js';
import { handOverMeetings } from '../meetings/departures.js';
import { handOverUsersWork } from '../tasks/hand-over.js';
import { setUserGroups } from './change-membership.js';

export async function deleteUser(trx, actor, user) {
  await closeAccount(trx, user);
  await assertAdministratorRemains(trx, actor.workspaceId);
  await handOverUsersWork(trx, actor, user.id);
  await setUserGroups(trx, user, []);
  await withdrawRequestsOf(trx, actor, user.id);
  await handOverMeetings(trx, user.id, actor.id);
  await revokeEverywhere(trx, user.id);
}
