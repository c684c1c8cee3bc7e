// Lays a room's stays and closures out in lanes, one for each unit. Guests are not assigned to
// units, so a lane is only a drawing: any layout without overlaps is true.
import {
  freeByNight,
  holdsNights,
  holdsOf,
} from "../../../rules/availability.js";
import { addDays, nightsBetween } from "../../../rules/dates.js";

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
function lanesOf(room, from, nights) {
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

/** A lane from its first night to its last: its bars, and a one-night cell for every gap. */
function cellsOf(lane, free) {
  const cells = [];
  for (let night = 0; night < free.length; night = cells.at(-1).end) {
    const gap = {
      key: night,
      start: night,
      end: night + 1,
      isFree: free[night] > 0,
    };
    cells.push(lane.find((bar) => bar.start === night) ?? gap);
  }
  return cells;
}

/** The grid's rows, one for each lane of each room, and each night's free units in all. */
export function gridOf(rooms, from, nights) {
  const freeInAll = new Array(nights).fill(0);
  const rows = rooms.flatMap((room) => {
    const holds = holdsOf(room.stays, room.closures);
    const free = freeByNight(room.units, holds, from, addDays(from, nights));
    free.forEach((left, night) => (freeInAll[night] += Math.max(0, left)));
    const lanes = lanesOf(room, from, nights);
    return lanes.map((lane, unit) => ({
      key: `${room.id}:${unit}`,
      room,
      unit,
      isExtra: unit >= room.units,
      isLast: unit === lanes.length - 1,
      cells: cellsOf(lane, unit < room.units ? free : free.map(() => 0)),
    }));
  });
  return { rows, freeInAll };
}
