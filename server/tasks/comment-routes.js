import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createOnce } from '../http/create-once.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { id, idParams, instantOut, text, toInstant } from '../http/schemas.js';
import { loadTask, taskViewOf } from './visibility.js';

const tags = ['Tasks'];

const commentReply = z.object({
  id,
  taskId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  createdAt: instantOut,
});

const comments = (db) =>
  db
    .selectFrom('taskComments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('taskComments')
    .select('displayName');

const presentComment = ({ id, taskId, authorId, displayName, body, createdAt }) => ({
  id,
  taskId,
  authorId,
  authorName: displayName,
  body,
  createdAt: toInstant(createdAt),
});

async function addComment(trx, comment) {
  const { count } = await trx
    .selectFrom('taskComments')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('taskId', '=', comment.taskId)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('taskComments')
    .values({ ...comment, position: count, createdAt: Date.now() })
    .execute();
}

export async function commentRoutes(api, { db }) {
  const loadVisibleTask = async (source, { actor, params }) =>
    loadTask(source, await taskViewOf(source, actor, Date.now()), params.id);

  api.get('/tasks/:id/comments', {
    schema: {
      tags,
      summary: "A task's comments, oldest first",
      params: idParams,
      querystring: pageQuery,
      response: { 200: listOf(commentReply) },
    },
    async handler(request) {
      const task = await loadVisibleTask(db.read, request);
      return paginate(comments(db.read).where('taskId', '=', task.id), request.query, {
        keys: { position: 'number' },
        present: (rows) => rows.map(presentComment),
      });
    },
  });

  api.post('/tasks/:id/comments', {
    schema: {
      tags,
      summary: 'Comment on a task that the caller sees',
      params: idParams,
      body: z.object({ body: text(LIMITS.comment).min(1) }),
      response: { 201: commentReply },
    },
    async handler(request, reply) {
      const commentId = await createOnce(db, request, 'taskComments', async (trx, newId) => {
        const task = await loadVisibleTask(trx, request);
        await addComment(trx, { id: newId, taskId: task.id, authorId: request.actor.id, body: request.body.body });
      });
      const comment = await comments(db.read).where('taskComments.id', '=', commentId).executeTakeFirstOrThrow();
      return reply.code(201).send(presentComment(comment));
    },
  });
}
