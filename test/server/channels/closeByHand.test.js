import assert from "node:assert/strict";
import { test } from "node:test";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, DAY_MS } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../support/channelDesk.js";

async function openHandDesk(t, options) {
  const desk = await openChannelDesk(t, options);
  async function sellOn(code, room = desk.room) {
    const { id } = await desk.connect(code);
    await desk.post(`/channels/${id}/mappings`, {
      externalRoomCode: room.name,
      roomId: room.id,
    });
  }
  await sellOn("naver");
  const items = async () => (await desk.get("/inbox?kind=close_by_hand")).items;
  return {
    ...desk,
    sellOn,
    items,
    take: (span) => desk.book(desk.room, ...Object.values(on(span))),
    todo: async () =>
      (await items()).flatMap(({ channelCode, details }) =>
        details.ranges.map(
          (it) =>
            `${channelCode} ${it.change} ${it.roomName} ${it.from.slice(5)}/${it.to.slice(5)}`,
        ),
      ),
    async done(rangeIds, client = desk) {
      const [{ id }] = await items();
      await client.post(`/inbox/${id}/resolve`, { action: "done", rangeIds });
    },
    async reminders() {
      await desk.app.jobs.run("byHand");
      return (await desk.get("/notices")).items
        .filter(({ kind }) => kind === "close_by_hand")
        .map(
          ({ details }) =>
            `${details.checkIn.slice(5)}/${details.checkOut.slice(5)}`,
        );
    },
  };
}

test("a sale is closed on the other hand channels, and reopened when it is cancelled", async (t) => {
  const desk = await openHandDesk(t);
  await desk.sellOn("yanolja");
  await desk.link("airbnb");
  await desk.report("naver", on("07-10/07-12", { externalId: "1" }));
  assert.deepEqual(await desk.todo(), ["yanolja close Ocean A 07-10/07-12"]);
  await desk.done(undefined, await desk.addStaff());
  assert.deepEqual(await desk.todo(), []);
  await desk.report("naver", { kind: "cancelled", externalId: "1" });
  assert.deepEqual(await desk.todo(), ["yanolja reopen Ocean A 07-10/07-12"]);
  await desk.done();
  assert.deepEqual(await desk.todo(), []);
});

test("an item goes by itself when the stay does", async (t) => {
  const desk = await openHandDesk(t);
  const stay = await desk.take("07-10/07-12");
  assert.equal((await desk.items()).length, 1);
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await desk.items(), []);
});

test("Done covers only the nights that were shown", async (t) => {
  const desk = await openHandDesk(t);
  await desk.take("07-10/07-12");
  await desk.take("07-20/07-21");
  const [shown] = (await desk.items())[0].details.ranges;
  await desk.take("07-12/07-13");
  await desk.done([shown.id]);
  assert.deepEqual(await desk.todo(), [
    "naver close Ocean A 07-12/07-13",
    "naver close Ocean A 07-20/07-21",
  ]);
});

test("a room of several units is closed only on its sold-out nights", async (t) => {
  const desk = await openHandDesk(t, { units: 2 });
  await desk.take("07-10/07-13");
  assert.deepEqual(await desk.todo(), []);
  await desk.report("naver", on("07-12/07-14", { externalId: "1" }));
  assert.deepEqual(await desk.todo(), ["naver close Ocean A 07-12/07-13"]);
});

test("a channel's stay that is moved counts against the room that it sold", async (t) => {
  const desk = await openHandDesk(t);
  const pine = await desk.addRoom({ name: "Pine" });
  await desk.sellOn("naver", pine);
  await desk.take("07-10/07-11");
  await desk.report("naver", on("07-10/07-12", { externalId: "1" }));
  await desk.todo();
  await desk.answer("move", { roomId: pine.id });
  assert.deepEqual(await desk.todo(), [
    "naver close Pine 07-10/07-12",
    "naver reopen Ocean A 07-11/07-12",
  ]);
  await desk.report("naver", { kind: "cancelled", externalId: "1" });
  assert.deepEqual(await desk.todo(), ["naver close Ocean A 07-10/07-11"]);
});

test("an item lists the nearest ranges and counts the rest", async (t) => {
  const desk = await openHandDesk(t);
  const pine = await desk.addRoom({ name: "Pine" });
  await desk.sellOn("naver", pine);
  const everyOtherNight = Array.from({ length: 110 }, (_, index) =>
    addDays("2027-07-02", 2 * index),
  );
  for (const roomCode of ["Ocean A", "Pine"]) {
    await desk.report(
      "airbnb",
      everyOtherNight.map((checkIn) => ({
        externalId: roomCode + checkIn,
        roomCode,
        checkIn,
        checkOut: addDays(checkIn, 1),
      })),
    );
  }
  const { ranges, laterRanges } = (await desk.items())[0].details;
  assert.deepEqual(
    [ranges.length, laterRanges],
    [SYNC_LIMITS.listedRanges, 20],
  );
  assert.equal(ranges.at(-1).from, everyOtherNight[99]);
});

test("a range gives one notice, when it is within a week, and another only if it gains a near night", async (t) => {
  const desk = await openHandDesk(t);
  await desk.take("07-02/07-04");
  await desk.take("07-10/07-12");
  assert.deepEqual(await desk.reminders(), ["07-02/07-04"]);
  desk.clock.advance(2 * DAY_MS);
  assert.deepEqual(await desk.reminders(), ["07-10/07-12", "07-02/07-04"]);
  desk.clock.advance(DAY_MS);
  assert.equal((await desk.reminders()).length, 2);
  await desk.take("07-09/07-10");
  assert.equal((await desk.reminders())[0], "07-09/07-12");
});
