import { createIndex, createPropertyTable, required } from "../columns.js";

export async function up(db) {
  // Holds all that statistics read, so that they never visit the table.
  await createIndex(db, "reservations", "sales", [
    "propertyId",
    "checkOut",
    "checkIn",
    "status",
    "channelId",
    "amount",
  ]).execute();

  await createPropertyTable(db, "assistantRequests")
    .addColumn("position", "bigint", required)
    .addColumn("prompt", "text", required)
    .addColumn("answer", "text", required)
    .addColumn("suggestedDiscount", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "assistantRequests", "list", [
    "propertyId",
    "position",
  ]).execute();
}
