// Reads the legs of stays, the closures and the doubts that lie in rooms. occupancy.js says what they leave free.
import { keyBy, memoize, range as upTo } from "es-toolkit";
import { legsOf, shareANight } from "../../rules/availability.js";
import { nightsOf, runsOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { allLegsOf } from "../../rules/moves.js";
import { readWhereIn } from "../db/batches.js";
import { listFromColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import { monthOf, nightSpan, propertyStaysIn, withNightsIn } from "./stored.js";

const asHolds = (stays) =>
  stays
    .select(["id", "roomId", "checkIn", "checkOut", "status"])
    .select(["moves", "releasedFrom"])
    .select(["units", "unitNames", "unitPinned", "unitClash", "overbooked"])
    .where("status", "!=", "cancelled");

export const liveStays = (db) => asHolds(db.selectFrom("reservations"));

function withLists(row) {
  row.unitNames = listFromColumn(row.unitNames);
  row.moves = listFromColumn(row.moves);
  return row;
}

/** For a row of `liveStays`. With no moves or release it is its own only leg, and is reused. Other legs carry the whole `stay`. */
export function legsOfRow(row) {
  if (withLists(row).moves.length > 0 || row.releasedFrom)
    return legsOf(row).map((leg) => ({ ...row, ...leg, stay: row }));
  row.from = row.checkIn;
  row.to = row.checkOut;
  return [row];
}

/** Reads the stays that `build` picks, each as its legs. */
function legsReader(build) {
  const readRows = precompiled(build);
  return async (db, span) => (await readRows(db, span)).map(legsOfRow);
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
  return {
    stays: legsReader((db, values) => {
      const { from, to, monthEnd, lastCheckOut } = values;
      const leavingIn = (after, until) =>
        liveStays(db)
          .select(["linkId", "claim"])
          .$call(withNightsIn({ from: after, to, lastCheckOut: until }));
      const unmoved = (stays) =>
        stays
          .where(...inRooms("reservations", values))
          .where("moves", "is", null);
      // Stays that span a month's end have a small index of their own. Using
      // it halves a quote's time for a full dormitory.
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
    closures: rangesOf(closuresQuery, "closures", inRooms),
    doubts: rangesOf(doubtsQuery, "doubts", inRooms),
  };
});

const OF_PROPERTY = {
  stays: legsReader((db, span) => asHolds(propertyStaysIn(db, span))),
  closures: rangesOf(closuresQuery, "closures", ofProperty),
  doubts: rangesOf(doubtsQuery, "doubts", ofProperty),
};

/**
 * A doubt that may be about a known stay, or the `returning` one, leaves out
 * that stay's nights, so that no guest takes two units.
 */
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
async function read(db, readers, propertyId, roomIds, range) {
  const { from, to, returning } = range;
  const span = { ...roomIds, propertyId, ...nightSpan(from, to) };
  const byRoom = new Map(
    roomIds.map((id) => [id, { stays: [], closures: [], doubts: [] }]),
  );
  for (const legs of await readers.stays(db, span)) {
    for (const leg of legs)
      if (shareANight(leg, span)) byRoom.get(leg.roomId)?.stays.push(leg);
  }
  for (const closure of await readers.closures(db, span))
    byRoom.get(closure.roomId)?.closures.push(closure);
  const doubts = await readers.doubts(db, span);
  for (const doubt of await withoutHeldNights(db, doubts, returning))
    byRoom.get(doubt.roomId)?.doubts.push(doubt);
  return byRoom;
}

export const holdsOfRooms = (db, propertyId, roomIds, range) =>
  read(db, ofRooms(roomIds.length), propertyId, roomIds, range);

/** For all of a property's rooms. `readers.stays(db, span)` may give each stay's legs in place of the usual query. */
export const holdsOfProperty = (db, propertyId, roomIds, range, readers) =>
  read(db, { ...OF_PROPERTY, ...readers }, propertyId, roomIds, range);

/** The property's doubts with a night from `today` on, soonest first. */
export async function doubtsFrom(db, propertyId, today) {
  const all = { propertyId, from: today, to: LIMITS.lastDate };
  return (await withoutHeldNights(db, await OF_PROPERTY.doubts(db, all)))
    .filter(({ to }) => to > today)
    .sort((a, b) => a.from.localeCompare(b.from));
}
