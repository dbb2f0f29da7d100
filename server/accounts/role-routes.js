import { z } from 'zod';
import { containsWords } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, paginate } from '../http/paging.js';
import { idParams, noContent } from '../http/schemas.js';
import { changeRole } from '../workflows/change-role.js';
import { deleteRole } from '../workflows/delete-role.js';
import { presentRole } from './presenters.js';
import { createRole, loadCustomRole, loadRole, rolesOf } from './roles.js';
import { directoryQuery, name, perms, roleReply } from './schemas.js';

const tags = ['Roles'];
const adminOnly = { permission: 'admin' };

export async function roleRoutes(api, { db }) {
  const readRole = async (actor, id) => presentRole(await loadRole(db.read, actor, id));

  api.get('/roles', {
    schema: { tags, summary: 'Roles by name', querystring: directoryQuery, response: { 200: listOf(roleReply) } },
    handler({ actor, query }) {
      const roles = rolesOf(db.read, actor)
        .selectAll()
        .where(containsWords('nameKey', query.q))
        .$if(Boolean(query.ids), (all) => all.where(isOneOf('id', query.ids)));
      return paginate(roles, query, { keys: { nameKey: 'string' }, present: (rows) => rows.map(presentRole) });
    },
  });

  api.get('/roles/:id', {
    schema: { tags, summary: 'A role', params: idParams, response: { 200: roleReply } },
    handler: ({ actor, params }) => readRole(actor, params.id),
  });

  api.post('/roles', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Create a role',
      body: z.object({ name, perms: perms.default([]) }),
      response: { 201: roleReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'roles', {
        create: (trx, id) => createRole(trx, { id, workspaceId: actor.workspaceId, ...body }),
        read: (id) => readRole(actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/roles/:id', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Change a custom role',
      params: idParams,
      body: changesOf({ name, perms }),
      response: { 200: roleReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const role = await loadCustomRole(trx, actor, params.id);
        assertUnchanged(presentRole(role), body);
        await changeRole(trx, role, body);
        return presentRole(await loadRole(trx, actor, role.id));
      }),
  });

  api.delete('/roles/:id', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Delete a custom role, and the access that it gave',
      params: idParams,
      response: noContent,
    },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => deleteRole(trx, await loadCustomRole(trx, actor, params.id)));
      return reply.code(204).send();
    },
  });
}
