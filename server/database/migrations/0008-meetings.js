import { createIndex, ownedBy, primary, references, required } from '../columns.js';

export async function up(db, { key }) {
  // A cancelled meeting keeps its row, so that the notice of its cancellation can name it.
  await db.schema
    .createTable('meetings')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('createdBy', key, references('users.id'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('reminderMinutes', 'integer', required)
    .addColumn('cancelledAt', 'bigint')
    .addColumn('title', 'text', required)
    .addColumn('location', 'text', required)
    .addColumn('agenda', 'text', required)
    .execute();
  await createIndex(db, 'meetings', ['workspaceId', 'cancelledAt', 'startAt', 'endAt', 'id']).execute();

  // `tie` is creator, participant or group. The times repeat the meeting's, so that a diary is read from one index.
  await db.schema
    .createTable('meetingPeople')
    .addColumn('meetingId', key, references('meetings.id'))
    .addColumn('principalId', key, required)
    .addColumn('tie', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('cancelled', 'integer', required)
    .addPrimaryKeyConstraint('meetingPeople_key', ['meetingId', 'principalId', 'tie'])
    .execute();
  await createIndex(db, 'meetingPeople', ['principalId', 'cancelled', 'startAt', 'meetingId', 'endAt']).execute();

  await db.schema
    .createTable('meetingDocuments')
    .addColumn('meetingId', key, references('meetings.id'))
    .addColumn('documentId', key, ownedBy('documents.id'))
    .addPrimaryKeyConstraint('meetingDocuments_key', ['meetingId', 'documentId'])
    .execute();
  await createIndex(db, 'meetingDocuments', ['documentId']).execute();

  await db.schema
    .createTable('rsvps')
    .addColumn('meetingId', key, references('meetings.id'))
    .addColumn('userId', key, references('users.id'))
    .addColumn('answer', 'text', required)
    .addPrimaryKeyConstraint('rsvps_key', ['meetingId', 'userId'])
    .execute();
}
