import { createRequire } from 'node:module';
import { stem as stemEnglish } from 'porter2';
import { fold } from './fold.js';
import { splitWords } from './split-words.js';
import { STOP_WORDS } from './stop-words.js';

const LONGEST_WORD = 64;
const CACHED_TERMS = 30_000;

// Its package holds every language in one large file, so it is loaded at the first Russian word.
let russian;

function stemOf(word) {
  if (/^[a-z]+$/.test(word)) return stemEnglish(word);
  if (!/^[а-я]+$/.test(word)) return word;
  russian ??= createRequire(import.meta.url)('snowball-stemmers').newStemmer('russian');
  return russian.stem(word);
}

function analyse(written) {
  const word = fold(written)
    .replace(/^0+(?=\d)/, '')
    .slice(0, LONGEST_WORD)
    .toWellFormed();
  return { word, stem: stemOf(word) || word, isStopWord: STOP_WORDS.has(word) };
}

// Emptied when full: keeping the order of use would cost more than the lookup itself.
const cache = new Map();

/** What a written word is searched as: `{ word, stem, isStopWord }`. */
export function termOf(written) {
  let term = cache.get(written);
  if (!term) {
    if (cache.size >= CACHED_TERMS) cache.clear();
    // A slice of a text would keep all of that text in memory.
    const copy = ` ${written}`.slice(1);
    term = analyse(copy);
    cache.set(copy, term);
  }
  return term;
}

/**
 * The one analyser, for documents and queries alike. `parted` has a term for each word of the text, and `joined` is
 * the same with each compound as one term, which is marked `isCompound`. Without compounds they are the same array.
 */
export function analyseText(text) {
  const { starts, ends, compounds } = splitWords(text);
  const parted = starts.map((start, index) => termOf(text.slice(start, ends[index])));
  if (compounds.size === 0) return { parted, joined: parted };
  const joined = [];
  for (let index = 0; index < parted.length; index++) {
    const last = compounds.get(index);
    joined.push(last ? { ...termOf(text.slice(starts[index], ends[last])), isCompound: true } : parted[index]);
    index = last ?? index;
  }
  return { parted, joined };
}
