// Reads what takes a room's nights. The arithmetic is in rules/availability.js.
import { firstFullNight, holdsOf } from "../../rules/availability.js";
import { addDays, earlierOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule } from "../http/refusal.js";

/** The longest stay bounds the check-outs, which ends the index scan early. */
export const nightSpan = (from, to) => ({
  from,
  to,
  lastCheckOut: addDays(earlierOf(to, LIMITS.lastDate), LIMITS.stayNights),
});

/** Narrows a query on reservations to those with a night in a `nightSpan`. */
export const withNightsIn =
  ({ from, to, lastCheckOut }) =>
  (query) =>
    query
      .where("checkOut", ">", from)
      .where("checkOut", "<=", lastCheckOut)
      .where("checkIn", "<", to);

export const stayingIn = (db, roomId, span) =>
  db
    .selectFrom("reservations")
    .select(["checkIn", "checkOut", "status"])
    .where("roomId", "=", roomId)
    .$call(withNightsIn(span))
    .where("status", "!=", "cancelled");

/** A query for a room's stays that hold a night from `from` up to `to`. */
export const holdingStays = (db, roomId, from, to) =>
  stayingIn(db, roomId, nightSpan(from, to));

/** A closure stored without units closes the whole room, however many units it has by now. */
export const closuresQuery = (db) =>
  db
    .selectFrom("closures")
    .innerJoin("rooms", "rooms.id", "closures.roomId")
    .select(["closures.id", "roomId", "from", "to", "note"])
    .select((row) =>
      row.fn.coalesce("closures.units", "rooms.units").as("units"),
    );

const readClosures = precompiled((db, { roomId, from, to }) =>
  closuresQuery(db)
    .where("roomId", "=", roomId)
    .where("to", ">", from)
    .where("from", "<", to),
);

export const closuresIn = (db, roomId, from, to) =>
  readClosures(db, { roomId, from, to });

async function holdsIn(db, roomId, { from, to }, excludedId) {
  const stays = await holdingStays(db, roomId, from, to)
    .$if(Boolean(excludedId), (query) => query.where("id", "!=", excludedId))
    .execute();
  return holdsOf(stays, await closuresIn(db, roomId, from, to));
}

/**
 * The first night on which `wanted` does not fit in `room`, or null.
 * `editing` is the stay being changed: nights that it already has there are not checked.
 */
export async function findFullNight(db, room, wanted, editing = null) {
  const holds = await holdsIn(db, room.id, wanted, editing?.id);
  const [alreadyHeld] = editing?.roomId === room.id ? holdsOf([editing]) : [];
  return firstFullNight(room.units, holds, wanted, alreadyHeld);
}

export async function requireFreeNights(db, room, wanted, editing) {
  const date = await findFullNight(db, room, wanted, editing);
  if (date) throw brokenRule("room_full", `Room full on ${date}`, { date });
}
