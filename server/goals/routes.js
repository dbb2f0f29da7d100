import { dayOf } from '../../domain/calendar.js';
import { hasPermission } from '../../domain/permissions.js';
import { viewerOf } from '../figures/policy.js';
import { clockOf } from '../figures/spans.js';
import { createOnce } from '../http/create-once.js';
import { idParams, noContent } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { assertGoalPeriod, copyToNextPeriod, createForMembers, createGoal, deleteGoal, editGoal } from './set-goals.js';

const tags = ['Goals'];
const READS = new URL('reads.js', import.meta.url);
const forSetters = { permission: 'goals.manage' };

const todayOf = (actor) => dayOf(Date.now(), actor.timeZone);

const laneOfList = (actor, { mine, scopeId }) =>
  hasPermission(actor, 'reports.view') && !mine && !scopeId ? 'workspace' : 'reports';

export async function goalRoutes(api, { db, lanes }) {
  const read = (name, actor, input, lane = 'reports') =>
    lanes.run(lane, READS, name, { actor, clock: clockOf(actor), ...input });
  const write = (change, actor, ...input) =>
    db.write(async (trx) => change(trx, await viewerOf(trx, actor), todayOf(actor), ...input));

  api.get('/goals', {
    schema: {
      tags,
      summary: 'Goals, those at risk first',
      querystring: schemas.goalsQuery,
      response: { 200: schemas.goalList },
    },
    handler: ({ actor, query }) => read('listGoals', actor, { query }, laneOfList(actor, query)),
  });

  api.get('/goals/history', {
    schema: {
      tags,
      summary: 'What the last three like periods achieved',
      querystring: schemas.historyQuery,
      response: { 200: schemas.goalHistory },
    },
    async handler({ actor, query }) {
      assertGoalPeriod(query);
      return read('readHistory', actor, { query });
    },
  });

  api.get('/goals/:id', {
    schema: { tags, summary: 'A goal, with its pace', params: idParams, response: { 200: schemas.goalWithPace } },
    handler: ({ actor, params }) => read('readGoal', actor, { goalId: params.id }),
  });

  api.post('/goals', {
    config: forSetters,
    schema: { tags, summary: 'Set a goal', body: schemas.newGoal, response: { 201: schemas.goalWithPace } },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'goals', {
        create: async (trx, id) => createGoal(trx, await viewerOf(trx, actor), todayOf(actor), body, id),
        read: (goalId) => read('readGoal', actor, { goalId }),
      });
      return reply.code(201).send(created);
    },
  });

  api.post('/goals/for-members', {
    config: forSetters,
    schema: {
      tags,
      summary: 'Set one goal for every member of a group',
      body: schemas.memberGoals,
      response: { 201: schemas.goalsMade },
    },
    handler: async ({ actor, body }, reply) => reply.code(201).send(await write(createForMembers, actor, body)),
  });

  api.post('/goals/copy', {
    config: forSetters,
    schema: {
      tags,
      summary: 'Copy goals, each into its next period',
      body: schemas.goalsToCopy,
      response: { 201: schemas.goalsMade },
    },
    handler: async ({ actor, body }, reply) => reply.code(201).send(await write(copyToNextPeriod, actor, body.goalIds)),
  });

  api.patch('/goals/:id', {
    schema: {
      tags,
      summary: 'Change a goal whose period is not over',
      params: idParams,
      body: schemas.goalChanges,
      response: { 200: schemas.goalWithPace },
    },
    async handler({ actor, params, body }) {
      await write(editGoal, actor, params.id, body);
      return read('readGoal', actor, { goalId: params.id });
    },
  });

  api.delete('/goals/:id', {
    schema: {
      tags,
      summary: 'Delete a goal. Once its period is over, only an Administrator may',
      params: idParams,
      response: noContent,
    },
    async handler({ actor, params }, reply) {
      await write(deleteGoal, actor, params.id);
      return reply.code(204).send();
    },
  });
}
