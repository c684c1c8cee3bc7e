// What a room costs today, before any discount.
import { minBy } from "es-toolkit";
import { addDays, nightsBetween, weekdayOf } from "./dates.js";
import { holidayOn } from "./holidays.js";
import { partyOf } from "./party.js";

const FRIDAY = 5;
const SATURDAY = 6;

function dayPrice({ basePrice, fridayPrice, saturdayPrice }, night) {
  if (saturdayPrice != null && weekdayOf(night) === SATURDAY) {
    return { kind: "saturday", price: saturdayPrice };
  }
  if (saturdayPrice != null && holidayOn(addDays(night, 1))) {
    return { kind: "holidayEve", price: saturdayPrice };
  }
  if (fridayPrice != null && weekdayOf(night) === FRIDAY) {
    return { kind: "friday", price: fridayPrice };
  }
  return { kind: "base", price: basePrice };
}

/** `{ price, kind, season? }` for one unit. A season, from its first to its last night, replaces all of the room's own prices. Of two, the shorter counts. */
export function nightPrice(room, night) {
  const { seasons = [] } = room;
  const season = minBy(
    seasons.filter(({ from, to }) => from <= night && night <= to),
    ({ from, to }) => nightsBetween(from, to),
  );
  return season
    ? { ...dayPrice(season, night), season: season.name }
    : dayPrice(room, night);
}

/** How many of a party in so many `units` of `room` pay its `extraGuestPrice`. */
export function extraGuestsIn(room, units, party) {
  if (!room.baseGuests || !room.extraGuestPrice) return 0;
  return Math.max(0, partyOf(party) - room.baseGuests * units);
}
