// Each fixture is the backup of a released format, with the replies that its release gave, and beside it a dump of the
// same office on PostgreSQL. All must open for ever.
import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import pg from 'pg';
import { readConfig } from '../config.js';
import { checkInstall } from '../operations/check-install.js';
import { copyInstall } from '../operations/copy-install.js';
import { startServer } from '../start-server.js';
import { openInstall, scratchFolder } from '../testing/install.js';
import { Person } from '../testing/person.js';

const FIXTURES = new URL('fixtures/', import.meta.url);

/** `actual` without the fields that later releases have added. */
function asFarAs(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => asFarAs(expected?.[index], item));
  if (!expected || !actual || typeof actual !== 'object') return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, asFarAs(expected[key], actual[key])]));
}

async function restoreDump(url, name) {
  const client = new pg.Client(url);
  await client.connect();
  const dump = gunzipSync(await readFile(new URL(`${name}.sql.gz`, FIXTURES)));
  await client.query(String(dump)).finally(() => client.end());
}

for (const name of (await readdir(FIXTURES)).filter((file) => file.endsWith('.zip')).map((file) => parse(file).name)) {
  test(`${name} opens whole`, async (t) => {
    const backup = await scratchFolder(t);
    for (const [path, bytes] of Object.entries(unzipSync(await readFile(new URL(`${name}.zip`, FIXTURES))))) {
      await mkdir(dirname(join(backup, path)), { recursive: true });
      await writeFile(join(backup, path), bytes);
    }
    const { env } = await openInstall(t);
    await copyInstall({ DATA_DIR: backup }, { DATA_DIR: env.DATA_DIR });
    if (env.DATABASE_URL) await restoreDump(env.DATABASE_URL, name);
    const { at, signIn, replies } = JSON.parse(await readFile(join(backup, 'replies.json')));
    t.mock.timers.enable({ apis: ['Date'], now: new Date(at) });

    const server = await startServer(readConfig(env), { checkReplies: true });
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
