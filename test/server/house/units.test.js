import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { openHouse } from "../../support/house.js";

async function openDormitory(t) {
  const desk = await openHouse(t);
  const dorm = await desk.addRoom({
    name: "Dorm",
    units: 6,
    basePrice: 30000,
    maxGuests: 1,
  });
  return { desk, dorm };
}

async function openTwins(t, unitNames = ["201", "202"]) {
  const desk = await openHouse(t);
  return { desk, twin: await desk.addRoom({ name: "Twin", unitNames }) };
}

test("several beds are one booking with one price, taken all or none", async (t) => {
  const { desk, dorm } = await openDormitory(t);
  const quote = await desk.get(
    `/quote?${new URLSearchParams(on("07-10/07-12", { roomId: dorm.id, units: 4, adults: 5 }))}`,
  );
  assert.deepEqual(
    [quote.available, quote.amount, quote.warnings],
    [true, 240000, [{ code: "too_many_guests", maxGuests: 4 }]],
  );
  const party = await desk.take(dorm, "07-10/07-12", { units: 4, adults: 4 });
  assert.deepEqual([party.units, party.amount, party.unit], [4, 240000, null]);
  assert.equal(
    await desk.take(dorm, "07-09/07-11", { units: 3 }),
    "room_full 07-10",
  );
  assert.deepEqual(await desk.free(dorm, "07-09/07-13"), [6, 2, 2, 6]);
  assert.equal(await desk.alterRoom(dorm, { units: 3 }), "too_few_units 07-10");

  await desk.alter(party, { status: "cancelled" });
  assert.deepEqual(await desk.free(dorm, "07-10/07-12"), [6, 6]);
});

test("one bed can be dropped or added, and the price follows", async (t) => {
  const { desk, dorm } = await openDormitory(t);
  const party = await desk.take(dorm, "07-10/07-12", { units: 4 });
  const other = await desk.take(dorm, "07-11/07-12", {
    units: 2,
    amount: 50000,
  });
  assert.equal(await desk.alter(party, { units: 5 }), "room_full 07-11");
  assert.equal((await desk.alter(party, { units: 3 })).amount, 180000);
  assert.equal((await desk.alter(other, { units: 3 })).amount, 80000);
  assert.deepEqual(await desk.free(dorm, "07-10/07-12"), [3, 0]);
});

test("a channel's booking of several units by hand is a stay for each, and their count is the channel's", async (t) => {
  const { desk, twin } = await openTwins(t);
  const { id: channelId } = await desk.connect("naver");
  const booking = {
    source: "channel",
    channelId,
    externalId: "77",
    units: 2,
    unitNames: ["202", "201"],
    amount: 200000,
  };
  const stay = await desk.take(twin, "07-10/07-12", booking);
  assert.deepEqual([stay.unit, stay.amount, stay.version], ["202", 100000, 1]);
  assert.deepEqual(await desk.free(twin, "07-10/07-11"), [0]);
  assert.equal(await desk.alter(stay, { units: 2 }), "set_by_channel");
});

test("a stay gets a named unit and keeps it, without a new version", async (t) => {
  const { desk, twin } = await openTwins(t, ["201", "202", "203"]);
  assert.equal(twin.units, 3);
  const first = await desk.take(twin, "07-10/07-12");
  const pair = await desk.take(twin, "07-11/07-13", { units: 2 });
  assert.deepEqual(
    [first.unit, pair.unitNames, pair.version],
    ["201", ["202", "203"], 1],
  );
  await desk.alter(first, { status: "cancelled" });
  await desk.alter(pair, { checkIn: "2027-07-10" });
  await desk.report(
    "naver",
    on("07-10/07-11", { externalId: "1", roomCode: "Twin" }),
  );
  assert.deepEqual(await desk.units(pair), ["202,203"]);
  assert.equal(
    (await desk.stays("channel=" + (await desk.connect("naver")).id))[0].unit,
    "201",
  );
  assert.deepEqual(
    (await desk.alter(pair, { units: 1, unit: "203" })).unitNames,
    ["203"],
  );
});

/** Each unit is taken on one night of 07-10 to 07-12, so neither is free throughout. */
async function fragment(desk, twin, early, late) {
  const filler = await desk.take(twin, "07-11/07-12");
  const stays = [
    await desk.take(twin, "07-10/07-11", early),
    await desk.take(twin, "07-11/07-12", late),
  ];
  await desk.alter(filler, { status: "cancelled" });
  assert.deepEqual(await desk.units(...stays), ["201", "202"]);
  return stays;
}

test("a stay that fits by count moves one that nobody pinned, which the history shows", async (t) => {
  const { desk, twin } = await openTwins(t);
  const [early, late] = await fragment(desk, twin, {}, { unit: "202" });
  const long = await desk.take(twin, "07-10/07-12");
  assert.deepEqual(await desk.units(early, late, long), ["202", "202", "201"]);
  const { events, version } = await desk.read(early);
  assert.deepEqual(JSON.parse(events.at(-1).change), {
    unitNames: { from: ["201"], to: ["202"] },
  });
  assert.equal(version, 1);
});

test("between two pinned stays it is unassigned, until one of them goes", async (t) => {
  const { desk, twin } = await openTwins(t);
  const [early, late] = await fragment(
    desk,
    twin,
    { unit: "201" },
    { unit: "202" },
  );
  const long = await desk.take(twin, "07-10/07-12");
  assert.deepEqual([long.unit, long.overbooked], [null, false]);
  assert.deepEqual(await desk.units(early, late), ["201", "202"]);
  await desk.alter(late, { unit: null });
  assert.deepEqual(await desk.units(early, late, long), ["201", "201", "202"]);
});

test("a guest who has arrived keeps the unit, and a chosen unit is refused only for such a one", async (t) => {
  const { desk, twin } = await openTwins(t, ["201", "202", "203"]);
  const here = await desk.take(twin, "07-01/07-03");
  const coming = await desk.take(twin, "07-02/07-04");
  await desk.alter(here, { status: "checked_in" });
  const { freeUnits, takenUnits } = await desk.quote("07-02/07-03", twin);
  assert.deepEqual([freeUnits, takenUnits], [["203"], ["201"]]);
  assert.equal(
    await desk.take(twin, "07-02/07-03", { unit: "201" }),
    "unit_taken 07-02",
  );
  assert.equal(
    await desk.take(twin, "07-02/07-03", { unit: "301" }),
    "unknown_unit",
  );
  assert.equal(
    await desk.take(twin, "07-08/07-09", { unitNames: ["201", "202"] }),
    "unit_names_count",
  );
  const chosen = await desk.take(twin, "07-02/07-03", { unit: "202" });
  assert.deepEqual(await desk.units(here, chosen, coming), [
    "201",
    "202",
    "203",
  ]);
});

test("two stays that may not be renamed both keep one name, and need attention until one moves", async (t) => {
  const { desk, twin } = await openTwins(t);
  const here = await desk.take(twin, "07-01/07-02");
  await desk.alter(here, { status: "checked_in" });
  const next = await desk.take(twin, "07-02/07-04", { unit: "201" });
  await desk.alter(here, { checkOut: "2027-07-03" });
  assert.deepEqual(await desk.units(here, next), ["201", "201"]);
  assert.deepEqual(
    (await desk.stays("attention=true")).map((it) => it.unitClash),
    [true, true],
  );
  await desk.alter(next, { unit: "202" });
  assert.deepEqual(await desk.stays("attention=true"), []);
});

test("a closed unit is given to nobody", async (t) => {
  const { desk, twin } = await openTwins(t);
  const stay = await desk.take(twin, "07-10/07-12");
  const closure = {
    roomId: twin.id,
    from: "2027-07-11",
    to: "2027-07-15",
    unit: "201",
  };
  assert.equal((await desk.post("/closures", closure)).units, 1);
  assert.deepEqual(await desk.units(stay), ["202"]);
  assert.equal(await desk.alter(stay, { unit: "201" }), "unit_taken 07-11");
});

test("naming, renaming and dropping units carries the stays along", async (t) => {
  const desk = await openHouse(t, { units: 3 });
  const { room } = desk;
  const stays = [
    await desk.take(room, "06-30/07-02"),
    await desk.take(room, "07-01/07-03"),
  ];
  const named = (...unitNames) => desk.alterRoom(room, { unitNames });
  await named("A", "B", "C");
  assert.deepEqual(await desk.units(...stays), ["A", "B"]);
  await named("101", "B", "C");
  assert.deepEqual(await desk.units(...stays), ["101", "B"]);
  assert.equal(await named("B", "C"), "unit_in_use 07-01");
  await named("101", "C");
  assert.deepEqual(await desk.units(...stays), ["101", "C"]);
  assert.equal(await desk.alterRoom(room, { units: 3 }), "unit_names_count");
  assert.equal(await named("a", "A"), "invalid_input");
  assert.equal((await named()).units, 2);
  assert.deepEqual(await desk.units(...stays), [null, null]);
});

test("a move back and a dropped bed leave the other names as they were", async (t) => {
  const { desk, twin } = await openTwins(t, ["1", "2", "3", "4"]);
  const stay = await desk.take(twin, "06-29/07-05", { unit: "4" });
  await desk.move(stay, desk.room, { from: "07-03" });
  assert.equal((await desk.move(stay, twin)).unit, "4");

  const party = await desk.take(twin, "07-10/07-14", { units: 3 });
  await desk.move(party, twin, { from: "07-12", unitNames: ["1", "2", "4"] });
  await desk.alter(party, { units: 2, unitNames: ["2", "3"] });
  assert.equal(
    (await desk.places())[1],
    "07-10/07-12 Twin 2 3, 07-12/07-14 Twin 2 4",
  );
});

test("a name that was given up does not come back with a longer stay", async (t) => {
  const { desk, twin } = await openTwins(t);
  const stay = await desk.take(twin, "06-29/07-01");
  await desk.alterRoom(twin, { unitNames: [] });
  assert.equal((await desk.alter(stay, { checkOut: "2027-07-03" })).unit, null);
});
