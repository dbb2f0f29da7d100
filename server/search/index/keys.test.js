import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inOrder, packKeys, parseKeys, unpackKeys } from './keys.js';
import { SLOTS } from './layout.js';

const nearLongSteps = fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: -1, max: 1 }));
const key = fc.oneof(
  fc.integer({ min: SLOTS, max: 2000 }),
  fc.integer({ min: SLOTS, max: 2 ** 33 }),
  nearLongSteps.map(([steps, offset]) => steps * 0xffff + offset),
);

test('keys come whole through a reply and a packed list', () => {
  const survives = (keys, limit) => {
    const ordered = keys.toSorted((a, b) => a - b);
    const steps = packKeys(inOrder(parseKeys(Buffer.from(keys.join()))));
    assert.deepEqual([...unpackKeys(steps)], ordered);
    assert.deepEqual([...unpackKeys(steps, limit)], ordered.slice(0, limit));
  };
  fc.assert(fc.property(fc.array(key), fc.nat(12), survives), { seed: 1, numRuns: 300 });
});
