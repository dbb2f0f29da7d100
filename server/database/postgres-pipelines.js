// Reaching PostgreSQL costs more than a short query does. So, unlike Kysely's own ways of using a pool, these send a
// query without waiting for the answer to the one before.
import { Kysely, PostgresDialect } from 'kysely';
import { ArrayListCompiler } from './postgres-statements.js';

// A bulk write must not run far ahead of the database, with all its rows in memory.
const MOST_UNANSWERED = 16;

export function queriesOn(pool) {
  const dialect = new PostgresDialect({ pool });
  dialect.createQueryCompiler = () => new ArrayListCompiler();
  return new Kysely({ dialect });
}

/** For reads outside a transaction. All that are waiting for a connection share the one that comes. */
export function sharedQueriesOn(pool) {
  let waiting = null;
  function gather() {
    const sharers = { count: 0 };
    sharers.connection = pool
      .connect()
      .finally(() => (waiting = null))
      .then((client) => ({
        query: (...query) => client.query(...query),
        release: () => --sharers.count === 0 && client.release(),
      }));
    return sharers;
  }
  return queriesOn({
    connect() {
      (waiting ??= gather()).count++;
      return waiting.connection;
    },
  });
}

const isPlainRead = (text) => /^\s*select\s/.test(text);
const givesNoRows = (text) => /^\s*(insert|update|delete)\s/.test(text) && !/\breturning\b/.test(text);

/** A connection in a transaction. A write that returns no rows is not waited for: if it fails, so does all that follows. */
class Pipeline {
  #client;
  #isOpen = true;
  #unanswered = 0;
  #lastAnswer = Promise.resolve();
  #begun;

  /** `opening` is the SQL that begins the transaction. */
  constructor(client, opening) {
    this.#client = client;
    this.#begun = this.#send(opening);
  }

  async query(text, values) {
    // Were the opening to fail, a write that is already on its way would be committed alone.
    if (!isPlainRead(text)) await this.#begun;
    // When one of several queries fails, the others must not run on into the connection's next transaction.
    if (!this.#isOpen) throw new Error('The transaction has ended');
    const answer = this.#send(text, values);
    return givesNoRows(text) && this.#unanswered <= MOST_UNANSWERED ? { rows: [] } : answer;
  }

  #send(text, values) {
    const sent = this.#client.query(text, values);
    // So each gives the first failure. PostgreSQL's later errors do not say whether to try again.
    this.#lastAnswer = this.#lastAnswer.then(() => sent);
    this.#unanswered++;
    Promise.allSettled([sent, this.#lastAnswer]).then(() => this.#unanswered--);
    return this.#lastAnswer;
  }

  /** Kysely calls this after each query. */
  release() {}

  async run(work) {
    try {
      return await work(queriesOn({ connect: async () => this }));
    } finally {
      this.#isOpen = false;
    }
  }

  async commit() {
    await this.#lastAnswer;
    await this.#client.query('commit');
    this.#client.release();
  }

  rollBack() {
    return this.#client.query('rollback').then(() => this.#client.release(), this.#client.release);
  }
}

export async function readSnapshot(pool, work) {
  const pipeline = new Pipeline(await pool.connect(), 'begin isolation level repeatable read read only');
  try {
    return await pipeline.run(work);
  } finally {
    // It has written nothing, so its result need not wait for this.
    pipeline.rollBack();
  }
}

export async function writeOnce(pool, opening, work) {
  const pipeline = new Pipeline(await pool.connect(), opening);
  try {
    const result = await pipeline.run(work);
    await pipeline.commit();
    return result;
  } catch (error) {
    await pipeline.rollBack();
    throw error;
  }
}
