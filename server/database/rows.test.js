import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openOffice } from '../testing/office.js';
import { insertRows, isOneOf } from './rows.js';

test('a list matches exactly its values, whatever characters they hold', async (t) => {
  const { db } = (await openOffice(t)).context;
  const texts = ['a', 'b', 'a,b', '"a"', '{a}', 'NULL', '\\', ' a', ''];
  const rows = texts.map((text) => ({ text }));
  await db.write(async (trx) => {
    await sql`create table "samples" ("text" text)`.execute(trx);
    await insertRows(trx, 'samples', rows);
  });
  const among = (values) => db.read.selectFrom('samples').selectAll().where(isOneOf('text', values)).execute();
  for (const text of texts) assert.deepEqual(await among([text, 'absent']), [{ text }]);
});
