import { isOneOf } from '../database/rows.js';
import { toInstant } from '../http/reply-values.js';
import { isOver, visibleMeetings } from './policy.js';

/** How notifications name these meetings to the actor. */
export async function meetingSubjects(db, actor, ids) {
  const meetings = await visibleMeetings(db, actor)
    .select(['id', 'title', 'startAt', 'endAt', 'cancelledAt'])
    .where(isOneOf('id', ids))
    .execute();
  return meetings.map(({ id, title, startAt, endAt, cancelledAt }) => ({
    id,
    title,
    at: toInstant(startAt),
    canOpen: !cancelledAt,
    isOver: isOver({ endAt }),
  }));
}
