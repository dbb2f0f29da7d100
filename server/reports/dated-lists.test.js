import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../domain/calendar.js';
import { LoanReader, packLoan } from '../facts/loan-packing.js';
import { viewOf } from '../facts/packs.js';
import { LOAN, figuresOfLoan } from '../figures/definitions.js';
import { offerDated } from './dated-lists.js';
import { PagePicker } from './page-picker.js';

const FROM_THE_TOP = { key: -Infinity, code: 0 };
const spanOf = (start, end, now = end) => ({
  start,
  end,
  knownEnd: Math.min(end, now),
  midnights: { timeZone: 'UTC' },
});

// Several share each instant, and one in a hundred is out of order.
const loans = Array.from({ length: 7500 }, (_, index) => {
  const startAt = ((index >> 3) + (index % 100 === 0 ? 0 : 20)) * DAY;
  return { record: index + 1, person: 1, document: 1, startAt, dueAt: startAt, returnedAt: startAt };
});
const RUN_STARTS = [0, 1000, 2000, 3000, 4000, 5000, 6000, 7000, 7499];
const pack = RUN_STARTS.map((start, run) =>
  viewOf(Buffer.concat(loans.slice(start, RUN_STARTS[run + 1]).map(packLoan))),
);

function offer(picker, views, span) {
  for (const loan = new LoanReader(views); loan.next();) {
    if (figuresOfLoan(loan, span) & LOAN.borrowed) picker.offer(-loan.startAt, loan.record);
  }
}

test('a dated list has the page and the total of a plain pass, in periods that are over or still running', async () => {
  const pageOf = (picker) => picker.page((codes) => codes.map((id) => ({ id })));
  const instant = fc.nat(1000).map((days) => days * DAY);
  const cursor = fc.option(fc.record({ key: instant.map((at) => -at), code: fc.nat(7500) }), { nil: FROM_THE_TOP });

  await fc.assert(
    fc.asyncProperty(
      instant,
      instant,
      fc.option(instant, { nil: undefined, freq: 2 }),
      cursor,
      fc.integer({ min: 1, max: 200 }),
      async (start, length, now, after, limit) => {
        const span = spanOf(start, start + length, now);
        const [picker, plain] = [new PagePicker(limit, after), new PagePicker(limit, after)];
        offerDated({ picker, pack, span }, 'borrowed', offer);
        offer(plain, pack, span);
        assert.deepEqual(await pageOf(picker), await pageOf(plain));
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

test('a later request reads only the runs of its page and of the ends of its period', () => {
  const list = () => ({
    picker: new PagePicker(3, FROM_THE_TOP),
    pack,
    span: spanOf(200 * DAY, 1000 * DAY),
  });
  offerDated(list(), 'borrowed', offer);
  const firstRecords = [];
  offerDated(list(), 'borrowed', (picker, views, span) => {
    const loan = new LoanReader(views);
    loan.next();
    firstRecords.push(loan.record);
    offer(picker, views, span);
  });
  assert.deepEqual(firstRecords, [7500, 7001, 1001]);
});
