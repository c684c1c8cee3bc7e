import assert from "node:assert/strict";
import { test } from "node:test";
import * as gazetted from "@hyunbinseo/holidays-kr/all";
import { sum, sumBy } from "es-toolkit";
import fc from "fast-check";
import { addDays, nightsOf } from "../../rules/dates.js";
import { holidayOn, holidaysByLaw } from "../../rules/holidays.js";
import { splitInProportion } from "../../rules/money.js";
import { nightPrice } from "../../rules/nightPrices.js";
import { priceEdit, priceStay } from "../../rules/pricing.js";

const SEEDED = { seed: 2027, numRuns: 300 };
const today = "2027-07-01";
const day = (n) => addDays("2027-07-10", n);

test("the law's rules give the gazetted holidays, but for an election", () => {
  const dates = (holidays) => Object.keys(holidays).sort();
  assert.deepEqual(dates(holidaysByLaw(2027)), dates(gazetted.y2027));
  assert.deepEqual(
    dates(holidaysByLaw(2026)),
    dates(gazetted.y2026).filter((date) => date !== "2026-06-03"),
  );
});

test("a year that is not gazetted yet has its lunar and made-up holidays", () => {
  const holidays = holidaysByLaw(2028);
  assert.deepEqual(holidays["2028-01-27"], ["설날"]);
  assert.deepEqual(holidays["2028-10-03"], ["추석", "개천절"]);
  assert.deepEqual(holidays["2028-10-05"], ["대체공휴일"]);
  assert.equal(holidayOn("2099-12-25"), "기독탄신일");
  assert.equal(holidayOn("2027-07-20"), undefined);
});

test("a season comes first, and a holiday's eve costs as a Saturday", () => {
  const peak = { name: "Peak", from: "2027-07-24", to: "2027-08-15" };
  const room = {
    ...{ basePrice: 100, fridayPrice: 120, saturdayPrice: 150 },
    seasons: [
      { ...peak, basePrice: 200, saturdayPrice: 250 },
      { name: "Fair", from: "2027-08-03", to: "2027-08-04", basePrice: 300 },
      { name: "Flat", from: "2027-12-20", to: "2027-12-31", basePrice: 170 },
    ],
  };
  const prices = {
    "2027-07-08": 100,
    "2027-07-09": 120,
    "2027-07-10": 150,
    "2027-07-11": 100,
    // Constitution Day is a Saturday, and is made up for on the Monday.
    "2027-07-16": 150,
    "2027-07-18": 150,
    "2027-07-19": 100,
    "2027-07-23": 120,
    "2027-07-24": 250,
    "2027-07-30": 200,
    "2027-08-04": 300,
    "2027-08-15": 250,
    "2027-08-16": 100,
    "2027-12-25": 170,
  };
  for (const [night, price] of Object.entries(prices)) {
    assert.equal(nightPrice(room, night).price, price, night);
  }
  const fridaysOnly = { basePrice: 100, fridayPrice: 120 };
  assert.equal(nightPrice(fridaysOnly, "2027-07-16").price, 120);
});

test("an amount split in proportion adds up, and gives back weights that are its parts", () => {
  const weights = fc.array(fc.nat(1e9), { minLength: 1, maxLength: 30 });
  const amount = fc.integer({ min: 0, max: 1e12 });
  fc.assert(
    fc.property(amount, weights, (whole, shares) => {
      assert.equal(sum(splitInProportion(whole, shares)), whole);
      assert.deepEqual(splitInProportion(sum(shares), shares), shares);
    }),
    SEEDED,
  );
});

const price = fc.integer({ min: 10_000, max: 500_000 });
const anyRoom = fc.record({
  id: fc.constant("room"),
  basePrice: price,
  fridayPrice: fc.option(price),
  saturdayPrice: fc.option(price),
  baseGuests: fc.integer({ min: 1, max: 3 }),
  extraGuestPrice: fc.option(price),
});
const anyDiscounts = fc.array(
  fc
    .record({
      valueType: fc.constantFrom("percent", "fixed"),
      value: fc.integer({ min: 1, max: 90 }),
      minNights: fc.integer({ min: 1, max: 4 }),
    })
    .map((it) => ({
      ...it,
      ...{ id: "discount", kind: "permanent", active: true, roomIds: [] },
    })),
  { maxLength: 2 },
);
const anyDates = fc
  .tuple(fc.nat(8), fc.integer({ min: 1, max: 8 }))
  .map(([start, nights]) => ({
    checkIn: day(start),
    checkOut: day(start + nights),
  }));
const anyParty = fc.record({
  units: fc.integer({ min: 1, max: 3 }),
  adults: fc.integer({ min: 1, max: 8 }),
});

test("whatever prices and discounts become, a kept night costs what was agreed", () => {
  const terms = fc.record({ room: anyRoom, discounts: anyDiscounts });
  const edits = fc.array(fc.tuple(terms, anyDates), { maxLength: 3 });
  const byNight = ({ checkIn, checkOut, agreedNights }) =>
    new Map(
      nightsOf(checkIn, checkOut).map((it, at) => [it, sum(agreedNights[at])]),
    );
  fc.assert(
    fc.property(terms, anyDates, anyParty, edits, (then, dates, party, all) => {
      const booked = { ...dates, ...party, roomId: "room" };
      let stay = { ...booked, ...priceStay({ ...booked, ...then, today }) };
      for (const [{ room, discounts }, edit] of all) {
        const agreed = byNight(stay);
        const priced = priceEdit({
          stay,
          edit,
          rooms: [room],
          discounts,
          today,
        });
        stay = { ...stay, ...edit, ...priced };
        assert.equal(sum(stay.agreedNights.flat()), stay.amount);
        assert.equal(
          sumBy(stay.lines, (line) => line.amount) - stay.saving,
          stay.amount,
        );
        for (const [night, cost] of byNight(stay)) {
          assert.equal(cost, agreed.get(night) ?? cost);
        }
      }
    }),
    SEEDED,
  );
});

test("with no discount and no new price, an edit costs what booking anew would", () => {
  const wanted = fc.tuple(anyDates, anyParty);
  fc.assert(
    fc.property(anyRoom, wanted, wanted, (room, first, second) => {
      const terms = { room, rooms: [room], discounts: [], today };
      const booked = Object.assign({ roomId: "room" }, ...first);
      const stay = { ...booked, ...priceStay({ ...booked, ...terms }) };
      const edit = Object.assign({}, ...second);
      assert.equal(
        priceEdit({ stay, edit, ...terms }).amount,
        priceStay({ ...edit, ...terms }).amount,
      );
    }),
    SEEDED,
  );
});
