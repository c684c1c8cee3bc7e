import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { openHouse, openPension } from "../../support/house.js";

const CODE = { code: "HMAAAAAAA1" };

test("a move from a date on splits the nights, keeps dates and amount, and can be taken back", async (t) => {
  const { desk, a, b } = await openPension(t);
  const stay = await desk.take(a, "07-10/07-14");
  const moved = await desk.move(stay, b, { from: "07-12" });
  assert.deepEqual(
    [moved.roomId, moved.checkOut, moved.amount, moved.moves[0].roomName],
    [a.id, "2027-07-14", stay.amount, "Ocean B"],
  );
  assert.deepEqual(await desk.free(a, "07-10/07-14"), [0, 0, 1, 1]);
  assert.deepEqual(await desk.free(b, "07-10/07-14"), [1, 1, 0, 0]);
  assert.equal(await desk.take(b, "07-13/07-15"), "room_full 07-13");
  assert.equal((await desk.stays(`roomId=${b.id}`))[0].id, stay.id);
  assert.equal(
    (await desk.send("DELETE", `/rooms/${b.id}`)).body.code,
    "room_has_reservations",
  );
  const { rooms } = await desk.get("/calendar?from=2027-07-01&to=2027-07-31");
  assert.deepEqual(
    rooms.flatMap(({ stays }) =>
      stays.map((it) => [it.checkIn, it.checkOut, it.movesIn, it.movesOn]),
    ),
    [
      ["2027-07-10", "2027-07-12", undefined, true],
      ["2027-07-12", "2027-07-14", true, undefined],
    ],
  );
  assert.equal((await desk.move(stay, a, { from: "07-12" })).moves, undefined);
});

test("a move is refused whole if a night is full, outside the stay, or the stay is cancelled", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  const stay = await desk.take(a, "07-10/07-14");
  await desk.take(b, "07-11/07-12");
  assert.equal(await desk.move(stay, b), "room_full 07-11");
  assert.equal(
    await desk.move(stay, b, { from: "07-14" }),
    "move_outside_stay 07-14",
  );
  assert.equal(await desk.move(stay, whole), "room_full 07-11");
  assert.equal((await desk.move(stay, whole, { from: "07-12" })).version, 2);
  await desk.alter(stay, { status: "cancelled" });
  assert.deepEqual(await desk.free(a, "07-10/07-14"), [1, 1, 1, 1]);
  assert.deepEqual(await desk.free(b, "07-12/07-14"), [1, 1]);
  assert.equal(await desk.move(stay, a), "not_movable");
});

test("staff move a stay, once for one changeId, and not over another's edit", async (t) => {
  const { desk, a, b, loft } = await openPension(t);
  const staff = await desk.addStaff();
  const { id } = await desk.take(a, "07-10/07-14");
  const send = ({ id: roomId }, changeId) =>
    staff.send("POST", `/reservations/${id}/move`, {
      version: 1,
      roomId,
      changeId,
    });
  assert.equal((await send(b, "x")).body.roomName, "Ocean B");
  const again = await send(b, "x");
  assert.deepEqual([again.status, again.headers["saved-version"]], [200, "2"]);
  assert.equal((await send(loft, "y")).status, 409);
});

test("a channel's stay stays moved through syncs and changes, and its cancellation frees every leg", async (t) => {
  const { desk, a, b } = await openPension(t);
  const [link, ofB] = [
    await desk.link("airbnb", a),
    await desk.link("airbnb", b),
  ];
  const other = on("09-01/09-02", { code: "HMAAAAAAA2" });
  await link.list([on("07-10/07-14", CODE), other]);
  await desk.move(await desk.arriving("07-10"), b, { from: "07-12" });
  desk.clock.set("2027-07-02T12:00:00+09:00");
  await link.sync();
  assert.deepEqual(await ofB.exported(), ["07-12/07-14"]);

  await link.list([on("07-09/07-15", CODE), other]);
  assert.deepEqual(await desk.free(a, "07-09/07-15"), [0, 0, 0, 1, 1, 1]);
  assert.deepEqual(await desk.free(b, "07-09/07-15"), [1, 1, 1, 0, 0, 0]);
  await link.list([on("07-13/07-15", CODE), other]);
  const { roomName, moves } = await desk.arriving("07-13");
  assert.deepEqual([roomName, moves], ["Ocean B", undefined]);
  await link.list([other]);
  assert.deepEqual(await desk.free(b, "07-12/07-15"), [1, 1, 1]);
  assert.deepEqual(await desk.asked(), []);
});

test("a later leg that a channel lengthens into another guest is flagged, and only that leg is moved", async (t) => {
  const { desk, a, b, loft } = await openPension(t);
  const booking = { externalId: "1", reportedAt: "2027-06-30T00:00:00Z" };
  await desk.report("naver", on("07-10/07-13", booking));
  const stay = await desk.move(await desk.arriving("07-10"), b, {
    from: "07-12",
  });
  await desk.take(b, "07-13/07-14");
  await desk.report(
    "naver",
    on("07-10/07-14", {
      ...booking,
      isChange: true,
      reportedAt: "2027-07-01T00:00:00Z",
    }),
  );
  assert.deepEqual(await desk.brief(), [
    "07-10/07-14 overbooked",
    "07-13/07-14",
  ]);
  await desk.answer("move", { roomId: loft.id });
  const { roomId, moves, overbooked } = await desk.read(stay);
  assert.deepEqual(
    [roomId, moves[0].roomName, overbooked],
    [a.id, "Loft", false],
  );
});

test("splitting a moved run of closed nights leaves every night where it was", async (t) => {
  const { desk, a, b } = await openPension(t);
  await (await desk.link("booking", a)).close("07-10/07-16");
  const stay = await desk.move(await desk.arriving("07-10"), b, {
    from: "07-12",
  });
  await desk.post(`/reservations/${stay.id}/split`, { date: "2027-07-14" });
  assert.deepEqual(await desk.free(b, "07-10/07-16"), [1, 1, 0, 0, 0, 0]);
  assert.equal((await desk.arriving("07-14")).roomName, "Ocean B");
});

test("a guest in the house changes unit from today, and the nights before keep their name", async (t) => {
  const desk = await openHouse(t);
  const twin = await desk.addRoom({ name: "Twin", unitNames: ["201", "202"] });
  const stay = await desk.take(twin, "06-29/07-03");
  await desk.alter(stay, { status: "checked_in" });
  const moved = await desk.move(stay, twin, { from: "07-01", unit: "202" });
  assert.deepEqual([moved.unit, moved.moves[0].unitNames], ["201", ["202"]]);
  assert.equal((await desk.take(twin, "07-01/07-02")).unit, "201");
});

test("rooms that are free and fit the party are offered first, with the units that it takes", async (t) => {
  const { desk, a, b, loft } = await openPension(t);
  const dorm = await desk.addRoom({ name: "Dorm", units: 6, maxGuests: 1 });
  await desk.addRoom({ name: "Family", maxGuests: 4 });
  const stay = await desk.take(dorm, "07-10/07-12", { units: 4, adults: 4 });
  await desk.take(b, "07-11/07-12");
  const { items } = await desk.get(`/reservations/${stay.id}/move-choices`);
  assert.deepEqual(
    items.map((it) => [it.name, it.units, it.available, it.fitsParty]),
    [
      ["Loft", 2, true, true],
      ["Dorm", 4, true, true],
      ["Family", 1, true, true],
      ["Ocean A", 1, true, false],
      ["House", 1, false, true],
      ["Ocean B", 1, false, false],
    ],
  );
  await desk.move(stay, loft, { from: "07-11", units: 2 });
  assert.deepEqual(await desk.free(dorm, "07-10/07-12"), [2, 6]);
  assert.equal(
    (await desk.alter(stay, { roomId: a.id, units: 1 })).moves,
    undefined,
  );
});

test("a free upgrade stays free when a night is added, in the quote as in the save", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  const stay = await desk.take(a, "07-10/07-12");
  await desk.move(stay, b, { from: "07-11" });
  await desk.take(a, "07-11/07-12");
  const quote = await desk.get(
    `/quote?${new URLSearchParams(on("07-10/07-13", { roomId: a.id, excludeId: stay.id }))}`,
  );
  assert.deepEqual([quote.available, quote.amount], [true, 450000]);

  const upgraded = await desk.move(await desk.take(a, "07-20/07-22"), whole);
  assert.equal(
    (await desk.alter(upgraded, { checkOut: "2027-07-23" })).amount,
    300000 + 500000,
  );
});

test("dropping a unit after a free upgrade takes off its share", async (t) => {
  const { desk, loft } = await openPension(t);
  const suites = await desk.addRoom({
    name: "Suite",
    units: 2,
    basePrice: 400000,
  });
  const stay = await desk.move(
    await desk.take(loft, "07-10/07-12", { units: 2 }),
    suites,
  );
  assert.equal((await desk.alter(stay, { units: 1 })).amount, 300000);
});

test("a party that gave up a bed on arrival pays for an added night, and keeps its count elsewhere", async (t) => {
  const desk = await openHouse(t);
  const beds = { units: 6, maxGuests: 1, basePrice: 25000 };
  const dorm = await desk.addRoom({ name: "Dorm", ...beds });
  await desk.addRoom({ name: "Attic", ...beds });
  const stay = await desk.take(dorm, "07-01/07-04", { units: 3, adults: 3 });
  await desk.move(stay, dorm, { units: 2 });
  assert.equal(
    (await desk.alter(stay, { checkOut: "2027-07-05" })).amount,
    225000 + 50000,
  );
  const { items } = await desk.get(`/reservations/${stay.id}/move-choices`);
  assert.equal(items.find(({ name }) => name === "Attic").units, 2);
});

test("a guest who has moved on can stay longer after the first room is deleted", async (t) => {
  const { desk, a, b } = await openPension(t);
  const stay = await desk.move(await desk.take(a, "06-29/07-03"), b, {
    from: "07-01",
  });
  await desk.delete(`/rooms/${a.id}`);
  assert.equal(
    (await desk.alter(stay, { checkOut: "2027-07-04" })).amount,
    750000,
  );
});

test("the Inbox moves only the leg that clashes, from today for a guest in the house, and squeezes no party", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  const stay = await desk.take(a, "06-29/07-06");
  await desk.alter(stay, { status: "checked_in" });
  await desk.move(stay, b, { from: "07-04" });
  await desk.report("naver", on("07-02/07-03", { externalId: "1" }));
  await desk.answer("move", { reservationId: stay.id, roomId: loft.id });
  assert.equal(
    (await desk.places())[0],
    "06-29/07-01 Ocean A, 07-01/07-04 Loft, 07-04/07-06 Ocean B",
  );

  const party = await desk.take(loft, "07-20/07-21", { units: 2, adults: 4 });
  await desk.report(
    "naver",
    on("07-20/07-21", { externalId: "2", roomCode: "Loft" }),
  );
  assert.deepEqual((await desk.inbox())[0].details.freeRooms[party.id], []);
  await desk.alter(party, { status: "cancelled" });

  const six = await desk.take(whole, "07-25/07-26", { adults: 6 });
  await desk.report("naver", on("07-25/07-26", { externalId: "3" }));
  assert.deepEqual((await desk.inbox())[0].details.freeRooms[six.id], []);
});
