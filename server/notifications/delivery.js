import { sql } from 'kysely';
import { activeUsers } from '../accounts/principals.js';

const REMINDERS_PER_TRANSACTION = 20;

/** Puts a notification in the list of each active user whom the principals stand for, unless they have it already. */
export async function deliver(trx, { id, kind, reason, refId, sendAt }, principalIds, exceptUserId) {
  if (principalIds.length === 0) return;
  const fields = { id, kind, reason, refId, sendAt, sentAt: Date.now() };
  const muted = trx.selectFrom('mutedNotifications').select('userId').where('kind', '=', kind);
  const recipients = activeUsers(trx, principalIds)
    .clearSelect()
    .select('users.id as userId')
    .select(Object.entries(fields).map(([name, value]) => sql.val(value).as(name)))
    .$if(Boolean(exceptUserId), (users) => users.where('users.id', '<>', exceptUserId))
    .where(({ not, exists }) => not(exists(muted.whereRef('userId', '=', 'users.id'))));
  await trx
    .insertInto('notifications')
    .columns(['userId', ...Object.keys(fields)])
    .expression(recipients)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

// Whichever server deletes a reminder's rows delivers it, in the same transaction.
async function sendReminder(trx, { refId, id }) {
  const rows = await trx
    .deleteFrom('reminders')
    .where('refId', '=', refId)
    .where('id', '=', id)
    .returningAll()
    .execute();
  const [reminder] = rows;
  if (!reminder || (reminder.expiresAt !== null && reminder.expiresAt <= Date.now())) return;
  const principalIds = rows.map((row) => row.principalId);
  await deliver(trx, reminder, principalIds);
}

async function sendDueReminders({ db }) {
  for (;;) {
    const due = await db.read
      .selectFrom('reminders')
      .select(['refId', 'id'])
      .where('sendAt', '<=', Date.now())
      .orderBy('sendAt')
      .limit(REMINDERS_PER_TRANSACTION)
      .execute();
    if (due.length === 0) return;
    await db.write(async (trx) => {
      for (const reminder of due) await sendReminder(trx, reminder);
    });
    // SQLite answers without ever leaving the event loop, so a long backlog would hold up every request.
    await new Promise(setImmediate);
  }
}

export const reminderJob = { name: 'reminders', every: 500, run: sendDueReminders };
