// The edits that flatter a figure, told from the rows of `taskChanges`.
import { EDIT_FIGURES } from '../../domain/reports.js';
import { isOpen } from '../../domain/tasks.js';
import { groupBy, isAmong } from '../database/rows.js';

const wasPastDue = ({ at, fromDueAt }) => at > fromDueAt;

const IS_EDIT = {
  dueMoved: (change) => wasPastDue(change) && change.toDueAt > change.fromDueAt,
  cancelledOverdue: (change) => wasPastDue(change) && isOpen(change.fromStatus) && change.toStatus === 'cancelled',
  reopened: ({ fromStatus, toStatus }) => !isOpen(fromStatus) && toStatus !== fromStatus && toStatus !== 'cancelled',
  // Cancelling a task that was done late would otherwise raise the rate unseen.
  cancelledDone: ({ fromStatus, toStatus }) => fromStatus === 'done' && toStatus === 'cancelled',
};

/** A Map from a task's id to its flattering changes, oldest first, each with the `figure` that it counts in. */
export async function loadEdits(db, taskIds) {
  const changes = await db
    .selectFrom('taskChanges')
    .selectAll()
    .where(isAmong(db, 'taskId', taskIds))
    .orderBy('at')
    .execute();
  const edits = changes.flatMap((change) =>
    EDIT_FIGURES.filter((figure) => IS_EDIT[figure](change)).map((figure) => ({ ...change, figure })),
  );
  return groupBy(edits, 'taskId');
}
