// Plays a random history through the real API, and keeps its own plain record of what happened.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY, HOUR, dayOf, endOfDay, shiftDay } from '../../../domain/calendar.js';
import { TASK_STATUSES, isOpen } from '../../../domain/tasks.js';
import { addPerson, addWorkspace } from '../../testing/people.js';

// All but Kathmandu and Kiritimati change their clocks in the weeks after START, Santiago at midnight.
export const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const START = Date.parse('2027-03-08T10:00Z');

const pick = (items, number) => items[number % items.length];
const times = async (count, make) => {
  const made = [];
  while (made.length < count) made.push(await make(made.length));
  return made;
};

let histories = 0;

export async function startHistory(office, timeZone) {
  office.setTime(START);
  const name = `H${histories++}`;
  const admin = await addWorkspace(office, `${name} Admin`, timeZone);
  const people = await times(4, (index) => addPerson(office, admin.workspaceId, `${name} Person ${index}`, []));
  const memberships = [[0, 1], [1, 2], []];
  const groups = await times(3, (index) =>
    admin.group(
      `Group ${index}`,
      memberships[index].map((at) => people[at]),
    ),
  );
  const projects = await times(2, (index) =>
    admin.post('/projects', { name: `Project ${index}`, groupId: groups[index].id, managerIds: [admin.id] }),
  );
  const steps = [2, 1].map((durationDays, index) => ({
    name: `Step ${index}`,
    durationDays,
    defaultAssignee: { principalType: 'group', principalId: groups[index].id },
  }));
  const process = await admin.post('/processes', { name: 'Process', steps });
  const documents = await times(4, (index) => admin.document(`Binder ${index}`, { lendable: true }));
  return {
    office,
    admin,
    people,
    present: [...people],
    groups,
    projects,
    process,
    documents,
    timeZone,
    tasks: [],
    loans: [],
  };
}

const groupIdsOf = ({ groups }, userId) =>
  groups.filter((group) => group.memberIds.includes(userId)).map((group) => group.id);

export const groupIdsNow = (world, { assigneeType, assigneeId }) =>
  assigneeType === 'group' ? [assigneeId] : groupIdsOf(world, assigneeId);

/** The reply, or nothing if the rules refuse the request. */
async function attempt(person, method, path, body = {}) {
  const reply = await person.send(method, path, body);
  assert.ok(reply.status < 300 || [403, 404, 409].includes(reply.status), `${method} ${path}: ${reply.bytes}`);
  return reply.status < 300 ? reply.body : undefined;
}

/** Notes a task as the API now shows it: new, or changed by `actorId`. */
function note(world, { id, projectId, stepId, status, assigneeType, assigneeId, ...shown }, actorId) {
  const [now, dueAt] = [Date.now(), Date.parse(shown.dueAt)];
  let task = world.tasks.find((known) => known.id === id);
  if (!task)
    world.tasks.push((task = { id, projectId, stepId, status, dueAt, createdAt: now, completedAt: null, edits: [] }));
  const before = { ...task };
  Object.assign(task, { status, dueAt, assigneeType, assigneeId });
  if (assigneeId !== before.assigneeId) task.assignedAt = now;
  if (dueAt > before.dueAt && now > before.dueAt) task.edits.push({ figure: 'dueMoved', at: now });
  if (status === before.status) return;
  if (status === 'cancelled' && isOpen(before.status) && now > before.dueAt)
    task.edits.push({ figure: 'cancelledOverdue', at: now });
  if (!isOpen(before.status))
    task.edits.push({ figure: status === 'cancelled' ? 'cancelledDone' : 'reopened', at: now });
  task.completedAt = status === 'done' ? now : null;
  task.claimedBy = status === 'done' && groupIdsOf(world, actorId).includes(assigneeId) ? actorId : null;
  task.groupIdsWhenClosed = groupIdsNow(world, task);
}

/** Also notes what the server did by itself: a next step's task, or a task handed over. */
async function noteAll(world, actorId) {
  for (const task of await world.admin.all('/tasks')) note(world, task, actorId);
}

async function edit(world, number, changes, person = world.admin) {
  const task = pick(world.tasks, number);
  if (task && (await attempt(person, 'PATCH', `/tasks/${task.id}`, changes))) await noteAll(world, person.id);
}

function assigneeOf({ present, groups }, number) {
  const assignee = pick([...present, ...present, ...groups], number);
  return { assigneeType: assignee.token ? 'user' : 'group', assigneeId: assignee.id };
}

function dueAtOf({ timeZone }, number) {
  const midnight = endOfDay(dayOf(Date.now(), timeZone), timeZone);
  return new Date(
    pick([Date.now() + HOUR, midnight - 1, midnight, midnight + 2 * DAY, midnight + 9 * DAY], number),
  ).toISOString();
}

async function actOnLoan(world, loan, action, person = world.admin) {
  const reply = loan && (await attempt(person, 'POST', `/loans/${loan.id}/${action}`));
  if (!reply) return;
  if (action === 'approve') {
    const [startAt, dueAt] = [reply.startAt, reply.dueAt].map(Date.parse);
    Object.assign(loan, { isApproved: true, startAt, dueAt, groupIds: groupIdsOf(world, loan.borrowerId) });
  } else if (action === 'return') loan.returnedAt = Date.now();
  else loan.isApproved = false;
}

/** Each is `[weight, step(world, a, b, c)]`, where the three numbers choose among whatever there is by then. */
const STEPS = {
  create: [
    8,
    async (world, a, b, c) => {
      const step = c % 3 === 0 ? { processId: world.process.id, stepId: world.process.steps[0].id } : {};
      const fields = {
        projectId: pick(world.projects, c).id,
        title: 'Task',
        dueAt: dueAtOf(world, b),
        ...assigneeOf(world, a),
      };
      note(world, await world.admin.post('/tasks', { ...fields, ...step }));
    },
  ],
  complete: [
    7,
    (world, a, b) => {
      const task = pick(world.tasks, a);
      const able = world.present.filter(({ id }) => [id, ...groupIdsOf(world, id)].includes(task?.assigneeId));
      return edit(world, a, { status: 'done' }, pick([...able, ...able, world.admin], b));
    },
  ],
  setStatus: [5, (world, a, b) => edit(world, a, { status: pick(TASK_STATUSES, b) })],
  reassign: [3, (world, a, b) => edit(world, a, assigneeOf(world, b))],
  moveDueDate: [3, (world, a, b) => edit(world, a, { dueAt: dueAtOf(world, b) })],
  wait: [8, ({ office }, a) => office.setTime(Date.now() + pick([HOUR, 7 * HOUR, DAY, 3 * DAY, 8 * DAY, 20 * DAY], a))],
  waitForMidnight: [
    2,
    ({ office, timeZone }, a) => office.setTime(endOfDay(dayOf(Date.now(), timeZone), timeZone) - (a % 2)),
  ],
  setClockBack: [1, ({ office }, a) => office.setTime(Date.now() - pick([HOUR, 30 * HOUR], a))],
  changeTimeZone: [
    1,
    async (world, a) => {
      world.timeZone = pick(ZONES, a);
      await world.admin.patch('/workspace', { timeZone: world.timeZone });
    },
  ],
  moveBetweenGroups: [
    3,
    async (world, a, b) => {
      const group = pick(world.groups, a);
      group.memberIds = world.present.filter((_, index) => (b >> index) & 1).map((person) => person.id);
      await world.admin.patch(`/groups/${group.id}`, { memberIds: group.memberIds });
    },
  ],
  deleteUser: [
    1,
    async (world, a) => {
      if (world.present.length <= 2) return;
      const [person] = world.present.splice(a % world.present.length, 1);
      await world.admin.delete(`/users/${person.id}`);
      for (const group of world.groups) group.memberIds = group.memberIds.filter((id) => id !== person.id);
      await noteAll(world, world.admin.id);
      for (const loan of world.loans) {
        if ((await world.admin.get(`/loans/${loan.id}`)).status === 'withdrawn') loan.isApproved = false;
      }
    },
  ],
  borrow: [
    4,
    async (world, a, b, c) => {
      const [person, documentId] = [pick(world.present, a), pick(world.documents, b).id];
      const startDate = shiftDay(dayOf(Date.now(), world.timeZone), pick([0, 0, 0, 2], c));
      const reply = await attempt(person, 'POST', '/loans', { documentId, startDate, days: pick([1, 3, 7], c) });
      if (!reply) return;
      world.loans.push({ id: reply.id, documentId, borrowerId: person.id, returnedAt: null });
      if (c % 5 > 0) await actOnLoan(world, world.loans.at(-1), 'approve');
    },
  ],
  actOnLoan: [
    4,
    (world, a, b) =>
      actOnLoan(
        world,
        pick(
          world.loans.filter((loan) => loan.returnedAt === null && loan.isApproved !== false),
          a,
        ),
        pick(['return', 'return', 'return', 'approve', 'reject'], b),
      ),
  ],
};

const names = Object.entries(STEPS).flatMap(([name, [weight]]) => Array(weight).fill(name));
const choice = fc.noBias(fc.nat(999));

export const anyHistory = fc.array(fc.tuple(fc.noBias(fc.constantFrom(...names)), choice, choice, choice), {
  minLength: 120,
  maxLength: 120,
});

export async function play(world, history) {
  for (const [name, ...choices] of history) await STEPS[name][1](world, ...choices);
}
