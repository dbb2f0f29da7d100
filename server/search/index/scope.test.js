import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { actorOfUser } from '../../accounts/actor.js';
import { newId } from '../../database/ids.js';
import { openOffice } from '../../testing/office.js';
import { grant } from '../../testing/person.js';
import { createDocument } from '../../workflows/add-document.js';
import { indexText } from '../indexing.js';
import { prepareText } from '../prepare-text.js';

test('a reader of few documents among many finds them all, those moved in too, before and after a merge', async (t) => {
  const office = await openOffice(t);
  const { admin, context } = office;
  const reader = await office.addPerson('Reader');
  const [own, other] = [
    await admin.folder('Own', { acl: [grant('user', reader)] }),
    await admin.folder('Other', { acl: [] }),
  ];
  const actor = await actorOfUser(context.db.read, admin.id);
  const documents = Array.from({ length: 3000 }, (_, n) => ({
    id: newId(),
    title: 'Note',
    folderId: n % 60 ? other.id : own.id,
  }));
  await context.db.write(async (trx) => {
    for (const document of documents) {
      await createDocument(trx, actor, document);
      await indexText(trx, document.id, prepareText(['the annual budget']));
    }
  });
  await admin.patch(`/documents/${documents[101].id}`, { folderId: own.id });
  await admin.patch(`/documents/${documents[0].id}`, { folderId: other.id });

  const expected = [...documents.slice(1).filter(({ folderId }) => folderId === own.id), documents[101]]
    .map(({ id }) => id)
    .sort();
  async function assertFindsAll() {
    for (const q of ['note', 'budget ', 'bu', 'budg', '"annual budget"', 'note annual', 'bugdet']) {
      assert.deepEqual((await reader.all('/search', { q })).map(({ id }) => id).sort(), expected, q);
    }
  }
  await assertFindsAll();

  // The first run notes where the index stands, and the second finds it quiet.
  await office.runJobs();
  await office.runJobs();
  await assertFindsAll();
  if (context.db.dialect !== 'sqlite') return;
  const segments = sql`select count(distinct "segid") as "count" from "searchFrequencies_idx"`;
  assert.deepEqual((await segments.execute(context.db.read)).rows, [{ count: 1 }]);
});
