import { addDays, dateIn, earlierOf } from "../../rules/dates.js";
import { roomsSharingWith } from "../../rules/rooms.js";
import { listClosures } from "../rooms/closures.js";
import { roomFromRow } from "../rooms/stored.js";

// A room entered this soon after the property was there before the app was.
const SET_UP_DAYS = 30;

/**
 * The rooms that count towards occupancy, archived ones too, each with its closures in the span
 * and, where it was added or removed since set-up, the night that it `opensOn` or `closesOn`.
 */
export async function roomsOnSale(db, property, span) {
  const rows = await db
    .selectFrom("rooms")
    .select(["id", "units", "includes", "createdAt", "archivedAt"])
    .select((room) =>
      room
        .selectFrom("reservations")
        .select("checkIn")
        .whereRef("roomId", "=", "rooms.id")
        .orderBy("checkOut")
        .limit(1)
        .as("firstStayOn"),
    )
    .where("propertyId", "=", property.id)
    .execute();
  const rooms = rows.map(roomFromRow);
  const closures = await listClosures(db, property.id, span);

  const dateOf = (instant) => dateIn(property.timeZone, instant);
  const setUpEnds = addDays(dateOf(property.createdAt), SET_UP_DAYS);
  const wasEverUsed = (room) => !room.archivedAt || room.firstStayOn;
  return rooms.filter(wasEverUsed).map((room) => {
    const addedOn = dateOf(room.createdAt);
    const opensOn = earlierOf(addedOn, room.firstStayOn ?? addedOn);
    const sharing = roomsSharingWith(rooms, room.id);
    return {
      id: room.id,
      units: room.units,
      includes: room.includes,
      closures: closures.flatMap((closure) => {
        if (closure.roomId === room.id) return closure;
        return sharing.includes(closure.roomId)
          ? { ...closure, isShared: true }
          : [];
      }),
      opensOn: addedOn > setUpEnds ? opensOn : null,
      closesOn: room.archivedAt && dateOf(room.archivedAt),
    };
  });
}
