import { derivedId, newId } from '../database/ids.js';
import { exists } from '../database/rows.js';

/**
 * Runs `create(trx, id)` for a new row of `table`, and gives the reply. With an Idempotency-Key the id is derived from
 * the request, so a repeat finds the row of the first, on any server and after any crash.
 *
 * `read(id)` answers as a GET would, since a repeat may come after its sender has lost access. Where a creator can make
 * what they may not see, `readCreated(trx, id)` answers the first request alone.
 */
export async function createOnce(db, request, table, { create, read, readCreated }) {
  const key = request.headers['idempotency-key'];
  const id = key ? derivedId(request.actor.id, key, request.url, request.body) : newId();
  const created = await db.write(async (trx) => {
    if (key && (await exists(trx.selectFrom(table).where('id', '=', id)))) return undefined;
    await create(trx, id);
    return readCreated?.(trx, id);
  });
  return created ?? read(id);
}
