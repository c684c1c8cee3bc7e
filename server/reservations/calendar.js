import { heldUntil } from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { readWhereIn } from "../db/batches.js";
import { precompiled } from "../db/precompiled.js";
import { jsonOf, jsonWithList } from "../http/json.js";
import { listRooms } from "../rooms/rooms.js";
import { legsOfRow, liveStays } from "./holds.js";
import { keptByRevision } from "./kept.js";
import { freeUnitsIn, occupancyOfRooms } from "./occupancy.js";
import { channelsById, propertyStaysIn } from "./stored.js";

/** Only what a leg's bar shows. What is blank or false is left out. */
const barOf = (leg, channels) => ({
  id: leg.id,
  checkIn: leg.from,
  checkOut: leg.to,
  status: leg.status,
  source: leg.source,
  guestName: leg.guestName ?? undefined,
  channelCode: channels.get(leg.channelId)?.code,
  soldVia: leg.soldVia ?? undefined,
  overbooked: leg.overbooked === 1 || undefined,
  pending: leg.pending === 1 || undefined,
  missing: leg.missing === 1 || undefined,
  units: leg.units > 1 ? leg.units : undefined,
  unitNames: leg.unitNames.length > 0 ? leg.unitNames : undefined,
  unitPinned: Boolean(leg.unitPinned) || undefined,
  unitClash: leg.unitClash === 1 || undefined,
  movesIn: leg.from > leg.checkIn || undefined,
  movesOn: leg.to < heldUntil(leg) || undefined,
});

const readRevisions = precompiled((db, span) =>
  propertyStaysIn(db, span)
    .select(["id", "revision"])
    .where("status", "!=", "cancelled"),
);

/** A Map from each of `ids` to that stay's legs, each with its `bar`. One that was cancelled just now has none. */
async function legsById(db, propertyId, ids) {
  const shown = liveStays(db)
    .select(["guestName", "source", "channelId", "soldVia"])
    .select(["pending", "missing"]);
  const rows = await readWhereIn(shown, "id", ids);
  const channels = await channelsById(db, propertyId);
  const withBar = (leg) => {
    const { id, roomId, from, to, units } = leg;
    return { id, roomId, from, to, units, bar: jsonOf(barOf(leg, channels)) };
  };
  const legs = new Map(ids.map((id) => [id, []]));
  for (const row of rows) legs.set(row.id, legsOfRow(row).map(withBar));
  return legs;
}

// With these kept, a month of 20 rooms takes 1.5 ms; reading every stay's columns each time took 2.6.
const keptLegs = keptByRevision(10_000);

const own = (holds) => holds.filter(({ isShared }) => !isShared);

const sharedAs = (kind, holds) =>
  holds
    .filter(({ isShared }) => isShared)
    .map(({ questionId, id = questionId, roomId, from, to }) => ({
      kind,
      id,
      roomId,
      from,
      to,
    }));

function roomJson(room, occupancy) {
  const { stays, closures, doubts } = occupancy;
  const bars = own(stays).map(({ bar }) => bar);
  return jsonWithList(
    "stays",
    bars,
    Object.assign(room, {
      closures: own(closures),
      doubts: own(doubts),
      shared: [
        ...sharedAs("stay", stays),
        ...sharedAs("closure", closures),
        ...sharedAs("doubt", doubts),
      ],
      free: freeUnitsIn(occupancy),
    }),
  );
}

/** As JSON, each room's stays, closures, doubts and free units, for the nights `from` to `to`, both included. */
export async function roomsByNight(app, propertyId, { from, to }) {
  const rooms = await listRooms(app.db, propertyId);
  const range = { from, to: addDays(to, 1) };
  const stays = async (db, span) =>
    keptLegs(app, await readRevisions(db, span), (ids) =>
      legsById(db, propertyId, ids),
    );
  const occupancies = await occupancyOfRooms(app.db, propertyId, rooms, range, {
    stays,
  });
  const items = rooms.map((room, at) => roomJson(room, occupancies[at]));
  return jsonWithList("rooms", items, { from, to });
}
