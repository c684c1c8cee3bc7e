import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, timestamp } from "../../rules/dates.js";
import { justAdded, listRows } from "../../src/lib/desk/listRows.js";
import {
  filterFromParams,
  filterStays,
  queryOf,
} from "../../src/lib/desk/stayFilter.js";
import { callLink } from "../../src/lib/desk/stayWords.js";
import { boundedCacheText } from "../../src/lib/offline/boundedCache.js";
import {
  covers,
  fetchSnapshot,
  newestOf,
} from "../../src/lib/offline/snapshot.js";
import { openDesk } from "../support/desk.js";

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

test("each tile finds its own stays", () => {
  const stay = (id, start, end, status, more) => ({
    id,
    checkIn: day(start),
    checkOut: day(end),
    status,
    ...more,
  });
  const stays = [
    stay("comes", 0, 1, "confirmed"),
    stay("calledOff", 0, 1, "cancelled"),
    stay("leaves", -2, 0, "checked_in"),
    stay("neverCame", -1, 0, "no_show"),
    stay("overstays", -5, -1, "checked_in"),
    stay("clashes", 90, 92, "confirmed", { overbooked: true }),
  ];
  const found = (tile) => idsOf(filterStays(stays, { tile }, TODAY));
  assert.deepEqual(found("arrivals"), ["comes"]);
  assert.deepEqual(found("departures"), ["leaves"]);
  assert.deepEqual(found("inHouse"), ["overstays", "leaves"]);
  assert.deepEqual(found("attention"), ["clashes"]);
});

test("a link's unusable parameters are left out", () => {
  const filter = filterFromParams({
    from: "2031-02-30",
    to: TODAY,
    status: "paid",
    tile: "constructor",
  });
  assert.deepEqual(Object.values(filter).filter(Boolean), [TODAY]);
});

test("what just came in leads the list once, then today's arrivals", () => {
  const old = timestamp(-2 * 60 * 60 * 1000);
  const stays = [
    { id: "staying", checkIn: day(-1), createdAt: old },
    { id: "arriving", checkIn: TODAY, createdAt: old },
    { id: "unsent", checkIn: day(2) },
    { id: "later", checkIn: day(2), createdAt: old },
    { id: "new", checkIn: day(200), createdAt: timestamp() },
  ];
  const rows = listRows(stays, { day: TODAY, pinned: justAdded(stays) });
  assert.deepEqual(
    rows.map(({ key }) => key),
    [
      "justAdded",
      "unsent",
      "new",
      TODAY,
      "arriving",
      "earlier",
      "staying",
      day(2),
      "later",
    ],
  );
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

test("a full cache keeps the essentials, then what is newest", () => {
  const query = (name, dataUpdatedAt) => ({
    queryKey: [name],
    state: { data: "x".repeat(1000), dataUpdatedAt, status: "error" },
  });
  const queries = [query("older", 2), query("newer", 3), query("rooms", 1)];
  const saved = { buster: "1", timestamp: 4, clientState: { queries } };
  const text = boundedCacheText(
    saved,
    ({ queryKey }) => queryKey[0] === "rooms",
    2500,
  );
  assert.deepEqual(
    JSON.parse(text).clientState.queries.map(({ queryKey, state }) => [
      queryKey[0],
      state.status,
    ]),
    [
      ["rooms", "success"],
      ["newer", "success"],
    ],
  );
});
