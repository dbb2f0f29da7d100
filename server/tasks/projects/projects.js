import { newId } from '../../database/ids.js';
import { foldName } from '../../database/name-keys.js';
import { groupBy, insertRows, isOneOf } from '../../database/rows.js';

/** The projects that the actor works in, and those of the groups that they lead. */
export const visibleProjects = (db, { actor, isAdmin, visibleIds }) =>
  db
    .selectFrom('projects')
    .selectAll()
    .where('workspaceId', '=', actor.workspaceId)
    .$if(!isAdmin, (query) =>
      query.where((eb) => eb.or([isOneOf('id', visibleIds)(eb), isOneOf('groupId', actor.ledGroupIds)(eb)])),
    );

export const findProject = (db, rights, id) => visibleProjects(db, rights).where('id', '=', id).executeTakeFirst();

/** A Map from each project's id to its managers' ids, the first manager first. */
export async function managerIdsOf(db, projectIds) {
  const rows = await db
    .selectFrom('projectManagers')
    .select(['projectId', 'userId'])
    .where(isOneOf('projectId', projectIds))
    .orderBy('position')
    .execute();
  return groupBy(rows, 'projectId', (row) => row.userId);
}

export async function setManagers(trx, projectId, managerIds) {
  await trx.deleteFrom('projectManagers').where('projectId', '=', projectId).execute();
  const rows = managerIds.map((userId, position) => ({ projectId, userId, position }));
  await insertRows(trx, 'projectManagers', rows);
}

export async function createProject(trx, { id = newId(), workspaceId, name, groupId, managerIds }) {
  await trx
    .insertInto('projects')
    .values({ id, workspaceId, name, nameKey: foldName(name), groupId, createdAt: Date.now() })
    .execute();
  await setManagers(trx, id, managerIds);
}

/** Every workspace starts with one, so that its first task needs no set-up. */
export const createGeneralProject = (trx, workspaceId, administratorId) =>
  createProject(trx, { workspaceId, name: 'General', groupId: null, managerIds: [administratorId] });

export async function updateProject(trx, project, { name = project.name, groupId = project.groupId, managerIds }) {
  await trx
    .updateTable('projects')
    .set({ name, nameKey: foldName(name), groupId })
    .where('id', '=', project.id)
    .execute();
  if (managerIds) await setManagers(trx, project.id, managerIds);
}
