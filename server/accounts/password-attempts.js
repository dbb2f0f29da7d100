// Failures count against the account, not the address, so colleagues behind one router are never locked out.
import { MINUTE } from '../../domain/calendar.js';
import { newId } from '../database/ids.js';
import { exists } from '../database/rows.js';
import { Problem } from '../errors.js';
import { matchesPassword } from './passwords.js';
import { hashToken } from './tokens.js';

const MAX_FAILURES = 10;
const WINDOW = 15 * MINUTE;

async function assertNotLocked(db, email) {
  const now = Date.now();
  const lastAllowed = await db
    .selectFrom('signInAttempts')
    .select('at')
    .where('subjectHash', '=', hashToken(email))
    .where('at', '>', now - WINDOW)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(MAX_FAILURES - 1)
    .executeTakeFirst();
  if (lastAllowed)
    throw new Problem('too_many_attempts', { minutes: Math.ceil((lastAllowed.at + WINDOW - now) / MINUTE) });
}

export const forgetFailures = (trx, email) =>
  trx.deleteFrom('signInAttempts').where('subjectHash', '=', hashToken(email)).execute();

/** If the password is right, gives the result of `onSuccess(trx, userId)`. If not, counts the failure and gives null. */
export async function tryPassword(db, email, password, onSuccess) {
  await assertNotLocked(db.read, email);
  const account = (from) => from.selectFrom('users').where('email', '=', email).where('active', '=', 1);
  const user = await account(db.read).select(['id', 'passwordHash']).executeTakeFirst();
  const matches = await matchesPassword(password, user?.passwordHash);

  return db.write(async (trx) => {
    // While the hash ran, parallel guesses may have used up the allowance, or the password may have changed.
    await assertNotLocked(trx, email);
    if (matches && (await exists(account(trx).where('passwordHash', '=', user.passwordHash)))) {
      await forgetFailures(trx, email);
      return onSuccess(trx, user.id);
    }
    await trx
      .insertInto('signInAttempts')
      .values({ id: newId(), subjectHash: hashToken(email), at: Date.now() })
      .execute();
    return null;
  });
}

export const deleteOldFailures = (trx) =>
  trx
    .deleteFrom('signInAttempts')
    .where('at', '<', Date.now() - WINDOW)
    .execute();
