import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../rules/dates.js";
import { boundedCacheText } from "../../src/lib/offline/boundedCache.js";
import { covers } from "../../src/lib/offline/snapshot.js";

const TODAY = "2031-07-10";
const day = (offset) => addDays(TODAY, offset);

const query = (name, data, dataUpdatedAt = 0) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt, status: "error" },
});

function store(queries, budget) {
  const text = boundedCacheText(
    { buster: "1", timestamp: 4, clientState: { queries } },
    {
      isEssential: ({ queryKey }) =>
        ["rooms", "snapshot"].includes(queryKey[0]),
      isSnapshot: ({ queryKey }) => queryKey[0] === "snapshot",
      today: TODAY,
      budget,
    },
  );
  const states = JSON.parse(text).clientState.queries.map(
    ({ queryKey, state }) => [queryKey[0], state],
  );
  return { bytes: Buffer.byteLength(text), kept: Object.fromEntries(states) };
}

const snapshotOf = (firstNights, memo) => ({
  items: firstNights.map((night, id) => ({
    id,
    checkIn: day(night),
    checkOut: day(night + 2),
    memo,
  })),
  from: day(-30),
  before: null,
});

test("a full cache keeps the essentials, then what is newest", () => {
  const data = "가".repeat(333);
  const { kept } = store(
    [query("older", data, 2), query("newer", data, 3), query("rooms", data, 1)],
    2500,
  );
  assert.deepEqual(Object.keys(kept), ["rooms", "newer"]);
  assert.equal(kept.rooms.status, "success");
});

test("Korean text stays within Android's 2 MiB, and the nearest stays are kept", () => {
  const nights = Array.from(
    { length: 1500 },
    (_, n) => Math.floor(n / 10) - 30,
  );
  const { bytes, kept } = store([
    query("snapshot", snapshotOf(nights, "가".repeat(900)), 2),
    query("rooms", "나".repeat(5000), 1),
  ]);
  assert.ok(bytes > 1_700_000 && bytes < 2 ** 21, String(bytes));
  assert.equal(kept.rooms.data.length, 5000);
  assert.ok(covers(kept.snapshot.data, { from: TODAY, to: day(60) }));
  assert.ok(!covers(kept.snapshot.data, { from: TODAY, to: day(70) }));
  assert.ok(!covers(kept.snapshot.data, { from: day(-1), to: TODAY }));
});

test("whatever is cut, the cache fits and holds every stay of the dates that it claims", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -30, max: 30 }), {
        maxLength: 60,
        size: "max",
      }),
      fc.string({ unit: "binary", maxLength: 60 }),
      fc.integer({ min: 300, max: 6000 }),
      (nights, memo, budget) => {
        const whole = snapshotOf(nights, memo);
        const { bytes, kept } = store([query("snapshot", whole)], budget);
        assert.ok(bytes <= budget);
        const cut = kept.snapshot.data;
        const ids = cut.items.map(({ id }) => id);
        for (const { id, checkIn, checkOut } of whole.items) {
          const isClaimed =
            checkOut >= cut.from &&
            (cut.before === null || checkIn < cut.before);
          assert.ok(!isClaimed || ids.includes(id));
        }
      },
    ),
  );
});
