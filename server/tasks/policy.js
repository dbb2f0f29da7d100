// What someone who sees a task may do with it.
import { REOPEN_WINDOW, TASK_STATUSES, isOpen } from '../../domain/tasks.js';
import { mayAssign, mayDelegate } from './projects/rights.js';
import { assigneeIdsOf } from './visibility.js';

const isAssignee = ({ actor }, task) => assigneeIdsOf(actor).includes(task.assigneeId);

function maySetStatus(view, task, status) {
  if (mayAssign(view, task.projectId)) return true;
  if (!isAssignee(view, task) || status === 'cancelled') return false;
  return isOpen(task.status) || (task.status === 'done' && view.now - task.completedAt <= REOPEN_WINDOW);
}

export function abilitiesOn(view, task) {
  const edit = mayAssign(view, task.projectId);
  return {
    edit,
    assign: edit && isOpen(task.status),
    attach: edit || isAssignee(view, task),
    delegate: mayDelegate(view, task.projectId),
    statuses: TASK_STATUSES.filter((status) => status !== task.status && maySetStatus(view, task, status)),
  };
}

/** `changes` holds only the fields that differ from the task's. */
export function mayChange(view, task, { status, ...details }) {
  const can = abilitiesOn(view, task);
  // Someone who may only read is refused even when nothing would change.
  if (!can.attach) return false;
  return (!status || can.statuses.includes(status)) && (can.edit || Object.keys(details).length === 0);
}
