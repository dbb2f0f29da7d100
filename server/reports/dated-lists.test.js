import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { offerDated } from './dated-lists.js';
import { PagePicker } from './page-picker.js';

const BLOCK_LENGTH = 100;
const FROM_THE_TOP = { key: -Infinity, code: 0 };
const midnights = { timeZone: 'UTC' };

/** Blocks of instants, the latest first. Each may reach back into the blocks before it, as tasks' creation does. */
const packOf = (blocks) =>
  blocks
    .map((ages, block) =>
      ages.map((age, index) => ({ at: (block + 2) * BLOCK_LENGTH - age, code: block * 1e3 + index })),
    )
    .toReversed();

function offer(picker, pack, span) {
  for (const { at, code } of pack.flat()) if (at >= span.start && at < span.knownEnd) picker.offer(-at, code);
}

const pageOf = (picker) => picker.page((codes) => codes.map((id) => ({ id })));

test('a dated list has the page and the total of a plain pass, in every period that its blocks are used for', async () => {
  const blocks = fc.array(fc.array(fc.nat(1.5 * BLOCK_LENGTH), { maxLength: 30, size: 'max' }), { maxLength: 10 });
  const instant = fc.nat(13 * BLOCK_LENGTH);
  const requests = fc.array(fc.tuple(instant, instant, fc.integer({ min: 1, max: 20 }), fc.option(instant)));
  const property = fc.asyncProperty(blocks.map(packOf), requests, async (pack, asked) => {
    for (const [start, length, limit, afterAt] of asked) {
      const span = { start, knownEnd: start + length, midnights };
      const after = afterAt === null ? FROM_THE_TOP : { key: -afterAt, code: 0 };
      const [dated, plain] = [new PagePicker(limit, after), new PagePicker(limit, after)];
      offerDated(dated, pack, span, 'completed', offer);
      offer(plain, pack, span);
      assert.deepEqual(await pageOf(dated), await pageOf(plain));
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 300 });
});

test('a later request reads only the blocks of its page and of the ends of its period', () => {
  const pack = packOf(Array.from({ length: 20 }, () => [1, 20, 40, 60, 80]));
  const span = { start: 1.5 * BLOCK_LENGTH, knownEnd: 30 * BLOCK_LENGTH, midnights };
  offerDated(new PagePicker(3, FROM_THE_TOP), pack, span, 'completed', offer);

  const read = [];
  offerDated(new PagePicker(3, FROM_THE_TOP), pack, span, 'completed', (picker, [block]) => {
    read.push(pack.indexOf(block));
    offer(picker, [block], span);
  });
  assert.deepEqual(read, [0, 19]);
});
