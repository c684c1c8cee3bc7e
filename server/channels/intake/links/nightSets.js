// Sets of nights, each a day number. They are stored as ranges: [{ from, to }], `to` exclusive.
import { addDays, nightsBetween } from "../../../../rules/dates.js";

const EPOCH = "2000-01-01";

export const nightOf = (date) => nightsBetween(EPOCH, date);

export function nightsFrom(from, to, today = EPOCH) {
  const nights = [];
  const end = nightOf(to);
  for (let night = nightOf(from > today ? from : today); night < end; night++) {
    nights.push(night);
  }
  return nights;
}

/** The nights of a stay or event that have not passed. */
export const comingNights = ({ checkIn, checkOut }, today) =>
  nightsFrom(checkIn, checkOut, today);

export const nightsOfStays = (stays, today) =>
  new Set(stays.flatMap((stay) => comingNights(stay, today)));

export const nightsOfRanges = (ranges = [], today) =>
  new Set(ranges.flatMap(({ from, to }) => nightsFrom(from, to, today)));

export const dateOf = (night) => addDays(EPOCH, night);

/** The unbroken runs in `nights`, as ranges. */
export function rangesOf(nights) {
  const runs = [];
  for (const night of [...nights].sort((a, b) => a - b)) {
    if (runs.at(-1)?.end === night) runs.at(-1).end++;
    else runs.push({ start: night, end: night + 1 });
  }
  return runs.map(({ start, end }) => ({
    from: dateOf(start),
    to: dateOf(end),
  }));
}

export const asDates = ({ from, to }) => ({ checkIn: from, checkOut: to });
