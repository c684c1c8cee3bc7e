import {
  createIndex,
  createPropertyTable,
  primaryKey,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "notices")
    .addColumn("position", "bigint", required)
    .addColumn("kind", "text", required)
    .addColumn("reservationId", "text")
    .addColumn("channelId", "text")
    .addColumn("details", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "notices", "list", [
    "propertyId",
    "position",
  ]).execute();

  await db.schema
    .createTable("outgoingMail")
    .addColumn("id", "text", primaryKey)
    .addColumn("to", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("sealedText", "text", required)
    .addColumn("attempts", "integer", startsAt(0))
    .addColumn("dueAt", "text", required)
    .execute();
}
