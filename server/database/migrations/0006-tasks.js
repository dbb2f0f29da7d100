import { createIndex, mayReference, ownedBy, primary, references, required } from '../columns.js';

export async function up(db, { key }) {
  await createProjects(db, key);
  await createProcesses(db, key);
  await createTasks(db, key);
  await createTaskDetails(db, key);
}

async function createProjects(db, key) {
  await db.schema
    .createTable('projects')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', key, required)
    .addColumn('groupId', key, mayReference('groups.id'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await createIndex(db, 'projects', ['workspaceId', 'nameKey', 'id']).execute();
  await createIndex(db, 'projects', ['groupId']).execute();

  await db.schema
    .createTable('projectManagers')
    .addColumn('projectId', key, ownedBy('projects.id'))
    .addColumn('userId', key, references('users.id'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('projectManagers_key', ['projectId', 'userId'])
    .execute();
  await createIndex(db, 'projectManagers', ['userId', 'projectId']).execute();

  await db.schema
    .createTable('delegations')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('projectId', key, ownedBy('projects.id'))
    .addColumn('fromUserId', key, references('users.id'))
    .addColumn('toUserId', key, references('users.id'))
    .addColumn('expiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await createIndex(db, 'delegations', ['toUserId', 'projectId', 'fromUserId']).unique().execute();
  await createIndex(db, 'delegations', ['projectId', 'createdAt', 'id']).execute();
}

async function createProcesses(db, key) {
  await db.schema
    .createTable('processes')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', key, required)
    .addColumn('version', 'integer', required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await createIndex(db, 'processes', ['workspaceId', 'nameKey', 'id']).execute();

  // An edit adds a version, and running tasks follow the one that they began with.
  await db.schema
    .createTable('processVersions')
    .addColumn('processId', key, references('processes.id'))
    .addColumn('version', 'integer', required)
    .addColumn('steps', 'text', required)
    .addPrimaryKeyConstraint('processVersions_key', ['processId', 'version'])
    .execute();
}

async function createTasks(db, key) {
  // `personId` is whom the task counts for: its assignee, or the member who completed a group's task.
  await db.schema
    .createTable('tasks')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('projectId', key, references('projects.id'))
    .addColumn('assigneeType', 'text', required)
    .addColumn('assigneeId', key, required)
    .addColumn('personId', key)
    .addColumn('status', key, required)
    .addColumn('priority', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('reminderMinutes', 'integer', required)
    .addColumn('createdBy', key, required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('assignedAt', 'bigint', required)
    .addColumn('completedAt', 'bigint')
    .addColumn('completedBy', key)
    .addColumn('processId', key)
    .addColumn('processVersion', 'integer')
    .addColumn('stepId', key)
    .addColumn('stepName', 'text')
    .addColumn('stepDays', 'integer')
    .addColumn('previousTaskId', key)
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .execute();
  // One for each way of coming to see a task, so that a page reads only the head of a few ranges.
  for (const column of ['workspaceId', 'projectId', 'assigneeId', 'createdBy']) {
    await createIndex(db, 'tasks', [column, 'status', 'dueAt', 'id']).execute();
  }
  await createIndex(db, 'tasks', ['previousTaskId']).unique().where('previousTaskId', 'is not', null).execute();

  // The groups that a task counts for. `status` and `dueAt` repeat the task's, for the same kind of index.
  await db.schema
    .createTable('taskGroups')
    .addColumn('taskId', key, required)
    .addColumn('groupId', key, required)
    .addColumn('status', key, required)
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('taskGroups_key', ['taskId', 'groupId'])
    .execute();
  await createIndex(db, 'taskGroups', ['groupId', 'status', 'dueAt', 'taskId']).execute();
}

async function createTaskDetails(db, key) {
  // A row for each edit of status or due date, with both as they were and as they became.
  await db.schema
    .createTable('taskChanges')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, required)
    .addColumn('taskId', key, references('tasks.id'))
    .addColumn('userId', key, required)
    .addColumn('at', 'bigint', required)
    .addColumn('fromStatus', 'text', required)
    .addColumn('toStatus', 'text', required)
    .addColumn('fromDueAt', 'bigint', required)
    .addColumn('toDueAt', 'bigint', required)
    .execute();
  await createIndex(db, 'taskChanges', ['taskId', 'at']).execute();

  await db.schema
    .createTable('taskComments')
    .addColumn('id', key, primary)
    .addColumn('taskId', key, references('tasks.id'))
    .addColumn('position', 'bigint', required)
    .addColumn('authorId', key, references('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('body', 'text', required)
    .execute();
  await createIndex(db, 'taskComments', ['taskId', 'position']).unique().execute();

  await db.schema
    .createTable('taskDocuments')
    .addColumn('taskId', key, references('tasks.id'))
    .addColumn('documentId', key, ownedBy('documents.id'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('taskDocuments_key', ['taskId', 'documentId'])
    .execute();
  await createIndex(db, 'taskDocuments', ['documentId']).execute();
}
