// Lays a room's bars out in lanes, each `{ kind, unit, bars }`. A named unit's lane has what bears its name.
// Without names a lane is only a drawing: any layout without overlaps is true.
import { keepsItsUnit } from "../../../rules/unitNames.js";
import { overlaps } from "./bars.js";

const fits = (lane, bar) => !lane.bars.some((held) => overlaps(held, bar));

/** Placing bars by start needs the fewest lanes. Weaker claims go later, so that they land in the extra lanes. */
const inOrder = (bars, weaknessOf) =>
  bars
    .map((bar) => ({ bar, rank: weaknessOf(bar).findLastIndex(Boolean) }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.bar.start - b.bar.start ||
        (a.bar.key < b.bar.key ? -1 : 1),
    )
    .map(({ bar }) => bar);

/** Puts `bar` in the first of `lanes` of that kind and unit with room for it, or in a new one. */
function place(lanes, bar, kind, unit) {
  const lane = lanes.find(
    (it) => it.kind === kind && it.unit === unit && fits(it, bar),
  );
  if (lane) lane.bars.push(bar);
  else lanes.push({ kind, unit, bars: [bar] });
}

function unnamedLanes(room, bars, hasNoPlace) {
  const units = Array.from({ length: room.units }, () => ({
    kind: "unit",
    bars: [],
  }));
  const extras = [];
  for (const bar of inOrder(bars, (it) => [it.stay?.overbooked, it.doubt])) {
    const lane = !hasNoPlace(bar) && units.find((it) => fits(it, bar));
    if (lane) lane.bars.push(bar);
    else place(extras, bar, bar.doubt ? "doubt" : "overbooked");
  }
  return [...units, ...extras];
}

/** Bars with no unit get the top lanes, so that a long dormitory does not hide them. */
function namedLanes(room, bars, hasNoPlace, { today, free }) {
  const units = new Map(
    room.unitNames.map((unit) => [unit, [{ kind: "unit", unit, bars: [] }]]),
  );
  const extras = [];
  const givesWay = ({ stay }) =>
    Boolean(stay) && !keepsItsUnit({ ...stay, from: stay.checkIn }, today);
  const isOver = ({ stay, start, end }) =>
    stay?.overbooked && free.slice(start, end).some((left) => left < 0);
  const weaknessOf = (bar) => [bar.stay, givesWay(bar), isOver(bar), bar.doubt];

  for (const bar of inOrder(bars, weaknessOf)) {
    const lanes = !hasNoPlace(bar) && units.get(bar.unit);
    if (lanes && fits(lanes[0], bar)) lanes[0].bars.push(bar);
    else if (bar.doubt) place(extras, bar, "doubt");
    else if (isOver(bar)) place(extras, bar, "overbooked");
    else if (lanes && !givesWay(bar)) place(lanes, bar, "clash", bar.unit);
    else place(extras, bar, "unassigned");
  }
  return [{ kind: "room", bars: [] }, ...extras, ...[...units.values()].flat()];
}

/** `view` has `today`, and the room's `free` units by night. Own blocks take no unit, and come last. */
export function lanesOf(room, bars, sharedBars, view) {
  // Where a sharing room's hold has the nights, the lane shows that hold and not the overbooked stay.
  const takers = sharedBars.filter(
    ({ shared }) => !shared.doubt && !shared.stay?.overbooked,
  );
  const hasNoPlace = (bar) =>
    bar.stay?.overbooked && takers.some((it) => overlaps(it, bar));
  const held = bars.filter(({ block }) => !block);
  const layOut = room.unitNames.length > 0 ? namedLanes : unnamedLanes;
  const lanes = layOut(room, held, hasNoPlace, view);
  const blocks = bars.filter(({ block }) => block);
  for (const bar of inOrder(blocks, () => [])) place(lanes, bar, "block");
  return lanes;
}
