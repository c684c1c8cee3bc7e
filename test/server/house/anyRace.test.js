// People and a channel book, move, release and undo at random and at once, in a house that is sold in every way.
// The truth is counted here from the records alone, unit by unit.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, nightsOf } from "../../../rules/dates.js";
import { openHouse } from "../../support/house.js";
import { withScope } from "../../../standIns/scope.js";

const NAMES = ["201", "202", "203"];
const day = (n) => addDays("2027-06-29", n);
const NIGHTS = nightsOf(day(0), day(14));

const step = fc.record({
  act: fc.constantFrom(
    ...[
      "book",
      "book",
      "book",
      "book",
      "sell",
      "sell",
      "change",
      "move",
      "move",
    ],
    ...[
      "redate",
      "recount",
      "pin",
      "advance",
      "advance",
      "cancel",
      "undo",
      "close",
      "reopen",
    ],
  ),
  room: fc.constantFrom(
    "single",
    "twin",
    "twin",
    "twin",
    "dorm",
    "floor",
    "whole",
  ),
  pick: fc.nat(30),
  start: fc.nat(8),
  nights: fc.integer({ min: 1, max: 4 }),
  units: fc.constantFrom(1, 1, 1, 2),
  unit: fc.constantFrom(undefined, undefined, undefined, ...NAMES),
});

async function openRooms(desk) {
  const single = desk.room;
  const twin = await desk.addRoom({ name: "Twin", unitNames: NAMES });
  const dorm = await desk.addRoom({ name: "Dorm", units: 4 });
  const floor = await desk.addRoom({
    name: "Floor",
    includes: [single.id, twin.id],
  });
  const whole = await desk.addRoom({
    name: "Whole",
    includes: [floor.id, dorm.id],
  });
  const parts = new Map([
    [floor.id, [single, twin]],
    [whole.id, [single, twin, dorm]],
  ]);
  return { rooms: { single, twin, dorm, floor, whole }, parts };
}

function placeOn(stay, night) {
  const end = stay.releasedFrom ?? stay.checkOut;
  if (stay.status === "cancelled" || night < stay.checkIn || night >= end)
    return null;
  return stay.moves?.findLast(({ from }) => from <= night) ?? stay;
}

/** How many of a plain room's units the `holds` of one night take. */
const takenOf = (room, holds, parts) =>
  holds.reduce((sum, { roomId, units }) => {
    if (parts.get(roomId)?.includes(room)) return sum + room.units * units;
    return sum + (roomId === room.id ? units : 0);
  }, 0);

function assertCounts({ rooms, parts }, { stays, closures, calendar }) {
  const plainRoomsOf = (id) =>
    parts.get(id) ?? Object.values(rooms).filter((it) => it.id === id);
  const clashing = new Set();
  for (const [at, night] of NIGHTS.entries()) {
    const closed = closures.filter(
      ({ from, to }) => from <= night && night < to,
    );
    const holdsOf = (some) => [
      ...closed,
      ...some.flatMap((it) => placeOn(it, night) ?? []),
    ];
    const left = (room, some) =>
      room.units - takenOf(room, holdsOf(some), parts);
    const unflagged = stays.filter(({ overbooked }) => !overbooked);
    for (const { id, free } of calendar.rooms) {
      const plain = plainRoomsOf(id);
      assert.ok(
        plain.every((it) => left(it, unflagged) >= 0),
        `over on ${night}`,
      );
      const isUntouched = plain.every((it) => left(it, stays) === it.units);
      const expected = parts.has(id)
        ? Number(isUntouched)
        : left(plain[0], stays);
      assert.equal(Math.max(0, free[at]), Math.max(0, expected), night);
    }
    for (const stay of stays.filter((it) => placeOn(it, night))) {
      const own = plainRoomsOf(placeOn(stay, night).roomId);
      if (own.some((it) => left(it, stays) < 0)) clashing.add(stay.id);
    }
  }
  for (const { id, overbooked } of stays)
    assert.ok(!overbooked || clashing.has(id), "a false alarm");
}

function assertNames({ rooms }, { stays, closures }, today) {
  const guestsOn = (night) =>
    stays.flatMap((stay) => {
      const place = placeOn(stay, night);
      return place?.roomId === rooms.twin.id ? { stay, place } : [];
    });
  const coming = NIGHTS.filter((night) => night >= today);
  const isFixed = ({ stay, place }) =>
    place.unitPinned || stay.status !== "confirmed" || stay.checkIn < today;
  const isTight =
    closures.length > 0 ||
    coming.flatMap(guestsOn).some((it) => isFixed(it) || it.stay.overbooked);
  for (const night of NIGHTS) {
    const guests = guestsOn(night);
    for (const name of NAMES) {
      const inIt = guests.filter(({ place }) =>
        place.unitNames?.includes(name),
      );
      assert.ok(
        inIt.length < 2 || inIt.every(({ stay }) => stay.unitClash),
        `${name} twice on ${night}`,
      );
    }
    if (isTight || night < today) continue;
    for (const { place } of guests)
      assert.equal(
        place.unitNames?.length,
        place.units,
        "unassigned for no reason",
      );
  }
}

/** A pinned or arrived stay that nobody changed has the names that it had. */
function assertKept(before, after) {
  for (const was of before.filter(
    (it) => it.unitPinned || it.status === "checked_in",
  )) {
    const is = after.find(({ id }) => id === was.id);
    if (is.version !== was.version) continue;
    assert.ok(
      (was.unitNames ?? []).every((name) => is.unitNames.includes(name)),
    );
  }
}

const NEXT = {
  confirmed: ["checked_in", "no_show"],
  checked_in: ["checked_out"],
};

function play(desk, { rooms }, { stays, closures }, each, serial) {
  const room = rooms[each.room];
  const stay = stays[each.pick % stays.length];
  const dates = {
    checkIn: day(each.start),
    checkOut: day(each.start + each.nights),
  };
  const unit = room === rooms.twin ? each.unit : undefined;
  const units = Math.min(each.units, room.units);
  const send = (...request) => desk.send(...request);
  const change = (method, path, fields) =>
    stay &&
    send(method, `/reservations/${stay.id}${path}`, {
      version: stay.version,
      ...fields,
    });
  const edit = (fields) => change("PATCH", "", fields);
  const sell = (externalId, more) =>
    desk.report("naver", {
      ...dates,
      externalId,
      roomCode: room.name,
      ...more,
    });
  const status = NEXT[stay?.status]?.at(each.nights === 1 ? -1 : 0);
  const closure = closures[each.pick % closures.length];
  return {
    book: () =>
      send(
        "POST",
        "/reservations",
        desk.bookingFor(room, dates.checkIn, dates.checkOut, { units, unit }),
      ),
    sell: () => sell(serial),
    change: () =>
      stay?.externalId &&
      stay.status === "confirmed" &&
      sell(stay.externalId, {
        isChange: true,
        roomCode: undefined,
        reportedAt: new Date().toISOString(),
      }),
    move: () =>
      change("POST", "/move", {
        roomId: room.id,
        unit,
        units,
        from: stay && addDays(stay.checkIn, each.nights - 1),
      }),
    redate: () => edit(dates),
    recount: () => edit({ units: each.units }),
    pin: () => edit({ unit: each.unit ?? null }),
    advance: () => edit({ status, release: status !== "checked_in" }),
    cancel: () => edit({ status: "cancelled" }),
    undo: () => change("POST", "/undo"),
    close: () =>
      send("POST", "/closures", {
        roomId: room.id,
        from: dates.checkIn,
        to: dates.checkOut,
        unit,
      }),
    reopen: () => closure && send("DELETE", `/closures/${closure.id}`),
  }[each.act]();
}

async function check(t, rounds) {
  const desk = await openHouse(t);
  const house = await openRooms(desk);
  await desk.connect("naver");
  const read = async () => ({
    stays: (await desk.stays()).sort((a, b) =>
      a.createdAt.localeCompare(b.createdAt),
    ),
    closures: (await desk.get("/closures")).items,
    calendar: await desk.get(`/calendar?from=${NIGHTS[0]}&to=${NIGHTS.at(-1)}`),
  });
  let state = await read();
  for (const [round, steps] of rounds.entries()) {
    desk.clock.advance(1000);
    const answers = await Promise.all(
      steps.map((each, at) => play(desk, house, state, each, `${round}-${at}`)),
    );
    for (const answer of answers) assert.ok(!(answer?.status >= 500));
    const before = state;
    state = await read();
    // A change for a guest who has just arrived is asked about, and that doubt is not counted here.
    for (const { id, kind } of await desk.inbox()) {
      if (kind === "held")
        await desk.post(`/inbox/${id}/resolve`, { action: "dismiss" });
      state = kind === "held" ? await read() : state;
    }
    assertCounts(house, state);
    assertNames(house, state, "2027-07-01");
    assertKept(before.stays, state.stays);
  }
}

test("no night is over its units without a flag, and no unit has two guests unawares, in any race", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
        minLength: 1,
        maxLength: 40,
        size: "max",
      }),
      (rounds) => withScope((t) => check(t, rounds)),
    ),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 20),
    },
  ));
