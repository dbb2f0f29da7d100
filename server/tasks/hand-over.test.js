import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice, setStatus } from '../testing/team.js';

const assigneeOf = async (admin, task) => (await admin.get(`/tasks/${task.id}`)).assigneeName;

test("a deleted user's open tasks go to the project's lead, their own lead, or the Administrator", async (t) => {
  const { admin, lead, ann, outsider, assign, addPerson } = await openTeamOffice(t);
  const ownLead = await addPerson('Own Lead');
  await admin.group('Auditors', [ann], ownLead);
  const [general] = await admin.all('/projects', { q: 'general' });
  const inProject = await assign(ann);
  const inGeneral = await assign(ann, { projectId: general.id }, admin);
  const ungrouped = await assign(outsider, { projectId: general.id }, admin);
  const finished = await setStatus(ann, await assign(ann), 'done');

  for (const { id } of [ann, outsider]) await admin.delete(`/users/${id}`);
  const names = await Promise.all([inProject, inGeneral, ungrouped, finished].map((task) => assigneeOf(admin, task)));
  assert.deepEqual(names, ['Lead', 'Own Lead', 'Admin', 'Ann']);
  assert.equal((await setStatus(lead, finished, 'todo')).assigneeName, 'Lead');
});

test('a deleted lead leaves neither a task nor a project without someone', async (t) => {
  const { admin, lead, project, assign, addPerson } = await openTeamOffice(t);
  const task = await assign(lead);
  await admin.delete(`/users/${lead.id}`);
  assert.equal(await assigneeOf(admin, task), 'Admin');

  const deputy = await addPerson('Deputy', 'administrator');
  await admin.delete(`/users/${admin.id}`);
  assert.equal(await assigneeOf(deputy, task), 'Deputy');
  assert.deepEqual((await deputy.get(`/projects/${project.id}`)).managerIds, [deputy.id]);
});

test("a deleted group's open tasks go to its lead, and its projects stay with their managers", async (t) => {
  const { admin, lead, ann, group, project, assign } = await openTeamOffice(t);
  const task = await assign(group);
  await admin.delete(`/groups/${group.id}`);
  assert.equal(await assigneeOf(lead, task), 'Lead');
  assert.equal((await lead.get(`/projects/${project.id}`)).groupId, null);
  assert.deepEqual(await ann.all('/tasks'), []);
});
