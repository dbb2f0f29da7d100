import { found } from '../../errors.js';
import { createOnce } from '../../http/create-once.js';
import { assertUnchanged } from '../../http/edit-conflicts.js';
import { listOf, pageQuery, paginate } from '../../http/paging.js';
import { idParams, noContent } from '../../http/schemas.js';
import { presentProcess, presentProcesses } from './presenters.js';
import {
  createProcess,
  currentProcesses,
  deleteProcess,
  findProcess,
  updateProcess,
  withParsedSteps,
} from './processes.js';
import { newProcess, processChanges, processReply } from './schemas.js';

const tags = ['Processes'];
const config = { permission: 'processes.manage' };

export async function processRoutes(api, { db }) {
  const load = async (source, actor, processId) => found(await findProcess(source, actor.workspaceId, processId));
  const read = async (actor, processId) => presentProcess(db.read, await load(db.read, actor, processId));

  api.get('/processes', {
    schema: { tags, summary: 'List the processes', querystring: pageQuery, response: { 200: listOf(processReply) } },
    handler: ({ actor, query }) =>
      paginate(currentProcesses(db.read, actor.workspaceId), query, {
        keys: { nameKey: 'string', id: 'string' },
        present: (rows) => presentProcesses(db.read, rows.map(withParsedSteps)),
      }),
  });

  api.get('/processes/:id', {
    schema: { tags, summary: 'Read a process', params: idParams, response: { 200: processReply } },
    handler: ({ actor, params }) => read(actor, params.id),
  });

  api.post('/processes', {
    config,
    schema: { tags, summary: 'Create a process', body: newProcess, response: { 201: processReply } },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'processes', {
        create: (trx, id) => createProcess(trx, { ...body, id, workspaceId: actor.workspaceId }),
        read: (id) => read(actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/processes/:id', {
    config,
    schema: {
      tags,
      summary: 'Change a process; running tasks keep the steps that they began with',
      params: idParams,
      body: processChanges,
      response: { 200: processReply },
    },
    async handler({ actor, params, body }) {
      await db.write(async (trx) => {
        const process = await load(trx, actor, params.id);
        assertUnchanged(await presentProcess(trx, process), body);
        await updateProcess(trx, process, body);
      });
      return read(actor, params.id);
    },
  });

  api.delete('/processes/:id', {
    config,
    schema: { tags, summary: 'Delete a process; running tasks finish it', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => deleteProcess(trx, (await load(trx, actor, params.id)).id));
      return reply.code(204).send();
    },
  });
}
