import { groupBy, insertRows, isOneOf } from '../database/rows.js';

/** A Map from a task's id to the ids of its documents, whoever may read them. */
export async function attachedIdsOf(db, taskIds) {
  const rows = await db
    .selectFrom('taskDocuments')
    .select(['taskId', 'documentId'])
    .where(isOneOf('taskId', taskIds))
    .orderBy('position')
    .execute();
  return groupBy(rows, 'taskId', (row) => row.documentId);
}

export const attachedIds = async (db, taskId) => (await attachedIdsOf(db, [taskId])).get(taskId) ?? [];

export async function setAttachments(trx, taskId, documentIds) {
  await trx.deleteFrom('taskDocuments').where('taskId', '=', taskId).execute();
  await insertRows(
    trx,
    'taskDocuments',
    documentIds.map((documentId, position) => ({ taskId, documentId, position })),
  );
}
