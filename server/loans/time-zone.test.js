import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../testing/office.js';

test("open loans follow the workspace's midnights when its time zone changes", async (t) => {
  const { admin, setTime, runJobs } = await openOffice(t, { at: '2027-02-01T12:00Z', timeZone: 'UTC' });
  async function lend(startDate) {
    const { id: documentId } = await admin.document('Deed', { lendable: true });
    const { id } = await admin.post('/loans', { documentId, startDate, days: 2 });
    return admin.post(`/loans/${id}/approve`);
  }
  const [out, reserved] = [await lend('2027-02-01'), await lend('2027-02-04')];
  await admin.patch('/workspace', { timeZone: 'America/New_York' });

  const reminder = (await admin.all('/notifications', { pending: true })).find(({ refId }) => refId === reserved.id);
  assert.equal(reminder.sendAt, '2027-02-05T05:00:00.000Z');

  async function standingAt(instant) {
    setTime(instant);
    await runJobs();
    const statuses = [];
    for (const { id } of [out, reserved]) statuses.push((await admin.get(`/loans/${id}`)).status);
    const { borrowed, overdue } = await admin.get(`/loans/borrowers/${admin.id}`);
    const { loans } = await admin.get('/reports', { scope: 'me', from: '2027-02-01', to: '2027-02-28' });
    assert.deepEqual([borrowed, overdue], [loans.borrowed, loans.overdue]);
    return statuses;
  }
  assert.deepEqual(await standingAt('2027-02-04T04:59Z'), ['active', 'approved']);
  assert.deepEqual(await standingAt('2027-02-04T05:00Z'), ['overdue', 'active']);
});
