import { found } from '../errors.js';
import { assertPrincipals } from './principals.js';
import { uniqueName } from './unique-name.js';

export const groupsOf = (db, { workspaceId }) =>
  db.selectFrom('groups').where('workspaceId', '=', workspaceId).where('deletedAt', 'is', null);

export const loadGroup = async (db, actor, id) =>
  found(await groupsOf(db, actor).selectAll().where('id', '=', id).executeTakeFirst());

async function checkedColumns(trx, group, { name, leadId }) {
  if (leadId) await assertPrincipals(trx, group.workspaceId, 'user', [leadId], 'leadId');
  return { leadId, ...(await uniqueName(groupsOf(trx, group), group.id, name)) };
}

export async function createGroup(trx, { id, workspaceId, name, leadId = null }) {
  const columns = await checkedColumns(trx, { id, workspaceId }, { name, leadId });
  await trx
    .insertInto('groups')
    .values({ id, workspaceId, ...columns })
    .execute();
}

export async function editGroup(trx, group, { name = group.name, leadId = group.leadId }) {
  const columns = await checkedColumns(trx, group, { name, leadId });
  await trx.updateTable('groups').set(columns).where('id', '=', group.id).execute();
}

export const closeGroup = (trx, group) =>
  trx.updateTable('groups').set({ deletedAt: Date.now(), leadId: null }).where('id', '=', group.id).execute();
