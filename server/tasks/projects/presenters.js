import { namesOf } from '../../accounts/principals.js';
import { toInstant } from '../../http/reply-values.js';
import { managerIdsOf } from './projects.js';
import { mayAssign, mayDelegate, mayEditProject, mayEndDelegation } from './rights.js';
import { DELEGATED_PERMS } from './schemas.js';

export async function presentProjects(db, rights, rows) {
  const managers = await managerIdsOf(
    db,
    rows.map((row) => row.id),
  );
  const names = await namesOf(db, [...rows.map((row) => row.groupId), ...[...managers.values()].flat()]);
  return rows.map(({ id, name, groupId }) => {
    const managerIds = managers.get(id) ?? [];
    return {
      id,
      name,
      groupId,
      groupName: names.get(groupId) ?? null,
      managerIds,
      managerNames: managerIds.map((managerId) => names.get(managerId)),
      can: { edit: mayEditProject(rights, id), assign: mayAssign(rights, id), delegate: mayDelegate(rights, id) },
    };
  });
}

export const presentProject = async (db, rights, row) => (await presentProjects(db, rights, [row]))[0];

export async function presentDelegations(db, rights, rows) {
  const names = await namesOf(
    db,
    rows.flatMap((row) => [row.fromUserId, row.toUserId]),
  );
  return rows.map((row) => ({
    id: row.id,
    projectId: row.projectId,
    fromUserId: row.fromUserId,
    fromUserName: names.get(row.fromUserId),
    toUserId: row.toUserId,
    toUserName: names.get(row.toUserId),
    perms: DELEGATED_PERMS,
    expiresAt: toInstant(row.expiresAt),
    can: { end: mayEndDelegation(rights, row) },
  }));
}
