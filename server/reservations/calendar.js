import { heldUntil } from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { listRooms } from "../rooms/rooms.js";
import { freeUnitsIn, occupancyOfRooms } from "./occupancy.js";
import { channelsById } from "./stored.js";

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

/** Each room's stays, closures, doubts and free units, for the nights `from` to `to`, both included. */
export async function roomsByNight(db, propertyId, { from, to }) {
  const rooms = await listRooms(db, propertyId);
  const channels = await channelsById(db, propertyId);
  const range = { from, to: addDays(to, 1) };
  const occupancies = await occupancyOfRooms(db, propertyId, rooms, range);
  return {
    from,
    to,
    rooms: occupancies.map((occupancy, index) =>
      Object.assign(rooms[index], {
        stays: own(occupancy.stays).map((leg) => barOf(leg, channels)),
        closures: own(occupancy.closures),
        doubts: own(occupancy.doubts),
        shared: [
          ...sharedAs("stay", occupancy.stays),
          ...sharedAs("closure", occupancy.closures),
          ...sharedAs("doubt", occupancy.doubts),
        ],
        free: freeUnitsIn(occupancy),
      }),
    ),
  };
}
