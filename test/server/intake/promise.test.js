// Channels book, change and cancel at random, tell us late, twice or not at all, echo, blink and fail.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CODES, isLive, nightsIn, openMarket } from "../../support/market.js";
import { assertReconciled } from "../../support/reconcileAgain.js";
import { withScope } from "../../../standIns/scope.js";

const step = fc.record({
  // Its link says least, so it gets most turns.
  code: fc.constantFrom(...CODES, "booking", "booking"),
  act: fc.constantFrom(
    ...["book", "book", "book", "book", "change", "cancel", "repeat", "file"],
    ...[
      "fail",
      "blink",
      "read",
      "read",
      "phone",
      "hangUp",
      "split",
      "wait",
      "answer",
    ],
  ),
  pick: fc.nat(20),
  start: fc.nat(12),
  nights: fc.integer({ min: 1, max: 4 }),
  misbehaviour: fc.constantFrom("empty", "error", "login", "cutShort"),
  isMailed: fc.boolean(),
});

async function check(t, setting, steps) {
  const { desk, play, calmDown, guestsOf, staysOf } = await openMarket(
    t,
    setting,
  );
  for (const [index, each] of steps.entries()) {
    await play(each);
    if (index % 8 === 7) await assertReconciled(desk);
  }
  await calmDown();
  await assertReconciled(desk);

  for (const code of CODES) {
    const [ours, theirs] = [await staysOf(code), guestsOf(code)];
    assert.deepEqual(nightsIn(ours), nightsIn(theirs), code);
    for (const { id, checkIn, checkOut, isMailed } of theirs) {
      if (code === "booking" && !isMailed) continue;
      const found = ours.filter((it) => it.externalId === id);
      assert.deepEqual(
        found.map((it) => [it.checkIn, it.checkOut]),
        [[checkIn, checkOut]],
      );
    }
  }
  const unflagged = nightsIn(
    (await desk.stays()).filter((it) => isLive(it) && !it.overbooked),
  );
  assert.ok(
    unflagged.every((night, i) => night !== unflagged[i + setting.units]),
  );
  assert.deepEqual(
    (await desk.asked()).filter((kind) => kind !== "overbooked"),
    [],
  );
}

test("whatever channels do, no booking is lost, doubled or wrongly cancelled", () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ units: fc.constantFrom(1, 2), echoes: fc.boolean() }),
      fc.array(step, { minLength: 1, maxLength: 80, size: "max" }),
      (setting, steps) => withScope((t) => check(t, setting, steps)),
    ),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 16),
    },
  ));
