import { sql } from 'kysely';
import { followChanges } from './change-feed.js';

/** A bit for each letter that the word has. Thirty bits keep it a small integer, and a shared bit costs only time. */
function lettersOf(word) {
  let bits = 0;
  for (let index = 0; index < word.length; index++) bits |= 1 << (word.charCodeAt(index) % 30);
  return bits;
}

function hasMoreBitsThan(bits, most) {
  let rest = bits;
  for (let dropped = 0; dropped < most; dropped++) rest &= rest - 1;
  return rest !== 0;
}

/** Every indexed word, whoever may read it, so a word from here must be looked up for the reader before it is shown. */
export class Vocabulary {
  // The words of one length are kept as one string, at a fifth of the memory.
  #byLength = [];
  #follow = followChanges(sql`select "word", "stamp" from "searchWords" as "changed"`, 'word');

  catchUp(trx, stampBounds) {
    return this.#follow(trx, stampBounds, ({ word }) => {
      const shelf = (this.#byLength[word.length] ??= { words: '', letters: [] });
      shelf.words += word;
      shelf.letters.push(lettersOf(word));
    });
  }

  /** A few times as many words as are within `edits` edits of `word`, and all of those. */
  resembling(word, edits) {
    const own = lettersOf(word);
    const found = [];
    for (let length = word.length - edits; length <= word.length + edits; length++) {
      const { words, letters = [] } = this.#byLength[length] ?? {};
      for (let index = 0; index < letters.length; index++) {
        const other = letters[index];
        if (hasMoreBitsThan(own & ~other, edits) || hasMoreBitsThan(other & ~own, edits)) continue;
        found.push(words.slice(index * length, (index + 1) * length));
      }
    }
    return found;
  }
}
