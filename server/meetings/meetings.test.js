import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openOffice } from '../testing/office.js';
import { grant } from '../testing/person.js';

const at = (hour) => new Date(Date.UTC(2027, 3, 5, hour)).toISOString();
const slot = (from, to) => ({ startAt: at(from), endAt: at(to) });

async function openDiary(t) {
  const office = await openOffice(t, { at: at(6) });
  const [host, ann, bob] = [
    await office.addPerson('Host'),
    await office.addPerson('Ann'),
    await office.addPerson('Bob'),
  ];
  const team = await office.admin.group('Team', [ann]);
  const plan = (fields) => host.post('/meetings', { title: 'Weekly', ...slot(9, 10), ...fields });
  return { office, admin: office.admin, host, ann, bob, team, plan };
}

test('a meeting is seen by its creator and those invited, and changed by its creator alone', async (t) => {
  const { admin, host, ann, bob, team, plan } = await openDiary(t);
  const { id } = await plan({ participantIds: [ann.id], groupIds: [team.id] });
  const path = `/meetings/${id}`;
  assert.deepEqual(
    (await ann.all('/meetings')).map((meeting) => meeting.id),
    [id],
  );
  for (const outsider of [bob, admin]) assert.equal(await outsider.status('GET', path), 404);
  assert.deepEqual([await ann.status('PATCH', path, { title: 'Mine' }), await ann.status('DELETE', path)], [403, 403]);
  assert.equal(await host.refusal('PATCH', path, { endAt: at(9) }), 'ends_before_start');
  assert.equal(await host.refusal('PATCH', path, { title: 'New', expected: { title: 'Old' } }), 'edit_conflict');
  await host.delete(path);
  assert.deepEqual([await ann.status('GET', path), await ann.all('/meetings')], [404, []]);
  const cancelled = (await ann.all('/notifications')).find(({ reason }) => reason === 'cancelled');
  assert.deepEqual([cancelled.subject.title, cancelled.subject.canOpen], ['Weekly', false]);
  assert.deepEqual(await ann.all('/notifications', { pending: true }), []);
});

test('someone is busy exactly when the times overlap, unless they have declined', async (t) => {
  const { ann, bob, team, plan } = await openDiary(t);
  const booked = await plan({ ...slot(10, 13), groupIds: [team.id] });
  const busy = async (from, to) =>
    (await bob.post('/meetings/conflicts', { ...slot(from, to), participantIds: [ann.id, bob.id] })).conflicts;
  const overlapWarns = fc.asyncProperty(
    fc.integer({ min: 7, max: 14 }),
    fc.integer({ min: 1, max: 6 }),
    async (from, hours) => {
      const sharesAnHour = [10, 11, 12].some((hour) => hour >= from && hour < from + hours);
      assert.deepEqual(await busy(from, from + hours), sharesAnHour ? [{ userId: ann.id, displayName: 'Ann' }] : []);
    },
  );
  await fc.assert(overlapWarns, {
    seed: 1,
    numRuns: 30,
    examples: [
      [9, 1],
      [13, 1],
    ],
  });
  assert.deepEqual(booked.conflicts, []);
  await ann.put(`/meetings/${booked.id}/rsvp`, { answer: 'no' });
  assert.deepEqual(await busy(10, 11), []);
});

test('answers are counted, and asked for again when the start moves', async (t) => {
  const { office, host, ann, bob, team, plan } = await openDiary(t);
  const path = `/meetings/${(await plan({ participantIds: [bob.id], groupIds: [team.id] })).id}`;
  assert.equal(await host.status('PUT', `${path}/rsvp`, { answer: 'yes' }), 403);
  await ann.put(`${path}/rsvp`, { answer: 'yes' });
  assert.deepEqual((await host.patch(path, { agenda: 'Budget' })).answerCounts, { yes: 1, maybe: 0, no: 0, none: 1 });
  assert.deepEqual(
    (await bob.all(`${path}/rsvps`, { limit: 1 })).map((row) => `${row.displayName} ${row.answer}`),
    ['Ann yes', 'Bob none'],
  );
  assert.equal((await host.patch(path, slot(11, 12))).answerCounts.none, 2);
  office.setTime(at(12));
  assert.equal(await ann.refusal('PUT', `${path}/rsvp`, { answer: 'yes' }), 'meeting_over');
});

test('an attachment is hidden from those who cannot open it, and their edit keeps it', async (t) => {
  const { admin, host, ann, plan } = await openDiary(t);
  const paper = await admin.document('Salaries', { acl: [grant('user', host), grant('user', ann)] });
  const path = `/meetings/${(await plan({ participantIds: [ann.id], documentIds: [paper.id] })).id}`;
  await admin.patch(`/documents/${paper.id}`, { acl: [grant('user', ann)] });
  assert.doesNotMatch(JSON.stringify(await host.patch(path, { documentIds: [] })), new RegExp(`Salaries|${paper.id}`));
  assert.deepEqual((await ann.get(path)).documentIds, [paper.id]);
});

test('the next seven days include a meeting in progress, and agree with Home', async (t) => {
  const { host, plan } = await openDiary(t);
  const slots = { Over: slot(4, 6), Running: slot(5, 7), Soon: slot(167 + 6, 200), Later: slot(168 + 6, 200) };
  for (const [title, times] of Object.entries(slots)) await plan({ title, ...times });
  assert.deepEqual(
    (await host.all('/meetings', { upcoming: true, limit: 1 })).map(({ title }) => title),
    ['Running', 'Soon'],
  );
  assert.equal((await host.get('/home')).meetings.count, 2);
});

test("a deleted creator's coming meetings pass to the Administrator, unless they were private", async (t) => {
  const { admin, host, ann, team, plan } = await openDiary(t);
  const shared = await plan({ participantIds: [host.id, ann.id], groupIds: [team.id] });
  const past = await plan({ ...slot(1, 2), participantIds: [host.id, ann.id] });
  await plan({ title: 'Dentist', participantIds: [host.id] });
  await admin.delete(`/users/${host.id}`);
  await admin.delete(`/groups/${team.id}`);
  const inherited = (await admin.all('/meetings')).map(({ id, participantIds, groupIds, can }) => [
    id,
    participantIds,
    groupIds,
    can.edit,
  ]);
  assert.deepEqual(inherited, [[shared.id, [ann.id], [], true]]);
  assert.equal((await ann.get(`/meetings/${past.id}`)).creatorName, 'Host');
});

test('a meeting with nobody invited books its creator', async (t) => {
  const office = await openOffice(t, { at: '2027-03-01T09:00Z' });
  const ann = await office.addPerson('Ann');
  const hour = { startAt: '2027-03-02T09:00Z', endAt: '2027-03-02T10:00Z' };
  await ann.post('/meetings', { title: 'Dentist', ...hour });
  const { conflicts } = await office.admin.post('/meetings', { title: 'Budget', ...hour, participantIds: [ann.id] });
  assert.deepEqual(conflicts, [{ userId: ann.id, displayName: 'Ann' }]);
});

test('the meetings of an Administrator who deletes themselves pass to another', async (t) => {
  const office = await openOffice(t, { at: '2027-03-01T09:00Z' });
  const [deputy, ann] = [await office.addPerson('Deputy', 'administrator'), await office.addPerson('Ann')];
  const hour = { startAt: '2027-03-02T09:00Z', endAt: '2027-03-02T10:00Z' };
  const { id } = await deputy.post('/meetings', { title: 'Budget', ...hour, participantIds: [ann.id] });
  await deputy.delete(`/users/${deputy.id}`);
  assert.equal((await ann.get(`/meetings/${id}`)).createdBy, office.admin.id);
});
