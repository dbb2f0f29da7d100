// A browser has no secure store, so it asks for its refresh token in a cookie that scripts cannot read. The cookie
// counts only beside that header, which another site cannot send.
import { presentMe, presentWorkspace } from './presenters.js';
import { actorOfUser } from './actor.js';
import { REFRESH_LIFE } from './sessions.js';

const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'strict', secure: 'auto', path: '/api/v1/auth' };

// With the prefix, nobody on the network can plant a session of their own through a plain HTTP reply.
const cookieOf = (request) => (request.protocol === 'https' ? '__Secure-ewms_refresh' : 'ewms_refresh');

const usesCookie = (request) => request.headers['x-session-store'] === 'cookie';

export const refreshTokenOf = (request) =>
  usesCookie(request) ? request.cookies[cookieOf(request)] : request.body?.refreshToken;

export const forgetRefreshCookie = (reply) => reply.clearCookie(cookieOf(reply.request), COOKIE_OPTIONS);

export async function replyWithSession(db, reply, { userId, accessToken, refreshToken }) {
  const actor = await actorOfUser(db, userId);
  const session = { accessToken, user: await presentMe(db, actor), workspace: await presentWorkspace(db, actor) };
  if (!usesCookie(reply.request)) return { ...session, refreshToken };
  reply.setCookie(cookieOf(reply.request), refreshToken, { ...COOKIE_OPTIONS, maxAge: REFRESH_LIFE / 1000 });
  return session;
}
