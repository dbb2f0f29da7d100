import { isOneOf } from '../database/rows.js';
import { toInstant } from '../http/reply-values.js';
import { seesTask, taskViewOf } from './visibility.js';

/** How notifications name these tasks to the actor. */
export async function taskSubjects(db, actor, ids) {
  const view = await taskViewOf(db, actor);
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'title', 'dueAt'])
    .where(isOneOf('id', ids))
    .where(seesTask(view))
    .execute();
  return tasks.map(({ id, title, dueAt }) => ({ id, title, at: toInstant(dueAt) }));
}
