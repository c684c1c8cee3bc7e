import assert from "node:assert/strict";
import { test } from "node:test";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, DAY_MS } from "../../../rules/dates.js";
import { on } from "../../../standIns/channelDesk.js";
import { openClosingDesk } from "../../support/closingDesk.js";

async function openHandDesk(t, options) {
  const desk = await openClosingDesk(t, options);
  await desk.sellOn("naver");
  return desk;
}

test("a sale is closed on the other hand channels, and reopened when it is cancelled", async (t) => {
  const desk = await openHandDesk(t);
  await desk.sellOn("yanolja");
  await (await desk.link("airbnb")).readExport();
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

test("Done records what was shown, also if the stay has gone since", async (t) => {
  const desk = await openHandDesk(t);
  const stay = await desk.take("07-10/07-12");
  const [{ id, details }] = await desk.items();
  await desk.edit(stay, { status: "cancelled" });
  const rangeIds = [details.ranges[0].id, "constructor:1:2:close"];
  await desk.post(`/inbox/${id}/resolve`, { action: "done", rangeIds });
  assert.deepEqual(await desk.todo(), ["naver reopen Ocean A 07-10/07-12"]);
});

test("a reopening goes by itself when the nights are sold again", async (t) => {
  const desk = await openHandDesk(t);
  const stay = await desk.take("07-10/07-13");
  await desk.done();
  await desk.edit(stay, { status: "cancelled" });
  await desk.take("07-10/07-12");
  assert.deepEqual(await desk.todo(), ["naver reopen Ocean A 07-12/07-13"]);
});

test("a lowered count is a task, and only a full night is a reminder", async (t) => {
  const desk = await openHandDesk(t, { units: 3 });
  await desk.report("naver", on("07-04/07-06", { externalId: "1" }));
  assert.deepEqual(await desk.todo(), []);
  const stay = await desk.take("07-02/07-05");
  assert.deepEqual(await desk.todo(), [
    "naver close Ocean A 07-02/07-04 to 2",
    "naver close Ocean A 07-04/07-05 to 1",
  ]);
  assert.deepEqual(await desk.reminders(), []);
  await desk.take("07-04/07-05");
  assert.deepEqual(await desk.reminders(), ["07-04/07-05"]);
  await desk.done();
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await desk.todo(), [
    "naver reopen Ocean A 07-02/07-04 to 3",
    "naver reopen Ocean A 07-04/07-05 to 1",
  ]);
  const { reason, toClose, toReopen } = (await desk.items())[0].details;
  assert.deepEqual([reason, toClose, toReopen], ["by_hand", 0, 2]);
});

test("a sale that was on its way when the nights were reopened brings the task back", async (t) => {
  const desk = await openHandDesk(t);
  const stay = await desk.take("07-10/07-13");
  await desk.done();
  await desk.edit(stay, { status: "cancelled" });
  await desk.done();
  await desk.report("naver", on("07-12/07-14", { externalId: "1" }));
  assert.deepEqual(await desk.todo(), [
    "naver close Ocean A 07-12/07-13 again",
  ]);
  await desk.done();
  await desk.report("naver", { kind: "cancelled", externalId: "1" });
  assert.deepEqual(await desk.todo(), [
    "naver reopen Ocean A 07-12/07-13 again",
  ]);
});

test("a cancellation that overtakes its booking may have reopened a closed night", async (t) => {
  const desk = await openHandDesk(t);
  await desk.take("07-10/07-12");
  await desk.done();
  const cancelled = { kind: "cancelled", externalId: "1" };
  await desk.report("naver", on("07-11/07-13", cancelled));
  assert.deepEqual(await desk.todo(), [
    "naver close Ocean A 07-11/07-12 again",
  ]);
});

test("a paused channel still sells, and the channel with the soonest night comes first", async (t) => {
  const desk = await openHandDesk(t);
  await desk.sellOn("yanolja");
  await desk.report("naver", on("07-05/07-06", { externalId: "1" }));
  await desk.pause("yanolja");
  await desk.take("07-10/07-12");
  assert.deepEqual(await desk.causes(), ["yanolja paused", "naver by_hand"]);
});

test("an open feed is set by hand while it is paused, and is told again afterwards", async (t) => {
  const desk = await openClosingDesk(t);
  const feed = await desk.sellOnFeed();
  await desk.take("07-05/07-06");
  await desk.push();
  assert.deepEqual(await desk.todo(), []);
  await desk.pause("ddnayo");
  const stay = await desk.take("07-10/07-12");
  assert.deepEqual(await desk.todo(), ["ddnayo close Ocean A 07-10/07-12"]);
  await desk.done();
  assert.deepEqual(await desk.todo(), []);
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await desk.todo(), ["ddnayo reopen Ocean A 07-10/07-12"]);

  await desk.pause("ddnayo", "connected");
  await desk.push();
  assert.deepEqual(await desk.todo(), []);
  assert.deepEqual(feed.lastPush(), ["07-10 1", "07-11 1"]);
});

test("an open feed that refuses our pushes gives tasks until it takes them", async (t) => {
  const desk = await openClosingDesk(t);
  const feed = await desk.sellOnFeed();
  const stay = await desk.take("07-05/07-06");
  await desk.push();
  feed.refusePushes(true);
  await desk.edit(stay, on("07-06/07-07"));
  await desk.patch(`/rooms/${desk.room.id}`, { basePrice: 90000 });
  for (let tries = 0; tries < 4; tries++) await desk.push(10_000);
  assert.deepEqual(await desk.causes(), ["ddnayo by_hand pushes_fail"]);
  assert.deepEqual(await desk.todo(), [
    "ddnayo reopen Ocean A 07-05/07-06",
    "ddnayo close Ocean A 07-06/07-07",
  ]);
  feed.refusePushes(false);
  await desk.push(10_000);
  assert.deepEqual(await desk.todo(), []);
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
