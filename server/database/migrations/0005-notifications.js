import { createIndex, references, required } from '../columns.js';

export async function up(db, { key }) {
  // What is still to be sent, a row for each user, group or role that it is addressed to.
  await db.schema
    .createTable('reminders')
    .addColumn('id', key, required)
    .addColumn('principalId', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('refId', key, required)
    .addColumn('sendAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addPrimaryKeyConstraint('reminders_key', ['refId', 'id', 'principalId'])
    .execute();
  await createIndex(db, 'reminders', ['sendAt']).execute();
  await createIndex(db, 'reminders', ['principalId', 'sendAt', 'id']).execute();

  // A notification keeps the id of its reminder, so the key lets nobody have it twice.
  await db.schema
    .createTable('notifications')
    .addColumn('userId', key, references('users.id'))
    .addColumn('id', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('refId', key, required)
    .addColumn('sendAt', 'bigint', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addPrimaryKeyConstraint('notifications_key', ['userId', 'id'])
    .execute();
  await createIndex(db, 'notifications', ['userId', 'sentAt', 'sendAt', 'id']).execute();
  await createIndex(db, 'notifications', ['userId', 'readAt']).where('readAt', 'is', null).execute();

  await db.schema
    .createTable('mutedNotifications')
    .addColumn('userId', key, references('users.id'))
    .addColumn('kind', 'text', required)
    .addPrimaryKeyConstraint('mutedNotifications_key', ['userId', 'kind'])
    .execute();

  await db.schema
    .createTable('pushTokens')
    .addColumn('userId', key, references('users.id'))
    .addColumn('token', key, required)
    .addColumn('registeredAt', 'bigint', required)
    .addPrimaryKeyConstraint('pushTokens_key', ['userId', 'token'])
    .execute();
}
