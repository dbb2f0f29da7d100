// An ACL is stored under the id of the folder or document that it is set on.
import { ACCESS_LEVELS, PRINCIPAL_TYPES } from '../../domain/permissions.js';
import { assertPrincipals } from '../accounts/principals.js';
import { groupBy, insertRows, isOneOf } from '../database/rows.js';

export async function assertAclPrincipals(db, workspaceId, acl) {
  for (const type of PRINCIPAL_TYPES) {
    const ids = acl.filter((entry) => entry.principalType === type).map((entry) => entry.principalId);
    await assertPrincipals(db, workspaceId, type, ids, 'acl');
  }
}

/** Stores `acl`, or with null removes it. Of two entries for one principal the higher level stays. */
export async function storeAcl(trx, workspaceId, aclId, acl) {
  await assertAclPrincipals(trx, workspaceId, acl ?? []);
  const byLevel = (acl ?? []).toSorted((a, b) => ACCESS_LEVELS.indexOf(a.level) - ACCESS_LEVELS.indexOf(b.level));
  const entries = [...new Map(byLevel.map((entry) => [entry.principalId, entry])).values()];
  await trx.deleteFrom('aclEntries').where('aclId', '=', aclId).execute();
  await insertRows(
    trx,
    'aclEntries',
    entries.map((entry) => ({ aclId, ...entry })),
  );
}

/** A Map from each of `aclIds` to its entries. */
export async function loadAcls(db, aclIds) {
  const rows = await db
    .selectFrom('aclEntries')
    .selectAll()
    .where(isOneOf('aclId', aclIds))
    .orderBy('aclId')
    .orderBy('principalId')
    .execute();
  const entries = groupBy(rows, 'aclId', ({ aclId, ...entry }) => entry);
  return new Map(aclIds.map((aclId) => [aclId, entries.get(aclId) ?? []]));
}

export const loadAcl = async (db, aclId) => (await loadAcls(db, [aclId])).get(aclId);

export const revokeEverywhere = (trx, principalId) =>
  trx.deleteFrom('aclEntries').where('principalId', '=', principalId).execute();
