import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, HOUR_MS, timestamp } from "../../rules/dates.js";
import { listRows } from "../../src/lib/list/listRows.js";
import { memoMatcher } from "../../src/lib/list/memoMatch.js";
import {
  filterFromParams,
  filterStays,
  queryOf,
} from "../../src/lib/list/stayFilter.js";
import { callLink } from "../../src/lib/stay/stayWords.js";
import {
  covers,
  fetchSnapshot,
  newestOf,
} from "../../src/lib/offline/snapshot.js";
import { openDesk } from "../../standIns/desk.js";

const TODAY = "2031-05-09";
const day = (offset) => addDays(TODAY, offset);
const idsOf = (stays) => stays.map(({ id }) => id);
const queryText = (query) =>
  new URLSearchParams(JSON.parse(JSON.stringify(query)));

test("the device filters and sorts as the server does", async (t) => {
  const owner = await openDesk(t);
  const room = await owner.addRoom({ units: 30 });
  for (let n = 0; n < 24; n++) {
    const stay = await owner.book(
      room,
      day((n % 9) - 4),
      day((n % 9) - 3 + (n % 3)),
      {
        guestName: ["윤서아", "Ana López", "남궁 현"][n % 3],
        guestPhone: `+82 10-55${n % 4}0-8812`,
        ...[{ paymentMethod: "channel" }, { amount: 9000, paidAmount: 9000 }][
          n % 5
        ],
      },
    );
    if (n % 4 === 0) await owner.edit(stay, { status: "cancelled" });
  }
  const all = await owner.stays();
  const optional = (...values) => fc.constantFrom(undefined, ...values);
  const filters = fc.record({
    from: optional(day(-2), TODAY, day(3)),
    to: optional(TODAY, day(3)),
    channel: optional("direct", "elsewhere"),
    status: optional("confirmed", "cancelled"),
    unpaid: optional(true),
    q: optional(
      undefined,
      "서아".normalize("NFD"),
      "LÓPEZ",
      "0105520",
      "궁현",
      "%",
    ),
  });
  const property = fc.asyncProperty(filters, async (filter) => {
    const served = await owner.stays(queryText(queryOf(filter, TODAY)));
    assert.deepEqual(idsOf(filterStays(all, filter, TODAY)), idsOf(served));
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

const stay = (id, start, end, status = "confirmed", more) => ({
  id,
  checkIn: day(start),
  checkOut: day(end),
  status,
  createdAt: timestamp(-2 * HOUR_MS),
  ...more,
});

const keysOf = (stays, filter, saved) =>
  listRows(filterStays(stays, filter, TODAY), {
    filter,
    today: TODAY,
    saved,
  }).map(({ key }) => key);

test("each tile finds its own stays", () => {
  const stays = [
    stay("leftEarly", -1, 2, "checked_out", { leftOn: TODAY }),
    stay("leftAndFreed", -1, 3, "checked_out", {
      releasedFrom: TODAY,
    }),
    stay("leftYesterday", -3, 0, "checked_out", { leftOn: addDays(TODAY, -1) }),
    stay("comes", 0, 1, "confirmed"),
    stay("calledOff", 0, 1, "cancelled"),
    stay("leaves", -2, 0, "checked_in"),
    stay("neverCame", -1, 0, "no_show"),
    stay("overstays", -5, -1, "checked_in"),
    stay("clashes", 90, 92, "confirmed", { overbooked: true }),
  ];
  const found = (tile) => idsOf(filterStays(stays, { tile }, TODAY));
  assert.deepEqual(found("arrivals"), ["comes"]);
  assert.deepEqual(found("departures"), [
    "leaves",
    "leftAndFreed",
    "leftEarly",
  ]);
  assert.deepEqual(found("inHouse"), ["overstays", "leaves"]);
  assert.deepEqual(found("attention"), ["clashes"]);
});

test("a link's unusable parameters are left out", () => {
  const filter = filterFromParams({
    from: "2031-02-30",
    to: TODAY,
    status: "paid",
    tile: "constructor",
    unpaid: "false",
  });
  assert.deepEqual(Object.values(filter).filter(Boolean), [TODAY]);
});

test("today's guests come before whatever just came in, and after only the booking saved here", () => {
  const now = { createdAt: timestamp() };
  const stays = [
    stay("staying", -2, 1),
    stay("leaving", -1, 0),
    stay("arriving", 0, 1, "confirmed", now),
    stay("unsent", 2, 3, "confirmed", { createdAt: undefined }),
    stay("later", 2, 3),
    stay("synced", 200, 201, "confirmed", now),
  ];
  const todays = [TODAY, "arriving", "earlier", "leaving", "staying"];
  assert.deepEqual(keysOf(stays, {}), [
    ...todays,
    "justAdded",
    "unsent",
    "synced",
    day(2),
    "later",
  ]);
  assert.deepEqual(keysOf(stays, {}, stays[3]), [
    "justSaved",
    "unsent",
    ...todays,
    "justAdded",
    "synced",
    day(2),
    "later",
  ]);
});

test("a search ignores every filter, and leads with today", () => {
  const kim = { guestName: "Kim" };
  const stays = [
    stay("old", -400, -399, "checked_out", kim),
    stay("recent", -9, -8, "cancelled", kim),
    stay("now", 0, 1, "confirmed", kim),
    stay("soon", 3, 4, "confirmed", kim),
    stay("far", 90, 91, "confirmed", kim),
    stay("other", 0, 1, "confirmed", { guestName: "Lee" }),
  ];
  const filter = {
    q: "kim",
    from: day(1),
    to: day(1),
    channel: "another",
    status: "no_show",
    tile: "inHouse",
    unpaid: true,
  };
  assert.deepEqual(keysOf(stays, filter), [
    TODAY,
    "now",
    day(3),
    "soon",
    day(90),
    "far",
    "past",
    "recent",
    "old",
  ]);
});

test("Unpaid leads with what is due now, and leaves out what the guest does not owe", () => {
  const owing = (id, start, end, status, more) =>
    stay(id, start, end, status, {
      amount: 90000,
      paidAmount: 0,
      paymentMethod: "cash",
      ...more,
    });
  const stays = [
    owing("lastYear", -300, -299, "checked_out"),
    owing("lastWeek", -8, -7, "checked_out"),
    owing("arrives", 0, 2),
    owing("leaves", -1, 0, "checked_in", { paidAmount: 40000 }),
    owing("far", 60, 61),
    owing("soon", 4, 5, "confirmed", { payBy: TODAY }),
    owing("late", 30, 31, "confirmed", { payBy: day(-1) }),
    owing("paid", 0, 1, "confirmed", { paidAmount: 90000 }),
    owing("viaChannel", 0, 1, "confirmed", { paymentMethod: "channel" }),
    owing("calledOff", 0, 1, "cancelled"),
  ];
  assert.deepEqual(keysOf(stays, { unpaid: true }), [
    ...["overdue", "late", "here", "leaves", "arrives", "left", "lastWeek"],
    ...["coming", "soon", "far", "leftLongAgo", "lastYear"],
  ]);
});

test("a memo shows from just before what was found in it", () => {
  const memo =
    "부모님 칠순 기념 여행이라 조용한 방 원하심.\n저녁 7시 바비큐 예약";
  assert.equal(memoMatcher("칠순")(memo), memo.replace("\n", " "));
  assert.equal(memoMatcher("바비큐")(memo), "… 원하심. 저녁 7시 바비큐 예약");
  assert.equal(
    memoMatcher("조용한방")(memo),
    "… 기념 여행이라 조용한 방 원하심. 저녁 7시 바비큐 예약",
  );
  for (const query of ["조식", "", "%"])
    assert.equal(memoMatcher(query)(memo), undefined);
});

test("only a whole phone number is dialled", () => {
  assert.equal(callLink("+82 10-5520-8812"), "tel:+821055208812");
  for (const phone of ["010-****-8812", "****8812", "8812", null]) {
    assert.equal(callLink(phone), null);
  }
});

test("a snapshot that was cut short says where", async () => {
  let count = 0;
  const endless = async () => ({
    items: [{ id: ++count, checkIn: day(40) }],
    next: "more",
  });
  const snapshot = await fetchSnapshot(endless, TODAY);
  assert.ok(covers(snapshot, { from: TODAY, to: day(39) }));
  assert.ok(!covers(snapshot, { from: TODAY, to: day(40) }));
  assert.ok(!covers(snapshot, { from: TODAY }));
  assert.ok(!covers(snapshot, { from: day(-1), to: TODAY }));

  const whole = await fetchSnapshot(
    async () => ({ items: [], next: null }),
    TODAY,
  );
  assert.ok(covers(whole, { from: day(-30) }));
  assert.ok(!covers(whole, { q: "any date" }));
});

test("a late reply never replaces a newer record", () => {
  const first = { id: "a", version: 1, updatedAt: "2031-01-01T09:00" };
  const flagged = { ...first, updatedAt: "2031-01-01T10:00" };
  const edited = { ...first, version: 2 };
  assert.deepEqual(newestOf([flagged], [first]), [flagged]);
  assert.deepEqual(newestOf([edited], [flagged]), [edited]);
});
