import { freeByNight, holdsOf } from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { precompiled } from "../db/precompiled.js";
import { listClosures } from "../rooms/closures.js";
import { listRooms } from "../rooms/rooms.js";
import { nightSpan, withNightsIn } from "./holds.js";
import { channelsById } from "./stored.js";

const readBars = precompiled((db, values) =>
  db
    .selectFrom("reservations")
    .select(["id", "roomId", "checkIn", "checkOut", "guestName", "source"])
    .select([
      "channelId",
      "soldVia",
      "status",
      "overbooked",
      "pending",
      "missing",
    ])
    .where("propertyId", "=", values.propertyId)
    .$call(withNightsIn(values))
    .where("status", "!=", "cancelled"),
);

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

/** Each room's stays, closures and free units, for the nights `from` to `to`, both included. */
export async function roomsByNight(db, propertyId, { from, to }) {
  const end = addDays(to, 1);
  const rows = await readBars(db, { propertyId, ...nightSpan(from, end) });
  const channels = await channelsById(db, propertyId);

  const rooms = new Map();
  for (const room of await listRooms(db, propertyId)) {
    rooms.set(room.id, { ...room, stays: [], closures: [] });
  }
  for (const row of rows) {
    rooms.get(row.roomId)?.stays.push(barOf(row, channels));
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
