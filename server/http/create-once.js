import { createHash } from 'node:crypto';
import { newId } from '../database/ids.js';
import { exists } from '../database/rows.js';

/**
 * Runs `create(trx, id)` in a transaction and returns the id of the new row of `table`. With an Idempotency-Key the id
 * is derived from the request, so a repeat finds the row of the first, on any server and after any crash.
 */
export async function createOnce(db, request, table, create) {
  const key = request.headers['idempotency-key'];
  const fingerprint = () => JSON.stringify([request.actor.id, key, request.url, request.body]);
  const id = key ? createHash('sha256').update(fingerprint()).digest('hex').slice(0, 24) : newId();
  await db.write(async (trx) => {
    if (key && (await exists(trx.selectFrom(table).where('id', '=', id)))) return;
    await create(trx, id);
  });
  return id;
}
