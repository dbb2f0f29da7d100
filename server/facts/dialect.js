// The only two things that SQLite and PostgreSQL say differently about facts.
import { PostgresAdapter, sql } from 'kysely';

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A condition: `column` is one of `values`. They travel as one parameter, so any number of them makes one statement. */
export const isAmong = (db, column, values) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select "value" from json_each(${JSON.stringify(values)}))`;

/** An aggregate: the bytes of every `fact`, end to end, in the order of the key, in which SQLite keeps them. */
export const joinedFacts = (db) =>
  isPostgres(db) ? sql`string_agg("fact", '' order by "endAt", "record")` : sql`cast(string_agg("fact", '') as blob)`;
