import { DAY, MINUTE } from '../../domain/calendar.js';
import { newId } from '../database/ids.js';
import { hashToken, newToken } from './tokens.js';

const ACCESS_LIFE = 15 * MINUTE;
export const REFRESH_LIFE = 30 * DAY;

async function issueTokens(trx, sessionId, parentRefreshHash) {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  const now = Date.now();
  await trx
    .insertInto('sessionTokens')
    .values({
      sessionId,
      parentRefreshHash,
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      accessExpiresAt: now + ACCESS_LIFE,
      refreshExpiresAt: now + REFRESH_LIFE,
    })
    .execute();
  return { accessToken, refreshToken };
}

export async function startSession(trx, userId) {
  const id = newId();
  await trx.insertInto('sessions').values({ id, userId, createdAt: Date.now() }).execute();
  return { userId, ...(await issueTokens(trx, id, null)) };
}

/**
 * Gives new tokens, or null. A refresh token works until one of its successors is used, so a lost reply signs nobody
 * out. Its use after that means that two parties hold the session, which ends it.
 */
export async function refreshSession(trx, refreshToken) {
  const refreshHash = hashToken(refreshToken);
  const token = await trx
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .select(['sessionId', 'userId', 'parentRefreshHash', 'lastUsedRefreshHash'])
    .where('refreshHash', '=', refreshHash)
    .where('refreshExpiresAt', '>', Date.now())
    .executeTakeFirst();
  if (!token) return null;
  if (![refreshHash, token.parentRefreshHash].includes(token.lastUsedRefreshHash)) {
    await trx.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
    return null;
  }
  await trx
    .updateTable('sessions')
    .set({ lastUsedRefreshHash: refreshHash })
    .where('id', '=', token.sessionId)
    .execute();
  return { userId: token.userId, ...(await issueTokens(trx, token.sessionId, refreshHash)) };
}

export function endSession(trx, { accessToken = '', refreshToken = '' }) {
  const session = trx
    .selectFrom('sessionTokens')
    .select('sessionId')
    .where((eb) => eb('accessHash', '=', hashToken(accessToken)).or('refreshHash', '=', hashToken(refreshToken)));
  return trx.deleteFrom('sessions').where('id', 'in', session).execute();
}

export const endSessionsOf = (trx, userId, { except = '' } = {}) =>
  trx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();

export async function deleteExpiredSessions(trx) {
  await trx.deleteFrom('sessionTokens').where('refreshExpiresAt', '<', Date.now()).execute();
  const tokens = (eb) => eb.selectFrom('sessionTokens').select('sessionId').whereRef('sessionId', '=', 'sessions.id');
  await trx
    .deleteFrom('sessions')
    .where((eb) => eb.not(eb.exists(tokens(eb))))
    .execute();
}
