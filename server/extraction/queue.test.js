import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../testing/office.js';
import { fileForm } from '../testing/person.js';
import { startReadingDocuments } from '../workflows/read-documents.js';
import { LEASE, claimJobs, finishJobs } from './queue.js';

const NOW = Date.parse('2027-03-01T09:00:00Z');

async function officeWithOneJob(t, options) {
  const office = await openOffice(t, { env: { EXTRACT_TEXT: 'false' }, ...options });
  const { db } = office.context;
  const document = await office.admin.submit('Memo.txt', 'aardvark');
  const finish = async (reader, jobs) => [...(await db.write((trx) => finishJobs(trx, reader, jobs)))];
  const claim = (reader) => db.write((trx) => claimJobs(trx, 'text', reader));
  return { office, db, document, claim, finish };
}

async function whileReading({ context }, work) {
  const stop = startReadingDocuments({ ...context, config: { ...context.config, EXTRACT_TEXT: true } });
  return work().finally(stop);
}

test('a job is taken over once its lease lapses, and only the new reader finishes it', async (t) => {
  const { office, document, claim, finish } = await officeWithOneJob(t, { at: NOW });
  const held = await claim('first');
  assert.deepEqual(await claim('second'), []);
  office.setTime(NOW + LEASE + 1);
  const takenOver = await claim('second');
  assert.deepEqual([await finish('first', held), await finish('second', takenOver)], [[], [document.id]]);
});

test('the reading of an old version is dropped when a new one arrives meanwhile', async (t) => {
  const { office, document, claim, finish } = await officeWithOneJob(t);
  const held = await claim('reader');
  await office.admin.post(`/documents/${document.id}/files`, fileForm('Memo.txt', 'buffalo'));
  assert.deepEqual(await finish('reader', held), []);
  assert.equal((await claim('reader'))[0].version, 2);
});

test('a lost file in a run of small texts fails alone', async (t) => {
  const { office, db, document } = await officeWithOneJob(t);
  const [lost, last] = [await office.admin.submit('Lost.txt', 'lost'), await office.admin.submit('Last.txt', 'zebra')];
  const version = db.read.selectFrom('documentVersions').select('storageKey').where('documentId', '=', lost.id);
  await office.context.storage.remove((await version.executeTakeFirst()).storageKey);
  const read = await whileReading(office, () => Promise.all([document, lost, last].map(office.admin.extracted)));
  assert.deepEqual(
    read.map(({ textProblem, textExcerpt }) => textProblem ?? textExcerpt),
    ['aardvark', 'server_error', 'zebra'],
  );
});

test('a restart on SQLite resumes a held job without waiting for its lease', async (t) => {
  const { office, db, document } = await officeWithOneJob(t, { postgresUrl: '' });
  await db.write((trx) =>
    trx.updateTable('extractionJobs').set({ leasedBy: 'killed', leaseUntil: Number.MAX_SAFE_INTEGER }).execute(),
  );
  assert.equal((await whileReading(office, () => office.admin.extracted(document))).textExcerpt, 'aardvark');
});
