import { ATTACHED, DIGIT, LOWER, SEPARATOR, UNSPACED, UPPER, isLetter, kindAt } from './characters.js';

/** How extraction marks a hyphen at the end of a PDF's line, which may or may not belong to the word. */
const LINE_END_HYPHEN = '\ufffe';

const APOSTROPHES = "'’";
const DIGIT_GROUP_SEPARATORS = ",.'’/-\u00a0\u202f";

function skipAttached(text, from) {
  let index = from;
  while (kindAt(text, index) === ATTACHED) index++;
  return index;
}

function endOfRun(text, from, wanted) {
  for (let index = from; ; index++) {
    const kind = kindAt(text, index);
    if (kind !== wanted && kind !== ATTACHED) return index;
  }
}

function endOfCapitalised(text, start) {
  const endOfCapitals = endOfRun(text, start, UPPER);
  if (kindAt(text, endOfCapitals) !== LOWER) return endOfCapitals;
  let lastCapital = endOfCapitals - 1;
  while (kindAt(text, lastCapital) === ATTACHED) lastCapital--;
  // "XMLParser" is two words, and "PDFs" is one.
  const startsAnother = lastCapital > start && kindAt(text, skipAttached(text, endOfCapitals + 1)) === LOWER;
  return startsAnother ? lastCapital : endOfRun(text, endOfCapitals, LOWER);
}

function endOfWord(text, start, kind) {
  if (kind === UNSPACED) return skipAttached(text, start + 1);
  return kind === UPPER ? endOfCapitalised(text, start) : endOfRun(text, start + 1, kind);
}

/**
 * Where the words of a text are. Punctuation, camelCase and a change between letters and digits all part words.
 * A compound can also be read as one word (PowerPoint, 1,250): `compounds` maps its first word's index to its last's.
 */
export function splitWords(text) {
  const starts = [];
  const ends = [];
  const compounds = new Map();
  let previousKind = SEPARATOR;
  let previousEnd = 0;
  let compoundStart = 0;
  for (let start = 0; start < text.length;) {
    const kind = kindAt(text, start);
    if (kind === SEPARATOR || kind === ATTACHED) {
      start++;
      continue;
    }
    const end = endOfWord(text, start, kind);
    const gap = start - previousEnd;
    let continuesCompound = false;
    if (gap === 0 || (gap === 1 && text[previousEnd] !== ' ')) {
      const between = text[previousEnd];
      if (isLetter(kind) && isLetter(previousKind)) {
        const isPossessive = end - start === 1 && APOSTROPHES.includes(between) && 'sS'.includes(text[start]);
        if (isPossessive) {
          start = end;
          continue;
        }
        continuesCompound = gap === 0 || between === LINE_END_HYPHEN;
      } else if (kind === DIGIT && previousKind === DIGIT) {
        continuesCompound = end - start === 3 && DIGIT_GROUP_SEPARATORS.includes(between);
      }
    }
    if (continuesCompound) compounds.set(compoundStart, starts.length);
    else compoundStart = starts.length;
    starts.push(start);
    ends.push(end);
    previousKind = kind;
    previousEnd = end;
    start = end;
  }
  return { starts, ends, compounds };
}
