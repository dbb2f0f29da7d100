// The marks of Latin, Greek, Cyrillic, Hebrew and Arabic are optional in writing. Those of kana, Thai or Hindi are not.
const OPTIONAL_MARKS =
  /[\p{Variation_Selector}\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|\u0670|\u0640|\u02bc/gu;
const NOT_OF_A_WORD = /[^\p{L}\p{N}\p{M}]/gu;

/** Letters that Unicode does not take apart. */
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
};
const UNUSUAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** A word without its case, accents, ligatures, width and invisible characters. */
export function fold(written) {
  if (/^[a-z\d]*$/i.test(written)) return written.toLowerCase();
  return (
    written
      .normalize('NFKD')
      .toLowerCase()
      // й is a letter of its own, and the Russian stemmer needs it.
      .replaceAll('и\u0306', 'й')
      .replace(OPTIONAL_MARKS, '')
      .replace(NOT_OF_A_WORD, '')
      .replace(UNUSUAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
      .normalize('NFC')
  );
}
