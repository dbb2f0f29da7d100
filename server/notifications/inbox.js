// One person's notifications: those that have arrived, and those still to come.
import { UNREAD_COUNT_LIMIT } from '../../domain/notifications.js';
import { isOneOf } from '../database/rows.js';
import { paginate } from '../http/paging.js';

const inboxOf = (db, actor) => db.selectFrom('notifications').where('userId', '=', actor.id);

export function listDelivered(db, actor, page, present) {
  const keys = { sentAt: 'number', sendAt: 'number', id: 'string' };
  return paginate(inboxOf(db, actor).selectAll(), page, { keys, descending: true, present });
}

export function listPending(db, actor, page, present) {
  const muted = db.selectFrom('mutedNotifications').select('kind').where('userId', '=', actor.id);
  const delivered = inboxOf(db, actor).select('notifications.id').whereRef('notifications.id', '=', 'reminders.id');
  const now = Date.now();
  const reminders = db
    .selectFrom('reminders')
    .select(['sendAt', 'id', 'kind', 'reason', 'refId'])
    // Someone can be addressed both by name and through a group.
    .distinct()
    .where('principalId', 'in', actor.principalIds)
    .where('kind', 'not in', muted)
    // Saving a record again brings back, until the scheduler's next look, a reminder that has been sent or has expired.
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
    .where(({ eb, not, exists }) => eb('sendAt', '>', now).or(not(exists(delivered))));
  return paginate(reminders, page, { keys: { sendAt: 'number', id: 'string' }, present });
}

export async function countUnread(db, actor) {
  const unread = inboxOf(db, actor).select('readAt').where('readAt', 'is', null).limit(UNREAD_COUNT_LIMIT);
  const { count } = await db
    .selectFrom(unread.as('unread'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Without `ids`, all of them. */
export async function markRead(trx, actor, ids) {
  await trx
    .updateTable('notifications')
    .set({ readAt: Date.now() })
    .where('userId', '=', actor.id)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where(isOneOf('id', ids)))
    .execute();
}
