// What becomes of the work of a user or group that is deleted. Call these while its memberships and lead still stand.
import { OPEN_STATUSES } from '../../domain/tasks.js';
import { groupBy } from '../database/rows.js';
import { managerIdsOf, setManagers } from './projects/projects.js';
import { saveTask } from './store.js';
import { withAssignee } from './transitions.js';

/**
 * The first active one of: a deleted group's own lead, the lead of the project's group, the lead of one of a deleted
 * user's groups, and the actor.
 */
export async function successorOf(db, actor, { projectId, assigneeId: leaverId }) {
  const leads = db
    .selectFrom('users')
    .innerJoin('groups', 'groups.leadId', 'users.id')
    .select('users.id')
    .where('active', '=', 1)
    .where('users.id', '!=', leaverId);
  const candidates = [
    leads.where('groups.id', '=', leaverId),
    leads.innerJoin('projects', 'projects.groupId', 'groups.id').where('projects.id', '=', projectId),
    leads
      .innerJoin('groupMembers', 'groupMembers.groupId', 'groups.id')
      .where('userId', '=', leaverId)
      .orderBy('nameKey'),
  ];
  for (const candidate of candidates) {
    const user = await candidate.limit(1).executeTakeFirst();
    if (user) return { assigneeType: 'user', assigneeId: user.id };
  }
  return { assigneeType: 'user', assigneeId: actor.id };
}

async function handOverOpenTasks(trx, actor, leaverId) {
  const edit = { userId: actor.id, at: Date.now() };
  const tasks = await trx
    .selectFrom('tasks')
    .selectAll()
    .where('assigneeId', '=', leaverId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  for (const tasksOfProject of groupBy(tasks, 'projectId').values()) {
    const successor = await successorOf(trx, actor, tasksOfProject[0]);
    for (const task of tasksOfProject) await saveTask(trx, task, withAssignee(task, successor, edit.at), edit);
  }
}

/** A project that they managed alone goes the way of their tasks in it. */
export async function handOverUsersWork(trx, actor, userId) {
  await handOverOpenTasks(trx, actor, userId);
  const managed = await trx.selectFrom('projectManagers').select('projectId').where('userId', '=', userId).execute();
  for (const [projectId, managerIds] of await managerIdsOf(
    trx,
    managed.map((row) => row.projectId),
  )) {
    const remaining = managerIds.filter((managerId) => managerId !== userId);
    if (remaining.length === 0)
      remaining.push((await successorOf(trx, actor, { projectId, assigneeId: userId })).assigneeId);
    await setManagers(trx, projectId, remaining);
  }
  await trx
    .deleteFrom('delegations')
    .where((eb) => eb('fromUserId', '=', userId).or('toUserId', '=', userId))
    .execute();
}

/** Its projects stay with their managers, and have no group. */
export async function handOverGroupsWork(trx, actor, groupId) {
  await handOverOpenTasks(trx, actor, groupId);
  await trx.updateTable('projects').set({ groupId: null }).where('groupId', '=', groupId).execute();
}
