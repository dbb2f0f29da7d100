import { z } from 'zod';
import { containsWords } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, paginate } from '../http/paging.js';
import { flag, id, idParams, ids, noContent } from '../http/schemas.js';
import { deleteUser } from '../workflows/delete-user.js';
import { editUser } from '../workflows/edit-user.js';
import { presentMe, presentUser, presentUsers } from './presenters.js';
import { directoryQuery, meReply, name, userReply } from './schemas.js';
import { USER_COLUMNS, loadUser, renameUser, usersOf } from './users.js';

const tags = ['Users'];
const adminOnly = { permission: 'admin' };

function findUsers(db, actor, { q, ids: wanted, groupId, includeInactive }) {
  const members = db.selectFrom('groupMembers').select('userId').where('groupId', '=', groupId);
  return usersOf(db, actor)
    .select(USER_COLUMNS)
    .where(containsWords('searchKey', q))
    .$if(Boolean(wanted), (query) => query.where(isOneOf('id', wanted)))
    .$if(Boolean(groupId), (query) => query.where('id', 'in', members))
    .$if(!includeInactive && !wanted, (query) => query.where('active', '=', 1));
}

export async function userRoutes(api, { db }) {
  api.get('/me', {
    schema: { tags, summary: 'The caller, with their permissions', response: { 200: meReply } },
    handler: ({ actor }) => presentMe(db.read, actor),
  });

  api.patch('/me', {
    schema: { tags, summary: "Change one's name", body: z.object({ displayName: name }), response: { 200: meReply } },
    handler: ({ actor, body }) =>
      db.write(async (trx) => {
        await renameUser(trx, await loadUser(trx, actor, actor.id), body.displayName);
        return presentMe(trx, actor);
      }),
  });

  api.get('/users', {
    schema: {
      tags,
      summary: 'Colleagues by name. `q` also matches the email',
      querystring: directoryQuery.extend({ groupId: id.optional(), includeInactive: flag.default(false) }),
      response: { 200: listOf(userReply) },
    },
    handler: ({ actor, query }) =>
      paginate(findUsers(db.read, actor, query), query, {
        keys: { searchKey: 'string', id: 'string' },
        present: (users) => presentUsers(db.read, users),
      }),
  });

  api.get('/users/:id', {
    schema: { tags, summary: 'A user', params: idParams, response: { 200: userReply } },
    handler: async ({ actor, params }) => presentUser(db.read, await loadUser(db.read, actor, params.id)),
  });

  api.patch('/users/:id', {
    config: adminOnly,
    schema: {
      tags,
      summary: "Change a user's name, roles or groups, or deactivate them",
      params: idParams,
      body: changesOf({ displayName: name, roleIds: ids, groupIds: ids, active: z.boolean() }),
      response: { 200: userReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const user = await loadUser(trx, actor, params.id);
        assertUnchanged(await presentUser(trx, user), body);
        await editUser(trx, user, body);
        return presentUser(trx, await loadUser(trx, actor, user.id));
      }),
  });

  api.delete('/users/:id', {
    config: adminOnly,
    schema: { tags, summary: 'Delete a user, and hand over their open tasks', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => deleteUser(trx, actor, await loadUser(trx, actor, params.id)));
      return reply.code(204).send();
    },
  });
}
