import {
  createIndex,
  createPropertyTable,
  mayReferTo,
  partOf,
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
    .addColumn("recentSyncs", "text", startsAt("[]"))
    .addColumn("syncDueAt", "text")
    .addColumn("sealedBookingFeed", "text")
    .addColumn("feedCursor", "text")
    .addColumn("refusesInventory", "integer", startsAt(0))
    .addColumn("createdAt", "text", required)
    .addColumn("archivedAt", "text")
    .execute();
  await createIndex(db, "channels", "property", ["propertyId"]).execute();
  await createIndex(db, "channels", "due", ["syncDueAt"]).execute();

  await createPropertyTable(db, "mappings")
    .addColumn("channelId", "text", refersTo("channels"))
    .addColumn("externalRoomCode", "text", required)
    // Null marks a product that is not a room, such as a barbecue set.
    .addColumn("roomId", "text", mayReferTo("rooms"))
    .addColumn("sealedFeedUrl", "text")
    .addColumn("feedUrlHash", "text")
    .addColumn("sealedExportToken", "text")
    .addColumn("exportTokenHash", "text")
    .addColumn("exportReadAt", "text")
    .addColumn("exportReadHash", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "mappings", "channel", ["channelId"]).execute();
  await createIndex(db, "mappings", "link", ["propertyId", "feedUrlHash"])
    .unique()
    .execute();
  await createIndex(db, "mappings", "export", ["exportTokenHash"]).execute();

  // How each of a channel's connections last went. `source` is a mapping's id
  // for its calendar link, or "feed" or "inventory".
  await db.schema
    .createTable("sourceStates")
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("source", "text", required)
    .addColumn("checkedAt", "text", required)
    .addColumn("goodAt", "text")
    .addColumn("found", "text")
    .addColumn("problem", "text")
    .addColumn("retryAt", "text")
    .addColumn("quietUntil", "text")
    .addPrimaryKeyConstraint("sourceStates_key", ["channelId", "source"])
    .execute();
}
