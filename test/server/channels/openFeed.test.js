import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../../rules/dates.js";
import { buildApp } from "../../../server/app.js";
import { pushesInHand } from "../../../server/channels/outbound/push.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

async function openFeedDesk(t, { pageSize, ...options } = {}) {
  const desk = await openChannelDesk(t, options);
  const feed = desk.standIn.addFeed({ pageSize });
  const { id } = await desk.connect("ddnayo", {
    externalAccount: "A 1",
    bookingFeed: { url: `${feed.url}/`, token: "t0ken" },
  });
  const path = `/channels/${id}`;
  const map = (externalRoomCode, room) =>
    desk.post(`${path}/mappings`, { externalRoomCode, roomId: room.id });
  await map("OCEAN", desk.room);
  return {
    ...desk,
    feed,
    path,
    map,
    sync: () => desk.post(`${path}/sync?wait=true`),
    /** What the feed takes in one turn of the pushes, as "OCEAN 07-10 0". */
    async pushed(app = desk.app) {
      const before = feed.pushes.length;
      await app.jobs.run("pushes");
      await pushesInHand(app);
      return feed.pushes
        .slice(before)
        .flatMap(({ nights }) => nights)
        .map((it) => `${it.roomCode} ${it.date.slice(5)} ${it.available}`);
    },
  };
}

const booking = (id, span, more) =>
  on(span, { id, status: "confirmed", roomCode: "OCEAN", ...more });
const cursorsOf = ({ bookings }) =>
  bookings.requests.map(({ query }) => query.cursor);

test("pages are read to the end, and the next sync goes on from the cursor", async (t) => {
  const { feed, sync, brief } = await openFeedDesk(t, { pageSize: 2 });
  feed.publish(
    booking("1", "07-10/07-12"),
    booking("2", "07-12/07-13"),
    booking("3", "07-20/07-21"),
  );
  await sync();
  feed.publish({ id: 2, status: "cancelled" });
  await sync();
  assert.deepEqual(cursorsOf(feed), [undefined, "2", "3"]);
  const [{ query, headers }] = feed.bookings.requests;
  assert.deepEqual(
    [query.account, headers.authorization],
    ["A 1", "Bearer t0ken"],
  );
  assert.deepEqual(await brief(), [
    "07-10/07-12",
    "07-12/07-13 cancelled",
    "07-20/07-21",
  ]);
});

test("a failure on a later page keeps the pages before it, and loses none after", async (t) => {
  const { feed, sync, brief } = await openFeedDesk(t, { pageSize: 1 });
  feed.publish(booking("1", "07-10/07-12"), booking("2", "07-12/07-13"));
  feed.bookings.misbehave((response, body) => {
    feed.bookings.misbehave("cutShort");
    response.end(body);
  });
  assert.equal((await sync()).errorCode, "not_a_feed");
  assert.deepEqual(await brief(), ["07-10/07-12"]);
  feed.bookings.behave();
  assert.equal((await sync()).status, "connected");
  assert.deepEqual(await brief(), ["07-10/07-12", "07-12/07-13"]);
});

test("a feed that promises more without a new cursor is an error, not a loop", async (t) => {
  const { feed, sync } = await openFeedDesk(t);
  feed.bookings.misbehave((response) =>
    response.end('{"bookings":[],"more":true}'),
  );
  assert.equal((await sync()).errorCode, "stuck_cursor");
});

for (const [limit, pages, page] of [
  ["100 pages", 100, { bookings: [] }],
  [
    "20,000 bookings",
    2,
    { bookings: Array(10_000).fill({ id: "1", status: "cancelled" }) },
  ],
  ["20 MB", 5, { bookings: [], padding: " ".repeat(4.5 * 1024 * 1024) }],
]) {
  test(`a feed that never ends is stopped at ${limit}, with an error that says so`, async (t) => {
    const { feed, sync } = await openFeedDesk(t);
    feed.bookings.misbehave((response) => {
      const cursor = feed.bookings.requests.length;
      response.end(JSON.stringify({ ...page, cursor, more: true }));
    });
    const { status, errorCode, lastError } = await sync();
    assert.deepEqual([status, errorCode], ["error", "feed_too_long"]);
    assert.ok(lastError.includes(limit), lastError);
    assert.equal(feed.bookings.requests.length, pages);
  });
}

test("a backlog past the limit is finished by the next sync, which clears the error", async (t) => {
  const desk = await openFeedDesk(t, { pageSize: 1, units: 200 });
  for (let id = 1; id <= 200; id++)
    desk.feed.publish(booking(id, "07-10/07-11"));
  const syncAndCount = async () => [
    (await desk.sync()).errorCode,
    (await desk.stays("limit=500")).length,
  ];
  assert.deepEqual(await syncAndCount(), ["feed_too_long", 100]);
  assert.deepEqual(await syncAndCount(), [null, 200]);
});

test("a page past the limit is refused whole, and asked for again", async (t) => {
  const { feed, sync, brief } = await openFeedDesk(t);
  feed.publish(booking("1", "07-10/07-12"));
  const page = { bookings: Array(20_001).fill(null), cursor: "9" };
  feed.bookings.misbehave((response) => response.end(JSON.stringify(page)));
  assert.equal((await sync()).errorCode, "page_too_long");
  feed.bookings.behave();
  await sync();
  assert.deepEqual(await brief(), ["07-10/07-12"]);
});

test("a sync that is asked for during another goes on from that one's cursor", async (t) => {
  const { feed, sync, post, path, brief } = await openFeedDesk(t);
  feed.publish(booking("1", "07-10/07-12"));
  const held = feed.bookings.hold();
  await post(`${path}/sync`);
  await held.arrived;
  feed.publish({ id: "1", status: "cancelled" });
  const second = sync();
  await post(`${path}/sync`);
  held.release();
  await second;
  assert.deepEqual(cursorsOf(feed).slice(0, 2), [undefined, "1"]);
  assert.deepEqual(await brief(), ["07-10/07-12 cancelled"]);
});

test("another account starts from no cursor, and another site gets no token", async (t) => {
  const { feed, sync, patch, path } = await openFeedDesk(t);
  await sync();
  await patch(path, { externalAccount: "B2" });
  await sync();
  assert.deepEqual(cursorsOf(feed), [undefined, undefined]);
  const url = feed.url.replace("127.0.0.1", "localhost");
  assert.equal(
    (await patch(path, { bookingFeed: { url } })).bookingFeed.hasToken,
    false,
  );
});

test("each bad booking waits in the Inbox with its reason, and the rest are applied", async (t) => {
  const { feed, sync, brief, inbox } = await openFeedDesk(t);
  feed.publish(
    null,
    booking(2 ** 53, "07-02/07-03"),
    booking("a", "07-12/07-10"),
    booking("b", "02-30/03-02"),
    booking("c", "07-03/07-04", { status: "maybe" }),
    booking("d", "07-04/07-05", { amount: "a lot" }),
    booking("e", "07-05/07-06", { roomCode: null }),
    booking("f", "07-06/07-07", { adults: -1 }),
    booking("good", "07-20/07-21", { status: " Pending ", adults: "2" }),
  );
  assert.equal((await sync()).status, "connected");
  assert.deepEqual(await brief(), ["07-20/07-21 pending"]);
  assert.deepEqual(
    (await inbox())
      .map(({ details }) => details.reason)
      .sort()
      .join(" "),
    "bad_amount bad_booking bad_dates bad_dates no_id no_id no_room unknown_status",
  );
});

for (const [currency, written, stored, rate] of [
  ["KRW", "150000.00", 150000, 150000],
  ["USD", 85.24, 8524, 1500],
]) {
  test(`${written} ${currency} is stored and settled as ${stored}, and rates go out in whole ${currency}`, async (t) => {
    const desk = await openFeedDesk(t, { property: { currency } });
    desk.feed.publish(
      booking("1", "07-10/07-11", { amount: written, currency }),
    );
    await desk.sync();
    await desk.pushed();
    assert.equal((await desk.stays())[0].amount, stored);
    assert.equal(
      (await desk.get("/settlement?month=2027-07")).total.gross,
      stored,
    );
    assert.equal(desk.feed.night("OCEAN", "2027-07-10").rate, rate);
  });
}

test("a year is pushed once, and from then on only what differs", async (t) => {
  const desk = await openFeedDesk(t);
  const { pushed, room } = desk;
  const pine = await desk.addRoom({ name: "Pine" });
  await desk.map("PINE", pine);
  assert.equal((await pushed()).length, 2 * 365);
  assert.equal(desk.feed.pushes[0].account, "A 1");

  let stay = await desk.book(room, "2027-07-10", "2027-07-12");
  assert.deepEqual(await pushed(), ["OCEAN 07-10 0", "OCEAN 07-11 0"]);
  stay = await desk.edit(stay, { memo: "late" });
  assert.deepEqual(await pushed(), []);
  stay = await desk.edit(stay, { roomId: pine.id, checkOut: "2027-07-11" });
  assert.deepEqual(await pushed(), [
    "OCEAN 07-10 1",
    "OCEAN 07-11 1",
    "PINE 07-10 0",
  ]);
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await pushed(), ["PINE 07-10 1"]);
  await desk.post("/closures", {
    roomId: room.id,
    from: "2027-08-01",
    to: "2027-08-02",
  });
  assert.deepEqual(await pushed(), ["OCEAN 08-01 0"]);
  for (const edit of [{ units: 2 }, { basePrice: 90000 }]) {
    await desk.patch(`/rooms/${pine.id}`, edit);
    assert.equal((await pushed()).length, 365);
  }
  desk.clock.advance(DAY_MS);
  assert.deepEqual(await pushed(), ["OCEAN 06-30 1", "PINE 06-30 2"]);
});

test("a change too large to name its stays still reaches every room", async (t) => {
  const desk = await openFeedDesk(t, { units: 60 });
  await desk.map("PINE", await desk.addRoom({ name: "Pine" }));
  await desk.pushed();
  for (let id = 1; id <= 60; id++)
    desk.feed.publish(booking(id, "07-10/07-11"));
  desk.feed.publish(booking(61, "07-20/07-21", { roomCode: "PINE" }));
  await desk.sync();
  assert.deepEqual(await desk.pushed(), ["OCEAN 07-10 0", "PINE 07-20 0"]);
});

test("a push is retried until it is taken, and only a lasting failure is shown", async (t) => {
  const { feed, pushed, clock, get, path, book, room } = await openFeedDesk(t);
  await pushed();
  feed.inventory.misbehave("error");
  await book(room, "2027-07-10", "2027-07-11");
  const statuses = [];
  for (let tries = 0; tries < 4; tries++) {
    await pushed();
    statuses.push((await get(path)).status);
    clock.advance(MINUTE_MS);
  }
  assert.deepEqual(statuses, ["connected", "connected", "connected", "error"]);
  feed.inventory.behave();
  assert.deepEqual(await pushed(), ["OCEAN 07-10 0"]);
  assert.equal((await get(path)).status, "connected");
});

test("nights whose push may have been taken are sent again, though they changed back", async (t) => {
  const { feed, pushed, book, edit, room } = await openFeedDesk(t);
  await pushed();
  feed.inventory.misbehave((response) => response.destroy());
  const stay = await book(room, "2027-07-10", "2027-07-11");
  await pushed();
  feed.inventory.behave();
  await edit(stay, { status: "cancelled" });
  assert.deepEqual(await pushed(), ["OCEAN 07-10 1"]);
});

test("after a restart, what was owed is pushed and nothing else", async (t) => {
  const { app, pushed, book, room } = await openFeedDesk(t, { onDisk: true });
  await pushed();
  await book(room, "2027-07-10", "2027-07-11");
  await app.close();
  const restarted = await buildApp(app.settings);
  try {
    assert.deepEqual(await pushed(restarted), ["OCEAN 07-10 0"]);
  } finally {
    await restarted.close();
  }
});

test("a feed that answers 404 is closed by hand, and asked again the next day", async (t) => {
  const { feed, pushed, clock, get, path, book, room } = await openFeedDesk(t);
  const state = async () => {
    const { status, takesRates, closesByHand } = await get(path);
    return [status, takesRates, closesByHand];
  };
  feed.inventory.misbehave("gone");
  await pushed();
  await book(room, "2027-07-10", "2027-07-11");
  await pushed();
  assert.equal(feed.inventory.requests.length, 1);
  assert.deepEqual(await state(), ["connected", false, true]);
  feed.inventory.behave();
  clock.advance(DAY_MS);
  assert.equal((await pushed()).length, 365);
  assert.deepEqual(await state(), ["connected", true, false]);
});

test("a paused feed is told nothing until it is resumed", async (t) => {
  const { pushed, patch, path, book, room } = await openFeedDesk(t);
  await pushed();
  await patch(path, { status: "paused" });
  await book(room, "2027-07-10", "2027-07-11");
  assert.deepEqual(await pushed(), []);
  await patch(path, { status: "connected" });
  assert.deepEqual(await pushed(), ["OCEAN 07-10 0"]);
});
