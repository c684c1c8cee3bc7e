// A stay's own fields say where its first night is spent, and each of its `moves` where the nights from a later date on are.
import { legsOf } from "./availability.js";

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

/** Its legs with their released nights, which an undo gives back. */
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

/** The leg that a move makes, up to the stay's check-out. */
export function legAfterMove(stay, move) {
  const { roomId, from = stay.checkIn } = move;
  const legs = allLegsOf(stay);
  const current = legs.findLast((leg) => leg.from <= from);
  const units = move.units ?? current.units;
  const chosen = chosenNames(move);
  const keepsNames = current === legs.at(-1) && current.roomId === roomId;
  const kept = keepsNames ? current.unitNames.slice(0, units) : [];
  return {
    ...{ roomId, from, to: stay.checkOut, units },
    unitNames: chosen?.length ? chosen : kept,
    unitPinned: chosen ? chosen.length > 0 : keepsNames && current.unitPinned,
  };
}

/** The fields that `move`, which is `{ roomId, from?, units?, unit? or unitNames? }`, gives `stay`. */
export function fieldsAfterMove(stay, move) {
  const leg = legAfterMove(stay, move);
  const before = allLegsOf(stay).filter(({ from }) => from < leg.from);
  return fieldsOfLegs([...before, leg], stay);
}

/** What follows from `edits` for the unit names, moves and release of `stay`. */
export function fieldsThatFollow(stay, edits) {
  const after = { ...stay, ...edits };
  const first = placeOf(after);
  if (after.roomId !== stay.roomId && !edits.unitNames) {
    Object.assign(first, { unitNames: [], unitPinned: false });
  }
  first.unitNames = first.unitNames.slice(0, first.units);
  // A move was made for those nights, and says nothing of wholly other ones.
  const isPutOff =
    after.checkIn >= stay.checkOut || after.checkOut <= stay.checkIn;
  const legs = [first, ...(isPutOff ? [] : after.moves)];
  // Nights that are added after a release are a guest's again.
  const isReleased =
    after.releasedFrom < after.checkOut && after.checkOut <= stay.checkOut;
  return {
    ...fieldsOfLegs(legs, after),
    releasedFrom: isReleased ? after.releasedFrom : null,
  };
}
