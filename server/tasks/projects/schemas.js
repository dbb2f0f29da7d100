import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { changesOf } from '../../http/edit-conflicts.js';
import { pageQuery } from '../../http/paging.js';
import { flag, id, ids, idsInQuery, instant, instantOut, line, text } from '../../http/schemas.js';

const fields = { name: line(LIMITS.name), groupId: id.nullable(), managerIds: ids.min(1).max(LIMITS.projectManagers) };

export const newProject = z.object(fields).partial({ groupId: true, managerIds: true });
export const projectChanges = changesOf(fields);

export const projectsQuery = pageQuery.extend({
  q: text(LIMITS.name).optional(),
  ids: idsInQuery.optional(),
  assignable: flag.optional().describe('Only those in which the caller may create tasks'),
});

export const projectReply = z.object({
  id,
  name: z.string(),
  groupId: id.nullable(),
  groupName: z.string().nullable(),
  managerIds: z.array(id),
  managerNames: z.array(z.string()),
  can: z.object({ edit: z.boolean(), assign: z.boolean(), delegate: z.boolean() }),
});

// The only right that can be passed on.
export const DELEGATED_PERMS = ['tasks.assign'];
const perms = z.array(z.enum(DELEGATED_PERMS)).min(1);

export const delegationsQuery = pageQuery.extend({ projectId: id.optional() });

export const newDelegation = z.object({
  projectId: id,
  toUserId: id,
  perms: perms.optional(),
  expiresAt: instant.nullable().default(null),
});

export const delegationReply = z.object({
  id,
  projectId: id,
  fromUserId: id,
  fromUserName: z.string(),
  toUserId: id,
  toUserName: z.string(),
  perms,
  expiresAt: instantOut.nullable(),
  can: z.object({ end: z.boolean() }),
});
