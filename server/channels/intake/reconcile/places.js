// When a guest's nights go to another record, the room and unit that the house gave them go along.
import { allLegsOf, fieldsOfLegs } from "../../../../rules/moves.js";

export const UNPLACED = { unitNames: [], unitPinned: false, moves: [] };

/** People have moved it or chosen its unit. */
export const isPlacedByPeople = (stay) =>
  stay.roomId !== stay.soldRoomId || stay.moves.length > 0 || stay.unitPinned;

/** It was booked as this room, or spends a night in it. */
export const hasRoom = (stay, roomId) =>
  [stay.soldRoomId, stay.roomId].includes(roomId) ||
  stay.moves.some((move) => move.roomId === roomId);

/** The fields that keep the nights on `dates` where `stays` have them. None if people placed none of those. */
export function placeFrom(stays, dates) {
  if (!stays.some(isPlacedByPeople)) return {};
  const legs = stays
    .flatMap(allLegsOf)
    .sort((a, b) => a.from.localeCompare(b.from));
  return fieldsOfLegs(legs, dates);
}
