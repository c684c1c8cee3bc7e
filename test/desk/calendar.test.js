import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  freeByNight,
  holdsOf,
  overbookedIds,
} from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { cellAt, movedCursor } from "../../src/lib/desk/gridCursor.js";
import { gridOf } from "../../src/lib/desk/lanes.js";

const FROM = "2031-03-20";
const day = (night) => addDays(FROM, night);
const stay = (id, start, end, more) => ({
  id,
  checkIn: day(start),
  checkOut: day(end),
  status: "confirmed",
  ...more,
});
const roomOf = (units, stays, closures = [], doubts = []) => ({
  id: "room",
  units,
  stays,
  closures,
  doubts,
});
const nightsIn = (start, end, more) => ({
  roomId: "room",
  from: day(start),
  to: day(end),
  ...more,
});

const BAR_SIGNS = { closure: "#", doubt: "?", block: "=" };
const GAP_SIGNS = { free: ".", doubt: "~", full: " ", none: " " };

const signOf = (cell) =>
  cell.stay?.id ??
  GAP_SIGNS[cell.vacancy] ??
  BAR_SIGNS[Object.keys(BAR_SIGNS).find((kind) => cell[kind])];

const drawn = (room, nights, ownBlocks = []) =>
  gridOf([room], ownBlocks, FROM, nights).rows.map((row) =>
    Array.from({ length: nights }, (_, night) =>
      signOf(cellAt(row, night)),
    ).join(""),
  );

test("stays that meet share a lane, and a cancelled one is not drawn", () => {
  const stays = [
    stay("b", 2, 9),
    stay("a", -3, 2),
    stay("c", 1, 3),
    stay("x", 0, 5, { status: "cancelled" }),
  ];
  assert.deepEqual(drawn(roomOf(2, stays), 5), ["aabbb", ".cc.."]);
});

test("an overbooked stay goes below the room's own lanes, even if it starts first", () => {
  const stays = [stay("o", 0, 3, { overbooked: true }), stay("a", 2, 4)];
  assert.deepEqual(drawn(roomOf(1, stays), 5), ["  aa.", "ooo  "]);
});

test("a closure takes as many lanes as it closes units", () => {
  const closure = { id: "paint", from: day(1), to: day(3), units: 2 };
  assert.deepEqual(drawn(roomOf(3, [], [closure]), 4), [
    ".##.",
    ".##.",
    "....",
  ]);
});

test("doubt takes a unit's lane, or goes below a stay that was booked over it", () => {
  const doubts = [nightsIn(1, 4, { questionId: "q" })];
  assert.deepEqual(drawn(roomOf(2, [], [], doubts), 5), [".???.", "....."]);

  const room = roomOf(1, [stay("a", 3, 5)], [], doubts);
  assert.deepEqual(drawn(room, 6), [".~~aa.", " ???  "]);
  const { rows, freeInAll } = gridOf([room], [], FROM, 6);
  assert.deepEqual(
    rows.map(({ kind }) => kind),
    ["unit", "doubt"],
  );
  assert.deepEqual(freeInAll, [1, 0, 0, 0, 0, 1]);
});

test("an own block has a lane of its own, and its nights stay free", () => {
  const blocks = [
    nightsIn(1, 4, { id: "mine" }),
    nightsIn(0, 2, { id: "elsewhere", roomId: "another" }),
  ];
  assert.deepEqual(drawn(roomOf(1, [stay("a", 3, 5)]), 6, blocks), [
    "...aa.",
    " ===  ",
  ]);
});

test("every stay is drawn once, and a night can be tapped exactly when it is free", () => {
  const span = fc.tuple(
    fc.integer({ min: 0, max: 13 }),
    fc.integer({ min: 1, max: 6 }),
  );
  const property = fc.property(
    fc.integer({ min: 1, max: 4 }),
    fc.array(span, { maxLength: 12 }),
    (units, spans) => {
      const stays = spans.map(([start, length], id) =>
        stay(`s${id}`, start, start + length),
      );
      const over = overbookedIds(units, stays, [], FROM, day(20));
      for (const each of stays) each.overbooked = over.has(each.id);

      const { rows } = gridOf([roomOf(units, stays)], [], FROM, 14);
      const bars = rows.flatMap((row) => row.cells.filter((cell) => cell.stay));
      assert.deepEqual(
        bars.map((bar) => bar.key).sort(),
        stays.map(({ id }) => id).sort(),
      );
      if (over.size === 0) assert.equal(rows.length, units);
      freeByNight(units, holdsOf(stays), FROM, day(14)).forEach((left, night) =>
        assert.equal(
          rows.some((row) => cellAt(row, night).vacancy === "free"),
          left > 0,
        ),
      );
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test("the arrow keys step over a whole bar and stop at the edges", () => {
  const { rows } = gridOf([roomOf(2, [stay("a", 1, 4)])], [], FROM, 6);
  const from = (row, night, key) => movedCursor(rows, { row, night }, key);
  assert.deepEqual(from(0, 2, "ArrowRight"), { row: 0, night: 4 });
  assert.deepEqual(from(0, 2, "ArrowLeft"), { row: 0, night: 0 });
  assert.deepEqual(from(1, 5, "ArrowRight"), { row: 1, night: 5 });
  assert.deepEqual(from(0, 2, "PageDown"), { row: 1, night: 2 });
  assert.equal(from(0, 2, "Tab"), null);
});
