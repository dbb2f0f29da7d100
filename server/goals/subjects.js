import { isOneOf } from '../database/rows.js';
import { viewerOf } from '../figures/policy.js';
import { visibleGoals } from './policy.js';
import { withScopes } from './standings.js';

/** How notifications name these goals to the actor. */
export async function goalSubjects(db, actor, ids) {
  const goals = await visibleGoals(db, await viewerOf(db, actor))
    .where(isOneOf('id', ids))
    .execute();
  return (await withScopes(db, goals)).map(({ id, scope, metric }) => ({ id, title: scope.name, metric }));
}
