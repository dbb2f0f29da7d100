// A standing is a goal's row with its `scope`, the `counts` of its own period, and what they come to.
import { dayOf } from '../../domain/calendar.js';
import { GOAL_METRICS, GOAL_STATUSES, assessGoal, periodOfGoal } from '../../domain/goals.js';
import { namesOf } from '../accounts/principals.js';
import { groupBy } from '../database/rows.js';
import { maySeeReport, maySetGoals } from '../figures/policy.js';
import { findScopes } from '../figures/scopes.js';
import { totalsOf } from '../figures/totals.js';

export async function withScopes(db, goals) {
  const scopes = new Map();
  for (const [type, ids] of groupBy(goals, 'scopeType', (goal) => goal.scopeId)) {
    for (const scope of await findScopes(db, type, ids)) scopes.set(scope.id, scope);
  }
  return goals.map((goal) => ({ ...goal, scope: scopes.get(goal.scopeId) }));
}

/** Takes goals that have their `scope`. */
export async function standingsOf(db, goals, clock) {
  const today = dayOf(clock.now, clock.timeZone);
  const questions = goals.map((goal) => ({
    records: GOAL_METRICS[goal.metric].records,
    scope: goal.scope,
    period: periodOfGoal(goal),
  }));
  const answers = await totalsOf(db, questions, clock);
  return goals.map((goal, index) => ({ ...goal, counts: answers[index], ...assessGoal(goal, answers[index], today) }));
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
      delete: maySet,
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

/** The scope's goals whose period overlaps this one, for a viewer who may see its report. */
export async function goalsOfReport(db, viewer, scope, { from, to }, clock) {
  const goals = await db
    .selectFrom('goals')
    .selectAll()
    .where('scopeId', '=', scope.id)
    .where('periodEnd', '>=', from)
    .where('periodStart', '<=', to)
    .execute();
  const standings = await standingsOf(
    db,
    goals.map((goal) => ({ ...goal, scope })),
    clock,
  );
  return presentGoals(db, viewer, inOrder(standings));
}
