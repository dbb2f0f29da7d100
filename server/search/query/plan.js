import { UNSPACED, kindAt } from '../text/characters.js';
import { splitWords } from '../text/split-words.js';
import { analyseText } from '../text/terms.js';
import { parseQuery } from './parse.js';

/** What was typed ranks above a synonym of it, and that above a word which merely starts with it. */
const SYNONYM_WEIGHT = 0.8;
const COMPLETION_WEIGHT = 0.3;

export const stemsOf = (terms) => terms.map((term) => term.stem).join(' ');

function readingsOf(text, weight) {
  const { parted, joined } = analyseText(text);
  return [...new Set([parted, joined])].map((terms) => ({ terms, weight, endsInPrefix: false }));
}

function mayGoOn(text) {
  const start = splitWords(text).starts.at(-1);
  return kindAt(text, start) !== UNSPACED && text[start].normalize('NFKC') !== '0';
}

function clauseOf(piece) {
  const readings = readingsOf(piece.text, 1);
  const { terms } = readings[0];
  const completions =
    piece.isUnfinished && mayGoOn(piece.text)
      ? readings.map((reading) => ({ ...reading, weight: COMPLETION_WEIGHT, endsInPrefix: true }))
      : [];
  // Capitals make a name of a stop word: IT, US, WHO.
  const isStopWord = !piece.isQuoted && terms.length === 1 && terms[0].isStopWord && !/\p{Lu}{2}/u.test(piece.text);
  return { ...piece, terms, isStopWord, readings: [...readings, ...completions] };
}

// "purchase order" becomes (purchase or PO) and (order or PO).
function addSynonyms(clauses, synonyms) {
  const typed = new Set(clauses.map((clause) => clause.terms[0].stem));
  for (const group of synonyms) {
    for (const entry of group) {
      const wanted = analyseText(entry).parted;
      if (!typed.has(wanted[0]?.stem)) continue;
      const others = group.filter((other) => other !== entry).flatMap((other) => readingsOf(other, SYNONYM_WEIGHT));
      for (const clause of clausesSpelling(wanted, clauses)) {
        clause.readings.push(...others);
        clause.isStopWord = false;
      }
    }
  }
}

function* clausesSpelling(wanted, clauses) {
  for (let first = 0; first < clauses.length; first++) {
    const span = [];
    for (let length = 0; length < wanted.length && first + span.length < clauses.length;) {
      span.push(clauses[first + span.length]);
      length += span.at(-1).terms.length;
    }
    const isTheTerm = stemsOf(span.flatMap((clause) => clause.terms)) === stemsOf(wanted);
    if (isTheTerm && !span.some((clause) => clause.isQuoted)) yield* span;
  }
}

function planOf(pieces, synonyms) {
  const clauses = pieces.map(clauseOf);
  const wanted = clauses.filter((clause) => !clause.isExcluded);
  addSynonyms(wanted, synonyms);
  const telling = wanted.filter((clause) => !clause.isStopWord);
  return {
    wanted,
    ranked: telling.length > 0 ? telling : wanted,
    excluded: clauses.filter((clause) => clause.isExcluded),
    isOneWord: clauses.length === 1 && wanted[0]?.readings.every(({ terms }) => terms.length === 1),
  };
}

/**
 * The clauses that a document must have (`wanted`), those of them that decide its rank, and those it must not have.
 * A clause holds where any of its `readings` does: `{ terms, endsInPrefix, weight }`, a run of words that stand together.
 */
export const planQuery = (q, synonyms) => planOf(parseQuery(q), synonyms);

let segmenter;

function wordsOfUnspaced(piece) {
  const isUnspaced = splitWords(piece.text).starts.some((start) => kindAt(piece.text, start) === UNSPACED);
  if (!isUnspaced || piece.isQuoted || piece.isExcluded) return [piece];
  segmenter ??= new Intl.Segmenter('und', { granularity: 'word' });
  // A single character is most often a particle.
  const words = [...segmenter.segment(piece.text)].filter(({ segment }) => segment.length > 1);
  const parts = words.flatMap(({ segment }) => parseQuery(`${segment} `));
  return parts.length > 0 ? parts : [piece];
}

/** The plan for a partial match, in which a sentence of Chinese, Japanese or Thai counts as its words. */
export const planQuestion = (q, synonyms) => planOf(parseQuery(q).flatMap(wordsOfUnspaced), synonyms);
