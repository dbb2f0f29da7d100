import { countUnnamedChange } from './blocks.js';
import { recordLoans, recordTasks } from './record.js';

/** `rebuildFacts` can make these again from nothing. */
export const FACT_TABLES = ['factCodes', 'taskFacts', 'loanFacts'];

const RECORDS_PER_TRANSACTION = 500;

async function recordAll(db, table, record) {
  for (let lastId = ''; ;) {
    const query = db.read.selectFrom(table).select('id').where('id', '>', lastId);
    const ids = (await query.orderBy('id').limit(RECORDS_PER_TRANSACTION).execute()).map((row) => row.id);
    if (ids.length === 0) return;
    await db.write((trx) => record(trx, ids));
    lastId = ids.at(-1);
  }
}

/** Makes the facts of every task and loan anew. It is safe beside a running server. */
export async function rebuildFacts(db) {
  await recordAll(db, 'tasks', recordTasks);
  await recordAll(db, 'loans', recordLoans);
  // A running server may hold facts that were lost, under codes that have now gone to other records.
  await db.write(countUnnamedChange);
}
