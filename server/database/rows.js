import { PostgresAdapter, sql } from 'kysely';

// Both databases take about 32,000 parameters in a statement.
const PARAMETERS_PER_INSERT = 20_000;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export async function insertRows(trx, table, rows) {
  if (rows.length === 0) return;
  const size = Math.floor(PARAMETERS_PER_INSERT / Object.keys(rows[0]).length);
  for (let start = 0; start < rows.length; start += size) {
    await trx
      .insertInto(table)
      .values(rows.slice(start, start + size))
      .execute();
  }
}

/** `column in (values)`, which PostgreSQL refuses for an empty list. Use as `.where(isOneOf('id', ids))`. */
export const isOneOf = (column, values) => (eb) =>
  values.length ? eb(column, 'in', [...new Set(values)]) : eb.lit(false);

/** SQLite takes a list as JSON. */
export const parameterOf = (db, value) => (Array.isArray(value) && !isPostgres(db) ? JSON.stringify(value) : value);

/** As `isOneOf`, for a list of any length: it travels as one parameter, so SQLite's cap on them does not apply. */
export const isAmong = (db, column, values) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select "value" from json_each(${parameterOf(db, values)}))`;

export async function exists(query) {
  const row = await query
    .select((eb) => eb.lit(1).as('found'))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Groups rows into a Map of arrays by one column. */
export function groupBy(rows, column, pick = (row) => row) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(pick(row));
  }
  return groups;
}
