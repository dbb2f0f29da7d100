import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { ArrayListCompiler, PreparingClient } from './postgres-statements.js';

// A serialization failure, a deadlock, or a unique key taken by a rival: run again, and see what the rival did.
const CONFLICTS = new Set(['40001', '40P01', '23505']);
const ATTEMPTS = 30;
const ATTEMPTS_BESIDE_OTHERS = 2;

for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) pg.types.setTypeParser(type, Number);

function queriesOn(pool) {
  const dialect = new PostgresDialect({ pool });
  dialect.createQueryCompiler = () => new ArrayListCompiler();
  return new Kysely({ dialect });
}

/** Unlike Kysely's own transaction, this sends a query without waiting for the answer to the one before. */
async function readSnapshot(pool, work) {
  const client = await pool.connect();
  let isOpen = true;
  const connection = {
    // When one of several reads fails, the others must not run on into the next snapshot.
    query: (...query) => (isOpen ? client.query(...query) : Promise.reject(new Error('The snapshot has ended'))),
    release() {},
  };
  try {
    const begun = client.query('begin isolation level repeatable read read only');
    const read = async () => work(queriesOn({ connect: async () => connection }));
    return (await Promise.all([read(), begun]))[0];
  } finally {
    isOpen = false;
    // It has written nothing, so its result need not wait for this.
    client.query('rollback').then(() => client.release(), client.release);
  }
}

export function openPostgres(connectionString, { readOnly = false }) {
  const pool = new pg.Pool({
    connectionString,
    max: readOnly ? 1 : 10,
    Client: PreparingClient,
    pipeline: true,
    // A new connection has room for the statements that are in use now.
    maxLifetimeSeconds: 600,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    // A server that hangs or loses its network mid-write must not hold its locks for ever.
    idle_in_transaction_session_timeout: readOnly ? 0 : 60_000,
    // Compiling pays only for queries far longer than ours.
    options: '-c jit=off',
  });
  // A connection that drops fails its query and is replaced. Unheard, these events would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = queriesOn(pool);

  async function write(work) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await db
          .transaction()
          .setIsolationLevel('serializable')
          .execute(async (trx) => {
            // In a stream of writes a long one could lose every time, so it then runs alone. Unlike an advisory lock,
            // LOCK waits before the snapshot is taken. Neither mode holds up a read.
            const mode = attempt > ATTEMPTS_BESIDE_OTHERS ? 'exclusive' : 'row share';
            await sql`lock table "workspaces" in ${sql.raw(mode)} mode`.execute(trx);
            return work(trx);
          });
      } catch (error) {
        if (!CONFLICTS.has(error.code) || attempt === ATTEMPTS) throw error;
        await sleep(Math.random() * attempt * 5);
      }
    }
  }

  return {
    dialect: 'postgres',
    read: db,
    migrator: db,
    write,
    snapshot: (work) => readSnapshot(pool, work),
    close: () => db.destroy(),
  };
}
