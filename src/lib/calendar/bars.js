// A bar is what the calendar draws for one unit of a hold: `{ key, start, end }` in night numbers, with its
// `stay`, `closure`, `doubt`, `block` or `shared` hold, and the `unit` if it has a name.
import { nightsBetween } from "../../../rules/dates.js";

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** The nights of `hold` among the `nights` that start at `from`. */
export function spanOf(hold, { from, nights }) {
  const start = nightsBetween(from, hold.from);
  const end = nightsBetween(from, hold.to);
  return {
    start: Math.max(0, start),
    end: Math.min(nights, end),
    startsEarlier: start < 0,
    endsLater: end > nights,
  };
}

const isInView = ({ start, end }) => start < end;

const repeated = (count, make) =>
  Array.from({ length: count }, (_, at) => make(at));

function stayBars(stay, view) {
  const span = spanOf({ from: stay.checkIn, to: stay.checkOut }, view);
  return repeated(stay.units ?? 1, (at) => ({
    key: `${stay.id}:${stay.checkIn}:${at}`,
    stay,
    unit: stay.unitNames?.[at],
    ...span,
  }));
}

function closureBars(closure, { units, unitNames }, view) {
  const bar = (at, more) => ({
    key: `${closure.id}:${at}`,
    closure,
    ...spanOf(closure, view),
    ...more,
  });
  if (closure.unit) return [bar(0, { unit: closure.unit })];
  if (closure.units >= units)
    return repeated(units, (at) => bar(at, { unit: unitNames[at] }));
  // The closure names no units, so it is one bar with a count, outside the named lanes.
  if (unitNames.length > 0) return [bar(0, { count: closure.units })];
  return repeated(closure.units, bar);
}

/** The room's own bars. */
export function barsOf(room, ownBlocks, view) {
  const doubts = room.doubts.map((doubt, at) => ({
    key: `${doubt.questionId}:${at}`,
    doubt,
    ...spanOf(doubt, view),
  }));
  const blocks = ownBlocks
    .filter(({ roomId }) => roomId === room.id)
    .map((block) => ({ key: block.id, block, ...spanOf(block, view) }));
  return [
    ...room.closures.flatMap((closure) => closureBars(closure, room, view)),
    ...room.stays.flatMap((stay) => stayBars(stay, view)),
    ...doubts,
    ...blocks,
  ].filter(isInView);
}

/** The holds of the rooms that overlap this one. Unlike a lane's bars, these may overlap each other. */
export const sharedBarsOf = (room, view) =>
  room.shared
    .map((shared) => ({ shared, ...spanOf(shared, view) }))
    .filter(isInView);
