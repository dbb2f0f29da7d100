import { isPostgres, parameterOf } from './rows.js';

/**
 * For a statement that runs for nearly every request or file, where building it would cost as much as running it.
 * Gives `(db, values) => rows`. `build(db, values)` runs once for each dialect, and must take every parameter from `values`.
 */
export function compiledOnce(build) {
  const byDialect = new Map();
  return async (db, values) => {
    if (!byDialect.has(isPostgres(db))) {
      const names = Object.fromEntries(Object.keys(values).map((name) => [name, name]));
      byDialect.set(isPostgres(db), build(db, names).compile(db));
    }
    const query = byDialect.get(isPostgres(db));
    const parameters = query.parameters.map((name) => parameterOf(db, values[name]));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
