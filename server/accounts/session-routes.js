import { z } from 'zod';
import { Problem } from '../errors.js';
import { noContent } from '../http/schemas.js';
import { tryPassword } from './password-attempts.js';
import { sessionReply, token, typedEmail, typedPassword } from './schemas.js';
import { forgetRefreshCookie, refreshTokenOf, replyWithSession } from './session-reply.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { bearerTokenOf } from './tokens.js';

const tags = ['Sessions'];
const config = { public: true };
const refreshTokenBody = z.object({ refreshToken: token.optional() }).nullish();

export async function sessionRoutes(api, { db }) {
  api.post('/auth/signin', {
    config,
    schema: {
      tags,
      summary: 'Sign in',
      body: z.object({ email: typedEmail.min(1), password: typedPassword.min(1) }),
      response: { 200: sessionReply },
    },
    async handler({ body }, reply) {
      const session = await tryPassword(db, body.email, body.password, startSession);
      if (!session) throw new Problem('wrong_credentials');
      return replyWithSession(db.read, reply, session);
    },
  });

  api.post('/auth/refresh', {
    config,
    schema: {
      tags,
      summary: 'Trade a refresh token for new tokens',
      body: refreshTokenBody,
      response: { 200: sessionReply },
    },
    async handler(request, reply) {
      const refreshToken = refreshTokenOf(request);
      const session = refreshToken && (await db.write((trx) => refreshSession(trx, refreshToken)));
      if (!session) throw new Problem('not_signed_in');
      return replyWithSession(db.read, reply, session);
    },
  });

  api.post('/auth/signout', {
    config,
    schema: {
      tags,
      summary: 'End the session of an access or refresh token',
      body: refreshTokenBody,
      response: noContent,
    },
    async handler(request, reply) {
      const tokens = { accessToken: bearerTokenOf(request), refreshToken: refreshTokenOf(request) };
      await db.write((trx) => endSession(trx, tokens));
      return forgetRefreshCookie(reply).code(204).send();
    },
  });
}
