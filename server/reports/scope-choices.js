// What the scope picker and the goal form may offer.
import { GOAL_SCOPES } from '../../domain/goals.js';
import { containsWords } from '../database/name-keys.js';
import { exists, isAmong } from '../database/rows.js';
import { maySetGoals } from '../figures/policy.js';
import { paginate } from '../http/paging.js';

const SOURCES = {
  user: { table: 'users', name: 'displayName', key: 'searchKey' },
  group: { table: 'groups', name: 'name', key: 'nameKey' },
  project: { table: 'projects', name: 'name', key: 'nameKey' },
};

function choices(db, viewer, type, forGoal) {
  const { actor, seesAll, seenIds, setsGoals } = viewer;
  return db
    .selectFrom(SOURCES[type].table)
    .where('workspaceId', '=', actor.workspaceId)
    .$if(type !== 'project', (all) => all.where('deletedAt', 'is', null))
    .$if(!seesAll, (all) => all.where(isAmong(db, 'id', [...seenIds[type]])))
    .$if(forGoal && !setsGoals, (all) => all.where((eb) => eb.lit(false)))
    .$if(forGoal && !maySetGoals(viewer, 'user', actor.id), (all) => all.where('id', '!=', actor.id));
}

export function listScopes(db, viewer, type, query) {
  const { name, key } = SOURCES[type];
  const scopes = choices(db, viewer, type, Boolean(query.forGoal))
    .select(['id', `${name} as name`, key])
    .where(containsWords(key, query.q ?? ''));
  const present = (rows) => rows.map((row) => ({ id: row.id, name: row.name }));
  return paginate(scopes, query, { keys: { [key]: 'string', id: 'string' }, present });
}

export async function scopeTypesOf(db, viewer) {
  const [types, goalTypes] = [['me'], []];
  for (const type of GOAL_SCOPES) {
    if (await exists(choices(db, viewer, type, false).where('id', '!=', viewer.actor.id))) types.push(type);
    if (await exists(choices(db, viewer, type, true))) goalTypes.push(type);
  }
  return { types: viewer.seesAll ? [...types, 'workspace'] : types, goalTypes };
}
