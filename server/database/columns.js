// Column options for migrations. Released migrations use them, so their meaning never changes.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const references = (target) => (column) => column.notNull().references(target);
export const mayReference = (target) => (column) => column.references(target);
export const ownedBy = (target) => (column) => column.notNull().references(target).onDelete('cascade');

export const createIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_').slice(0, 63))
    .on(table)
    .columns(columns);
