import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grant } from '../testing/person.js';
import { openTeamOffice, setStatus } from '../testing/team.js';

const pendingTimes = async (person) =>
  (await person.all('/notifications', { pending: true })).map((row) => row.sendAt).sort();

test('the first task of a workspace needs no set-up', async (t) => {
  const { admin, assign, outsider } = await openTeamOffice(t);
  const [general] = await admin.all('/projects', { q: 'general' });
  const task = await assign(outsider, { projectId: general.id }, admin);
  assert.deepEqual(
    [task.status, task.priority, task.reminderMinutes, task.projectName],
    ['todo', 'normal', 1440, 'General'],
  );
  assert.deepEqual(
    (await outsider.all('/tasks')).map(({ id }) => id),
    [task.id],
  );
});

test('bad input is refused with the field that caused it', async (t) => {
  const office = await openTeamOffice(t);
  const { admin, lead, ann, bob, group, taskBody } = office;
  const stranger = await office.addWorkspace('Stranger');
  await admin.patch(`/users/${bob.id}`, { active: false });
  for (const [field, fields] of [
    ['title', { title: '  ' }],
    ['dueAt', { dueAt: '2027-02-30T09:00Z' }],
    ['dueAt', { dueAt: undefined }],
    ['assigneeId', { assigneeId: undefined }],
    ['assigneeId', { assigneeId: bob.id }],
    ['assigneeId', { assigneeId: group.id }],
    ['assigneeId', { assigneeId: stranger.id }],
    ['processId', { processId: 'missing' }],
    ['reminderMinutes', { reminderMinutes: -1 }],
  ]) {
    const { status, body } = await lead.send('POST', '/tasks', taskBody(ann, fields));
    assert.deepEqual([status, body.errors[0].field], [400, field]);
  }
  assert.equal(await lead.refusal('GET', '/tasks?cursor=nonsense'), 'bad_cursor');
});

test('an assignee moves their task, but neither cancels nor edits it', async (t) => {
  const { ann, bob, outsider, assign } = await openTeamOffice(t);
  const task = await assign(ann);
  const path = `/tasks/${task.id}`;
  assert.equal((await setStatus(ann, task, 'review')).status, 'review');
  for (const change of [
    { status: 'cancelled' },
    { dueAt: '2027-04-01T09:00Z' },
    { assigneeId: bob.id },
    { title: 'Mine' },
  ]) {
    assert.equal(await ann.status('PATCH', path, change), 403);
  }
  assert.equal(await bob.status('PATCH', path, { status: 'done' }), 403);
  assert.equal(await outsider.status('PATCH', path, { status: 'done' }), 404);
});

test('an assignee may reopen a task for 24 hours, and an assigner after that', async (t) => {
  const { lead, ann, bob, assign, setTime } = await openTeamOffice(t);
  const [early, late] = [await assign(ann), await assign(ann)];
  for (const task of [early, late]) await setStatus(ann, task, 'done');
  setTime('2027-03-02T09:00Z');
  assert.equal((await setStatus(ann, early, 'todo')).completedAt, null);
  setTime('2027-03-02T09:01Z');
  assert.equal(await ann.status('PATCH', `/tasks/${late.id}`, { status: 'todo' }), 403);
  for (const change of [{ assigneeId: bob.id }, { dueAt: '2027-04-01T09:00Z' }]) {
    assert.equal(await lead.refusal('PATCH', `/tasks/${late.id}`, change), 'task_closed');
  }
  assert.equal((await setStatus(lead, late, 'done')).completedAt, '2027-03-01T09:00:00.000Z');
  assert.equal((await setStatus(lead, late, 'todo')).status, 'todo');
});

test('reminders follow the due date, the assignee and the status', async (t) => {
  const { lead, ann, bob, assign } = await openTeamOffice(t);
  const task = await assign(ann, { reminderMinutes: 60 });
  assert.deepEqual(await pendingTimes(ann), ['2027-03-10T08:00:00.000Z', '2027-03-10T09:00:00.000Z']);
  await lead.patch(`/tasks/${task.id}`, { assigneeId: bob.id, dueAt: '2027-03-01T09:30Z' });
  assert.deepEqual([await pendingTimes(ann), await pendingTimes(bob)], [[], ['2027-03-01T09:30:00.000Z']]);
  assert.deepEqual(
    (await bob.all('/notifications')).map((row) => row.kind),
    ['task_assigned'],
  );
  await setStatus(bob, task, 'done');
  assert.deepEqual(await pendingTimes(bob), []);
  await setStatus(bob, task, 'todo');
  assert.deepEqual(await pendingTimes(bob), ['2027-03-01T09:30:00.000Z']);
});

test('a repeated request makes one task, and a stale edit is refused', async (t) => {
  const { lead, ann, taskBody } = await openTeamOffice(t);
  const create = () => lead.send('POST', '/tasks', taskBody(ann), { 'idempotency-key': 'once' });
  await Promise.all([create(), create()]);
  const [task, ...others] = await lead.all('/tasks');
  assert.deepEqual(others, []);
  await lead.patch(`/tasks/${task.id}`, { title: 'Theirs' });
  assert.equal(
    await lead.refusal('PATCH', `/tasks/${task.id}`, { title: 'Mine', expected: { title: 'Task' } }),
    'edit_conflict',
  );
});

test('an attachment is hidden from whoever cannot read it, and survives their edit', async (t) => {
  const { lead, ann, assign } = await openTeamOffice(t);
  const secret = await lead.document('Secret', { acl: [grant('user', lead, 'manage')] });
  const open = await lead.document('Open');
  const task = await assign(ann, { documentIds: [secret.id] });
  assert.deepEqual((await ann.all('/tasks'))[0].documents, []);
  assert.equal(await ann.status('PATCH', `/tasks/${task.id}`, { documentIds: [secret.id] }), 400);
  assert.deepEqual((await ann.patch(`/tasks/${task.id}`, { documentIds: [open.id] })).documentIds, [open.id]);
  assert.deepEqual((await lead.get(`/tasks/${task.id}`)).documentIds, [open.id, secret.id]);
});

test('whoever sees a task may comment, and comments keep their order', async (t) => {
  const { ann, bob, outsider, assign } = await openTeamOffice(t);
  const path = `/tasks/${(await assign(ann)).id}/comments`;
  for (const [person, body] of [
    [bob, 'One'],
    [ann, 'Two\nlines'],
    [bob, 'Three'],
  ])
    await person.post(path, { body });
  const comments = await ann.all(path, { limit: 2 });
  assert.deepEqual(
    comments.map(({ authorName, body }) => `${authorName}: ${body}`),
    ['Bob: One', 'Ann: Two\nlines', 'Bob: Three'],
  );
  assert.equal(await ann.status('POST', path, { body: ' ' }), 400);
  assert.deepEqual(
    [await outsider.status('GET', path), await outsider.status('POST', path, { body: 'Hi' })],
    [404, 404],
  );
});
