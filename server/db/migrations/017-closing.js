// What channels are known to show: the last export that each listing read, and what the owner set by hand.
import { createIndex, partOf, required } from "../columns.js";

/** The old rows held the units offered, the channel's own sales included. */
async function carryOverHandSetRooms(db) {
  const rows = await db.selectFrom("handSetRooms").selectAll().execute();
  for (const { channelId, roomId, offered } of rows) {
    const offeredOn = Object.entries(JSON.parse(offered));
    if (offeredOn.length === 0) continue;
    const [firstDate] = offeredOn.map(([date]) => date).sort();
    const sales = await db
      .selectFrom("reservations")
      .select(["checkIn", "checkOut", "status"])
      .where("channelId", "=", channelId)
      .where("soldRoomId", "=", roomId)
      .where("checkOut", ">", firstDate)
      .execute();
    const records = offeredOn.map(([date, units]) => {
      const own = sales.filter(
        (it) => it.checkIn <= date && date < it.checkOut,
      );
      const sold = own.filter(({ status }) => status !== "cancelled").length;
      return [date, [Math.max(0, units - sold), sold, own.length - sold]];
    });
    const nights = JSON.stringify(Object.fromEntries(records));
    await db
      .insertInto("handSetNights")
      .values({ channelId, roomId, listingId: "", nights })
      .execute();
  }
}

async function carryOverReads(db) {
  const rows = await db
    .selectFrom("exportedNights")
    .innerJoin("links", "links.id", "exportedNights.linkId")
    .select(["mappingId", "from", "to"])
    .where("mappingId", "is not", null)
    .where("freedAt", "is", null)
    .orderBy("from")
    .execute();
  const rangesOf = {};
  for (const { mappingId, ...range } of rows)
    (rangesOf[mappingId] ??= []).push(range);
  for (const [id, ranges] of Object.entries(rangesOf)) {
    await db
      .updateTable("mappings")
      .set({ exportReadRanges: JSON.stringify(ranges) })
      .where("id", "=", id)
      .execute();
  }
}

export async function up(db) {
  // `nights` is JSON: { [date]: [units left on sale, the channel's live sales then, its cancelled ones] }.
  // `listingId` is a mapping's id, or empty for the room as a whole.
  await db.schema
    .createTable("handSetNights")
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("roomId", "text", partOf("rooms"))
    .addColumn("listingId", "text", required)
    .addColumn("nights", "text", required)
    .addPrimaryKeyConstraint("handSetNights_key", [
      "roomId",
      "channelId",
      "listingId",
    ])
    .execute();
  await carryOverHandSetRooms(db);
  await db.schema.dropTable("handSetRooms").execute();

  // The closed nights of the export that the channel last read, as JSON: [{ from, to }].
  await db.schema
    .alterTable("mappings")
    .addColumn("exportReadRanges", "text")
    .execute();
  await carryOverReads(db);
  await createIndex(db, "mappings", "room", ["roomId"]).execute();
}
