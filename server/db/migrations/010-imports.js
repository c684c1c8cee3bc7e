import { refersTo, required } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("importChoices")
    .addColumn("propertyId", "text", refersTo("properties"))
    // A channel's id, or "list" for the owner's own list.
    .addColumn("subject", "text", required)
    .addColumn("choices", "text", required)
    .addPrimaryKeyConstraint("importChoices_key", ["propertyId", "subject"])
    .execute();
}
