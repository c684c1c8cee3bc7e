// A hold is nights off sale in one room: { from, to, units }, `to` exclusive.
// Closures have that shape already; `legsOf` gives it to a stay. A hold that `isShared`
// lies in a room that overlaps this one, such as its whole house, and takes all of it.
import { addDays, earlierOf, nightsBetween } from "./dates.js";

/** A no-show keeps its nights until they are released. */
export const holdsNights = (stay) => stay.status !== "cancelled";

export const heldUntil = (stay) => stay.releasedFrom ?? stay.checkOut;

/** All of a stay's nights, as if it had one room. */
export const holdOf = (stay) => ({
  from: stay.checkIn,
  to: stay.checkOut,
  units: stay.units ?? 1,
});

/** Where a stay sleeps: one hold, and another for each of its `moves`. Released nights are left out. */
export function legsOf(stay) {
  const end = heldUntil(stay);
  const first = {
    from: stay.checkIn,
    roomId: stay.roomId,
    roomName: stay.roomName,
    units: stay.units ?? 1,
    unitNames: stay.unitNames ?? [],
    unitPinned: Boolean(stay.unitPinned),
  };
  const starts = [first, ...(stay.moves ?? [])];
  return starts
    .map((leg, at) => ({
      ...leg,
      to: earlierOf(starts[at + 1]?.from ?? end, end),
    }))
    .filter(({ from, to }) => from < to);
}

export const holdsOf = (stays, closures = []) => [
  ...stays.filter(holdsNights).flatMap(legsOf),
  ...closures,
];

export const shareANight = (a, b) => a.from < b.to && b.from < a.to;

/** Takes `hold` out of `free`, which starts at `from`; true if a night went below zero. */
function take(free, from, hold, units = hold.units) {
  const first = Math.max(0, nightsBetween(from, hold.from));
  const end = Math.min(free.length, nightsBetween(from, hold.to));
  let over = false;
  for (let night = first; night < end; night++) {
    free[night] = hold.isShared
      ? Math.min(free[night], 0)
      : free[night] - units;
    over ||= free[night] < 0;
  }
  return over;
}

/** Units left on each night from `from` to `to`; negative where overbooked. */
export function freeByNight(units, holds, from, to) {
  const free = new Array(Math.max(0, nightsBetween(from, to))).fill(units);
  for (const hold of holds) if (hold.isShared) take(free, from, hold);
  for (const hold of holds) if (!hold.isShared) take(free, from, hold);
  return free;
}

/** `free` once `doubts` hold their nights. Doubt takes only what is left, so it overbooks nothing. */
export function afterDoubt(free, from, doubts) {
  if (doubts.length === 0) return free;
  const left = [...free];
  for (const doubt of doubts) take(left, from, doubt, 1);
  return left.map((units, night) => Math.max(units, Math.min(free[night], 0)));
}

/**
 * The first night of `wanted` that `free`, which starts with it, has too few units for; or null.
 * What the holds in `alreadyHeld` cover is not checked, so an overbooked stay can be edited.
 */
export function firstFullNight(free, wanted, ...alreadyHeld) {
  for (const [index, left] of free.entries()) {
    if (left >= wanted.units) continue;
    const night = addDays(wanted.from, index);
    const isKept = (hold) =>
      hold?.from <= night && night < hold.to && hold.units >= wanted.units;
    if (!alreadyHeld.some(isKept)) return night;
  }
  return null;
}

/** Ids of the stays that found no unit left; `legs` is in the order they were booked. */
export function overbookedIds(units, legs, closures, from, to) {
  const free = freeByNight(units, closures, from, to);
  const ids = new Set();
  for (const leg of legs) {
    if (take(free, from, leg) && !leg.isShared) ids.add(leg.id);
  }
  return ids;
}
