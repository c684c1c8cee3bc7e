// Lays a room's stays, closures and doubts out in lanes, one for each unit. Guests are not assigned
// to units, so a lane is only a drawing: any layout without overlaps is true.
import {
  afterDoubt,
  freeByNight,
  holdsNights,
  holdsOf,
} from "../../../rules/availability.js";
import { addDays, nightsBetween } from "../../../rules/dates.js";

const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** What the room has on these nights, each `{ key, start, end }` in night numbers. */
function barsOf(room, ownBlocks, from, nights) {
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
  const doubts = room.doubts.map((doubt, index) => ({
    key: `${doubt.questionId}:${index}`,
    doubt,
    ...span(doubt.from, doubt.to),
  }));
  const blocks = ownBlocks
    .filter(({ roomId }) => roomId === room.id)
    .map((block) => ({ key: block.id, block, ...span(block.from, block.to) }));
  return [...closures, ...stays, ...doubts, ...blocks].filter(
    ({ start, end }) => start < end,
  );
}

/** The kind of lane that `bar` gets if it has no place in a unit's. */
function ownLaneOf({ doubt, block }) {
  if (block) return "block";
  return doubt ? "doubt" : "overbooked";
}

/**
 * The room's lanes, each `{ kind, bars }`. Those below its units hold what does not fit, and
 * the own blocks, which take no unit.
 */
function lanesOf(room, bars) {
  // Placing by start needs the fewest lanes. What has the weaker claim goes later, so that it is the extra.
  const rank = ({ stay, doubt, block }) =>
    [stay?.overbooked, doubt, block].findIndex(Boolean);
  const inOrder = [...bars].sort(
    (a, b) =>
      rank(a) - rank(b) || a.start - b.start || (a.key < b.key ? -1 : 1),
  );
  const lanes = Array.from({ length: room.units }, () => ({
    kind: "unit",
    bars: [],
  }));
  for (const bar of inOrder) {
    const kind = ownLaneOf(bar);
    const lane = lanes.find(
      (each) =>
        (each.kind === kind || (each.kind === "unit" && !bar.block)) &&
        !each.bars.some((held) => overlaps(held, bar)),
    );
    if (lane) lane.bars.push(bar);
    else lanes.push({ kind, bars: [bar] });
  }
  return lanes;
}

/**
 * A lane from its first night to its last: its bars, and a one-night cell for every gap.
 * A gap's `vacancy` is "free", "doubt" or "full"; below the units it is "none".
 */
function cellsOf({ kind, bars }, vacancies) {
  const cells = [];
  for (let night = 0; night < vacancies.length; night = cells.at(-1).end) {
    const gap = {
      key: night,
      start: night,
      end: night + 1,
      vacancy: kind === "unit" ? vacancies[night] : "none",
    };
    cells.push(bars.find((bar) => bar.start === night) ?? gap);
  }
  return cells;
}

/** The grid's rows, one for each lane of each room, and each night's free units in all. */
export function gridOf(rooms, ownBlocks, from, nights) {
  const freeInAll = new Array(nights).fill(0);
  const rows = rooms.flatMap((room) => {
    const holds = holdsOf(room.stays, room.closures);
    const free = freeByNight(room.units, holds, from, addDays(from, nights));
    const left = afterDoubt(free, from, room.doubts);
    left.forEach((units, night) => (freeInAll[night] += Math.max(0, units)));
    const vacancies = left.map((units, night) => {
      if (units > 0) return "free";
      return free[night] > 0 ? "doubt" : "full";
    });
    const lanes = lanesOf(room, barsOf(room, ownBlocks, from, nights));
    return lanes.map((lane, unit) => ({
      key: `${room.id}:${unit}`,
      room,
      unit,
      kind: lane.kind,
      isLast: unit === lanes.length - 1,
      cells: cellsOf(lane, vacancies),
    }));
  });
  return { rows, freeInAll };
}
