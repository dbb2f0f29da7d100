import { LONGEST_MEETING } from '../../domain/meetings.js';
import { activeUsers } from '../accounts/principals.js';
import { inviteeIdsOf } from './policy.js';

/** A condition on `table`'s times. Meetings that only touch do not overlap. The lower bound keeps the scan short. */
export const overlaps =
  (table, { startAt, endAt }) =>
  (eb) =>
    eb.and([
      ...(startAt === undefined
        ? []
        : [eb(`${table}.startAt`, '>', startAt - LONGEST_MEETING), eb(`${table}.endAt`, '>', startAt)]),
      ...(endAt === undefined ? [] : [eb(`${table}.startAt`, '<', endAt)]),
    ]);

/** A subquery, under `meetingPeople`, of the invitations to the same meeting. */
export const invitationsBeside = (db) =>
  db
    .selectFrom('meetingPeople as invitee')
    .select('invitee.meetingId')
    .whereRef('invitee.meetingId', '=', 'meetingPeople.meetingId')
    .where('invitee.tie', '<>', 'creator');

// A meeting with nobody invited is an entry in its creator's own diary.
function bookedUsers(db, workspaceId, { id, startAt, endAt }) {
  const others = db
    .selectFrom('meetings')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('cancelledAt', 'is', null)
    .where(overlaps('meetings', { startAt, endAt }))
    .$if(id !== undefined, (query) => query.where('id', '<>', id));
  const invitations = db
    .selectFrom('meetingPeople')
    .leftJoin('groupMembers', 'groupMembers.groupId', 'meetingPeople.principalId')
    .select((eb) => ['meetingId', eb.fn.coalesce('groupMembers.userId', 'principalId').as('userId')])
    .where('meetingId', 'in', others)
    .where(({ eb, not, exists }) => eb('tie', '<>', 'creator').or(not(exists(invitationsBeside(db)))));
  const declined = db
    .selectFrom('rsvps')
    .select('answer')
    .whereRef('rsvps.meetingId', '=', 'invitations.meetingId')
    .whereRef('rsvps.userId', '=', 'invitations.userId')
    .where('answer', '=', 'no');
  return db
    .selectFrom(invitations.as('invitations'))
    .select('invitations.userId')
    .where(({ not, exists }) => not(exists(declined)));
}

/** Who of those invited is invited to another meeting at that time and has not declined it. Never what it is. */
export async function conflictsOf(db, { workspaceId }, meeting) {
  const users = await activeUsers(db, inviteeIdsOf(meeting))
    .select('displayName')
    .where('id', 'in', bookedUsers(db, workspaceId, meeting))
    .orderBy('searchKey')
    .execute();
  return users.map(({ id, displayName }) => ({ userId: id, displayName }));
}
