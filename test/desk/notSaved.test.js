import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeEdit } from "../../src/lib/clashes/mergeEdit.js";
import { notSavedEntries } from "../../src/lib/offline/notSaved.js";
import {
  editWrite,
  moveWrite,
  undoWrite,
} from "../../src/lib/offline/overlay.js";
import {
  moneyFields,
  planSteps,
  countedOnce,
} from "../../src/lib/offline/redo.js";
import { freezeClock, openDesk } from "../../standIns/desk.js";
import { LATER, openApp } from "./queuedApp.js";

const TODAY = "2031-07-03";

const edit = (fields, preview) => (seen) => editWrite(seen, fields, preview);
const paidCheckIn = edit({
  status: "checked_in",
  paidAmount: 450000,
  paymentMethod: "card",
});

/** A stay of 450,000 with 100,000 paid. Its `writes` were made offline and refused, after `theirs` was saved elsewhere. */
async function refused(t, writes, theirs) {
  freezeClock(t, `${TODAY}T10:00:00+09:00`);
  const owner = await openDesk(t);
  const room = await owner.addRoom();
  const stay = await owner.book(room, "2031-07-02", "2031-07-05", {
    paidAmount: 100000,
  });
  const app = openApp(owner);
  for (const write of writes) {
    await app.submit(write(app.shown(stay.id, [stay])), LATER);
  }
  const current = await owner.edit(stay, theirs);
  await app.flush();
  const [entry] = notSavedEntries(app.getState().refused);

  async function take(steps, from = current) {
    let now = from;
    for (const { fields, money } of steps) {
      now = await owner.edit(now, { ...fields, ...moneyFields(money, now) });
    }
    return [now.status, now.paidAmount, now.refundedAmount ?? 0];
  }
  return { owner, entry, current, take, ...planSteps(entry, current, TODAY) };
}

test("a payment that came with a check-in goes on top of one recorded elsewhere", async (t) => {
  const { entry, left, take } = await refused(t, [paidCheckIn], {
    paidAmount: 150000,
  });
  assert.deepEqual([entry.fields, entry.edit], [{}, {}]);
  assert.deepEqual(await take(left), ["checked_in", 500000, 0]);
});

for (const [theirs, total] of [
  [300000, 450000],
  [450000, 450000],
  [500000, 500000],
]) {
  test(`the same money, recorded elsewhere up to ${theirs}, is counted once`, async (t) => {
    const { entry, current, left, take } = await refused(t, [paidCheckIn], {
      paidAmount: theirs,
    });
    const once = countedOnce(left, entry.seen, current);
    assert.deepEqual(await take(once), ["checked_in", total, 0]);
  });
}

for (const [status, problems] of [
  ["checked_in", []],
  ["cancelled", ["status_move"]],
]) {
  test(`the payment is kept when the stay is ${status} already`, async (t) => {
    const { left, barred, take } = await refused(t, [paidCheckIn], { status });
    assert.deepEqual(
      barred.map(({ problem }) => problem.code),
      problems,
    );
    assert.deepEqual(await take(left), [status, 450000, 0]);
  });
}

test("a refund goes with its cancellation, and is never more than was paid", async (t) => {
  const cancel = edit({ status: "cancelled", refundedAmount: 70000 });
  const { left, take } = await refused(t, [cancel], { refundedAmount: 50000 });
  assert.deepEqual(await take(left), ["cancelled", 100000, 100000]);
});

test("a refund that was taken back leaves nothing to record", async (t) => {
  const writes = [edit({ refundedAmount: 70000 }), edit({ refundedAmount: 0 })];
  const { entry } = await refused(t, writes, { memo: "Cot" });
  assert.deepEqual([entry.fields, entry.steps], [{}, []]);
});

test("an undo does not count on taking back money once more was recorded", () => {
  const stay = {
    id: "a",
    status: "checked_in",
    checkIn: TODAY,
    checkOut: "2031-07-04",
    paidAmount: 150000,
  };
  const write = undoWrite(stay);
  write.preview.paidAmount = 0;
  const [entry] = notSavedEntries([
    { ...write, refusal: { code: "changed_elsewhere" } },
  ]);
  const paidAfter = (paidAmount) =>
    planSteps(entry, { ...stay, paidAmount }, TODAY).left[0].preview.paidAmount;
  assert.deepEqual([150000, 170000].map(paidAfter), [0, undefined]);
});

test("an undone check-in takes its payment with it", async (t) => {
  const { entry } = await refused(t, [paidCheckIn, undoWrite], { memo: "Cot" });
  assert.deepEqual([entry.fields, entry.steps], [{}, []]);
});

test("a total typed after a check-in's payment does not count that twice", async (t) => {
  const writes = [paidCheckIn, edit({ paidAmount: 460000 })];
  const { owner, entry, current, left, take } = await refused(t, writes, {
    memo: "Cot",
  });
  const { values, clashes } = mergeEdit(entry.seen, entry.edit, current);
  assert.deepEqual([clashes, values.paymentMethod], [[], "card"]);
  const saved = await owner.edit(current, { paidAmount: values.paidAmount });
  assert.deepEqual(await take(left, saved), ["checked_in", 460000, 0]);
});

test("a refused check-out date comes with the check-in that it was entered beside", async (t) => {
  const writes = [edit({ checkOut: "2031-07-06" })];
  const { entry, current } = await refused(t, writes, {
    checkIn: "2031-07-01",
  });
  const [{ sides }] = mergeEdit(entry.seen, entry.edit, current).clashes;
  assert.deepEqual(sides, {
    mine: { checkIn: "2031-07-02", checkOut: "2031-07-06" },
    theirs: { checkIn: "2031-07-01", checkOut: "2031-07-05" },
  });
});

test("a price that the form only showed is not kept as typed", async (t) => {
  const quoted = edit(
    { checkOut: "2031-07-06", amount: 600000 },
    { amountIsTyped: false },
  );
  const { entry } = await refused(t, [quoted], { amount: 90000 });
  assert.equal("amount" in entry.edit, false);
});

test("a night added to a typed amount is still charged", async (t) => {
  const writes = [
    edit({ amount: 90000 }, { amountIsTyped: true }),
    edit({ checkOut: "2031-07-06" }, { amount: 240000, isEstimate: true }),
  ];
  const { entry } = await refused(t, writes, { memo: "Cot" });
  assert.equal(entry.edit.amount, 240000);
});

test("each step that the server is sure to refuse is barred, with that refusal", async (t) => {
  const move = (seen) =>
    moveWrite(seen, { roomId: seen.roomId, from: "2031-07-04" });
  const noShow = edit({ status: "no_show", release: true });
  const { entry, current } = await refused(t, [move, noShow], { memo: "Cot" });
  const codesOn = (change) =>
    planSteps(entry, { ...current, ...change }, TODAY).barred.map(
      ({ problem }) => problem.code,
    );

  assert.deepEqual(codesOn({}), []);
  assert.deepEqual(codesOn({ checkOut: "2031-07-04" }), ["move_outside_stay"]);
  assert.deepEqual(codesOn({ checkIn: TODAY }), [
    "no_show_too_early",
    "release_too_early",
  ]);
  assert.deepEqual(codesOn({ status: "cancelled" }), [
    "not_movable",
    "status_move",
    "release_too_early",
  ]);
});

test("an undo that the server has ruled out is not offered again", () => {
  const stay = {
    id: "a",
    status: "cancelled",
    checkIn: TODAY,
    checkOut: "2031-07-04",
  };
  const leftAfter = (code) => {
    const [entry] = notSavedEntries([
      { ...undoWrite(stay), refusal: { code } },
    ]);
    return planSteps(entry, stay, TODAY).left.length;
  };
  const codes = [
    "nothing_to_undo",
    "cancelled_on_channel",
    "room_removed",
    "room_full",
  ];
  assert.deepEqual(codes.map(leftAfter), [0, 0, 0, 1]);
});
