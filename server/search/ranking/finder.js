import { longLists } from '../catalogue/catalogue.js';
import { engineOf } from '../index/engine.js';
import { parseKeys, readableKeys } from '../index/keys.js';
import { DETAILS, FREQUENCIES, LONGEST_RUN, SEQUENCES, completionsOf, spellingToken } from '../index/layout.js';
import { stemsOf } from '../query/plan.js';
import { both, either, scaled, sizeOf, unweighted } from './matches.js';
import { matchesInDetails, matchesInSequences, matchesInText } from './weights.js';

const LONGEST_ENDING = 7;
const SHORTEST_STEM = 2;

/** The index keeps the order of stems alone, and a half-typed word may already run past its stem: "procurem". */
function runsOf(terms, endsInPrefix) {
  const stems = terms.map((term) => term.stem);
  if (!endsInPrefix) return [{ stems }];
  const [before, { word, stem }] = [stems.slice(0, -1), terms.at(-1)];
  const runs = [{ stems: [...before, word], endsInPrefix }];
  if (!/^[a-zа-я]+$/.test(word)) return runs;
  for (let length = Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING); length < word.length; length++) {
    runs.push({ stems: [...before, word.slice(0, length)] });
  }
  // Stemming turns a final y into i: "happy", "happines".
  return [...runs, { stems: [...before, stem] }];
}

function once(answers, question, answer) {
  if (!answers.has(question)) answers.set(question, answer());
  return answers.get(question);
}

/**
 * Asks the index on behalf of one reader during one request, and asks nothing twice. Questions that are put together
 * share one round trip to PostgreSQL.
 */
export class Finder {
  #trx;
  #answers = new Map();
  #details = new Map();
  #textRows;

  constructor(trx, reader, averageWords = reader.averageWords) {
    this.#trx = trx;
    this.reader = reader;
    this.averageWords = averageWords;
  }

  /** A finder that reads a word's details whole, but only so many of the rows that its texts have. */
  limitedTo(textRows) {
    const limited = new Finder(this.#trx, this.reader, this.averageWords);
    limited.#details = this.#details;
    limited.#textRows = textRows;
    return limited;
  }

  #pattern(pattern) {
    const question = `${pattern.token}${pattern.isPrefix ? '*' : ''}`;
    const { columns } = this.reader.documents;
    const find = (table, limit, weigh) => longLists.find(this.#trx, this.reader, { table, pattern, limit }, weigh);
    return once(this.#answers, question, async () => {
      const details = once(this.#details, question, () =>
        find(DETAILS, undefined, (keys) => matchesInDetails(keys, columns)),
      );
      if (this.#textRows === 0) return details;
      const texts = find(FREQUENCIES, this.#textRows, (keys) => matchesInText(keys, columns, this.averageWords));
      return either(...(await Promise.all([details, texts])));
    });
  }

  stem(stem) {
    return this.#pattern({ token: stem });
  }

  /** The documents with this very word, ending and all. */
  spelling(word) {
    return this.#pattern({ token: spellingToken(word) });
  }

  async keysOfRuns(table, runs, numbers) {
    const { readable, scope } = this.reader;
    const reply = await engineOf(this.#trx).findRuns(this.#trx, table, runs, numbers, scope);
    return readableKeys(parseKeys(reply), readable).slice();
  }

  /** Where the terms stand together, in the documents `numbers` at least. The matches have no weight. */
  async together(terms, numbers, endsInPrefix = false) {
    const runs = runsOf(terms.slice(-LONGEST_RUN), endsInPrefix);
    const [details, sequences] = await Promise.all(
      [DETAILS, SEQUENCES].map((table) => this.keysOfRuns(table, runs, numbers)),
    );
    const matches = either(
      unweighted(matchesInDetails(details, this.reader.documents.columns)),
      matchesInSequences(sequences),
    );
    if (terms.length <= LONGEST_RUN || sizeOf(matches) === 0) return matches;
    return both(matches, await this.together(terms.slice(0, -LONGEST_RUN / 2), matches.numbers));
  }

  async #reading({ terms, endsInPrefix }) {
    const last = terms.length - 1;
    const wordAt = (index) =>
      endsInPrefix && index === last ? this.#pattern(completionsOf(terms[last].word)) : this.stem(terms[index].stem);
    if (last === 0) return wordAt(0);

    // The words' own lists give a run its weight, and narrow down where to look for it.
    const telling = [...terms.keys()].filter((index) => !terms[index].isStopWord || (endsInPrefix && index === last));
    if (telling.length === 0) return this.together(terms);
    const candidates = (await Promise.all(telling.map(wordAt))).reduce(both);
    if (sizeOf(candidates) === 0) return candidates;
    const matches = await this.together(terms, candidates.numbers, endsInPrefix);
    return scaled(both(matches, candidates), 1 / telling.length);
  }

  clause(clause) {
    const weighed = async (reading) => {
      const question = `"${stemsOf(reading.terms)}" ${reading.endsInPrefix ? reading.terms.at(-1).word : ''}`;
      return scaled(await once(this.#answers, question, () => this.#reading(reading)), reading.weight);
    };
    return once(this.#answers, clause, async () => (await Promise.all(clause.readings.map(weighed))).reduce(either));
  }

  clauses(clauses) {
    return Promise.all(clauses.map((clause) => this.clause(clause)));
  }
}
