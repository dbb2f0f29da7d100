import { addCalendarDays } from '../../domain/calendar.js';
import { UPCOMING_DAYS } from '../../domain/meetings.js';
import { paginate } from '../http/paging.js';
import { diaryOf } from './diary.js';
import { presentMeetings } from './presenters.js';
import { loadMeetings } from './store.js';

async function presentEntries(db, actor, entries) {
  if (entries.length === 0) return [];
  const ids = entries.map((entry) => entry.meetingId);
  const inOrder = db.selectFrom('meetings').orderBy('startAt').orderBy('id');
  return presentMeetings(db, actor, await loadMeetings(db, inOrder, ids));
}

/** From now until this time seven days on, those in progress included. */
function upcomingSpan({ timeZone }) {
  const now = Date.now();
  return { from: now, to: addCalendarDays(now, UPCOMING_DAYS, timeZone) };
}

export function listMeetings(db, actor, { upcoming, from, to, ...page }) {
  return paginate(diaryOf(db, actor, upcoming ? upcomingSpan(actor) : { from, to }), page, {
    keys: { startAt: 'number', meetingId: 'string' },
    present: (entries) => presentEntries(db, actor, entries),
  });
}

export async function upcomingMeetings(db, actor, limit) {
  const entries = await diaryOf(db, actor, upcomingSpan(actor)).orderBy('startAt').orderBy('meetingId').execute();
  return { count: entries.length, items: await presentEntries(db, actor, entries.slice(0, limit)) };
}
