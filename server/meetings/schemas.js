import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { RSVP_ANSWERS } from '../../domain/meetings.js';
import { attachmentReply } from '../documents/schemas.js';
import { changesOf } from '../http/edit-conflicts.js';
import { pageQuery } from '../http/paging.js';
import { flag, id, ids, instant, instantOut, line, text } from '../http/schemas.js';

const answer = z.enum(RSVP_ANSWERS);

const fields = {
  title: line(LIMITS.title),
  startAt: instant,
  endAt: instant,
  location: text(LIMITS.title),
  agenda: text(LIMITS.description),
  participantIds: ids.max(LIMITS.meetingInvitees),
  groupIds: ids.max(LIMITS.meetingInvitees),
  documentIds: ids.max(LIMITS.meetingDocuments),
  reminderMinutes: z.int().min(0).max(LIMITS.meetingReminderMinutes),
};

export const newMeeting = z.object(fields).partial().required({ title: true, startAt: true, endAt: true });
export const meetingChanges = changesOf(fields);

export const conflictRequest = z.object({
  id: id.optional().describe('The meeting that is being edited, which does not clash with itself'),
  startAt: instant,
  endAt: instant,
  participantIds: fields.participantIds.default([]),
  groupIds: fields.groupIds.default([]),
});

export const meetingQuery = pageQuery.extend({
  from: instant.optional().describe('Those that end after this'),
  to: instant.optional().describe('Those that start before this'),
  upcoming: flag.optional().describe('Those of the next 7 days, in place of `from` and `to`'),
});

export const rsvpRequest = z.object({ answer });
export const rsvpReply = z.object({ meetingId: id, userId: id, displayName: z.string(), answer });

const conflicts = z.array(z.object({ userId: id, displayName: z.string() }));
export const conflictReply = z.object({ conflicts });

export const meetingSummary = z.object({
  id,
  title: z.string(),
  startAt: instantOut,
  endAt: instantOut,
  location: z.string(),
  agenda: z.string(),
  reminderMinutes: z.int(),
  createdBy: id,
  participantIds: z.array(id),
  groupIds: z.array(id),
  documentIds: z.array(id).describe('Only those that the caller can open'),
  documents: z.array(attachmentReply),
  answer: answer.nullable().describe("The caller's own; null if they are not invited"),
  can: z.object({ edit: z.boolean(), answer: z.boolean() }),
});

export const meetingReply = meetingSummary.extend({
  creatorName: z.string(),
  groups: z.array(z.object({ id, name: z.string() })),
  answerCounts: z.record(answer, z.int()),
  conflicts: conflicts.describe('Who is already booked at that time. Given to its creator only'),
});
