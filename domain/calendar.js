// Instants are milliseconds since the epoch; days are 'YYYY-MM-DD' in a named time zone.
import { tzOffset } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dayOfUtc = (instant) => new Date(instant).toISOString().slice(0, 10);

// A wall time is what a zone's clocks show, counted as if it were UTC. TZDate would also consult the machine's zone.
const offsetAt = (instant, timeZone) => Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE);
const wallTimeOf = (instant, timeZone) => Number(instant) + offsetAt(instant, timeZone);

/** Of a time that comes twice, the first. One that a clock change skips is moved on by that change. */
function instantOf(wallTime, timeZone) {
  const [before, after] = [-DAY, DAY].map((shift) => wallTime - offsetAt(wallTime + shift, timeZone));
  return [before, after].find((instant) => wallTimeOf(instant, timeZone) === wallTime) ?? before;
}

export const dayOf = (instant, timeZone) => dayOfUtc(wallTimeOf(instant, timeZone));

export const startOfDay = (day, timeZone) => instantOf(Date.parse(day), timeZone);

export const shiftDay = (day, days) => dayOfUtc(Date.parse(day) + days * DAY);

/** The first instant that is no longer in `day`. */
export const endOfDay = (day, timeZone) => startOfDay(shiftDay(day, 1), timeZone);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Keeps the time on the wall clock, so 09:00 stays 09:00 across a clock change. */
export const addCalendarDays = (instant, days, timeZone) =>
  instantOf(wallTimeOf(instant, timeZone) + days * DAY, timeZone);
