import { z } from 'zod';
import { assertPrincipals, namesOf } from '../../accounts/principals.js';
import { createOnce } from '../../http/create-once.js';
import { authorise, fieldProblem, found } from '../../http/errors.js';
import { listOf, pageQuery, paginate } from '../../http/paging.js';
import { id, idParams, instant, instantOut, noContent, toInstant } from '../../http/schemas.js';
import { delegationsInForce, grantDelegation } from './delegations.js';
import { findProject, visibleProjects } from './projects.js';
import { mayDelegate, mayEndDelegation, projectRightsOf } from './rights.js';

const tags = ['Projects'];

// The only right that can be passed on.
const PERMS = ['tasks.assign'];
const perms = z.array(z.enum(PERMS)).min(1);

const newDelegation = z.object({
  projectId: id,
  toUserId: id,
  perms: perms.optional(),
  expiresAt: instant.nullable().default(null),
});

const delegationReply = z.object({
  id,
  projectId: id,
  fromUserId: id,
  fromUserName: z.string(),
  toUserId: id,
  toUserName: z.string(),
  perms,
  expiresAt: instantOut.nullable(),
  can: z.object({ end: z.boolean() }),
});

async function presentDelegations(db, rights, rows) {
  const names = await namesOf(
    db,
    rows.flatMap((row) => [row.fromUserId, row.toUserId]),
  );
  return rows.map((row) => ({
    id: row.id,
    projectId: row.projectId,
    fromUserId: row.fromUserId,
    fromUserName: names.get(row.fromUserId),
    toUserId: row.toUserId,
    toUserName: names.get(row.toUserId),
    perms: PERMS,
    expiresAt: toInstant(row.expiresAt),
    can: { end: mayEndDelegation(rights, row) },
  }));
}

const visibleDelegations = (db, rights) =>
  delegationsInForce(db, rights).where('projectId', 'in', visibleProjects(db, rights).clearSelect().select('id'));

export async function delegationRoutes(api, { db }) {
  api.get('/delegations', {
    schema: {
      tags,
      summary: "List the delegations in force on the caller's projects",
      querystring: pageQuery.extend({ projectId: id.optional() }),
      response: { 200: listOf(delegationReply) },
    },
    async handler({ actor, query }) {
      const rights = await projectRightsOf(db.read, actor, Date.now());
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
      const delegationId = await createOnce(db, request, 'delegations', async (trx, newId) => {
        const rights = await projectRightsOf(trx, actor, Date.now());
        found(await findProject(trx, rights, body.projectId));
        authorise(mayDelegate(rights, body.projectId));
        if (body.toUserId === actor.id) throw fieldProblem('toUserId', 'delegation_to_self');
        if (body.expiresAt !== null && body.expiresAt <= rights.now) throw fieldProblem('expiresAt', 'expiry_passed');
        await assertPrincipals(trx, actor.workspaceId, 'user', [body.toUserId], 'toUserId', { active: true });
        await grantDelegation(trx, rights, { ...body, id: newId });
      });
      const rows = await db.read.selectFrom('delegations').selectAll().where('id', '=', delegationId).execute();
      const [delegation] = await presentDelegations(db.read, await projectRightsOf(db.read, actor, Date.now()), rows);
      return reply.code(201).send(found(delegation));
    },
  });

  api.delete('/delegations/:id', {
    schema: { tags, summary: 'Take a delegation back, or give it up', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => {
        const rights = await projectRightsOf(trx, actor, Date.now());
        const delegation = found(await visibleDelegations(trx, rights).where('id', '=', params.id).executeTakeFirst());
        authorise(mayEndDelegation(rights, delegation));
        await trx.deleteFrom('delegations').where('id', '=', params.id).execute();
      });
      return reply.code(204).send();
    },
  });
}
