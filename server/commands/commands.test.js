import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { openInstall } from '../testing/install.js';
import { signUp } from '../testing/people.js';
import { ewms } from '../testing/processes.js';

test('a taken port, a bad setting and a mistyped DATA_DIR each get one line', async (t) => {
  const install = await openInstall(t);
  const { port } = new URL((await install.serve()).url);
  const CASES = [
    ['serve', { PORT: port }, /is taken/],
    ['demo', { PORT: port }, /is taken/],
    ['serve', { TRUST_PROXY: 'true' }, /TRUST_PROXY is wrong/],
    ['serve', { PORT: 'eighty' }, /PORT is wrong/],
    ['serve', { S3_BUCKET: 'documents' }, /also needs S3_ENDPOINT/],
    ['check', { DATABASE_URL: '', DATA_DIR: join(install.env.DATA_DIR, 'typo') }, /no EWMS database/],
  ];
  for (const [command, env, explanation] of CASES) {
    const { exitCode, stderr } = await ewms([command], { ...install.env, ...env });
    assert.match(stderr, explanation);
    assert.deepEqual([exitCode, stderr.trim().split('\n').length], [1, 1]);
  }
});

test('an Administrator who is locked out gets a link from the command line', async (t) => {
  const install = await openInstall(t);
  const admin = await signUp((await install.serve()).url);
  const [, token] = /token=(\S+)/.exec((await ewms(['reset-password', admin.email], install.env)).stdout);
  assert.equal(
    (await admin.post('/auth/reset-password', { token, password: 'a quiet harbour morning' })).user.id,
    admin.id,
  );
});

test('an import refuses a folder that holds DATA_DIR, unless that is hidden and so left out', async (t) => {
  const install = await openInstall(t, { postgresUrl: '' });
  const drive = install.env.DATA_DIR;
  for (const [name, isRefused] of Object.entries({ '.ewms': false, ewms: true })) {
    const env = { ...install.env, DATA_DIR: join(drive, name) };
    const admin = await signUp((await install.serve(env)).url);
    await admin.submit('Private.txt', 'private', { acl: [] });
    const { exitCode, stderr } = await ewms(['import', drive, '--owner', admin.email], env);
    assert.deepEqual([exitCode, /holds DATA_DIR/.test(stderr)], [Number(isRefused), isRefused]);
    assert.deepEqual(await admin.all('/folders'), []);
  }
});
