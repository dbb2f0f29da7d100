import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { assertPrincipals, namesOf } from '../../accounts/principals.js';
import { createOnce } from '../../http/create-once.js';
import { assertUnchanged, changesOf } from '../../http/edit-conflicts.js';
import { found } from '../../http/errors.js';
import { listOf, pageQuery, paginate } from '../../http/paging.js';
import { id, idParams, line, noContent, principal } from '../../http/schemas.js';
import {
  createProcess,
  currentProcesses,
  deleteProcess,
  findProcess,
  updateProcess,
  withParsedSteps,
} from './processes.js';

const tags = ['Processes'];
const config = { permission: 'processes.manage' };

const step = z.object({
  id: id.optional().describe('Given when an existing step is kept'),
  name: line(LIMITS.name),
  defaultAssignee: principal,
  durationDays: z.int().min(1).max(LIMITS.stepDays),
});
const fields = { name: line(LIMITS.name), steps: z.array(step).min(1).max(LIMITS.processSteps) };

const processReply = z.object({
  id,
  name: z.string(),
  steps: z.array(step.extend({ id, assigneeName: z.string().nullable().describe('Null once its role is deleted') })),
});

async function presentProcesses(db, processes) {
  const assigneeIds = processes.flatMap(({ steps }) => steps.map((each) => each.defaultAssignee.principalId));
  const names = await namesOf(db, assigneeIds);
  return processes.map(({ id, name, steps }) => ({
    id,
    name,
    steps: steps.map((each) => ({ ...each, assigneeName: names.get(each.defaultAssignee.principalId) ?? null })),
  }));
}

async function assertAssignees(trx, workspaceId, steps = []) {
  for (const [index, { defaultAssignee }] of steps.entries()) {
    const { principalType, principalId } = defaultAssignee;
    const field = `steps.${index}.defaultAssignee.principalId`;
    await assertPrincipals(trx, workspaceId, principalType, [principalId], field, { active: true });
  }
}

export async function processRoutes(api, { db }) {
  const load = async (source, actor, processId) => found(await findProcess(source, actor.workspaceId, processId));
  const present = async (source, process) => (await presentProcesses(source, [process]))[0];
  const read = async (actor, processId) => present(db.read, await load(db.read, actor, processId));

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
    schema: { tags, summary: 'Create a process', body: z.object(fields), response: { 201: processReply } },
    async handler(request, reply) {
      const { actor, body } = request;
      const processId = await createOnce(db, request, 'processes', async (trx, newId) => {
        await assertAssignees(trx, actor.workspaceId, body.steps);
        await createProcess(trx, { ...body, id: newId, workspaceId: actor.workspaceId });
      });
      return reply.code(201).send(await read(actor, processId));
    },
  });

  api.patch('/processes/:id', {
    config,
    schema: {
      tags,
      summary: 'Change a process; running tasks keep the steps that they began with',
      params: idParams,
      body: changesOf(fields),
      response: { 200: processReply },
    },
    async handler({ actor, params, body }) {
      await db.write(async (trx) => {
        const process = await load(trx, actor, params.id);
        assertUnchanged(await present(trx, process), body);
        await assertAssignees(trx, actor.workspaceId, body.steps);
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
