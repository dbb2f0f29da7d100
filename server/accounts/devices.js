// The devices on which a user has allowed notifications.
import { LIMITS } from '../../domain/limits.js';

const newestTokens = (db, userId) =>
  db
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .limit(LIMITS.pushTokens);

export const pushTokensOf = async (db, userId) => (await newestTokens(db, userId).execute()).map((row) => row.token);

/** A device that was lost or wiped never says so, so only the most recently seen are kept. */
export async function registerDevice(trx, userId, token) {
  const registeredAt = Date.now();
  await trx
    .insertInto('pushTokens')
    .values({ userId, token, registeredAt })
    .onConflict((conflict) => conflict.columns(['userId', 'token']).doUpdateSet({ registeredAt }))
    .execute();
  await trx
    .deleteFrom('pushTokens')
    .where('userId', '=', userId)
    .where('token', 'not in', newestTokens(trx, userId))
    .execute();
}
