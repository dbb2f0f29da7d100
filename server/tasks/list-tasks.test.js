import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR } from '../../domain/calendar.js';
import { TASK_STATUSES, isOpen, isOverdue } from '../../domain/tasks.js';
import { openTeamOffice, setStatus } from '../testing/team.js';

const index = fc.nat(1000);
const among = (list, position) => list[position % list.length];

/** An office after a random history, and a plain model of who sees what in it. */
async function randomOffice(t) {
  const office = await openTeamOffice(t);
  const { admin, lead, ann, bob, outsider } = office;
  const [chief, delegate] = [await office.addPerson('Chief'), await office.addPerson('Delegate')];
  const groups = [office.group, await admin.group('Auditors', [bob, outsider], chief)];
  const projects = [
    office.project,
    await admin.post('/projects', { name: 'Audit', groupId: groups[1].id, managerIds: [ann.id] }),
  ];
  projects.push(...(await admin.all('/projects', { q: 'general' })));
  const delegation = await admin.post('/delegations', { projectId: projects[2].id, toUserId: delegate.id });

  const groupsOf = (id) => groups.filter((group) => group.id === id || group.memberIds.includes(id));
  const tasks = [];
  const draft = fc.record({
    project: index,
    assignee: index,
    hours: fc.integer({ min: -3, max: 3 }),
    status: fc.constantFrom(...TASK_STATUSES),
    byDelegate: fc.boolean(),
  });
  for (const { project, assignee, hours, status, byDelegate } of fc.sample(draft, {
    seed: 7,
    numRuns: 70,
    unbiased: true,
  })) {
    const fields = { projectId: among(projects, project).id, dueAt: new Date(Date.now() + hours * HOUR).toISOString() };
    const creator = byDelegate && fields.projectId === projects[2].id ? delegate : admin;
    const created = await office.assign(among([lead, ann, bob, outsider, ...groups], assignee), fields, creator);
    tasks.push({ ...(await setStatus(admin, created, status)), closedIn: groupsOf(created.assigneeId) });
  }
  await admin.delete(`/delegations/${delegation.id}`);
  groups[1] = await admin.patch(`/groups/${groups[1].id}`, { memberIds: [ann.id, outsider.id] });

  const countsFor = (task) => (isOpen(task.status) ? groupsOf(task.assigneeId) : task.closedIn);
  const isTheirs = (person, task) => [person, ...groupsOf(person.id)].some(({ id }) => id === task.assigneeId);
  function sees(person, task) {
    const project = projects.find(({ id }) => id === task.projectId);
    return (
      person === admin ||
      isTheirs(person, task) ||
      task.createdBy === person.id ||
      project.managerIds.includes(person.id) ||
      groupsOf(person.id).some(({ id }) => id === project.groupId) ||
      countsFor(task).some((group) => group.leadId === person.id)
    );
  }
  const people = [admin, lead, ann, bob, outsider, chief, delegate];
  return { office, people, groups, projects, tasks, sees, isTheirs, countsFor };
}

test('every list, page and count agrees with a plain model of who sees what', async (t) => {
  const { office, people, groups, projects, tasks, sees, isTheirs, countsFor } = await randomOffice(t);
  const filters = fc.record(
    {
      mine: fc.constant(true),
      overdue: fc.constant(true),
      groupId: fc.constantFrom(...groups.map(({ id }) => id)),
      projectId: fc.constantFrom(...projects.map(({ id }) => id)),
      status: fc.subarray(TASK_STATUSES, { minLength: 1 }),
    },
    { requiredKeys: [] },
  );
  const some = fc
    .tuple(filters, fc.subarray(['mine', 'overdue', 'groupId', 'projectId', 'status']))
    .map(([all, kept]) => Object.fromEntries(Object.entries(all).filter(([name]) => kept.includes(name))));

  async function agrees(person, query) {
    const { mine, overdue, groupId, projectId, status = TASK_STATUSES } = query;
    const matching = tasks
      .filter((task) => sees(person, task) && (!mine || isTheirs(person, task)))
      .filter((task) => (!overdue || isOverdue(task)) && (!projectId || task.projectId === projectId))
      .filter((task) => !groupId || countsFor(task).some(({ id }) => id === groupId));
    const keyOf = (task) => `${task.dueAt} ${task.id}`;
    const expected = matching
      .filter((task) => status.includes(task.status))
      .map(keyOf)
      .sort();
    if (!status.some(isOpen)) expected.reverse();
    assert.deepEqual((await person.all('/tasks', { ...query, limit: 7 })).map(keyOf), expected);

    const counts = TASK_STATUSES.map((each) => [each, matching.filter((task) => task.status === each).length]);
    assert.deepEqual(await person.get('/tasks/counts', query), Object.fromEntries(counts));
  }
  await fc.assert(fc.asyncProperty(fc.constantFrom(...people), some, agrees), { seed: 7, numRuns: 100 });

  for (const person of people) {
    for (const task of tasks.slice(0, 15)) {
      assert.equal(await person.status('GET', `/tasks/${task.id}`), sees(person, task) ? 200 : 404);
    }
  }
  const stranger = await office.addWorkspace('Stranger');
  for (const query of [{}, { projectId: projects[0].id }, { groupId: groups[0].id }]) {
    assert.deepEqual(await stranger.all('/tasks', query), []);
  }
});
