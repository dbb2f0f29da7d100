import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdf } from '../samples/files.js';
import { openOffice } from '../testing/office.js';
import { ewms } from '../testing/processes.js';
import { search, titlesFound } from '../testing/searching.js';
import { indexFaults } from './index-faults.js';
import { engineOf } from './index/engine.js';
import { FREQUENCIES, SLOTS } from './index/layout.js';
import { indexDetails } from './indexing.js';

test('the check finds each kind of damage, and `ewms reindex` mends it beside a running server', async (t) => {
  const { admin, context, env } = await openOffice(t);
  const manual = await admin.upload('Manual.pdf', await pdf(['Introduction', '', 'Replace the gasket']));
  const [renamed, unlisted] = [await admin.document('Old name'), await admin.document('Deed')];
  assert.deepEqual(await indexFaults(context.db), []);

  await context.db.write(async (trx) => {
    const entries = trx.selectFrom('searchEntries').select('number');
    const { number } = await entries.where('documentId', '=', manual.id).executeTakeFirst();
    await engineOf(trx).remove(trx, FREQUENCIES, number);
    await engineOf(trx).insert(trx, FREQUENCIES, [[999 * SLOTS, 'stray']]);
    await trx.updateTable('documents').set({ title: 'Charter' }).where('id', '=', renamed.id).execute();
    await trx.deleteFrom('searchEntries').where('documentId', '=', unlisted.id).execute();
  });
  const faults = await indexFaults(context.db);
  assert.equal(faults.length, 4);
  for (const { id } of [manual, renamed, unlisted]) assert.ok(faults.some((fault) => fault.includes(id)));
  assert.deepEqual(await titlesFound(admin, 'gasket'), []);

  assert.match((await ewms(['reindex'], env)).stdout, /Documents: 3/);
  assert.deepEqual(await indexFaults(context.db), []);
  assert.equal((await search(admin, 'gasket')).items[0].page, 3);
  assert.deepEqual([await titlesFound(admin, 'charter'), await titlesFound(admin, 'deed')], [['Charter'], ['Deed']]);
});

test('a write that commits after a later one is still seen', { skip: !process.env.TEST_DATABASE_URL }, async (t) => {
  const { admin, context } = await openOffice(t);
  const slow = await admin.document('Draft');
  const { promise: mayCommit, resolve: commit } = deferred();
  const { promise: hasWritten, resolve: written } = deferred();
  const writing = context.db.write(async (trx) => {
    await trx.updateTable('documents').set({ title: 'Overture', tags: '["late"]' }).where('id', '=', slow.id).execute();
    await indexDetails(trx, slow.id);
    written();
    await mayCommit;
  });
  await hasWritten;
  await admin.document('Prompt');
  assert.deepEqual([await titlesFound(admin, 'promtp'), await titlesFound(admin, 'overture')], [['Prompt'], []]);
  commit();
  await writing;
  assert.deepEqual(await titlesFound(admin, 'overtrue', { tag: 'late' }), ['Overture']);
});

function deferred() {
  let resolve;
  return { promise: new Promise((done) => (resolve = done)), resolve };
}
