import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { insertDocuments } from '../../documents/documents.js';
import { openOffice } from '../../testing/office.js';
import { search } from '../../testing/searching.js';
import { indexDetails, indexText } from '../indexing.js';
import { prepareText } from '../prepare-text.js';

const USUAL = { title: 'Harbour', text: 'harbour tideway' };
const words = fc.subarray(['harbour', 'tideway', 'quay'], { minLength: 1 }).map((some) => some.join(' '));
const change = fc.record({ n: fc.integer({ min: 790, max: 810 }), title: words, text: words });

test('the kept list of a common word follows every change, however many come between two searches', async (t) => {
  const { admin, context } = await openOffice(t);
  const documents = new Map();
  const save = (changes) =>
    context.db.write(async (trx) => {
      for (const { n, title, text } of changes) {
        const id = `paper${n}`;
        const renamed = await trx
          .updateTable('documents')
          .set({ title })
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst();
        if (!renamed) await insertDocuments(trx, admin, [{ fields: { id, folderId: admin.rootFolderId, title } }]);
        await indexDetails(trx, id);
        await indexText(trx, id, prepareText([text]));
        documents.set(id, `${title.toLowerCase()} ${text}`);
      }
    });
  await save(Array.from({ length: 800 }, (_, n) => ({ n, ...USUAL })));

  for (const changes of fc.sample(fc.array(change, { minLength: 1, maxLength: 6 }), { seed: 2, numRuns: 25 })) {
    await save(changes);
    for (const q of ['harbour ', 'tid', 'tidew']) {
      const expected = [...documents.values()].filter((all) => all.includes(q.trim())).length;
      assert.equal((await search(admin, q, { limit: 1 })).total, expected, q);
    }
    const { items } = await search(admin, 'quay harbour ', { limit: 200 });
    const expected = [...documents].filter(([, all]) => /quay/.test(all) && /harbour/.test(all)).map(([id]) => id);
    if (expected.length > 0) assert.deepEqual(items.map(({ id }) => id).sort(), expected.sort());
  }
});
