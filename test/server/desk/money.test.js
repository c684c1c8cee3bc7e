import assert from "node:assert/strict";
import { test } from "node:test";
import { balanceOf } from "../../../rules/balance.js";
import { freezeClock, openDesk } from "../../../standIns/desk.js";

async function deskWithRooms(t) {
  const clock = freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom({ units: 10 });
  const book = (guestName, more) =>
    desk.book(room, "2027-07-05", "2027-07-07", { guestName, ...more });
  const undo = ({ id, version }) =>
    desk.post(`/reservations/${id}/undo`, { version });
  return { desk, clock, book, undo };
}

test("the unpaid are those whom the app shows a balance for, and never a channel's", async (t) => {
  const { desk, book } = await deskWithRooms(t);
  const { id: channelId } = await desk.post("/channels", { code: "naver" });
  const sold = { source: "channel", channelId, amount: 300000 };
  await book("Nothing");
  await book("Deposit", { paidAmount: 100000 });
  await book("Paid", { paidAmount: 300000 });
  await book("Overpaid", { paidAmount: 400000 });
  await book("Collected", { ...sold, externalId: "1" });
  await book("At the door", {
    ...sold,
    externalId: "2",
    paymentMethod: "card",
  });
  await desk.edit(await book("Cancelled"), { status: "cancelled" });
  await desk.edit(await book("Refunded", { paidAmount: 300000 }), {
    refundedAmount: 50000,
  });

  const balances = (stays) =>
    Object.fromEntries(stays.map((it) => [it.guestName, balanceOf(it)]));
  const unpaid = balances(await desk.stays("unpaid=true"));
  assert.deepEqual(unpaid, {
    Nothing: 300000,
    Deposit: 200000,
    "At the door": 300000,
    Refunded: 50000,
  });
  assert.deepEqual(balances((await desk.stays()).filter(balanceOf)), unpaid);
});

test("a date to pay by raises an item on the day after, until it is answered or paid", async (t) => {
  const { desk, clock, book } = await deskWithRooms(t);
  const stays = {};
  for (const name of ["paid", "extend", "cancel", "edited"]) {
    stays[name] = await book(name, { payBy: "2027-07-02" });
  }
  await book("Deposit", { payBy: "2027-07-02", paidAmount: 1000 });
  const items = async (as = desk) => (await as.get("/inbox")).items;
  clock.set("2027-07-02T14:59:00Z");
  assert.deepEqual(await items(), []);
  clock.set("2027-07-02T15:00:00Z");
  const open = await items();
  assert.deepEqual(
    open.map(({ kind, details }) => [kind, details]),
    Array(4).fill(["unpaid", { payBy: "2027-07-02", balance: 300000 }]),
  );
  assert.deepEqual(await items(await desk.addStaff()), []);

  async function answer(action, more) {
    const { id } = open.find((it) => it.reservationId === stays[action].id);
    await desk.post(`/inbox/${id}/resolve`, { action, ...more });
    return desk.get(`/reservations/${stays[action].id}`);
  }
  const paid = await answer("paid", { paymentMethod: "transfer" });
  assert.deepEqual([paid.paidAmount, paid.paymentMethod], [300000, "transfer"]);
  const extended = await answer("extend", { payBy: "2027-07-04" });
  assert.equal(extended.payBy, "2027-07-04");
  assert.equal((await answer("cancel")).status, "cancelled");
  await desk.edit(stays.edited, { payBy: null });
  assert.deepEqual(await items(), []);
  const again = await desk.send("POST", `/inbox/unpaid:${paid.id}/resolve`, {
    action: "paid",
  });
  assert.equal(again.body.code, "item_settled");
});

test("no more is refunded than was paid", async (t) => {
  const { desk, book } = await deskWithRooms(t);
  const stay = await book("Kim", { paidAmount: 100000 });
  const refusal = async ({ id, version }, edits) =>
    (await desk.send("PATCH", `/reservations/${id}`, { version, ...edits }))
      .body;
  const over = await refusal(stay, {
    status: "cancelled",
    refundedAmount: 100001,
  });
  assert.deepEqual(
    [over.code, over.field],
    ["refund_over_paid", "refundedAmount"],
  );
  const refunded = await desk.edit(stay, { refundedAmount: 70000 });
  const under = await refusal(refunded, { paidAmount: 60000 });
  assert.deepEqual(
    [under.code, under.field],
    ["refund_over_paid", "paidAmount"],
  );
});

test("undo takes back the money that came with a status, unless more was recorded since", async (t) => {
  const { desk, book, undo } = await deskWithRooms(t);
  const money = (it) => [it.status, it.paidAmount, it.refundedAmount ?? 0];
  const stay = await book("Kim", { paidAmount: 100000 });
  const cancelled = await desk.edit(stay, {
    status: "cancelled",
    refundedAmount: 70000,
  });
  assert.deepEqual(money(cancelled), ["cancelled", 100000, 70000]);
  const back = await undo(cancelled);
  assert.deepEqual(money(back), ["confirmed", 100000, 0]);

  const paying = { status: "checked_in", paidAmount: 300000 };
  const arrived = await desk.edit(back, { ...paying, paymentMethod: "card" });
  const slip = await undo(
    await undo(await desk.edit(arrived, { status: "checked_out" })),
  );
  assert.deepEqual(money(slip), ["confirmed", 100000, 0]);
  assert.equal(slip.paymentMethod, "cash");

  const corrected = await desk.edit(await desk.edit(slip, paying), {
    paidAmount: 250000,
  });
  assert.deepEqual(money(await undo(corrected)), ["confirmed", 250000, 0]);
});
