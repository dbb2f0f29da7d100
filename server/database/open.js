/**
 * Opens SQLite in DATA_DIR, or PostgreSQL when DATABASE_URL is set. Either gives:
 * - `dialect`: 'sqlite' or 'postgres'
 * - `read`: a Kysely instance for queries outside a transaction
 * - `write(work)`: runs `work(trx)` as one serializable, durable transaction. It may run `work` again after a
 *   conflict, so `work` touches nothing but `trx`. Only through `returning` does a statement say what it changed
 * - `snapshot(work)`: runs `work(trx)` against one unchanging state, for the read lanes
 * - `migrator`: the Kysely instance that migrations run on
 */
export async function openDatabase(config, options = {}) {
  if (config.DATABASE_URL) return (await import('./postgres.js')).openPostgres(config.DATABASE_URL, options);
  return (await import('./sqlite.js')).openSqlite(config.DATA_DIR, options);
}
