// Every write to a task passes through here, with all that must follow from it.
import { MINUTE } from '../../domain/calendar.js';
import { OPEN_STATUSES, isOpen } from '../../domain/tasks.js';
import { newId } from '../database/ids.js';
import { insertRows, isOneOf } from '../database/rows.js';
import { recordTasks } from '../facts/record.js';
import { notify, setReminders } from '../notifications/send.js';

/** Takes whole rows of `tasks`; `before` is null for a new one. `edit` says who made it and when: `{ userId, at }`. */
export async function saveTask(trx, before, after, edit) {
  const differs = (...columns) => columns.some((column) => before?.[column] !== after[column]);

  if (before) {
    const changed = Object.entries(after).filter(([column]) => differs(column));
    if (changed.length === 0) return;
    await trx.updateTable('tasks').set(Object.fromEntries(changed)).where('id', '=', after.id).execute();
  } else {
    await trx.insertInto('tasks').values(after).execute();
  }

  if (differs('assigneeId', 'status', 'dueAt')) await recordGroups(trx, after);
  if (before && differs('status', 'dueAt')) await recordChange(trx, before, after, edit);
  if (differs('assigneeId', 'status', 'dueAt', 'projectId')) await recordTasks(trx, [after.id]);
  if (differs('assigneeId', 'dueAt', 'reminderMinutes') || isOpen(before.status) !== isOpen(after.status)) {
    await setReminders(trx, after.id, remindersOf(after, edit.at));
  }
  if (differs('assigneeId') && isOpen(after.status)) {
    await notify(trx, { kind: 'task_assigned', refId: after.id, principalIds: [after.assigneeId] });
  }
}

const GROUP_COLUMNS = ['taskId', 'groupId', 'status', 'dueAt'];

const addAssigneesGroups = (trx, whichTasks) =>
  trx
    .insertInto('taskGroups')
    .columns(GROUP_COLUMNS)
    .expression(
      trx
        .selectFrom('tasks')
        .innerJoin('groupMembers', 'groupMembers.userId', 'tasks.assigneeId')
        .select(['tasks.id', 'groupId', 'status', 'dueAt'])
        .where(whichTasks),
    )
    .execute();

/** A task counts for the groups that its assignee is in when its status changes, and for no others once it is closed. */
async function recordGroups(trx, { id, assigneeType, assigneeId, status, dueAt }) {
  await trx.deleteFrom('taskGroups').where('taskId', '=', id).execute();
  if (assigneeType === 'user') await addAssigneesGroups(trx, (eb) => eb('tasks.id', '=', id));
  else await insertRows(trx, 'taskGroups', [{ taskId: id, groupId: assigneeId, status, dueAt }]);
}

/** Follows a change of these users' groups. */
export async function regroupOpenTasks(trx, userIds) {
  const areTheirs = (eb) => eb.and([isOneOf('assigneeId', userIds)(eb), eb('tasks.status', 'in', OPEN_STATUSES)]);
  await trx
    .deleteFrom('taskGroups')
    .where('taskId', 'in', trx.selectFrom('tasks').select('id').where(areTheirs))
    .execute();
  await addAssigneesGroups(trx, areTheirs);
  const tasks = await trx.selectFrom('tasks').select('id').where(areTheirs).execute();
  await recordTasks(
    trx,
    tasks.map((task) => task.id),
  );
}

const recordChange = (trx, before, after, { userId, at }) =>
  trx
    .insertInto('taskChanges')
    .values({
      id: newId(),
      workspaceId: after.workspaceId,
      taskId: after.id,
      userId,
      at,
      fromStatus: before.status,
      toStatus: after.status,
      fromDueAt: before.dueAt,
      toDueAt: after.dueAt,
    })
    .execute();

/** An early reminder whose time has passed is dropped. */
function remindersOf({ status, assigneeId, dueAt, reminderMinutes }, now) {
  if (!isOpen(status)) return [];
  const early = dueAt - reminderMinutes * MINUTE;
  return (early > now ? [early, dueAt] : [dueAt]).map((sendAt) => ({
    kind: 'task_due',
    principalIds: [assigneeId],
    sendAt,
  }));
}
