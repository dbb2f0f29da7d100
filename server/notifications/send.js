// What other features call, inside the transaction of the change that they announce.
import { derivedId, newId } from '../database/ids.js';
import { insertRows, isOneOf } from '../database/rows.js';
import { deliver } from './delivery.js';

/** Tells users, groups or roles at once. `exceptUserId` is whoever made the change, who needs no telling. */
export function notify(trx, { kind, refId, reason = null, principalIds, exceptUserId }) {
  return deliver(trx, { id: newId(), kind, refId, reason, sendAt: Date.now() }, principalIds, exceptUserId);
}

/** Removes what is still to be sent about these records. */
export async function cancelReminders(trx, refIds) {
  await trx.deleteFrom('reminders').where(isOneOf('refId', refIds)).execute();
}

/**
 * Replaces the reminders of one record. Each is `{ kind, principalIds, sendAt, reason?, expiresAt? }`, and goes to
 * whoever the principals stand for when it falls due. One whose time has passed goes out within a second, except to
 * those who have had it already; one that is not sent by `expiresAt` is dropped.
 */
export async function setReminders(trx, refId, reminders) {
  await cancelReminders(trx, [refId]);
  const rows = reminders.flatMap(({ kind, principalIds, sendAt, reason = null, expiresAt = null }) => {
    // The same id however often its record is saved, for the server and for phones alike.
    const id = derivedId(refId, kind, reason, sendAt);
    return principalIds.map((principalId) => ({ id, principalId, kind, reason, refId, sendAt, expiresAt }));
  });
  const distinct = new Map(rows.map((row) => [row.id + row.principalId, row]));
  await insertRows(trx, 'reminders', [...distinct.values()]);
}
