// The tasks and loans behind a figure, as rows. One that the actor may not open has no title.
import { isAmong } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { idsOfCodes } from '../facts/codes.js';
import { isLibrarian } from '../loans/policy.js';
import { seesTask } from '../tasks/visibility.js';

async function inOrderOf(db, codes, load) {
  const ids = await idsOfCodes(db, codes);
  const rows = new Map((await load([...ids.values()])).map((row) => [row.id, row]));
  return codes.map((code) => rows.get(ids.get(code)));
}

/** `view` is the actor's, from `taskViewOf`. Instants stay in milliseconds. */
export const loadTasks = (db, view, codes) =>
  inOrderOf(db, codes, async (ids) => {
    const tasks = await db
      .selectFrom('tasks')
      .innerJoin('projects', 'projects.id', 'tasks.projectId')
      .leftJoin('users', 'users.id', 'tasks.personId')
      .leftJoin('groups', 'groups.id', 'tasks.assigneeId')
      .select(['tasks.id', 'title', 'status', 'projects.name as projectName', 'stepName'])
      .select(['projectId', 'assigneeType', 'assigneeId'])
      .select((eb) => [eb.fn.coalesce('groups.name', 'displayName').as('assigneeName'), 'displayName as personName'])
      .select(['tasks.createdAt', 'assignedAt', 'dueAt', 'completedAt', seesTask(view).as('canOpen')])
      .where(isAmong(db, 'tasks.id', ids))
      .execute();
    for (const task of tasks) {
      task.canOpen = Boolean(task.canOpen);
      if (!task.canOpen) task.title = null;
    }
    return tasks;
  });

export const loadLoans = (db, actor, codes) =>
  inOrderOf(db, codes, async (ids) => {
    const title = readableDocuments(db, actor).select('title').whereRef('documents.id', '=', 'loans.documentId');
    const loans = await db
      .selectFrom('loans')
      .innerJoin('users', 'users.id', 'loans.borrowerId')
      .select(['loans.id', 'status', 'borrowerId', 'displayName as borrowerName', 'startAt', 'dueAt', 'closedAt'])
      .select(title.as('title'))
      .where(isAmong(db, 'loans.id', ids))
      .execute();
    return loans.map((loan) => {
      const canOpen = loan.borrowerId === actor.id || isLibrarian(actor);
      return { ...loan, canOpen, title: canOpen ? loan.title : null };
    });
  });
