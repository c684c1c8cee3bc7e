// Database format 2: intake keeps its inputs, bookings and links in tables. 013 moves format 1's state into them.
import {
  columnAdder,
  createIndex,
  createPropertyTable,
  mayReferTo,
  partOf,
  refersTo,
  required,
  startsAt,
} from "../columns.js";

/** Most rows have no value in `column`, and are left out of its index. */
const createSparseIndex = (db, table, name, columns, column = columns[0]) =>
  createIndex(db, table, name, columns).where(column, "is not", null).execute();

async function addInputs(db) {
  await createPropertyTable(db, "bookings")
    .addColumn("channelId", "text", mayReferTo("channels"))
    .addColumn("externalId", "text")
    // "waiting" for its room or an answer, "booked" or "cancelled".
    .addColumn("state", "text", required)
    // Of the last input that its stays reflect; null while they reflect none.
    .addColumn("position", "bigint")
    .addColumn("heardAt", "text")
    // "report" once a report has given both dates. Until then a link's nights give the end.
    .addColumn("datesFrom", "text")
    .addColumn("numberIsGuess", "integer", required)
    // The owner has overruled the cancellations that came before this position.
    .addColumn("restoredPosition", "bigint")
    .execute();
  await createIndex(db, "bookings", "number", [
    "channelId",
    "externalId",
  ]).execute();
  await createIndex(db, "bookings", "unplaced", ["channelId", "position"])
    .where("position", "is", null)
    .execute();

  await createPropertyTable(db, "inputs")
    .addColumn("channelId", "text", mayReferTo("channels"))
    .addColumn("channelCode", "text")
    .addColumn("route", "text", required)
    .addColumn("trust", "text", required)
    .addColumn("position", "bigint", required)
    .addColumn("receivedAt", "text", required)
    .addColumn("text", "text")
    // What the reader made of the text, and why that is not enough.
    .addColumn("report", "text", required)
    .addColumn("problem", "text")
    .addColumn("externalId", "text")
    .addColumn("replacesExternalId", "text")
    .addColumn("endsOn", "text", required)
    // Set once it is believed.
    .addColumn("bookingId", "text", mayReferTo("bookings"))
    // The room that the owner chose for it, and what they answered about it.
    .addColumn("roomId", "text")
    .addColumn("answer", "text")
    .execute();
  await createSparseIndex(db, "inputs", "booking", ["bookingId"]);
  for (const column of ["externalId", "replacesExternalId"]) {
    await createSparseIndex(
      db,
      "inputs",
      column,
      ["propertyId", column],
      column,
    );
  }

  await db.schema
    .alterTable("seenReports")
    .renameTo("forgottenInputs")
    .execute();
}

const createNightsTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn("linkId", "text", partOf("links"))
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addPrimaryKeyConstraint(`${table}_key`, ["linkId", "from"]);

async function addLinks(db) {
  await createPropertyTable(db, "links")
    .addColumn("channelId", "text", refersTo("channels"))
    .addColumn("roomId", "text", refersTo("rooms"))
    .addColumn("mappingId", "text", mayReferTo("mappings"))
    .addColumn("addressHash", "text")
    .addColumn("lists", "text")
    .addColumn("polledAt", "text")
    .addColumn("emptiedAt", "text")
    // Its last good poll as it was read. Each poll says everything anew, so no earlier one is kept.
    .addColumn("calendar", "text")
    .execute();
  for (const column of ["propertyId", "channelId", "roomId", "mappingId"]) {
    await createIndex(db, "links", column, [column]).execute();
  }

  // What a link last showed of a stay. `key` is its event's code or UID, and null on a link of closed nights.
  await db.schema
    .createTable("linkStays")
    .addColumn("stayId", "text", (column) =>
      refersTo("reservations")(column).primaryKey(),
    )
    .addColumn("key", "text")
    .addColumn("uid", "text")
    .addColumn("isCode", "integer", required)
    .addColumn("checkIn", "text")
    .addColumn("checkOut", "text")
    .addColumn("pending", "integer", required)
    .addColumn("listedAt", "text")
    .addColumn("position", "bigint")
    .addColumn("wasChanged", "integer", required)
    .addColumn("goneAt", "text")
    .addColumn("absence", "text")
    .addColumn("shortenedAt", "text")
    .addColumn("blinks", "integer", required)
    .execute();

  await createNightsTable(db, "linkNights")
    .addColumn("takenFor", "text", required)
    .addColumn("reason", "text")
    .addColumn("stayId", "text")
    .addColumn("since", "text")
    .execute();

  await createNightsTable(db, "exportedNights")
    .addColumn("readAt", "text", required)
    .addColumn("freedAt", "text")
    .addColumn("isBlind", "integer", required)
    .execute();
}

async function addQuestions(db) {
  for (const name of ["list", "dates", "booking", "link"]) {
    await db.schema.dropIndex(`questions_${name}`).execute();
  }
  await db.schema
    .alterTable("questions")
    .renameTo("format1Questions")
    .execute();

  await createPropertyTable(db, "questions")
    .addColumn("position", "bigint", required)
    .addColumn("createdAt", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("reason", "text")
    .addColumn("channelId", "text")
    .addColumn("channelCode", "text")
    // What raised it: an input or a link.
    .addColumn("inputId", "text")
    .addColumn("linkId", "text")
    // Questions with the same group are one Inbox item.
    .addColumn("groupId", "text")
    .addColumn("roomCode", "text")
    .addColumn("roomId", "text")
    .addColumn("stayIds", "text", required)
    // An answer that leaves the cause as it is stays for as long as the cause does.
    .addColumn("answer", "text")
    .addColumn("answeredAt", "text")
    // A hash of its content, to tell whether asking it again changes anything.
    .addColumn("gist", "text", required)
    .addColumn("report", "text")
    .addColumn("text", "text")
    .execute();
  await createIndex(db, "questions", "list", [
    "propertyId",
    "position",
  ]).execute();
  await createIndex(db, "questions", "channel", [
    "channelId",
    "reason",
  ]).execute();
  await createSparseIndex(db, "questions", "input", ["inputId"]);
  await createSparseIndex(db, "questions", "link", ["linkId"]);

  // The nights that an open question is about, a row for each room. It takes a unit only if it `holds`,
  // and none on the nights of the stays in `heldBy`.
  await db.schema
    .createTable("doubts")
    .addColumn("questionId", "text", partOf("questions"))
    .addColumn("propertyId", "text", refersTo("properties"))
    .addColumn("roomId", "text")
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addColumn("holds", "integer", required)
    .addColumn("heldBy", "text")
    .execute();
  await createIndex(db, "doubts", "question", ["questionId"]).execute();
  await createIndex(db, "doubts", "room", ["roomId", "to"]).execute();
  await createIndex(db, "doubts", "property", ["propertyId", "to"]).execute();
}

export async function up(db) {
  await addInputs(db);
  await addLinks(db);
  await addQuestions(db);

  const add = columnAdder(db);
  await add("reservations", "bookingId", "text", mayReferTo("bookings"));
  await add("reservations", "linkId", "text", mayReferTo("links"));
  await add("reservations", "ownBlock", "integer", startsAt(0));
  await createSparseIndex(db, "reservations", "booking", ["bookingId"]);
  await createSparseIndex(db, "reservations", "link", ["linkId", "checkOut"]);
  // Whether its links repeat our export; null until that is learnt.
  await add("channels", "echoes", "integer");
  await add("channels", "echoesLearntAt", "text");
  await add("channels", "closesEvenings", "integer", startsAt(0));
}
