// Lays a room's stays and closures out in lanes, one for each unit. Guests are not assigned to
// units, so a lane is only a drawing: any layout without overlaps is true.
import { holdsNights } from "../../../rules/availability.js";
import { nightsBetween } from "../../../rules/dates.js";

const overlaps = (a, b) => a.start < b.end && b.start < a.end;

function barsOf(room, from, nights) {
  const span = (first, last) => {
    const [start, end] = [first, last].map((day) => nightsBetween(from, day));
    return {
      start: Math.max(0, start),
      end: Math.min(nights, end),
      startsEarlier: start < 0,
      endsLater: end > nights,
    };
  };
  const stays = room.stays.filter(holdsNights).map((stay) => ({
    key: stay.id,
    stay,
    ...span(stay.checkIn, stay.checkOut),
  }));
  const closures = room.closures.flatMap((closure) =>
    Array.from({ length: Math.min(closure.units, room.units) }, (_, unit) => ({
      key: `${closure.id}:${unit}`,
      closure,
      ...span(closure.from, closure.to),
    })),
  );
  return [...closures, ...stays].filter(({ start, end }) => start < end);
}

/**
 * The lanes for `nights` nights from `from`, each a list of bars `{ start, end }` in night
 * numbers. Lanes past the room's units hold what does not fit.
 */
export function lanesOf(room, from, nights) {
  // Placing by start needs the fewest lanes; the overbooked go last, so that they are the extra.
  const rank = (bar) => Number(Boolean(bar.stay?.overbooked));
  const bars = barsOf(room, from, nights).sort(
    (a, b) =>
      rank(a) - rank(b) || a.start - b.start || (a.key < b.key ? -1 : 1),
  );
  const lanes = Array.from({ length: room.units }, () => []);
  for (const bar of bars) {
    const lane = lanes.find(
      (each) => !each.some((held) => overlaps(held, bar)),
    );
    if (lane) lane.push(bar);
    else lanes.push([bar]);
  }
  return lanes.map((lane) => lane.sort((a, b) => a.start - b.start));
}
