import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { openClosingDesk } from "../../support/closingDesk.js";

/** Ocean A, Pine and the house of both, each sold by hand, by link and on an open feed. */
async function openHouse(t) {
  const desk = await openClosingDesk(t);
  const pine = await desk.addRoom({ name: "Pine" });
  const includes = [desk.room.id, pine.id];
  const house = await desk.addRoom({ name: "House", includes });
  const rooms = [desk.room, pine, house];
  const links = [];
  for (const room of rooms) {
    await desk.sellOn("naver", room);
    links.push(await desk.link("airbnb", room));
  }
  const feed = await desk.sellOnFeed(rooms);

  /** For each room, its export and the units that the feed shows on `day`; then the tasks. */
  async function shown(day) {
    await desk.push();
    const closed = [];
    for (const [index, { name }] of rooms.entries()) {
      const { available } = feed.night(name, `2027-${day}`);
      const ranges = await links[index].exported();
      closed.push([name, available, ...ranges].join(" "));
    }
    return [...closed, ...(await desk.todo())];
  }
  const move = ({ id, version }, fields) =>
    desk.post(`/reservations/${id}/move`, { version, ...fields });
  await shown("07-10");
  return { ...desk, pine, house, links, shown, move };
}

test("a room's sale closes its whole house everywhere, also on the channel that sold it", async (t) => {
  const desk = await openHouse(t);
  await desk.links[0].list([on("07-10/07-12", { code: "HMAAAAAAA1" })]);
  assert.deepEqual(await desk.shown("07-10"), [
    "Ocean A 0",
    "Pine 1",
    "House 0 07-10/07-12",
    "naver close Ocean A 07-10/07-12",
    "naver close House 07-10/07-12",
  ]);
});

test("a whole house's sale closes its rooms, and its cancellation reopens them", async (t) => {
  const desk = await openHouse(t);
  const sale = { externalId: "1", roomCode: "House" };
  await desk.report("naver", on("07-10/07-12", sale));
  assert.deepEqual(await desk.shown("07-10"), [
    "Ocean A 0 07-10/07-12",
    "Pine 0 07-10/07-12",
    "House 0 07-10/07-12",
    "naver close Ocean A 07-10/07-12",
    "naver close Pine 07-10/07-12",
  ]);
  await desk.done();
  await desk.report("naver", { kind: "cancelled", ...sale });
  assert.deepEqual(await desk.shown("07-10"), [
    ...["Ocean A 1", "Pine 1", "House 1"],
    "naver reopen Ocean A 07-10/07-12",
    "naver reopen Pine 07-10/07-12",
  ]);
});

test("taking a room out of a whole house reopens it", async (t) => {
  const desk = await openHouse(t);
  await desk.take("07-10/07-12", desk.house);
  await desk.shown("07-10");
  await desk.done();
  await desk.patch(`/rooms/${desk.house.id}`, { includes: [desk.room.id] });
  assert.deepEqual(await desk.shown("07-10"), [
    "Ocean A 0 07-10/07-12",
    "Pine 1",
    "House 0 07-10/07-12",
    "naver reopen Pine 07-10/07-12",
  ]);
});

test("a stay that moves from a date on closes the new room, and its channel still counts the old", async (t) => {
  const desk = await openHouse(t);
  await desk.report("naver", on("07-10/07-13", { externalId: "1" }));
  await desk.shown("07-12");
  await desk.done();
  await desk.move(await desk.arriving("07-10"), {
    roomId: desk.pine.id,
    from: "2027-07-12",
  });
  assert.deepEqual(await desk.shown("07-12"), [
    "Ocean A 1 07-10/07-12",
    "Pine 0 07-12/07-13",
    "House 0 07-10/07-13",
    "naver reopen Ocean A 07-12/07-13",
    "naver close Pine 07-12/07-13",
  ]);
});

test("released nights go on sale again, also on the channel that sold them", async (t) => {
  const desk = await openHouse(t);
  await desk.report("naver", on("07-01/07-05", { externalId: "1" }));
  await desk.shown("07-03");
  await desk.done();
  await desk.editArriving("07-01", { status: "checked_in" });
  desk.clock.set("2027-07-03T10:00:00+09:00");
  await desk.shown("07-03");
  await desk.editArriving("07-01", { status: "checked_out", release: true });
  assert.deepEqual(await desk.shown("07-03"), [
    ...["Ocean A 1", "Pine 1", "House 1"],
    "naver reopen Ocean A 07-03/07-05",
    "naver reopen House 07-03/07-05",
  ]);
});

test("a stay of several units lowers the count by all of them, and dropping one raises it", async (t) => {
  const desk = await openClosingDesk(t, { units: 4 });
  await desk.sellOn("naver");
  const airbnb = await desk.link("airbnb");
  const feed = await desk.sellOnFeed();
  async function shown() {
    await desk.push();
    const { available } = feed.night("Ocean A", "2027-07-10");
    return [available, await airbnb.exported(), await desk.todo()];
  }
  const stay = await desk.take("07-10/07-12", desk.room, { units: 4 });
  assert.deepEqual(await shown(), [
    0,
    ["07-10/07-12"],
    ["naver close Ocean A 07-10/07-12"],
  ]);
  await desk.done();
  await desk.edit(stay, { units: 3 });
  assert.deepEqual(await shown(), [
    1,
    [],
    ["naver reopen Ocean A 07-10/07-12 to 1"],
  ]);
});
