import { primaryKey, required } from "../columns.js";

export async function up(db) {
  // A property's last restore.
  await db.schema
    .createTable("restores")
    .addColumn("propertyId", "text", primaryKey)
    .addColumn("backupAt", "text", required)
    .addColumn("restoredAt", "text", required)
    .addColumn("checkedAt", "text")
    // Whether the members and addresses of the replaced database could be read.
    .addColumn("isCarried", "integer", required)
    // As JSON, the coming stays that the backup lacks or has on other nights.
    .addColumn("lostStays", "text", required)
    .execute();
}
