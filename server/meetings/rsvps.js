import { sql } from 'kysely';
import { RSVP_ANSWERS } from '../../domain/meetings.js';
import { activeUsers } from '../accounts/principals.js';
import { isOneOf } from '../database/rows.js';
import { paginate } from '../http/paging.js';
import { inviteeIdsOf } from './policy.js';

export async function answerMeeting(trx, actor, meeting, answer) {
  await trx
    .insertInto('rsvps')
    .values({ meetingId: meeting.id, userId: actor.id, answer })
    .onConflict((conflict) => conflict.columns(['meetingId', 'userId']).doUpdateSet({ answer }))
    .execute();
}

export async function clearAnswers(trx, meeting) {
  await trx.deleteFrom('rsvps').where('meetingId', '=', meeting.id).execute();
}

/** A Map from the id of each meeting that the actor has answered to their answer. */
export async function ownAnswers(db, actor, meetingIds) {
  const rows = await db
    .selectFrom('rsvps')
    .select(['meetingId', 'answer'])
    .where(isOneOf('meetingId', meetingIds))
    .where('userId', '=', actor.id)
    .execute();
  return new Map(rows.map(({ meetingId, answer }) => [meetingId, answer]));
}

// Groups stand for their members of the moment, so the answer of someone who has left one is passed over.
const inviteesOf = (db, meeting) =>
  activeUsers(db, inviteeIdsOf(meeting))
    .leftJoin('rsvps', (join) => join.onRef('rsvps.userId', '=', 'users.id').on('rsvps.meetingId', '=', meeting.id))
    .select(sql`coalesce("answer", 'none')`.as('answer'));

export async function countAnswers(db, meeting) {
  const rows = await db
    .selectFrom(inviteesOf(db, meeting).as('invitees'))
    .select((eb) => ['answer', eb.fn.countAll().as('count')])
    .groupBy('answer')
    .execute();
  const counts = new Map(rows.map(({ answer, count }) => [answer, count]));
  return Object.fromEntries(RSVP_ANSWERS.map((answer) => [answer, counts.get(answer) ?? 0]));
}

export const listAnswers = (db, meeting, page) =>
  paginate(inviteesOf(db, meeting).select(['displayName', 'searchKey']), page, {
    keys: { searchKey: 'string', id: 'string' },
    present: (rows) =>
      rows.map(({ id, displayName, answer }) => ({ meetingId: meeting.id, userId: id, displayName, answer })),
  });
