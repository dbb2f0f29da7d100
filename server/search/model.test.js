// The real server against a naive reading of the rules, on random documents and queries.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openOffice } from '../testing/office.js';
import { addText, markedIn, search } from '../testing/searching.js';

// Each inner list is one word with its endings.
const FAMILIES = [
  ['lease', 'leases', 'leasing'],
  ['leave'],
  ['policy', 'policies'],
  ['the'],
  ['of'],
  ['po'],
  ['12'],
  ['120'],
  ['договор', 'договору'],
  ['gasket'],
  ['quarry'],
];
const FIELDS = ['title', 'tag', 'description', 'text'];
const familyOf = (word) => FAMILIES.findIndex((family) => family.includes(word));

const word = fc.constantFrom(...FAMILIES.flat());
const words = (minLength, maxLength) => fc.array(word, { minLength, maxLength });
const document = fc.record({
  title: words(1, 3),
  tags: fc.uniqueArray(words(1, 2), { maxLength: 2, selector: String }),
  description: words(0, 3),
  text: words(0, 8),
});
const piece = fc.record({ words: words(1, 2), isQuoted: fc.boolean(), isExcluded: fc.nat(4).map((n) => n === 0) });
const query = fc.record({ pieces: fc.array(piece, { minLength: 1, maxLength: 3 }), typed: fc.option(fc.nat(6)) });

/** The first field that holds the piece's words in a row, or -1. */
function fieldOf({ title, tags, description, text }, { words: wanted, prefix }) {
  const fits = (found = '', at) =>
    prefix && at === wanted.length - 1
      ? found.startsWith(prefix) || (familyOf(found) === familyOf(prefix) && found !== '' && familyOf(prefix) >= 0)
      : familyOf(found) === familyOf(wanted[at]);
  const holds = (value) => value.some((_, start) => wanted.every((_word, at) => fits(value[start + at], at)));
  return [[title], tags, [description], [text]].findIndex((values) => values.some(holds));
}

function write({ pieces, typed }) {
  const last = pieces.at(-1);
  const isUnfinished = typed !== null && !last.isQuoted && !last.isExcluded;
  // Never cut down to a word's bare stem, which the naive model would not know for that word.
  const prefix = isUnfinished ? last.words.at(-1).slice(0, typed > 2 ? undefined : typed + 1) : undefined;
  const read = pieces.with(-1, { ...last, prefix, words: last.words.with(-1, prefix ?? last.words.at(-1)) });
  const written = read.map(
    ({ words: all, isQuoted, isExcluded }) =>
      (isExcluded ? '-' : '') + (isQuoted ? `"${all.join(' ')}"` : all.join('/')),
  );
  return { q: written.join(' ') + (isUnfinished ? '' : ' '), pieces: read };
}

test('which documents match, in which tier, and what is marked', async (t) => {
  const office = await openOffice(t);
  const documents = new Map();
  for (const model of fc.sample(document, { seed: 6, numRuns: 120 })) {
    const fields = { tags: model.tags.map((tag) => tag.join(' ')), description: model.description.join(' ') };
    documents.set((await addText(office, model.title.join(' '), model.text.join(' '), fields)).id, model);
  }

  const agrees = async ({ q, pieces }) => {
    const wanted = pieces.filter(({ isExcluded }) => !isExcluded);
    const isAllowed = (model) => pieces.every((one) => !one.isExcluded || fieldOf(model, one) < 0);
    const expected = [...documents].flatMap(([id, model]) => {
      const fields = wanted.map((one) => fieldOf(model, one));
      return isAllowed(model) && !fields.includes(-1) ? [[id, FIELDS[Math.max(...fields)] ?? null]] : [];
    });
    const reply = await search(office.admin, q, { limit: 200, asTyped: true });
    if (expected.length === 0) {
      assert.equal(reply.partial, reply.total > 0);
      for (const model of reply.items.map(({ id }) => documents.get(id))) {
        assert.ok(isAllowed(model) && wanted.every((one) => !one.isQuoted || fieldOf(model, one) >= 0));
      }
      return;
    }
    assert.deepEqual(new Map(reply.items.map((hit) => [hit.id, hit.matchedIn])), new Map(expected));
    assert.deepEqual([reply.total, reply.partial], [expected.length, false]);
    const tiers = reply.items.map((hit) => FIELDS.indexOf(hit.matchedIn));
    assert.deepEqual(tiers, tiers.toSorted());
    for (const hit of wanted.length > 0 ? reply.items : []) {
      assert.ok(
        markedIn([...hit.titleParts, ...hit.snippet]).length + hit.matchedTags.length > 0,
        `${q} in ${JSON.stringify(documents.get(hit.id))}`,
      );
    }
  };
  await fc.assert(fc.asyncProperty(query.map(write), agrees), { seed: 7, numRuns: 300 });
});
