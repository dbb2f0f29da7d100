// What becomes of the meetings still to come when a user or group is deleted. Those that are over keep every name.
import { invitationsBeside, overlaps } from './conflicts.js';

const comingMeetingsOf = (db, principalId) =>
  db
    .selectFrom('meetingPeople')
    .where('principalId', '=', principalId)
    .where('cancelled', '=', 0)
    .where(overlaps('meetingPeople', { startAt: Date.now() }));

export async function uninviteEverywhere(trx, principalId) {
  const meetingIds = comingMeetingsOf(trx, principalId).select('meetingId');
  await trx
    .deleteFrom('meetingPeople')
    .where('meetingId', 'in', meetingIds)
    .where('principalId', '=', principalId)
    .where('tie', '<>', 'creator')
    .execute();
}

/** Only its creator can move or cancel a meeting, so those that others are invited to need a new one. */
export async function handOverMeetings(trx, userId, heirId) {
  await uninviteEverywhere(trx, userId);
  const meetingIds = comingMeetingsOf(trx, userId)
    .select('meetingId')
    .where(({ exists }) => exists(invitationsBeside(trx)));
  await trx.updateTable('meetings').set({ createdBy: heirId }).where('id', 'in', meetingIds).execute();
  await trx
    .updateTable('meetingPeople')
    .set({ principalId: heirId })
    .where('meetingId', 'in', meetingIds)
    .where('tie', '=', 'creator')
    .execute();
}
