// A document's entry: the number by which the index knows it, and what the index holds of it.
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once.js';
import { engineOf } from './index/engine.js';

export const NOTHING_HELD = { detailsHash: null, titleWords: 0, textWords: 0, partCount: 0 };

const selectEntry = compiledOnce(
  (_, { documentId }) => sql`
    select "number", "documentId", "detailsHash", "titleWords", "textWords", "partCount", f."aclId" as "folderAclId"
    from "documents" d join "folders" f on f."id" = d."folderId" left join "searchEntries" e on e."documentId" = d."id"
    where d."id" = ${documentId}`,
);

const insertEntry = compiledOnce(
  (_, { number, documentId, home }) => sql`
    insert into "searchEntries" ("number", "documentId", "home", "stamp") values (${number}, ${documentId}, ${home}, 0)`,
);

// No upsert and no RETURNING: either makes FTS5 write out all that the transaction has added so far.
export async function entryOf(trx, documentId) {
  const [entry] = await selectEntry(trx, { documentId });
  if (entry.number !== null) return entry;
  const home = entry.folderAclId;
  const number = await engineOf(trx).newNumber(trx, home);
  await insertEntry(trx, { number, documentId, home });
  return { number, documentId, ...NOTHING_HELD };
}

/** Ends every change. The new stamp is what tells the catalogues of it. */
export const saveEntry = compiledOnce((trx, { number, documentId, detailsHash, titleWords, textWords, partCount }) =>
  trx
    .updateTable('searchEntries')
    .set({ documentId, detailsHash, titleWords, textWords, partCount, stamp: engineOf(trx).nextStamp })
    .where('number', '=', number),
);
