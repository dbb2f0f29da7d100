import { createOnce } from '../http/create-once.js';
import { listOf, pageQuery } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { addComment, listComments, readComment } from './comments.js';
import { commentReply, newComment } from './schemas.js';
import { loadTask, taskViewOf } from './visibility.js';

const tags = ['Tasks'];

export async function commentRoutes(api, { db }) {
  const loadVisibleTask = async (source, { actor, params }) =>
    loadTask(source, await taskViewOf(source, actor), params.id);

  api.get('/tasks/:id/comments', {
    schema: {
      tags,
      summary: "A task's comments, oldest first",
      params: idParams,
      querystring: pageQuery,
      response: { 200: listOf(commentReply) },
    },
    handler: async (request) => listComments(db.read, await loadVisibleTask(db.read, request), request.query),
  });

  api.post('/tasks/:id/comments', {
    schema: {
      tags,
      summary: 'Comment on a task that the caller sees',
      params: idParams,
      body: newComment,
      response: { 201: commentReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'taskComments', {
        create: async (trx, id) =>
          addComment(trx, await loadVisibleTask(trx, request), { id, authorId: actor.id, ...body }),
        read: async (id) => readComment(db.read, await loadVisibleTask(db.read, request), id),
      });
      return reply.code(201).send(created);
    },
  });
}
