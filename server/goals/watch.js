import { exists } from '../database/rows.js';
import { notify } from '../notifications/send.js';
import { watchedGoals } from './news.js';

const NEWS = new URL('news.js', import.meta.url);
const GOALS_PER_TRANSACTION = 20;
const TERMS = ['metric', 'target', 'periodStart', 'periodEnd'];

/** A person, a group with its lead, or a project's managers and group. */
async function subjectIdsOf(trx, { scopeType, scopeId, scope }) {
  if (scopeType === 'user') return [scopeId];
  const heads =
    scopeType === 'group'
      ? trx.selectFrom('groups').select('leadId as id').where('id', '=', scopeId)
      : trx.selectFrom('projectManagers').select('userId as id').where('projectId', '=', scopeId);
  return [scope.loansScopeId, ...(await heads.execute()).map((head) => head.id)].filter(Boolean);
}

/** Whichever server marks the goal tells of it, in the same transaction. A goal edited meanwhile is measured again. */
async function tell(trx, { goal, news }) {
  const [mark, before] = news === 'goal_at_risk' ? [{ toldAtRisk: 1 }, { toldAtRisk: 0 }] : [{ watched: 0 }, {}];
  const terms = Object.fromEntries(TERMS.map((term) => [term, goal[term]]));
  const marked = await trx
    .updateTable('goals')
    .set(mark)
    .where((eb) => eb.and({ id: goal.id, watched: 1, ...terms, ...before }))
    .returning('id')
    .executeTakeFirst();
  if (!marked || news === 'closed') return;
  await notify(trx, { kind: news, refId: goal.id, principalIds: [goal.createdBy, ...(await subjectIdsOf(trx, goal))] });
}

async function watchGoals({ db, lanes }) {
  const now = Date.now();
  if (!(await exists(watchedGoals(db.read, now)))) return;
  const news = await lanes.run('workspace', NEWS, 'findNews', { now });
  while (news.length > 0) {
    const batch = news.splice(0, GOALS_PER_TRANSACTION);
    await db.write(async (trx) => {
      for (const item of batch) await tell(trx, item);
    });
    await new Promise(setImmediate);
  }
}

export const goalWatch = { name: 'goal news', every: 30_000, run: watchGoals };
