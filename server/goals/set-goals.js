// Creating and changing goals. Each takes the viewer who does it, and today's date in their workspace.
import { isValidTarget, periodOfGoal } from '../../domain/goals.js';
import { LIMITS } from '../../domain/limits.js';
import { daysIn, stepPeriod } from '../../domain/periods.js';
import { newId } from '../database/ids.js';
import { insertRows, isAmong } from '../database/rows.js';
import { Problem, authorise, fieldProblem } from '../errors.js';
import { maySetGoals } from '../figures/policy.js';
import { findScopes } from '../figures/scopes.js';
import { assertUnchanged } from '../http/edit-conflicts.js';
import { isOver, loadGoal, mayDeleteFinished, visibleGoals } from './policy.js';
import { withScopes } from './standings.js';

export function assertGoalPeriod(goal) {
  if (goal.periodEnd < goal.periodStart) throw fieldProblem('periodEnd', 'period_reversed');
  if (daysIn(periodOfGoal(goal)) > LIMITS.goalDays) {
    throw fieldProblem('periodEnd', 'period_too_long', { limit: LIMITS.goalDays });
  }
}

function assertTerms(goal) {
  assertGoalPeriod(goal);
  if (!isValidTarget(goal.metric, goal.target)) throw fieldProblem('target', 'rate_above_one');
}

async function assertMaySet(trx, viewer, scopeType, scopeId, field) {
  const [scope] = await findScopes(trx, scopeType, [scopeId], viewer.actor.workspaceId);
  if (!scope || scope.isDeleted) throw fieldProblem(field, 'unknown_reference');
  authorise(maySetGoals(viewer, scopeType, scopeId));
}

const rowOf = ({ actor }, today, { scopeType, scopeId, metric, target, periodStart, periodEnd }, id = newId()) => ({
  id,
  workspaceId: actor.workspaceId,
  scopeType,
  scopeId,
  metric,
  target,
  periodStart,
  periodEnd,
  createdBy: actor.id,
  createdAt: Date.now(),
  // A goal that is set for a past period is no news to anyone.
  watched: Number(!isOver({ periodEnd }, today)),
});

export async function createGoal(trx, viewer, today, goal, id) {
  await assertMaySet(trx, viewer, goal.scopeType, goal.scopeId, 'scopeId');
  assertTerms(goal);
  await insertRows(trx, 'goals', [rowOf(viewer, today, goal, id)]);
}

async function loadGoalToChange(trx, viewer, id) {
  const goal = await loadGoal(trx, viewer, id);
  authorise(maySetGoals(viewer, goal.scopeType, goal.scopeId));
  return goal;
}

export async function editGoal(trx, viewer, today, id, { expected, ...changes }) {
  const goal = await loadGoalToChange(trx, viewer, id);
  assertUnchanged(goal, { expected, ...changes });
  if (Object.entries(changes).every(([field, value]) => goal[field] === value)) return;
  // Moving its period or metric would undo a result as surely as moving its target.
  if (isOver(goal, today)) throw new Problem('goal_over');
  assertTerms({ ...goal, ...changes });
  // New terms have news of their own.
  const watch = { watched: Number(!isOver({ ...goal, ...changes }, today)), toldAtRisk: 0 };
  await trx
    .updateTable('goals')
    .set({ ...changes, ...watch })
    .where('id', '=', goal.id)
    .execute();
}

export async function deleteGoal(trx, viewer, today, id) {
  const goal = await loadGoalToChange(trx, viewer, id);
  if (isOver(goal, today) && !mayDeleteFinished(viewer)) throw new Problem('goal_over');
  await trx.deleteFrom('goals').where('id', '=', id).execute();
}

const likenessOf = ({ scopeId, metric, periodStart, periodEnd }) => [scopeId, metric, periodStart, periodEnd].join();

/** Passes over a goal that its scope already has for that metric and period, so a repeat adds nothing. */
async function createMissing(trx, viewer, today, goals) {
  const existing = await trx
    .selectFrom('goals')
    .select(['scopeId', 'metric', 'periodStart', 'periodEnd'])
    .where(
      isAmong(
        trx,
        'scopeId',
        goals.map((goal) => goal.scopeId),
      ),
    )
    .where(isAmong(trx, 'periodEnd', [...new Set(goals.map((goal) => goal.periodEnd))]))
    .execute();
  const missing = new Map(goals.map((goal) => [likenessOf(goal), goal]));
  for (const goal of existing) missing.delete(likenessOf(goal));
  const rows = [...missing.values()]
    .filter((goal) => maySetGoals(viewer, goal.scopeType, goal.scopeId))
    .map((goal) => rowOf(viewer, today, goal));
  await insertRows(trx, 'goals', rows);
  return rows.length;
}

export async function createForMembers(trx, viewer, today, { groupId, ...terms }) {
  await assertMaySet(trx, viewer, 'group', groupId, 'groupId');
  assertTerms(terms);
  const members = await trx
    .selectFrom('groupMembers')
    .innerJoin('users', 'users.id', 'groupMembers.userId')
    .select('users.id')
    .where('groupId', '=', groupId)
    .where('active', '=', 1)
    .execute();
  const goals = members.map(({ id }) => ({ scopeType: 'user', scopeId: id, ...terms }));
  const created = await createMissing(trx, viewer, today, goals);
  return { created, skipped: goals.length - created };
}

export async function copyToNextPeriod(trx, viewer, today, goalIds) {
  const goals = await visibleGoals(trx, viewer)
    .where(isAmong(trx, 'id', goalIds))
    .execute();
  if (goals.length !== new Set(goalIds).size) throw fieldProblem('goalIds', 'unknown_reference');
  const copies = (await withScopes(trx, goals))
    .filter((goal) => !goal.scope.isDeleted)
    .map((goal) => {
      const { from, to } = stepPeriod(periodOfGoal(goal), 1);
      return { ...goal, periodStart: from, periodEnd: to };
    });
  const created = await createMissing(trx, viewer, today, copies);
  return { created, skipped: goals.length - created };
}
