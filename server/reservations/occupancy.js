// What takes a unit of a room on a night: stays, closures and doubt. Whatever needs to know asks here.
// An occupancy is `{ units, from, to, stays, closures, doubts }`, for the nights `from` up to `to`.
// The arithmetic is in rules/availability.js.
import { keyBy } from "es-toolkit";
import {
  afterDoubt,
  firstFullNight,
  freeByNight,
  holdsOf,
  overbookedIds,
} from "../../rules/availability.js";
import { laterOf, nightsOf, runsOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { readWhereIn } from "../db/batches.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule } from "../http/refusal.js";
import { nightSpan, withNightsIn } from "./stored.js";

const liveStays = (db) =>
  db
    .selectFrom("reservations")
    .select(["id", "checkIn", "checkOut", "status", "channelId", "overbooked"])
    .where("status", "!=", "cancelled");

const staysQuery = (db, span) => liveStays(db).$call(withNightsIn(span));

/** A closure stored without units closes the whole room, however many units it has by now. */
export const closuresQuery = (db) =>
  db
    .selectFrom("closures")
    .innerJoin("rooms", "rooms.id", "closures.roomId")
    .select(["closures.id", "roomId", "from", "to", "note"])
    .select((row) =>
      row.fn.coalesce("closures.units", "rooms.units").as("units"),
    );

const doubtsQuery = (db) =>
  db
    .selectFrom("doubts")
    .innerJoin("questions", "questions.id", "doubts.questionId")
    .leftJoin("channels", "channels.id", "questions.channelId")
    .select(["questionId", "doubts.roomId", "doubts.from", "doubts.to"])
    .select(["kind", "reason", "channelId", "channelCode", "linkId", "heldBy"])
    .select("displayName as channelName")
    .where("holds", "=", 1);

/** Reads a table's rows with a night in a span, for the room or property that `owner` names. */
const rangesOf = (query, table, owner) =>
  precompiled((db, { id, from, to }) =>
    query(db)
      .where(`${table}.${owner}`, "=", id)
      .where(`${table}.to`, ">", from)
      .where(`${table}.from`, "<", to),
  );

const OF_ROOM = [
  precompiled((db, span) =>
    staysQuery(db, span)
      .select(["soldRoomId", "linkId", "claim"])
      .where("roomId", "=", span.id)
      .where("linkId", "is distinct from", span.exceptLinkId),
  ),
  rangesOf(closuresQuery, "closures", "roomId"),
  rangesOf(doubtsQuery, "doubts", "roomId"),
];

const OF_PROPERTY = [
  precompiled((db, span) =>
    staysQuery(db, span)
      .select(["roomId", "guestName", "source", "soldVia"])
      .select(["pending", "missing"])
      .where("propertyId", "=", span.id),
  ),
  rangesOf(closuresQuery, "closures", "propertyId"),
  rangesOf(doubtsQuery, "doubts", "propertyId"),
];

/** A question that may be about a stay takes no second unit on that stay's nights. */
async function withoutHeldNights(db, doubts) {
  const ids = doubts.flatMap(({ heldBy }) => JSON.parse(heldBy) ?? []);
  const stays =
    ids.length > 0
      ? await readWhereIn(liveStays(db).select("roomId"), "id", ids)
      : [];
  const byId = keyBy(stays, ({ id }) => id);
  return doubts.flatMap(({ heldBy, ...doubt }) => {
    if (!heldBy) return doubt;
    const holders = JSON.parse(heldBy).flatMap((id) =>
      byId[id]?.roomId === doubt.roomId ? byId[id] : [],
    );
    const isUnheld = (night) =>
      !holders.some((it) => it.checkIn <= night && night < it.checkOut);
    const nights = nightsOf(doubt.from, doubt.to).filter(isUnheld);
    return runsOf(nights).map((run) => ({ ...doubt, ...run }));
  });
}

async function read(db, [stays, closures, doubts], id, range) {
  const { from, to, exceptLinkId = "" } = range;
  const span = { id, exceptLinkId, ...nightSpan(from, to) };
  return {
    stays: await stays(db, span),
    closures: await closures(db, span),
    doubts: await withoutHeldNights(db, await doubts(db, span)),
  };
}

const assemble = ({ units }, { from, to }, holds) => ({
  units,
  from,
  to,
  ...holds,
});

const readUnits = precompiled((db, { id }) =>
  db.selectFrom("rooms").select(["id", "units"]).where("id", "=", id),
);

/** What `occupancyOf` needs of a room, also of one that has been removed. */
export const readRoom = async (db, id) => (await readUnits(db, { id }))[0];

export const occupancyOf = async (db, room, range) =>
  assemble(room, range, await read(db, OF_ROOM, room.id, range));

/**
 * From `today` to the last night that anything holds. `readBy`, if given, is the `{ linkId, channelId }` that it
 * is exported to, and what came from there is left out.
 */
export async function comingOccupancyOf(db, room, today, readBy) {
  const all = {
    from: today,
    to: LIMITS.lastDate,
    exceptLinkId: readBy?.linkId,
  };
  // A mail that gives only an arrival waits for this very link to show its nights.
  const isOwn = ({ linkId, reason, channelId }) =>
    readBy &&
    (linkId === readBy.linkId ||
      (reason === "no_dates" && channelId === readBy.channelId));
  const occupancy = without(await occupancyOf(db, room, all), isOwn);
  const { stays, closures, doubts } = occupancy;
  const ends = holdsOf(stays, [...closures, ...doubts]).map(({ to }) => to);
  return { ...occupancy, to: ends.reduce(laterOf, today) };
}

/** The occupancy of each of `rooms`, in their order. Its stays have what a calendar shows. */
export async function occupancyOfRooms(db, propertyId, rooms, range) {
  const all = await read(db, OF_PROPERTY, propertyId, range);
  const byRoom = new Map(
    rooms.map(({ id }) => [id, { stays: [], closures: [], doubts: [] }]),
  );
  for (const [kind, rows] of Object.entries(all)) {
    for (const row of rows) byRoom.get(row.roomId)?.[kind].push(row);
  }
  return rooms.map((room) => assemble(room, range, byRoom.get(room.id)));
}

/** The property's doubts with a night from `today` on, soonest first. */
export async function doubtsFrom(db, propertyId, today) {
  const [, , readDoubts] = OF_PROPERTY;
  const all = { id: propertyId, from: today, to: LIMITS.lastDate };
  return (await withoutHeldNights(db, await readDoubts(db, all)))
    .filter(({ to }) => to > today)
    .sort((a, b) => a.from.localeCompare(b.from));
}

const without = (occupancy, isLeftOut) => ({
  ...occupancy,
  stays: occupancy.stays.filter((it) => !isLeftOut(it)),
  doubts: occupancy.doubts.filter((it) => !isLeftOut(it)),
});

const freeButForDoubt = ({ units, stays, closures, from, to }) =>
  freeByNight(units, holdsOf(stays, closures), from, to);

/** Units left on each night; negative where overbooked. */
export const freeUnitsIn = (occupancy) =>
  afterDoubt(freeButForDoubt(occupancy), occupancy.from, occupancy.doubts);

/** Ids of the stays that found no unit left. Of two that clash, that is the later claim. */
export function overbookedIn({ units, stays, closures, from, to }) {
  const inOrder = stays.toSorted((a, b) => a.claim - b.claim);
  return overbookedIds(units, inOrder, closures, from, to);
}

/**
 * What is in the way of `wanted`, which has the nights of `occupancy`: the first night that is full,
 * the first that only doubt fills, and those `doubts`.
 * `editing` is the stay being changed: nights that it already has there are not checked.
 */
export function obstaclesTo(occupancy, wanted, editing) {
  const others = without(occupancy, (it) => editing && it.id === editing.id);
  const [alreadyHeld] = holdsOf(
    occupancy.stays.filter(({ id }) => id === editing?.id),
  );
  const firstIn = (free) => firstFullNight(free, wanted, alreadyHeld);
  const fullOn = firstIn(freeButForDoubt(others));
  const doubtOn = fullOn ? null : firstIn(freeUnitsIn(others));
  return { fullOn, doubtOn, doubts: doubtOn ? others.doubts : [] };
}

export async function requireFreeNights(db, room, wanted, options) {
  const { fullOn, doubtOn, doubts } = obstaclesTo(
    await occupancyOf(db, room, wanted),
    wanted,
    options.editing,
  );
  if (fullOn) {
    throw brokenRule("room_full", `Room full on ${fullOn}`, { date: fullOn });
  }
  if (doubtOn && !options.despiteDoubt) {
    throw brokenRule(
      "room_in_doubt",
      `A channel may have sold this room on ${doubtOn}`,
      { date: doubtOn, doubts },
    );
  }
}
