export const PERMISSIONS = [
  'tasks.assign',
  'projects.manage',
  'processes.manage',
  'goals.manage',
  'loans.approve',
  'reports.view',
  'docs.manage',
  'admin',
];

/** Keyed by a role's `builtIn` field, which the app translates. */
export const BUILT_IN_ROLES = {
  administrator: { name: 'Administrator', perms: ['admin'] },
  manager: { name: 'Manager', perms: ['tasks.assign', 'projects.manage', 'processes.manage', 'goals.manage'] },
  librarian: { name: 'Librarian', perms: ['loans.approve'] },
  member: { name: 'Member', perms: [] },
};

export const hasPermission = ({ perms }, permission) => perms.includes('admin') || perms.includes(permission);

export const PRINCIPAL_TYPES = ['role', 'group', 'user'];

/** From least to most: each level includes those before it. */
export const ACCESS_LEVELS = ['view', 'edit', 'manage'];
