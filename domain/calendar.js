// Instants are milliseconds since the epoch; days are 'YYYY-MM-DD' in a named time zone.
import { TZDate } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dayOfUtc = (instant) => new Date(instant).toISOString().slice(0, 10);

export function dayOf(instant, timeZone) {
  const local = new TZDate(instant, timeZone);
  return dayOfUtc(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

export function startOfDay(day, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date, timeZone).getTime();
}

export const shiftDay = (day, days) => dayOfUtc(Date.parse(day) + days * DAY);

/** The first instant that is no longer in `day`. */
export const endOfDay = (day, timeZone) => startOfDay(shiftDay(day, 1), timeZone);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Keeps the time on the wall clock, so 09:00 stays 09:00 across a clock change. */
export function addCalendarDays(instant, days, timeZone) {
  const local = new TZDate(instant, timeZone);
  local.setDate(local.getDate() + days);
  return local.getTime();
}
