import assert from "node:assert/strict";
import { test } from "node:test";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";
import { clientOf, openDesk, PASSWORD } from "../../standIns/desk.js";

const PATH = "/properties/current";

const refusalOf = ({ status, body }) => [status, body.code, body.field];

test("only a real currency is taken", async (t) => {
  const desk = await openDesk(t);
  const { token } = await clientOf(desk.app).post("/auth/sign-up", {
    email: "other@example.com",
    password: PASSWORD,
  });
  const setUp = { name: "Hill", checkInTime: "15:00", checkOutTime: "11:00" };
  for (const currency of ["won", "XXX", "원", ""]) {
    for (const answer of [
      await desk.send("PATCH", PATH, { currency }),
      await clientOf(desk.app, token).send("POST", "/properties", {
        ...setUp,
        currency,
      }),
    ]) {
      assert.deepEqual(refusalOf(answer), [400, "invalid_input", "currency"]);
    }
  }
  assert.equal((await desk.patch(PATH, { currency: " usd" })).currency, "USD");
});

test("prices change currency only when asked to, and keep their figures", async (t) => {
  const desk = await openDesk(t);
  const season = { name: "Peak", from: "2037-07-25", to: "2037-08-15" };
  const room = await desk.addRoom({
    ...{
      basePrice: 150,
      saturdayPrice: 180,
      baseGuests: 2,
      extraGuestPrice: 20,
    },
    seasons: [{ ...season, basePrice: 200, fridayPrice: 220 }],
  });
  for (const valueType of ["fixed", "percent"]) {
    await desk.post("/discounts", {
      name: valueType,
      kind: "permanent",
      valueType,
      value: 10,
    });
  }
  async function prices() {
    const [it] = (await desk.get("/rooms")).items;
    const { items } = await desk.get("/discounts");
    return [
      [it.basePrice, it.fridayPrice, it.saturdayPrice, it.extraGuestPrice],
      [it.seasons[0].basePrice, it.seasons[0].fridayPrice],
      Object.fromEntries(items.map(({ name, value }) => [name, value])),
    ];
  }
  const inWon = [[150, null, 180, 20], [200, 220], { fixed: 10, percent: 10 }];

  const unasked = await desk.send("PATCH", PATH, { currency: "USD" });
  assert.deepEqual(refusalOf(unasked), [
    422,
    "currency_has_prices",
    "currency",
  ]);
  assert.equal((await desk.patch(PATH, { currency: "KRW" })).currency, "KRW");
  assert.deepEqual(await prices(), inWon);

  await desk.patch(PATH, { currency: "USD", keepFigures: true });
  assert.deepEqual(await prices(), [
    [15000, null, 18000, 2000],
    [20000, 22000],
    { fixed: 1000, percent: 10 },
  ]);
  await desk.patch(`/rooms/${room.id}`, { basePrice: 14950 });
  await desk.patch(PATH, { currency: "JPY", keepFigures: true });
  assert.deepEqual(await prices(), inWon);

  await desk.book(room, "2037-07-11", "2037-07-12");
  const booked = await desk.send("PATCH", PATH, {
    currency: "KRW",
    keepFigures: true,
  });
  assert.deepEqual(refusalOf(booked), [422, "currency_in_use", "currency"]);
});

test("a made-up code that an earlier release stored works on, and is corrected with every figure kept", async (t) => {
  const desk = await openChannelDesk(t);
  // It was taken to have two decimals.
  await desk.app.db
    .updateTable("properties")
    .set({ currency: "WON" })
    .execute();
  await desk.patch(`/rooms/${desk.room.id}`, {
    basePrice: 100000_00,
    saturdayPrice: 150000_00,
  });
  const direct = await desk.book(desk.room, "2027-07-09", "2027-07-11", {
    paidAmount: 50000_00,
  });
  const booking = on("07-20/07-21", { externalId: "N-1" });
  await desk.report("naver", { ...booking, amount: 90000_00 });
  await desk.report(
    "naver",
    on("07-25/07-26", {
      externalId: "N-2",
      roomCode: "Unknown",
      amount: 70000_00,
    }),
  );
  assert.equal(
    (await desk.patch(PATH, { name: "Pine", currency: "WON" })).name,
    "Pine",
  );
  assert.equal((await desk.stays())[0].amount, 250000_00);

  const unasked = await desk.send("PATCH", PATH, { currency: "KRW" });
  assert.equal(unasked.body.code, "currency_has_prices");
  await desk.patch(PATH, { currency: "KRW", keepFigures: true });

  const stay = await desk.get(`/reservations/${direct.id}`);
  assert.deepEqual(
    [
      stay.amount,
      stay.paidAmount,
      stay.agreedNights,
      JSON.parse(stay.events[0].change).amount.to,
    ],
    [250000, 50000, [[100000], [150000]], 250000],
  );
  const stale = { version: direct.version, paidAmount: 60000_00 };
  assert.equal(
    (await desk.send("PATCH", `/reservations/${direct.id}`, stale)).status,
    409,
  );

  assert.equal((await desk.inbox())[0].report.amount, 70000);
  await desk.answer("map", { roomId: desk.room.id });
  await desk.report("naver", { ...booking, guestName: "김하늘" });
  assert.deepEqual(
    (await desk.stays()).map((it) => it.amount),
    [250000, 90000, 70000],
  );
});
