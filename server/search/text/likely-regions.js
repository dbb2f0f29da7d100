// Splitting a text into words costs twenty times as much as looking for some letters in it, so the matcher splits
// only around the places where a wanted word may be.
import { LOWER, isLetter, kindAt } from './characters.js';

/** Any character but these may fold to another, so it might be a part of any word. The match runs on to a space. */
const MAY_FOLD = /[^\0-\x7fа-яА-Я\u4e00-\u9fff\u2010-\u2029][^\0- ]*/g;
/** Regions this close together are read as one. */
const NEAR = 40;
const LONGEST_REGION = 1000;

const isSpace = (text, index) => text.charCodeAt(index) <= 32;

const isInsideWord = (text, index) => index > 0 && kindAt(text, index) === LOWER && isLetter(kindAt(text, index - 1));

/** What every word starts with that has the term's stem or, with `isPrefix`, that completes it. */
export function leadOf({ word, stem }, isPrefix) {
  // A number may have separators among its digits.
  if (/^\d/.test(word)) return word[0];
  // Stemming may change a last letter ("happi", "hope" of "hoping", "possibl"), or make "die" of "dying".
  return isPrefix ? word : stem.replace(/(?<=.)(ie|[eily])$/, '');
}

/** The places, in order, where a word may start with one of the leads. A regular expression would need compiling. */
function signsIn(text, leads) {
  const signs = [];
  // The one letter whose small form is longer.
  const small = text.replaceAll('İ', 'I').toLowerCase();
  for (const lead of leads) {
    for (let index = small.indexOf(lead); index >= 0; index = small.indexOf(lead, index + 1)) {
      if (!isInsideWord(text, index)) signs.push(index);
    }
  }
  for (let found = MAY_FOLD.exec(text); found; found = MAY_FOLD.exec(text)) signs.push(found.index);
  return signs.sort((one, other) => one - other);
}

const runsByLength = [];

/**
 * `text => [start, end]` pairs, in order, that between them hold every run of up to `length` words whose first
 * starts with one of `leads`. They are cut at spaces, which no word or compound holds.
 */
export function likelyRegionsOf(leads, length) {
  const distinct = [...new Set(leads)].filter(Boolean);
  const shortest = distinct.filter((lead) => !distinct.some((other) => other !== lead && lead.startsWith(other)));
  const run = (runsByLength[length] ??= new RegExp(`[^\\0- ]*(?:[^\\p{L}\\p{N}]+[^\\0- ]*){0,${length - 1}}`, 'uy'));

  return function* regionsOf(text) {
    let start = 0;
    let end = 0;
    let from = 0;
    for (const sign of signsIn(text, shortest)) {
      if (sign < from) continue;
      let wordStart = sign;
      while (wordStart > from && !isSpace(text, wordStart - 1)) wordStart--;
      if (wordStart > end + NEAR || (wordStart > end && end - start > LONGEST_REGION)) {
        if (end > start) yield [start, end];
        start = wordStart;
      }
      run.lastIndex = sign;
      run.test(text);
      end = Math.max(end, run.lastIndex);
      from = sign + 1;
      while (from < text.length && !isSpace(text, from)) from++;
    }
    if (end > start) yield [start, end];
  };
}
