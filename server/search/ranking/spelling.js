import { splitWords } from '../text/split-words.js';
import { termOf } from '../text/terms.js';
import { editDistance } from './edit-distance.js';
import { both, sizeOf } from './matches.js';

/** A query with more unknown words than this is in another language, or no language. */
const MOST_CORRECTIONS = 10;
const FIRST_ROWS = 300;

function editsAllowed({ word, isStopWord }) {
  if (isStopWord || word.length < 4) return 0;
  return word.length < 7 ? 1 : 2;
}

/** The closest word that the reader can see: by edits, then by its use beside the query's other words, then at all. */
async function closestWord(finder, vocabulary, term, context) {
  const edits = editsAllowed(term);
  for (let distance = 1; distance <= edits; distance++) {
    const words = vocabulary
      .resembling(term.word, distance)
      .filter((word) => editDistance(term.word, word, distance) === distance);
    // With no choice to make, one readable document is enough.
    for (const textRows of words.length === 1 ? [0, FIRST_ROWS] : []) {
      if (sizeOf(await finder.limitedTo(textRows).spelling(words[0])) > 0) return words[0];
    }
    const choices = [];
    const lists = await Promise.all(words.map((word) => finder.spelling(word)));
    for (const [index, word] of words.entries()) {
      const matches = lists[index];
      if (sizeOf(matches) === 0) continue;
      choices.push({ word, inContext: context ? sizeOf(both(context, matches)) : 0, inAll: sizeOf(matches) });
    }
    choices.sort((a, b) => b.inContext - a.inContext || b.inAll - a.inAll || (a.word < b.word ? -1 : 1));
    if (choices.length > 0) return choices[0].word;
  }
}

/** The query with its unknown words corrected, or null. Phrases, exclusions and anything with a digit stay as typed. */
export async function correctQuery(finder, loadVocabulary, q, plan) {
  const unknown = [];
  let context;
  for (const clause of plan.ranked) {
    const matches = await finder.clause(clause);
    if (sizeOf(matches) > 0) context = context ? both(context, matches) : matches;
    else if (!clause.isQuoted && !/\p{N}/u.test(clause.text)) unknown.push(clause);
  }
  if (unknown.length === 0 || unknown.length > MOST_CORRECTIONS) return null;

  const vocabulary = await loadVocabulary();
  let corrected = '';
  let copiedUpTo = 0;
  for (const clause of unknown) {
    const { starts, ends } = splitWords(clause.text);
    for (const [index, start] of starts.slice(0, MOST_CORRECTIONS).entries()) {
      const term = termOf(clause.text.slice(start, ends[index]));
      if (sizeOf(await finder.stem(term.stem)) > 0) continue;
      const word = await closestWord(finder, vocabulary, term, context);
      if (!word) continue;
      corrected += q.slice(copiedUpTo, clause.start + start) + inCaseOf(clause.text[start], word);
      copiedUpTo = clause.start + ends[index];
    }
  }
  return corrected ? corrected + q.slice(copiedUpTo) : null;
}

// A capital may be all that parts two words: "PurchseOrder".
const inCaseOf = (initial, word) =>
  initial === initial.toLowerCase() ? word : word.replace(/^./u, (letter) => letter.toUpperCase());
