import { fold } from './fold.js';

export const SEPARATOR = 1;
/** Belongs to the character before it: an accent, a soft hyphen, the second half of a surrogate pair. */
export const ATTACHED = 2;
export const LOWER = 3;
export const UPPER = 4;
export const DIGIT = 5;
/** Of a script that does not part its words by spaces, or (Korean) joins particles to them. Each is a word of its own. */
export const UNSPACED = 6;

const ATTACHING = /\p{M}|[\u00ad\u02bc\u0640\u2060\ufeff\uff9e\uff9f\u1160-\u11ff]|\u200c|\u200d/u;
const UNSPACED_SCRIPTS =
  /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Mymr}]/u;

function classify(character) {
  if (ATTACHING.test(character)) return ATTACHED;
  // PDFs often hold the radical ⽂ in place of the character 文.
  if (!/[\p{L}\p{N}\p{Radical}]/u.test(character) || !fold(character)) return SEPARATOR;
  if (/^\p{Nd}+$/u.test(character.normalize('NFKD'))) return DIGIT;
  if (/\p{No}/u.test(character)) return SEPARATOR;
  if (UNSPACED_SCRIPTS.test(character)) return UNSPACED;
  return /[\p{Lu}\p{Lt}]/u.test(character) ? UPPER : LOWER;
}

const HIGH_SURROGATES = 0xd800;
const LOW_SURROGATES = 0xdc00;
const kinds = new Uint8Array(0x110000).fill(ATTACHED, LOW_SURROGATES, 0xe000);

function learnKind(text, index) {
  const code = text.codePointAt(index);
  if (code >= HIGH_SURROGATES && code < LOW_SURROGATES) return SEPARATOR;
  return (kinds[code] ||= classify(String.fromCodePoint(code)));
}

export const kindAt = (text, index) =>
  index < text.length ? kinds[text.charCodeAt(index)] || learnKind(text, index) : SEPARATOR;

const initials = new Uint16Array(0x10000);

/** A number that is the same for all the ways of writing a word's first letter, and for all digits. */
export function initialAt(text, index) {
  const code = text.charCodeAt(index);
  if (initials[code]) return initials[code];
  const character = String.fromCodePoint(text.codePointAt(index));
  const initial = (kindAt(text, index) === DIGIT ? '0' : fold(character).normalize('NFD')).charCodeAt(0);
  if (character.length === 1) initials[code] = initial;
  return initial;
}

export const isLetter = (kind) => kind === LOWER || kind === UPPER;
