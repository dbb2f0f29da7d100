import { sql } from 'kysely';
import { CommandError } from '../command-error.js';

const damageOf = (reason) => `The database is damaged: ${reason}`;

function describeDamage(error) {
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) throw error;
  return damageOf(error.message);
}

/** For work that runs into a damaged page, and so cannot go on. */
export function stopAtDamage(error) {
  throw new CommandError(describeDamage(error));
}

/** A sentence for each fault that SQLite finds in itself. PostgreSQL has no such check built in. */
export async function databaseFaults(db) {
  if (db.dialect !== 'sqlite') return [];
  try {
    const { rows: damage } = await sql`pragma quick_check`.execute(db.read);
    const { rows: orphans } = await sql`pragma foreign_key_check`.execute(db.read);
    return [
      ...damage.filter((row) => row.quick_check !== 'ok').map((row) => damageOf(row.quick_check)),
      ...orphans.map((row) => `A row of ${row.table} names a missing row of ${row.parent}.`),
    ];
  } catch (error) {
    return [describeDamage(error)];
  }
}
