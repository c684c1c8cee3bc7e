// Booking.com's mail has only a number and an arrival, and its link only nights.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, timestamp } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

/** Two links: on two rooms, or on the two units of one. */
async function twoLinks(t, { units = 1 } = {}) {
  const desk = await openChannelDesk(t, { units });
  const second =
    units === 1 ? await desk.addRoom({ name: "Forest B" }) : desk.room;
  const closers = [];
  for (const room of [desk.room, second]) {
    const link = await desk.link("booking", room);
    link.calendar.events = [on("09-01/09-02")];
    closers.push((...spans) =>
      link.list([...spans, "09-01/09-02"].map((span) => on(span))),
    );
  }
  return {
    desk,
    closers,
    mail(kind, externalId) {
      desk.clock.advance(MINUTE_MS);
      const arrival = { checkIn: "2027-07-10", roomCode: undefined };
      return desk.report("booking", {
        kind,
        externalId,
        ...arrival,
        reportedAt: timestamp(),
      });
    },
    live: async () =>
      (await desk.stays("status=confirmed&to=2027-08-01"))
        .map((it) => `${it.roomName} ${it.externalId}`)
        .sort(),
  };
}

test("a cancellation is the stay's whose nights reopened, not another room's", async (t) => {
  const {
    desk,
    closers: [a, b],
    mail,
    live,
  } = await twoLinks(t);
  await a("07-10/07-12");
  await b("07-10/07-13");
  await a();
  await mail("cancelled", "1");
  assert.deepEqual([await live(), await desk.asked()], [["Forest B null"], []]);
});

test("an arrival alone cancels nothing that a link still lists; the link settles it", async (t) => {
  const {
    desk,
    closers: [a],
    mail,
    live,
  } = await twoLinks(t);
  await a("07-10/07-12");
  await mail("cancelled", "1");
  assert.deepEqual(
    [await live(), await desk.asked()],
    [["Ocean A null"], ["held"]],
  );
  await a();
  assert.deepEqual([await live(), await desk.asked()], [[], []]);
});

async function misjoined(t) {
  const site = await twoLinks(t);
  const [a, b] = site.closers;
  await a("07-10/07-12");
  site.desk.clock.advance(5 * DAY_MS);
  await site.mail("booked", "1");
  await b("07-10/07-13");
  return site;
}

test("a number that was joined while another link lagged does not cancel the wrong guest", async (t) => {
  const { desk, closers, mail, live } = await misjoined(t);
  await mail("cancelled", "1");
  assert.equal((await live()).length, 2);
  await closers[1]();
  assert.deepEqual([await live(), await desk.asked()], [["Ocean A null"], []]);
});

test("a file puts such a number right, and loses neither guest", async (t) => {
  const { desk, live } = await misjoined(t);
  await desk.report(
    "booking",
    on("07-10/07-13", { externalId: "1", roomCode: "Forest B" }),
    { route: "file" },
  );
  assert.deepEqual(await live(), ["Forest B 1", "Ocean A null"]);
});

for (const first of ["link", "mail"]) {
  test(`of two guests on like dates only one goes, when the ${first} tells first`, async (t) => {
    const {
      desk,
      closers: [a, b],
      mail,
      live,
    } = await twoLinks(t, { units: 2 });
    await a("07-10/07-12");
    await mail("booked", "1");
    await b("07-10/07-12");
    await mail("booked", "2");
    if (first === "link") await a();
    await mail("cancelled", "2");
    await a();
    desk.clock.advance(DAY_MS);
    await a();
    assert.deepEqual([await live(), await desk.asked()], [["Ocean A 1"], []]);
    await b();
    assert.deepEqual(await live(), []);
  });
}

test("nights cancelled and sold again between polls are the new guest's", async (t) => {
  const {
    desk,
    closers: [a],
    mail,
    live,
  } = await twoLinks(t);
  await a("07-10/07-12");
  await mail("booked", "1");
  await mail("cancelled", "1");
  await mail("booked", "2");
  desk.clock.advance(DAY_MS);
  await a("07-10/07-12");
  assert.deepEqual([await live(), await desk.asked()], [["Ocean A 2"], []]);
});

test("a question about which stay a mail means goes when a file says", async (t) => {
  const {
    desk,
    closers: [a, b],
    mail,
  } = await twoLinks(t);
  await a("07-10/07-12");
  await b("07-10/07-13");
  await mail("booked", "1");
  assert.deepEqual(await desk.asked(), ["ambiguous"]);
  await desk.report("booking", on("07-10/07-12", { externalId: "1" }), {
    route: "file",
  });
  assert.deepEqual(await desk.asked(), []);
});

test("a number that split another room's stay frees none of its nights", async (t) => {
  const { desk, closers, mail } = await twoLinks(t);
  await closers[0]("07-08/07-12");
  desk.clock.advance(DAY_MS);
  await mail("booked", "1");
  await mail("cancelled", "1");
  assert.deepEqual((await desk.brief()).slice(0, 2), [
    "07-08/07-10",
    "07-10/07-12",
  ]);
  assert.deepEqual(await desk.asked(), ["held"]);
});
