// Each person's borrowing and returns, counted over all time.
import { sql } from 'kysely';
import { containsWords } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { paginate } from '../http/paging.js';

const NO_LOANS = { borrowed: 0, returned: 0, returnedLate: 0, overdue: 0 };

const countWhere = (condition) => sql`count(*) filter (where ${condition})`;

export async function presentBorrowers(db, users) {
  const now = Date.now();
  const rows = await db
    .selectFrom('loanScopes')
    .select([
      'scopeId',
      countWhere(sql`"startAt" <= ${now}`).as('borrowed'),
      countWhere(sql`"returnedAt" is not null`).as('returned'),
      countWhere(sql`"returnedAt" >= "lateAt"`).as('returnedLate'),
      countWhere(sql`"returnedAt" is null and "lateAt" <= ${now}`).as('overdue'),
    ])
    .where(
      isOneOf(
        'scopeId',
        users.map((user) => user.id),
      ),
    )
    .groupBy('scopeId')
    .execute();
  const counts = new Map(rows.map(({ scopeId, ...figures }) => [scopeId, figures]));
  return users.map(({ id, displayName }) => ({ id, displayName, ...(counts.get(id) ?? NO_LOANS) }));
}

/** Deleted users are among them, since their loans stay. */
export const peopleOf = (db, { workspaceId }) =>
  db.selectFrom('users').select(['id', 'displayName', 'searchKey']).where('workspaceId', '=', workspaceId);

export function listBorrowers(db, actor, { q, ...page }) {
  const borrowers = peopleOf(db, actor)
    .where(containsWords('searchKey', q))
    .where(({ exists }) => exists(db.selectFrom('loanScopes').select('scopeId').whereRef('scopeId', '=', 'users.id')));
  return paginate(borrowers, page, {
    keys: { searchKey: 'string', id: 'string' },
    present: (users) => presentBorrowers(db, users),
  });
}
