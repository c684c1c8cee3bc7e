// A stay's own fields say where its first night is spent, and each of its `moves` where the nights from a later date on are.
import { legsOf } from "./availability.js";
import { RELEASING_STATUSES } from "./status.js";

const placeOf = ({ roomId, units, unitNames, unitPinned }) => ({
  roomId,
  units,
  unitNames,
  unitPinned,
});

const isSamePlace = (a, b) =>
  a.roomId === b.roomId &&
  a.units === b.units &&
  a.unitNames.length === b.unitNames.length &&
  a.unitNames.every((name) => b.unitNames.includes(name));

/** A stay's legs including its released nights, which an undo can give back. */
export const allLegsOf = (stay) => legsOf({ ...stay, releasedFrom: null });

/** The fields of a stay on `dates` that sleeps in each of `legs` from its `from` on. */
export function fieldsOfLegs(legs, { checkIn, checkOut }) {
  const first = legs.findLastIndex(({ from }) => from <= checkIn);
  const [start, ...later] = legs.slice(Math.max(0, first));
  const places = [placeOf(start)];
  for (const leg of later.filter(({ from }) => from < checkOut)) {
    const last = places.at(-1);
    if (isSamePlace(last, leg)) last.unitPinned ||= leg.unitPinned;
    else places.push({ from: leg.from, ...placeOf(leg) });
  }
  return { ...places[0], moves: places.slice(1) };
}

/** The names that a request chose by `unit` or `unitNames`: none if it unpins, undefined if it says nothing. */
export const chosenNames = ({ unit, unitNames }) =>
  unitNames ?? (unit === undefined ? undefined : unit ? [unit] : []);

/** `leg` placed in `roomId` with `units`. `chosen` names come first; in the same room its old names fill the rest. */
export function placeAfter(leg, { roomId, units = leg.units }, chosen) {
  const isSameRoom = roomId === leg.roomId;
  const names = new Set([
    ...(chosen ?? []),
    ...(isSameRoom ? leg.unitNames : []),
  ]);
  return {
    roomId,
    units,
    unitNames: [...names].slice(0, units),
    unitPinned: chosen ? chosen.length > 0 : isSameRoom && leg.unitPinned,
  };
}

export function legAfterMove(stay, move) {
  const { from = stay.checkIn, to = stay.checkOut } = move;
  const current = allLegsOf(stay).findLast((leg) => leg.from <= from);
  return { from, to, ...placeAfter(current, move, chosenNames(move)) };
}

/** The fields that `move`, which is `{ roomId, from?, to?, units?, unit? or unitNames? }`, gives `stay`. */
export function fieldsAfterMove(stay, move) {
  const leg = legAfterMove(stay, move);
  const legs = allLegsOf(stay);
  const before = legs.filter(({ from }) => from < leg.from);
  const after = legs.filter(({ from }) => from >= leg.to);
  return fieldsOfLegs([...before, leg, ...after], stay);
}

/**
 * An edit to another room ends the stay's moves. A new count also applies to moves
 * that had the old count, and chosen names apply to the first leg.
 */
export function fieldsAfterEdit(stay, edit) {
  const { roomId = stay.roomId } = edit;
  const first = placeAfter(stay, { ...edit, roomId }, chosenNames(edit));
  const isDropped = (name) =>
    stay.unitNames.includes(name) && !first.unitNames.includes(name);
  const recounted = (move) => {
    if (move.units !== stay.units || move.units === first.units) return move;
    const unitNames = move.unitNames.filter((name) => !isDropped(name));
    return {
      ...move,
      ...placeAfter({ ...move, unitNames }, { ...move, units: first.units }),
    };
  };
  const moves = roomId === stay.roomId ? stay.moves.map(recounted) : [];
  return { ...first, moves };
}

/** What follows from `edits` for the unit names, moves and release of `stay`. */
export function fieldsThatFollow(stay, edits) {
  const after = { ...stay, ...edits };
  const first = placeOf(after);
  if (after.roomId !== stay.roomId && !edits.unitNames) {
    Object.assign(first, { unitNames: [], unitPinned: false });
  }
  // If the new dates share no night with the old ones, the moves are dropped: they were for the old nights.
  const sharesNoNight =
    after.checkIn >= stay.checkOut || after.checkOut <= stay.checkIn;
  const legs = [first, ...(sharesNoNight ? [] : after.moves)];
  // A release ends if the guest is expected again, stays longer, or now arrives on a released night.
  const isReleased =
    RELEASING_STATUSES.includes(after.status) &&
    after.releasedFrom < after.checkOut &&
    after.checkOut <= stay.checkOut &&
    (after.checkIn === stay.checkIn || after.checkIn < after.releasedFrom);
  return {
    ...fieldsOfLegs(legs, after),
    releasedFrom: isReleased ? after.releasedFrom : null,
  };
}

/** Where `stay` would sleep on all the nights of other dates, and perhaps with other `units`. */
export function legsAfterEdit(stay, { checkIn, checkOut, units }) {
  const edits = { checkIn, checkOut, ...fieldsAfterEdit(stay, { units }) };
  return allLegsOf({ checkIn, checkOut, ...fieldsThatFollow(stay, edits) });
}
