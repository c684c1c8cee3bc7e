import assert from "node:assert/strict";
import { test } from "node:test";
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from "node:timers/promises";
import { range } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, DAY_MS, MINUTE_MS } from "../../../rules/dates.js";
import { syncsInHand } from "../../../server/channels/sources/index.js";
import { createBatches } from "../../../server/channels/sources/links/batches.js";
import { readLink } from "../../../server/channels/sources/links/lastReadings.js";
import { readCalendarAnswer } from "../../../server/channels/sources/readAnswer.js";
import { calendarText } from "../../../standIns/channelCalendars.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const A = on("07-10/07-12", { code: "HMAAAA1111" });
const B = on("07-20/07-23", { code: "HMBBBB2222" });
const READING = {
  dialect: "airbnb",
  timeZone: "Asia/Seoul",
  today: "2027-07-01",
};

/** Twenty links that hang, ahead of a good one in the same room and channel and on the same host. */
async function openHangingDesk(t) {
  const desk = await openChannelDesk(t);
  const calls = [];
  for (let count = 0; count < 20; count++) {
    const { calendar } = await desk.link("airbnb");
    calendar.misbehave((response) => calls.push(response));
  }
  desk.clock.advance(1000);
  const hasGivenUp = () => calls.some(({ closed }) => closed);
  return {
    ...desk,
    good: await desk.link("airbnb"),
    /** Waits for the list to be `stays`, which must come before any call has been given up. */
    async seeWhileHanging(stays) {
      const isListed = async () => String(await desk.brief()) === String(stays);
      while (!hasGivenUp() && !(await isListed())) await sleep(5);
      assert.deepEqual(await desk.brief(), stays);
      assert.equal(hasGivenUp(), false);
      assert.ok(calls.length <= 20, "a link is called once at a time");
    },
  };
}

const STARTS = {
  "the schedule": (desk) => {
    desk.clock.advance(SYNC_LIMITS.pollEveryMs);
    return desk.app.jobs.run("polls");
  },
  "Sync now": (desk) => desk.post(`/channels/${desk.good.channel.id}/sync`),
  "a room's refresh": (desk) => desk.post(`/rooms/${desk.room.id}/refresh`),
  "a read of the export": (desk) => desk.good.readExport(),
};

for (const [name, start] of Object.entries(STARTS)) {
  test(`links that hang do not hold up a good one's booking, on ${name}`, async (t) => {
    const desk = await openHangingDesk(t);
    desk.good.calendar.events = [A];
    await start(desk);
    await desk.seeWhileHanging(["07-10/07-12"]);
  });

  test(`a round that still hangs does not hold up ${name}`, async (t) => {
    const desk = await openHangingDesk(t);
    desk.good.calendar.events = [A];
    await desk.app.jobs.run("polls");
    await desk.seeWhileHanging(["07-10/07-12"]);
    desk.good.calendar.events = [A, B];
    await start(desk);
    await desk.seeWhileHanging(["07-10/07-12", "07-20/07-23"]);
  });
}

test("a round that still hangs is not started again, but a new link is read", async (t) => {
  const desk = await openHangingDesk(t);
  desk.good.calendar.events = [A];
  await desk.app.jobs.run("polls");
  await desk.seeWhileHanging(["07-10/07-12"]);
  await desk.app.jobs.run("polls");
  desk.clock.advance(1000);
  (await desk.link("airbnb")).calendar.events = [B];
  assert.equal(desk.good.calendar.requests.length, 1);
  await desk.app.jobs.run("polls");
  await desk.seeWhileHanging(["07-10/07-12", "07-20/07-23"]);
});

test("amid links that hang, a stay that moves stays one, and one that goes is cancelled", async (t) => {
  const desk = await openHangingDesk(t);
  const pine = await desk.addRoom({ name: "Pine" });
  const to = await desk.link("airbnb", pine);
  const [moving, going] = [on("07-05/07-07", { uid: "u1" }), B];
  desk.good.calendar.events = [moving, going];
  to.calendar.events = [A];
  await STARTS["Sync now"](desk);
  await desk.seeWhileHanging(["07-05/07-07", "07-10/07-12", "07-20/07-23"]);

  desk.good.calendar.events = [on("08-01/08-02")];
  to.calendar.events = [moving, A];
  await STARTS["a room's refresh"](desk);
  await desk.seeWhileHanging([
    "07-05/07-07",
    "07-10/07-12",
    "07-20/07-23 cancelled",
    "08-01/08-02",
  ]);
  assert.equal((await desk.stays())[0].roomId, pine.id);
});

test("a link's late answer never undoes a newer one, and requests meanwhile share one fetch", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, list } = await desk.link("airbnb");
  const held = calendar.hold();
  const first = list([A]);
  await held.arrived;
  calendar.events = [A, B];
  for (let count = 0; count < 3; count++)
    await desk.post(`/channels/${channel.id}/sync`);
  await (await desk.link("booking")).sync();
  assert.equal(calendar.requests.length, 1);

  held.release();
  await Promise.all([first, syncsInHand(desk.app)]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-23"]);
  assert.equal(calendar.requests.length, 2);
  const { recentSyncs } = await desk.get(`/channels/${channel.id}`);
  assert.deepEqual(
    recentSyncs.map(({ created }) => created),
    [0, 1, 1],
  );
});

test("Retry-After holds for a request that was already waiting", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, sync } = await desk.link("airbnb");
  calendar.misbehave("busy");
  const held = calendar.hold();
  const first = sync();
  await held.arrived;
  await desk.post(`/channels/${channel.id}/sync`);
  held.release();
  await Promise.all([first, syncsInHand(desk.app)]);
  assert.equal(calendar.requests.length, 1);
});

test("a batch goes when it is full or complete, and waits for a straggler only so long", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  t.mock.method(performance, "now", () => 0);
  const sizes = [];
  const add = createBatches((answers) => sizes.push(answers.length));
  async function sentAfter(ms, answers = []) {
    for (const answer of answers) add(answer);
    await nextTurn();
    t.mock.timers.tick(ms);
    return sizes.splice(0);
  }
  const plain = (count) => range(count).map(() => ({}));
  assert.deepEqual(await sentAfter(0, plain(12)), [5, 5, 2]);

  add(new Promise(() => {}));
  assert.deepEqual(await sentAfter(99, plain(2)), []);
  assert.deepEqual(await sentAfter(99, plain(1)), []);
  assert.deepEqual(await sentAfter(1), [3]);
  assert.deepEqual(await sentAfter(1999, [{ isLoss: true }, ...plain(7)]), [5]);
  assert.deepEqual(await sentAfter(1), [3]);
});

test("a calendar that is long, or repeats, is read while the server's thread goes on", async () => {
  const stays = (count) =>
    range(count).map((n) => ({
      checkIn: addDays("2027-07-01", n),
      checkOut: addDays("2027-07-02", n),
    }));
  const short = calendarText("airbnb", stays(1));
  for (const [text, first, count] of [
    [short, "the reading", 1],
    [calendarText("airbnb", stays(10_000)), "other work", 10_000],
    [short.replace("END:VEVENT", "RRULE:FREQ=DAILY\r\n$&"), "other work", 401],
  ]) {
    const reading = readCalendarAnswer(Buffer.from(text), READING);
    assert.equal(
      await Promise.race([
        reading.then(() => "the reading"),
        nextTurn("other work"),
      ]),
      first,
    );
    assert.equal((await reading).events.length, count);
  }
  const cutShort = calendarText("airbnb", stays(1000)).slice(0, -20);
  await assert.rejects(readCalendarAnswer(Buffer.from(cutShort), READING), {
    code: "cut_short",
  });
});

test("a calendar is read again only if more than its DTSTAMPs changed, or it has been pushed out", async (t) => {
  const { app, clock } = await openChannelDesk(t);
  async function read(linkId, events, padding = 0) {
    clock.advance(MINUTE_MS);
    const text = calendarText("airbnb", events) + " ".repeat(padding);
    return (await readLink(app, linkId, Buffer.from(text), READING)).calendar;
  }
  const first = await read("a", [A]);
  assert.equal(await read("a", [A]), first);
  const changed = await read("a", [{ ...A, checkOut: "2027-07-13" }]);
  assert.equal(changed.events[0].checkOut, "2027-07-13");

  const kept = await read("b", [B]);
  for (const id of range(7)) await read(id, [], SYNC_LIMITS.answerBytes);
  assert.notEqual(await read("b", [B]), kept);
});

test("an unchanged calendar that repeats reaches a day further each day", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, sync } = await desk.link("other");
  calendar.text = calendarText("standard", [
    on("08-05/08-06", { isBlock: true }),
  ]).replace("END:VEVENT", "RRULE:FREQ=YEARLY\r\n$&");
  async function blocks() {
    await sync();
    const { items } = await desk.get(`/channels/${channel.id}/mappings`);
    return items[0].link.found.blocks;
  }
  assert.equal(await blocks(), 1);
  desk.clock.advance(DAY_MS);
  assert.equal(await blocks(), 2);
});
