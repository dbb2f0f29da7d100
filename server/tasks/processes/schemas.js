import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { changesOf } from '../../http/edit-conflicts.js';
import { id, line, principal } from '../../http/schemas.js';

const step = z.object({
  id: id.optional().describe('Given when an existing step is kept'),
  name: line(LIMITS.name),
  defaultAssignee: principal,
  durationDays: z.int().min(1).max(LIMITS.stepDays),
});
const fields = { name: line(LIMITS.name), steps: z.array(step).min(1).max(LIMITS.processSteps) };

export const newProcess = z.object(fields);
export const processChanges = changesOf(fields);

export const processReply = z.object({
  id,
  name: z.string(),
  steps: z.array(step.extend({ id, assigneeName: z.string().nullable().describe('Null once its role is deleted') })),
});
