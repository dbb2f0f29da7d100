import { TASK_COUNT_LIMIT, TASK_STATUSES } from '../../domain/tasks.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged } from '../http/edit-conflicts.js';
import { listOf, pageQuery } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { createTask } from './create-task.js';
import { editTask } from './edit-task.js';
import { countTasks, listTasks } from './list-tasks.js';
import { presentTaskDetail, presentTasks } from './presenters.js';
import { newTask, taskChanges, taskCounts, taskDetail, taskFilters, taskReply } from './schemas.js';
import { loadTask, taskViewOf } from './visibility.js';

const tags = ['Tasks'];

export async function taskRoutes(api, { db }) {
  async function read(actor, taskId) {
    const view = await taskViewOf(db.read, actor);
    return presentTaskDetail(db.read, view, await loadTask(db.read, view, taskId));
  }

  api.get('/tasks', {
    schema: {
      tags,
      summary: 'The tasks that the caller sees, by due date (latest first if only closed ones are asked for)',
      querystring: pageQuery.extend(taskFilters.shape),
      response: { 200: listOf(taskReply) },
    },
    async handler({ actor, query }) {
      const view = await taskViewOf(db.read, actor);
      const { rows, nextCursor } = await listTasks(db, view, query, query);
      return { items: await presentTasks(db.read, view, rows), nextCursor };
    },
  });

  api.get('/tasks/counts', {
    schema: {
      tags,
      summary: `How many tasks have each status, counted up to ${TASK_COUNT_LIMIT}`,
      querystring: taskFilters.omit({ status: true }),
      response: { 200: taskCounts },
    },
    async handler({ actor, query }) {
      const view = await taskViewOf(db.read, actor);
      const countOf = async (status) => [status, await countTasks(db, view, { ...query, status: [status] })];
      return Object.fromEntries(await Promise.all(TASK_STATUSES.map(countOf)));
    },
  });

  api.get('/tasks/:id', {
    schema: { tags, summary: 'A task', params: idParams, response: { 200: taskDetail } },
    handler: ({ actor, params }) => read(actor, params.id),
  });

  api.post('/tasks', {
    schema: { tags, summary: 'Create a task', body: newTask, response: { 201: taskDetail } },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'tasks', {
        create: async (trx, id) => createTask(trx, await taskViewOf(trx, actor), id, body),
        read: (id) => read(actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/tasks/:id', {
    schema: {
      tags,
      summary: "Change a task; completing a step's task creates the next step's",
      params: idParams,
      body: taskChanges,
      response: { 200: taskDetail },
    },
    async handler({ actor, params, body }) {
      await db.write(async (trx) => {
        const view = await taskViewOf(trx, actor);
        const task = await loadTask(trx, view, params.id);
        if (body.expected) assertUnchanged((await presentTasks(trx, view, [task]))[0], body);
        await editTask(trx, view, task, body);
      });
      return read(actor, params.id);
    },
  });
}
