import {
  createIndex,
  createPropertyTable,
  partOf,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "forwardingAddresses")
    .addColumn("tokenHash", "text", (column) => column.notNull().unique())
    .addColumn("sealedToken", "text", required)
    .addColumn("lastReceivedAt", "text")
    .execute();

  await createPropertyTable(db, "mailboxes")
    .addColumn("host", "text", required)
    .addColumn("port", "integer", required)
    .addColumn("secure", "integer", required)
    .addColumn("username", "text", required)
    .addColumn("sealedPassword", "text", required)
    .addColumn("folder", "text", required)
    .addColumn("uidValidity", "text")
    .addColumn("lastUid", "bigint", startsAt(0))
    // Mail up to this UID was there before the mailbox was connected.
    .addColumn("lastOldUid", "bigint", startsAt(0))
    .addColumn("failures", "integer", startsAt(0))
    .addColumn("retryAt", "text")
    .addColumn("errorCode", "text")
    .addColumn("lastCheckedAt", "text")
    .addColumn("lastBookingAt", "text")
    .execute();

  for (const table of ["forwardingAddresses", "mailboxes"]) {
    await createIndex(db, table, "property", ["propertyId"]).unique().execute();
  }

  // The channels whose bookings come by a mailbox, and so fail with it.
  await db.schema
    .createTable("mailboxChannels")
    .addColumn("mailboxId", "text", partOf("mailboxes"))
    .addColumn("channelId", "text", partOf("channels"))
    .addPrimaryKeyConstraint("mailboxChannels_key", ["mailboxId", "channelId"])
    .execute();
}
