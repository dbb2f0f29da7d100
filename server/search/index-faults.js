// Compares the index with the records, for `ewms check`.
import { sql } from 'kysely';
import { engineOf } from './index/engine.js';
import { numberOf, parseKeys } from './index/keys.js';
import { DETAILS, FREQUENCIES, SEQUENCES, TOKEN_TABLES } from './index/layout.js';
import { detailsHashOf } from './indexing.js';

const DOCUMENTS_PER_READ = 2000;

async function numbersIn(trx, table) {
  return new Set(parseKeys(await engineOf(trx).allKeys(trx, table)).map(numberOf));
}

async function indexedNumbers(trx) {
  const indexed = {};
  for (const table of TOKEN_TABLES) indexed[table] = await numbersIn(trx, table);
  return indexed;
}

/** The numbers under which the index holds rows that belong to no document. */
export async function strayNumbers(trx, indexed) {
  const entries = await trx
    .selectFrom('searchEntries')
    .innerJoin('documents', 'id', 'documentId')
    .select('number')
    .execute();
  const strays = new Set(Object.values(indexed ?? (await indexedNumbers(trx))).flatMap((numbers) => [...numbers]));
  for (const { number } of entries) strays.delete(number);
  return strays;
}

async function* documentsWithEntries(trx) {
  for (let lastId = ''; lastId !== undefined;) {
    const { rows } = await sql`
      select d."id", d."title", d."fileName", d."tags", d."description", d."textStatus",
        e."number", e."detailsHash", e."titleWords", e."textWords", e."partCount",
        (select count(*) from "searchTexts" t where t."documentId" = d."id") as "storedParts"
      from "documents" d left join "searchEntries" e on e."documentId" = d."id"
      where d."id" > ${lastId} order by d."id" limit ${DOCUMENTS_PER_READ}`.execute(trx);
    yield* rows;
    lastId = rows.at(-1)?.id;
  }
}

function faultOf(document, indexed) {
  const isIn = (table) => indexed[table].has(document.number);
  if (document.number === null) return 'is not in the search index';
  if (document.detailsHash !== detailsHashOf(document)) return 'is indexed under an earlier title, tags or description';
  if (document.titleWords > 0 && !isIn(DETAILS)) return 'cannot be found by its title';
  if (document.storedParts !== document.partCount) return 'has lost a part of its extracted text';
  if (document.textStatus === 'ready' && document.partCount === 0) return 'was read, but its text is not stored';
  const hasWords = document.textWords > 0;
  if (isIn(FREQUENCIES) !== hasWords || isIn(SEQUENCES) !== hasWords) return 'is not indexed by the text that it has';
}

/** A sentence for each way in which the index differs from the records. */
export const indexFaults = (db) =>
  db.snapshot(async (trx) => {
    const indexed = await indexedNumbers(trx);
    const faults = [];
    for await (const document of documentsWithEntries(trx)) {
      const fault = faultOf(document, indexed);
      if (fault) faults.push(`Document ${document.id} ${fault}.`);
    }
    const { size } = await strayNumbers(trx, indexed);
    if (size > 0) faults.push(`The search index holds documents that no longer exist: ${size}.`);
    return faults;
  });
