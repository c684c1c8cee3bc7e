import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, nightsOf } from "../../../rules/dates.js";
import { freezeClock, openDesk } from "../../../standIns/desk.js";
import { addChannel, sell } from "../../support/sales.js";

async function deskWithRoom(t, details) {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom(details);
  const channel = await addChannel(desk, "airbnb", 15);
  const statistics = (period, date = "2027-07-15") =>
    desk.get(`/statistics?period=${period}&date=${date}`);
  return { desk, room, channel, statistics };
}

const column = (rows, field) => rows.map((row) => row[field]);

test("a stay's amount is spread over its nights, across months and years", async (t) => {
  const { desk, room, statistics } = await deskWithRoom(t);
  await desk.book(room, "2027-12-30", "2028-01-02", { amount: 100000 });

  const days = await statistics("day", "2027-12-05");
  assert.equal(days.buckets.length, 31);
  assert.deepEqual(
    column(days.buckets.slice(-3), "revenue"),
    [0, 33334, 33333],
  );
  const months = await statistics("month");
  assert.equal(months.buckets.length, 12);
  assert.deepEqual(
    [months.buckets[11].revenue, months.buckets[11].occupancy],
    [66667, 6.5],
  );
  const years = await statistics("year");
  assert.deepEqual(column(years.buckets, "key"), ["2027", "2028"]);
  assert.deepEqual(column(years.buckets, "revenue"), [66667, 33333]);
  assert.deepEqual(column(years.buckets, "nightsOnSale"), [365, 366]);
  assert.equal(years.total.bookings, 1);
});

test("three equal channels share exactly 100.0, by nights while no amount is known", async (t) => {
  const { desk, room, channel, statistics } = await deskWithRoom(t, {
    units: 9,
  });
  const channels = [
    channel,
    await addChannel(desk, "agoda", 12),
    await addChannel(desk, "booking", 15),
  ];
  for (const [amount, shareBy] of [
    [null, "nights"],
    [90000, "revenue"],
  ]) {
    for (const seller of channels) {
      await sell(desk, seller, room, "2027-07-10", "2027-07-11", { amount });
    }
    const figures = await statistics("month");
    assert.deepEqual(column(figures.channels, "share"), [33.4, 33.3, 33.3]);
    assert.deepEqual(
      [figures.shareBy, figures.total.unknownAmounts],
      [shareBy, 3],
    );
  }
});

test("closed nights are not on sale", async (t) => {
  const { desk, room, statistics } = await deskWithRoom(t, { units: 4 });
  await desk.post("/closures", {
    roomId: room.id,
    from: "2027-07-01",
    to: "2027-07-02",
  });
  await desk.post("/closures", {
    roomId: room.id,
    from: "2027-07-02",
    to: "2027-07-03",
    units: 2,
  });
  await desk.book(room, "2027-07-02", "2027-07-04");
  const days = (await statistics("day")).buckets.slice(0, 4);
  assert.deepEqual(column(days, "nightsOnSale"), [0, 2, 4, 4]);
  assert.deepEqual(column(days, "occupancy"), [0, 50, 25, 0]);
});

test("every tab agrees with counting night by night", async (t) => {
  const { desk, room, channel, statistics } = await deskWithRoom(t, {
    units: 50,
  });
  const anyStay = fc.record({
    start: fc.nat(800),
    length: fc.oneof(
      fc.integer({ min: 1, max: 6 }),
      fc.integer({ min: 1, max: 366 }),
    ),
    amount: fc.option(fc.nat(9_000_000)),
    status: fc.constantFrom(
      "confirmed",
      "checked_in",
      "checked_out",
      "cancelled",
      "no_show",
    ),
  });
  const nights = [];
  const stays = fc.sample(anyStay, { seed: 6, numRuns: 150 });
  for (const [id, { start, length, amount, status }] of stays.entries()) {
    const checkIn = addDays("2026-06-01", start);
    const checkOut = addDays(checkIn, length);
    await sell(desk, channel, room, checkIn, checkOut, { amount, status });
    if (["cancelled", "no_show"].includes(status)) continue;
    for (const [at, date] of nightsOf(checkIn, checkOut).entries()) {
      nights.push({
        id,
        date,
        revenue: Math.ceil(((amount ?? 0) - at) / length),
      });
    }
  }
  const counted = (prefix) => {
    const sold = nights.filter(({ date }) => date.startsWith(prefix));
    const revenue = sold.reduce((sum, night) => sum + night.revenue, 0);
    return [sold.length, revenue, new Set(column(sold, "id")).size];
  };
  for (const [period, prefix] of [
    ["day", "2027-07"],
    ["month", "2027"],
    ["year", ""],
  ]) {
    const { buckets, channels } = await statistics(period);
    for (const { key, nights: sold, revenue } of buckets) {
      assert.deepEqual([sold, revenue], counted(key).slice(0, 2), key);
    }
    const [{ nights: sold, revenue, bookings }] = channels;
    assert.deepEqual([sold, revenue, bookings], counted(prefix));
  }
});

test("a period without stays has empty buckets and no channels", async (t) => {
  const { statistics } = await deskWithRoom(t);
  for (const [period, length] of [
    ["day", 31],
    ["month", 12],
    ["year", 1],
  ]) {
    const { buckets, channels, total } = await statistics(period, "2099-12-31");
    assert.deepEqual(
      [buckets.length, channels, total.occupancy],
      [length, [], 0],
    );
  }
});
