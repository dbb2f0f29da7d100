import { createIndex, mayReference, ownedBy, primary, references, required } from '../columns.js';

export async function up(db, { key }) {
  await db.schema
    .createTable('workspaces')
    .addColumn('id', key, primary)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('rootFolderId', key, required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  // A deleted user keeps their row, for their name on history, and gives up their email.
  await db.schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('displayName', 'text', required)
    .addColumn('email', key, (column) => column.unique())
    .addColumn('searchKey', key, required)
    .addColumn('passwordHash', 'text')
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await createIndex(db, 'users', ['workspaceId', 'searchKey', 'id']).execute();

  await db.schema
    .createTable('roles')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', key, required)
    .addColumn('builtIn', 'text')
    .addColumn('perms', 'text', required)
    .execute();
  await createIndex(db, 'roles', ['workspaceId', 'nameKey']).unique().execute();

  await db.schema
    .createTable('userRoles')
    .addColumn('userId', key, references('users.id'))
    .addColumn('roleId', key, ownedBy('roles.id'))
    .addPrimaryKeyConstraint('userRoles_key', ['userId', 'roleId'])
    .execute();
  await createIndex(db, 'userRoles', ['roleId', 'userId']).execute();

  // A deleted group keeps its row too, as finished tasks name it.
  await db.schema
    .createTable('groups')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', key, required)
    .addColumn('leadId', key, mayReference('users.id'))
    .addColumn('deletedAt', 'bigint')
    .execute();
  await createIndex(db, 'groups', ['workspaceId', 'nameKey']).unique().where('deletedAt', 'is', null).execute();
  await createIndex(db, 'groups', ['leadId']).execute();

  await db.schema
    .createTable('groupMembers')
    .addColumn('groupId', key, references('groups.id'))
    .addColumn('userId', key, references('users.id'))
    .addPrimaryKeyConstraint('groupMembers_key', ['groupId', 'userId'])
    .execute();
  await createIndex(db, 'groupMembers', ['userId', 'groupId']).execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', key, primary)
    .addColumn('userId', key, references('users.id'))
    .addColumn('lastUsedRefreshHash', key)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await createIndex(db, 'sessions', ['userId']).execute();

  await db.schema
    .createTable('sessionTokens')
    .addColumn('accessHash', key, primary)
    .addColumn('refreshHash', key, (column) => column.notNull().unique())
    .addColumn('parentRefreshHash', key)
    .addColumn('sessionId', key, ownedBy('sessions.id'))
    .addColumn('accessExpiresAt', 'bigint', required)
    .addColumn('refreshExpiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'sessionTokens', ['sessionId']).execute();

  await db.schema
    .createTable('signInAttempts')
    .addColumn('id', key, primary)
    .addColumn('subjectHash', key, required)
    .addColumn('at', 'bigint', required)
    .execute();
  await createIndex(db, 'signInAttempts', ['subjectHash', 'at']).execute();

  await db.schema
    .createTable('invites')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('tokenHash', key, (column) => column.notNull().unique())
    .addColumn('email', key, required)
    .addColumn('roleIds', 'text', required)
    .addColumn('groupIds', 'text', required)
    .addColumn('createdBy', key, references('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'invites', ['workspaceId', 'email']).unique().execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('userId', key, (column) => primary(column).references('users.id'))
    .addColumn('tokenHash', key, (column) => column.notNull().unique())
    .addColumn('createdBy', key, mayReference('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
