// What the two tests that open every screen, in the browser and under the phone presets, have in common.
const DAY = 24 * 60 * 60_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const today = inDays(0).slice(0, 10);

const QUERIES = {
  '/search': '?q=contract',
  '/reports/records': `?scope=me&from=${today}&to=${today}&figure=assigned`,
};

/** A route file's path, from its name under mobile/app, such as `./(app)/tasks/[id]/index.js`. */
export const pathOf = (file) => file.replace(/^\.|\/\([a-z]+\)|(\/index)?\.js$/g, '') || '/';

/** Where to open a route so that it shows `records`. */
export const addressOf = (path, records) =>
  path.replace(/(\w+)\/\[id\]/g, (_, kind) => `${kind}/${records[kind].id}`) + (QUERIES[path] ?? '');

/** One record of each kind, by the path segment that comes before its id. */
export async function addRecords({ admin }) {
  const groups = await admin.post('/groups', { name: 'Finance', memberIds: [admin.id], leadId: admin.id });
  const projects = await admin.post('/projects', { name: 'Audit', groupId: groups.id, managerIds: [admin.id] });
  const documents = await admin.submit('Contract.txt', 'Rules for procurement', {
    lendable: true,
    tags: ['legal papers'],
  });
  const step = { name: 'Draft', durationDays: 2, defaultAssignee: { principalType: 'group', principalId: groups.id } };
  const task = { projectId: projects.id, title: 'Check', assigneeType: 'user', assigneeId: admin.id, dueAt: inDays(1) };
  const meeting = { title: 'Review', startAt: inDays(1), endAt: inDays(1.1), groupIds: [groups.id] };
  const goal = { scopeType: 'group', scopeId: groups.id, metric: 'tasks_done', target: 5 };
  return {
    users: admin,
    borrowers: admin,
    groups,
    projects,
    documents,
    folders: await admin.folder('Contracts'),
    roles: await admin.post('/roles', { name: 'Auditor', perms: ['reports.view'] }),
    processes: await admin.post('/processes', { name: 'Approval', steps: [step] }),
    tasks: await admin.post('/tasks', { ...task, documentIds: [documents.id] }),
    loans: await admin.post('/loans', { documentId: documents.id, startDate: today, days: 7 }),
    meetings: await admin.post('/meetings', { ...meeting, documentIds: [documents.id] }),
    goals: await admin.post('/goals', { ...goal, periodStart: today, periodEnd: inDays(9).slice(0, 10) }),
  };
}
