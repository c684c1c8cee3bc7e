// What a channel says never takes a guest who has arrived, or what the owner wrote.
import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../../rules/dates.js";
import { changeProperty } from "../../../server/properties/change.js";
import { channelActor } from "../../../server/reservations/history.js";
import {
  findReservation,
  updateReservation,
} from "../../../server/reservations/write.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const WORK = { status: "checked_in", paidAmount: 100000, memo: "cot" };
const BOOKING = on("07-10/07-13", {
  externalId: "4000000001",
  guestName: "Kim",
  amount: 450000,
});

const workOf = ({ id, status, paidAmount, memo }) => ({
  id,
  status,
  paidAmount,
  memo,
});
const liveStays = async (desk) =>
  (await desk.stays()).filter((it) => it.status !== "cancelled");

for (const route of ["file", "message"]) {
  for (const worked of [0, 1]) {
    test(`a ${route} that takes over two records keeps the one with the owner's work (${worked})`, async (t) => {
      const desk = await openChannelDesk(t);
      const link = await desk.link("booking");
      await link.close("07-11/07-13");
      await link.close("07-10/07-13");
      const stay = await desk.edit((await desk.stays())[worked], WORK);
      const { updated } = await desk.report("booking", BOOKING, { route });
      await link.sync();
      const live = await liveStays(desk);
      assert.deepEqual(
        [
          updated,
          live.map(workOf),
          live.map((it) => [it.checkIn, it.nights, it.guestName]),
          await desk.asked(),
        ],
        [1, [workOf(stay)], [["2027-07-10", 3, "Kim"]], []],
      );
    });
  }
}

test("what the owner wrote on either record is kept on the one that survives", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("booking")).close("07-10/07-11", "07-11/07-13");
  const [first, second] = await desk.stays();
  await desk.edit(first, WORK);
  await desk.edit(second, { ...WORK, paidAmount: 50000, memo: "vegan" });
  await desk.report("booking", BOOKING, { route: "file" });
  assert.deepEqual((await liveStays(desk)).map(workOf), [
    {
      id: first.id,
      status: "checked_in",
      paidAmount: 150000,
      memo: "cot\nvegan",
    },
  ]);
});

test("a guest in the house keeps their record when a later booking turns out to share its nights", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("booking")).close("07-08/07-13");
  const stay = await desk.edit((await desk.stays())[0], WORK);
  await desk.report("booking", BOOKING, { route: "file" });
  assert.deepEqual(await desk.brief(), [
    "07-08/07-10 checked_in",
    "07-10/07-13",
  ]);
  assert.deepEqual(workOf((await desk.stays())[0]), workOf(stay));
});

test("a booking that came first joins the record that the owner worked on, once the link shows all of it", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  const link = await desk.link("booking");
  await link.close("07-10/07-11");
  const stay = await desk.edit((await desk.stays())[0], WORK);
  await desk.report("booking", BOOKING);
  await link.close("07-10/07-13");
  const numbered = await desk.stays("q=4000000001");
  assert.deepEqual(
    [numbered.map(workOf), numbered[0].nights],
    [[workOf(stay)], 3],
  );
});

test("what the owner typed into a blank stays editable until the channel sends that field", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("booking")).close("07-10/07-13");
  const typed = {
    guestName: "Kim",
    guestPhone: "010-5555-0101",
    amount: 400000,
  };
  await desk.edit((await desk.stays())[0], typed);
  const now = async () => {
    const [{ guestName, guestPhone, amount, lockedFields }] =
      await desk.stays();
    return { guestName, guestPhone, amount, lockedFields };
  };
  const masked = { guestName: "K*m", guestPhone: "***0101", amount: undefined };
  await desk.report("booking", { ...BOOKING, ...masked });
  assert.deepEqual(await now(), { ...typed, lockedFields: [] });
  await desk.report(
    "booking",
    { ...BOOKING, guestName: "Kim Sol" },
    { route: "file" },
  );
  assert.deepEqual(await now(), {
    ...typed,
    guestName: "Kim Sol",
    amount: 450000,
    lockedFields: ["amount", "guestName"],
  });
});

const SHORTER = on("07-10/07-12");
for (const [by, code, shorten] of [
  [
    "a message",
    "naver",
    (desk) => desk.report("naver", { ...BOOKING, ...SHORTER, isChange: true }),
  ],
  [
    "an event",
    "airbnb",
    (desk, link) => link.list([{ ...SHORTER, code: "HMAAAAAAA1" }]),
  ],
  ["closed nights", "booking", (desk, link) => link.list([SHORTER])],
]) {
  for (const [action, nights] of [
    ["apply", 2],
    ["dismiss", 3],
  ]) {
    test(`${by} shortens a guest in the house only if the owner agrees: ${action}`, async (t) => {
      const desk = await openChannelDesk(t);
      const link = code !== "naver" && (await desk.link(code));
      if (link) await link.list([{ ...BOOKING, code: "HMAAAAAAA1" }]);
      else await desk.report(code, BOOKING);
      desk.clock.set("2027-07-10T18:00:00+09:00");
      await desk.edit((await desk.stays())[0], WORK);
      await shorten(desk, link);
      await shorten(desk, link);
      assert.deepEqual(
        [await desk.brief(), await desk.why()],
        [["07-10/07-13 checked_in"], ["held shorten_checked_in"]],
      );

      await desk.answer(action);
      desk.clock.advance(2 * HOUR_MS);
      await shorten(desk, link);
      assert.deepEqual(
        [(await desk.stays()).map((it) => it.nights), await desk.asked()],
        [[nights], []],
      );
    });
  }
}

test("the writer itself refuses to cancel or shorten an arrived guest on a channel's word", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", BOOKING);
  const { id } = await desk.edit((await desk.stays())[0], WORK);
  const actor = channelActor(await desk.connect("naver"));
  for (const fields of [
    { status: "cancelled" },
    SHORTER,
    { checkIn: "2027-07-11" },
  ]) {
    await assert.rejects(
      changeProperty(desk.app, desk.property.id, async (change) =>
        updateReservation(
          change,
          actor,
          await findReservation(change, id),
          fields,
        ),
      ),
      /guest who arrived/,
    );
  }
  assert.deepEqual(await desk.brief(), ["07-10/07-13 checked_in"]);
});
