// What the index holds. Each of its three tables maps a key to a row of tokens, and finds the keys that have a token.

/** Stems in order, then their other tokens. A row each for a document's title, its tags and its description. */
export const DETAILS = 'searchDetails';
/** A text's tokens in no order, in a row for each frequency. So a key alone says how often a document has a token. */
export const FREQUENCIES = 'searchFrequencies';
/** A text's stems in order, in a row for each stored part of it. */
export const SEQUENCES = 'searchSequences';
export const TOKEN_TABLES = [DETAILS, FREQUENCIES, SEQUENCES];

/** A key is a document's number times this, plus a slot: the field, the frequency or the part. */
export const SLOTS = 256;

/** In order of rank. The first three are also the slots of DETAILS. */
export const FIELDS = ['title', 'tag', 'description', 'text'];
export const TEXT_TIER = FIELDS.indexOf('text');

/** Sixteen steps, which widen as further occurrences matter less. */
export const FREQUENCY_STEPS = [1, 2, 3, 4, 5, 7, 10, 14, 20, 30, 50, 80, 150, 300, 700, 2000];
export const frequencyOfSlot = (slot) => FREQUENCY_STEPS[slot % FREQUENCY_STEPS.length];

/** A row of SEQUENCES goes on for this many words into the next part, so no run of that length is cut in two. */
export const LONGEST_RUN = 100;

/** Stands between two tags, say, so that no phrase spans them. */
export const GAP = '|';

/** Both engines index SEQUENCES by these. A phrase of two is then one short list, and a longer one is made of rare tokens. */
export const pairsOf = (stems) => stems.slice(1).map((stem, index) => `${stems[index]}.${stem}`);

/** What to ask SEQUENCES for. Only the parts after a text's first hold single stems. */
export const sequenceTokensOf = (stems) => (stems.length > 1 ? pairsOf(stems) : stems);

const LONGEST_HEAD = 3;
const headToken = (letters) => `^${letters}`;

/** A word with its ending. The dot keeps it out of its own completions, which would double the cost of a common word. */
export const spellingToken = (word) => {
  const last = word.length - (word.codePointAt(word.length - 2) > 0xffff ? 2 : 1);
  return `_${word.slice(0, last)}.${word.slice(last)}`;
};

/** The tokens that stand for a word beside its stem. The shortest prefixes have too many completions to gather later. */
export function tokensBesideStem(word) {
  const letters = [...word];
  const tokens = letters.length >= LONGEST_HEAD ? [spellingToken(word)] : [];
  for (let length = 1; length <= LONGEST_HEAD && length < letters.length; length++) {
    tokens.push(headToken(letters.slice(0, length).join('')));
  }
  return tokens;
}

/** The pattern that finds the words which start with `prefix` and go on. */
export const completionsOf = (prefix) =>
  [...prefix].length > LONGEST_HEAD ? { token: `_${prefix}`, isPrefix: true } : { token: headToken(prefix) };
