import { z } from 'zod';
import { fieldProblem } from '../errors.js';
import { toInstant } from '../http/reply-values.js';
import { idParams, instantOut, noContent } from '../http/schemas.js';
import { findLink } from './links.js';
import { tryPassword } from './password-attempts.js';
import { createResetLink, resetPassword, setPassword } from './password-changes.js';
import { hashNewPassword } from './passwords.js';
import { newPassword, sessionReply, token, typedPassword } from './schemas.js';
import { replyWithSession } from './session-reply.js';
import { loadUser } from './users.js';

const tags = ['Passwords'];

export async function passwordRoutes(api, { db }) {
  api.post('/me/password', {
    schema: {
      tags,
      summary: "Change one's password, which ends one's other sessions",
      body: z.object({ currentPassword: typedPassword.min(1), newPassword }),
      response: noContent,
    },
    async handler({ actor, body }, reply) {
      const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
      const { email } = await loadUser(db.read, actor, actor.id);
      const isChanged = await tryPassword(db, email, body.currentPassword, async (trx) => {
        await setPassword(trx, actor.id, passwordHash, { keepSessionId: actor.sessionId });
        return true;
      });
      if (!isChanged) throw fieldProblem('currentPassword', 'wrong_password');
      return reply.code(204).send();
    },
  });

  api.post('/users/:id/reset-link', {
    config: { permission: 'admin' },
    schema: {
      tags,
      summary: "Make the token of a link that resets a user's password",
      params: idParams,
      response: { 201: z.object({ token, expiresAt: instantOut }) },
    },
    async handler({ actor, params }, reply) {
      const user = await loadUser(db.read, actor, params.id);
      const link = await db.write((trx) => createResetLink(trx, user.id, actor.id));
      return reply.code(201).send({ token: link.token, expiresAt: toInstant(link.expiresAt) });
    },
  });

  api.post('/auth/reset-password', {
    config: { public: true },
    schema: {
      tags,
      summary: 'Choose a password through a reset link, and sign in',
      body: z.object({ token, password: newPassword }),
      response: { 200: sessionReply },
    },
    async handler({ body }, reply) {
      // A stranger's guess must not cost a hash.
      await findLink(db.read, 'passwordResets', body.token);
      const passwordHash = await hashNewPassword(body.password);
      return replyWithSession(db.read, reply, await db.write((trx) => resetPassword(trx, body.token, passwordHash)));
    },
  });
}
