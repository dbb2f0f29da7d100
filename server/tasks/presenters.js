import { namesOf } from '../accounts/principals.js';
import { isOneOf } from '../database/rows.js';
import { readableAttachments } from '../documents/attachments.js';
import { toInstant } from '../http/reply-values.js';
import { attachedIdsOf } from './attachments.js';
import { abilitiesOn } from './policy.js';
import { processOfTask } from './processes/processes.js';
import { seesTask } from './visibility.js';

async function projectNamesOf(db, ids) {
  const rows = await db.selectFrom('projects').select(['id', 'name']).where(isOneOf('id', ids)).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** A function from a task's id to those of its documents that the actor may open. */
async function attachmentsFor(db, actor, taskIds) {
  const attached = await attachedIdsOf(db, taskIds);
  const readable = await readableAttachments(db, actor, [...attached.values()].flat());
  const byId = new Map(readable.map((document) => [document.id, document]));
  return (taskId) => (attached.get(taskId) ?? []).flatMap((id) => byId.get(id) ?? []);
}

export async function presentTasks(db, view, rows) {
  const [names, projectNames, documentsOf] = await Promise.all([
    namesOf(
      db,
      rows.flatMap((row) => [row.assigneeId, row.createdBy, row.completedBy]),
    ),
    projectNamesOf(
      db,
      rows.map((row) => row.projectId),
    ),
    attachmentsFor(
      db,
      view.actor,
      rows.map((row) => row.id),
    ),
  ]);
  return rows.map((row) => {
    const documents = documentsOf(row.id);
    return {
      id: row.id,
      projectId: row.projectId,
      projectName: projectNames.get(row.projectId),
      processId: row.processId,
      stepId: row.stepId,
      stepName: row.stepName,
      title: row.title,
      description: row.description,
      assigneeType: row.assigneeType,
      assigneeId: row.assigneeId,
      assigneeName: names.get(row.assigneeId),
      status: row.status,
      priority: row.priority,
      dueAt: toInstant(row.dueAt),
      reminderMinutes: row.reminderMinutes,
      completedAt: toInstant(row.completedAt),
      completedByName: names.get(row.completedBy) ?? null,
      createdBy: row.createdBy,
      createdByName: names.get(row.createdBy),
      createdAt: toInstant(row.createdAt),
      documentIds: documents.map((document) => document.id),
      documents,
      can: abilitiesOn(view, row),
    };
  });
}

async function presentPlaceInProcess(db, view, task) {
  const { name, steps } = await processOfTask(db, task);
  const visibleId = async (column, value) => {
    const row = await db
      .selectFrom('tasks')
      .select(['id', seesTask(view).as('isSeen')])
      .where(column, '=', value)
      .executeTakeFirst();
    return row?.isSeen ? row.id : null;
  };
  return {
    name,
    steps: steps.map((step) => ({ id: step.id, name: step.name })),
    previousTaskId: await visibleId('id', task.previousTaskId),
    nextTaskId: await visibleId('previousTaskId', task.id),
  };
}

export async function presentTaskDetail(db, view, row) {
  const [task] = await presentTasks(db, view, [row]);
  return { ...task, process: row.processId && (await presentPlaceInProcess(db, view, row)) };
}
