import { createIndex, createPropertyTable, required } from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "discounts")
    .addColumn("name", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("startDate", "text")
    .addColumn("endDate", "text")
    .addColumn("valueType", "text", required)
    .addColumn("value", "bigint", required)
    .addColumn("minNights", "integer")
    .addColumn("weekdays", "text")
    .addColumn("daysBeforeMin", "integer")
    .addColumn("roomIds", "text", required)
    .addColumn("channelIds", "text", required)
    .addColumn("active", "integer", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "discounts", "property", ["propertyId"]).execute();
}
