// A standing is a goal's row with its `scope`, the `counts` of its own period, and what they come to.
import { sql } from 'kysely';
import { dayOf } from '../../domain/calendar.js';
import { GOAL_METRICS, GOAL_STATUSES, assessGoal, periodOfGoal } from '../../domain/goals.js';
import { namesOf } from '../accounts/principals.js';
import { groupBy } from '../database/rows.js';
import { maySeeReport, maySetGoals } from '../figures/policy.js';
import { findScopes } from '../figures/scopes.js';
import { spanOf } from '../figures/spans.js';
import { totalOf, totalsOf } from '../figures/totals.js';
import { mayDeleteFinished } from './policy.js';

export async function withScopes(db, goals) {
  const scopes = new Map();
  for (const [type, ids] of groupBy(goals, 'scopeType', (goal) => goal.scopeId)) {
    for (const scope of await findScopes(db, type, ids)) scopes.set(scope.id, scope);
  }
  return goals.map((goal) => Object.assign(goal, { scope: scopes.get(goal.scopeId) }));
}

// A goal's row is added to, not copied: an overview has thousands, and copying them cost more than measuring them.
const standingOf = (goal, counts, today) => Object.assign(goal, { counts }, assessGoal(goal, counts, today));

/** Takes goals that have their `scope`. */
export async function standingsOf(db, goals, clock) {
  const today = dayOf(clock.now, clock.timeZone);
  const questions = goals.map((goal) => ({
    records: GOAL_METRICS[goal.metric].records,
    scope: goal.scope,
    period: periodOfGoal(goal),
  }));
  const answers = await totalsOf(db, questions, clock);
  return goals.map((goal, index) => standingOf(goal, answers[index], today));
}

/** Those at risk come first, then those that end soonest. */
export const orderKeyOf = ({ status, periodEnd, id }) => `${GOAL_STATUSES.indexOf(status)} ${periodEnd} ${id}`;

export const inOrder = (standings) =>
  standings
    .map((standing) => [orderKeyOf(standing), standing])
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([, standing]) => standing);

function presentGoal(viewer, standing, createdByName) {
  const { id, scopeType, scopeId, scope, metric, target, periodStart, periodEnd, createdBy, counts } = standing;
  const { actual, progress, status, expected, daysLeft, forecast, needed } = standing;
  const maySet = maySetGoals(viewer, scopeType, scopeId);
  const { completed, onTime, overdue } = counts;
  return {
    id,
    scopeType,
    scopeId,
    scopeName: scope.name,
    metric,
    target,
    periodStart,
    periodEnd,
    createdBy,
    createdByName,
    actual,
    progress,
    status,
    expected,
    daysLeft,
    forecast,
    needed,
    counts: GOAL_METRICS[metric].isRate ? { completed, onTime, overdue } : null,
    can: {
      edit: maySet && daysLeft > 0,
      delete: maySet && (daysLeft > 0 || mayDeleteFinished(viewer)),
      copy: maySet && !scope.isDeleted,
      viewReport: maySeeReport(viewer, scopeType, scopeId),
    },
  };
}

export async function presentGoals(db, viewer, standings) {
  const names = await namesOf(
    db,
    standings.map((standing) => standing.createdBy),
  );
  return standings.map((standing) => presentGoal(viewer, standing, names.get(standing.createdBy)));
}

/** The scope's goals whose period overlaps this one, each with the `span` of its own. */
export async function goalsOverlapping(db, scope, { from, to }, clock) {
  const { rows } = await sql`
    select g.*, u."displayName" as "createdByName" from "goals" g join "users" u on u."id" = g."createdBy"
    where g."scopeId" = ${scope.id} and g."periodEnd" >= ${from} and g."periodStart" <= ${to}`.execute(db);
  return rows.map((goal) => Object.assign(goal, { scope, span: spanOf(periodOfGoal(goal), clock) }));
}

/** Presents such goals from `packs`, of `tasks` and of `loans`, which must reach over their spans. */
export function presentFromPacks(viewer, goals, packs, today) {
  const totals = {};
  const standings = goals.map((goal) => {
    const { records } = GOAL_METRICS[goal.metric];
    const question = `${records} ${goal.periodStart} ${goal.periodEnd}`;
    totals[question] ??= totalOf(records, packs[records], goal.scope, goal.span);
    return standingOf(goal, totals[question], today);
  });
  return inOrder(standings).map((standing) => presentGoal(viewer, standing, standing.createdByName));
}
