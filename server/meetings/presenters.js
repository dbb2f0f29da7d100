import { namesOf } from '../accounts/principals.js';
import { readableAttachments } from '../documents/attachments.js';
import { toInstant } from '../http/reply-values.js';
import { conflictsOf } from './conflicts.js';
import { isInvited, isOver, mayEdit } from './policy.js';
import { countAnswers, ownAnswers } from './rsvps.js';

export async function presentMeetings(db, actor, meetings) {
  const [answers, attachments] = await Promise.all([
    ownAnswers(
      db,
      actor,
      meetings.map((meeting) => meeting.id),
    ),
    readableAttachments(
      db,
      actor,
      meetings.flatMap((meeting) => meeting.documentIds),
    ),
  ]);
  const readable = new Map(attachments.map((document) => [document.id, document]));
  return meetings.map((meeting) => {
    const documents = meeting.documentIds.flatMap((id) => readable.get(id) ?? []);
    const invited = isInvited(actor, meeting);
    return {
      id: meeting.id,
      title: meeting.title,
      startAt: toInstant(meeting.startAt),
      endAt: toInstant(meeting.endAt),
      location: meeting.location,
      agenda: meeting.agenda,
      reminderMinutes: meeting.reminderMinutes,
      createdBy: meeting.createdBy,
      participantIds: meeting.participantIds,
      groupIds: meeting.groupIds,
      documentIds: documents.map((document) => document.id),
      documents,
      answer: invited ? (answers.get(meeting.id) ?? 'none') : null,
      can: { edit: mayEdit(actor, meeting), answer: invited && !isOver(meeting) },
    };
  });
}

export async function presentMeeting(db, actor, meeting) {
  const [[summary], names, answerCounts, conflicts] = await Promise.all([
    presentMeetings(db, actor, [meeting]),
    namesOf(db, [meeting.createdBy, ...meeting.groupIds]),
    countAnswers(db, meeting),
    mayEdit(actor, meeting) ? conflictsOf(db, actor, meeting) : [],
  ]);
  const groups = meeting.groupIds.map((id) => ({ id, name: names.get(id) }));
  return { ...summary, creatorName: names.get(meeting.createdBy), groups, answerCounts, conflicts };
}
