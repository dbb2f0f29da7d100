import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice, principalOf, setStatus } from '../../testing/team.js';

const step = (name, type, assignee, durationDays = 1) => ({
  name,
  durationDays,
  defaultAssignee: principalOf(type, assignee),
});

async function begin({ lead, project }, steps, fields) {
  const process = await lead.post('/processes', { name: 'Memo', steps });
  const task = await lead.post('/tasks', { projectId: project.id, title: 'Memo', processId: process.id, ...fields });
  return { process, task };
}

async function completeAndFollow(person, task) {
  const { nextTaskId } = (await setStatus(person, task, 'done')).process;
  return nextTaskId && person.get(`/tasks/${nextTaskId}`);
}

test('the next step comes once, with the title and attachments, in calendar days', async (t) => {
  const office = await openTeamOffice(t, { at: '2027-03-27T08:00Z', timeZone: 'Europe/Berlin' });
  const { lead, ann, group } = office;
  const document = await lead.document('Draft text');
  const { task } = await begin(office, [step('Draft', 'user', ann, 2), step('Review', 'group', group)], {
    documentIds: [document.id],
  });
  assert.equal(task.dueAt, '2027-03-29T07:00:00.000Z');

  await Promise.all([ann, lead, ann].map((person) => setStatus(person, task, 'done')));
  await setStatus(ann, task, 'todo');
  const review = await completeAndFollow(ann, task);
  assert.deepEqual(
    [review.title, review.stepName, review.assigneeId, review.dueAt, review.documentIds],
    ['Memo', 'Review', group.id, '2027-03-28T07:00:00.000Z', [document.id]],
  );
  assert.equal(await completeAndFollow(ann, review), null);
  assert.equal((await lead.all('/tasks')).length, 2);
});

test("a role's step prefers the project's group, then someone new, then the least busy", async (t) => {
  const office = await openTeamOffice(t);
  const { admin, lead, ann, bob, outsider, assign } = office;
  const role = await admin.post('/roles', { name: 'Reviewer' });
  const reviewerAfter = async (drafter) => {
    const { task } = await begin(office, [step('Draft', 'user', drafter), step('Review', 'role', role)]);
    const review = await completeAndFollow(drafter, task);
    await setStatus(lead, review, 'cancelled');
    return review.assigneeName;
  };
  const appoint = ({ id }) => admin.patch(`/users/${id}`, { roleIds: [role.id] });

  assert.equal(await reviewerAfter(ann), 'Lead');
  await appoint(outsider);
  assert.equal(await reviewerAfter(ann), 'Outsider');
  await Promise.all([appoint(ann), appoint(bob), assign(ann)]);
  assert.equal(await reviewerAfter(lead), 'Bob');
  assert.equal(await reviewerAfter(bob), 'Ann');
});

test('running tasks outlive edits to their process, its deletion, and that of its people', async (t) => {
  const office = await openTeamOffice(t);
  const { admin, lead, ann, bob } = office;
  const { process, task } = await begin(office, [
    step('Draft', 'user', ann),
    step('Review', 'user', ann),
    step('Sign', 'user', bob),
  ]);
  const path = `/processes/${process.id}`;

  const edited = await lead.patch(path, {
    steps: [step('Ask', 'user', ann), process.steps[2]],
    expected: { steps: process.steps },
  });
  assert.equal(edited.steps[1].id, process.steps[2].id);
  const review = await completeAndFollow(ann, task);
  assert.equal(review.stepName, 'Review');

  await lead.delete(path);
  await admin.delete(`/users/${bob.id}`);
  const sign = await completeAndFollow(ann, review);
  assert.deepEqual([sign.stepName, sign.assigneeName], ['Sign', 'Lead']);
  assert.deepEqual(await lead.all('/processes'), []);
});

test('only holders of the permission define processes, with people of their own workspace', async (t) => {
  const { lead, ann, addWorkspace } = await openTeamOffice(t);
  const stranger = await addWorkspace('Stranger');
  const define = (person, steps) => person.status('POST', '/processes', { name: 'Memo', steps });
  assert.equal(await define(ann, [step('Draft', 'user', ann)]), 403);
  for (const steps of [[], [step('Draft', 'user', stranger)], [step('Draft', 'user', ann, -1)]])
    assert.equal(await define(lead, steps), 400);
});
