import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { openOffice } from '../testing/office.js';
import { fileForm } from '../testing/person.js';
import { addText, search, titlesFound, titlesOf } from '../testing/searching.js';

const TEXTS = {
  Bill: 'Invoice INV-2024/017 for 1,250.00 is due. Write to anna.berg@example.org about procurement.',
  'Other bill': 'Invoice INV-2024/0170 and INV-2023/017 are paid.',
  Deck: 'Made in Microsoft PowerPoint today, in collabo\uffferation with the well\ufffeknown studio.',
  Notes: 'my onenote pages',
  Japanese: '来週の会議室を予約しました',
  Korean: '계약서를 검토했습니다',
  Thai: 'สัญญาเช่าสำนักงาน',
  Russian: 'Новый договор аренды склада',
  Terms: 'The terms of payment are thirty days.',
  Apart: 'Payment is late, and of course the terms are long.',
  Order: 'Send the purchase order to the warehouse.',
};

const FOUND = [
  ['INV-2024/017', 'Bill'],
  ['inv2024_17 ', 'Bill'],
  ['INV2024017', 'Bill'],
  ['1250', 'Bill'],
  ['anna.berg@example.org', 'Bill'],
  ['berg@exam', 'Bill'],
  ['about-procurem', 'Bill'],
  ['procurem', 'Bill'],
  ['"microsoft powerpoint today"', 'Deck'],
  ['power point', 'Deck'],
  ['collaborate', 'Deck'],
  ['well-known', 'Deck'],
  ['OneNote', 'Notes'],
  ['会議室', 'Japanese'],
  ['계약서', 'Korean'],
  ['เช่า', 'Thai'],
  ['новые договоры', 'Russian'],
  ['« terms of payment »', 'Terms'],
  ['payment -"of course"', 'Terms'],
];

let office;
let admin;
before(async () => {
  office = await openOffice();
  ({ admin } = office);
  for (const [title, text] of Object.entries(TEXTS)) await addText(office, title, text);
});
after(() => office.close());

const outcome = async (q, options) => {
  const reply = await search(admin, q, options);
  return [titlesOf(reply), reply.correctedQuery, reply.partial];
};

for (const [q, title] of FOUND) {
  test(`${q} finds just ${title}`, async () => assert.deepEqual(await outcome(q), [[title], null, false]));
}

test('a space, or leading zeros, end the last word', async () => {
  assert.deepEqual(await titlesFound(admin, 'wareh '), []);
  assert.deepEqual((await titlesFound(admin, 'INV-2024/17')).sort(), ['Bill', 'Other bill']);
});

test('a text that was replaced is no longer found, by a word or by the start of one', async () => {
  const { id } = await admin.upload('Zoo.txt', 'aardvarks and buffaloes');
  await admin.extracted(await admin.post(`/documents/${id}/files`, fileForm('Zoo.txt', 'buffaloes')));
  for (const q of ['aardvarks', 'aardv', 'aa', '"and buffaloes"']) assert.deepEqual(await titlesFound(admin, q), []);
  assert.deepEqual(await titlesFound(admin, 'buffa'), ['Zoo']);
});

test('a misspelling is corrected unless it is quoted, holds a digit or is asked for as typed', async () => {
  assert.deepEqual(await outcome('Purchse wraehose'), [['Order'], 'Purchase warehouse', false]);
  assert.deepEqual(await outcome('арнеды -invoice'), [['Russian'], 'аренды -invoice', false]);
  assert.deepEqual(await outcome('wraehouse', { asTyped: true }), [[], null, false]);
  for (const q of ['"wraehouse"', 'warehouse1', '1205']) assert.deepEqual(await outcome(q), [[], null, false]);
});

test('a question finds the closest documents, in any script, and still keeps to its phrases and exclusions', async () => {
  assert.deepEqual(await outcome('what are our terms of payment for gaskets?'), [['Terms', 'Apart'], null, true]);
  assert.deepEqual(await outcome('payment invoice "thirty days"'), [['Terms'], null, true]);
  assert.deepEqual(await outcome('payment gaskets -thirty'), [['Apart'], null, true]);
  assert.deepEqual(await outcome('誰が会議室を予約したのですか'), [['Japanese'], null, true]);
  assert.deepEqual(await outcome('what is the xylophone'), [[], null, false]);
});

test('within a tier, a whole title, a whole word and words that stand together come first', async () => {
  await addText(office, 'Harbour', 'nothing');
  await addText(office, 'Harbour dues and pilot fees', 'harbour '.repeat(30));
  assert.equal((await titlesFound(admin, 'harbour'))[0], 'Harbour');

  await addText(office, 'Whole', 'one cart among many other unrelated words');
  await addText(office, 'Begun', 'cartridge '.repeat(5));
  assert.deepEqual(await titlesFound(admin, 'cart'), ['Whole', 'Begun']);

  await addText(office, 'Close', 'north quay gate fence');
  await addText(office, 'Far', 'north gate fence quay');
  assert.deepEqual(await titlesFound(admin, 'north quay'), ['Close', 'Far']);
  assert.deepEqual(await titlesFound(admin, 'north quay', { sort: 'newest' }), ['Far', 'Close']);
});

test('synonyms find each other at once, in their own workspace, and not inside quotes', async () => {
  await addText(office, 'Short', 'Raise a PO first.');
  const { id } = await admin.post('/synonyms', { terms: ['PO', 'purchase order', 'po'] });
  assert.deepEqual(await admin.all('/synonyms'), [{ id, terms: ['PO', 'purchase order'] }]);
  assert.deepEqual(await titlesFound(admin, 'po '), ['Short', 'Order']);
  assert.deepEqual(await titlesFound(admin, 'purchase orders'), ['Order', 'Short']);
  assert.deepEqual(await titlesFound(admin, '"PO"'), ['Short']);

  const stranger = await office.addWorkspace('Stranger');
  assert.equal(await stranger.status('DELETE', `/synonyms/${id}`), 404);
  assert.equal(await (await office.addPerson('Member')).status('POST', '/synonyms', { terms: ['a', 'b'] }), 403);
  for (const terms of [['PO'], ['PO', 'pó'], ['PO', '!']]) {
    assert.equal(await admin.status('PATCH', `/synonyms/${id}`, { terms }), 400);
  }
  await admin.patch(`/synonyms/${id}`, { terms: ['PO', 'post office'] });
  assert.deepEqual(await titlesFound(admin, 'po '), ['Short']);
  await admin.delete(`/synonyms/${id}`);
  assert.deepEqual(await admin.all('/synonyms'), []);
});

test('any query up to the limit is answered, and a longer one is refused', async () => {
  const status = (q) => admin.status('GET', `/search?${new URLSearchParams({ q })}`);
  for (const unit of ['🙂', '𠀀', 'a-', 'a ', 'the ', '"of ', '会議', "' OR \\", '\0', 'x', 'aB']) {
    assert.equal(await status(unit.repeat(LIMITS.query / [...unit].length)), 200, unit);
  }
  assert.equal(await status('a'.repeat(LIMITS.query + 1)), 400);
});
