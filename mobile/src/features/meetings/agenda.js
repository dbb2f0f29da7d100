// Days here are 'YYYY-MM-DD' on the device's clock.
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMonth } from 'date-fns/startOfMonth';

const START_OF_WORK = 9;

export const localDay = (date = new Date()) => lightFormat(date, 'yyyy-MM-dd');

/** The day that a link names, or today if it names none. */
export const dayFromLink = (day) => (/^2\d{3}-\d\d-\d\d$/.test(day) && isValid(parseISO(day)) ? day : localDay());

export const monthStart = (day, months = 0) => addMonths(startOfMonth(parseISO(day)), months);

export const monthSpan = (day) => ({ from: monthStart(day).toISOString(), to: monthStart(day, 1).toISOString() });

/** One that ends at midnight does not reach into the next day. */
export const daysOf = ({ startAt, endAt }) =>
  eachDayOfInterval({ start: Date.parse(startAt), end: Date.parse(endAt) - 1 }).map((date) => localDay(date));

/** Each day that has meetings, with them in the order given. A long meeting is under each of its days. */
export function meetingsByDay(meetings) {
  const byDay = {};
  for (const meeting of meetings) {
    for (const day of daysOf(meeting)) (byDay[day] ??= []).push(meeting);
  }
  return byDay;
}

/** An hour that a new meeting on `day` might take: today the next whole one, and otherwise the first of the working day. */
export function suggestedSlot(day, now = new Date()) {
  const start = day === localDay(now) ? addHours(startOfHour(now), 1) : setHours(parseISO(day), START_OF_WORK);
  return { startAt: start.toISOString(), endAt: addHours(start, 1).toISOString() };
}
