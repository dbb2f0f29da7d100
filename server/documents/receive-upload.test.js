import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { LIMITS } from '../../domain/limits.js';
import { filesBelow } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { seededRuns } from '../testing/property-runs.js';
import { until } from '../testing/until.js';

const CONTENT = 'First line\r\n--edg\r\n-- nearly a boundary\r\n';
const partHead = (disposition) => `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
const formStart = ({ rootFolderId }) =>
  `${partHead('name="folderId"')}${rootFolderId}\r\n${partHead('name="file"; filename="a.txt"')}`;
const wholeForm = (person) => `${formStart(person)}${CONTENT}\r\n${partHead('name="title"')}Lease\r\n--edge--\r\n`;

function startUpload({ url, token }, moreHeaders) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const upload = request(`${url}/api/v1/documents`, { method: 'POST', headers: { ...headers, ...moreHeaders } });
  const replied = once(upload, 'response').then(async ([reply]) => ({
    status: reply.statusCode,
    ...(await json(reply)),
  }));
  return { upload, replied };
}

async function sendInTwo(person, form, cut) {
  const { upload, replied } = startUpload(person);
  upload.write(form.slice(0, cut));
  await sleep(1);
  upload.end(form.slice(cut));
  return replied;
}

const assertNoScratch = ({ DATA_DIR }) =>
  until('scratch files to go', async () => (await filesBelow(DATA_DIR, 'incoming')).length === 0);

test('a form gives the same document wherever the network parts it', { timeout: 120_000 }, async (t) => {
  const { admin } = await openOffice(t, { env: { EXTRACT_TEXT: 'false' } });
  const form = wholeForm(admin);
  for (let cut = 1; cut < form.length; cut++) {
    const { status, title, sizeBytes } = await sendInTwo(admin, form, cut);
    assert.deepEqual([status, title, sizeBytes], [201, 'Lease', CONTENT.length], `parted at ${cut}`);
  }
});

test('a form that ends before its last boundary is refused and stores nothing', { timeout: 120_000 }, async (t) => {
  const { admin, env } = await openOffice(t);
  const form = wholeForm(admin);
  for (let length = 0; length < form.length - '\r\n'.length; length++) {
    assert.equal((await sendInTwo(admin, form.slice(0, length), length)).status, 400, `ended at ${length}`);
  }
  await assertNoScratch(env);
  assert.deepEqual([await admin.all('/documents'), await filesBelow(env.DATA_DIR, 'files')], [[], []]);
});

test('a garbled form gets an answer that is no failure of the server', { timeout: 120_000 }, async (t) => {
  const { admin, env } = await openOffice(t, { env: { EXTRACT_TEXT: 'false' } });
  const form = wholeForm(admin);
  const piece = fc.constantFrom(
    ...['', '\r\n', '\n', '"', ';', '\0', '--edge', '\r\n--edge\r\n', '\r\n--edge--', "; filename*=none''%ff"],
    ...['text/plain; charset=none', 'application/json', 'application/octet-stream'].map(
      (type) => `\r\nContent-Type: ${type}`,
    ),
    ...['name="__proto__"', 'name="tags"', 'name="file"; filename=""'].map((name) => `\r\n${partHead(name)}`),
  );
  const lineEnds = [...form.matchAll(/\r/g)].map(({ index }) => index);
  const place = fc.oneof(fc.nat(form.length), fc.constantFrom(...lineEnds));
  const edits = fc.array(fc.tuple(place, fc.constantFrom(0, 0, 1, 9), piece), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(edits, fc.nat(form.length), async (changes, cut) => {
    const garbled = changes.reduce(
      (text, [at, removed, added]) => text.slice(0, at) + added + text.slice(at + removed),
      form,
    );
    assert.ok((await sendInTwo(admin, garbled, cut)).status < 500);
  });
  await fc.assert(property, { ...seededRuns(8, 300), timeout: 5000, endOnFailure: true });
  await assertNoScratch(env);
});

test(
  'a file of many gigabytes is refused at the limit, without waiting for the rest',
  { timeout: 60_000 },
  async (t) => {
    const { admin, env } = await openOffice(t);
    const { upload, replied } = startUpload(admin, { 'content-length': 100 * LIMITS.uploadBytes });
    upload.on('error', () => {}).write(formStart(admin));
    upload.write(Buffer.alloc(LIMITS.uploadBytes + 100, 'a'));
    assert.equal((await replied).code, 'file_too_large');
    await assertNoScratch(env);
  },
);
