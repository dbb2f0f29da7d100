import { LONGEST_RUN, SLOTS } from './index/layout.js';
import { countTerms, frequencyRows, sequenceRow, vocabularyOf } from './index/rows.js';
import { analyseText } from './text/terms.js';

export const PAGE_BREAK = '\f';

/** A snippet reads one part of a text, however long the text is. */
const PART_LENGTH = 16_000;
const LONGEST_STEP_BACK = 1000;

/** The end of the part that begins at `start`: after a space, or failing that anywhere but inside a word or character. */
function endOfPart(text, start, length) {
  const limit = start + length;
  if (limit >= text.length) return text.length;
  const tailStart = limit - LONGEST_STEP_BACK;
  const tail = text.slice(tailStart, limit);
  const cut = /.*\s/s.exec(tail) ?? /.*[\p{P}\p{S}]/su.exec(tail);
  if (cut) return tailStart + cut[0].length;
  return text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
}

function splitIntoParts(text) {
  const length = Math.max(PART_LENGTH, Math.ceil(text.length / SLOTS) + LONGEST_STEP_BACK);
  const parts = [];
  for (let start = 0, firstPage = 1; start < text.length;) {
    const part = text.slice(start, endOfPart(text, start, length));
    parts.push({ firstPage, text: part });
    firstPage += part.split(PAGE_BREAK).length - 1;
    start += part.length;
  }
  return parts;
}

/** All the work of indexing a text that needs no database, as plain data for `indexText`. */
export function prepareText(pages) {
  const parts = splitIntoParts(pages.map((page) => page.replaceAll(PAGE_BREAK, '\n')).join(PAGE_BREAK));
  const analysed = parts.map(({ text }) => analyseText(text));
  const termCounts = countTerms(analysed);
  return {
    parts,
    wordCount: analysed.reduce((sum, { parted }) => sum + parted.length, 0),
    sequences: analysed.map((part, index) => [
      index,
      sequenceRow(part, analysed[index + 1]?.parted.slice(0, LONGEST_RUN)),
    ]),
    frequencies: frequencyRows(termCounts),
    vocabulary: vocabularyOf(termCounts),
  };
}
