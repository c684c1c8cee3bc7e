import { partOf } from "../columns.js";

const TRUSTS_OF = {
  lastMailAt: ["verified", "unverified"],
  lastForwardedAt: ["forwarded"],
};

export async function up(db) {
  // When a message of the channel last came by itself. `lastMessageAt` counts pasted ones too.
  for (const [column, trusts] of Object.entries(TRUSTS_OF)) {
    await db.schema.alterTable("channels").addColumn(column, "text").execute();
    await db
      .updateTable("channels")
      .set((row) => ({
        [column]: row
          .selectFrom("inputs")
          .select(({ fn }) => fn.max("receivedAt").as("last"))
          .whereRef("inputs.channelId", "=", "channels.id")
          .where("route", "=", "message")
          .where("trust", "in", trusts),
      }))
      .execute();
  }

  await db.schema
    .createTable("seenOverbookings")
    .addColumn("reservationId", "text", partOf("reservations"))
    .addColumn("userId", "text", partOf("users"))
    .addPrimaryKeyConstraint("seenOverbookings_key", [
      "reservationId",
      "userId",
    ])
    .execute();
}
