import { sql } from 'kysely';
import { found } from '../errors.js';
import { openCatalogue } from './catalogue/catalogue.js';
import { planQuery } from './query/plan.js';
import { Finder } from './ranking/finder.js';
import { keyTerms } from './ranking/key-terms.js';
import { either, emptyMatches, keep, scaled } from './ranking/matches.js';
import { MEASURES, firstMatches } from './ranking/order.js';
import { presentHits } from './results/hits.js';

const TERMS = 20;
const DETAILS_WEIGHT = 0.15;
/** A document that shares less than this with the source, beside the source's own weight, is not worth showing. */
const LEAST_LIKENESS = 0.15;

async function loadSource(trx, documentId) {
  const { rows } = await sql`
    select e."number", d."title", d."tags", d."description", t."text"
    from "documents" d
    join "searchEntries" e on e."documentId" = d."id"
    left join "searchTexts" t on t."documentId" = d."id" and t."part" = 0
    where d."id" = ${documentId}`.execute(trx);
  return rows[0];
}

/** The readable documents that share the most of a document's telling words. Runs in a read lane. */
export async function similarDocuments(trx, { actor, documentId, limit }) {
  const { reader } = await openCatalogue(trx, actor);
  const source = await loadSource(trx, documentId);
  found(source && reader.readable[source.number]);

  const finder = new Finder(trx, reader);
  const samples = [
    { text: [source.title, ...JSON.parse(source.tags)].join('\n'), weight: DETAILS_WEIGHT },
    { text: [source.description, source.text].join('\n'), weight: 1 },
  ];
  let matches = emptyMatches();
  for (const [stem, weight] of await keyTerms(finder, samples, TERMS)) {
    matches = either(matches, scaled(await finder.stem(stem), weight));
  }
  const least = LEAST_LIKENESS * matches.weights[matches.numbers.indexOf(source.number)];
  const others = keep(matches, (number, index) => number !== source.number && matches.weights[index] >= least);
  const shown = firstMatches(others, reader.documents, MEASURES.weight, limit);
  return presentHits(trx, finder, shown, planQuery('', []));
}
