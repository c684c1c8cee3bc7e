import { freeByNight, holdsOf } from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { listClosures } from "../rooms/closures.js";
import { listRooms } from "../rooms/rooms.js";
import { nightSpan, withNightsIn } from "./holds.js";
import { reservationFromRow } from "./stored.js";

/** Each room's stays, closures and free units, for the nights `from` to `to`, both included. */
export async function roomsByNight(db, propertyId, { from, to }) {
  const end = addDays(to, 1);
  const rows = await db
    .selectFrom("reservations")
    .leftJoin("channels", "channels.id", "reservations.channelId")
    .select(["reservations.id", "roomId", "checkIn", "checkOut", "guestName"])
    .select(["source", "channelId", "code as channelCode", "soldVia"])
    .select(["reservations.status", "overbooked", "pending", "missing"])
    .where("reservations.propertyId", "=", propertyId)
    .$call(withNightsIn(nightSpan(from, end)))
    .where("reservations.status", "!=", "cancelled")
    .execute();

  const rooms = new Map();
  for (const room of await listRooms(db, propertyId)) {
    rooms.set(room.id, { ...room, stays: [], closures: [] });
  }
  for (const row of rows) {
    rooms.get(row.roomId)?.stays.push(reservationFromRow(row));
  }
  for (const closure of await listClosures(db, propertyId, { from, to })) {
    rooms.get(closure.roomId)?.closures.push(closure);
  }
  for (const room of rooms.values()) {
    const holds = holdsOf(room.stays, room.closures);
    room.free = freeByNight(room.units, holds, from, end);
  }
  return { from, to, rooms: [...rooms.values()] };
}
