// A span is a period as instants, in one time zone and seen from one moment.
import { DAY, addCalendarDays, daysBetween, startOfDay } from '../../domain/calendar.js';

/** A time zone's midnights, by the number of days since 1970. Each is worked out once, since that is slow. */
class Midnights {
  #known = new Map();

  constructor(timeZone) {
    this.timeZone = timeZone;
  }

  startOf(dayNumber) {
    let start = this.#known.get(dayNumber);
    if (start === undefined) {
      start = startOfDay(new Date(dayNumber * DAY).toISOString().slice(0, 10), this.timeZone);
      this.#known.set(dayNumber, start);
    }
    return start;
  }

  /** The end of the day that holds `instant`. No zone is a whole day from UTC. */
  after(instant) {
    let dayNumber = Math.floor(instant / DAY);
    while (this.startOf(dayNumber) <= instant) dayNumber++;
    return this.startOf(dayNumber);
  }
}

const midnightsByZone = new Map();
const dayNumberOf = (day) => Date.parse(day) / DAY;

function midnightsOf(timeZone) {
  if (!midnightsByZone.has(timeZone)) midnightsByZone.set(timeZone, new Midnights(timeZone));
  return midnightsByZone.get(timeZone);
}

/** Read on the main thread and passed on, so that one request sees one moment. */
export const clockOf = ({ timeZone }) => ({ timeZone, now: Date.now() });

function spanBetween(start, end, { timeZone, now }) {
  // What happened in this very millisecond has happened, so `knownEnd` is one past it.
  return { start, end, cutOff: Math.min(end, now), knownEnd: Math.min(end, now + 1), midnights: midnightsOf(timeZone) };
}

export function spanOf({ from, to }, clock) {
  const midnights = midnightsOf(clock.timeZone);
  return spanBetween(midnights.startOf(dayNumberOf(from)), midnights.startOf(dayNumberOf(to) + 1), clock);
}

/** The period `earlier`, up to the day and the time of day that `period` has reached now. */
export function sameStretchOf(earlier, period, clock) {
  const { start, end } = spanOf(earlier, clock);
  const then = addCalendarDays(clock.now, daysBetween(period.from, earlier.from), clock.timeZone);
  return spanBetween(start, Math.min(end, then + 1), { ...clock, now: then });
}

/** The instants that facts must be loaded for. A period that is still to come has its cut-off before its start. */
export const reachOfSpans = (spans) => ({
  start: Math.min(...spans.map((span) => Math.min(span.start, span.cutOff))),
  end: Math.max(...spans.map((span) => span.end)),
});

/** Adds to each of these periods its first instant, as `start`. */
export const withStarts = (periods, { midnights }) =>
  periods.map(({ from, to }) => ({ from, to, start: midnights.startOf(dayNumberOf(from)) }));

/** The index of the last of the ascending `starts` that is not after `instant`. */
export function indexAt(starts, instant) {
  let low = 0;
  let high = starts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle] <= instant) low = middle;
    else high = middle - 1;
  }
  return low;
}
