import { isPostgres } from '../database/rows.js';
import { overlaps } from './conflicts.js';
import { diaryIdsOf } from './policy.js';

const KEYS = ['startAt', 'meetingId'];

/** A query of the keys of the actor's meetings, of which a page can be read without reading the rest. */
export function diaryOf(db, actor, { from, to }) {
  const entries = db
    .selectFrom('meetingPeople')
    .select(KEYS)
    .where('cancelled', '=', 0)
    .where(overlaps('meetingPeople', { startAt: from, endAt: to }));
  if (!isPostgres(db)) return entries.distinct().where('principalId', 'in', diaryIdsOf(actor));

  // PostgreSQL would sort all the rows under an IN list, but it merges lists that are each in order.
  const lists = diaryIdsOf(actor).map((id) =>
    db.selectFrom(entries.where('principalId', '=', id).orderBy('startAt').orderBy('meetingId').as('list')).selectAll(),
  );
  return db
    .selectFrom(lists.reduce((all, list) => all.unionAll(list)).as('diary'))
    .select(KEYS)
    .distinct();
}
