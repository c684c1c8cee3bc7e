import assert from "node:assert/strict";
import { test } from "node:test";
import { moneyUndone } from "../../src/lib/money/payments.js";
import {
  editWrite,
  undoWrite,
  withWrites,
} from "../../src/lib/offline/overlay.js";
import { openDesk } from "../../standIns/desk.js";

const UNDO = null;
const CHECK_IN = {
  status: "checked_in",
  paidAmount: 200000,
  paymentMethod: "card",
};
const BEFORE_CHECK_IN = { paidAmount: 100000, paymentMethod: "cash" };

const CASES = [
  ["a payment with the check-in", [CHECK_IN], BEFORE_CHECK_IN],
  ["a memo after it", [CHECK_IN, { memo: "Cot" }], BEFORE_CHECK_IN],
  ["a payment after it", [CHECK_IN, { paidAmount: 300000 }], null],
  ["a check-out after it", [CHECK_IN, { status: "checked_out" }], null],
  [
    "a check-out that was undone",
    [CHECK_IN, { status: "checked_out" }, UNDO],
    BEFORE_CHECK_IN,
  ],
  [
    "a paid check-out that was undone",
    [CHECK_IN, { status: "checked_out", paidAmount: 300000 }, UNDO],
    null,
  ],
  [
    "a refund with the cancellation",
    [{ status: "cancelled", refundedAmount: 40000 }],
    { refundedAmount: 0 },
  ],
  ["nothing refunded", [{ status: "cancelled", refundedAmount: 0 }], null],
];

for (const [name, steps, expected] of CASES) {
  test(`an undo takes back the same money whether or not its writes were sent: ${name}`, async (t) => {
    const owner = await openDesk(t);
    const booked = await owner.book(
      await owner.addRoom(),
      "2031-07-10",
      "2031-07-12",
      { paidAmount: 100000 },
    );
    const path = `/reservations/${booked.id}`;
    const waiting = [];
    let [shown, saved] = [booked, booked];
    for (const [id, edits] of steps.entries()) {
      waiting.push({
        ...(edits ? editWrite(shown, edits) : undoWrite(shown)),
        id,
      });
      [shown] = withWrites([booked], waiting);
      saved = edits
        ? await owner.edit(saved, edits)
        : await owner.post(`${path}/undo`, { version: saved.version });
    }

    assert.deepEqual(moneyUndone(shown, waiting, booked), expected);
    assert.deepEqual(moneyUndone(saved, [], await owner.get(path)), expected);
    assert.equal(moneyUndone(saved, [], booked), undefined);
  });
}
