// What the goal routes read, in the reports lane.
import { z } from 'zod';
import { dayOf } from '../../domain/calendar.js';
import { GOAL_METRICS, GOAL_STATUSES, isEmptyPeriod, periodOfGoal } from '../../domain/goals.js';
import { likePeriodsBefore } from '../../domain/periods.js';
import { namesOf } from '../accounts/principals.js';
import { isAmong } from '../database/rows.js';
import { viewerOf } from '../figures/policy.js';
import { loadPack, openScope } from '../figures/scopes.js';
import { reachOfSpans, spanOf } from '../figures/spans.js';
import { totalsOf } from '../figures/totals.js';
import { decodeCursor, paginate } from '../http/paging.js';
import { encodeCursor } from '../http/reply-values.js';
import { paceOf } from './pace.js';
import { loadGoal, visibleGoals } from './policy.js';
import { inOrder, orderKeyOf, presentFromPacks, presentGoals, standingsOf, withScopes } from './standings.js';

const LIKE_PERIODS = 3;

export async function readGoal(db, { actor, clock, goalId }) {
  const viewer = await viewerOf(db, actor);
  const [goal] = await withScopes(db, [await loadGoal(db, viewer, goalId)]);
  const { records } = GOAL_METRICS[goal.metric];
  const span = spanOf(periodOfGoal(goal), clock);
  const [pack, names] = await Promise.all([
    loadPack(db, records, goal.scope, reachOfSpans([span])),
    namesOf(db, [goal.createdBy]),
  ]);
  Object.assign(goal, { span, createdByName: names.get(goal.createdBy) });
  const [presented] = presentFromPacks(viewer, [goal], { [records]: pack }, dayOf(clock.now, clock.timeZone));
  return { ...presented, pace: paceOf(goal, pack, clock) };
}

async function listPast(db, viewer, goals, query, clock) {
  const present = async (rows) => presentGoals(db, viewer, await standingsOf(db, await withScopes(db, rows), clock));
  const page = await paginate(goals, query, { keys: { periodEnd: 'string', id: 'string' }, descending: true, present });
  return { ...page, statusCounts: null };
}

/** The order depends on how each goal stands now, so all are measured, and the page is cut afterwards. */
async function listByRisk(db, viewer, goals, { limit, cursor }, clock) {
  const [after] = cursor ? decodeCursor(cursor, z.tuple([z.string()])) : [''];
  const living = (await withScopes(db, await goals.execute())).filter((goal) => !goal.scope.isDeleted);
  const standings = inOrder(await standingsOf(db, living, clock));
  const rest = standings.filter((standing) => orderKeyOf(standing) > after);
  const countOf = (status) => standings.filter((standing) => standing.status === status).length;
  return {
    items: await presentGoals(db, viewer, rest.slice(0, limit)),
    nextCursor: rest.length > limit ? encodeCursor([orderKeyOf(rest[limit - 1])]) : null,
    statusCounts: Object.fromEntries(GOAL_STATUSES.map((status) => [status, countOf(status)])),
  };
}

export async function listGoals(db, { actor, clock, query }) {
  const { when, mine, scopeType, scopeId } = query;
  const viewer = await viewerOf(db, actor);
  const today = dayOf(clock.now, clock.timeZone);
  const goals = visibleGoals(db, mine ? { ...viewer, seesAll: false } : viewer)
    .where('periodEnd', when === 'past' ? '<' : '>=', today)
    .$if(when === 'current', (all) => all.where('periodStart', '<=', today))
    .$if(when === 'upcoming', (all) => all.where('periodStart', '>', today))
    .$if(Boolean(mine), (all) => all.where(isAmong(db, 'scopeId', viewer.ownIds)))
    .$if(Boolean(scopeType), (all) => all.where('scopeType', '=', scopeType))
    .$if(Boolean(scopeId), (all) => all.where('scopeId', '=', scopeId));
  return (when === 'past' ? listPast : listByRisk)(db, viewer, goals, query, clock);
}

export async function readHistory(db, { actor, clock, query }) {
  const { scope } = await openScope(db, actor, { scope: query.scopeType, scopeId: query.scopeId });
  const { records, value } = GOAL_METRICS[query.metric];
  const periods = likePeriodsBefore(periodOfGoal(query), dayOf(clock.now, clock.timeZone), LIKE_PERIODS);
  const answers = await totalsOf(
    db,
    periods.map((period) => ({ records, scope, period })),
    clock,
  );
  const actualOf = (counts) => (isEmptyPeriod(query.metric, counts) ? null : counts[value]);
  return { items: periods.map((period, index) => ({ ...period, actual: actualOf(answers[index]) })) };
}
