import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../testing/office.js';
import { titlesFound } from '../testing/searching.js';

async function openOfficeWithSecret(t) {
  const office = await openOffice(t);
  const reader = await office.addPerson('Reader');
  const group = await office.admin.group('Payroll', [reader]);
  await office.admin.document('Salaries', { acl: [{ principalType: 'group', principalId: group.id, level: 'view' }] });
  assert.deepEqual(await titlesFound(reader, 'salaries'), ['Salaries']);
  return { ...office, reader, group };
}

test('a search that follows another has the rights of its own moment', async (t) => {
  const { admin, reader, group } = await openOfficeWithSecret(t);
  await admin.patch(`/groups/${group.id}`, { memberIds: [] });
  assert.deepEqual(await titlesFound(reader, 'salaries'), []);
  await admin.patch(`/groups/${group.id}`, { memberIds: [reader.id] });
  assert.deepEqual(await titlesFound(reader, 'salaries'), ['Salaries']);
});

test('an ended session is refused, and starts one search at most', async (t) => {
  const { admin, reader, context } = await openOfficeWithSecret(t);
  await admin.patch(`/users/${reader.id}`, { active: false });
  const run = t.mock.method(context.lanes, 'run');
  for (let attempt = 0; attempt < 3; attempt++) assert.equal(await reader.status('GET', '/search?q=salaries'), 401);
  assert.equal(run.mock.calls.filter((call) => call.arguments[2] === 'searchAsJson').length, 1);
});

test('so have a report and the lists behind it', async (t) => {
  const { admin, reader, group } = await openOfficeWithSecret(t);
  const query = `scope=group&scopeId=${group.id}&from=2027-01-01&to=2027-01-31`;
  for (const path of ['/reports?', '/reports/tasks?figure=completed&', '/reports/loans?figure=borrowed&']) {
    await admin.patch(`/groups/${group.id}`, { leadId: reader.id });
    assert.equal(await reader.status('GET', path + query), 200);
    await admin.patch(`/groups/${group.id}`, { leadId: null });
    assert.equal(await reader.status('GET', path + query), 403);
  }
});
