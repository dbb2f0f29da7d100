import { paginate } from '../http/paging.js';
import { toInstant } from '../http/reply-values.js';

const commentsOn = (db, task) =>
  db
    .selectFrom('taskComments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('taskComments')
    .select('displayName')
    .where('taskId', '=', task.id);

const presentComment = ({ id, taskId, authorId, displayName, body, createdAt }) => ({
  id,
  taskId,
  authorId,
  authorName: displayName,
  body,
  createdAt: toInstant(createdAt),
});

export const listComments = (db, task, page) =>
  paginate(commentsOn(db, task), page, { keys: { position: 'number' }, present: (rows) => rows.map(presentComment) });

export const readComment = async (db, task, id) =>
  presentComment(await commentsOn(db, task).where('taskComments.id', '=', id).executeTakeFirstOrThrow());

export async function addComment(trx, task, comment) {
  const { count } = await trx
    .selectFrom('taskComments')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('taskId', '=', task.id)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('taskComments')
    .values({ ...comment, taskId: task.id, position: count, createdAt: Date.now() })
    .execute();
}
