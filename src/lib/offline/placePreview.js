// Where a stay will be once a waiting write is saved. A name that the server has yet to give is left blank.
import {
  allLegsOf,
  fieldsAfterEdit,
  fieldsAfterMove,
  fieldsThatFollow,
} from "../../../rules/moves.js";

// Records leave out what is blank, and those of an older release have none of it.
const NO_UNITS = { units: 1, unitNames: [], unitPinned: false, moves: [] };

const withUnit = (place) => ({ ...place, unit: place.unitNames[0] ?? null });

/** The units, names and moves of `stay` after a create or an edit of `fields`. */
export function placeAfterEdit(stay, fields) {
  const before = { ...NO_UNITS, ...stay };
  const edited = { ...fields, ...fieldsAfterEdit(before, fields) };
  const { moves, releasedFrom, ...place } = fieldsThatFollow(before, edited);
  const named = (move) => ({
    ...before.moves.find(({ from }) => from === move.from),
    ...move,
  });
  return withUnit({ ...place, moves: moves.map(named) });
}

/** The rooms, units and names of `stay` after `move` to the room called `roomName`. */
export function placeAfterMove(stay, move, roomName) {
  const names = new Map(allLegsOf(stay).map((it) => [it.roomId, it.roomName]));
  if (roomName) names.set(move.roomId, roomName);
  const named = (leg) => ({ ...leg, roomName: names.get(leg.roomId) });
  const { moves, ...first } = fieldsAfterMove(stay, move);
  return withUnit({ ...named(first), moves: moves.map(named) });
}
