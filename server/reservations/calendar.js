import { addDays } from "../../rules/dates.js";
import { listRooms } from "../rooms/rooms.js";
import { freeUnitsIn, occupancyOfRooms } from "./occupancy.js";
import { channelsById } from "./stored.js";

/** Only what a bar shows. What is blank or false is left out. */
const barOf = (row, channels) => ({
  id: row.id,
  checkIn: row.checkIn,
  checkOut: row.checkOut,
  status: row.status,
  source: row.source,
  guestName: row.guestName ?? undefined,
  channelCode: channels.get(row.channelId)?.code,
  soldVia: row.soldVia ?? undefined,
  overbooked: row.overbooked === 1 || undefined,
  pending: row.pending === 1 || undefined,
  missing: row.missing === 1 || undefined,
});

/** Each room's stays, closures, doubts and free units, for the nights `from` to `to`, both included. */
export async function roomsByNight(db, propertyId, { from, to }) {
  const rooms = await listRooms(db, propertyId);
  const channels = await channelsById(db, propertyId);
  const range = { from, to: addDays(to, 1) };
  const occupancies = await occupancyOfRooms(db, propertyId, rooms, range);
  return {
    from,
    to,
    rooms: occupancies.map((occupancy, index) => ({
      ...rooms[index],
      stays: occupancy.stays.map((stay) => barOf(stay, channels)),
      closures: occupancy.closures,
      doubts: occupancy.doubts,
      free: freeUnitsIn(occupancy),
    })),
  };
}
