// How a room suits a stay that is to move there.
import { partyOf } from "./reservations.js";

/** Four beds may become one family room, and a family room four beds. */
function unitsIn(room, leg, party) {
  if (room.id === leg.roomId) return leg.units;
  const needed = Math.ceil(party / room.maxGuests);
  const wanted = room.maxGuests === 1 ? Math.max(needed, leg.units) : leg.units;
  return Math.min(wanted, room.units);
}

/** The `units` that `stay` would take in `room` on leaving `leg`, and whether they hold its party. */
export function fitIn(room, stay, leg) {
  const units = unitsIn(room, leg, partyOf(stay));
  return { units, fitsParty: partyOf(stay) <= room.maxGuests * units };
}

export const bestChoiceFirst = (a, b) =>
  b.available - a.available || b.fitsParty - a.fitsParty;
