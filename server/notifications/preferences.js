import { NOTIFICATION_KINDS } from '../../domain/notifications.js';

/** Whether the actor wants each kind. */
export async function preferencesOf(db, actor) {
  const muted = await db.selectFrom('mutedNotifications').select('kind').where('userId', '=', actor.id).execute();
  return Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, !muted.some((row) => row.kind === kind)]));
}

export async function changePreferences(trx, { id: userId }, changes) {
  for (const [kind, isWanted] of Object.entries(changes)) {
    await trx.deleteFrom('mutedNotifications').where('userId', '=', userId).where('kind', '=', kind).execute();
    if (!isWanted) await trx.insertInto('mutedNotifications').values({ userId, kind }).execute();
  }
}
