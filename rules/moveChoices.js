// How a room suits a stay that is to move there.
import { partyOf } from "./party.js";

const isBeds = (room) => room?.maxGuests === 1;

/** The units that `stay` takes in `room` on leaving `units` of the room `left`. Four beds may become two twins, and a family room four beds. */
export function unitsAfterMove(room, stay, left, units) {
  if (room.id === left?.id) return units;
  const guests = isBeds(left) ? units : Math.max(partyOf(stay), units);
  const wanted =
    isBeds(room) || isBeds(left) ? Math.ceil(guests / room.maxGuests) : units;
  return Math.min(wanted, room.units);
}

export const holdsParty = (room, units, stay) =>
  partyOf(stay) <= room.maxGuests * units;

export const bestChoiceFirst = (a, b) =>
  b.available - a.available || b.fitsParty - a.fitsParty;
