import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { ASSIGNEE_TYPES, DEFAULT_TASK_REMINDER_MINUTES, PRIORITIES, TASK_STATUSES } from '../../domain/tasks.js';
import { attachmentReply } from '../documents/schemas.js';
import { changesOf } from '../http/edit-conflicts.js';
import { flag, id, ids, instant, instantOut, line, text } from '../http/schemas.js';

const status = z.enum(TASK_STATUSES);

const fields = {
  title: line(LIMITS.title),
  description: text(LIMITS.description),
  assigneeType: z.enum(ASSIGNEE_TYPES),
  assigneeId: id,
  priority: z.enum(PRIORITIES),
  dueAt: instant,
  reminderMinutes: z.int().min(0).max(LIMITS.taskReminderMinutes),
  documentIds: ids.max(LIMITS.taskAttachments),
};

const needs = (field, isNeeded) => [
  (task) => !isNeeded(task) || task[field] != null,
  { path: [field], error: 'expected a value' },
];

export const newTask = z
  .object({
    projectId: id,
    title: fields.title,
    description: fields.description.default(''),
    processId: id.nullish(),
    stepId: id.nullish().describe("By default the process's first step"),
    assigneeType: fields.assigneeType.nullish(),
    assigneeId: id.nullish().describe("By default the step's assignee"),
    dueAt: instant.nullish().describe("By default the step's days from now"),
    priority: fields.priority.default('normal'),
    reminderMinutes: fields.reminderMinutes.default(DEFAULT_TASK_REMINDER_MINUTES),
    documentIds: fields.documentIds.default([]),
  })
  .refine(...needs('processId', (task) => task.stepId))
  .refine(...needs('assigneeType', (task) => task.assigneeId))
  .refine(...needs('assigneeId', (task) => !task.processId))
  .refine(...needs('dueAt', (task) => !task.processId));

export const taskChanges = changesOf({ ...fields, status });

export const taskFilters = z.object({
  mine: flag.optional().describe('Assigned to the caller or to one of their groups'),
  groupId: id.optional().describe('Assigned to the group or to a member'),
  projectId: id.optional(),
  status: z
    .string()
    .transform((value) => [...new Set(value.split(','))])
    .pipe(z.array(status))
    .optional()
    .describe('One or more, parted by commas'),
  overdue: flag.optional(),
  dueFrom: instant.optional(),
  dueBefore: instant.optional(),
});

export const taskCounts = z.record(status, z.int());

export const taskReply = z.object({
  id,
  projectId: id,
  projectName: z.string(),
  processId: id.nullable(),
  stepId: id.nullable(),
  stepName: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  assigneeType: fields.assigneeType,
  assigneeId: id,
  assigneeName: z.string(),
  status,
  priority: fields.priority,
  dueAt: instantOut,
  reminderMinutes: z.int(),
  completedAt: instantOut.nullable(),
  completedByName: z.string().nullable(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instantOut,
  documentIds: z.array(id),
  documents: z.array(attachmentReply),
  can: z.object({
    edit: z.boolean(),
    assign: z.boolean(),
    attach: z.boolean(),
    delegate: z.boolean(),
    statuses: z.array(status).describe('Those that the caller may move it to'),
  }),
});

export const taskDetail = taskReply.extend({
  process: z
    .object({
      name: z.string(),
      steps: z.array(z.object({ id, name: z.string() })),
      previousTaskId: id.nullable().describe('Null unless the caller sees that task'),
      nextTaskId: id.nullable(),
    })
    .nullable(),
});

export const newComment = z.object({ body: text(LIMITS.comment).min(1) });

export const commentReply = z.object({
  id,
  taskId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  createdAt: instantOut,
});
