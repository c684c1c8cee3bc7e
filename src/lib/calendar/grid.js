// The calendar's rows: each lane of each room, cut into the cells that can be tapped.
import { addDays } from "../../../rules/dates.js";
import { barsOf, overlaps, sharedBarsOf } from "./bars.js";
import { lanesOf } from "./lanes.js";
import { unitsLeft } from "./roomNights.js";

const SUREST_FIRST = ["stay", "closure", "doubt"];

/** What takes `night` through another room, up to `limit`. Of several it is the longest, and `others` counts the rest. */
function sharedCellAt(sharedBars, night, limit) {
  const rank = ({ shared }) => SUREST_FIRST.indexOf(shared.kind);
  const [taker] = sharedBars
    .filter(({ start, end }) => start <= night && night < end)
    .sort((a, b) => rank(a) - rank(b) || b.end - a.end);
  if (!taker) return undefined;
  const surer = sharedBars.filter(
    (it) => it.start > night && rank(it) < rank(taker),
  );
  const end = Math.min(taker.end, limit, ...surer.map(({ start }) => start));
  const cell = {
    key: night,
    shared: taker.shared,
    start: night,
    end,
    startsEarlier: taker.startsEarlier && night === 0,
    endsLater: taker.endsLater && end === taker.end,
  };
  const ids = sharedBars
    .filter((it) => overlaps(it, cell))
    .map(({ shared }) => shared.id);
  return { ...cell, others: new Set(ids).size - 1 };
}

/**
 * A lane from its first night to its last: its bars, and a one-night cell for every gap. A gap's `vacancy`
 * is "free", "doubt" or "full", and "none" in an extra lane. A named room's heading says how many are `left`.
 */
function cellsOf({ kind, bars }, sharedBars, { free, left }) {
  function gapAt(night) {
    const gap = { key: night, start: night, end: night + 1 };
    const vacancy =
      left[night] > 0 ? "free" : free[night] > 0 ? "doubt" : "full";
    if (kind === "room")
      return { ...gap, vacancy, left: Math.max(0, left[night]) };
    if (kind !== "unit") return { ...gap, vacancy: "none" };
    if (vacancy === "free") return { ...gap, vacancy };
    const next = bars.map(({ start }) => start).filter((it) => it > night);
    const limit = Math.min(...next);
    return sharedCellAt(sharedBars, night, limit) ?? { ...gap, vacancy };
  }

  const cells = [];
  for (let night = 0; night < left.length; night = cells.at(-1).end) {
    cells.push(bars.find((bar) => bar.start === night) ?? gapAt(night));
  }
  return cells;
}

/** The rows for `view`, which is `{ from, nights, today }`. */
export function gridOf(rooms, ownBlocks, view) {
  const { from, nights } = view;
  return rooms.flatMap((room) => {
    const counts = unitsLeft(room, from, addDays(from, nights));
    const sharedBars = sharedBarsOf(room, view);
    const lanes = lanesOf(room, barsOf(room, ownBlocks, view), sharedBars, {
      ...view,
      ...counts,
    });
    return lanes.map((lane, at) => ({
      key: `${room.id}:${lane.kind === "unit" && lane.unit ? `=${lane.unit}` : at}`,
      room,
      kind: lane.kind,
      unit: lane.unit,
      isFirst: at === 0,
      isLast: at === lanes.length - 1,
      cells: cellsOf(lane, sharedBars, counts),
    }));
  });
}
