import { HOLDING_STATUSES, OUT_STATUSES } from '../../domain/loans.js';
import { exists, isOneOf } from '../database/rows.js';
import { paginate } from '../http/paging.js';
import { isLibrarian, visibleLoans } from './policy.js';
import { presentLoans } from './presenters.js';
import { hasStatus } from './store.js';

const isOpen = (eb) => eb('closedAt', 'is', null);
const isClosed = (eb) => eb('closedAt', 'is not', null);

/** Each stage has a partial index in its order. */
export const STAGES = {
  all: { where: [], orderBy: 'requestedAt', descending: true },
  waiting: { where: [hasStatus('requested')], orderBy: 'requestedAt' },
  open: { where: [isOpen], orderBy: 'dueAt' },
  held: { where: [hasStatus(...HOLDING_STATUSES)], orderBy: 'dueAt' },
  out: { where: [hasStatus(...HOLDING_STATUSES), hasStatus(...OUT_STATUSES)], orderBy: 'dueAt' },
  closed: { where: [isClosed], orderBy: 'closedAt', descending: true },
};

const inStage = (loans, stage) => STAGES[stage].where.reduce((query, condition) => query.where(condition), loans);

const isInWorkspace = (db, { workspaceId }, userId) =>
  exists(db.selectFrom('users').where('id', '=', userId).where('workspaceId', '=', workspaceId));

const maySeeLoansOf = async (db, actor, borrowerId) =>
  borrowerId === actor.id || (isLibrarian(actor) && (await isInWorkspace(db, actor, borrowerId)));

// The workspace stays out of this query, or SQLite would walk the workspace's index for the sake of its order.
const loansOf = (db, borrowerId) => db.selectFrom('loans').where('borrowerId', '=', borrowerId);

async function loadInOrder(db, ids) {
  const loans = await db.selectFrom('loans').selectAll().where(isOneOf('id', ids)).execute();
  const byId = new Map(loans.map((loan) => [loan.id, loan]));
  return ids.map((id) => byId.get(id));
}

export async function listLoans(db, actor, { borrowerId, stage, ...page }) {
  if (borrowerId && !(await maySeeLoansOf(db, actor, borrowerId))) return { items: [], nextCursor: null };
  const loans = borrowerId ? loansOf(db, borrowerId) : visibleLoans(db, actor);
  const { orderBy, descending } = STAGES[stage];
  // Selecting only the keys leads SQLite to the stage's own index, which holds them all.
  return paginate(inStage(loans, stage).select([orderBy, 'id']), page, {
    keys: { [orderBy]: 'number', id: 'string' },
    descending,
    present: async (keys) =>
      presentLoans(
        db,
        actor,
        await loadInOrder(
          db,
          keys.map(({ id }) => id),
        ),
      ),
  });
}

/** What the actor has out, soonest due first. */
export async function activeLoans(db, actor, limit) {
  const loans = await inStage(loansOf(db, actor.id), 'out').selectAll().orderBy('dueAt').orderBy('id').execute();
  return { count: loans.length, items: await presentLoans(db, actor, loans.slice(0, limit)) };
}
