import { isOneOf } from '../database/rows.js';
import { visibleLoans } from './policy.js';
import { presentLoans } from './presenters.js';

/** How notifications name these loans to the actor. */
export async function loanSubjects(db, actor, ids) {
  const loans = await visibleLoans(db, actor).selectAll().where(isOneOf('id', ids)).execute();
  const presented = await presentLoans(db, actor, loans);
  return presented.map(({ id, documentTitle, dueAt, borrowerName }) => ({
    id,
    title: documentTitle,
    at: dueAt,
    personName: borrowerName,
  }));
}
