import assert from "node:assert/strict";
import { test } from "node:test";
import { openHouse, openPension } from "../../support/house.js";
import { liveUntil } from "../../support/sales.js";

/** "sold/on sale" for each month from July to October. */
const monthsOf = async (desk) =>
  (await desk.get("/statistics?period=month&date=2027-07-01")).buckets
    .slice(6, 10)
    .map((it) => `${it.nights}/${it.nightsOnSale}`);

const julyOf = (desk) => desk.get("/statistics?period=day&date=2027-07-01");

const close = (desk, { id: roomId }, from, to) =>
  desk.post("/closures", { roomId, from: `2027-${from}`, to: `2027-${to}` });

test("a room's units count from the night that they change", async (t) => {
  const desk = await openHouse(t, { units: 4 });
  await desk.take(desk.room, "07-10/07-12");
  await close(desk, desk.room, "07-20", "07-21");
  await liveUntil(desk, "2027-09-11");
  const july = await julyOf(desk);
  for (const units of [60, 6]) await desk.alterRoom(desk.room, { units });
  await liveUntil(desk, "2027-09-21");
  await desk.alterRoom(desk.room, { units: 2 });

  assert.deepEqual(await julyOf(desk), july);
  assert.deepEqual(await monthsOf(desk), [
    "2/120",
    "0/124",
    `0/${40 + 60 + 20}`,
    "0/62",
  ]);

  desk.clock.set("2027-09-20T12:00:00+09:00");
  await desk.alterRoom(desk.room, { units: 3 });
  assert.equal((await monthsOf(desk))[2], `0/${40 + 60 + 30}`);
});

test("a room counts from when it is added until it is removed, booked or not", async (t) => {
  const desk = await openHouse(t);
  await desk.take(desk.room, "07-10/07-12");
  await liveUntil(desk, "2027-07-22");
  const annex = await desk.addRoom({ name: "Annex", units: 3 });
  await close(desk, desk.room, "08-22", "09-20");
  await close(desk, desk.room, "10-01", "10-02");
  await liveUntil(desk, "2027-09-03");
  const past = [`2/${31 + 30}`, `0/${21 + 93}`];
  assert.deepEqual((await monthsOf(desk)).slice(0, 2), past);

  for (const { id } of [desk.room, annex]) await desk.delete(`/rooms/${id}`);
  assert.deepEqual(await monthsOf(desk), [...past, "0/6", "0/0"]);
});

test("a stay entered for an earlier night opens its room from then", async (t) => {
  const desk = await openHouse(t);
  await liveUntil(desk, "2027-09-01");
  const annex = await desk.addRoom({ name: "Annex" });
  await desk.take(annex, "08-22/08-23");
  assert.deepEqual(await monthsOf(desk), ["0/31", "1/41", "0/60", "0/62"]);
});

test("rooms that are put right during set-up are those of the history that is entered next", async (t) => {
  const desk = await openHouse(t, { now: "2027-10-01T12:00:00+09:00" });
  const mistake = await desk.addRoom({ name: "Mistake", units: 50 });
  await liveUntil(desk, "2027-10-05");
  await desk.delete(`/rooms/${mistake.id}`);
  await desk.alterRoom(desk.room, { units: 2 });
  await desk.addRoom({ name: "Annex" });
  await desk.take(desk.room, "07-10/07-12");
  assert.deepEqual(await monthsOf(desk), ["2/93", "0/93", "0/90", "0/93"]);
});

test("a whole house's past stays and closures keep the rooms that it had then", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  const yard = await desk.addRoom({ name: "Yard" });
  await desk.take(whole, "07-10/07-12");
  await desk.take(yard, "07-10/07-11");
  await close(desk, whole, "07-20", "07-21");
  await liveUntil(desk, "2027-08-01");
  const july = await julyOf(desk);
  assert.deepEqual([july.total.nights, july.total.nightsOnSale], [9, 151]);

  const include = (room, ...parts) =>
    desk.patch(`/rooms/${room.id}`, { includes: parts.map(({ id }) => id) });
  const changes = [
    () => include(whole, a, b, loft, yard),
    () => desk.patch(`/rooms/${loft.id}`, { units: 5 }),
    () => include(whole, b, loft, yard),
    () => include(yard, a),
    () => desk.delete(`/rooms/${yard.id}`),
    () => desk.delete(`/rooms/${b.id}`),
    () => include(whole),
    () => desk.delete(`/rooms/${whole.id}`),
  ];
  for (const [at, change] of changes.entries()) {
    await liveUntil(desk, `2027-08-${10 + at}`);
    await change();
    assert.deepEqual(await julyOf(desk), july, String(change));
  }
});

test("a stay of the whole house fills, on each night, the rooms of that night", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  await desk.take(whole, "07-10/07-14");
  await liveUntil(desk, "2027-07-12");
  await desk.patch(`/rooms/${whole.id}`, { includes: [a.id, b.id] });
  const days = (await julyOf(desk)).buckets.slice(9, 14);
  assert.deepEqual(
    days.map((it) => it.occupancy),
    [100, 100, 50, 50, 0],
  );
});

test("reopening a closure that has begun leaves its past nights closed", async (t) => {
  const desk = await openHouse(t);
  const { id } = await close(desk, desk.room, "07-22", "09-20");
  await liveUntil(desk, "2027-08-11");
  await desk.delete(`/closures/${id}`);
  assert.deepEqual(await monthsOf(desk), ["0/21", "0/21", "0/30", "0/31"]);
  assert.deepEqual((await desk.get("/closures?from=2027-08-11")).items, []);
});

test("a stay entered for an earlier night by mistake, and cancelled, does not open its room then", async (t) => {
  const desk = await openHouse(t);
  await liveUntil(desk, "2027-09-01");
  const annex = await desk.addRoom({ name: "Annex", units: 4 });
  await desk.edit(await desk.take(annex, "07-10/07-12"), {
    status: "cancelled",
  });
  assert.deepEqual(await monthsOf(desk), ["0/31", "0/31", "0/150", "0/155"]);
});
