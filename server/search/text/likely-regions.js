// Splitting a text into words costs twenty times as much as a regular expression's pass over it, so the matcher
// splits only around the places where a wanted word may be.

/** Any character but these may fold to another, so it might be a part of any word. */
const MAY_FOLD = '[^\\0-\\x7fа-яА-Я\\u4e00-\\u9fff\\u2010-\\u2029]';
const ANY_MAY_FOLD = new RegExp(MAY_FOLD);
/** Regions this close together are read as one. */
const NEAR = 40;
const LONGEST_REGION = 1000;

const isSpace = (text, index) => text.charCodeAt(index) <= 32;

/** What every word with this stem starts with. Stemming may change a last letter ("happi"), or make "die" of "dying". */
export function leadOf(stem) {
  // A number may have separators among its digits.
  if (/^\d/.test(stem)) return stem[0];
  return stem.replace(/(?<=.)(ie|[a-z])$/, '');
}

/**
 * `text => [start, end]` pairs, in order, that between them hold every run of up to `length` words whose first
 * starts with one of `leads`. They are cut at spaces, which no word or compound holds.
 */
export function likelyRegionsOf(leads, length) {
  const anyLead = [...new Set(leads)].join('|');
  // The first is much the quicker to compile, and most texts need no more.
  const signs = [anyLead, `${anyLead}|${MAY_FOLD}`].map((source) => new RegExp(source, 'gi'));
  const run = new RegExp(`[^\\0- ]*(?:[^\\p{L}\\p{N}]+[^\\0- ]*){0,${length - 1}}`, 'uy');

  return function* regionsOf(text) {
    const sign = signs[Number(ANY_MAY_FOLD.test(text))];
    let start = 0;
    let end = 0;
    for (let from = 0; ;) {
      sign.lastIndex = from;
      const found = sign.exec(text);
      if (!found) break;
      let wordStart = found.index;
      while (wordStart > from && !isSpace(text, wordStart - 1)) wordStart--;
      if (wordStart > end + NEAR || (wordStart > end && end - start > LONGEST_REGION)) {
        if (end > start) yield [start, end];
        start = wordStart;
      }
      run.lastIndex = found.index;
      run.test(text);
      end = Math.max(end, run.lastIndex);
      from = found.index + 1;
      while (from < text.length && !isSpace(text, from)) from++;
    }
    if (end > start) yield [start, end];
  };
}
