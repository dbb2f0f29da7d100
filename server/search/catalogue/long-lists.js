// The commonest words are asked for most, and have the longest lists. So those are kept, for all readers alike, and the
// index is asked again only about the documents that have changed.
import { LRUCache } from 'lru-cache';
import { engineOf } from '../index/engine.js';
import { inOrder, numberOf, packKeys, parseKeys, readableKeys, unpackKeys } from '../index/keys.js';

const BYTES = 24_000_000;
/** Looking one document up costs about as much as reading this many keys. */
const KEYS_PER_LOOKUP = 200;
const CHANGES_KEPT = 500;

export class LongLists {
  #lists = new LRUCache({ maxSize: BYTES, sizeCalculation: ({ steps }) => steps.buffer.byteLength + 1 });
  #changeCount = 0;
  #latestChanges = new Int32Array(CHANGES_KEPT);

  noteChange(number) {
    this.#latestChanges[this.#changeCount++ % CHANGES_KEPT] = number;
  }

  /**
   * Gives `weigh(keys)` for the reader's rows that have the pattern, in order. It may stop at `limit` rows.
   * The keys last only for that call.
   */
  async find(trx, { readable, scope }, { table, pattern, limit }, weigh) {
    const name = `${table} ${pattern.token}${pattern.isPrefix ? '*' : ''}`;
    const ask = (options) => engineOf(trx).find(trx, table, pattern, options);
    const steps = await this.#current(name, ask);
    if (steps) return weigh(readableKeys(unpackKeys(steps, limit), readable));

    const keys = parseKeys(await ask({ limit, scope }));
    if (!limit && !scope && keys.length >= KEYS_PER_LOOKUP) this.#keep(name, keys);
    return weigh(readableKeys(keys, readable));
  }

  #keep(name, keys) {
    const steps = packKeys(inOrder(keys));
    this.#lists.set(name, { steps, changeCount: this.#changeCount });
    return steps;
  }

  /** The kept list as it is now, unless it is quicker to read it anew. */
  async #current(name, ask) {
    const list = this.#lists.get(name);
    if (!list || list.changeCount === this.#changeCount) return list?.steps;
    const missed = this.#changeCount - list.changeCount;
    if (missed > Math.min(CHANGES_KEPT, list.steps.length / KEYS_PER_LOOKUP)) return undefined;

    const changed = new Set(
      Array.from({ length: missed }, (_, index) => this.#latestChanges[(list.changeCount + index) % CHANGES_KEPT]),
    );
    const fresh = parseKeys(await ask({ numbers: [...changed] })).filter((key) => changed.has(numberOf(key)));
    const unchanged = unpackKeys(list.steps).filter((key) => !changed.has(numberOf(key)));
    const keys = new Float64Array(unchanged.length + fresh.length);
    keys.set(unchanged);
    keys.set(fresh, unchanged.length);
    return this.#keep(name, keys);
  }
}
