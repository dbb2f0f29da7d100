import { z } from 'zod';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { idParams, ids, noContent } from '../http/schemas.js';
import { acceptInvite } from '../workflows/accept-invite.js';
import { createInvite, invitesOf, withdrawInvite } from './invites.js';
import { findLink } from './links.js';
import { hashNewPassword } from './passwords.js';
import { presentInvite, presentWorkspace } from './presenters.js';
import { email, inviteReply, name, newPassword, sessionReply, token } from './schemas.js';
import { replyWithSession } from './session-reply.js';
import { startSession } from './sessions.js';

const tags = ['Invites'];
const adminOnly = { permission: 'admin' };

export async function inviteRoutes(api, { db }) {
  api.post('/invites', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'Invite someone. Only this reply holds the token',
      body: z.object({ email, roleIds: ids.default([]), groupIds: ids.default([]) }),
      response: { 201: inviteReply.extend({ token }) },
    },
    async handler({ actor, body }, reply) {
      const created = await db.write((trx) => createInvite(trx, actor, body));
      return reply.code(201).send({ ...presentInvite(created.invite), token: created.token });
    },
  });

  api.get('/invites', {
    config: adminOnly,
    schema: {
      tags,
      summary: 'The invites not yet accepted',
      querystring: pageQuery,
      response: { 200: listOf(inviteReply) },
    },
    handler: ({ actor, query }) =>
      paginate(invitesOf(db.read, actor).selectAll(), query, {
        keys: { email: 'string' },
        present: (invites) => invites.map(presentInvite),
      }),
  });

  api.delete('/invites/:id', {
    config: adminOnly,
    schema: { tags, summary: 'Withdraw an invite', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write((trx) => withdrawInvite(trx, actor, params.id));
      return reply.code(204).send();
    },
  });

  api.post('/invites/preview', {
    config: { public: true },
    schema: {
      tags,
      summary: 'Whom an invite is for, and to which workspace',
      body: z.object({ token }),
      response: { 200: z.object({ email: z.string(), workspaceName: z.string() }) },
    },
    async handler({ body }) {
      const invite = await findLink(db.read, 'invites', body.token);
      return { email: invite.email, workspaceName: (await presentWorkspace(db.read, invite)).name };
    },
  });

  api.post('/invites/accept', {
    config: { public: true },
    schema: {
      tags,
      summary: 'Join a workspace, and sign in',
      body: z.object({ token, displayName: name, password: newPassword }),
      response: { 201: sessionReply },
    },
    async handler({ body }, reply) {
      // A stranger's guess must not cost a hash.
      await findLink(db.read, 'invites', body.token);
      const passwordHash = await hashNewPassword(body.password);
      const session = await db.write(async (trx) =>
        startSession(trx, await acceptInvite(trx, { ...body, passwordHash })),
      );
      return replyWithSession(db.read, reply.code(201), session);
    },
  });
}
