import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import fc from "fast-check";
import {
  firstFullNight,
  freeByNight,
  holdOf,
  holdsNights,
  holdsOf,
  overbookedIds,
} from "../../rules/availability.js";
import { addDays, isDate, nightsOf } from "../../rules/dates.js";
import { splitEvenly, toMinorUnits } from "../../rules/money.js";

const SEEDED = { seed: 2027, numRuns: 300 };
const day = (n) => addDays("2027-02-20", n);

const stay = fc
  .record({
    id: fc.uuid(),
    start: fc.nat(15),
    nights: fc.integer({ min: 1, max: 6 }),
    status: fc.constantFrom("confirmed", "no_show", "cancelled"),
  })
  .map(({ start, nights, ...rest }) => ({
    ...rest,
    checkIn: day(start),
    checkOut: day(start + nights),
  }));
const units = fc.integer({ min: 1, max: 3 });

const countOn = (stays, night) =>
  stays.filter(
    (it) =>
      it.status !== "cancelled" && it.checkIn <= night && night < it.checkOut,
  ).length;

test("the first full night is the one that plain counting finds", () => {
  fc.assert(
    fc.property(
      units,
      fc.array(stay),
      stay,
      (count, stays, { checkIn, checkOut }) => {
        const counted = nightsOf(checkIn, checkOut).find(
          (night) => countOn(stays, night) >= count,
        );
        const wanted = { from: checkIn, to: checkOut, units: 1 };
        assert.equal(
          firstFullNight(
            freeByNight(count, holdsOf(stays), checkIn, checkOut),
            wanted,
          ),
          counted ?? null,
        );
      },
    ),
    SEEDED,
  );
});

test("without the flagged stays no night is over, and none is flagged without a clash", () => {
  fc.assert(
    fc.property(
      units,
      fc.uniqueArray(stay, { selector: (it) => it.id }),
      (count, stays) => {
        const legs = stays
          .filter(holdsNights)
          .map((it) => ({ ...holdOf(it), id: it.id }));
        const flagged = overbookedIds(count, legs, [], day(0), day(30));
        const rest = stays.filter(({ id }) => !flagged.has(id));
        assert.ok(
          nightsOf(day(0), day(30)).every(
            (night) => countOn(rest, night) <= count,
          ),
        );
        for (const it of stays.filter(({ id }) => flagged.has(id))) {
          assert.ok(
            nightsOf(it.checkIn, it.checkOut).some(
              (night) => countOn(stays, night) > count,
            ),
          );
        }
      },
    ),
    SEEDED,
  );
});

test("dates are the same in every zone that the process may run in", () => {
  const dates = new URL("../../rules/dates.js", import.meta.url);
  const program = `import * as d from "${dates}";
    console.log([d.addDays("2027-05-07", 2), d.nightsBetween("2027-03-28", "2027-03-29"),
      d.nightsOf("2027-03-13", "2027-03-16"), d.weekdayOf("2027-05-09"),
      d.dateIn("Asia/Seoul", "2027-05-09T08:30:00+09:00")].join(" "))`;
  for (const TZ of ["Asia/Seoul", "America/Los_Angeles", "Europe/Berlin"]) {
    const printed = execFileSync(
      process.execPath,
      ["--input-type=module", "-e", program],
      { env: { TZ } },
    );
    assert.equal(
      String(printed).trim(),
      "2027-05-09 1 2027-03-13,2027-03-14,2027-03-15 0 2027-05-09",
    );
  }
});

test("only real days are dates", () => {
  const texts = [
    "2028-02-29",
    "2027-02-29",
    "2027-13-01",
    "2027-7-1",
    undefined,
  ];
  assert.deepEqual(texts.map(isDate), [true, false, false, false, false]);
});

test("decimals become the currency's smallest unit exactly", () => {
  assert.equal(toMinorUnits("150000.00", "KRW"), 150000);
  assert.equal(toMinorUnits("1.005", "USD"), 101);
  assert.equal(toMinorUnits("1e5", "KRW"), null);
  assert.deepEqual(splitEvenly(100, 3), [34, 33, 33]);
});
