// Database format 5 begins here: nightly prices, what a stay agreed and owes, and a wider search.
import { sql } from "kysely";
import { namePatternOf, searchTextOf } from "../../../rules/search.js";
import { columnAdder, createIndex, startsAt } from "../columns.js";

async function renewSearch(db) {
  const stays = await db
    .selectFrom("reservations")
    .select(["id", "search", "guestName", "guestPhone", "externalId", "memo"])
    .execute();
  for (const stay of stays) {
    const search = searchTextOf(stay);
    if (search === stay.search) continue;
    await db
      .updateTable("reservations")
      .set({ search, namePattern: namePatternOf(stay) })
      .where("id", "=", stay.id)
      .execute();
  }
}

export async function up(db) {
  const add = columnAdder(db);

  await add("rooms", "fridayPrice", "bigint");
  await add("rooms", "saturdayPrice", "bigint");
  // As JSON: [{ name, from, to, basePrice, fridayPrice?, saturdayPrice? }].
  await add("rooms", "seasons", "text");
  await add("rooms", "baseGuests", "integer");
  await add("rooms", "extraGuestPrice", "bigint");

  // As JSON, or null if all nights cost the same: for each, what its units cost and then each extra guest.
  await add("reservations", "agreedNights", "text");
  // The day of a check-out before its time.
  await add("reservations", "leftOn", "text");
  await add("reservations", "refundedAmount", "bigint", startsAt(0));
  await add("reservations", "payBy", "text");
  await createIndex(db, "reservations", "due", [
    "propertyId",
    "status",
    "payBy",
  ])
    .where("payBy", "is not", null)
    .execute();
  await createIndex(db, "reservations", "owing", [
    "propertyId",
    "checkIn",
    "id",
  ])
    .where(sql`"paymentMethod" != 'channel'`)
    .where(sql`amount > "paidAmount" - "refundedAmount"`)
    .execute();

  await add("reservations", "namePattern", "text");
  await db.schema.dropIndex("reservations_list").execute();
  await renewSearch(db);
  await createIndex(db, "reservations", "list", [
    ...["propertyId", "checkIn", "id", "checkOut", "status"],
    ...["search", "namePattern", "roomId", "unitNames", "moves"],
  ]).execute();
}
