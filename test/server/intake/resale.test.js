// Nights that one guest had and another has now: the second is never taken for the first.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import {
  CHANNEL_BLOCK,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";
import { csvOf, upload } from "../../support/files.js";

const FILE = { route: "file" };

for (const code of ["booking", "hipcamp"]) {
  for (const status of ["no_show", "checked_out"]) {
    test(`${code}: the nights of a ${status} stay reopen, and their next buyer is a guest`, async (t) => {
      const desk = await openChannelDesk(t);
      const link = await desk.link(code);
      const show = (...spans) =>
        code === "booking"
          ? link.close(...spans)
          : link.list([
              ...spans.map((it) => on(it, { uid: `hipcamp-bookings-${it}` })),
              CHANNEL_BLOCK,
            ]);
      await show("07-01/07-06");
      if (status === "checked_out")
        await desk.editArriving("07-01", { status: "checked_in" });
      desk.clock.advance(DAY_MS);
      await desk.editArriving("07-01", { status });
      await show();
      desk.clock.advance(5 * HOUR_MS);
      await show("07-04/07-08");
      assert.equal((await desk.live()).length, 2);
      assert.equal((await desk.arriving("07-04")).checkOut, "2027-07-08");
    });
  }
}

for (const [what, code, first, next] of [
  [
    "moves to other dates",
    "airbnb",
    on("07-10/07-12", { code: "HMAAAAAAA1" }),
    on("08-10/08-12", { code: "HMAAAAAAA1" }),
  ],
  [
    "gives way to another on its dates",
    "hipcamp",
    on("07-10/07-12", { uid: "hipcamp-bookings-1" }),
    on("07-10/07-12", { uid: "hipcamp-bookings-2" }),
  ],
]) {
  test(`an event that the owner said nobody comes for ${what}, and those nights are not free`, async (t) => {
    const desk = await openChannelDesk(t);
    const link = await desk.link(code);
    await link.list([first, CHANNEL_BLOCK]);
    await desk.editArriving("07-10", { status: "cancelled" });
    desk.clock.advance(2 * HOUR_MS);
    await link.sync();
    await desk.answer("dismiss");
    desk.clock.advance(DAY_MS);
    await link.list([next, CHANNEL_BLOCK]);
    assert.equal(
      await desk.isFree(`${next.checkIn.slice(5)}/${next.checkOut.slice(5)}`),
      false,
    );
  });
}

test("a cancellation takes a whole run of closed nights, and what its link then keeps closed is held at once", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.close("07-10/07-15");
  const mail = { externalId: "1", roomCode: undefined, checkIn: "2027-07-10" };
  await desk.report("booking", mail);
  desk.clock.advance(DAY_MS);
  await desk.report("booking", { ...mail, kind: "cancelled" });
  desk.clock.advance(5 * MINUTE_MS);
  await link.close("07-12/07-15");
  assert.deepEqual(
    [await desk.isFree("07-10/07-12"), await desk.isFree("07-12/07-15")],
    [true, false],
  );
});

test("the owner cancels a guest whose link has other dates, and the nights in common stay held", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.close("07-10/07-14");
  await desk.report("booking", on("07-10/07-14", { externalId: "1" }), FILE);
  desk.clock.advance(DAY_MS);
  await link.close("07-12/07-16");
  await desk.answer("cancel");
  assert.deepEqual(
    [await desk.isFree("07-10/07-12"), await desk.isFree("07-12/07-14")],
    [true, false],
  );
});

test("after a long silence, other nights inside a named stay are asked about and not given its name", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.list([on("07-10/07-14")]);
  await desk.editArriving("07-10", { guestName: "Ann" });
  await link.list([]);
  desk.clock.advance(3 * DAY_MS);
  await link.list([on("07-12/07-16")]);
  assert.deepEqual(await desk.why(), ["missing partly_reopened"]);
});

test("a new booking on the dates of a guest who vanished days ago is no late copy of theirs", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.close("07-10/07-12");
  desk.clock.advance(DAY_MS);
  await link.close();
  desk.clock.advance(2 * DAY_MS);
  const reportedAt = new Date().toISOString();
  desk.clock.advance(10 * MINUTE_MS);
  await desk.edit((await desk.stays())[0], { memo: "refunded" });
  await desk.report(
    "booking",
    on("07-10/07-12", { externalId: "2", reportedAt }),
  );
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-10/07-12 cancelled",
  ]);
});

test("on an unknown site, an echo does not revive the guest who had its dates, nor hide a named one", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("other");
  const other = on("11-01/11-03", { uid: "other" });
  await link.list([on("07-10/07-12", { uid: "guest" }), other]);
  await link.list([other]);
  desk.clock.advance(DAY_MS);
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await link.readExport();
  const echo = on("07-10/07-12", { uid: "echo", summary: "Not available" });
  await link.list([echo, other]);
  await desk.answer("dismiss");
  assert.equal((await desk.live()).length, 2);

  await link.list([
    echo,
    on("07-10/07-12", { uid: "jane", guestName: "Jane Doe" }),
    other,
  ]);
  assert.deepEqual(await desk.asked(), ["overbooked"]);
});

test("on a site that numbers its events from 1, the first guest's leaving cancels the first guest", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("other");
  const guests = [
    on("07-10/07-12", { guestName: "Ann" }),
    on("07-20/07-22", { guestName: "Bob" }),
    on("08-01/08-03", { guestName: "Cy" }),
  ];
  const show = (events) =>
    link.list(events.map((it, i) => ({ ...it, uid: `${i + 1}` })));
  await show(guests);
  await show(guests.slice(1));
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 cancelled",
    "07-20/07-22",
    "08-01/08-03",
  ]);
  assert.equal((await desk.arriving("08-01")).guestName, "Cy");
});

test("two guests whose masked names and dates are alike are not one if their phones differ", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const guest = (guestPhone) =>
    on("07-10/07-12", { guestName: "김*수", guestPhone });
  await desk.report("stayfolio", [
    guest("010-1111-2222"),
    guest("010-3333-4444"),
  ]);
  assert.deepEqual(await desk.asked(), ["ambiguous"]);
  await desk.answer("new_stay");
  assert.equal((await desk.live()).length, 2);
});

test("an own list that gains a guest's second room gives a second stay, and leaves the first", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const row = (number, amount) => [
    number,
    "Kim",
    "Ocean A",
    "2027-07-10",
    "2027-07-12",
    amount,
  ];
  const head = ["No", "Guest", "Room", "Check-in", "Check-out", "Amount"];
  const rows = [head, row("1", "300000"), row("2", "250000")];
  await upload(desk, "/reservations/import", csvOf(rows.slice(0, 2)));
  await upload(desk, "/reservations/import", csvOf(rows));
  assert.deepEqual(
    (await desk.live()).map(({ amount }) => amount).sort(),
    [250000, 300000],
  );
});
