import { hasPermission } from '../../domain/permissions.js';
import { isAmong } from '../database/rows.js';
import { found } from '../errors.js';

/** A goal is seen by those who may see its scope's report, and by the members of its group or project. */
export function visibleGoals(db, { actor, seesAll, seenIds, ownIds }) {
  const goals = db.selectFrom('goals').selectAll();
  if (seesAll) return goals.where('workspaceId', '=', actor.workspaceId);
  return goals.where(isAmong(db, 'scopeId', [...ownIds, ...seenIds.user, ...seenIds.project]));
}

export const loadGoal = async (db, viewer, id) =>
  found(await visibleGoals(db, viewer).where('id', '=', id).executeTakeFirst());

export const isOver = ({ periodEnd }, today) => periodEnd < today;

/** Deleting a finished goal and setting it again would move its target, so that is left to an Administrator. */
export const mayDeleteFinished = ({ actor }) => hasPermission(actor, 'admin');
