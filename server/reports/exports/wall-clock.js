import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '../../../domain/calendar.js';

// Clocks change on a quarter of an hour, and asking the time zone is slow.
const QUARTER = 15 * MINUTE;

/** A spreadsheet has no time zones. This gives the function from an instant to a Date whose UTC time is the local time. */
export function wallClock(timeZone) {
  const offsets = new Map();
  return (instant) => {
    if (instant === null) return null;
    const quarter = Math.floor(instant / QUARTER);
    if (!offsets.has(quarter)) offsets.set(quarter, tzOffset(timeZone, new Date(instant)));
    return new Date(instant + offsets.get(quarter) * MINUTE);
  };
}
