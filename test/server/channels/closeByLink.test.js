import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "../../../rules/dates.js";
import { readCalendar } from "../../../server/channels/readers/calendar/index.js";
import { CHANNEL_BLOCK, on } from "../../../standIns/channelDesk.js";
import { openClosingDesk } from "../../support/closingDesk.js";

/** The topics that open apps are told of during `work`. */
async function announcedIn({ app }, work) {
  const topics = [];
  const listen = (change) => topics.push(...change.topics);
  app.live.on("change", listen);
  await work();
  await app.jobs.run("byHand");
  app.live.off("change", listen);
  return topics;
}

async function openListings(t, count, units = count) {
  const desk = await openClosingDesk(t, { units });
  const listings = [];
  for (let made = 0; made < count; made++) {
    listings.push(await desk.link("airbnb"));
    desk.clock.advance(1000);
  }
  const exported = () => Promise.all(listings.map((it) => it.exported()));
  return { ...desk, listings, exported };
}

test("a link that was never read is a task until it is read, and a reminder only after 6 hours", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  assert.deepEqual(await desk.todo(), []);
  await desk.take("07-05/07-07");
  assert.deepEqual(await desk.todo(), ["airbnb close Ocean A 07-05/07-07"]);
  assert.deepEqual(await desk.causes(), ["airbnb link never_read"]);
  assert.deepEqual(await desk.reminders(), []);
  desk.clock.advance(6 * HOUR_MS);
  assert.deepEqual(await desk.reminders(), ["07-05/07-07"]);
  assert.ok((await announcedIn(desk, airbnb.readExport)).includes("inbox"));
  assert.deepEqual(await desk.todo(), []);
});

test("after 6 hours without a read, only what the channel has not read is a task, by the clock alone", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  await desk.take("07-20/07-22");
  const cancelled = await desk.take("07-15/07-16");
  await airbnb.readExport();
  await desk.edit(cancelled, { status: "cancelled" });
  await desk.take("07-05/07-07");
  desk.clock.advance(6 * HOUR_MS - 1);
  assert.deepEqual([await desk.todo(), await desk.reminders()], [[], []]);

  const topics = await announcedIn(desk, () => desk.clock.advance(1));
  assert.ok(topics.includes("inbox"));
  assert.deepEqual(await desk.causes(), ["airbnb link not_read_lately"]);
  assert.deepEqual(await desk.todo(), [
    "airbnb close Ocean A 07-05/07-07",
    "airbnb reopen Ocean A 07-15/07-16",
  ]);
  assert.deepEqual(await desk.reminders(), ["07-05/07-07"]);
});

test("tonight and tomorrow are a task until they are read, and raise no reminder", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  await airbnb.readExport();
  await desk.take("07-01/07-05");
  assert.deepEqual(await desk.todo(), ["airbnb close Ocean A 07-01/07-03"]);
  assert.deepEqual(await desk.causes(), ["airbnb link not_read_yet"]);
  assert.deepEqual(await desk.reminders(), []);
  await airbnb.readExport();
  assert.deepEqual(await desk.todo(), []);
});

test("nights that the listing has sold or blocked itself are no task", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  await airbnb.list([
    on("07-05/07-07", { code: "HMAAAAAAA1" }),
    on("07-10/07-12", { isBlock: true }),
  ]);
  await desk.take("07-10/07-13");
  assert.deepEqual(await desk.todo(), ["airbnb close Ocean A 07-12/07-13"]);
});

test("a renewed export link has never been read", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  await desk.take("07-10/07-12");
  await airbnb.readExport();
  await desk.post(`/mappings/${airbnb.mapping.id}/renew-export`);
  assert.deepEqual(await desk.todo(), ["airbnb close Ocean A 07-10/07-12"]);
});

test("a paused channel's link gives a task at once, until it is read", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  await airbnb.readExport();
  await desk.pause("airbnb");
  await desk.take("07-05/07-07");
  assert.deepEqual(await desk.causes(), ["airbnb paused not_read_yet"]);
  await airbnb.readExport();
  assert.deepEqual(await desk.todo(), []);
});

test("nights closed by hand are our own when the link lists them, and no read reopens them", async (t) => {
  const desk = await openClosingDesk(t);
  const booking = await desk.link("booking");
  await booking.close();
  const stay = await desk.take("07-10/07-12");
  await desk.done(undefined, await desk.addStaff());
  assert.deepEqual(await desk.todo(), []);
  await booking.close("07-10/07-12");
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
  assert.deepEqual(await desk.asked(), []);

  await desk.edit(stay, { status: "cancelled" });
  await booking.readExport();
  assert.deepEqual(await desk.todo(), ["booking reopen Ocean A 07-10/07-12"]);
  assert.deepEqual(await desk.causes(), ["booking link"]);
  await desk.done();
  await booking.close();
  assert.deepEqual([await desk.todo(), await desk.asked()], [[], []]);
  await booking.close("07-10/07-12");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-10/07-12 cancelled",
  ]);
});

test("a guest who bought the nights before Done is found, and their cancellation brings the task back", async (t) => {
  const desk = await openClosingDesk(t);
  const booking = await desk.link("booking");
  await booking.close();
  await desk.take("07-10/07-12");
  booking.calendar.events.push(on("07-10/07-12"));
  await desk.done();
  assert.deepEqual(await desk.asked(), ["overbooked"]);
  await booking.close();
  assert.deepEqual(await desk.todo(), [
    "booking close Ocean A 07-10/07-12 again",
  ]);
});

test("Done while the link cannot be read hides no guest", async (t) => {
  const desk = await openClosingDesk(t);
  const booking = await desk.link("booking");
  await booking.close();
  await desk.take("07-10/07-12");
  booking.calendar.misbehave("error");
  desk.clock.advance(HOUR_MS);
  await desk.done();
  booking.calendar.behave();
  await booking.close("07-10/07-12");
  assert.deepEqual(await desk.asked(), ["overbooked"]);
});

test("a calendar channel with no link is set by count, and what was closed is reopened after it gets one", async (t) => {
  const desk = await openClosingDesk(t, { units: 2 });
  const mapping = await desk.sellOn("booking");
  const stay = await desk.take("07-10/07-11");
  await desk.take("07-10/07-12");
  assert.deepEqual(await desk.todo(), [
    "booking close Ocean A 07-10/07-11",
    "booking close Ocean A 07-11/07-12 to 1",
  ]);
  await desk.done();
  const feedUrl = desk.standIn.addCalendar("booking").url;
  await desk.patch(`/mappings/${mapping.id}`, { feedUrl });
  await desk.get(new URL(mapping.exportUrl).pathname);
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await desk.todo(), ["booking reopen Ocean A 07-10/07-11"]);
});

test("a dormitory with no link keeps its counts to set by hand, also once its export is read", async (t) => {
  const desk = await openClosingDesk(t, { units: 8 });
  const mapping = await desk.sellOn("booking");
  await desk.take("07-10/07-11");
  await desk.get(new URL(mapping.exportUrl).pathname);
  assert.deepEqual(await desk.todo(), [
    "booking close Ocean A 07-10/07-11 to 7",
  ]);
  assert.deepEqual(await desk.causes(), ["booking by_hand"]);
  const [{ closuresOut }] = (await desk.get("/channels")).items;
  assert.deepEqual(
    closuresOut.findings.map(({ state }) => state),
    ["to_close", "by_hand"],
  );
});

test("a second name for a linked room is no second listing", async (t) => {
  const desk = await openClosingDesk(t);
  await desk.sellOn("airbnb");
  const airbnb = await desk.link("airbnb");
  await desk.take("07-10/07-12");
  assert.deepEqual(await airbnb.exported(), ["07-10/07-12"]);
  assert.deepEqual(await desk.todo(), []);
});

test("no more listings stay open than there are units left", async (t) => {
  const desk = await openListings(t, 3);
  await desk.take("07-10/07-13");
  await desk.take("07-11/07-13");
  await desk.take("07-12/07-13");
  const [first, second, third] = ["07-12/07-13", "07-11/07-13", "07-10/07-13"];
  const { ranges } = (await desk.items())[0].details;
  assert.deepEqual(
    ranges.map(({ listing }) => listing),
    desk.listings.map((it) => it.mapping.externalRoomCode).reverse(),
  );
  assert.deepEqual(await desk.exported(), [[first], [second], [third]]);
  assert.deepEqual(await desk.exported(), [[first], [second], [third]]);
  assert.deepEqual(await desk.todo(), []);
});

test("a listing that is sold or blocked is not the one that is left open", async (t) => {
  const desk = await openListings(t, 3);
  await desk.listings[0].list([
    on("07-10/07-11", { code: "HMAAAAAAA1" }),
    on("07-20/07-21", { isBlock: true }),
  ]);
  for (const span of ["07-10/07-11", "07-20/07-21", "07-20/07-21"])
    await desk.take(span);
  assert.deepEqual(await desk.exported(), [
    [],
    [],
    ["07-10/07-11", "07-20/07-21"],
  ]);
});

test("a listing that a cancellation reopens stays open, and the closed one stays closed", async (t) => {
  const desk = await openListings(t, 3);
  const last = desk.listings[2];
  await last.list([on("07-10/07-11", { code: "HMAAAAAAA1" }), CHANNEL_BLOCK]);
  await desk.take("07-10/07-11");
  assert.deepEqual(await desk.exported(), [[], ["07-10/07-11"], []]);
  await last.list([CHANNEL_BLOCK]);
  assert.deepEqual(await desk.exported(), [[], ["07-10/07-11"], []]);
});

test("a mailed stay that a listing then shows is no task on that listing", async (t) => {
  const desk = await openListings(t, 2);
  const code = "HMAAAAAAA1";
  const guest = { guestName: "Mia", guestPhone: "010-1111-0000" };
  await desk.listings[0].sync();
  await desk.report(
    "airbnb",
    on("07-01/07-03", { externalId: code, ...guest }),
  );
  await desk.todo();
  await desk.listings[0].list([on("07-01/07-03", { code })]);
  assert.deepEqual([await desk.exported(), await desk.todo()], [[[], []], []]);
});

test("an export with nothing to close has one past night, which no reader takes for an event", async (t) => {
  const desk = await openClosingDesk(t);
  const airbnb = await desk.link("airbnb");
  const text = await airbnb.readExport();
  assert.deepEqual(text.match(/DT(START|END).*\d/g), [
    "DTSTART;VALUE=DATE:20200101",
    "DTEND;VALUE=DATE:20200102",
  ]);
  const shownBack = text
    .replace(/PRODID:.*/, "PRODID:-//Some site//EN")
    .replace(/UID:.*/, "UID:1@some.site");
  const reading = { timeZone: "Asia/Seoul", today: "2027-07-01" };
  assert.deepEqual(readCalendar(shownBack, reading).events, []);

  await desk.take("07-01/07-02");
  assert.doesNotMatch(await airbnb.readExport(), /20200101/);
  desk.clock.advance(DAY_MS);
  assert.match(await airbnb.readExport(), /20200101/);
});
