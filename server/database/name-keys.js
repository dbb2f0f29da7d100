// The two databases disagree on case and accents, so names are compared through keys made here.
import { sql } from 'kysely';

// Folding can make 18 letters of one, and a key must fit in an index entry and in a cursor.
const NAME_KEY_LENGTH = 500;

export const foldName = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    // The breve stays: й is a letter of its own.
    .replace(/[\u0300-\u0305\u0307-\u036f]/g, '')
    .normalize('NFC')
    .replace(/ă/g, 'a')
    .replace(/đ/g, 'd')
    .slice(0, NAME_KEY_LENGTH)
    .toWellFormed();

const SORT_KEY_LENGTH = 200;

/** Orders "Scan 2" before "scan 10". */
export const sortKeyOf = (name) =>
  foldName(name)
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'))
    .slice(0, SORT_KEY_LENGTH)
    .toWellFormed();

/** A condition: the folded `column` holds every word that was typed. */
export const containsWords = (column, typed) => (eb) =>
  eb.and(
    foldName(typed)
      .split(/\s+/)
      .filter(Boolean)
      // A later word is typed to narrow the list, so it rules most rows out at the first test.
      .reverse()
      .map((word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`),
  );
