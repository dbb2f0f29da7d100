// Renders every route in app/ against a real server, so that a new screen cannot go untried on a phone.
import { screen, waitFor } from '@testing-library/react-native';
import { appRoutes, currentPath, renderApp, signInAs } from '../../testing/app';
import { openOffice } from '../../testing/office';
import { queryClient } from '../api/queryClient';
import { signOut } from '../auth/session';
import { i18n } from '../i18n';

const DAY = 24 * 60 * 60_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const today = inDays(0).slice(0, 10);

const files = appRoutes()
  .keys()
  .filter((file) => !/_layout|\+not-found/.test(file));
const pathOf = (file) => file.replace(/^\.|\/\([a-z]+\)|(\/index)?\.js$/g, '') || '/';
const pathsIn = (group) => files.filter((file) => file.includes(group)).map(pathOf);

const QUERIES = {
  '/search': '?q=contract',
  '/reports/records': `?scope=me&from=${today}&to=${today}&figure=assigned`,
};

let office;
let records;
let missingTexts;

/** One record of each kind, by the path segment that comes before its id. */
async function addRecords({ admin }) {
  const groups = await admin.post('/groups', { name: 'Finance', memberIds: [admin.id], leadId: admin.id });
  const projects = await admin.post('/projects', { name: 'Audit', groupId: groups.id, managerIds: [admin.id] });
  const documents = await admin.submit('Contract.txt', 'Rules for procurement', { lendable: true, tags: ['legal'] });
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

async function expectToRender(path) {
  const location = path.replace(/(\w+)\/\[id\]/g, (_, kind) => `${kind}/${records[kind].id}`);
  await renderApp(location + (QUERIES[path] ?? ''));
  await screen.findAllByRole('heading');
  await waitFor(() => expect(queryClient.isFetching() + screen.queryAllByLabelText('Loading').length).toBe(0));

  expect(currentPath().split('?')[0]).toBe(location);
  expect(screen.queryByText(/^(Something went wrong|Could not load this|Not available|Page not found)/)).toBeNull();
  expect(missingTexts).toEqual([]);
}

beforeAll(async () => {
  office = await openOffice();
  records = await addRecords(office);
  Object.assign(i18n.options, {
    saveMissing: true,
    missingKeyHandler: (_, namespace, key) => missingTexts.push(`${namespace}:${key}`),
  });
});

beforeEach(() => {
  missingTexts = [];
});

describe('signed in', () => {
  beforeAll(() => signInAs(office.admin));
  afterAll(signOut);
  test.each(pathsIn('(app)'))('%s', expectToRender);
});

describe('signed out', () => {
  test.each(pathsIn('(auth)'))('%s', expectToRender);
});
