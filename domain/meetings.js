import { DAY } from './calendar.js';
import { LIMITS } from './limits.js';

export const RSVP_ANSWERS = ['yes', 'maybe', 'no', 'none'];

export const DEFAULT_MEETING_REMINDER = 30;

/** How far ahead Home looks. */
export const UPCOMING_DAYS = 7;

export const LONGEST_MEETING = LIMITS.meetingDays * DAY;

/** The code of what is wrong with a meeting's end, if anything is. */
export function slotProblem({ startAt, endAt }) {
  if (endAt <= startAt) return 'ends_before_start';
  if (endAt - startAt > LONGEST_MEETING) return 'meeting_too_long';
  return undefined;
}
