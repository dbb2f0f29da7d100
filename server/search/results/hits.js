import { sql } from 'kysely';
import { FORMATS, typeOfFormat } from '../../../domain/formats.js';
import { compiledOnce } from '../../database/compiled-once.js';
import { isAmong } from '../../database/rows.js';
import { toInstant } from '../../http/reply-values.js';
import { FIELDS, TEXT_TIER } from '../index/layout.js';
import { markedClauses, matcherOf } from '../matcher.js';
import { findPassage, likeliestParts } from './passages.js';
import { hasSnippetOfOneClause, markedParts, snippetOf } from './snippet.js';

const loadRows = compiledOnce(
  (trx, { ids }) => sql`
    select d."id", d."title", d."fileName", d."description", d."tags", d."format", d."version", d."folderId",
      d."ownerId", d."updatedAt", d."sizeBytes", d."lendable", d."loanStatus", d."textStatus", d."pageCount",
      u."displayName" as "ownerName", t."text" as "opening"
    from "documents" d
    join "users" u on u."id" = d."ownerId"
    left join "searchTexts" t on t."documentId" = d."id" and t."part" = 0
    where ${isAmong(trx, 'd.id', ids)}`,
);

// A Word file need not record where its pages break, and then all of it would seem to be on page 1.
const pageUnitOf = ({ format, pageCount }) =>
  format === 'docx' && pageCount === 1 ? null : (FORMATS[format]?.pageUnit ?? null);

/** From the description if that is why it matched, or if the text has none of the words and there is one. */
function chooseSnippet(row, matchedIn, passage, match) {
  const prefersDescription = row.description && (matchedIn === 'description' || passage.spans.length === 0);
  if (prefersDescription) return { ...snippetOf(row.description, match(row.description)), page: null };
  const snippet = snippetOf(passage.text, passage.spans);
  const hasPages = pageUnitOf(row) && snippet.parts.length > 0;
  return { ...snippet, page: hasPages ? passage.firstPage + snippet.pageOffset : null };
}

function presentHit(reader, row, matchedIn, passage, match) {
  const tags = JSON.parse(row.tags);
  const snippet = chooseSnippet(row, matchedIn, passage, match);
  const isInReadableFolder = Boolean(reader.folder(row.folderId));
  const path = isInReadableFolder ? reader.foldersDownTo(row.folderId) : [];
  return {
    id: row.id,
    title: row.title,
    titleParts: markedParts(row.title, match(row.title)),
    fileName: row.fileName,
    type: typeOfFormat(row.format),
    format: row.format,
    version: row.version,
    tags,
    matchedTags: tags.filter((tag) => match(tag).length > 0),
    matchedIn,
    snippet: snippet.parts,
    snippetCut: snippet.cut,
    page: snippet.page,
    pageUnit: pageUnitOf(row),
    folderId: isInReadableFolder ? row.folderId : null,
    folderPath: path.filter((folder) => folder.parentId).map(({ id, name }) => ({ id, name })),
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    updatedAt: toInstant(row.updatedAt),
    sizeBytes: row.sizeBytes,
    lendable: Boolean(row.lendable),
    loanStatus: row.loanStatus,
    textStatus: row.textStatus,
  };
}

/** Presents the matches `shown`, as `firstMatches` gives them. */
export async function presentHits(trx, finder, shown, plan) {
  if (shown.length === 0) return [];
  const { partCount } = finder.reader.documents.columns;
  const long = shown.map(({ number }) => number).filter((number) => partCount[number] > 1);
  const [loaded, likely] = await Promise.all([
    loadRows(trx, { ids: shown.map(({ id }) => id) }),
    likeliestParts(finder, plan, long),
  ]);
  const rows = new Map(loaded.map((row) => [row.id, row]));
  const hasWords = plan.wanted.length > 0;
  const clauses = markedClauses(plan);
  const match = matcherOf(clauses);
  const matchText = (text) => match(text, clauses.length === 1 ? hasSnippetOfOneClause : undefined);
  const hits = [];
  for (const { id, number, tier } of shown) {
    const row = rows.get(id);
    const text = { id, opening: row.opening, partCount: partCount[number] };
    const passage = await findPassage(trx, text, matchText, likely.get(number), hasWords && tier === TEXT_TIER);
    hits.push(presentHit(finder.reader, row, hasWords ? FIELDS[tier] : null, passage, match));
  }
  return hits;
}
