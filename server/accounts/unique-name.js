import { foldName } from '../database/name-keys.js';
import { exists } from '../database/rows.js';
import { fieldProblem } from '../errors.js';

/** The name columns for record `id`, unless another of `siblings` (a query) goes by that name. */
export async function uniqueName(siblings, id, name) {
  const nameKey = foldName(name);
  if (await exists(siblings.where('nameKey', '=', nameKey).where('id', '!=', id)))
    throw fieldProblem('name', 'name_taken');
  return { name, nameKey };
}
