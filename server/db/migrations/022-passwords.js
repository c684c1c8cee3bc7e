import {
  columnAdder,
  mayReferTo,
  partOf,
  primaryKey,
  refersTo,
  required,
} from "../columns.js";

/** Members who were removed before now are known only from what they did to reservations. */
async function recallFormerMembers(db) {
  const actors = await db
    .selectFrom("reservationEvents")
    .innerJoin("reservations", "reservations.id", "reservationId")
    .select(["propertyId", "actorName as email", "actorId as userId"])
    .where("actorName", "like", "%@%")
    .where("actorId", "not in", db.selectFrom("users").select("id"))
    .where("actorId", "not in", db.selectFrom("channels").select("id"))
    .groupBy(["propertyId", "actorName", "actorId"])
    .orderBy(({ fn }) => fn.max("at"), "desc")
    .execute();
  for (const actor of actors) {
    await db
      .insertInto("formerMembers")
      .values(actor)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function up(db) {
  await db.schema
    .createTable("passwordLinks")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("userId", "text", partOf("users"))
    // The owner who made it. A mailed link has none.
    .addColumn("madeBy", "text", (column) =>
      mayReferTo("users")(column).onDelete("cascade"),
    )
    .addColumn("expiresAt", "text", required)
    .execute();

  // After this, a mail is of no use and is not sent.
  await columnAdder(db)("outgoingMail", "expiresAt", "text");

  await db.schema
    .createTable("formerMembers")
    .addColumn("propertyId", "text", refersTo("properties"))
    .addColumn("email", "text", required)
    .addColumn("userId", "text", required)
    .addPrimaryKeyConstraint("formerMembers_key", ["propertyId", "email"])
    .execute();
  await recallFormerMembers(db);
}
