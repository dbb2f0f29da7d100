// Whatever writes a task or a loan calls one of these last, in the same transaction, so no report is ever stale.
import { EDIT_FIGURES } from '../../domain/reports.js';
import { TASK_STATUSES, isOpen } from '../../domain/tasks.js';
import { groupBy, isAmong } from '../database/rows.js';
import { NO_END } from './blocks.js';
import { assignCodes } from './codes.js';
import { loadEdits } from './edits.js';
import { packLoan } from './loan-packing.js';
import { replaceFacts } from './packs.js';
import { packTask } from './task-packing.js';

const TASK_IDS = ['id', 'workspaceId', 'projectId', 'personId', 'processId', 'stepId'];
const TASK_VALUES = ['status', 'createdAt', 'assignedAt', 'dueAt', 'completedAt', 'stepDays'];

/** From the first to the last moment at which a task can count. An open one is workload, whatever the period. */
function lifeOf({ status, createdAt, assignedAt, completedAt }, edits) {
  if (isOpen(status)) return { startAt: 0, endAt: NO_END };
  const moments = edits.map(({ at }) => at).concat(status === 'done' ? [createdAt, assignedAt, completedAt] : []);
  return { startAt: Math.min(...moments), endAt: Math.max(...moments) };
}

function factOfTask(task, groupIds, edits, codeOf) {
  const [record, workspace, project, person, process, step] = TASK_IDS.map((column) => codeOf(task[column]));
  const groups = groupIds.map(codeOf);
  const fact = packTask({
    ...task,
    record,
    project,
    person,
    process,
    step,
    groups,
    status: TASK_STATUSES.indexOf(task.status),
    completedAt: task.completedAt ?? Infinity,
    stepDays: task.stepDays ?? 0,
    edits: edits.map(({ figure, at }) => ({ kind: EDIT_FIGURES.indexOf(figure), at })),
  });
  return { record, scopes: [workspace, project, person, ...groups], ...lifeOf(task, edits), fact };
}

export async function recordTasks(trx, taskIds) {
  const [tasks, ties, edits] = await Promise.all([
    trx
      .selectFrom('tasks')
      .select([...TASK_IDS, ...TASK_VALUES])
      .where(isAmong(trx, 'id', taskIds))
      .execute(),
    trx
      .selectFrom('taskGroups')
      .select(['taskId', 'groupId'])
      .where(isAmong(trx, 'taskId', taskIds))
      .execute(),
    loadEdits(trx, taskIds),
  ]);
  const groupIds = groupBy(ties, 'taskId', (tie) => tie.groupId);
  const { codeOf, hadCode } = await assignCodes(trx, [
    ...ties.map((tie) => tie.groupId),
    ...tasks.flatMap((task) => TASK_IDS.map((column) => task[column])),
  ]);
  const facts = tasks
    .filter(({ id, status }) => status !== 'cancelled' || edits.has(id))
    .map((task) => factOfTask(task, groupIds.get(task.id) ?? [], edits.get(task.id) ?? [], codeOf));
  await replaceFacts(trx, 'taskFacts', taskIds.filter(hadCode).map(codeOf), facts);
}

function factOfLoan({ id, borrowerId, documentId, status, startAt, dueAt, closedAt }, scopeIds, codeOf) {
  const [record, person, document] = [id, borrowerId, documentId].map(codeOf);
  const returnedAt = status === 'returned' ? closedAt : Infinity;
  return {
    record,
    scopes: scopeIds.map(codeOf),
    startAt: Math.min(startAt, returnedAt),
    endAt: Math.min(Math.max(startAt, returnedAt), NO_END),
    fact: packLoan({ record, person, document, startAt, dueAt, returnedAt }),
  };
}

/** Only a loan that was approved, and not then called off, has scopes. */
export async function recordLoans(trx, loanIds) {
  const loans = await trx
    .selectFrom('loans')
    .selectAll()
    .where(isAmong(trx, 'id', loanIds))
    .execute();
  const ties = await trx
    .selectFrom('loanScopes')
    .select(['loanId', 'scopeId'])
    .where(isAmong(trx, 'loanId', loanIds))
    .execute();
  const scopeIds = groupBy(ties, 'loanId', (tie) => tie.scopeId);
  const { codeOf, hadCode } = await assignCodes(trx, [
    ...ties.map((tie) => tie.scopeId),
    ...loans.flatMap((loan) => [loan.id, loan.documentId]),
  ]);
  const facts = loans.map((loan) => factOfLoan(loan, scopeIds.get(loan.id) ?? [], codeOf));
  await replaceFacts(trx, 'loanFacts', loanIds.filter(hadCode).map(codeOf), facts);
}
