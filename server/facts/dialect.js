import { sql } from 'kysely';
import { isPostgres } from '../database/rows.js';

/** An aggregate: the bytes of every `fact`, end to end, in the order of the key, in which SQLite keeps them. */
export const joinedFacts = (db) =>
  isPostgres(db) ? sql`string_agg("fact", '' order by "endAt", "record")` : sql`cast(string_agg("fact", '') as blob)`;
