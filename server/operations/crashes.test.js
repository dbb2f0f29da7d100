import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { HOUR } from '../../domain/calendar.js';
import { readConfig } from '../config.js';
import { withContext } from '../context.js';
import { looseFileSweep } from '../documents/loose-files.js';
import { docx } from '../samples/files.js';
import { filesBelow, openInstall } from '../testing/install.js';
import { PASSWORD, signUp } from '../testing/people.js';
import { fileForm } from '../testing/person.js';
import { until } from '../testing/until.js';
import { checkInstall } from './check-install.js';

const KILLS = Number(process.env.TEST_KILLS ?? 4);
const WRITERS = 3;

/** Uploads, renames and adds versions until the server dies, noting each change that it acknowledged. */
async function writeUntilKilled(admin, name, acknowledged) {
  try {
    for (let n = 0; ; n++) {
      const word = `${name}n${n}`;
      const first = n % 2 ? docx(`first ${word}`) : Buffer.from(`first ${word} ${'filler '.repeat(2000)}`);
      const { id } = await admin.submit('Upload', first);
      const entry = { id, word, files: [first] };
      acknowledged.push(entry);
      entry.title = (await admin.patch(`/documents/${id}`, { title: `Renamed ${n}` })).title;
      const second = Buffer.from(`second ${word}`);
      await admin.post(`/documents/${id}/files`, fileForm('Next.txt', second));
      entry.files.push(second);
      await sleep(20);
    }
  } catch (error) {
    // Only a lost connection is expected; a refusal is a failed assertion.
    if (error instanceof assert.AssertionError) throw error;
  }
}

test(`${KILLS} kills lose nothing acknowledged, and leave no half record, stray file or gap in the index`, async (t) => {
  const install = await openInstall(t);
  let server = await install.serve();
  let admin = await signUp(server.url);
  const acknowledged = [];
  for (const [round, life] of fc
    .sample(fc.integer({ min: 0, max: 1000 }), { seed: 6, numRuns: KILLS, unbiased: true })
    .entries()) {
    const writers = Array.from({ length: WRITERS }, (_, writer) =>
      writeUntilKilled(admin, `r${round}w${writer}`, acknowledged),
    );
    const earlier = acknowledged.length;
    await until('a first upload', () => acknowledged.length > earlier);
    await sleep(life);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    server = await install.serve();
    admin = admin.at(server);
    admin.token = (await admin.post('/auth/signin', { email: admin.email, password: PASSWORD })).accessToken;
  }

  for (const { id, word, title, files } of acknowledged) {
    const document = await admin.extracted({ id });
    assert.deepEqual([document.textStatus, document.title], ['ready', title ?? document.title]);
    for (const [index, bytes] of files.entries()) {
      assert.ok((await admin.send('GET', `/documents/${id}/files/${index + 1}`)).bytes.equals(bytes));
    }
    const { items } = await admin.get('/search', { q: `"${document.version === 1 ? 'first' : 'second'} ${word}"` });
    assert.deepEqual(
      items.map((hit) => hit.id),
      [id],
    );
  }
  t.diagnostic(`${acknowledged.length} acknowledged documents`);

  await server.stop();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + HOUR });
  const { fileCount, faults } = await withContext(readConfig(install.env), async (context) => {
    await looseFileSweep.run(context);
    return checkInstall(context);
  });
  assert.deepEqual(faults, []);
  assert.equal((await filesBelow(install.env.DATA_DIR, 'files')).length, fileCount);
  assert.deepEqual(await filesBelow(install.env.DATA_DIR, 'incoming'), []);
});
