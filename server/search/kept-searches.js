// A person's saved and recent searches.
import { createHash } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { newId } from '../database/ids.js';
import { foldName } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { Problem } from '../errors.js';
import { toInstant } from '../http/reply-values.js';

const RECENT_SEARCHES = 10;

const isTheirs = (actor, kind) => (eb) => eb.and({ userId: actor.id, kind });

export const keptSearches = (db, actor, kind) => db.selectFrom('keptSearches').selectAll().where(isTheirs(actor, kind));

export const forgetSearches = (trx, actor, kind) => trx.deleteFrom('keptSearches').where(isTheirs(actor, kind));

export const presentKeptSearch = ({ id, name, q, filters, createdAt }) => ({
  id,
  name,
  q,
  filters: JSON.parse(filters),
  createdAt: toInstant(createdAt),
});

/** Stores a search in place of the one that is the `same`. Gives it, and the others of its kind, newest first. */
async function keep(trx, actor, kind, same, { name = null, q, filters }) {
  const sameKey = createHash('sha1').update(foldName(same)).digest('base64url');
  await forgetSearches(trx, actor, kind).where('sameKey', '=', sameKey).execute();
  const others = await keptSearches(trx, actor, kind).orderBy('createdAt', 'desc').execute();
  // Two in one millisecond still keep their order.
  const createdAt = Math.max(Date.now(), (others[0]?.createdAt ?? 0) + 1);
  const row = { id: newId(), userId: actor.id, kind, sameKey, name, q, filters: JSON.stringify(filters), createdAt };
  await trx.insertInto('keptSearches').values(row).execute();
  return { row, others };
}

export async function saveSearch(trx, actor, search) {
  const { row, others } = await keep(trx, actor, 'saved', search.name, search);
  if (others.length >= LIMITS.savedSearches)
    throw new Problem('too_many_saved_searches', { limit: LIMITS.savedSearches });
  return row;
}

export async function rememberSearch(trx, actor, search) {
  const { row, others } = await keep(trx, actor, 'recent', JSON.stringify([search.q.trim(), search.filters]), search);
  const oldest = others.slice(RECENT_SEARCHES - 1).map(({ id }) => id);
  await forgetSearches(trx, actor, 'recent').where(isOneOf('id', oldest)).execute();
  return row;
}
