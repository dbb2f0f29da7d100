import { isOpen } from '../../domain/tasks.js';
import { existingIds } from '../accounts/principals.js';
import { attachmentsAfterEdit } from '../documents/attachments.js';
import { Problem, authorise } from '../errors.js';
import { attachedIds, setAttachments } from './attachments.js';
import { assertAssignee, startNextStep } from './create-task.js';
import { successorOf } from './hand-over.js';
import { mayChange } from './policy.js';
import { saveTask } from './store.js';
import { withAssignee, withStatus } from './transitions.js';

const EDITABLE = [
  'title',
  'description',
  'priority',
  'reminderMinutes',
  'dueAt',
  'status',
  'assigneeType',
  'assigneeId',
];

const changesTo = (task, body) =>
  Object.fromEntries(
    EDITABLE.filter((field) => field in body && body[field] !== task[field]).map((field) => [field, body[field]]),
  );

/** Who gets the task, if anyone new does. Reopening it must not leave it with someone who has been deleted since. */
async function newAssignee(trx, actor, task, { assigneeType, assigneeId, status }) {
  if (assigneeType || assigneeId) {
    const assignee = { assigneeType: assigneeType ?? task.assigneeType, assigneeId: assigneeId ?? task.assigneeId };
    await assertAssignee(trx, actor, assignee);
    return assignee;
  }
  if (isOpen(task.status) || !isOpen(status)) return null;
  const [stillThere] = await existingIds(trx, actor.workspaceId, task.assigneeType, [task.assigneeId]);
  return stillThere ? null : successorOf(trx, actor, task);
}

export async function editTask(trx, view, task, body) {
  const { actor, now } = view;
  const changes = changesTo(task, body);
  authorise(mayChange(view, task, changes));
  const { status, ...details } = changes;
  const staysClosed = !isOpen(task.status) && !isOpen(status);
  if (staysClosed && ('assigneeId' in changes || 'dueAt' in changes)) throw new Problem('task_closed');

  if (body.documentIds) {
    const documentIds = await attachmentsAfterEdit(trx, actor, body.documentIds, await attachedIds(trx, task.id));
    await setAttachments(trx, task.id, documentIds);
  }

  let edited = { ...task, ...details };
  const assignee = await newAssignee(trx, actor, task, changes);
  if (assignee) edited = withAssignee(edited, assignee, now);
  if (status) edited = withStatus(edited, status, view);
  await saveTask(trx, task, edited, { userId: actor.id, at: now });
  if (status === 'done') await startNextStep(trx, view, edited);
}
