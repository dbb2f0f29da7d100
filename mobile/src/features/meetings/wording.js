import { daysOf } from './agenda';

const NAMES_SHOWN = 5;

export const ANSWER_TONES = { yes: 'green', maybe: 'amber', no: 'red', none: 'slate' };

export function timeSpan(format, meeting, withDay) {
  const { startAt, endAt } = meeting;
  if (daysOf(meeting).length > 1) return `${format.dateTime(startAt)} – ${format.dateTime(endAt)}`;
  const hours = `${format.time(startAt)} – ${format.time(endAt)}`;
  return withDay ? `${format.weekday(startAt)}, ${hours}` : hours;
}

export function clashMessage(t, conflicts) {
  const names = conflicts
    .slice(0, NAMES_SHOWN)
    .map((conflict) => conflict.displayName)
    .join(', ');
  const others = conflicts.length - NAMES_SHOWN;
  return t(others > 0 ? 'clash.many' : 'clash.few', { names, others });
}
