import { groupBy } from '../database/rows.js';
import { totalOfLoans, totalOfTasks } from './measure.js';
import { loadScopePacks } from './scopes.js';
import { reachOfSpans, spanOf } from './spans.js';

/** The figures of a scope's `records`, tasks or loans, in one span. */
export const totalOf = (records, pack, scope, span) =>
  records === 'tasks' ? totalOfTasks(pack, scope.type, span) : totalOfLoans(pack, span);

/**
 * The figures for each of `questions`, which are `{ records: 'tasks' | 'loans', scope, period }`, in the same order.
 * It takes one query for many periods of one scope, or for many scopes in one period.
 */
export async function totalsOf(db, questions, clock) {
  const isOneScope = questions.every(({ scope }) => scope.id === questions[0].scope.id);
  const asked = questions.map(({ records, scope, period }, index) => ({
    index,
    records,
    scope,
    span: spanOf(period, clock),
    batch: isOneScope ? records : [records, period.from, period.to].join(),
  }));
  const answers = [];
  for (const batch of groupBy(asked, 'batch').values()) {
    const { records } = batch[0];
    const reach = reachOfSpans(batch.map(({ span }) => span));
    const packOf = await loadScopePacks(
      db,
      records,
      batch.map(({ scope }) => scope),
      reach,
    );
    for (const { index, scope, span } of batch) answers[index] = totalOf(records, packOf(scope), scope, span);
  }
  return answers;
}
