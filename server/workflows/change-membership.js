// Every change of who is in which group passes through here.
import { assertPrincipals } from '../accounts/principals.js';
import { insertRows, isOneOf } from '../database/rows.js';
import { endLapsedDelegations } from '../tasks/projects/delegations.js';
import { regroupOpenTasks } from '../tasks/store.js';

/** Makes the rows of `groupMembers` whose `column` is `id` pair it with exactly `otherIds`. */
async function replaceMemberships(trx, [column, otherColumn], id, otherIds) {
  const current = await trx.selectFrom('groupMembers').select(['groupId', 'userId']).where(column, '=', id).execute();
  const [had, wanted] = [new Set(current.map((row) => row[otherColumn])), new Set(otherIds)];
  const left = current.filter((row) => !wanted.has(row[otherColumn]));
  const joined = otherIds
    .filter((otherId) => !had.has(otherId))
    .map((otherId) => ({ [column]: id, [otherColumn]: otherId }));

  const leftIds = left.map((row) => row[otherColumn]);
  await trx.deleteFrom('groupMembers').where(column, '=', id).where(isOneOf(otherColumn, leftIds)).execute();
  await insertRows(trx, 'groupMembers', joined);
  await regroupOpenTasks(
    trx,
    [...left, ...joined].map((row) => row.userId),
  );
}

export async function setGroupMembers(trx, group, memberIds) {
  await assertPrincipals(trx, group.workspaceId, 'user', memberIds, 'memberIds');
  await replaceMemberships(trx, ['groupId', 'userId'], group.id, memberIds);
  await endLapsedDelegations(trx, group.workspaceId);
}

export async function setUserGroups(trx, user, groupIds) {
  await assertPrincipals(trx, user.workspaceId, 'group', groupIds, 'groupIds');
  await replaceMemberships(trx, ['userId', 'groupId'], user.id, groupIds);
  await endLapsedDelegations(trx, user.workspaceId);
}
