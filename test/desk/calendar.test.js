import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  freeByNight,
  holdsOf,
  overbookedIds,
} from "../../rules/availability.js";
import { addDays } from "../../rules/dates.js";
import { dragOf, dropOn, movesFrom } from "../../src/lib/calendar/dragMove.js";
import { freeByDay } from "../../src/lib/calendar/freeCounts.js";
import { gridOf } from "../../src/lib/calendar/grid.js";
import { cellAt, movedCursor } from "../../src/lib/calendar/gridCursor.js";
import {
  legStaysOf,
  unitsLeft,
  withHolds,
} from "../../src/lib/calendar/roomNights.js";
import {
  createWrite,
  editWrite,
  moveWrite,
  withWrites,
} from "../../src/lib/offline/overlay.js";

const FROM = "2031-03-20";
const day = (night) => addDays(FROM, night);
const stay = (id, start, end, more) => ({
  id,
  roomId: "room",
  checkIn: day(start),
  checkOut: day(end),
  status: "confirmed",
  ...more,
});
const houseOf = (rooms, stays, closures = [], doubts = []) =>
  withHolds(rooms, { stays: stays.flatMap(legStaysOf), closures, doubts });
const roomOf = (units, ...holds) => houseOf([{ id: "room", units }], ...holds);
const namedRoom = (names, ...holds) =>
  houseOf(
    [{ id: "room", units: names.length, unitNames: [...names] }],
    ...holds,
  );
const pension = (...holds) =>
  houseOf(
    [
      { id: "whole", name: "Whole", units: 1, includes: ["room", "twin"] },
      { id: "room", name: "Room", units: 1 },
      { id: "twin", name: "Twin", units: 2 },
    ],
    ...holds,
  );
const nightsIn = (start, end, more) => ({
  roomId: "room",
  from: day(start),
  to: day(end),
  ...more,
});

const legsWithIds = (stays) =>
  stays.flatMap((it) => holdsOf([it]).map((leg) => ({ ...leg, id: it.id })));

const BAR_SIGNS = { closure: "#", doubt: "?", block: "=" };
const GAP_SIGNS = { free: ".", doubt: "~", full: " ", none: " " };

/** A stay is its id, in capitals where it takes the night through another room. */
const signOf = (cell) =>
  cell.stay?.id ??
  cell.shared?.stay?.id.toUpperCase() ??
  cell.left ??
  GAP_SIGNS[cell.vacancy] ??
  BAR_SIGNS[Object.keys(BAR_SIGNS).find((kind) => (cell.shared ?? cell)[kind])];

const gridFor = (rooms, nights, ownBlocks = []) =>
  gridOf(rooms, ownBlocks, { from: FROM, nights, today: FROM });

const freeRooms = (rooms, nights) =>
  freeByDay(rooms, FROM, day(nights)).map(({ counts }) => counts.room);

const signsOf = (row, nights) =>
  Array.from({ length: nights }, (_, night) => signOf(cellAt(row, night))).join(
    "",
  );

const drawn = (rooms, nights, ownBlocks) =>
  gridFor(rooms, nights, ownBlocks).map((row) => signsOf(row, nights));

/** Each row after its unit's name, or its kind. */
const labelled = (rooms, nights) =>
  gridFor(rooms, nights).map(
    (row) => `${row.unit ?? row.kind}|${signsOf(row, nights)}`,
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
  const closure = nightsIn(1, 3, { id: "paint", units: 2 });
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
  const rows = gridFor(room, 6);
  assert.deepEqual(
    rows.map(({ kind }) => kind),
    ["unit", "doubt"],
  );
  assert.deepEqual(freeRooms(room, 6), [1, 0, 0, 0, 0, 1]);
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
      const over = overbookedIds(units, legsWithIds(stays), [], FROM, day(20));
      for (const each of stays) each.overbooked = over.has(each.id);

      const rows = gridFor(roomOf(units, stays), 14);
      const bars = rows.flatMap((row) => row.cells.filter((cell) => cell.stay));
      assert.deepEqual(
        bars.map((bar) => bar.stay.id).sort(),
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

const on = (names, more) => ({
  units: names.length,
  unitNames: [...names],
  ...more,
});
const PINNED = { unitPinned: true };

test("a named unit has a row, under a heading that counts what is free", () => {
  const stays = [stay("a", 0, 2, on("C")), stay("b", 1, 4, on("AB"))];
  const closures = [nightsIn(3, 5, { id: "tap", units: 1, unit: "C" })];
  assert.deepEqual(labelled(namedRoom("ABC", stays, closures), 6), [
    "room|201023",
    "A|.bbb..",
    "B|.bbb..",
    "C|aa.##.",
  ]);
});

test("a stay without a name is unassigned, and the units that it needs are not offered", () => {
  const stays = [
    stay("a", 0, 2, on("A", PINNED)),
    stay("b", 2, 4, on("B", PINNED)),
    stay("u", 1, 3),
    stay("v", 4, 5, { units: 2, unitNames: ["B"] }),
  ];
  assert.deepEqual(labelled(namedRoom("AB", stays), 6), [
    "room|100102",
    "unassigned| uu v ",
    "A|aa . .",
    "B|. bbv.",
  ]);
});

test("two guests who keep one name both show, and one who does not keep it gives way", () => {
  const stays = [
    stay("a", 1, 3, on("A")),
    stay("p", 2, 4, on("A", PINNED)),
    stay("q", 3, 5, on("A", { status: "checked_in" })),
  ];
  const room = namedRoom("ABC", stays);
  assert.deepEqual(labelled(room, 5).slice(1, 4), [
    "unassigned| aa  ",
    "A|..pp.",
    "A|   qq",
  ]);
  assert.equal(gridFor(room, 5)[3].kind, "clash");
});

test("in a named room, only a stay that is over the count is in the overbooked row", () => {
  const stays = [
    stay("a", 0, 2, on("A")),
    stay("o", 1, 3, { overbooked: true }),
  ];
  const doubts = [nightsIn(3, 4, { questionId: "q" })];
  assert.deepEqual(labelled(namedRoom("A", stays, [], doubts), 5), [
    "room|00001",
    "overbooked| oo  ",
    "doubt|   ? ",
    "A|aa ~.",
  ]);
});

test("a closure of a whole named room is on every row, and one of some units on none", () => {
  const closures = [
    nightsIn(0, 1, { id: "all", units: 3 }),
    nightsIn(2, 4, { id: "some", units: 2 }),
  ];
  assert.deepEqual(labelled(namedRoom("ABC", [], closures), 4), [
    "room|0311",
    "unassigned|  ##",
    "A|#...",
    "B|#...",
    "C|#...",
  ]);
});

test("a stay of several units fills as many rows in a room without names", () => {
  const stays = [stay("a", 0, 2), stay("b", 1, 3, { units: 2 })];
  assert.deepEqual(drawn(roomOf(3, stays), 4), ["aa..", ".bb.", ".bb."]);
});

test("a whole house and its rooms take each other's nights, and count once", () => {
  const stays = [
    stay("w", 0, 2, { roomId: "whole" }),
    stay("a", 3, 5),
    stay("b", 3, 6, { roomId: "twin" }),
  ];
  const closures = [nightsIn(7, 8, { id: "paint", units: 1 })];
  const doubts = [nightsIn(8, 9, { questionId: "q", roomId: "whole" })];
  const house = pension(stays, closures, doubts);
  assert.deepEqual(drawn(house, 9), [
    "ww.BBB.#?",
    "WW.aa..#?",
    "WW.bbb..?",
    "WW......?",
  ]);
  const rows = gridFor(house, 9);
  assert.deepEqual(freeRooms(house, 9), [0, 0, 3, 1, 1, 2, 3, 2, 0]);
  const { shared, others } = cellAt(rows[0], 4);
  assert.deepEqual([shared.roomName, others], ["Twin", 1]);
});

test("free beds are counted apart from rooms, and doubt is told but not counted", () => {
  const house = houseOf(
    [
      { id: "room", units: 2, maxGuests: 2 },
      { id: "dorm", units: 6, maxGuests: 1 },
    ],
    [
      stay("a", 0, 2, { roomId: "dorm", units: 4 }),
      stay("b", 0, 1, { units: 3 }),
    ],
    [],
    [nightsIn(0, 2, { questionId: "q" })],
  );
  assert.deepEqual(freeByDay(house, FROM, day(3)), [
    { counts: { room: 0, bed: 2 }, hasDoubt: false },
    { counts: { room: 1, bed: 2 }, hasDoubt: true },
    { counts: { room: 2, bed: 6 }, hasDoubt: false },
  ]);
});

test("of a whole house and a room that clash, only the overbooked stay is drawn so", () => {
  const stays = (late) =>
    [stay("w", 0, 2, { roomId: "whole" }), stay("a", 1, 3)].map((it) => ({
      ...it,
      overbooked: it.id === late,
    }));
  assert.deepEqual(labelled(pension(stays("a")), 4).slice(0, 3), [
    "unit|wwA.",
    "unit|WW .",
    "overbooked| aa ",
  ]);
  assert.deepEqual(labelled(pension(stays("w")), 4).slice(0, 3), [
    "unit| AA.",
    "overbooked|ww  ",
    "unit|Waa.",
  ]);
});

test("a stay that is edited is not in its own way through the whole house", () => {
  const [whole] = pension([stay("a", 0, 2)]);
  assert.deepEqual(unitsLeft(whole, FROM, day(3)).left, [0, 0, 1]);
  assert.deepEqual(unitsLeft(whole, FROM, day(3), "a").left, [1, 1, 1]);
});

const movedOn = (night, roomId, unitNames = []) => ({
  moves: [{ from: day(night), roomId, units: 1, unitNames }],
});

test("a moved stay has a bar for each leg, and its released nights are free", () => {
  const moved = stay("m", 0, 5, {
    ...movedOn(2, "twin"),
    releasedFrom: day(4),
  });
  const house = pension([moved]);
  assert.deepEqual(drawn(house, 5), ["MMMM.", "mm...", "..mm.", "....."]);
  const signs = house
    .flatMap((room) => room.stays)
    .map(({ movesIn, movesOn }) => [movesIn, movesOn]);
  assert.deepEqual(signs, [
    [false, true],
    [true, false],
  ]);
});

test("writes that wait are drawn as they will be saved", () => {
  const saved = [
    stay("a", 0, 4),
    stay("w", 4, 7, { roomId: "whole", status: "checked_in" }),
  ];
  const writes = [
    moveWrite(saved[0], { roomId: "twin", units: 2, from: day(2) }),
    editWrite(
      saved[1],
      { status: "checked_out", release: true },
      { releasedFrom: day(5) },
    ),
    createWrite(stay("n", 6, 7, { roomId: "twin", units: 2 })),
  ];
  assert.deepEqual(drawn(pension(withWrites(saved, writes)), 7), [
    "AAAAw.N",
    "aa..W..",
    "..aaW.n",
    "..aaW.n",
  ]);
});

test("in any house every unit of every leg is drawn once, and only what is free is offered", () => {
  const rooms = [
    { id: "whole", units: 1, includes: ["room", "beds"] },
    { id: "room", units: 2 },
    { id: "beds", units: 3, unitNames: [..."ABC"] },
  ];
  const anyStay = fc.record({
    start: fc.integer({ min: -2, max: 9 }),
    length: fc.integer({ min: 3, max: 6 }),
    roomId: fc.constantFrom(...rooms.map(({ id }) => id)),
    unitNames: fc.shuffledSubarray([..."ABC"], { maxLength: 2 }),
    unitPinned: fc.boolean(),
    overbooked: fc.boolean(),
    goesTo: fc.option(fc.constantFrom("whole", "room", "beds"), { freq: 2 }),
  });
  const property = fc.property(fc.array(anyStay, { maxLength: 8 }), (all) => {
    const stays = all.map(({ start, length, goesTo, ...more }, id) =>
      stay(`s${id}`, start, start + length, {
        ...more,
        units: Math.max(1, more.unitNames.length),
        ...(goesTo && movedOn(start + 2, goesTo)),
      }),
    );
    const rows = gridFor(houseOf(rooms, stays), 12);
    const legs = legsWithIds(stays);
    for (const { id, units } of rooms) {
      const own = rows.filter((row) => row.room.id === id);
      for (let night = 0; night < 12; night++) {
        const cells = own.map((row) => cellAt(row, night));
        const held = legs.filter(
          (it) => it.from <= day(night) && day(night) < it.to,
        );
        const here = held
          .filter(({ roomId }) => roomId === id)
          .flatMap((leg) => new Array(leg.units).fill(leg.id));
        assert.deepEqual(
          cells.flatMap((it) => it.stay?.id ?? []).sort(),
          here.sort(),
        );
        const isShared = held.some(
          ({ roomId }) => roomId !== id && [roomId, id].includes("whole"),
        );
        assert.equal(
          cells.some(({ vacancy }) => vacancy === "free"),
          !isShared && here.length < units,
        );
        if (!isShared) assert.ok(cells.every((it) => !it.shared));
      }
    }
  });
  fc.assert(property, { seed: 12, numRuns: 400 });
});

/** What the move dialog starts with when the bar on `night` of one row is dropped on another. */
function dropped(rooms, [from, night], to, today = FROM) {
  const rows = gridFor(rooms, 8);
  const bar = cellAt(rows[from], night);
  return dropOn(rows[to], dragOf(bar, rows[from].room, rooms, today));
}

test("dragging one bed of a party changes only that bed", () => {
  const room = namedRoom("ABC", [stay("a", 1, 3, on("AB"))]);
  assert.deepEqual(dropped(room, [1, 1], 3).initial, {
    roomId: "room",
    unitNames: ["B", "C"],
    from: undefined,
  });
  assert.equal(dropped(room, [1, 1], 2), null);
  assert.equal(dropped(room, [1, 1], 0), null);
});

test("a drag moves a later leg from its start, and the first leg with all that follows", () => {
  const house = pension([stay("m", 0, 5, movedOn(2, "twin"))]);
  assert.equal(dropped(house, [2, 3], 1).initial.from, day(2));
  const { leg, initial } = dropped(house, [1, 0], 0);
  assert.deepEqual(leg, {
    roomId: "whole",
    from: day(0),
    to: day(5),
    units: 1,
  });
  assert.equal(initial.from, undefined);
});

test("the nights that a guest in the house has slept are not dragged", () => {
  const guest = stay("g", 0, 4, { status: "checked_in" });
  assert.equal(
    dropped(pension([guest]), [1, 0], 2, day(1)).initial.from,
    day(1),
  );
  assert.equal(movesFrom(guest, day(4)), null);
});

test("the arrow keys step over a whole bar and stop at the edges", () => {
  const rows = gridFor(roomOf(2, [stay("a", 1, 4)]), 6);
  const from = (row, night, key) => movedCursor(rows, { row, night }, key);
  assert.deepEqual(from(0, 2, "ArrowRight"), { row: 0, night: 4 });
  assert.deepEqual(from(0, 2, "ArrowLeft"), { row: 0, night: 0 });
  assert.deepEqual(from(1, 5, "ArrowRight"), { row: 1, night: 5 });
  assert.deepEqual(from(0, 2, "PageDown"), { row: 1, night: 2 });
  assert.equal(from(0, 2, "Tab"), null);
});
