import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { LOAN_ACTIONS, LOAN_STATUSES } from '../../domain/loans.js';
import { pageQuery } from '../http/paging.js';
import { count, day, id, instantOut, text } from '../http/schemas.js';
import { STAGES } from './lists.js';

const note = text(LIMITS.loanNote);
const status = z.enum(LOAN_STATUSES);

export const loanRequest = z.object({
  documentId: id,
  startDate: day.describe("Today or later, in the workspace's time zone"),
  days: z.int().min(1).max(LIMITS.loanDays),
  note: note.default(''),
});

export const decision = z.object({ note: note.optional() }).nullish();

export const loanQuery = pageQuery.extend({
  borrowerId: id.optional(),
  stage: z
    .enum(Object.keys(STAGES))
    .default('all')
    .describe('`out` is active or overdue, `held` adds reservations, and `open` adds the `waiting` requests'),
});

export const nameQuery = pageQuery.extend({ q: text(LIMITS.title).default('') });

export const loanReply = z.object({
  id,
  documentId: id,
  documentState: z.enum(['readable', 'restricted', 'deleted']),
  documentTitle: z.string().nullable().describe('Null unless the document is `readable`'),
  documentType: z.string().nullable(),
  borrowerId: id,
  borrowerName: z.string(),
  approverId: id.nullable().describe('Who approved or rejected it'),
  approverName: z.string().nullable(),
  status,
  days: z.int(),
  requestedAt: instantOut,
  startAt: instantOut.describe('Until approval, this and `dueAt` are as requested'),
  dueAt: instantOut,
  returnedAt: instantOut.nullable(),
  returnedLate: z.boolean().describe('Returned after the end of its due day'),
  requestNote: z.string().describe('What the borrower wrote with the request'),
  note: z.string().describe('What was last written with an action'),
  queuePosition: z.int().nullable().describe("A request's place, from 1"),
  isWaitingForReturn: z.boolean().describe('A request for a document that someone else holds'),
  can: z.record(z.enum(Object.keys(LOAN_ACTIONS)), z.boolean()),
});

export const borrowerReply = z.object({
  id,
  displayName: z.string(),
  borrowed: count,
  returned: count,
  returnedLate: count,
  overdue: count,
});

export const catalogueEntry = z.object({
  id,
  title: z.string(),
  type: z.string().nullable(),
  loanStatus: z.string(),
  loan: z.object({ id, status, borrowerId: id, borrowerName: z.string(), dueAt: instantOut }).nullable(),
  queueLength: count,
});
