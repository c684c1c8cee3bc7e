import { earlierOf } from "../../../../rules/dates.js";
import { inBatches } from "../../../db/batches.js";
import { readQuestions } from "../questions.js";
import { cancellationId } from "../reports/ledger.js";
import { readStays } from "../stays.js";
import { readLinkMemory } from "./linkMemory.js";
import { keyOf } from "./matchEvents.js";

/** Stays and early cancellations under keys that the link's room does not know yet. */
async function lookUpKeys(db, channelId, keys) {
  const stays = [];
  const cancelledEarly = new Set();
  for (const some of inBatches(keys)) {
    stays.push(
      ...(await readStays(db, (query) =>
        query
          .where("channelId", "=", channelId)
          .where("externalId", "in", some),
      )),
    );
    const byId = new Map(
      some.map((key) => [cancellationId(channelId, key), key]),
    );
    const seen = await db
      .selectFrom("seenReports")
      .select("id")
      .where("id", "in", [...byId.keys()])
      .execute();
    for (const { id } of seen) cancelledEarly.add(byId.get(id));
  }
  return { stays, cancelledEarly };
}

/** Everything stored that `planPoll` needs for one link; null if the link is gone. */
export async function loadPoll(db, { mappingId, calendar }, today) {
  const link = await db
    .selectFrom("mappings")
    .innerJoin("rooms", "rooms.id", "mappings.roomId")
    .select(["mappings.id", "channelId", "roomId", "units"])
    .where("mappings.id", "=", mappingId)
    .executeTakeFirst();
  if (!link) return null;

  const listsBookings = calendar.lists === "bookings";
  const events = listsBookings ? calendar.events : [];
  const since = events.map((it) => it.checkOut).reduce(earlierOf, today);
  const inRoom = await readStays(db, (query) =>
    query
      .where("channelId", "=", link.channelId)
      .where("soldRoomId", "=", link.roomId)
      .where("checkOut", ">=", since),
  );
  const ownKeys = new Set(
    inRoom
      .filter((stay) => stay.mappingId === mappingId)
      .map((stay) => stay.intake.listed?.key),
  );
  const newKeys = events.map(keyOf).filter((key) => !ownKeys.has(key));
  const { stays, cancelledEarly } = await lookUpKeys(
    db,
    link.channelId,
    newKeys,
  );
  const byId = new Map([...stays, ...inRoom].map((stay) => [stay.id, stay]));
  return {
    link,
    calendar,
    stays: [...byId.values()],
    cancelledEarly,
    memory: await readLinkMemory(db, mappingId),
    asked: await readQuestions(db, (all) =>
      all.where("mappingId", "=", mappingId),
    ),
  };
}
