import { sql } from "kysely";
import { createIndex, createPropertyTable, required } from "../columns.js";

const monthOf = (column) => sql`substr(${sql.ref(column)}, 1, 7)`;

export async function up(db) {
  // Statistics add up the stays that lie within a month, and spread the others one by one.
  // Each stay is in one of these two indexes, with all that is read of it.
  const index = (name, order, monthsAre) =>
    createIndex(db, "reservations", name, ["propertyId"])
      .expression(sql`${order}, "channelId", "checkIn", status, amount`)
      .where(monthOf("checkOut"), monthsAre, monthOf("checkIn"));
  await index("withinMonth", monthOf("checkOut"), "=")
    .column("checkOut")
    .execute();
  await index("acrossMonths", sql.ref("checkOut"), "!=").execute();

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
