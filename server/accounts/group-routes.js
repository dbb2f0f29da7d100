import { z } from 'zod';
import { containsWords } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, paginate } from '../http/paging.js';
import { id, idParams, ids, noContent } from '../http/schemas.js';
import { setGroupMembers } from '../workflows/change-membership.js';
import { deleteGroup } from '../workflows/delete-group.js';
import { createGroup, editGroup, groupsOf, loadGroup } from './groups.js';
import { presentGroup, presentGroups } from './presenters.js';
import { directoryQuery, groupReply, name } from './schemas.js';

const tags = ['Groups'];
const adminOnly = { permission: 'admin' };
const fields = { name, memberIds: ids, leadId: id.nullable() };

export async function groupRoutes(api, { db }) {
  const readGroup = async (actor, groupId) => presentGroup(db.read, await loadGroup(db.read, actor, groupId));

  api.get('/groups', {
    schema: { tags, summary: 'Groups by name', querystring: directoryQuery, response: { 200: listOf(groupReply) } },
    handler({ actor, query }) {
      const groups = groupsOf(db.read, actor)
        .selectAll()
        .where(containsWords('nameKey', query.q))
        .$if(Boolean(query.ids), (all) => all.where(isOneOf('id', query.ids)));
      return paginate(groups, query, { keys: { nameKey: 'string' }, present: (rows) => presentGroups(db.read, rows) });
    },
  });

  api.get('/groups/:id', {
    schema: { tags, summary: 'A group', params: idParams, response: { 200: groupReply } },
    handler: ({ actor, params }) => readGroup(actor, params.id),
  });

  api.post('/groups', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Create a group',
      body: z.object(fields).partial({ memberIds: true, leadId: true }),
      response: { 201: groupReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'groups', {
        async create(trx, groupId) {
          const group = { id: groupId, workspaceId: actor.workspaceId, ...body };
          await createGroup(trx, group);
          await setGroupMembers(trx, group, body.memberIds ?? []);
        },
        read: (groupId) => readGroup(actor, groupId),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/groups/:id', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Change a group',
      params: idParams,
      body: changesOf(fields),
      response: { 200: groupReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const group = await loadGroup(trx, actor, params.id);
        assertUnchanged(await presentGroup(trx, group), body);
        await editGroup(trx, group, body);
        if (body.memberIds) await setGroupMembers(trx, group, body.memberIds);
        return presentGroup(trx, await loadGroup(trx, actor, group.id));
      }),
  });

  api.delete('/groups/:id', {
    config: adminOnly,
    schema: { tags, summary: 'Delete a group, and the access that it gave', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => deleteGroup(trx, actor, await loadGroup(trx, actor, params.id)));
      return reply.code(204).send();
    },
  });
}
