import { createIndex, references, required } from '../columns.js';

const COLUMNS = ['userId', 'id', 'kind', 'reason', 'refId', 'sendAt', 'sentAt', 'readAt'];

// SQLite cannot change a table's key, so the table is made again.
export async function up(db, { key }) {
  // With its id first, a notification to many people fills one page of the key, and not one for each of them.
  await db.schema
    .createTable('rekeyedNotifications')
    .addColumn('userId', key, references('users.id'))
    .addColumn('id', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('refId', key, required)
    .addColumn('sendAt', 'bigint', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addPrimaryKeyConstraint('notifications_id_userId', ['id', 'userId'])
    .execute();
  await db
    .insertInto('rekeyedNotifications')
    .columns(COLUMNS)
    .expression(db.selectFrom('notifications').select(COLUMNS))
    .execute();
  await db.schema.dropTable('notifications').execute();
  await db.schema.alterTable('rekeyedNotifications').renameTo('notifications').execute();
  await createIndex(db, 'notifications', ['userId', 'sentAt', 'sendAt', 'id']).execute();
  await createIndex(db, 'notifications', ['userId', 'readAt']).where('readAt', 'is', null).execute();
}
