// A period is `{ from, to }`: whole days, both included. Weeks start on Monday.
import { daysBetween, shiftDay } from './calendar.js';

export const INTERVALS = ['day', 'week', 'month'];

const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const firstOfMonth = (number) => `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}-01`;
const months = (first, count) => ({ from: firstOfMonth(first), to: shiftDay(firstOfMonth(first + count), -1) });
const mondayOf = (day) => shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));

export const daysIn = ({ from, to }) => daysBetween(from, to) + 1;

/** How many calendar months the period is, or 0 if it is not whole months. */
export function wholeMonthsIn({ from, to }) {
  const next = shiftDay(to, 1);
  return from.endsWith('-01') && next.endsWith('-01') ? monthNumber(next) - monthNumber(from) : 0;
}

/** The like period `steps` later, or earlier if negative: whole months step by months, anything else by days. */
export function stepPeriod(period, steps) {
  const count = wholeMonthsIn(period);
  if (count) return months(monthNumber(period.from) + steps * count, count);
  const days = steps * daysIn(period);
  return { from: shiftDay(period.from, days), to: shiftDay(period.to, days) };
}

export const previousPeriod = (period) => stepPeriod(period, -1);

/** The last `count` like periods that came before `period` and are over by `today`, oldest first. */
export function likePeriodsBefore(period, today, count) {
  const length = wholeMonthsIn(period);
  const stepsToToday = length
    ? (monthNumber(today) - monthNumber(period.from)) / length
    : daysBetween(period.from, today) / daysIn(period);
  const first = Math.min(Math.floor(stepsToToday), 0) - count;
  return Array.from({ length: count }, (_, index) => stepPeriod(period, first + index));
}

const weekOf = (day) => ({ from: mondayOf(day), to: shiftDay(mondayOf(day), 6) });
const monthsAround = (count) => (day) => months(monthNumber(day) - (monthNumber(day) % count), count);
const lastDays = (count) => (today) => ({ from: shiftDay(today, 1 - count), to: today });
const before = (periodOf) => (today) => previousPeriod(periodOf(today));

/** Each gives its period for today's date in the workspace's time zone. */
export const PERIOD_PRESETS = {
  this_week: weekOf,
  last_week: before(weekOf),
  this_month: monthsAround(1),
  last_month: before(monthsAround(1)),
  this_quarter: monthsAround(3),
  last_quarter: before(monthsAround(3)),
  this_year: monthsAround(12),
  last_year: before(monthsAround(12)),
  last_7_days: lastDays(7),
  last_30_days: lastDays(30),
};

export const isSamePeriod = (one, other) => one.from === other.from && one.to === other.to;

/** The name of the preset that the period is today, if any. */
export const presetOf = (period, today) =>
  Object.keys(PERIOD_PRESETS).find((name) => isSamePeriod(PERIOD_PRESETS[name](today), period));

export function defaultInterval(period) {
  if (daysIn(period) <= 31) return 'day';
  return daysIn(period) <= 184 ? 'week' : 'month';
}

export function countIntervals({ from, to }, interval) {
  if (interval === 'day') return daysIn({ from, to });
  if (interval === 'week') return daysBetween(mondayOf(from), mondayOf(to)) / 7 + 1;
  return monthNumber(to) - monthNumber(from) + 1;
}

const LAST_DAY_OF = {
  day: (day) => day,
  week: (day) => weekOf(day).to,
  month: (day) => months(monthNumber(day), 1).to,
};

/** The period cut at each day, Monday or first of a month. The first and last parts may be short. */
export function intervalsOf(period, interval) {
  const parts = [];
  for (let from = period.from; from <= period.to; from = shiftDay(parts.at(-1).to, 1)) {
    const last = LAST_DAY_OF[interval](from);
    parts.push({ from, to: last < period.to ? last : period.to });
  }
  return parts;
}
