import { z } from 'zod';
import { NOTIFICATION_KINDS, UNREAD_COUNT_LIMIT } from '../../domain/notifications.js';
import { pageQuery } from '../http/paging.js';
import { flag, id, ids, instantOut } from '../http/schemas.js';

const kind = z.enum(NOTIFICATION_KINDS);

export const notificationQuery = pageQuery.extend({
  pending: flag.default(false).describe('Those still to come, soonest first, for a phone to schedule'),
});

const subject = z.object({
  title: z.string().nullable().describe('Null for the loan of a document that the caller cannot read'),
  at: instantOut.nullable().describe('When it is due or starts'),
  personName: z.string().optional().describe("A loan's borrower"),
  metric: z.string().optional().describe("A goal's metric"),
  isOver: z.boolean().optional().describe('Whether a meeting has ended'),
  canOpen: z.boolean(),
});

export const notificationReply = z.object({
  id: id.describe('The same while pending and once delivered'),
  userId: id,
  kind,
  reason: z.string().nullable().describe('Such as `approved` or `overdue`, where a kind has several'),
  refType: z.string(),
  refId: id,
  subject: subject.nullable().describe('The record as it is now; null if the caller can no longer see it'),
  sendAt: instantOut,
  sentAt: instantOut.nullable(),
  readAt: instantOut.nullable(),
});

export const unreadReply = z.object({
  count: z.int().describe(`Counted up to ${UNREAD_COUNT_LIMIT}`),
});

export const readRequest = z.object({ ids: ids.optional().describe('Without these, all of them') });
export const preferences = z.record(kind, z.boolean());
export const preferenceChanges = z.partialRecord(kind, z.boolean());
export const deviceParams = z.object({ token: id });
