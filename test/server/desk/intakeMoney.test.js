// What lists, channels and joins do to the money that the desk has recorded.
import assert from "node:assert/strict";
import { test } from "node:test";
import { balanceOf } from "../../../rules/balance.js";
import { on } from "../../../standIns/channelDesk.js";
import { csvOf, upload } from "../../support/files.js";
import { openHouse } from "../../support/house.js";

async function houseWithLedger(t, ...columns) {
  const desk = await openHouse(t);
  /** Imports a list of one row, and gives its stay. */
  async function list(dates, ...cells) {
    const { checkIn, checkOut } = on(dates);
    const rows = [
      ["Guest", "Room", "Check-in", "Check-out", ...columns],
      ["김민수", "Ocean A", checkIn, checkOut, ...cells],
    ];
    await upload(desk, "/reservations/import", csvOf(rows));
    return (await desk.stays())[0];
  }
  return { desk, list };
}

const moneyOf = (it) => [it.paidAmount, it.refundedAmount ?? 0, balanceOf(it)];

test("a list corrects its own deposit, but takes back no payment that the desk took", async (t) => {
  const { desk, list } = await houseWithLedger(t, "금액", "입금액");
  await list("07-01/07-04", "300000", "150000");
  const stay = await list("07-01/07-04", "300000", "50000");
  assert.deepEqual(moneyOf(stay), [50000, 0, 250000]);
  await desk.alter(stay, { paidAmount: 300000 });
  const lagging = await list("07-01/07-04", "300000", "100000");
  assert.deepEqual(moneyOf(lagging), [300000, 0, 0]);

  await desk.alter(stay, { checkOut: "2027-07-02", refundedAmount: 200000 });
  const net = await list("07-01/07-02", "100000", "90000");
  assert.deepEqual(moneyOf(net), [300000, 200000, 0]);
});

test("a row that names a channel is not owed by the guest, connected or not", async (t) => {
  const { desk, list } = await houseWithLedger(t, "금액", "입금액", "예약경로");
  const stay = await list("07-01/07-04", "300000", "255000", "에어비앤비");
  assert.equal(balanceOf(stay), 0);
  const direct = await list("07-01/07-04", "300000", "255000", "전화");
  assert.equal(balanceOf(direct), 45000);
  assert.equal((await desk.stays("unpaid=true")).length, 1);
});

test("a stay that turns out to be a channel's loses its date to pay by", async (t) => {
  const { desk, list } = await houseWithLedger(t, "예약경로");
  await desk.connect("airbnb");
  const booking = { guestName: "김민수", payBy: "2027-07-02" };
  await desk.take(desk.room, "07-12/07-14", booking);
  const stay = await list("07-12/07-14", "에어비앤비");
  assert.deepEqual([stay.source, stay.payBy], ["channel", undefined]);
});

test("what a list left unknown is never priced by an edit", async (t) => {
  const { desk, list } = await houseWithLedger(t, "금액");
  await desk.alterRoom(desk.room, { baseGuests: 2, extraGuestPrice: 20000 });
  const stay = await list("07-12/07-15", "");
  assert.equal(
    (await desk.alter(stay, { checkOut: "2027-07-14" })).amount,
    null,
  );
  await desk.alter(stay, { amount: 380000 });
  assert.equal((await desk.alter(stay, { adults: 4 })).amount, 380000);
});

test("nights that a list moves share their amount evenly", async (t) => {
  const { desk, list } = await houseWithLedger(t, "금액");
  await desk.alterRoom(desk.room, { saturdayPrice: 250000 });
  const stay = await list("07-09/07-11", "300000");
  await desk.alter(stay, { amount: 480000 });
  await list("07-10/07-12", "300000");
  assert.equal(
    (await desk.alter(stay, { checkOut: "2027-07-11" })).amount,
    240000,
  );
});

test("two stays that are joined have their money on one record", async (t) => {
  const desk = await openHouse(t);
  const link = await desk.link("booking");
  await link.close();
  await link.close("07-10/07-12");
  await link.close("07-10/07-12", "07-12/07-14");
  const [first, second] = await desk.live();
  const paid = { amount: 200000, paidAmount: 80000, paymentMethod: "cash" };
  await desk.alter(first, { guestName: "김민수", status: "checked_in" });
  await desk.alter(second, { ...paid, refundedAmount: 30000 });
  await desk.post(`/reservations/${first.id}/join`, { otherId: second.id });
  assert.deepEqual((await desk.stays()).map(moneyOf), [
    [80000, 30000, 150000],
    [0, 0, 0],
  ]);
});
