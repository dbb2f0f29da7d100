// Each fixture is the backup of a released format, with the replies that its release gave. All must open for ever.
import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { readConfig } from '../config.js';
import { checkInstall } from '../operations/check-install.js';
import { copyInstall } from '../operations/copy-install.js';
import { startServer } from '../start-server.js';
import { scratchFolder } from '../testing/install.js';
import { Person } from '../testing/person.js';

const FIXTURES = new URL('fixtures/', import.meta.url);

/** `actual` without the fields that later releases have added. */
function asFarAs(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => asFarAs(expected?.[index], item));
  if (!expected || !actual || typeof actual !== 'object') return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, asFarAs(expected[key], actual[key])]));
}

for (const name of await readdir(FIXTURES)) {
  test(`${name} opens whole`, async (t) => {
    const [backup, DATA_DIR] = [await scratchFolder(t), await scratchFolder(t)];
    for (const [path, bytes] of Object.entries(unzipSync(await readFile(new URL(name, FIXTURES))))) {
      await mkdir(dirname(join(backup, path)), { recursive: true });
      await writeFile(join(backup, path), bytes);
    }
    const { at, signIn, replies } = JSON.parse(await readFile(join(backup, 'replies.json')));
    t.mock.timers.enable({ apis: ['Date'], now: new Date(at) });

    await copyInstall({ DATA_DIR: backup }, { DATA_DIR });
    const server = await startServer(readConfig({ DATA_DIR, PORT: '0' }), { checkReplies: true });
    try {
      assert.deepEqual((await checkInstall(server.context)).faults, []);
      assert.equal(await new Person(server.url).status('POST', '/auth/signin', signIn), 200);
      for (const { token, path, body } of replies) {
        assert.deepEqual(asFarAs(body, await new Person(server.url, { token }).get(path)), body, path);
      }
    } finally {
      await server.close();
    }
  });
}
