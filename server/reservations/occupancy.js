// What takes a unit of a room on a night: stays, closures and doubt. Whatever needs to know asks here.
// An occupancy is `{ roomIds, units, from, to, stays, closures, doubts }`, for the nights `from` up to `to`.
// Its `stays` are legs, each with its stay's fields. The holds of the other `roomIds`, which
// share with the room, are among them with `isShared`.
// The arithmetic is in rules/availability.js.
import { keyBy, memoize, range as upTo } from "es-toolkit";
import {
  afterDoubt,
  firstFullNight,
  freeByNight,
  legsOf,
  overbookedIds,
  shareANight,
} from "../../rules/availability.js";
import { laterOf, nightsOf, runsOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { allLegsOf } from "../../rules/moves.js";
import { roomsSharingWith } from "../../rules/rooms.js";
import { readWhereIn } from "../db/batches.js";
import { listFromColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule } from "../http/refusal.js";
import { sharingRoomsOf } from "../rooms/stored.js";
import { monthOf, nightSpan, withNightsIn } from "./stored.js";

const liveStays = (db) =>
  db
    .selectFrom("reservations")
    .select(["id", "roomId", "checkIn", "checkOut", "status", "channelId"])
    .select(["moves", "releasedFrom"])
    .select(["units", "unitNames", "unitPinned", "unitClash", "overbooked"])
    .where("status", "!=", "cancelled");

const staysQuery = (db, span) => liveStays(db).$call(withNightsIn(span));

function withLists(row) {
  row.unitNames = listFromColumn(row.unitNames);
  row.moves = listFromColumn(row.moves);
  return row;
}

/** Most rows are their stay's only leg as they stand. Others' legs have the whole `stay`. */
function legsIn(rows, span) {
  const legs = [];
  for (const row of rows) {
    if (withLists(row).moves.length === 0 && !row.releasedFrom) {
      row.from = row.checkIn;
      row.to = row.checkOut;
      legs.push(row);
    } else {
      const inSpan = legsOf(row).filter((leg) => shareANight(leg, span));
      legs.push(...inSpan.map((leg) => ({ ...row, ...leg, stay: row })));
    }
  }
  return legs;
}

export const stayOfLeg = (leg) => leg.stay ?? leg;

/** A closure stored without units closes the whole room, however many units it has by now. */
export const closuresQuery = (db) =>
  db
    .selectFrom("closures")
    .innerJoin("rooms", "rooms.id", "closures.roomId")
    .select(["closures.id", "roomId", "from", "to", "unit", "note"])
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

/** Reads a table's rows with a night in a span, of those that `isOwn(values)` gives the condition for. */
const rangesOf = (query, table, isOwn) =>
  precompiled((db, values) =>
    query(db)
      .where(...isOwn(table, values))
      .where(`${table}.to`, ">", values.from)
      .where(`${table}.from`, "<", values.to),
  );

const ofProperty = (table, { propertyId }) => [
  `${table}.propertyId`,
  "=",
  propertyId,
];

/** The queries for `count` rooms, whose ids are the values 0, 1 and so on. A moved stay may be in any room. */
const ofRooms = memoize((count) => {
  const inRooms = (table, values) => [
    `${table}.roomId`,
    "in",
    upTo(count).map((at) => values[at]),
  ];
  return [
    precompiled((db, values) => {
      const { from, to, monthEnd, lastCheckOut, exceptLinkId } = values;
      const leavingIn = (after, until) =>
        staysQuery(db, { from: after, to, lastCheckOut: until })
          .select(["soldRoomId", "linkId", "claim"])
          .where("linkId", "is distinct from", exceptLinkId);
      const unmoved = (stays) =>
        stays
          .where(...inRooms("reservations", values))
          .where("moves", "is", null);
      // Whoever is here and leaves in a later month is in a small index. That halves a quote for a full dormitory.
      const later = leavingIn(monthEnd, lastCheckOut).where(
        monthOf("checkOut"),
        "!=",
        monthOf("checkIn"),
      );
      const moved = leavingIn(from, lastCheckOut)
        .where(...ofProperty("reservations", values))
        .where("moves", "is not", null);
      return unmoved(leavingIn(from, monthEnd))
        .unionAll(unmoved(later))
        .unionAll(moved);
    }),
    rangesOf(closuresQuery, "closures", inRooms),
    rangesOf(doubtsQuery, "doubts", inRooms),
  ];
});

const OF_PROPERTY = [
  precompiled((db, span) =>
    staysQuery(db, span)
      .select(["guestName", "source", "soldVia", "pending", "missing"])
      .where("propertyId", "=", span.propertyId),
  ),
  rangesOf(closuresQuery, "closures", ofProperty),
  rangesOf(doubtsQuery, "doubts", ofProperty),
];

/** A question that may be about a stay takes no second unit on that stay's nights, nor on those of a `returning` one. */
async function withoutHeldNights(db, doubts, returning) {
  const ids = doubts.flatMap(({ heldBy }) => JSON.parse(heldBy) ?? []);
  const stays =
    ids.length > 0 ? await readWhereIn(liveStays(db), "id", ids) : [];
  const byId = keyBy(stays.map(withLists), ({ id }) => id);
  if (returning) byId[returning.id] = returning;
  return doubts.flatMap(({ heldBy, ...doubt }) => {
    if (!heldBy) return doubt;
    const held = JSON.parse(heldBy)
      .flatMap((id) => (byId[id] ? allLegsOf(byId[id]) : []))
      .filter(({ roomId }) => roomId === doubt.roomId);
    const isUnheld = (night) =>
      !held.some(({ from, to }) => from <= night && night < to);
    const nights = nightsOf(doubt.from, doubt.to).filter(isUnheld);
    return runsOf(nights).map((run) => ({ ...doubt, ...run }));
  });
}

/** A Map from each of `roomIds` to its own holds. */
async function read(db, [stays, closures, doubts], propertyId, roomIds, range) {
  const { from, to, exceptLinkId = "", returning } = range;
  const monthEnd = `${to.slice(0, 7)}-31`;
  const span = {
    ...roomIds,
    propertyId,
    exceptLinkId,
    monthEnd,
    ...nightSpan(from, to),
  };
  const all = {
    stays: legsIn(await stays(db, span), span),
    closures: await closures(db, span),
    doubts: await withoutHeldNights(db, await doubts(db, span), returning),
  };
  const byRoom = new Map(
    roomIds.map((id) => [id, { stays: [], closures: [], doubts: [] }]),
  );
  for (const [kind, holds] of Object.entries(all)) {
    for (const hold of holds) byRoom.get(hold.roomId)?.[kind].push(hold);
  }
  return byRoom;
}

function assemble({ id, units }, sharingIds, { from, to }, byRoom) {
  const own = byRoom.get(id);
  const holds = (kind) =>
    own[kind].concat(
      ...sharingIds.map((other) =>
        byRoom.get(other)[kind].map((hold) => ({ ...hold, isShared: true })),
      ),
    );
  return {
    roomIds: [id, ...sharingIds],
    units,
    from,
    to,
    stays: holds("stays"),
    closures: holds("closures"),
    doubts: holds("doubts"),
  };
}

// Outbound code reads its rooms through here.
export { readRoom } from "../rooms/stored.js";

export async function occupancyOf(db, room, range) {
  const { id, propertyId } = room;
  const sharingIds = await sharingRoomsOf(db, room);
  const ids = [id, ...sharingIds];
  const byRoom = await read(db, ofRooms(ids.length), propertyId, ids, range);
  return assemble(room, sharingIds, range, byRoom);
}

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
  const ends = [...stays, ...closures, ...doubts].map(({ to }) => to);
  return { ...occupancy, to: ends.reduce(laterOf, today) };
}

/** The occupancy of each of `rooms`, which are all the property's, in their order. Its stays have what a calendar shows. */
export async function occupancyOfRooms(db, propertyId, rooms, range) {
  const ids = rooms.map(({ id }) => id);
  const byRoom = await read(db, OF_PROPERTY, propertyId, ids, range);
  return rooms.map((room) =>
    assemble(room, roomsSharingWith(rooms, room.id), range, byRoom),
  );
}

/** The property's doubts with a night from `today` on, soonest first. */
export async function doubtsFrom(db, propertyId, today) {
  const [, , readDoubts] = OF_PROPERTY;
  const all = { propertyId, from: today, to: LIMITS.lastDate };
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
  freeByNight(units, stays.concat(closures), from, to);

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
  const isEdited = ({ id }) => editing && id === editing.id;
  const others = editing ? without(occupancy, isEdited) : occupancy;
  const alreadyHeld = occupancy.stays.filter(
    (leg) => isEdited(leg) && !leg.isShared,
  );
  const firstIn = (free) => firstFullNight(free, wanted, ...alreadyHeld);
  const fullOn = firstIn(freeButForDoubt(others));
  const doubtOn = fullOn ? null : firstIn(freeUnitsIn(others));
  return { fullOn, doubtOn, doubts: doubtOn ? others.doubts : [] };
}

export async function requireFreeNights(db, room, wanted, options) {
  const { editing, returning } = options;
  const { fullOn, doubtOn, doubts } = obstaclesTo(
    await occupancyOf(db, room, { ...wanted, returning }),
    wanted,
    editing,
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
