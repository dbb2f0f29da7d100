import { closeGroup } from '../accounts/groups.js';
import { revokeEverywhere } from '../documents/acl.js';
import { uninviteEverywhere } from '../meetings/departures.js';
import { handOverGroupsWork } from '../tasks/hand-over.js';
import { setGroupMembers } from './change-membership.js';

export async function deleteGroup(trx, actor, group) {
  await handOverGroupsWork(trx, actor, group.id);
  await setGroupMembers(trx, group, []);
  await uninviteEverywhere(trx, group.id);
  await revokeEverywhere(trx, group.id);
  await closeGroup(trx, group);
}
