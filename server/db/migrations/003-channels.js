import {
  createIndex,
  createPropertyTable,
  mayReferTo,
  refersTo,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "channels")
    .addColumn("code", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("externalAccount", "text", startsAt(""))
    .addColumn("commissionPct", "double precision", startsAt(0))
    .addColumn("status", "text", startsAt("connected"))
    .addColumn("lastSyncAt", "text")
    .addColumn("lastError", "text")
    .addColumn("lastMessageAt", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("archivedAt", "text")
    .execute();
  await createIndex(db, "channels", "property", ["propertyId"]).execute();

  await createPropertyTable(db, "mappings")
    .addColumn("channelId", "text", refersTo("channels"))
    .addColumn("externalRoomCode", "text", required)
    // Null marks a product that is not a room, such as a barbecue set.
    .addColumn("roomId", "text", mayReferTo("rooms"))
    .addColumn("sealedFeedUrl", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "mappings", "channel", ["channelId"]).execute();
}
