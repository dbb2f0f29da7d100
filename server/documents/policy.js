import { ACCESS_LEVELS, hasPermission } from '../../domain/permissions.js';

/** What the actor may do with a folder or document, given the ACL in force on it and its owner or creator. */
export function rightsUnder(actor, acl, ownerId) {
  const granted = acl.filter((entry) => actor.principalIds.includes(entry.principalId));
  const view = granted.length > 0 || hasPermission(actor, 'admin');
  const managesWhatTheyRead = ownerId === actor.id || hasPermission(actor, 'docs.manage');
  const reaches = (level) =>
    (view && managesWhatTheyRead) ||
    granted.some((entry) => ACCESS_LEVELS.indexOf(entry.level) >= ACCESS_LEVELS.indexOf(level));
  return { view, edit: reaches('edit'), manage: reaches('manage') };
}

// Whoever set up the workspace has no lasting claim on its root.
export const folderRights = (actor, folder, acl) => rightsUnder(actor, acl, folder.parentId && folder.createdBy);

export function documentRights(actor, document, acl) {
  const rights = rightsUnder(actor, acl, document.ownerId);
  return { ...rights, setLendable: rights.edit || (rights.view && hasPermission(actor, 'loans.approve')) };
}

const RIGHT_TO_CHANGE = {
  name: 'edit',
  title: 'edit',
  description: 'edit',
  tags: 'edit',
  lendable: 'setLendable',
  parentId: 'manage',
  folderId: 'manage',
  acl: 'manage',
};

export const mayChange = (can, changes) =>
  Object.entries(RIGHT_TO_CHANGE).every(([field, right]) => changes[field] === undefined || can[right]);
