import assert from "node:assert/strict";
import { test } from "node:test";
import { freezeClock, openDesk } from "../../standIns/desk.js";

test("units cannot go below what is sold, and the refusal names the night", async (t) => {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom({ units: 9 });
  await desk.book(room, "2027-07-08", "2027-07-11");
  for (let i = 0; i < 7; i++) await desk.book(room, "2027-07-10", "2027-07-11");

  const { status, body } = await desk.send("PATCH", `/rooms/${room.id}`, {
    units: 5,
  });
  assert.deepEqual([status, body.date], [422, "2027-07-10"]);
  assert.match(body.message, /2027-07-10/);
  assert.equal((await desk.get("/rooms")).items[0].units, 9);
  assert.equal((await desk.patch(`/rooms/${room.id}`, { units: 8 })).units, 8);
});

test("a room with future stays cannot go; one with past stays keeps them", async (t) => {
  const clock = freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom();
  await desk.book(room, "2027-07-02", "2027-07-04");
  const refused = await desk.send("DELETE", `/rooms/${room.id}`);
  assert.equal(refused.body.code, "room_has_reservations");

  clock.set("2027-07-04T03:00:00Z");
  await desk.delete(`/rooms/${room.id}`);
  assert.deepEqual((await desk.get("/rooms")).items, []);
  assert.equal((await desk.stays())[0].roomName, "Ocean A");
  const booking = desk.bookingFor(room, "2027-08-01", "2027-08-02");
  assert.equal((await desk.send("POST", "/reservations", booking)).status, 404);
});

test("a closure takes nights off sale until it is removed", async (t) => {
  const desk = await openDesk(t);
  const room = await desk.addRoom({ units: 2 });
  const nights = { roomId: room.id, from: "2037-07-10", to: "2037-07-12" };
  const free = async () =>
    (await desk.get("/calendar?from=2037-07-09&to=2037-07-12")).rooms[0].free;

  const whole = await desk.post("/closures", nights);
  await desk.patch(`/rooms/${room.id}`, { units: 3 });
  assert.deepEqual(await free(), [3, 0, 0, 3]);
  await desk.delete(`/closures/${whole.id}`);

  await desk.book(room, "2037-07-11", "2037-07-12");
  const refused = await desk.send("POST", "/closures", nights);
  assert.equal(refused.body.message, "Room full on 2037-07-11");
  await desk.post("/closures", { ...nights, units: 2 });
  assert.deepEqual(await free(), [3, 1, 0, 3]);
});

test("two rooms cannot share a name, and stored amounts fix the currency", async (t) => {
  const desk = await openDesk(t);
  const room = await desk.addRoom();
  const twin = await desk.send("POST", "/rooms", {
    name: "ocean  a",
    basePrice: 1,
  });
  assert.equal(twin.body.code, "room_name_taken");
  await desk.book(room, "2037-07-11", "2037-07-12");
  const refused = await desk.send("PATCH", "/properties/current", {
    currency: "usd",
  });
  assert.equal(refused.body.code, "currency_in_use");
});
