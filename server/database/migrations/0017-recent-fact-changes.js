// Names the records of a block's latest changes. Those before this migration go unnamed, as any older ones do.
export async function up(db) {
  await db.schema
    .alterTable('factVersions')
    .addColumn('recent', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
}
