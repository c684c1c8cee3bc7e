import assert from "node:assert/strict";
import { test } from "node:test";
import { addOwner, freezeClock, openDesk } from "../../../standIns/desk.js";

const TEN_OFF = {
  name: "Summer",
  kind: "permanent",
  valueType: "percent",
  value: 10,
};
const JULY = { kind: "period", startDate: "2027-07-01", endDate: "2027-07-31" };
const fixed = (value, more) => ({
  ...TEN_OFF,
  valueType: "fixed",
  value,
  ...more,
});

async function deskWithRoom(t) {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  return { desk, room: await desk.addRoom() };
}

test("the largest saving prices a booking, and the quote names it", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  await desk.post("/discounts", fixed(20000, { name: "Regulars" }));
  const summer = await desk.post("/discounts", {
    ...TEN_OFF,
    ...JULY,
    minNights: 2,
  });
  const quote = (checkOut) =>
    desk.get(
      `/quote?roomId=${room.id}&checkIn=2027-07-10&checkOut=${checkOut}`,
    );
  assert.equal((await quote("2027-07-11")).discountName, "Regulars");
  assert.equal((await quote("2027-07-12")).discountName, "Summer");

  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  assert.deepEqual([stay.amount, stay.discountId], [270000, summer.id]);
});

test("changing or deleting a discount never reprices a saved stay", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const { id } = await desk.post("/discounts", TEN_OFF);
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  await desk.patch(`/discounts/${id}`, { value: 50 });
  assert.deepEqual(await desk.stays(), [stay]);
  const noted = await desk.edit(stay, { memo: "late" });
  await desk.delete(`/discounts/${id}`);
  const { roomId, checkIn, checkOut } = stay;
  const resaved = await desk.edit(noted, {
    roomId,
    checkIn,
    checkOut,
    adults: 2,
  });
  assert.deepEqual([noted.amount, resaved.amount], [270000, 270000]);
  assert.deepEqual((await desk.get("/discounts")).items, []);
});

test("a discount past a limit is refused with its field", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  await desk.addRoom({ name: "Attic", basePrice: 60000 });
  for (const [edits, field, problem] of [
    [{ value: 0 }, "value", "too_small"],
    [{ value: 91 }, "value", "too_big"],
    [{ value: 12.5 }, "value", "not_a_number"],
    [fixed(60001), "value", "above_base_price"],
    [fixed(150001, { roomIds: [room.id] }), "value", "above_base_price"],
    [{ ...JULY, startDate: null }, "startDate", "required"],
    [{ ...JULY, endDate: undefined }, "endDate", "required"],
    [{ ...JULY, endDate: "2027-06-30" }, "endDate", "before_start"],
    [{ weekdays: [7] }, "weekdays.0", "too_big"],
    [{ minNights: 0 }, "minNights", "too_small"],
    [{ name: " " }, "name", "required"],
  ]) {
    const { status, body } = await desk.send("POST", "/discounts", {
      ...TEN_OFF,
      ...edits,
    });
    assert.deepEqual([status, body.field, body.problem], [400, field, problem]);
  }
  for (const edits of [
    { value: 90 },
    fixed(60000),
    fixed(150000, { roomIds: [room.id] }),
    { ...JULY, endDate: JULY.startDate },
  ]) {
    await desk.post("/discounts", { ...TEN_OFF, ...edits });
  }
  assert.equal((await desk.get("/discounts")).items.length, 4);
});

test("an edit keeps what it leaves out, and is checked as a whole", async (t) => {
  const { desk } = await deskWithRoom(t);
  const saved = await desk.post(
    "/discounts",
    fixed(5000, { ...JULY, weekdays: [1, 2], active: false }),
  );
  const url = `/discounts/${saved.id}`;
  assert.equal(
    (await desk.send("PATCH", url, { valueType: "percent" })).status,
    400,
  );
  await desk.patch(url, { kind: "permanent" });
  assert.deepEqual((await desk.get("/discounts")).items, [
    { ...saved, kind: "permanent", startDate: null, endDate: null, version: 2 },
  ]);
});

test("a discount can be switched off after its room got cheaper or was removed", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const other = await desk.addRoom({ name: "Attic" });
  const { id } = await desk.post(
    "/discounts",
    fixed(100000, { roomIds: [room.id] }),
  );
  await desk.patch(`/rooms/${room.id}`, { basePrice: 80000 });
  assert.equal((await desk.book(room, "2027-06-10", "2027-06-11")).amount, 0);
  await desk.patch(`/discounts/${id}`, { name: "Old" });

  await desk.delete(`/rooms/${room.id}`);
  assert.equal(
    (await desk.book(other, "2027-07-10", "2027-07-11")).amount,
    150000,
  );
  assert.equal(
    (await desk.patch(`/discounts/${id}`, { active: false })).active,
    false,
  );
});

test("another property's discounts and rooms are not found", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const { id } = await desk.post("/discounts", TEN_OFF);
  const neighbour = await addOwner(desk.app);
  for (const call of [
    ["PATCH", `/discounts/${id}`, { value: 5 }],
    ["DELETE", `/discounts/${id}`],
    ["POST", "/discounts", { ...TEN_OFF, roomIds: [room.id] }],
  ]) {
    assert.equal((await neighbour.send(...call)).status, 404);
  }
  assert.deepEqual((await neighbour.get("/discounts")).items, []);
});
