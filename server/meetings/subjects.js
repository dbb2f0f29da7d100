import { isOneOf } from '../database/rows.js';
import { toInstant } from '../http/schemas.js';
import { visibleMeetings } from './policy.js';

/** How notifications name these meetings to the actor. */
export async function meetingSubjects(db, actor, ids) {
  const meetings = await visibleMeetings(db, actor)
    .select(['id', 'title', 'startAt', 'cancelledAt'])
    .where(isOneOf('id', ids))
    .execute();
  return meetings.map(({ id, title, startAt, cancelledAt }) => ({
    id,
    title,
    at: toInstant(startAt),
    canOpen: !cancelledAt,
  }));
}
