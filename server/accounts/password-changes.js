import { Problem } from '../errors.js';
import { newLink, spendLink } from './links.js';
import { forgetFailures } from './password-attempts.js';
import { endSessionsOf, startSession } from './sessions.js';

const dropResetLink = (trx, userId) => trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();

/** Whoever knew the old password loses their session, and any reset link. */
export async function setPassword(trx, userId, passwordHash, { keepSessionId } = {}) {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessionsOf(trx, userId, { except: keepSessionId });
  await dropResetLink(trx, userId);
}

/** `createdBy` is null for a link made on the server's command line. */
export async function createResetLink(trx, userId, createdBy) {
  const { token, tokenHash, expiresAt } = newLink();
  await dropResetLink(trx, userId);
  await trx.insertInto('passwordResets').values({ userId, tokenHash, createdBy, expiresAt }).execute();
  return { token, expiresAt };
}

export async function resetPassword(trx, token, passwordHash) {
  const { userId } = await spendLink(trx, 'passwordResets', token);
  const user = await trx.selectFrom('users').select(['email', 'active']).where('id', '=', userId).executeTakeFirst();
  if (!user.active) throw new Problem('link_expired');
  await setPassword(trx, userId, passwordHash);
  await forgetFailures(trx, user.email);
  return startSession(trx, userId);
}
