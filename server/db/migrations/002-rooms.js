import {
  createIndex,
  createPropertyTable,
  partOf,
  required,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "rooms")
    .addColumn("name", "text", required)
    .addColumn("units", "integer", required)
    .addColumn("basePrice", "bigint", required)
    .addColumn("maxGuests", "integer", required)
    .addColumn("position", "bigint", required)
    .addColumn("createdAt", "text", required)
    .addColumn("archivedAt", "text")
    .execute();
  await createIndex(db, "rooms", "property", ["propertyId"]).execute();

  await createPropertyTable(db, "closures")
    .addColumn("roomId", "text", partOf("rooms"))
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addColumn("units", "integer")
    .addColumn("note", "text", required)
    .execute();
  await createIndex(db, "closures", "room", ["roomId", "to"]).execute();
  await createIndex(db, "closures", "property", ["propertyId", "to"]).execute();
}
