// Cancelling a done task was packed as a reopening, and is now an edit of its own kind.
const [REOPENED, CANCELLED_DONE] = [2, 3];

/** An edit's bytes in a task's fact: its kind, then its time. */
function packedEdit(kind, at) {
  const bytes = Buffer.alloc(9, kind);
  bytes.writeDoubleLE(at, 1);
  return bytes;
}

export async function up(db) {
  const changes = await db
    .selectFrom('taskChanges')
    .innerJoin('factCodes', 'factCodes.id', 'taskChanges.taskId')
    .select(['code', 'at'])
    .where('fromStatus', '=', 'done')
    .where('toStatus', '=', 'cancelled')
    .execute();
  for (const { code, at } of changes) {
    // A task has the same fact in each of its scopes, with the edits at its end.
    const row = await db.selectFrom('taskFacts').select('fact').where('record', '=', code).limit(1).executeTakeFirst();
    const place = row?.fact.lastIndexOf(packedEdit(REOPENED, at)) ?? -1;
    if (place < 0) continue;
    row.fact[place] = CANCELLED_DONE;
    await db.updateTable('taskFacts').set(row).where('record', '=', code).execute();
  }
}
