import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../rules/dates.js";
import { DISCOUNT_DEFAULTS } from "../../rules/discounts.js";
import { priceStay } from "../../rules/pricing.js";
import { settle, sumOf } from "../../rules/settlement.js";
import { sharesOf } from "../../rules/statistics.js";

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 6, numRuns: 300 });

const amount = fc.integer({ min: 0, max: 2_000_000_000 });
const discount = (more) => ({
  ...DISCOUNT_DEFAULTS,
  id: "d",
  kind: "permanent",
  valueType: "percent",
  value: 10,
  ...more,
});

// Friday and Saturday night, nine days ahead.
const price = (discounts, more) =>
  priceStay({
    room: { id: "ocean", basePrice: 150000 },
    checkIn: "2027-07-09",
    checkOut: "2027-07-11",
    today: "2027-06-30",
    discounts,
    ...more,
  });

test("each condition of a discount holds up to its edge, and not past it", () => {
  const period = (startDate, endDate) => ({
    kind: "period",
    startDate,
    endDate,
  });
  for (const [meets, misses] of [
    [period("2027-07-09", "2027-07-10"), period("2027-07-09", "2027-07-09")],
    [period("2027-07-09", "2027-08-01"), period("2027-07-10", "2027-08-01")],
    [{ minNights: 2 }, { minNights: 3 }],
    [{ weekdays: [5, 6] }, { weekdays: [0, 5] }],
    [{ daysBeforeMin: 9 }, { daysBeforeMin: 10 }],
    [{ roomIds: ["ocean"] }, { roomIds: ["garden"] }],
    [{ active: true }, { active: false }],
  ]) {
    assert.equal(price([discount(meets)]).amount, 270000);
    assert.equal(price([discount(misses)]).amount, 300000);
  }
});

test("a fixed discount counts once a stay, and a channel gets only its own", () => {
  const fixed = discount({
    valueType: "fixed",
    value: 20000,
    channelIds: ["a"],
  });
  assert.equal(price([fixed]).amount, 280000);
  assert.equal(price([fixed], { channelId: "a" }).amount, 280000);
  assert.equal(price([fixed], { channelId: "b" }).amount, 300000);
});

test("a price is never negative, and takes off the largest single saving", () => {
  const anyDiscount = fc
    .oneof(
      fc.record({ value: fc.integer({ min: 1, max: 90 }) }),
      fc.record({ valueType: fc.constant("fixed"), value: amount }),
    )
    .map(discount);
  const nights = fc.integer({ min: 1, max: 30 });
  holds(
    fc.array(anyDiscount),
    amount,
    nights,
    (discounts, basePrice, count) => {
      const stay = {
        room: { basePrice },
        checkOut: addDays("2027-07-09", count),
      };
      const priced = price(discounts, stay);
      const alone = discounts.map((one) => price([one], stay).amount);
      assert.ok(Number.isInteger(priced.amount) && priced.amount >= 0);
      assert.equal(priced.amount, Math.min(basePrice * count, ...alone));
    },
  );
});

const stayOn = (channelId, commissionPct, sum, more) => ({
  channelId,
  commissionPct,
  amount: sum,
  ...more,
});
const figures = ({ gross, commission, net }) => [gross, commission, net];

test("each line bears its own rate, whichever comes first", () => {
  const stays = [stayOn("a", 15, 400000), stayOn(null, null, 100000)];
  for (const order of [stays, [...stays].reverse()]) {
    assert.deepEqual(figures(settle(order).total), [500000, 60000, 440000]);
  }
});

test("commission is rounded half up, in integers, once for a line", () => {
  assert.equal(settle([stayOn("a", 9.7, 10500)]).total.commission, 1019);
  const three = Array(3).fill(stayOn("a", 15, 10003));
  assert.equal(settle(three).total.commission, 4501);
});

test("net plus commission is gross, on every line and in the total", () => {
  const rates = [0, 3.3, 9.7, 15, 100];
  const anyStay = fc
    .tuple(fc.nat(rates.length - 1), fc.option(amount), fc.boolean())
    .map(([at, sum, amountIsNet]) =>
      stayOn(at, rates[at], sum, { amountIsNet }),
    );
  holds(fc.array(anyStay), (stays) => {
    const { lines, total } = settle(stays);
    for (const line of [...lines, total]) {
      assert.equal(line.net + line.commission, line.gross);
      assert.ok(line.net >= 0 && line.commission >= 0);
    }
    assert.equal(total.gross, sumOf(stays, "amount"));
    assert.equal(total.bookings, stays.length);
  });
});

test("shares sum to 100.0, each within a tenth of the truth", () => {
  assert.deepEqual(sharesOf([1, 1, 1]), [33.4, 33.3, 33.3]);
  assert.deepEqual(sharesOf([]), []);
  const weights = fc.array(amount, { maxLength: 80, size: "max" });
  holds(weights, (parts) => {
    const whole = parts.reduce((sum, part) => sum + part, 0);
    fc.pre(whole > 0);
    const shares = sharesOf(parts);
    const tenths = shares.reduce((sum, it) => sum + Math.round(it * 10), 0);
    assert.equal(tenths, 1000);
    for (const [at, share] of shares.entries()) {
      assert.ok(Math.abs(share - (100 * parts[at]) / whole) < 0.1);
    }
  });
});
