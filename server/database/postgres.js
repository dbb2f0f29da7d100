import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// A serialization failure, a deadlock, or a unique key taken by a rival: run again, and see what the rival did.
const CONFLICTS = new Set(['40001', '40P01', '23505']);
const ATTEMPTS = 30;

for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) pg.types.setTypeParser(type, Number);

export function openPostgres(connectionString, { readOnly = false }) {
  const pool = new pg.Pool({ connectionString, max: readOnly ? 1 : 10 });
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  pool.on('error', () => {});
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  async function write(work) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await db.transaction().setIsolationLevel('serializable').execute(work);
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
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    close: () => db.destroy(),
  };
}
