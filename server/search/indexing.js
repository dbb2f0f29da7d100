// Keeps the index in step with the documents, inside the transaction that changes them.
import { createHash } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once.js';
import { NOTHING_HELD, entryOf, saveEntry } from './entries.js';
import { engineOf } from './index/engine.js';
import { DETAILS, FREQUENCIES, SEQUENCES, SLOTS } from './index/layout.js';
import { countTerms, detailsRow, vocabularyOf } from './index/rows.js';
import { analyseText } from './text/terms.js';

const CHARACTERS_PER_STEP = 50_000;
const WORDS_PER_STEP = 5000;
const TEXTS_PER_STEP = 5;

export const detailsHashOf = ({ title, fileName, tags, description }) =>
  createHash('sha1')
    .update(JSON.stringify([title, fileName, tags, description]))
    .digest('base64url');

const selectDetails = compiledOnce(
  (_, { documentId }) =>
    sql`select "title", "fileName", "tags", "description" from "documents" where "id" = ${documentId}`,
);

const insertPart = compiledOnce((trx, part) => trx.insertInto('searchTexts').values(part));

// SQLite works on the server's own thread, so a long text goes in by steps, with other requests served in between.
async function insertInSteps(trx, table, number, rows) {
  let step = [];
  let characters = 0;
  for (const [slot, tokens] of rows) {
    if (characters > CHARACTERS_PER_STEP) {
      await engineOf(trx).insert(trx, table, step);
      await yieldToRequests();
      [step, characters] = [[], 0];
    }
    if (tokens) step.push([number * SLOTS + slot, tokens]);
    characters += tokens.length;
  }
  if (step.length > 0) await engineOf(trx).insert(trx, table, step);
}

async function addWords(trx, words) {
  for (let start = 0; start < words.length; start += WORDS_PER_STEP) {
    if (start > 0) await yieldToRequests();
    await engineOf(trx).addWords(trx, words.slice(start, start + WORDS_PER_STEP));
  }
}

async function removeText(trx, { documentId, number }) {
  for (const table of [FREQUENCIES, SEQUENCES]) await engineOf(trx).remove(trx, table, number);
  await trx.deleteFrom('searchTexts').where('documentId', '=', documentId).execute();
}

/** Call after any change to a row of `documents`. */
export async function indexDetails(trx, documentId) {
  const [[document], entry] = await Promise.all([selectDetails(trx, { documentId }), entryOf(trx, documentId)]);
  const detailsHash = detailsHashOf(document);
  if (entry.detailsHash === detailsHash) return saveEntry(trx, entry);

  const fields = [[document.title, document.fileName ?? ''], JSON.parse(document.tags), [document.description]].map(
    (values) => values.map(analyseText),
  );
  if (entry.detailsHash !== null) await engineOf(trx).remove(trx, DETAILS, entry.number);
  await insertInSteps(trx, DETAILS, entry.number, fields.map(detailsRow).entries());
  await addWords(trx, vocabularyOf(countTerms(fields.flat())));
  const [[title]] = fields;
  return saveEntry(trx, { ...entry, detailsHash, titleWords: title.parted.length });
}

async function replaceText(trx, documentId, { parts, wordCount, sequences, frequencies }) {
  const entry = await entryOf(trx, documentId);
  if (entry.partCount > 0) await removeText(trx, entry);
  for (const [part, { firstPage, text }] of parts.entries())
    await insertPart(trx, { documentId, part, firstPage, text });
  await insertInSteps(trx, SEQUENCES, entry.number, sequences);
  await insertInSteps(trx, FREQUENCIES, entry.number, frequencies);
  await saveEntry(trx, { ...entry, textWords: wordCount, partCount: parts.length });
}

/** Replaces the texts of documents. Each of `texts` is `[documentId, what prepareText made]`. */
export async function indexTexts(trx, texts) {
  const words = new Set();
  for (const [, { vocabulary }] of texts) for (const word of vocabulary) words.add(word);
  await addWords(trx, [...words]);
  for (const [index, [documentId, prepared]] of texts.entries()) {
    await replaceText(trx, documentId, prepared);
    if ((index + 1) % TEXTS_PER_STEP === 0) await yieldToRequests();
  }
}

export const indexText = (trx, documentId, prepared) => indexTexts(trx, [[documentId, prepared]]);

/** Empties the index of a document, whatever its entry says that it holds. */
export async function clearEntry(trx, documentId, columns = {}) {
  const entry = await entryOf(trx, documentId);
  await engineOf(trx).remove(trx, DETAILS, entry.number);
  await removeText(trx, entry);
  await saveEntry(trx, { ...entry, ...NOTHING_HELD, ...columns });
}

/** Call before deleting the document's row. Its entry stays, nameless, to tell the catalogues that it has gone. */
export const removeFromIndex = (trx, documentId) => clearEntry(trx, documentId, { documentId: null });
