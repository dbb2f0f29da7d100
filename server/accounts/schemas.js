import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { BUILT_IN_ROLES, PERMISSIONS } from '../../domain/permissions.js';
import { pageQuery } from '../http/paging.js';
import { id, idsInQuery, instantOut, line, text } from '../http/schemas.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const name = line(LIMITS.name);
export const typedEmail = text(LIMITS.email).toLowerCase().normalize('NFC');
export const email = typedEmail.regex(z.regexes.unicodeEmail, 'expected an email address');
export const typedPassword = z.string().max(LIMITS.passwordMax);
export const newPassword = typedPassword.min(LIMITS.passwordMin);
export const token = z.string().trim().max(200);
export const timeZone = line(100).refine(isTimeZone, 'expected an IANA time zone, such as Europe/Berlin');
export const perms = z
  .array(z.enum(PERMISSIONS))
  .max(100)
  .overwrite((values) => [...new Set(values)]);

export const directoryQuery = pageQuery.extend({
  q: text(LIMITS.name).default('').describe('Words that the name holds'),
  ids: idsInQuery.optional(),
});

export const userReply = z.object({
  id,
  workspaceId: id,
  displayName: z.string(),
  email: z.string(),
  active: z.boolean(),
  roleIds: z.array(id),
  groupIds: z.array(id),
});
export const meReply = userReply.extend({ perms, ledGroupIds: z.array(id), pushTokens: z.array(id) });
export const workspaceReply = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  rootFolderId: id,
  createdAt: instantOut,
});
export const roleReply = z.object({
  id,
  name: z.string(),
  builtIn: z.enum(Object.keys(BUILT_IN_ROLES)).nullable(),
  perms,
});
export const groupReply = z.object({
  id,
  name: z.string(),
  leadId: id.nullable(),
  leadName: z.string().nullable(),
  memberIds: z.array(id),
});
export const inviteReply = z.object({
  id,
  email: z.string(),
  roleIds: z.array(id),
  groupIds: z.array(id),
  expiresAt: instantOut,
});
export const sessionReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Sent in an HttpOnly cookie instead, given `X-Session-Store: cookie`'),
  user: meReply,
  workspace: workspaceReply,
});
