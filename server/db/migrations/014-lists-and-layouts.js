// Database format 3, with 015: taught layouts, edited lists, and channels' bookings that people entered.
import {
  columnAdder,
  createIndex,
  createPropertyTable,
  refersTo,
  required,
  startsAt,
} from "../columns.js";

export async function up(db) {
  const add = columnAdder(db);

  await add("reservations", "requests", "text");
  // A channel's stay that only people have told of so far.
  await add("reservations", "byHand", "integer", startsAt(0));
  await createIndex(db, "reservations", "byHand", ["channelId", "byHand"])
    .where("byHand", "=", 1)
    .execute();

  // The same for all rows of one of the owner's lists, through all its imports.
  await add("inputs", "listId", "text");
  // The earlier row that this one is an edit of, or may be.
  await add("inputs", "editOf", "text");
  await add("inputs", "mayBeEditOf", "text");
  // The address of a mail that passed its provider's check.
  await add("inputs", "sender", "text");
  await createIndex(db, "inputs", "list", ["propertyId", "route"])
    .where("route", "=", "list")
    .execute();

  await createPropertyTable(db, "layouts")
    .addColumn("channelId", "text", refersTo("channels"))
    .addColumn("kind", "text", required)
    // Its fixed words and the places of its values, as JSON.
    .addColumn("parts", "text", required)
    // The room of the message that taught it last.
    .addColumn("roomId", "text")
    .addColumn("sender", "text")
    .addColumn("isConfirmed", "integer", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await createIndex(db, "layouts", "property", ["propertyId"]).execute();
}
