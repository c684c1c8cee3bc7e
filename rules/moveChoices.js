// How a room suits a stay that is to move there.
import { partyOf } from "./reservations.js";

/** The units that `stay` takes in `room` on leaving `leg`. Four beds may become one family room, and a family room four beds. */
export function unitsAfterMove(room, stay, leg) {
  if (room.id === leg.roomId) return leg.units;
  const isBeds = room.maxGuests === 1;
  const wanted = isBeds ? Math.max(partyOf(stay), leg.units) : leg.units;
  return Math.min(wanted, room.units);
}

export const holdsParty = (room, units, stay) =>
  partyOf(stay) <= room.maxGuests * units;

export const bestChoiceFirst = (a, b) =>
  b.available - a.available || b.fitsParty - a.fitsParty;
