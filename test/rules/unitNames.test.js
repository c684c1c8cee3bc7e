import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shareANight } from "../../rules/availability.js";
import { addDays, nightsOf } from "../../rules/dates.js";
import { arrangeUnits } from "../../rules/unitNames.js";

const NAMES = ["A", "B", "C", "D"];
const day = (n) => addDays("2027-07-01", n);

const wish = fc.record({
  start: fc.nat(12),
  nights: fc.integer({ min: 1, max: 6 }),
  units: fc.constantFrom(1, 1, 2),
});

test("stays that fit by count and that nobody pinned all get units, in whatever order they come", () => {
  fc.assert(
    fc.property(fc.array(wish, { maxLength: 60, size: "max" }), (wishes) => {
      let legs = [];
      for (const [claim, { start, nights, units }] of wishes.entries()) {
        const leg = { from: day(start), to: day(start + nights), units, claim };
        const takenOn = (night) =>
          legs.reduce(
            (sum, it) => sum + (it.from <= night && night < it.to) * it.units,
            0,
          );
        if (
          nightsOf(leg.from, leg.to).some(
            (it) => takenOn(it) + units > NAMES.length,
          )
        )
          continue;
        legs.push({
          ...leg,
          unitNames: [],
          likedNames: [],
          isFixed: false,
          isOver: false,
          isInView: true,
        });
        const arranged = arrangeUnits(NAMES, legs);
        legs = legs.map((it) => ({ ...it, ...arranged.get(it) }));
        for (const it of legs) {
          const others = legs.filter(
            (other) => other !== it && shareANight(other, it),
          );
          assert.equal(new Set(it.unitNames).size, it.units);
          assert.ok(
            others.every((other) =>
              other.unitNames.every((name) => !it.unitNames.includes(name)),
            ),
          );
        }
      }
    }),
    { seed: 2027, numRuns: 200 },
  );
});
