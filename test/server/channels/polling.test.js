import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import { syncsInHand } from "../../../server/channels/sources/index.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const A = on("07-10/07-12", { code: "HMAAAA1111" });
const B = on("07-20/07-23", { code: "HMBBBB2222" });

/** Moves the clock on, and lets the schedule do what is then due. */
async function after(desk, ms) {
  desk.clock.advance(ms);
  await desk.app.jobs.run("polls");
  await syncsInHand(desk.app);
}

const noticeKinds = async (desk) =>
  (await desk.get("/notices")).items.map(({ kind }) => kind);

test("bad answers change no stay, show as one outage, and clear when the link recovers", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("airbnb");
  await link.list([A, B]);
  const records = async () =>
    Promise.all(
      (await desk.stays()).map(({ id }) => desk.get(`/reservations/${id}`)),
    );
  const before = await records();

  for (const [how, errorCode] of Object.entries({
    empty: "empty_answer",
    error: "site_error",
    login: "web_page",
    cutShort: "cut_short",
    json: "not_a_calendar",
    gone: "link_gone",
  })) {
    link.calendar.misbehave(how);
    const channel = await link.sync();
    assert.deepEqual([channel.status, channel.errorCode], ["error", errorCode]);
    assert.ok(!channel.lastError.includes("127.0.0.1"));
  }
  link.calendar.behave();
  const channel = await link.sync();

  assert.deepEqual([channel.status, channel.lastError], ["connected", null]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-23"]);
  assert.deepEqual(await records(), before);
  assert.deepEqual((await noticeKinds(desk)).sort(), [
    "booked",
    "booked",
    "channel_error",
  ]);
});

test("a block that slides by a day makes no stay, no notice and no closure elsewhere", async (t) => {
  const desk = await openChannelDesk(t);
  const [airbnb, booking] = [
    await desk.link("airbnb"),
    await desk.link("booking"),
  ];
  for (const span of ["07-01/07-03", "07-02/07-04", "07-03/07-05"]) {
    await airbnb.list([on(span, { isBlock: true })]);
    assert.deepEqual(await booking.exported(), []);
    desk.clock.advance(24 * HOUR_MS);
  }
  assert.deepEqual([await desk.stays(), await noticeKinds(desk)], [[], []]);
});

test("a new link is read at once, and then every five minutes", async (t) => {
  const desk = await openChannelDesk(t);
  const { calendar } = await desk.link("airbnb");
  await after(desk, 0);
  calendar.events = [A];
  await after(desk, 4 * MINUTE_MS);
  assert.equal(calendar.requests.length, 1);
  await after(desk, MINUTE_MS);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a bad link waits fifteen minutes, while the channel's other links go on", async (t) => {
  const desk = await openChannelDesk(t);
  const bad = await desk.link("airbnb");
  const good = await desk.link("airbnb", await desk.addRoom({ name: "Pine" }));
  bad.calendar.misbehave("error");
  good.calendar.events = [A];
  await after(desk, 0);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
  const shown = () => desk.get(`/channels/${bad.channel.id}`);
  assert.equal((await shown()).failingLinkCount, 1);

  bad.calendar.behave();
  for (const minutes of [5, 5, 4]) await after(desk, minutes * MINUTE_MS);
  assert.deepEqual(
    [bad.calendar.requests.length, good.calendar.requests.length],
    [1, 3],
  );
  await after(desk, MINUTE_MS);
  assert.equal((await shown()).status, "connected");
});

for (const [form, header] of [
  ["seconds", "3600"],
  ["a date", "Thu, 01 Jul 2027 04:00:00 GMT"],
]) {
  test(`Retry-After as ${form} holds for the schedule and for Sync now`, async (t) => {
    const desk = await openChannelDesk(t);
    const { calendar, sync } = await desk.link("airbnb");
    calendar.misbehave((response) =>
      response.writeHead(429, { "retry-after": header }).end(),
    );
    await sync();
    calendar.behave();
    await after(desk, 59 * MINUTE_MS);
    assert.equal((await sync()).errorCode, "rate_limited");
    assert.equal(calendar.requests.length, 1);
    await after(desk, MINUTE_MS);
    assert.equal(calendar.requests.length, 2);
  });
}

test("a paused channel is not read, drops an answer in flight, and catches up when resumed", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, list, sync } = await desk.link("airbnb");
  const held = calendar.hold();
  const syncing = list([A]);
  await held.arrived;
  await desk.patch(`/channels/${channel.id}`, { status: "paused" });
  held.release();
  await syncing;
  await after(desk, HOUR_MS);
  assert.equal((await sync()).status, "paused");
  assert.deepEqual([calendar.requests.length, await desk.brief()], [1, []]);

  await desk.patch(`/channels/${channel.id}`, { status: "connected" });
  await after(desk, 0);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("waiting for a sync waits for a fetch that began after the request", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, list } = await desk.link("airbnb");
  const held = calendar.hold();
  const started = await desk.send("POST", `/channels/${channel.id}/sync`);
  assert.equal(started.status, 202);
  await held.arrived;
  const waiting = list([A]);
  held.release();
  assert.equal((await waiting).health, "synced");
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("an answer from an address that has been replaced is dropped", async (t) => {
  const desk = await openChannelDesk(t);
  const { mapping, calendar, list, sync } = await desk.link("airbnb");
  const held = calendar.hold();
  const syncing = list([A]);
  await held.arrived;
  const feedUrl = desk.standIn.addCalendar("airbnb", [B]).url;
  await desk.patch(`/mappings/${mapping.id}`, { feedUrl });
  held.release();
  await syncing;
  await sync();
  assert.deepEqual(await desk.brief(), ["07-20/07-23"]);
});

test("refreshing a room reads only its links, at most twice a minute, for staff too", async (t) => {
  const desk = await openChannelDesk(t);
  const own = await desk.link("airbnb");
  const other = await desk.link("airbnb", await desk.addRoom({ name: "Pine" }));
  const staff = await desk.addStaff();
  own.calendar.events = [A];
  for (const seconds of [0, 20, 10]) {
    desk.clock.advance(seconds * 1000);
    const { status } = await staff.send(
      "POST",
      `/rooms/${desk.room.id}/refresh`,
    );
    assert.equal(status, 202);
    await syncsInHand(desk.app);
  }
  assert.deepEqual(
    [own.calendar.requests.length, other.calendar.requests.length],
    [2, 0],
  );
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a refresh does not cancel a stay that moved to another listing", async (t) => {
  const desk = await openChannelDesk(t);
  const from = await desk.link("airbnb");
  const pine = await desk.addRoom({ name: "Pine" });
  const to = await desk.link("airbnb", pine);
  await from.list([A, B]);
  from.calendar.events = [B];
  to.calendar.events = [A];
  await desk.post(`/rooms/${desk.room.id}/refresh`);
  await syncsInHand(desk.app);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-23"]);
  assert.equal((await desk.stays())[0].roomId, pine.id);
});

test("a channel whose links all hang delays no other on the same host", async (t) => {
  const desk = await openChannelDesk(t);
  for (let count = 0; count < 10; count++) {
    (await desk.link("booking")).calendar.misbehave("hang");
  }
  await desk.app.jobs.run("polls");
  const airbnb = await desk.link("airbnb");
  await airbnb.list([A]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
  const slow = await desk.get(
    `/channels/${(await desk.connect("booking")).id}`,
  );
  assert.equal(slow.health, "waiting_for_sync");
});
