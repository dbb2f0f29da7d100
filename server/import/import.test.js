import assert from 'node:assert/strict';
import { mkdir, symlink, truncate, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { docx, zip } from '../samples/files.js';
import { filesBelow, scratchFolder } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { fileForm, grant } from '../testing/person.js';
import { ewms } from '../testing/processes.js';

async function writeDrive(t, files) {
  const drive = await scratchFolder(t);
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(drive, path)), { recursive: true });
    await writeFile(join(drive, path), content);
  }
  return drive;
}

test('a drive comes in beside a running server, with its tree and dates, and only once', async (t) => {
  const office = await openOffice(t);
  const owner = await office.addPerson('Owner');
  const notes = Array.from({ length: 45 }, (_, n) => [`Notes/${n}.txt`, `note ${n % 3}`]);
  const drive = await writeDrive(t, {
    ...Object.fromEntries(notes),
    'Договоры/2026/Lease.DOCX': docx('The warehouse lease'),
    'Договоры/~$Lease.docx': 'lock',
    'Photos.zip': zip({ 'a.txt': 'a' }),
    'Huge.pdf': '%PDF-1.4',
  });
  await truncate(join(drive, 'Huge.pdf'), LIMITS.uploadBytes + 1);
  await symlink(drive, join(drive, 'Loop'));
  await utimes(join(drive, 'Договоры/2026/Lease.DOCX'), new Date(), new Date('2026-02-03T10:00Z'));
  const run = async () =>
    (await ewms(['import', drive, '--owner', 'OWNER@example.com', '--into', 'Archive/Drive'], office.env)).stdout;

  const first = await run();
  assert.match(first, /46 added, 0 updated, 0 unchanged, 4 skipped/);
  for (const line of [/Huge.pdf.*50 MB/, /Photos.zip.*not a PDF/, /Loop.*link/, /~\$Lease.*temporary/])
    assert.match(first, line);
  const lease = await owner.extracted((await owner.get('/search', { q: 'lease' })).items[0]);
  assert.deepEqual(
    lease.path.slice(1).map((folder) => folder.name),
    ['Archive', 'Drive', 'Договоры', '2026'],
  );
  assert.deepEqual(
    [lease.ownerId, lease.updatedAt, lease.textExcerpt.trim()],
    [owner.id, '2026-02-03T10:00:00.000Z', 'The warehouse lease'],
  );

  await owner.patch(`/documents/${lease.id}`, { title: 'Renamed', folderId: owner.rootFolderId });
  await writeFile(join(drive, 'Notes/0.txt'), 'rewritten');
  assert.match(await run(), /0 added, 1 updated, 45 unchanged/);
  assert.equal((await owner.get('/search', { q: '' })).total, 46);
  assert.deepEqual(await filesBelow(office.env.DATA_DIR, 'incoming'), []);
});

test('an import writes only where its owner may', async (t) => {
  const office = await openOffice(t);
  const owner = await office.addPerson('Owner');
  await office.admin.folder('Board', { acl: [grant('user', owner)] });
  const drive = await writeDrive(t, { 'a.txt': 'a', 'Sub/b.txt': 'b' });
  const { stdout } = await ewms(['import', drive, '--owner', owner.email, '--into', 'board'], office.env);
  assert.match(stdout, /may not write there[^]*0 added/);
  assert.match((await ewms(['import', drive, '--owner', 'nobody@example.com'], office.env)).stderr, /No active user/);
});

test('small texts are found as soon as an import ends, but not one that it had to skip', async (t) => {
  const office = await openOffice(t, { env: { EXTRACT_TEXT: 'false' } });
  const owner = await office.addPerson('Owner');
  const notes = Array.from({ length: 450 }, (_, n) => [`${n}.txt`, n === 0 ? 'aardvark' : `buffalo ${n}`]);
  const drive = await writeDrive(t, Object.fromEntries(notes));
  const run = async () => (await ewms(['import', drive, '--owner', owner.email], office.env)).stdout;
  const search = (q) => office.admin.get('/search', { q });
  await run();
  assert.equal((await search('buffalo')).total, 449);

  const [{ id }] = (await search('aardvark')).items;
  await office.admin.patch(`/documents/${id}`, { acl: [grant('user', office.admin)] });
  await office.admin.post(`/documents/${id}/files`, fileForm('0.txt', 'still waiting to be read'));
  for (const name of ['0.txt', '1.txt']) await writeFile(join(drive, name), 'caribou');
  assert.match(await run(), /1 updated, 448 unchanged, 1 skipped/);
  assert.deepEqual(
    (await search('caribou')).items.map((hit) => hit.title),
    ['1'],
  );
});
