// A meeting is its row together with `participantIds`, `groupIds` and `documentIds`.
import { MINUTE } from '../../domain/calendar.js';
import { groupBy, insertRows, isOneOf } from '../database/rows.js';
import { found } from '../errors.js';
import { cancelReminders, setReminders } from '../notifications/send.js';
import { inviteeIdsOf, visibleMeetings } from './policy.js';

const linksOf = (db, ids) =>
  db
    .selectFrom('meetingPeople')
    .select(['meetingId', 'tie', 'principalId as id'])
    .where(isOneOf('meetingId', ids))
    .unionAll(
      db
        .selectFrom('meetingDocuments')
        .select((eb) => ['meetingId', eb.val('document').as('tie'), 'documentId as id'])
        .where(isOneOf('meetingId', ids)),
    );

/** Those of `ids` that the query `meetings` selects, in its order. */
export async function loadMeetings(db, meetings, ids) {
  const [rows, links] = await Promise.all([
    meetings.selectAll().where(isOneOf('id', ids)).execute(),
    linksOf(db, ids).execute(),
  ]);
  const byMeeting = groupBy(links, 'meetingId');
  return rows.map((row) => {
    const idsOf = (tie) => byMeeting.get(row.id).flatMap((link) => (link.tie === tie ? link.id : []));
    return { ...row, participantIds: idsOf('participant'), groupIds: idsOf('group'), documentIds: idsOf('document') };
  });
}

export async function loadMeeting(db, actor, id) {
  const [meeting] = await loadMeetings(db, visibleMeetings(db, actor).where('cancelledAt', 'is', null), [id]);
  return found(meeting);
}

async function replaceRows(trx, table, meetingId, rows) {
  await trx.deleteFrom(table).where('meetingId', '=', meetingId).execute();
  await insertRows(
    trx,
    table,
    rows.map((row) => ({ meetingId, ...row })),
  );
}

function remindersOf(meeting) {
  const inviteeIds = inviteeIdsOf(meeting);
  // With nobody invited, it is an entry in its creator's own diary.
  const principalIds = inviteeIds.length > 0 ? inviteeIds : [meeting.createdBy];
  const sendAt = meeting.startAt - meeting.reminderMinutes * MINUTE;
  return [{ kind: 'meeting', principalIds, sendAt, expiresAt: meeting.endAt }];
}

/** Stores a new or changed meeting, and sets its reminder. */
export async function storeMeeting(trx, meeting) {
  const { participantIds, groupIds, documentIds, ...row } = meeting;
  const { id, startAt, endAt } = row;
  await trx
    .insertInto('meetings')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  const people = Object.entries({ creator: [row.createdBy], participant: participantIds, group: groupIds }).flatMap(
    ([tie, principalIds]) => principalIds.map((principalId) => ({ principalId, tie, startAt, endAt, cancelled: 0 })),
  );
  await replaceRows(trx, 'meetingPeople', id, people);
  await replaceRows(
    trx,
    'meetingDocuments',
    id,
    documentIds.map((documentId) => ({ documentId })),
  );
  await setReminders(trx, id, remindersOf(meeting));
}

export async function storeCancellation(trx, { id }) {
  await trx.updateTable('meetings').set({ cancelledAt: Date.now() }).where('id', '=', id).execute();
  await trx.updateTable('meetingPeople').set({ cancelled: 1 }).where('meetingId', '=', id).execute();
  await cancelReminders(trx, [id]);
}
