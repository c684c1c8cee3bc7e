// A hold is nights off sale in one room: { from, to, units }, `to` exclusive.
// Closures have that shape already; `holdOf` gives it to a reservation.
import { addDays, nightsBetween } from "./dates.js";

/** A no-show keeps its nights: only a cancellation frees them. */
export const holdsNights = (stay) => stay.status !== "cancelled";

export const holdOf = (stay) => ({
  from: stay.checkIn,
  to: stay.checkOut,
  units: 1,
});

export const holdsOf = (stays, closures = []) => [
  ...stays.filter(holdsNights).map(holdOf),
  ...closures,
];

/** Takes `hold` out of `free`, which starts at `from`; true if a night went below zero. */
function take(free, from, hold) {
  const first = Math.max(0, nightsBetween(from, hold.from));
  const end = Math.min(free.length, nightsBetween(from, hold.to));
  let over = false;
  for (let night = first; night < end; night++) {
    free[night] -= hold.units;
    over ||= free[night] < 0;
  }
  return over;
}

/** Units left on each night from `from` to `to`; negative where overbooked. */
export function freeByNight(units, holds, from, to) {
  const free = new Array(Math.max(0, nightsBetween(from, to))).fill(units);
  for (const hold of holds) take(free, from, hold);
  return free;
}

/** `free` once `doubts` hold their nights. Doubt takes only what is left, so it overbooks nothing. */
export function afterDoubt(free, from, doubts) {
  if (doubts.length === 0) return free;
  const left = [...free];
  for (const doubt of doubts) take(left, from, { ...doubt, units: 1 });
  return left.map((units, night) => Math.max(units, Math.min(free[night], 0)));
}

/**
 * The first night of `wanted` that `free`, which starts with it, has too few units for; or null.
 * Nights in `alreadyHeld` are not checked, so an overbooked stay can be edited.
 */
export function firstFullNight(free, wanted, alreadyHeld = null) {
  for (const [index, left] of free.entries()) {
    if (left >= wanted.units) continue;
    const night = addDays(wanted.from, index);
    const isKept = alreadyHeld?.from <= night && night < alreadyHeld?.to;
    if (!isKept) return night;
  }
  return null;
}

/** Ids of the stays that found no unit left; `stays` is in the order they were booked. */
export function overbookedIds(units, stays, closures, from, to) {
  const free = freeByNight(units, closures, from, to);
  const ids = new Set();
  for (const stay of stays.filter(holdsNights)) {
    if (take(free, from, holdOf(stay))) ids.add(stay.id);
  }
  return ids;
}
