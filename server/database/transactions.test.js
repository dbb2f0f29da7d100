import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openOffice } from '../testing/office.js';

async function openSamples(t) {
  const { db } = (await openOffice(t)).context;
  await db.write((trx) => sql`create table "samples" ("size" integer check ("size" >= 0))`.execute(trx));
  return db;
}

const add = (trx, size) => trx.insertInto('samples').values({ size }).execute();
const sizesIn = async (db) =>
  (await db.selectFrom('samples').select('size').orderBy('size').execute()).map(({ size }) => size);

test('a statement that fails undoes its whole write and gives its own cause, wherever it stands', async (t) => {
  const db = await openSamples(t);
  for (const faulty of [0, 1, 20, 39]) {
    for (const finish of [() => {}, sizesIn]) {
      const writing = db.write(async (trx) => {
        for (let size = 0; size < 40; size++) await add(trx, size === faulty ? -1 : size);
        return finish(trx);
      });
      await assert.rejects(writing, /check constraint/i);
    }
  }
  await db.write((trx) => add(trx, 7));
  assert.deepEqual(await sizesIn(db.read), [7]);
});

test('a write reads what it has just written, and leaves nothing if it then gives up', async (t) => {
  const db = await openSamples(t);
  let ended;
  const writing = db.write(async (trx) => {
    ended = trx;
    await add(trx, 1);
    throw new Error(`It found ${await sizesIn(trx)}`);
  });
  await assert.rejects(writing, /It found 1/);
  await assert.rejects(add(ended, 2));
  assert.deepEqual(await sizesIn(db.read), []);
});

test('writes that race for one row all count', async (t) => {
  const db = await openSamples(t);
  await db.write((trx) => add(trx, 0));
  async function grow(trx) {
    const [size] = await sizesIn(trx);
    await trx
      .updateTable('samples')
      .set({ size: size + 1 })
      .execute();
  }
  await Promise.all(Array.from({ length: 25 }, () => db.write(grow)));
  assert.deepEqual(await sizesIn(db.read), [25]);
});

test('of many reads at once, each gets its own answer and a faulty one fails alone', async (t) => {
  const db = await openSamples(t);
  const texts = Array.from({ length: 50 }, (_, index) => (index % 7 === 3 ? undefined : `text ${index}`));
  const echo = (text) => (text ? sql`select cast(${text} as text) as "text"` : sql`select * from "absent"`);
  const answers = await Promise.allSettled(texts.map((text) => echo(text).execute(db.read)));
  assert.deepEqual(
    answers.map(({ value }) => value?.rows[0].text),
    texts,
  );
});
