// Nights that a channel has closed without a guest. They take no unit here.
import { laterOf, todayIn } from "../../../rules/dates.js";
import { precompiled } from "../../db/precompiled.js";

/** The marks of the links that are still read. */
const closedNightsQuery = (db) =>
  db
    .selectFrom("links")
    .innerJoin("linkNights", "linkNights.linkId", "links.id")
    .innerJoin("mappings", "mappings.id", "links.mappingId")
    .innerJoin("channels", "channels.id", "links.channelId")
    .select(["code as channelCode", "displayName as channelName"])
    .where("feedUrlHash", "is not", null);

/** The own blocks with a night from `from` to `to`, both included. */
export async function listOwnBlocks(db, { id, timeZone }, range = {}) {
  const today = todayIn(timeZone);
  const rows = await closedNightsQuery(db)
    .select(["linkId", "links.roomId", "from", "to", "links.channelId"])
    .select("stayId as reservationId")
    .where("links.propertyId", "=", id)
    .where("takenFor", "=", "own_block")
    .where("to", ">", laterOf(range.from ?? today, today))
    .$if(Boolean(range.to), (query) => query.where("from", "<=", range.to))
    .orderBy("from")
    .execute();
  return rows.map(({ linkId, ...block }) => ({
    id: [linkId, block.from, block.to].join("_"),
    ...block,
  }));
}

const readBlocks = precompiled((db, { roomId, checkIn, checkOut }) =>
  closedNightsQuery(db)
    .distinct()
    .where("links.roomId", "=", roomId)
    .where("takenFor", "in", ["closure", "own_block"])
    .where("to", ">", checkIn)
    .where("from", "<", checkOut),
);

/** Nights that a channel has closed without a guest, for the reservation form to warn of. */
export async function blockWarnings(db, stay) {
  const rows = await readBlocks(db, stay);
  return rows.map((row) => ({ code: "closed_on_channel", ...row }));
}
