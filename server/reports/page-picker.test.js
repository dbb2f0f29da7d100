import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PagePicker } from './page-picker.js';

test('a page is the records that follow the cursor in order, however many are offered and in whatever order', async () => {
  const keys = fc.array(fc.nat(400), { minLength: 1, maxLength: 4000, size: 'max' });
  const property = fc.asyncProperty(keys, fc.integer({ min: 1, max: 200 }), fc.nat(), async (offered, limit, place) => {
    const ordered = offered.map((key, code) => ({ key, code })).sort((one, other) => one.key - other.key);
    const at = place % ordered.length;
    const picker = new PagePicker(limit, ordered[at]);
    offered.forEach((key, code) => picker.offer(key, code));
    const { items, nextCursor, total } = await picker.page((codes) => codes.map((code) => ({ id: code })));
    assert.deepEqual(
      items,
      ordered.slice(at + 1, at + 1 + limit).map(({ code }) => ({ id: code })),
    );
    assert.deepEqual([total, nextCursor !== null], [offered.length, at + 1 + limit < offered.length]);
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});
