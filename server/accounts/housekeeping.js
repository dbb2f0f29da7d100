import { HOUR } from '../../domain/calendar.js';
import { deleteOldFailures } from './password-attempts.js';
import { deleteExpiredSessions } from './sessions.js';

export const accountHousekeeping = {
  name: 'account housekeeping',
  every: HOUR,
  run: ({ db }) =>
    db.write(async (trx) => {
      await deleteExpiredSessions(trx);
      await deleteOldFailures(trx);
    }),
};
