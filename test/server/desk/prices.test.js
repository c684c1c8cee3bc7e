import assert from "node:assert/strict";
import { test } from "node:test";
import { freezeClock, openDesk } from "../../../standIns/desk.js";

async function deskWith(t, prices) {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom(prices);
  const quote = (query) =>
    desk.get(`/quote?${new URLSearchParams({ roomId: room.id, ...query })}`);
  const reprice = (more) => desk.patch(`/rooms/${room.id}`, more);
  const discount = (more) =>
    desk.post("/discounts", {
      ...{ name: "Sale", kind: "permanent", valueType: "percent", value: 10 },
      ...more,
    });
  return { desk, room, quote, reprice, discount };
}

const WEEKEND = {
  basePrice: 100000,
  fridayPrice: 120000,
  saturdayPrice: 160000,
};
const EXTRA = { baseGuests: 2, extraGuestPrice: 20000, maxGuests: 6 };
const PEAK = { name: "Peak", from: "2027-07-25", to: "2027-08-15" };

test("a quote shows how its sum is made, and a discount leaves extra guests alone", async (t) => {
  const seasons = [{ ...PEAK, basePrice: 200000 }];
  const { desk, room, quote, discount } = await deskWith(t, {
    ...{ ...WEEKEND, ...EXTRA, seasons },
  });
  await discount();
  const party = { adults: 2, children: 1 };
  const dates = { checkIn: "2027-07-22", checkOut: "2027-07-27" };
  const { lines, base, saving, amount } = await quote({ ...dates, ...party });
  assert.deepEqual(
    lines.map((it) => [it.kind, it.season, it.price, it.nights, it.amount]),
    [
      ["base", undefined, 100000, 1, 100000],
      ["friday", undefined, 120000, 1, 120000],
      ["saturday", undefined, 160000, 1, 160000],
      ["base", "Peak", 200000, 2, 400000],
      ["extraGuests", undefined, 20000, 5, 100000],
    ],
  );
  assert.deepEqual([base, saving, amount], [880000, 78000, 802000]);
  const stay = await desk.book(room, dates.checkIn, dates.checkOut, party);
  assert.deepEqual([stay.amount, stay.amountIsTyped], [802000, false]);
});

test("a room's prices are cleared by null, and ambiguous ones are refused", async (t) => {
  const { desk, room, quote, reprice } = await deskWith(t, WEEKEND);
  const weekend = { checkIn: "2027-07-09", checkOut: "2027-07-11" };
  await reprice({ name: "Ocean B" });
  assert.equal((await quote(weekend)).amount, 280000);
  await reprice({ fridayPrice: null, saturdayPrice: null });
  assert.equal((await quote(weekend)).amount, 200000);

  const refusal = async (edits) => {
    const { status, body } = await desk.send(
      "PATCH",
      `/rooms/${room.id}`,
      edits,
    );
    return [status, body.field];
  };
  const peak = { ...PEAK, basePrice: 1 };
  assert.deepEqual(
    await refusal({
      seasons: [peak, { ...peak, from: "2027-08-15", to: "2027-09-05" }],
    }),
    [400, "seasons.1.from"],
  );
  assert.deepEqual(
    await refusal({ seasons: [{ ...peak, to: "2027-07-24" }] }),
    [400, "seasons.0.to"],
  );
  assert.deepEqual(await refusal({ extraGuestPrice: 1 }), [422, "baseGuests"]);
});

test("after a price has risen, kept nights keep theirs and an added one costs today's", async (t) => {
  const { desk, room, quote, reprice } = await deskWith(t);
  const stay = await desk.book(room, "2027-07-05", "2027-07-07");
  await reprice({ basePrice: 200000 });
  const edit = { checkIn: "2027-07-05", checkOut: "2027-07-08" };
  const quoted = await quote({ ...edit, excludeId: stay.id });
  assert.deepEqual([quoted.amount, quoted.amountAnew], [500000, 600000]);
  const longer = await desk.edit(stay, edit);
  assert.equal(longer.amount, 500000);
  const later = await desk.edit(longer, { checkIn: "2027-07-06" });
  assert.equal(later.amount, 350000);
  const anew = await desk.edit(later, {
    checkIn: "2027-07-05",
    amount: 600000,
  });
  assert.deepEqual([anew.amount, anew.amountIsTyped], [600000, false]);
});

test("a typed amount is what its nights were agreed at", async (t) => {
  const { desk, room, reprice } = await deskWith(t);
  const stay = await desk.book(room, "2027-07-05", "2027-07-07", {
    amount: 90000,
  });
  const longer = await desk.edit(stay, { checkOut: "2027-07-08" });
  assert.deepEqual([longer.amount, longer.amountIsTyped], [240000, true]);
  const shorter = await desk.edit(longer, { checkOut: "2027-07-06" });
  assert.equal(shorter.amount, 45000);
  const garden = await desk.addRoom({ name: "Garden", basePrice: 300000 });
  assert.equal((await desk.edit(shorter, { roomId: garden.id })).amount, 45000);

  await reprice({ basePrice: 100000, saturdayPrice: 300000 });
  const weekend = await desk.book(room, "2027-07-09", "2027-07-11", {
    amount: 200000,
  });
  const friday = await desk.edit(weekend, { checkOut: "2027-07-10" });
  assert.equal(friday.amount, 50000);
});

test("kept nights keep a discount that has ended, and a fixed one is given once", async (t) => {
  const { desk, room, discount } = await deskWith(t);
  const sale = await discount();
  const stay = await desk.book(room, "2027-07-05", "2027-07-07");
  const longer = await desk.edit(stay, { checkOut: "2027-07-08" });
  assert.equal(longer.amount, 405000);
  await desk.patch(`/discounts/${sale.id}`, { active: false });
  const longest = await desk.edit(longer, { checkOut: "2027-07-09" });
  assert.deepEqual([longest.amount, longest.discountId], [555000, sale.id]);

  await discount({ valueType: "fixed", value: 10000 });
  const other = await desk.book(room, "2027-07-12", "2027-07-13");
  assert.equal(
    (await desk.edit(other, { checkOut: "2027-07-14" })).amount,
    290000,
  );
});

test("an added guest costs today's price, and one who drops out what was agreed", async (t) => {
  const { desk, room, reprice } = await deskWith(t, EXTRA);
  const stay = await desk.book(room, "2027-07-05", "2027-07-07", { adults: 3 });
  assert.equal(stay.amount, 340000);
  await reprice({ basePrice: 200000, extraGuestPrice: 30000 });
  const two = await desk.edit(stay, { adults: 2 });
  assert.equal(two.amount, 300000);
  assert.equal((await desk.edit(two, { children: 2 })).amount, 420000);

  const three = await desk.book(room, "2027-07-12", "2027-07-13", {
    adults: 3,
  });
  await reprice({ baseGuests: null, extraGuestPrice: null });
  assert.equal((await desk.edit(three, { adults: 2 })).amount, 200000);
});

test("a booking that names only children is priced with the one adult that it is saved with", async (t) => {
  const { desk, room, quote } = await deskWith(t, EXTRA);
  const night = { checkIn: "2027-07-05", checkOut: "2027-07-06" };
  const stay = await desk.book(room, night.checkIn, night.checkOut, {
    children: 2,
  });
  assert.deepEqual([stay.adults, stay.amount], [1, 170000]);
  assert.equal((await quote({ ...night, children: 2 })).amount, 170000);
});

test("a guest who was never charged for takes nothing off by dropping out", async (t) => {
  const { desk, room, reprice } = await deskWith(t);
  const stay = await desk.book(room, "2027-07-05", "2027-07-07", { adults: 4 });
  await reprice(EXTRA);
  assert.equal((await desk.edit(stay, { adults: 3 })).amount, 300000);
});

test("each extra guest comes off at the fee that was charged for them, on each night", async (t) => {
  const { desk, room, reprice } = await deskWith(t);
  const early = await desk.book(room, "2027-07-12", "2027-07-14", {
    adults: 4,
  });
  await reprice(EXTRA);
  const longer = await desk.edit(early, { checkOut: "2027-07-15" });
  assert.equal(longer.amount, 490000);
  assert.equal((await desk.edit(longer, { adults: 2 })).amount, 450000);

  const stay = await desk.book(room, "2027-07-05", "2027-07-07", { adults: 4 });
  await reprice({ extraGuestPrice: 50000 });
  const five = await desk.edit(stay, { adults: 5 });
  assert.equal(five.amount, 480000);
  assert.equal((await desk.edit(five, { adults: 2 })).amount, 300000);
});

test("a typed amount survives a guest who goes and comes back, and a change from beds to a room", async (t) => {
  const { desk, room } = await deskWith(t, EXTRA);
  const typed = { adults: 4, amount: 350000 };
  const stay = await desk.book(room, "2027-07-05", "2027-07-07", typed);
  const three = await desk.edit(stay, { adults: 3 });
  assert.equal(three.amount, 310000);
  assert.equal((await desk.edit(three, { adults: 4 })).amount, 350000);

  const dorm = await desk.addRoom({ name: "Dorm", units: 6, basePrice: 30000 });
  const beds = await desk.book(dorm, "2027-07-12", "2027-07-14", {
    ...typed,
    units: 4,
  });
  const own = await desk.edit(beds, { roomId: room.id, units: 1 });
  assert.equal(own.amount, 350000);
  assert.equal(
    (await desk.edit(own, { roomId: dorm.id, units: 4 })).amount,
    350000,
  );
});

test("an amount that is typed later is shared anew, and earns no fixed discount again", async (t) => {
  const { desk, room, discount } = await deskWith(t);
  const free = await desk.book(room, "2027-07-05", "2027-07-07", { amount: 0 });
  const longer = await desk.edit(free, { checkOut: "2027-07-08" });
  const typed = await desk.edit(longer, { amount: 300000 });
  assert.equal(
    (await desk.edit(typed, { checkOut: "2027-07-07" })).amount,
    200000,
  );

  await discount({ valueType: "fixed", value: 30000 });
  const stay = await desk.book(room, "2027-07-12", "2027-07-14");
  const rounded = await desk.edit(stay, { amount: 265000 });
  assert.equal(
    (await desk.edit(rounded, { checkOut: "2027-07-15" })).amount,
    415000,
  );
});

test("a price past the limit on money is refused", async (t) => {
  const { desk, room } = await deskWith(t, { basePrice: 1e12 });
  const booking = desk.bookingFor(room, "2027-07-05", "2027-07-07");
  const { status, body } = await desk.send("POST", "/reservations", booking);
  assert.deepEqual(
    [status, body.field, body.problem],
    [400, "amount", "too_big"],
  );
});
