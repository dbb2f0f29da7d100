// Whom a step's task goes to.
import { OPEN_STATUSES } from '../../../domain/tasks.js';
import { existingIds } from '../../accounts/principals.js';

const everyActiveUser = (db) => db.selectFrom('users').select('users.id').where('users.active', '=', 1);

const openTaskCount = (eb) =>
  eb
    .selectFrom('tasks')
    .select((inner) => inner.fn.countAll().as('count'))
    .whereRef('tasks.assigneeId', '=', 'users.id')
    .where('tasks.status', 'in', OPEN_STATUSES);

async function leastBusyHolder(db, roleId, groupId, lastUserId) {
  const holders = everyActiveUser(db)
    .innerJoin('userRoles', 'userRoles.userId', 'users.id')
    .where('userRoles.roleId', '=', roleId)
    .$if(Boolean(lastUserId), (query) => query.orderBy((eb) => eb('users.id', '=', lastUserId)))
    .orderBy(openTaskCount)
    .orderBy('users.searchKey')
    .limit(1);
  const members = db.selectFrom('groupMembers').select('userId').where('groupId', '=', groupId);
  const inGroup = groupId && (await holders.where('users.id', 'in', members).executeTakeFirst());
  return inGroup || holders.executeTakeFirst();
}

const firstManager = (db, projectId) =>
  everyActiveUser(db)
    .innerJoin('projectManagers', 'projectManagers.userId', 'users.id')
    .where('projectId', '=', projectId)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();

/** `lastUserId` completed the step before, if there was one. With nobody else to be found, the actor gets it. */
export async function assigneeOfStep(db, actor, projectId, step, lastUserId) {
  const { principalType, principalId } = step.defaultAssignee;
  let user;
  if (principalType === 'role') {
    const { groupId } = await db
      .selectFrom('projects')
      .select('groupId')
      .where('id', '=', projectId)
      .executeTakeFirstOrThrow();
    user = await leastBusyHolder(db, principalId, groupId, lastUserId);
  } else {
    const [assigneeId] = await existingIds(db, actor.workspaceId, principalType, [principalId], { active: true });
    if (assigneeId) return { assigneeType: principalType, assigneeId };
  }
  user ??= (await firstManager(db, projectId)) ?? actor;
  return { assigneeType: 'user', assigneeId: user.id };
}
