// The tasks and loans behind a figure, as facts and then as rows. One that the actor may not open has no title.
import { isAmong } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { countsFromCreation } from '../figures/definitions.js';
import { loadPack, openScope } from '../figures/scopes.js';
import { reachOfSpans, spanOf } from '../figures/spans.js';
import { isLibrarian } from '../loans/policy.js';
import { seesTask } from '../tasks/visibility.js';

/** These say how things stand at the period's cut-off, so nothing that was closed before it counts. */
export const STANDING_FIGURES = ['overdue', 'open'];

export async function openRecords(db, records, { actor, clock, query }) {
  const { scope } = await openScope(db, actor, query);
  const span = spanOf(query, clock);
  const reach = STANDING_FIGURES.includes(query.figure) ? { start: span.cutOff, end: span.end } : reachOfSpans([span]);
  return { span, fromCreation: countsFromCreation(scope.type), pack: await loadPack(db, records, scope, reach) };
}

const recordsOf = (db, table, codes) =>
  db
    .selectFrom('factCodes')
    .innerJoin(table, `${table}.id`, 'factCodes.id')
    .select(['code', `${table}.id`])
    .where(isAmong(db, 'code', codes));

function inOrderOf(codes, rows) {
  const byCode = new Map(rows.map((row) => [row.code, row]));
  return codes.map((code) => byCode.get(code));
}

/** `view` is the actor's, from `taskViewOf`. Instants stay in milliseconds. */
export async function loadTasks(db, view, codes) {
  const tasks = await recordsOf(db, 'tasks', codes)
    .innerJoin('projects', 'projects.id', 'tasks.projectId')
    .leftJoin('users', 'users.id', 'tasks.personId')
    .leftJoin('groups', 'groups.id', 'tasks.assigneeId')
    .select(['title', 'status', 'projects.name as projectName', 'stepName'])
    .select(['projectId', 'assigneeType', 'assigneeId'])
    .select((eb) => [eb.fn.coalesce('groups.name', 'displayName').as('assigneeName'), 'displayName as personName'])
    .select(['tasks.createdAt', 'assignedAt', 'dueAt', 'completedAt', seesTask(view).as('canOpen')])
    .execute();
  for (const task of tasks) {
    task.canOpen = Boolean(task.canOpen);
    if (!task.canOpen) task.title = null;
  }
  return inOrderOf(codes, tasks);
}

export async function loadLoans(db, actor, codes) {
  const title = readableDocuments(db, actor).select('title').whereRef('documents.id', '=', 'loans.documentId');
  const loans = await recordsOf(db, 'loans', codes)
    .innerJoin('users', 'users.id', 'loans.borrowerId')
    .select(['status', 'borrowerId', 'displayName as borrowerName', 'startAt', 'dueAt', 'closedAt'])
    .select(title.as('title'))
    .execute();
  return inOrderOf(codes, loans).map((loan) => {
    const canOpen = loan.borrowerId === actor.id || isLibrarian(actor);
    return { ...loan, canOpen, title: canOpen ? loan.title : null };
  });
}
