import { timestamp } from "../../../rules/dates.js";
import { columnAdder, partOf, required } from "../columns.js";

export async function up(db) {
  await columnAdder(db)("properties", "checklistClosedAt", "text");
  // Properties that exist are past their first steps.
  await db
    .updateTable("properties")
    .set({ checklistClosedAt: timestamp() })
    .execute();

  await db.schema
    .createTable("checklistSteps")
    .addColumn("propertyId", "text", partOf("properties"))
    .addColumn("step", "text", required)
    .addColumn("state", "text", required)
    .addPrimaryKeyConstraint("checklistSteps_key", ["propertyId", "step"])
    .execute();
}
