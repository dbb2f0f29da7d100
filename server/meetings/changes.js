import { LIMITS } from '../../domain/limits.js';
import { DEFAULT_MEETING_REMINDER, slotProblem } from '../../domain/meetings.js';
import { assertPrincipals } from '../accounts/principals.js';
import { attachmentsAfterEdit } from '../documents/attachments.js';
import { fieldProblem } from '../errors.js';
import { notify } from '../notifications/send.js';
import { inviteeIdsOf, isOver } from './policy.js';
import { clearAnswers } from './rsvps.js';
import { storeCancellation, storeMeeting } from './store.js';

const BLANK = {
  location: '',
  agenda: '',
  reminderMinutes: DEFAULT_MEETING_REMINDER,
  participantIds: [],
  groupIds: [],
  documentIds: [],
};

function without(ids, otherIds) {
  const others = new Set(otherIds);
  return ids.filter((id) => !others.has(id));
}

export function assertSlot(slot) {
  const code = slotProblem(slot);
  if (code) throw fieldProblem('endAt', code, { limit: LIMITS.meetingDays });
}

// Only those who are added are checked: someone who has left since does not stand in the way of an edit.
async function applyChanges(trx, actor, before, changes) {
  const meeting = { ...before, ...changes };
  const added = (field) => without(meeting[field], before[field]);
  assertSlot(meeting);
  await assertPrincipals(trx, actor.workspaceId, 'user', added('participantIds'), 'participantIds', { active: true });
  await assertPrincipals(trx, actor.workspaceId, 'group', added('groupIds'), 'groupIds');
  if (changes.documentIds)
    meeting.documentIds = await attachmentsAfterEdit(trx, actor, changes.documentIds, before.documentIds);
  await storeMeeting(trx, meeting);
  return meeting;
}

async function announce(trx, actor, meeting, reason, principalIds) {
  if (isOver(meeting)) return;
  await notify(trx, { kind: 'meeting_update', reason, refId: meeting.id, principalIds, exceptUserId: actor.id });
}

export async function createMeeting(trx, actor, id, fields) {
  const blank = { ...BLANK, id, workspaceId: actor.workspaceId, createdBy: actor.id };
  const meeting = await applyChanges(trx, actor, blank, fields);
  await announce(trx, actor, meeting, 'invited', inviteeIdsOf(meeting));
}

export async function editMeeting(trx, actor, before, changes) {
  const meeting = await applyChanges(trx, actor, before, changes);
  const newIds = without(inviteeIdsOf(meeting), inviteeIdsOf(before));
  await announce(trx, actor, meeting, 'invited', newIds);
  if (['startAt', 'endAt', 'location'].some((field) => meeting[field] !== before[field])) {
    await announce(trx, actor, meeting, 'moved', without(inviteeIdsOf(meeting), newIds));
  }
  // An answer was given for a time.
  if (meeting.startAt !== before.startAt && !isOver(meeting)) await clearAnswers(trx, meeting);
}

export async function cancelMeeting(trx, actor, meeting) {
  await storeCancellation(trx, meeting);
  await announce(trx, actor, meeting, 'cancelled', inviteeIdsOf(meeting));
}
