import { splitWords } from '../text/split-words.js';

const DOUBLE_QUOTES = '"“”„‟«»‹›「」『』｢｣〝〞〟＂';
const SINGLE_QUOTES = "'‘’‚‛";
// Chinese and Japanese put no space after their punctuation.
const SPACES = '\\s、。，；：！？';

// A mark straight after a word is an inch sign or an apostrophe, not the start of a phrase.
const SPACED_WORD_END = '[\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Greek}\\p{N}]';
const DOUBLE_QUOTED = `(?<!${SPACED_WORD_END})[${DOUBLE_QUOTES}][^${DOUBLE_QUOTES}]*[${DOUBLE_QUOTES}]`;
const SINGLE_QUOTED = `(?<![^\\s-])[${SINGLE_QUOTES}][^${DOUBLE_QUOTES}]*?[${SINGLE_QUOTES}](?![\\p{L}\\p{N}])`;
const QUOTED = `${DOUBLE_QUOTED}|${SINGLE_QUOTED}`;
const PIECE = new RegExp(
  `(?<minus>(?<!\\S)[-−－](?=[\\p{L}\\p{N}]|${QUOTED}))?(?:(?<quoted>${QUOTED})|(?:(?!${QUOTED})[^${SPACES}])+)`,
  'gu',
);

/**
 * Reads a query as pieces, each of which a document must hold with its words together:
 * `{ text, start, isQuoted, isExcluded, isUnfinished }`. Any text is a query, and a quotation mark without its pair is ignored.
 */
export function parseQuery(q) {
  const pieces = [];
  for (const { 0: written, index, groups } of q.matchAll(PIECE)) {
    if (splitWords(written).starts.length === 0) continue;
    const [isQuoted, isExcluded] = [Boolean(groups.quoted), Boolean(groups.minus)];
    const isUnfinished = !isQuoted && !isExcluded && index + written.length === q.length;
    pieces.push({ text: written, start: index, isQuoted, isExcluded, isUnfinished });
  }
  return pieces;
}
