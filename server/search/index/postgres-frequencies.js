// GIN visits the table for each match, so on PostgreSQL the table of FREQUENCIES is kept small: the sixteen steps share one
// row, which is long enough to be stored aside, and each token starts with the letter of its step.
import { FREQUENCY_STEPS } from './layout.js';

const STEP_LETTERS = FREQUENCY_STEPS.map((_, step) => String.fromCharCode('a'.charCodeAt(0) + step));

// A tsvector holds less than a megabyte, so a longer row is stored as several under one key.
const PIECES = /\S.{0,100000}(?= |$)/gs;

/** A token as each step spells it. */
export const stepSpellings = (token) => STEP_LETTERS.map((letter) => letter + token);

/** `[key, tokens]` pairs, joined under the key of their first step. */
export function joinSteps(rows) {
  const joined = new Map();
  for (const [key, tokens] of rows) {
    const step = key % STEP_LETTERS.length;
    joined.set(key - step, (joined.get(key - step) ?? '') + ` ${tokens}`.replaceAll(' ', ` ${STEP_LETTERS[step]}`));
  }
  return [...joined].flatMap(([key, tokens]) => tokens.match(PIECES).map((piece) => [key, piece]));
}
