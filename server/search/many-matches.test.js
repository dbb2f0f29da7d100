import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertDocuments } from '../documents/documents.js';
import { openOffice } from '../testing/office.js';
import { search } from '../testing/searching.js';
import { indexDetails, indexText } from './indexing.js';
import { prepareText } from './prepare-text.js';

test('a page that the titles fill is the one that ranking every match gives, and so are those after it', async (t) => {
  const { admin, context } = await openOffice(t);
  await context.db.write(async (trx) => {
    for (let n = 0; n < 2100; n++) {
      const [id, title] = [`paper${n}`, `${n % 40 === 0 ? 'Tide' : 'Paper'} ${'x '.repeat(n % 7)}`];
      await insertDocuments(trx, admin, [{ fields: { id, folderId: admin.rootFolderId, title } }]);
      await indexDetails(trx, id);
      await indexText(trx, id, prepareText([n === 0 ? 'tide '.repeat(9) : 'tide tidy '.repeat(n % 3)]));
    }
  });

  for (const q of ['tide', 'ti']) {
    let cursor = '';
    for (let page = 0; page < 4; page++) {
      const [quick, whole] = [await search(admin, q, { cursor }), await search(admin, q, { cursor, facets: true })];
      assert.deepEqual([quick.items, quick.nextCursor], [whole.items, whole.nextCursor]);
      assert.deepEqual([quick.total, quick.totalIsExact, whole.total, whole.totalIsExact], [1000, false, 1418, true]);
      cursor = quick.nextCursor;
    }
  }
});
