import { authorise } from '../../errors.js';
import { createOnce } from '../../http/create-once.js';
import { listOf, paginate } from '../../http/paging.js';
import { idParams, noContent } from '../../http/schemas.js';
import { grantDelegation, loadDelegation, visibleDelegations } from './delegations.js';
import { presentDelegations } from './presenters.js';
import { mayEndDelegation, projectRightsOf } from './rights.js';
import { delegationReply, delegationsQuery, newDelegation } from './schemas.js';

const tags = ['Projects'];

export async function delegationRoutes(api, { db }) {
  api.get('/delegations', {
    schema: {
      tags,
      summary: "List the delegations in force on the caller's projects",
      querystring: delegationsQuery,
      response: { 200: listOf(delegationReply) },
    },
    async handler({ actor, query }) {
      const rights = await projectRightsOf(db.read, actor);
      const all = visibleDelegations(db.read, rights);
      return paginate(query.projectId ? all.where('projectId', '=', query.projectId) : all, query, {
        keys: { createdAt: 'number', id: 'string' },
        present: (rows) => presentDelegations(db.read, rights, rows),
      });
    },
  });

  api.post('/delegations', {
    schema: {
      tags,
      summary: 'Let someone assign tasks on a project',
      body: newDelegation,
      response: { 201: delegationReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'delegations', {
        create: async (trx, id) => grantDelegation(trx, await projectRightsOf(trx, actor), { ...body, id }),
        async read(id) {
          const rights = await projectRightsOf(db.read, actor);
          return (await presentDelegations(db.read, rights, [await loadDelegation(db.read, rights, id)]))[0];
        },
      });
      return reply.code(201).send(created);
    },
  });

  api.delete('/delegations/:id', {
    schema: { tags, summary: 'Take a delegation back, or give it up', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => {
        const rights = await projectRightsOf(trx, actor);
        authorise(mayEndDelegation(rights, await loadDelegation(trx, rights, params.id)));
        await trx.deleteFrom('delegations').where('id', '=', params.id).execute();
      });
      return reply.code(204).send();
    },
  });
}
