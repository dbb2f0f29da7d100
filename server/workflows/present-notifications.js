// A notification stores only the id of its subject. The words come from here, under the reader's access of the moment.
import { NOTIFICATION_SUBJECTS } from '../../domain/notifications.js';
import { goalSubjects } from '../goals/subjects.js';
import { toInstant } from '../http/reply-values.js';
import { loanSubjects } from '../loans/subjects.js';
import { meetingSubjects } from '../meetings/subjects.js';
import { taskSubjects } from '../tasks/subjects.js';

/** Each gives `{ id, title, at? }` for those of the ids that the actor may see. */
const SUBJECT_READERS = { task: taskSubjects, meeting: meetingSubjects, loan: loanSubjects, goal: goalSubjects };

async function subjectsOf(db, actor, notifications) {
  const lists = await Promise.all(
    Object.entries(SUBJECT_READERS).map(([refType, read]) => {
      const ids = notifications.filter(({ kind }) => NOTIFICATION_SUBJECTS[kind] === refType).map(({ refId }) => refId);
      return ids.length > 0 ? read(db, actor, ids) : [];
    }),
  );
  return new Map(lists.flat().map(({ id, ...subject }) => [id, { at: null, canOpen: true, ...subject }]));
}

export async function presentNotifications(db, actor, notifications) {
  const subjects = await subjectsOf(db, actor, notifications);
  return notifications.map(({ id, kind, reason, refId, sendAt, sentAt, readAt }) => ({
    id,
    userId: actor.id,
    kind,
    reason,
    refType: NOTIFICATION_SUBJECTS[kind],
    refId,
    subject: subjects.get(refId) ?? null,
    sendAt: toInstant(sendAt),
    sentAt: toInstant(sentAt),
    readAt: toInstant(readAt),
  }));
}
