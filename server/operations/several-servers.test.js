import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { docx } from '../samples/files.js';
import { filesBelow, openInstall, scratchFolder } from '../testing/install.js';
import { PASSWORD, signUp } from '../testing/people.js';
import { Person, grant } from '../testing/person.js';
import { startPostgres } from '../testing/postgres-server.js';
import { ewms } from '../testing/processes.js';
import { hasS3, startS3 } from '../testing/s3-server.js';
import { until } from '../testing/until.js';

const skip = !(process.env.TEST_DATABASE_URL && hasS3) && 'runs in the PostgreSQL suite, given SeaweedFS';

async function invite(admin, email) {
  const { token } = await admin.post('/invites', { email });
  const { accessToken, user } = await admin.post('/invites/accept', { token, displayName: email, password: PASSWORD });
  return new Person(admin.url, { id: user.id, email, token: accessToken });
}

/** Two servers that start at the same moment on an empty database, each with a disk of its own. */
async function startPair(t, env, options) {
  const install = await openInstall(t, options);
  const folders = [await scratchFolder(t), await scratchFolder(t)];
  const servers = await Promise.all(folders.map((DATA_DIR) => install.serve({ ...env, DATA_DIR })));
  return { servers, folders };
}

describe('servers that share PostgreSQL and a bucket', { skip }, () => {
  let s3;
  before(async () => (s3 = await startS3()));
  after(() => s3.close());

  test('a SQLite install moves there whole, but not from under a running server', async (t) => {
    const old = await openInstall(t, { postgresUrl: '' });
    const server = await old.serve();
    const admin = await signUp(server.url);
    const member = await invite(admin, 'member@example.com');
    const [inner, outer] = [await admin.folder('Inner'), await admin.folder('Outer', { acl: [] })];
    await admin.patch(`/folders/${inner.id}`, { parentId: outer.id });
    const document = await admin.upload('Аренда.docx', docx('The warehouse lease'), { folderId: inner.id });
    const [project] = await admin.all('/projects');
    const dueAt = new Date(Date.now() + 60_000).toISOString();
    const task = await admin.post('/tasks', {
      projectId: project.id,
      title: 'Sign',
      assigneeType: 'user',
      assigneeId: admin.id,
      dueAt,
    });
    await admin.patch(`/tasks/${task.id}`, { status: 'done' });
    const period = { scope: 'workspace', from: '2020-01-01', to: dueAt.slice(0, 10), interval: 'month' };
    const report = await admin.get('/reports', period);

    const target = await openInstall(t);
    const env = { ...target.env, ...s3.env, DATA_DIR: old.env.DATA_DIR };
    assert.match((await ewms(['move-to-postgres'], env)).stderr, /Stop the server first/);
    await server.stop();
    const { stdout, stderr } = await ewms(['move-to-postgres'], env);
    assert.match(stdout, /Moved and verified/, stderr);

    const moved = await target.serve(s3.env);
    assert.deepEqual(await admin.at(moved).get(`/documents/${document.id}`), document);
    assert.deepEqual((await admin.at(moved).get('/reports', period)).tasks, report.tasks);
    assert.equal(
      (await admin.at(moved).send('GET', `/documents/${document.id}/files/1`)).bytes.length,
      document.sizeBytes,
    );
    const found = async (person) => (await person.at(moved).get('/search', { q: 'warehouse' })).total;
    assert.deepEqual([await found(admin), await found(member)], [1, 0]);
    assert.match((await ewms(['move-to-postgres'], env)).stderr, /already holds a workspace/);
  });

  test('files, permissions, search, sessions and the sign-in limit agree at once', async (t) => {
    const { servers, folders } = await startPair(t, s3.env);
    const admin = await signUp(servers[0].url);
    const member = (await invite(admin, 'member@example.com')).at(servers[1]);
    const folder = await admin.folder('Board', { acl: [] });
    const { id } = await admin.upload('Plan.txt', 'the merger', { folderId: folder.id });
    const hits = async () => (await member.get('/search', { q: 'merger' })).total;
    assert.equal(await hits(), 0);
    await admin.patch(`/folders/${folder.id}`, { acl: [grant('user', member)] });
    assert.equal(await hits(), 1);
    assert.equal(String((await member.send('GET', `/documents/${id}/files/1`)).bytes), 'the merger');
    for (const disk of folders) assert.deepEqual(await filesBelow(disk), []);

    const signIn = (n, password) =>
      member.at(servers[n % 2]).status('POST', '/auth/signin', { email: member.email, password });
    await Promise.all(Array.from({ length: 10 }, (_, n) => signIn(n, 'not the password')));
    assert.equal(await signIn(1, PASSWORD), 429);
    await member.at(servers[0]).post('/auth/signout');
    assert.equal(await member.status('GET', '/me'), 401);
  });

  test("a reminder goes out once, and a killed server's extraction is taken over", async (t) => {
    const { servers } = await startPair(t, s3.env);
    const admin = await signUp(servers[0].url);
    const member = (await invite(admin, 'member@example.com')).at(servers[1]);
    const [startAt, endAt] = [62, 120].map((seconds) => new Date(Date.now() + seconds * 1000).toISOString());
    await admin.post('/meetings', { title: 'Weekly', startAt, endAt, participantIds: [member.id], reminderMinutes: 1 });
    const reminders = async () => (await member.all('/notifications')).filter(({ kind }) => kind === 'meeting');
    await until('the reminder', async () => (await reminders()).length > 0);

    const documents = await Promise.all(
      Array.from({ length: 10 }, (_, n) => admin.submit(`${n}.docx`, docx(`handover ${n}`))),
    );
    await servers[0].stop('SIGKILL');
    for (const document of documents) assert.equal((await member.extracted(document)).textStatus, 'ready');
    assert.equal((await reminders()).length, 1);
  });

  test('a database restart gives 503 and then recovery, with no lost write', async (t) => {
    const postgres = await startPostgres();
    const { servers } = await startPair(t, s3.env, { postgresUrl: postgres.url });
    t.after(postgres.close);
    const admin = await signUp(servers[0].url);
    const statuses = new Map();
    const write = async () => {
      const title = `Record ${statuses.size}`;
      statuses.set(title, await admin.status('POST', '/documents', { folderId: admin.rootFolderId, title }));
      return statuses.get(title);
    };
    await write();
    await admin.get('/search', { q: 'record' });
    const crashed = postgres.crash();
    await until('the outage', async () => (await write()) === 503);
    await crashed;
    assert.equal(await admin.status('GET', '/health'), 503);
    await postgres.start();
    await until('recovery', async () => (await write()) === 201);

    assert.deepEqual([...new Set(statuses.values())].sort(), [201, 503]);
    for (const server of servers) {
      const titles = (await admin.at(server).all('/search', { q: 'record' })).map((hit) => hit.title);
      for (const [title, status] of statuses) assert.ok(status === 503 || titles.includes(title), title);
    }
  });
});
