import { isInForce } from './rights.js';

export const delegationsInForce = (db, { actor, now }) =>
  db.selectFrom('delegations').selectAll().where('workspaceId', '=', actor.workspaceId).where(isInForce(now));

/** Delegating again to the same person replaces what was given before. */
export async function grantDelegation(trx, { actor, now }, { id, projectId, toUserId, expiresAt }) {
  const parties = { projectId, fromUserId: actor.id, toUserId };
  await trx
    .deleteFrom('delegations')
    .where((eb) => eb.and(parties))
    .execute();
  await trx
    .insertInto('delegations')
    .values({ id, workspaceId: actor.workspaceId, ...parties, expiresAt, createdAt: now })
    .execute();
}

/** Follows any change that may cost a giver their right, so that the delegation does not return with the right. */
export const endLapsedDelegations = (trx, workspaceId) =>
  trx
    .deleteFrom('delegations')
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb.not(isInForce(Date.now())))
    .execute();
