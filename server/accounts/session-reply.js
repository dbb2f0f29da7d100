// A browser has no secure store, so it asks for its refresh token in a cookie that scripts cannot read. The cookie
// counts only beside that header, which another site cannot send.
import { presentMe, presentWorkspace } from './presenters.js';
import { actorOfUser } from './actor.js';
import { REFRESH_LIFE } from './sessions.js';

const COOKIE = 'ewms_refresh';
const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'strict', secure: 'auto', path: '/api/v1/auth' };

const usesCookie = (request) => request.headers['x-session-store'] === 'cookie';

export const refreshTokenOf = (request) => (usesCookie(request) ? request.cookies[COOKIE] : request.body?.refreshToken);

export const forgetRefreshCookie = (reply) => reply.clearCookie(COOKIE, COOKIE_OPTIONS);

export async function replyWithSession(db, reply, { userId, accessToken, refreshToken }) {
  const actor = await actorOfUser(db, userId);
  const session = { accessToken, user: await presentMe(db, actor), workspace: await presentWorkspace(db, actor) };
  if (!usesCookie(reply.request)) return { ...session, refreshToken };
  reply.setCookie(COOKIE, refreshToken, { ...COOKIE_OPTIONS, maxAge: REFRESH_LIFE / 1000 });
  return session;
}
