// Keeps the index in step with the documents, inside the transaction that changes them.
import { createHash } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { engineOf } from './index/engine.js';
import { DETAILS, FREQUENCIES, SEQUENCES, SLOTS } from './index/layout.js';
import { countTerms, detailsRow, vocabularyOf } from './index/rows.js';
import { analyseText } from './text/terms.js';

const CHARACTERS_PER_STEP = 50_000;
const WORDS_PER_STEP = 5000;
const TEXTS_PER_STEP = 10;

export const detailsHashOf = ({ title, fileName, tags, description }) =>
  createHash('sha1')
    .update(JSON.stringify([title, fileName, tags, description]))
    .digest('base64url');

// No upsert and no RETURNING: either makes FTS5 write out all that the transaction has added so far.
async function entryOf(trx, documentId) {
  const entry = sql`select "number", "detailsHash", "partCount" from "searchEntries" where "documentId" = ${documentId}`;
  const [existing] = (await entry.execute(trx)).rows;
  if (existing) return existing;
  const home = sql`(select f."aclId" from "documents" d join "folders" f on f."id" = d."folderId"
    where d."id" = ${documentId})`;
  const number = await engineOf(trx).newNumber(trx, home);
  await sql`insert into "searchEntries" ("number", "documentId", "home", "stamp")
    values (${number}, ${documentId}, ${home}, 0)`.execute(trx);
  return (await entry.execute(trx)).rows[0];
}

/** Ends every change. The new stamp is what tells the catalogues of it. */
const updateEntry = (trx, documentId, columns) =>
  trx
    .updateTable('searchEntries')
    .set({ ...columns, stamp: engineOf(trx).nextStamp })
    .where('documentId', '=', documentId)
    .execute();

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

async function removeText(trx, documentId, number) {
  for (const table of [FREQUENCIES, SEQUENCES]) await engineOf(trx).remove(trx, table, number);
  await trx.deleteFrom('searchTexts').where('documentId', '=', documentId).execute();
}

/** Call after any change to a row of `documents`. */
export async function indexDetails(trx, documentId) {
  const { rows } = await sql`
    select "title", "fileName", "tags", "description" from "documents" where "id" = ${documentId}`.execute(trx);
  const [document] = rows;
  const entry = await entryOf(trx, documentId);
  const detailsHash = detailsHashOf(document);
  if (entry.detailsHash === detailsHash) return updateEntry(trx, documentId, {});

  const fields = [[document.title, document.fileName ?? ''], JSON.parse(document.tags), [document.description]].map(
    (values) => values.map(analyseText),
  );
  if (entry.detailsHash !== null) await engineOf(trx).remove(trx, DETAILS, entry.number);
  await insertInSteps(trx, DETAILS, entry.number, fields.map(detailsRow).entries());
  await addWords(trx, vocabularyOf(countTerms(fields.flat())));
  const [[title]] = fields;
  return updateEntry(trx, documentId, { detailsHash, titleWords: title.parted.length });
}

async function replaceText(trx, documentId, { parts, wordCount, sequences, frequencies }) {
  const { number, partCount } = await entryOf(trx, documentId);
  if (partCount > 0) await removeText(trx, documentId, number);
  for (const [part, { firstPage, text }] of parts.entries()) {
    await sql`insert into "searchTexts" ("documentId", "part", "firstPage", "text")
      values (${documentId}, ${part}, ${firstPage}, ${text})`.execute(trx);
  }
  await insertInSteps(trx, SEQUENCES, number, sequences);
  await insertInSteps(trx, FREQUENCIES, number, frequencies);
  await updateEntry(trx, documentId, { textWords: wordCount, partCount: parts.length });
}

/** Replaces the texts of documents. Each of `texts` is `[documentId, what prepareText made]`. */
export async function indexTexts(trx, texts) {
  await addWords(trx, [...new Set(texts.flatMap(([, { vocabulary }]) => vocabulary))]);
  for (const [index, [documentId, prepared]] of texts.entries()) {
    if (index % TEXTS_PER_STEP === TEXTS_PER_STEP - 1) await yieldToRequests();
    await replaceText(trx, documentId, prepared);
  }
}

export const indexText = (trx, documentId, prepared) => indexTexts(trx, [[documentId, prepared]]);

/** Empties the index of a document, whatever its entry says that it holds. */
export async function clearEntry(trx, documentId) {
  const { number } = await entryOf(trx, documentId);
  await engineOf(trx).remove(trx, DETAILS, number);
  await removeText(trx, documentId, number);
  await updateEntry(trx, documentId, { detailsHash: null, titleWords: 0, textWords: 0, partCount: 0 });
}

/** Call before deleting the document's row. Its entry stays, nameless, to tell the catalogues that it has gone. */
export async function removeFromIndex(trx, documentId) {
  await clearEntry(trx, documentId);
  await updateEntry(trx, documentId, { documentId: null });
}
