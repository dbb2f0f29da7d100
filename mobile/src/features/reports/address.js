// What a report shows lives in its URL.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import pick from 'lodash/pick';
import { countIntervals, defaultInterval, INTERVALS, PERIOD_PRESETS, presetOf } from '../../../../domain/periods';
import { GOAL_SCOPES } from '../../../../domain/goals';

const MOST_POINTS = 93;

const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

function periodFrom({ period, from, to }, today) {
  if (isDay(from) && isDay(to) && from <= to) return { from, to };
  return PERIOD_PRESETS[Object.hasOwn(PERIOD_PRESETS, period) ? period : 'this_month'](today);
}

function scopeFrom({ scope, scopeId }) {
  if (GOAL_SCOPES.includes(scope) && scopeId) return { scope, scopeId };
  return { scope: scope === 'workspace' ? scope : 'me' };
}

/** The intervals that make a readable chart of the period. */
export function intervalsFor(period) {
  const isReadable = (count) => count > 1 && count <= MOST_POINTS;
  return INTERVALS.filter(
    (interval) => interval === defaultInterval(period) || isReadable(countIntervals(period, interval)),
  );
}

/** The report's query for these URL parameters. What is missing or garbled falls back to me and this month. */
export function queryFrom(params, today) {
  const period = periodFrom(params, today);
  const interval = intervalsFor(period).find((offered) => offered === params.interval);
  return { ...scopeFrom(params), ...period, interval };
}

/** A preset is kept by its name, so that a bookmark of "this month" stays current. */
export function periodParams({ from, to }, today) {
  const period = presetOf({ from, to }, today);
  return period ? { period, from: undefined, to: undefined } : { period: undefined, from, to };
}

export const reportLink = (scope, scopeId, period) => ({
  pathname: '/reports/view',
  params: { scope, scopeId, ...pick(period, 'from', 'to') },
});

/** The list behind a figure. `narrowing` picks a row or a bar, or a shorter period, and its `name` heads the list. */
export const recordsLink = ({ scope, from, to }, records, figure, narrowing) => ({
  pathname: '/reports/records',
  params: { scope: scope.type, scopeId: scope.id, from, to, records, figure, name: scope.name, ...narrowing },
});
