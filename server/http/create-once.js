import { derivedId, newId } from '../database/ids.js';
import { exists } from '../database/rows.js';

/**
 * Runs `create(trx, id)` in a transaction and returns the id of the new row of `table`. With an Idempotency-Key the id
 * is derived from the request, so a repeat finds the row of the first, on any server and after any crash.
 */
export async function createOnce(db, request, table, create) {
  const key = request.headers['idempotency-key'];
  const id = key ? derivedId(request.actor.id, key, request.url, request.body) : newId();
  await db.write(async (trx) => {
    if (key && (await exists(trx.selectFrom(table).where('id', '=', id)))) return;
    await create(trx, id);
  });
  return id;
}
