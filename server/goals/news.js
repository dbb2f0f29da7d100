// Which goals have news: they are met, or at risk after a quarter of their period. Runs in a read lane.
import { sql } from 'kysely';
import { DAY, dayOf } from '../../domain/calendar.js';
import { goalDays } from '../../domain/goals.js';
import { groupBy } from '../database/rows.js';
import { standingsOf, withScopes } from './standings.js';

const AT_RISK_AFTER = 0.25;

/** Goals that have begun somewhere on Earth, and whose result has not been told. */
export const watchedGoals = (db, now) =>
  db
    .selectFrom('goals')
    .where(sql`"watched" = 1`)
    .where('periodStart', '<=', dayOf(now + DAY, 'UTC'));

function newsOf(standing, today) {
  const { days, daysOver } = goalDays(standing, today);
  if (standing.scope.isDeleted) return 'closed';
  if (standing.status === 'met') return 'goal_met';
  if (daysOver === days) return 'closed';
  const isDue = standing.status === 'at_risk' && !standing.toldAtRisk && daysOver >= days * AT_RISK_AFTER;
  return isDue ? 'goal_at_risk' : null;
}

/** Each is `{ goal, news }`, where `news` is a kind of notification, or `closed` if there will be none. */
export async function findNews(db, { now }) {
  const goals = await watchedGoals(db, now)
    .selectAll()
    .select((eb) =>
      eb.selectFrom('workspaces').select('timeZone').whereRef('id', '=', 'goals.workspaceId').as('timeZone'),
    )
    .execute();
  const found = [];
  for (const [timeZone, goalsOfZone] of groupBy(await withScopes(db, goals), 'timeZone')) {
    const today = dayOf(now, timeZone);
    for (const goal of await standingsOf(db, goalsOfZone, { timeZone, now })) {
      const news = newsOf(goal, today);
      if (news) found.push({ goal, news });
    }
  }
  return found;
}
