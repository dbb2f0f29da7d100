// The index on FTS5. engine.js describes the interface.
import { CompiledQuery, sql } from 'kysely';
import { compiledOnce } from '../../database/compiled-once.js';
import { FREQUENCIES, SEQUENCES, SLOTS, TOKEN_TABLES, pairsOf, sequenceTokensOf } from './layout.js';

export { numberInBlock as newNumber, rangesOf as scopeOf } from './number-blocks.js';

/** Up to this many documents, seeking each in the index is quicker than reading through it. */
const FEW_DOCUMENTS = 5;

/** Likewise, a list shorter than this is read through rather than range by range. */
const SHORT_LIST = 1000;

const run = (trx, text, parameters) => trx.executeQuery(CompiledQuery.raw(text, parameters));

// One value costs a tenth of what a row for each key would. There is none if a `having` in `rest` fails.
async function keysOf(trx, table, rest, parameters) {
  const { rows } = await run(
    trx,
    `select cast(group_concat("${table}".rowid) as blob) as "keys" from ${rest}`,
    parameters,
  );
  return rows[0] && (rows[0].keys ?? Buffer.alloc(0));
}

const phrase = (tokens, endsInPrefix) => `"${tokens}"${endsInPrefix ? '*' : ''}`;

function tokensOfSequence(key, row) {
  const stems = row.split(' ');
  const singles = key % SLOTS === 0 ? [] : new Set(stems);
  return [...pairsOf(stems), ...singles].join(' ');
}

const insertInto = (table) =>
  compiledOnce(
    (_, { key, tokens }) => sql`insert into ${sql.table(table)} (rowid, "tokens") values (${key}, ${tokens})`,
  );
const INSERTS = Object.fromEntries(TOKEN_TABLES.map((table) => [table, insertInto(table)]));

export async function insert(trx, table, rows) {
  // A statement of several rows would make FTS5 write out a segment of its own.
  for (const [key, row] of rows) {
    const tokens = table === SEQUENCES ? tokensOfSequence(key, row) : row;
    await INSERTS[table](trx, { key: BigInt(key), tokens });
  }
}

export const remove = (trx, table, number) =>
  run(trx, `delete from "${table}" where rowid >= ? and rowid < ?`, [
    BigInt(number * SLOTS),
    BigInt((number + 1) * SLOTS),
  ]);

const keysInRanges = (trx, table, query, ranges) =>
  keysOf(
    trx,
    table,
    `json_each(?) cross join "${table}"(?)
    where "${table}".rowid >= (value ->> 0) * ${SLOTS} and "${table}".rowid < (value ->> 1) * ${SLOTS}`,
    [JSON.stringify(ranges), query],
  );

function firstKeys(trx, table, rows, parameters, limit) {
  // Without a limit SQLite flattens the subquery.
  if (!limit) return keysOf(trx, table, `(${rows}) as "${table}"`, parameters);
  return keysOf(trx, table, `(${rows} limit ?) as "${table}"`, [...parameters, limit]);
}

async function matching(trx, table, query, { limit, ranges }) {
  const rows = `select rowid from "${table}"(?)`;
  if (!ranges) return firstKeys(trx, table, rows, [query], limit);
  const whole = `(${rows} limit ${SHORT_LIST}) as "${table}" having count(*) < ${SHORT_LIST}`;
  return (await keysOf(trx, table, whole, [query])) ?? keysInRanges(trx, table, query, ranges);
}

const rangesOfEach = (numbers) => Array.from(numbers, (number) => [number, number + 1]);

export function find(trx, table, { token, isPrefix }, { limit, scope: ranges, numbers }) {
  if (!isPrefix && numbers) return keysInRanges(trx, table, phrase(token), rangesOfEach(numbers));
  if (!isPrefix) return matching(trx, table, phrase(token), { limit, ranges });
  // A prefix query merges its lists before it gives a row, at up to ten times the cost of reading them in turn.
  if (table !== FREQUENCIES) return matching(trx, table, phrase(token, isPrefix), { limit });
  const completions = 'select doc as rowid from temp."frequencyTokens" where term >= ? and term <= ?';
  return firstKeys(trx, table, completions, [token, `${token}\u{10ffff}`], limit);
}

export function findRuns(trx, table, runs, numbers, ranges) {
  const tokensOf = (stems) => (table === SEQUENCES ? sequenceTokensOf(stems) : stems).join(' ');
  const query = runs.map(({ stems, endsInPrefix }) => phrase(tokensOf(stems), endsInPrefix)).join(' OR ');
  if (numbers?.length <= FEW_DOCUMENTS) return keysInRanges(trx, table, query, rangesOfEach(numbers));
  // Each range would merge a prefix's lists again.
  return matching(trx, table, query, runs.some((some) => some.endsInPrefix) ? {} : { ranges });
}

export const allKeys = (trx, table) => keysOf(trx, table, `"${table}"`);

// There is one writer at a time, so stamps are committed in order.
export const nextStamp = sql`(select coalesce(max("stamp"), 0) + 1 from "searchEntries")`;

const insertWords = compiledOnce(
  (_, { words }) =>
    sql`insert or ignore into "searchWords" ("word", "stamp") select value, ${nextStamp} from json_each(${words})`,
);

export const addWords = (trx, words) => insertWords(trx, { words });

export async function beginSearch(trx) {
  const tokens = `fts5vocab(main, "${FREQUENCIES}", instance)`;
  await run(trx, `create virtual table if not exists temp."frequencyTokens" using ${tokens}`);
}

export const openingColumns = sql`${nextStamp} as "settled", ${nextStamp} as "horizon"`;

const PAGES_PER_MERGE = 100;

/** Merges segments for a moment, and says whether more remain. Each lookup has to visit every segment. */
export async function compact(trx) {
  const changes = async () => (await run(trx, 'select total_changes() as "count"')).rows[0].count;
  for (const table of TOKEN_TABLES) {
    const before = await changes();
    await run(trx, `insert into "${table}" ("${table}", rank) values ('merge', ${-PAGES_PER_MERGE})`);
    // FTS5's documented sign that a merge found work to do.
    if ((await changes()) - before >= 2) return true;
  }
  return false;
}
