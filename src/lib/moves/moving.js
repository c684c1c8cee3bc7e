// What the move dialog offers, and what it sends.
import { heldUntil, holdsOf, legsOf } from "../../../rules/availability.js";
import { allLegsOf } from "../../../rules/moves.js";
import { partyOf } from "../../../rules/party.js";

/** A property with one room, and no names in it, has nowhere to move a guest. */
export const canMove = (stay, rooms) =>
  holdsOf([stay]).length > 0 &&
  rooms.some((room) => room.id !== stay.roomId || room.unitNames?.length > 0);

/** The leg that has the night of `date`, or the first one before the stay begins. */
export function legOn(stay, date) {
  const legs = allLegsOf(stay);
  return legs.findLast((leg) => leg.from <= date) ?? legs[0];
}

/** `date` if a move from it would leave some nights where they are and move others; else undefined. */
export const splittingDate = (stay, date) =>
  stay.checkIn < date && date < heldUntil(stay) ? date : undefined;

/** The nights that a guest in the house has slept stay where they were. */
export const usualStart = (stay, today) =>
  stay.status === "checked_in" ? splittingDate(stay, today) : undefined;

/** The moves that a new one from `from` on does away with. */
export const movesReplaced = (stay, from = stay.checkIn) =>
  legsOf(stay).filter((leg) => leg.from > from);

/** Whether all of the stay's nights from `from` on are in one place in this room already. */
export const isIn = (stay, roomId, from) =>
  legOn(stay, from).roomId === roomId && movesReplaced(stay, from).length === 0;

/** Whether `unitNames` in a room of `choice` are a place to go: elsewhere, or under other names. */
export function isAMove(stay, { roomId }, unitNames, from) {
  if (!isIn(stay, roomId, from)) return true;
  const held = legOn(stay, from).unitNames;
  return unitNames.some((name) => !held.includes(name));
}

/** The numbers of units worth offering in another room: from the fewest that hold the party to the `usual`. */
export function countsIn(room, stay, usual) {
  const needed = Math.max(1, Math.ceil(partyOf(stay) / room.maxGuests));
  const fewest = Math.min(needed, usual);
  const most = Math.min(Math.max(needed, usual), room.units);
  return Array.from({ length: most - fewest + 1 }, (_, at) => fewest + at);
}
