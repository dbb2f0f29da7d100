import { z } from 'zod';
import { GOAL_METRICS, GOAL_SCOPES, GOAL_STATUSES } from '../../domain/goals.js';
import { LIMITS } from '../../domain/limits.js';
import { changesOf } from '../http/edit-conflicts.js';
import { listOf, pageQuery } from '../http/paging.js';
import { count, day, flag, id } from '../http/schemas.js';

const scopeType = z.enum(GOAL_SCOPES);
const metric = z.enum(Object.keys(GOAL_METRICS));
const target = z.number().positive().max(LIMITS.goalTarget).describe('A count, or for a rate a fraction up to 1');
const terms = { metric, target, periodStart: day, periodEnd: day };

export const newGoal = z.object({ scopeType, scopeId: id, ...terms });
export const goalChanges = changesOf(terms);
export const memberGoals = z.object({ groupId: id, ...terms });
export const goalsToCopy = z.object({ goalIds: z.array(id).min(1).max(LIMITS.pageSize) });

export const goalsQuery = pageQuery.extend({
  when: z.enum(['current', 'upcoming', 'past']).optional().describe('By default, current and upcoming'),
  mine: flag.optional().describe("Only those on the caller, the caller's groups and their projects"),
  scopeType: scopeType.optional(),
  scopeId: id.optional(),
});

export const historyQuery = z.object({ scopeType, scopeId: id, metric, periodStart: day, periodEnd: day });

export const goal = z.object({
  id,
  scopeType,
  scopeId: id,
  scopeName: z.string(),
  ...terms,
  createdBy: id,
  createdByName: z.string(),
  actual: z.number().nullable(),
  progress: z.number().nullable().describe('actual ÷ target, uncapped'),
  status: z.enum(GOAL_STATUSES),
  expected: z.number().describe('Where the actual should be today. The mark on the bar is expected ÷ target'),
  daysLeft: count.describe('Today included; 0 once the period is over'),
  forecast: z.number().nullable().describe("The actual at the period's end; null on too little data, or once over"),
  needed: count
    .nullable()
    .describe('How many more it takes (for a rate, on time); null once over, or if a rate of 100% is out of reach'),
  counts: z
    .object({ completed: count, onTime: count, overdue: count })
    .nullable()
    .describe('What a rate is made of; null for a count'),
  can: z.object({
    edit: z.boolean().describe('False once the period is over'),
    delete: z.boolean(),
    copy: z.boolean(),
    viewReport: z.boolean(),
  }),
});

export const goalWithPace = goal.extend({
  pace: z
    .array(z.object({ day, actual: z.number().nullable(), expected: z.number() }))
    .describe('From the start of the period to the end of each `day`. `actual` is null in the future, or with no rate'),
});

export const goalList = listOf(goal).extend({
  statusCounts: z.record(z.enum(GOAL_STATUSES), count).nullable().describe('Of the whole list; null for past goals'),
});

export const goalHistory = z.object({
  items: z
    .array(z.object({ from: z.iso.date(), to: z.iso.date(), actual: z.number().nullable() }))
    .describe('The last three like periods that are over, oldest first. `actual` is null for an empty one'),
});

export const goalsMade = z.object({
  created: count,
  skipped: count.describe('Those who already have this goal, and those whose goals the caller may not set'),
});
