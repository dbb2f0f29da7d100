import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice, setStatus } from '../testing/team.js';

test("Home counts the caller's own open tasks, by the device's day", async (t) => {
  const { ann, bob, group, assign } = await openTeamOffice(t, { at: '2027-03-01T20:00Z' });
  await assign(ann, { title: 'Morning', dueAt: '2027-03-01T09:00Z' });
  await assign(group, { title: 'Night', dueAt: '2027-03-01T23:00Z' });
  await assign(ann, { title: 'Next morning', dueAt: '2027-03-02T09:00Z' });
  await assign(ann, { title: 'Next noon', dueAt: '2027-03-02T12:00Z' });
  await assign(bob, { dueAt: '2027-03-01T09:00Z' });
  await setStatus(ann, await assign(ann, { dueAt: '2027-03-01T09:00Z' }), 'done');

  const { today, overdue, items } = (await ann.get('/home')).tasks;
  assert.deepEqual(
    [today, overdue, items.map((task) => task.title)],
    [2, 1, ['Morning', 'Night', 'Next morning', 'Next noon']],
  );
  assert.equal((await ann.get('/home', { timeZone: 'Asia/Tokyo' })).tasks.today, 3);
  assert.equal(await ann.status('GET', '/home?timeZone=Nowhere'), 400);
});

test("Home has the next 7 days' meetings and the active loans", async (t) => {
  const { admin, lead, ann } = await openTeamOffice(t);
  for (const day of ['03', '20']) {
    const times = { startAt: `2027-03-${day}T09:00Z`, endAt: `2027-03-${day}T10:00Z` };
    await lead.post('/meetings', { title: `On ${day}`, ...times, participantIds: [ann.id] });
  }
  const deed = await admin.document('Deed', { lendable: true });
  const loan = await ann.post('/loans', { documentId: deed.id, startDate: '2027-03-01', days: 7 });
  assert.equal((await ann.get('/home')).loans.count, 0);
  await admin.post(`/loans/${loan.id}/approve`);

  const { meetings, loans } = await ann.get('/home');
  assert.deepEqual([meetings.count, meetings.items[0].title, loans.count, loans.items[0].id], [1, 'On 03', 1, loan.id]);
});
