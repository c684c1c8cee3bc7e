import {
  createIndex,
  createPropertyTable,
  mayReferTo,
  primaryKey,
  refersTo,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "reservations")
    .addColumn("roomId", "text", refersTo("rooms"))
    .addColumn("channelId", "text", mayReferTo("channels"))
    .addColumn("source", "text", required)
    .addColumn("externalId", "text")
    .addColumn("soldVia", "text")
    .addColumn("checkIn", "text", required)
    .addColumn("checkOut", "text", required)
    .addColumn("guestName", "text")
    .addColumn("guestPhone", "text")
    .addColumn("adults", "integer")
    .addColumn("children", "integer")
    .addColumn("amount", "bigint")
    .addColumn("amountIsNet", "integer", required)
    .addColumn("amountIsTyped", "integer", required)
    .addColumn("paidAmount", "bigint", required)
    .addColumn("paymentMethod", "text", required)
    .addColumn("discountId", "text")
    .addColumn("status", "text", required)
    .addColumn("pending", "integer", required)
    .addColumn("missing", "integer", required)
    .addColumn("overbooked", "integer", startsAt(0))
    .addColumn("memo", "text", required)
    .addColumn("lockedFields", "text", required)
    // The room that the channel sold, which differs from roomId once the owner moves the stay.
    .addColumn("soldRoomId", "text")
    // The calendar link that lists the stay.
    .addColumn("mappingId", "text")
    .addColumn("intake", "text", required)
    .addColumn("claim", "bigint", required)
    .addColumn("search", "text", required)
    .addColumn("version", "integer", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .execute();

  const index = (name, columns) =>
    createIndex(db, "reservations", name, columns).execute();
  await index("list", [
    "propertyId",
    "checkIn",
    "id",
    "checkOut",
    "status",
    "search",
  ]);
  await index("holds", ["roomId", "checkOut", "checkIn", "status"]);
  await index("departures", [
    "propertyId",
    "checkOut",
    "checkIn",
    "overbooked",
    "missing",
    "pending",
  ]);
  await index("identity", ["channelId", "externalId"]);
  await index("sold", ["channelId", "soldRoomId", "checkOut", "checkIn"]);

  await db.schema
    .createTable("reservationEvents")
    .addColumn("id", "text", primaryKey)
    .addColumn("reservationId", "text", refersTo("reservations"))
    .addColumn("position", "bigint", required)
    .addColumn("at", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("actorId", "text", required)
    .addColumn("actorName", "text")
    .addColumn("change", "text", required)
    .addColumn("note", "text")
    .execute();
  await createIndex(db, "reservationEvents", "reservation", [
    "reservationId",
  ]).execute();

  await db.schema
    .createTable("appliedEdits")
    .addColumn("reservationId", "text", refersTo("reservations"))
    .addColumn("changeId", "text", required)
    .addColumn("version", "integer", required)
    .addPrimaryKeyConstraint("appliedEdits_key", ["reservationId", "changeId"])
    .execute();
}
