import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { filesBelow, openInstall } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { signUp } from '../testing/people.js';
import { fileForm } from '../testing/person.js';
import { serve } from '../testing/processes.js';
import { until } from '../testing/until.js';

test('SIGTERM lets an upload in flight finish, even if it comes twice', async (t) => {
  const install = await openInstall(t);
  const server = await install.serve();
  const admin = await signUp(server.url);
  const form = new Response(fileForm('Slow.txt', 'slow '.repeat(100_000), { folderId: admin.rootFolderId }));
  const bytes = Buffer.from(await form.arrayBuffer());
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': form.headers.get('content-type') };
  const upload = request(`${server.url}/api/v1/documents`, { method: 'POST', headers });
  upload.write(bytes.subarray(0, 100_000));
  await until('the upload to begin', async () => (await filesBelow(install.env.DATA_DIR, 'incoming')).length > 0);

  const stopped = server.stop('SIGTERM');
  await until('the listener to close', () =>
    admin.status('GET', '/health').then(
      (status) => status === 503,
      () => true,
    ),
  );
  process.kill(server.pid, 'SIGTERM');
  const [reply] = await once(upload.end(bytes.subarray(100_000)), 'response');
  const { id } = JSON.parse(await text(reply));
  assert.deepEqual([reply.statusCode, await stopped], [201, 0]);
  assert.equal((await admin.at(await install.serve()).extracted({ id })).textStatus, 'ready');
});

test('an upload is acknowledged only once its bytes and its name are synced, and not if a sync fails', async (t) => {
  const { admin, env } = await openOffice(t, { env: { LOG_LEVEL: 'silent' } });
  const synced = new Set();
  const sync = t.mock.method(fs, 'fsync', async (descriptor, done) => {
    await sleep(100);
    synced.add(fs.fstatSync(descriptor).ino);
    done();
  });
  await admin.submit('Kept.txt', 'kept');
  const acknowledged = new Set(synced);
  const [file] = await filesBelow(env.DATA_DIR, 'files');
  for (const path of [file, dirname(file), dirname(dirname(file))])
    assert.ok(acknowledged.has((await stat(path)).ino), path);

  sync.mock.mockImplementation((_, done) => done(Object.assign(new Error('No room'), { code: 'ENOSPC' })));
  assert.equal(
    await admin.refusal('POST', '/documents', fileForm('Lost.txt', 'lost', { folderId: admin.rootFolderId })),
    'disk_full',
  );
  assert.equal((await admin.all('/documents')).length, 1);
});

test('a full disk gives a clear error, stores nothing, and is forgotten once there is room', async (t) => {
  const { env } = await openInstall(t, { postgresUrl: '' });
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', env.DATA_DIR]).status !== 0) {
    return t.skip('this user cannot mount a small disk');
  }
  const server = await serve(env);
  try {
    const admin = await signUp(server.url);
    const upload = (content) =>
      admin.send('POST', '/documents', fileForm('a.txt', content, { folderId: admin.rootFolderId }));
    const tooMuch = await upload('word '.repeat(6_000_000));
    assert.deepEqual([tooMuch.status, tooMuch.body.code], [507, 'disk_full']);
    assert.deepEqual(await filesBelow(env.DATA_DIR, 'incoming'), []);

    const filler = join(env.DATA_DIR, 'filler');
    await assert.rejects(writeFile(filler, Buffer.alloc(2 ** 24)), { code: 'ENOSPC' });
    assert.equal(
      await admin.refusal('POST', '/folders', { parentId: admin.rootFolderId, name: 'No room' }),
      'disk_full',
    );
    await rm(filler);
    assert.equal((await upload('fits')).status, 201);
    assert.deepEqual([(await admin.all('/documents')).length, await admin.all('/folders')], [1, []]);
  } finally {
    await server.stop('SIGKILL');
    spawnSync('umount', ['--lazy', env.DATA_DIR]);
  }
});
