// What invites and password resets share: each is a single-use token that an Administrator passes on.
import { DAY } from '../../domain/calendar.js';
import { hasPermission } from '../../domain/permissions.js';
import { Problem } from '../errors.js';
import { actorOfUser } from './actor.js';
import { hashToken, newToken } from './tokens.js';

const LINK_LIFE = 7 * DAY;

export function newLink() {
  const token = newToken();
  return { token, tokenHash: hashToken(token), expiresAt: Date.now() + LINK_LIFE };
}

/** A link dies with its maker's rights, or a departing Administrator could keep a way back in. */
export async function findLink(db, table, token) {
  const link = await db
    .selectFrom(table)
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
  if (!link || (link.createdBy && !(await isAdministrator(db, link.createdBy)))) throw new Problem('link_expired');
  return link;
}

async function isAdministrator(db, userId) {
  const actor = await actorOfUser(db, userId);
  return Boolean(actor) && hasPermission(actor, 'admin');
}

export async function spendLink(trx, table, token) {
  const link = await findLink(trx, table, token);
  await trx.deleteFrom(table).where('tokenHash', '=', link.tokenHash).execute();
  return link;
}
