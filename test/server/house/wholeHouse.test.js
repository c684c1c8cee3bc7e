import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { addOwner } from "../../../standIns/desk.js";
import { openPension } from "../../support/house.js";

test("selling the house closes every unit of its rooms, until it is cancelled", async (t) => {
  const { desk, a, loft, whole } = await openPension(t);
  const stay = await desk.take(whole, "07-10/07-12");
  assert.equal(stay.amount, 1000000);
  assert.deepEqual(await desk.free(loft, "07-09/07-13"), [2, 0, 0, 2]);
  assert.equal(await desk.take(a, "07-09/07-11"), "room_full 07-10");
  assert.equal((await desk.quote("07-11/07-13", loft)).fullOn, "2027-07-11");
  const { rooms } = await desk.get("/calendar?from=2027-07-10&to=2027-07-10");
  assert.deepEqual(rooms[0].stays, []);
  assert.deepEqual(rooms[0].shared, [
    {
      kind: "stay",
      id: stay.id,
      roomId: whole.id,
      from: "2027-07-10",
      to: "2027-07-12",
    },
  ]);

  await desk.alter(stay, { status: "cancelled" });
  assert.equal(await desk.isFree("07-10/07-12", a), true);
});

test("selling any unit closes the house, and leaves the other rooms on sale", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  await desk.take(loft, "07-10/07-11");
  await desk.take(a, "07-10/07-12");
  assert.deepEqual(await desk.free(whole, "07-09/07-13"), [1, 0, 0, 1]);
  assert.deepEqual(await desk.free(loft, "07-10/07-12"), [1, 2]);
  assert.equal(await desk.isFree("07-10/07-12", b), true);
  assert.equal(await desk.take(whole, "07-11/07-13"), "room_full 07-11");
  assert.deepEqual(await desk.brief(), ["07-10/07-11", "07-10/07-12"]);
});

test("a closure or a doubt in either closes the other", async (t) => {
  const { desk, a, loft, whole } = await openPension(t);
  const close = ({ id: roomId }, from, to) =>
    desk.post("/closures", { roomId, from, to });
  await close(a, "2027-07-10", "2027-07-11");
  await close(whole, "2027-07-12", "2027-07-13");
  assert.deepEqual(await desk.free(whole, "07-10/07-14"), [0, 1, 0, 1]);
  assert.deepEqual(await desk.free(loft, "07-10/07-14"), [2, 2, 0, 2]);

  await desk.report(
    "naver",
    on("07-20/07-21", { externalId: "1", roomCode: "House (summer)" }),
  );
  assert.equal(await desk.take(loft, "07-20/07-21"), "room_in_doubt 07-20");
});

test("floors and other houses that overlap close each other, and no more", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  const wing = (name, ...rooms) =>
    desk.addRoom({ name, includes: rooms.map(({ id }) => id) });
  const ground = await wing("Ground floor", a, b);
  const east = await wing("East wing", b, loft);
  await desk.alterRoom(whole, { includes: [ground.id, loft.id] });
  const freeOn = (span) =>
    Promise.all(
      [a, b, loft, ground, east, whole].map(
        async (it) => (await desk.free(it, span))[0],
      ),
    );

  await desk.take(ground, "07-10/07-11");
  await desk.take(a, "07-11/07-12");
  await desk.take(whole, "07-12/07-13");
  assert.deepEqual(await freeOn("07-10/07-11"), [0, 0, 2, 0, 0, 0]);
  assert.deepEqual(await freeOn("07-11/07-12"), [0, 1, 2, 0, 1, 0]);
  assert.deepEqual(await freeOn("07-12/07-13"), [0, 0, 0, 0, 0, 0]);
});

test("a room that would include itself, a stranger's room or several houses is refused", async (t) => {
  const { desk, a, loft, whole } = await openPension(t);
  const foreign = await (await addOwner(desk.app)).addRoom();
  const including = (room, { id }) => desk.alterRoom(room, { includes: [id] });
  assert.equal(await including(whole, whole), "includes_itself");
  assert.equal(await including(a, whole), "includes_itself");
  assert.equal(await including(whole, foreign), "not_found");
  assert.equal(await including(loft, a), "whole_house_units");
  assert.equal(await desk.alterRoom(whole, { units: 2 }), "whole_house_units");
});

test("a channel's sale over the house is kept and flagged, the later one only", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  const first = await desk.take(a, "07-10/07-12");
  await desk.report(
    "naver",
    on("07-11/07-13", { externalId: "1", roomCode: "House" }),
  );
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-11/07-13 overbooked",
  ]);
  const [item] = await desk.inbox();
  assert.equal(item.details.date, "2027-07-11");
  assert.deepEqual(
    item.stays.map((it) => it.roomName),
    ["House", "Ocean A"],
  );
  assert.deepEqual(item.details.freeRooms[first.id], []);

  await desk.report(
    "naver",
    on("07-12/07-13", { externalId: "2", roomCode: b.name }),
  );
  await desk.alter(first, { status: "cancelled" });
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 cancelled",
    "07-11/07-13",
    "07-12/07-13 overbooked",
  ]);
  await desk.alterRoom(whole, { includes: [a.id] });
  assert.deepEqual(await desk.asked(), []);
  await desk.alterRoom(whole, { includes: [a.id, b.id] });
  assert.deepEqual(await desk.asked(), ["overbooked"]);
});

test("each listing's export closes for the other's guests", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  const [ofA, ofB, ofWhole] = [
    await desk.link("airbnb", a),
    await desk.link("airbnb", b),
    await desk.link("airbnb", whole),
  ];
  await ofA.list([on("07-10/07-12", { code: "HMAAAAAAA1" })]);
  await ofWhole.list([on("07-20/07-22", { code: "HMAAAAAAA2" })]);
  assert.deepEqual(await ofA.exported(), ["07-20/07-22"]);
  assert.deepEqual(await ofB.exported(), ["07-20/07-22"]);
  assert.deepEqual(await ofWhole.exported(), ["07-10/07-12"]);
});

test("a room can be deleted from a house that is sold, and leaves it", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  await desk.take(whole, "07-10/07-12");
  await desk.delete(`/rooms/${b.id}`);
  assert.deepEqual((await desk.get("/rooms")).items.at(-1).includes, [
    a.id,
    loft.id,
  ]);
});

test("occupancy counts each unit's night once", async (t) => {
  const { desk, a, loft, whole } = await openPension(t);
  await desk.take(whole, "07-10/07-12");
  await desk.take(loft, "07-12/07-13", { units: 2 });
  await desk.move(await desk.take(a, "07-31/08-02"), whole, { from: "08-01" });
  await desk.post("/closures", {
    roomId: whole.id,
    from: "2027-07-20",
    to: "2027-07-21",
  });
  const figures = (query) => desk.get(`/statistics?${query}&date=2027-07-01`);

  const days = (await figures("period=day")).buckets;
  assert.deepEqual(
    days.slice(8, 13).map((it) => it.occupancy),
    [0, 100, 100, 50, 0],
  );
  const [july, august] = (await figures("period=month")).buckets.slice(6);
  assert.deepEqual(
    [july.nights, july.nightsOnSale, august.nights],
    [8 + 2 + 1, 30 * 4, 4],
  );
  assert.equal(july.revenue, 1000000 + 300000 + 150000);
});

test("the house can be closed over a room's closure, but not over its guest", async (t) => {
  const { desk, a, b, whole } = await openPension(t);
  const close = ({ id: roomId }, from, to) =>
    desk.send("POST", "/closures", { roomId, from, to });
  await close(a, "2027-07-10", "2027-07-12");
  await desk.take(b, "07-20/07-21");
  assert.equal((await close(whole, "2027-07-05", "2027-07-15")).status, 201);
  assert.equal(
    (await close(whole, "2027-07-15", "2027-07-25")).body.date,
    "2027-07-20",
  );
});

test("a sold-out night stays at 100% when the house later gains or loses a room", async (t) => {
  const { desk, a, b, loft, whole } = await openPension(t);
  await desk.take(whole, "07-10/07-11");
  await desk.move(await desk.take(a, "07-11/07-13"), loft, { from: "07-12" });
  desk.clock.set("2027-08-15T12:00:00+09:00");
  const annex = await desk.addRoom({ name: "Annex" });
  await desk.alterRoom(whole, { includes: [a.id, b.id, loft.id, annex.id] });
  await desk.delete(`/rooms/${loft.id}`);
  const { buckets } = await desk.get("/statistics?period=day&date=2027-07-01");
  assert.deepEqual(
    buckets.slice(9, 12).map((it) => it.occupancy),
    [100, 25, 25],
  );
});
