import { addCalendarDays } from '../../domain/calendar.js';
import { assertPrincipals } from '../accounts/principals.js';
import { newId } from '../database/ids.js';
import { exists } from '../database/rows.js';
import { attachmentsAfterEdit } from '../documents/attachments.js';
import { authorise, fieldProblem } from '../errors.js';
import { attachedIds, setAttachments } from './attachments.js';
import { findProcess, processOfTask } from './processes/processes.js';
import { assigneeOfStep } from './processes/step-assignee.js';
import { loadProject } from './projects/projects.js';
import { mayAssign } from './projects/rights.js';
import { saveTask } from './store.js';
import { withAssignee } from './transitions.js';

export const assertAssignee = (trx, { workspaceId }, { assigneeType, assigneeId }) =>
  assertPrincipals(trx, workspaceId, assigneeType, [assigneeId], 'assigneeId', { active: true });

/** `draft` may name a `process` and its `step`, which supplies the due date unless there is one. */
async function insertTask(trx, { actor, now }, draft) {
  const { process, step } = draft;
  const task = {
    id: draft.id,
    workspaceId: actor.workspaceId,
    projectId: draft.projectId,
    title: draft.title,
    description: draft.description,
    status: 'todo',
    priority: draft.priority,
    dueAt: draft.dueAt ?? addCalendarDays(now, step.durationDays, actor.timeZone),
    reminderMinutes: draft.reminderMinutes,
    createdBy: draft.createdBy,
    createdAt: now,
    completedAt: null,
    completedBy: null,
    processId: process?.id ?? null,
    processVersion: process?.version ?? null,
    stepId: step?.id ?? null,
    stepName: step?.name ?? null,
    stepDays: step?.durationDays ?? null,
    previousTaskId: draft.previousTaskId ?? null,
  };
  await saveTask(trx, null, withAssignee(task, draft.assignee, now), { userId: actor.id, at: now });
  await setAttachments(trx, task.id, draft.documentIds);
}

async function chosenStep(trx, actor, { processId, stepId }) {
  if (!processId) return {};
  const process = await findProcess(trx, actor.workspaceId, processId);
  if (!process) throw fieldProblem('processId', 'unknown_reference');
  const step = stepId ? process.steps.find(({ id }) => id === stepId) : process.steps[0];
  if (!step) throw fieldProblem('stepId', 'unknown_reference');
  return { process, step };
}

export async function createTask(trx, view, id, body) {
  const { actor } = view;
  await loadProject(trx, view, body.projectId);
  authorise(mayAssign(view, body.projectId));
  const { process, step } = await chosenStep(trx, actor, body);
  if (body.assigneeId) await assertAssignee(trx, actor, body);
  const assignee = body.assigneeId ? body : await assigneeOfStep(trx, actor, body.projectId, step);
  const documentIds = await attachmentsAfterEdit(trx, actor, body.documentIds);
  await insertTask(trx, view, { ...body, id, process, step, assignee, documentIds, createdBy: actor.id });
}

/** Follows the completion of `task`, the first time only. Whoever began the process stays the creator of its tasks. */
export async function startNextStep(trx, view, task) {
  if (!task.processId || (await exists(trx.selectFrom('tasks').where('previousTaskId', '=', task.id)))) return;
  const process = await processOfTask(trx, task);
  const step = process.steps[process.steps.findIndex(({ id }) => id === task.stepId) + 1];
  if (!step) return;
  await insertTask(trx, view, {
    ...task,
    id: newId(),
    previousTaskId: task.id,
    process,
    step,
    dueAt: null,
    assignee: await assigneeOfStep(trx, view.actor, task.projectId, step, view.actor.id),
    documentIds: await attachedIds(trx, task.id),
  });
}
