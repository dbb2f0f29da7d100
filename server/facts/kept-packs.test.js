import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../domain/calendar.js';
import { newId } from '../database/ids.js';
import { openOffice } from '../testing/office.js';
import { NO_END } from './blocks.js';
import { assignCodes } from './codes.js';
import { loadKeptPack, narrowPack } from './kept-packs.js';
import { LoanReader, packLoan } from './loan-packing.js';
import { loadPacks, replaceFacts } from './packs.js';

const LOANS = 4000;
const ALWAYS = { start: 0, end: 200 * DAY };

function loansIn(pack, { start, end } = ALWAYS) {
  const loans = [];
  for (const loan = new LoanReader(pack); loan.next();) {
    if (loan.returnedAt >= start && loan.startAt < end) loans.push([loan.record, loan.startAt, loan.returnedAt]);
  }
  return loans.sort(([one], [other]) => one - other);
}

/** A scope with enough open loans for several runs. `write` takes `{ record, day, days }`, or only a record to remove. */
async function openScope(t) {
  const { db } = (await openOffice(t)).context;
  const scopeId = newId();
  const { codeOf } = await db.write((trx) => assignCodes(trx, [scopeId]));

  function factOf({ record, day, days }) {
    const [startAt, returnedAt] = [day * DAY, (day + days) * DAY];
    const fact = packLoan({ record, person: 1, document: 1, startAt, dueAt: startAt, returnedAt });
    return { record, scopes: [codeOf(scopeId)], startAt, endAt: Math.min(returnedAt, NO_END), fact };
  }
  function write(loans) {
    const [records, facts] = [loans.map(({ record }) => record), loans.filter(({ days }) => days).map(factOf)];
    return db.write((trx) => replaceFacts(trx, 'loanFacts', records, facts));
  }
  await write(Array.from({ length: LOANS }, (_, index) => ({ record: index + 1, day: 50, days: Infinity })));
  return {
    db,
    write,
    kept: (reach = ALWAYS) => db.snapshot((trx) => loadKeptPack(trx, 'loanFacts', scopeId, reach)),
    stored: async (reach = ALWAYS) => (await loadPacks(db.read, 'loanFacts', [scopeId], reach))(scopeId),
  };
}

test('a kept pack holds what is stored, however many changes came between two reads', async (t) => {
  const { write, kept, stored } = await openScope(t);
  // Most fall to one share, so that it often has more changes than it can name.
  const record = fc.oneof(
    fc.nat(62).map((count) => 1 + 64 * count),
    fc.integer({ min: 1, max: LOANS + 100 }),
  );
  const loan = fc.record({ record, day: fc.nat(90), days: fc.constantFrom(0, 1, 40, Infinity) });
  const transaction = fc.uniqueArray(loan, {
    minLength: 1,
    maxLength: 100,
    size: 'max',
    selector: (one) => one.record,
  });
  const reach = fc.tuple(fc.nat(120), fc.nat(60)).map(([day, days]) => ({ start: day * DAY, end: (day + days) * DAY }));

  await fc.assert(
    fc.asyncProperty(fc.array(transaction, { maxLength: 12 }), reach, async (transactions, within) => {
      for (const loans of transactions) await write(loans);
      assert.deepEqual(loansIn(await kept()), loansIn(await stored()));
      const expected = loansIn(await stored(within));
      assert.deepEqual(loansIn(await kept(within), within), expected);
      assert.deepEqual(loansIn(narrowPack(await kept(), within), within), expected);
    }),
    { seed: 7, numRuns: 60, endOnFailure: true },
  );
});

test('a change replaces only the runs that it touches, and one too large to name replaces all', async (t) => {
  const { write, kept, stored } = await openScope(t);
  const before = await kept();
  await write([{ record: 1, day: 50, days: 3 }]);
  const after = await kept();
  assert.deepEqual(
    after.map((run) => before.includes(run)),
    [false, false, true, true],
  );

  await write(Array.from({ length: 150 }, (_, index) => ({ record: index + 2 })));
  assert.deepEqual(
    (await kept()).map((run) => after.includes(run)),
    [true, false, false, false],
  );
  assert.deepEqual(loansIn(await kept()), loansIn(await stored()));
});

test('no change is missed where the names of recent ones are cut short', async (t) => {
  const { write, kept, stored } = await openScope(t);
  await kept();
  for (let length = 80; length < 90; length++) {
    await write(Array.from({ length }, (_, index) => ({ record: 982 + index, day: length, days: Infinity })));
    assert.deepEqual(loansIn(await kept()), loansIn(await stored()));
  }
});

test('a database that is put back under a running server is read again', async (t) => {
  const { db, write, kept } = await openScope(t);
  const readAll = (table) => db.read.selectFrom(table).selectAll().execute();
  const versions = await readAll('factVersions');
  await write([{ record: LOANS + 2, day: 50, days: Infinity }]);
  assert.equal(loansIn(await kept()).length, LOANS + 1);
  await db.write(async (trx) => {
    await trx.deleteFrom('loanFacts').where('record', '>', LOANS).execute();
    await trx.deleteFrom('factVersions').execute();
    await trx.insertInto('factVersions').values(versions).execute();
  });
  assert.equal(loansIn(await kept()).length, LOANS);
});
