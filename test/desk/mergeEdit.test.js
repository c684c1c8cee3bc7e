import assert from "node:assert/strict";
import { test } from "node:test";
import { isEqual, pick } from "es-toolkit";
import fc from "fast-check";
import {
  editBetween,
  isUndecided,
  mergeEdit,
} from "../../src/lib/clashes/mergeEdit.js";
import {
  editInputOf,
  formValuesOf,
} from "../../src/lib/reservationForm/stayForm.js";

const STAY = {
  source: "phone",
  status: "confirmed",
  roomId: "dorm",
  units: 1,
  unitNames: ["A"],
  checkIn: "2031-07-10",
  checkOut: "2031-07-13",
  guestName: "한지우",
  guestPhone: null,
  adults: 2,
  children: 0,
  amount: 300000,
  paidAmount: 0,
  paymentMethod: "cash",
  memo: "",
  lockedFields: [],
};

const typedOver = (values, typed) => ({
  ...values,
  ...typed,
  ...("amount" in typed && { amountIsTyped: true }),
});

function merged(mine, theirs, seen = STAY) {
  const values = typedOver(formValuesOf(seen), mine);
  const current = { ...seen, ...theirs };
  const result = mergeEdit(seen, editBetween(seen, values), current);
  return { ...result, current, sent: editInputOf(result.values, current) };
}

const partsOf = ({ clashes }) => clashes.map(({ part }) => part);

test("only the operator's own changes are sent, and every other change is told", () => {
  const theirs = {
    guestName: "한지유",
    guestPhone: "010-4402-9917",
    adults: 3,
    paidAmount: 100000,
    paymentMethod: "card",
    payBy: "2031-07-05",
    status: "checked_in",
    refundedAmount: 10000,
  };
  const { sent, changes, clashes } = merged({ memo: "Cot" }, theirs);
  assert.deepEqual([sent, clashes], [{ memo: "Cot" }, []]);
  assert.deepEqual(Object.keys(changes).sort(), Object.keys(theirs).sort());
});

test("one's check-in and the other's check-out are two pairs to pick from", () => {
  const { clashes, values } = merged(
    { checkIn: "2031-07-09" },
    { checkOut: "2031-07-14" },
  );
  const mine = { checkIn: "2031-07-09", checkOut: "2031-07-13" };
  const theirs = { checkIn: "2031-07-10", checkOut: "2031-07-14" };
  assert.deepEqual(clashes, [{ part: "dates", sides: { mine, theirs } }]);
  assert.equal(isUndecided(clashes[0], values), true);
  for (const decided of [
    { picks: { dates: "mine" } },
    { checkIn: "2031-07-08" },
  ]) {
    assert.equal(isUndecided(clashes[0], { ...values, ...decided }), false);
  }
});

test("a room goes with its count, names and moves, but not with a name that the server gave", () => {
  const moves = [{ from: "2031-07-11", roomId: "twin", units: 1 }];
  assert.deepEqual(partsOf(merged({ units: 2 }, { roomId: "twin" })), [
    "place",
  ]);
  assert.deepEqual(partsOf(merged({ roomId: "annex" }, { moves })), ["place"]);
  assert.deepEqual(partsOf(merged({ units: 2 }, { unitNames: ["B"] })), []);
  assert.deepEqual(partsOf(merged({ memo: "Cot" }, { moves })), []);
});

test("an amount clashes only if it was typed, and two payments may both stand", () => {
  const values = { ...formValuesOf(STAY), amount: 400000 };
  assert.deepEqual(editBetween(STAY, values), {});
  assert.deepEqual(partsOf(merged({ amount: 250000 }, { amount: 280000 })), [
    "amount",
  ]);
  const [{ sides }] = merged(
    { paidAmount: 50000 },
    { paidAmount: 100000, paymentMethod: "transfer" },
  ).clashes;
  assert.deepEqual(sides.both, { paidAmount: 150000, paymentMethod: "cash" });
  const half = { paidAmount: 150000, paymentMethod: "cash" };
  assert.deepEqual(merged(half, half).clashes[0].sides, {
    once: half,
    both: { ...half, paidAmount: 300000 },
  });
});

test("two notes that were added to a memo may both stand", () => {
  const seen = { ...STAY, memo: "Cot" };
  const { clashes } = merged({ memo: "Cot Dog" }, { memo: "Cot, late" }, seen);
  assert.deepEqual(clashes[0].sides.both, { memo: "Cot, late\nDog" });
});

test("what a channel has set since is left out, and named", () => {
  const seen = { ...STAY, source: "channel", byHand: true };
  const { sent, locked } = merged(
    { guestName: "Jiwoo", memo: "Cot" },
    { byHand: undefined, lockedFields: ["guestName"] },
    seen,
  );
  assert.deepEqual(sent, { memo: "Cot" });
  assert.deepEqual(locked, [
    { part: "guestName", mine: { guestName: "Jiwoo" } },
  ]);
});

test("over any run of conflicts, each part ends as one side had it, and is lost only by a pick", () => {
  const PARTS = {
    dates: ["checkIn", "checkOut"],
    place: ["roomId", "units"],
    party: ["adults", "children"],
    payment: ["paidAmount", "paymentMethod"],
    memo: ["memo"],
    payBy: ["payBy"],
  };
  const change = fc.record(
    {
      checkIn: fc.constantFrom("2031-07-09", "2031-07-10", "2031-07-11"),
      checkOut: fc.constantFrom("2031-07-12", "2031-07-13", "2031-07-14"),
      roomId: fc.constantFrom("dorm", "twin", "annex"),
      units: fc.constantFrom(1, 2),
      adults: fc.constantFrom(1, 2, 3),
      children: fc.constantFrom(0, 1),
      paidAmount: fc.constantFrom(0, 50000, 100000),
      paymentMethod: fc.constantFrom("cash", "card"),
      memo: fc.constantFrom("", "Cot", "Dog"),
      payBy: fc.constantFrom(null, "2031-07-05"),
    },
    { requiredKeys: [] },
  );
  const round = fc.record({
    theirs: change,
    side: fc.constantFrom("mine", "theirs"),
  });
  const rounds = fc.array(round, { minLength: 1, maxLength: 4 });

  const property = fc.property(change, rounds, (typed, conflicts) => {
    let seen = STAY;
    let values = typedOver(formValuesOf(seen), typed);
    for (const { theirs, side } of conflicts) {
      const current = { ...seen, ...theirs };
      const result = mergeEdit(seen, editBetween(seen, values), current);
      const picked = result.clashes.map(
        ({ sides }) => sides[side] ?? sides.once,
      );
      const next = Object.assign({}, result.values, ...picked);
      const saved = { ...current, ...editInputOf(next, current) };

      for (const [part, fields] of Object.entries(PARTS)) {
        const [base, mine, now, ends] = [
          formValuesOf(seen),
          values,
          formValuesOf(current),
          formValuesOf(saved),
        ].map((it) => pick(it, fields));
        const isMine = !isEqual(mine, base);
        const isPaidTwice = now.paidAmount > base.paidAmount;
        const clashes =
          isMine && !isEqual(now, base) && (isPaidTwice || !isEqual(now, mine));
        assert.equal(partsOf(result).includes(part), clashes);
        const keepsMine = clashes ? side === "mine" : isMine;
        assert.deepEqual(ends, keepsMine ? mine : now);
      }
      [seen, values] = [current, next];
    }
  });
  fc.assert(property, { seed: 13, numRuns: 2000 });
});
