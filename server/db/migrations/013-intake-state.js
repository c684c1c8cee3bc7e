// Moves format 1's intake state into the tables of 012: the JSON in `reservations.intake`,
// `linkMemories` and the old questions. Its steps are in format-1/.
import { todayIn } from "../../../rules/dates.js";
import { moveBookings } from "./format-1/bookings.js";
import { moveLinks } from "./format-1/links.js";

async function readChannelState(db, channel, today) {
  const stays = await db
    .selectFrom("reservations")
    .selectAll()
    .where("channelId", "=", channel.id)
    .orderBy("claim")
    .execute();
  for (const stay of stays) stay.intake = JSON.parse(stay.intake);
  return { channel, today, stays };
}

export async function up(db) {
  const ownBlocks = db
    .selectFrom("reservationEvents")
    .select("reservationId")
    .where("note", "=", JSON.stringify({ code: "own_block" }));
  await db
    .updateTable("reservations")
    .set({ ownBlock: 1 })
    .where("id", "in", ownBlocks)
    .where("status", "=", "cancelled")
    .execute();

  for (const property of await db
    .selectFrom("properties")
    .selectAll()
    .execute()) {
    const today = todayIn(property.timeZone);
    const ofProperty = (table) =>
      db
        .selectFrom(table)
        .selectAll()
        .where("propertyId", "=", property.id)
        .execute();
    const questions = (await ofProperty("format1Questions")).map(
      ({ content, ...row }) => ({ ...row, ...JSON.parse(content) }),
    );
    const ofChannel = (id) => questions.filter((it) => it.channelId === id);
    for (const channel of await ofProperty("channels")) {
      const state = await readChannelState(db, channel, today);
      await moveLinks(db, { ...state, questions: ofChannel(channel.id) });
      await moveBookings(db, { ...state, questions: ofChannel(channel.id) });
    }
    await moveBookings(db, { today, stays: [], questions: ofChannel(null) });
  }

  for (const table of ["format1Questions", "linkMemories"]) {
    await db.schema.dropTable(table).execute();
  }
  for (const column of ["intake", "mappingId"]) {
    await db.schema.alterTable("reservations").dropColumn(column).execute();
  }
}
