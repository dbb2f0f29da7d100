import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openContext } from '../context.js';
import { openOffice } from '../testing/office.js';
import { reminderJob } from './delivery.js';

async function openWithMeeting(t) {
  const office = await openOffice(t, { at: '2027-04-05T08:20Z' });
  const [ann, bob] = [await office.addPerson('Ann'), await office.addPerson('Bob')];
  const team = await office.admin.group('Team', [ann]);
  const meeting = await office.admin.post('/meetings', {
    title: 'Weekly',
    startAt: '2027-04-05T09:00Z',
    endAt: '2027-04-05T10:00Z',
    participantIds: [ann.id],
    groupIds: [team.id],
  });
  async function reach(instant) {
    office.setTime(instant);
    await office.runJobs();
  }
  return { office, admin: office.admin, ann, bob, team, path: `/meetings/${meeting.id}`, reach };
}

const remindersOf = async (person, query) =>
  (await person.all('/notifications', query)).filter(({ kind }) => kind === 'meeting');

test('a reminder goes once to whoever is invited when it falls due, with two servers running', async (t) => {
  const { office, admin, ann, bob, team, reach } = await openWithMeeting(t);
  const pending = await remindersOf(ann, { pending: true });
  assert.deepEqual(
    pending.map(({ sendAt }) => sendAt),
    ['2027-04-05T08:30:00.000Z'],
  );
  await reach('2027-04-05T08:29:59Z');
  assert.deepEqual(await remindersOf(ann), []);
  await admin.patch(`/groups/${team.id}`, { memberIds: [ann.id, bob.id] });

  const second = await openContext(office.context.config);
  office.setTime('2027-04-05T08:30Z');
  await Promise.all([reminderJob.run(office.context), reminderJob.run(second)]).finally(() => second.close());
  for (const person of [ann, bob])
    assert.deepEqual(
      (await remindersOf(person)).map(({ id }) => id),
      [pending[0].id],
    );
});

test('an edit after the reminder reaches only newcomers, and a move reminds again', async (t) => {
  const { admin, ann, bob, path, reach } = await openWithMeeting(t);
  await reach('2027-04-05T08:40Z');
  await admin.patch(path, { title: 'Renamed', participantIds: [ann.id, bob.id] });
  assert.deepEqual(await remindersOf(ann, { pending: true }), []);
  await reach('2027-04-05T08:41Z');
  assert.deepEqual([(await remindersOf(ann)).length, (await remindersOf(bob)).length], [1, 1]);
  await admin.patch(path, { startAt: '2027-04-05T09:30Z' });
  await reach('2027-04-05T09:00Z');
  assert.deepEqual(
    (await remindersOf(ann)).map(({ subject }) => subject.title),
    ['Renamed', 'Renamed'],
  );
});

test('no reminder announces a meeting that is over', async (t) => {
  const { ann, reach } = await openWithMeeting(t);
  await reach('2027-04-05T10:00Z');
  assert.deepEqual([await remindersOf(ann), await remindersOf(ann, { pending: true })], [[], []]);
});

test('a notification stops naming what its reader can no longer see', async (t) => {
  const { admin, ann, path } = await openWithMeeting(t);
  await admin.patch(path, { title: 'About Ann', participantIds: [], groupIds: [] });
  assert.deepEqual(
    (await ann.all('/notifications')).map(({ subject }) => subject),
    [null],
  );
});

test('a kind that is turned off is neither scheduled nor delivered', async (t) => {
  const { ann, bob, reach } = await openWithMeeting(t);
  const preferences = await ann.patch('/notifications/preferences', { meeting: false });
  assert.deepEqual([preferences.meeting, preferences.task_due], [false, true]);
  assert.equal((await bob.get('/notifications/preferences')).meeting, true);
  assert.deepEqual(await remindersOf(ann, { pending: true }), []);
  await reach('2027-04-05T08:30Z');
  assert.deepEqual(await remindersOf(ann), []);
});

test("reading one or all lowers the reader's own count", async (t) => {
  const { ann, bob, reach } = await openWithMeeting(t);
  await reach('2027-04-05T08:30Z');
  const ids = (await remindersOf(ann)).map(({ id }) => id);
  await bob.post('/notifications/read', { ids });
  assert.deepEqual(await ann.get('/notifications/unread'), { count: 2 });
  assert.deepEqual(await ann.post('/notifications/read', { ids }), { count: 1 });
  assert.deepEqual(await ann.post('/notifications/read'), { count: 0 });
});

test('a device is listed once among its own user’s push tokens', async (t) => {
  const { ann, bob } = await openWithMeeting(t);
  await ann.put('/notifications/devices/phone-1', {});
  await ann.put('/notifications/devices/phone-1', {});
  assert.deepEqual([(await ann.get('/me')).pushTokens, (await bob.get('/me')).pushTokens], [['phone-1'], []]);
});
