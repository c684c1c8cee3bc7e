import { primaryKey, required } from "../columns.js";

export async function up(db) {
  // A restore that the owner has not yet said they checked.
  await db.schema
    .createTable("restores")
    .addColumn("propertyId", "text", primaryKey)
    .addColumn("backupAt", "text", required)
    .addColumn("restoredAt", "text", required)
    // Whether the members and addresses of the replaced database could be read.
    .addColumn("isCarried", "integer", required)
    // As JSON, the coming stays that only the replaced database had.
    .addColumn("lostStays", "text", required)
    .execute();
}
