import {
  createIndex,
  createPropertyTable,
  mayReferTo,
  partOf,
  primaryKey,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("userId", "text", partOf("users"))
    .addColumn("expiresAt", "text", required)
    .execute();

  await db.schema
    .createTable("setupTokens")
    .addColumn("tokenHash", "text", primaryKey)
    .execute();

  await db.schema
    .createTable("properties")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("checkInTime", "text", required)
    .addColumn("checkOutTime", "text", required)
    .addColumn("currency", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("revision", "bigint", startsAt(0))
    .addColumn("createdAt", "text", required)
    .execute();

  await createPropertyTable(db, "members")
    .addColumn("userId", "text", mayReferTo("users"))
    .addColumn("email", "text", required)
    .addColumn("role", "text", required)
    .addColumn("status", "text", required)
    .addColumn("inviteHash", "text")
    .addColumn("inviteExpiresAt", "text")
    .addColumn("noticePreferences", "text", startsAt("{}"))
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "members", "user", ["userId"]).unique().execute();
}
