import { createIndex, mayReference, ownedBy, primary, references, required } from '../columns.js';

export async function up(db, { key }) {
  // An ACL goes by the id of the folder or document that it is set on. A folder's `aclId` is the one in force there.
  await db.schema
    .createTable('folders')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('parentId', key, mayReference('folders.id'))
    .addColumn('name', 'text', required)
    .addColumn('sortKey', key, required)
    .addColumn('aclId', key, required)
    .addColumn('createdBy', key, references('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await createIndex(db, 'folders', ['parentId', 'sortKey', 'id']).execute();
  await createIndex(db, 'folders', ['workspaceId', 'aclId']).execute();

  await db.schema
    .createTable('aclEntries')
    .addColumn('aclId', key, required)
    .addColumn('principalType', 'text', required)
    .addColumn('principalId', key, required)
    .addColumn('level', 'text', required)
    .addPrimaryKeyConstraint('aclEntries_key', ['aclId', 'principalId'])
    .execute();
  await createIndex(db, 'aclEntries', ['principalId', 'aclId']).execute();

  // A document's `aclId` is its own id, or null when it inherits. The file columns repeat its current version's.
  await db.schema
    .createTable('documents')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('folderId', key, references('folders.id'))
    .addColumn('aclId', key)
    .addColumn('deletedAt', 'bigint')
    .addColumn('ownerId', key, references('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'integer', required)
    .addColumn('format', 'text')
    .addColumn('fileName', 'text')
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('lendable', 'integer', required)
    .addColumn('loanStatus', 'text', required)
    .addColumn('textStatus', 'text', required)
    .addColumn('textProblem', 'text')
    .addColumn('pageCount', 'integer')
    .addColumn('title', 'text', required)
    .addColumn('sortKey', key, required)
    .addColumn('tags', 'text', required)
    .addColumn('description', 'text', required)
    .execute();
  await createIndex(db, 'documents', ['folderId', 'sortKey', 'id']).execute();
  await createIndex(db, 'documents', ['aclId']).where('aclId', 'is not', null).execute();
  await createIndex(db, 'documents', ['workspaceId', 'deletedAt', 'id']).where('deletedAt', 'is not', null).execute();

  // Apart from `documents`, whose rows stay small for lists and access checks.
  await db.schema
    .createTable('documentExcerpts')
    .addColumn('documentId', key, (column) => ownedBy('documents.id')(column).primaryKey())
    .addColumn('textExcerpt', 'text', required)
    .execute();

  await db.schema
    .createTable('documentVersions')
    .addColumn('id', key, primary)
    .addColumn('documentId', key, ownedBy('documents.id'))
    .addColumn('version', 'integer', required)
    .addColumn('storageKey', key, required)
    .addColumn('fileName', 'text', required)
    .addColumn('format', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('uploadedBy', key, references('users.id'))
    .addColumn('uploadedAt', 'bigint', required)
    .execute();
  await createIndex(db, 'documentVersions', ['documentId', 'version']).unique().execute();
  await createIndex(db, 'documentVersions', ['storageKey']).execute();

  await db.schema
    .createTable('looseFiles')
    .addColumn('storageKey', key, primary)
    .addColumn('since', 'bigint', required)
    .execute();
}
