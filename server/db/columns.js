// Column shapes for migrations. Released migrations depend on them, so only add.
export const required = (column) => column.notNull();

export const primaryKey = (column) => column.primaryKey().notNull();

export const startsAt = (value) => (column) =>
  column.notNull().defaultTo(value);

export const mayReferTo = (table) => (column) =>
  column.references(`${table}.id`);

export const refersTo = (table) => (column) =>
  mayReferTo(table)(column).notNull();

/** The row goes when the row that it refers to goes. */
export const partOf = (table) => (column) =>
  refersTo(table)(column).onDelete("cascade");

/** A table of one property's records, each with an id. */
export const createPropertyTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn("id", "text", primaryKey)
    .addColumn("propertyId", "text", refersTo("properties"));

export const createIndex = (db, table, name, columns) =>
  db.schema.createIndex(`${table}_${name}`).on(table).columns(columns);

/** Gives `(table, name, type, shape?)`, which adds that column. */
export const columnAdder =
  (db) =>
  (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
