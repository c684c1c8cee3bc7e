import assert from "node:assert/strict";
import { test } from "node:test";
import { dayPlan } from "../../src/lib/today/dayPlan.js";
import { freezeClock, openDesk } from "../../standIns/desk.js";

const july = (day) => `2027-07-${String(day).padStart(2, "0")}`;

async function houseOn10July(t) {
  const clock = freezeClock(t, "2027-07-10T03:00:00Z");
  const desk = await openDesk(t);
  const book = (room, from, to, guestName, more) =>
    desk.book(room, july(from), july(to), { guestName, ...more });
  async function planOn(day) {
    const { items: rooms } = await desk.get("/rooms");
    const stays = await desk.stays();
    const plan = dayPlan({ stays, rooms, day: july(day) });
    const guests = (legs) => legs.map(({ stay }) => stay.guestName);
    return {
      arriving: guests(plan.arriving),
      leaving: guests(plan.leaving),
      staying: guests(plan.staying),
      toClean: plan.toClean.map((job) =>
        [
          rooms.find(({ id }) => id === job.roomId).name,
          job.unitNames.join("+") || job.units,
          job.isTurnover ? "first" : "later",
        ].join(" "),
      ),
    };
  }
  return { desk, clock, book, planOn };
}

test("rooms that a guest takes the same day are cleaned first, unit by unit", async (t) => {
  const { desk, book, planOn } = await houseOn10July(t);
  const garden = await desk.addRoom({ name: "Garden" });
  const twin = await desk.addRoom({ name: "Twin", units: 3 });
  const dorm = await desk.addRoom({
    ...{ name: "Dorm", units: 4, unitNames: ["1", "2", "3", "4"] },
  });
  await book(garden, 8, 10, "Ahn");
  await desk.edit(await book(garden, 10, 11, "Gone"), { status: "cancelled" });
  await book(twin, 9, 10, "Bae", { units: 3 });
  await book(twin, 10, 12, "Cho");
  await book(dorm, 9, 10, "Do", { units: 2, unitNames: ["1", "3"] });
  await book(dorm, 9, 12, "Eom", { unit: "2" });
  await book(dorm, 10, 11, "Fay", { unit: "3" });
  assert.deepEqual(await planOn(10), {
    arriving: ["Cho", "Fay"],
    leaving: ["Ahn", "Bae", "Do"],
    staying: ["Eom"],
    toClean: [
      ...["Twin 1 first", "Dorm 3 first"],
      ...["Garden 1 later", "Twin 2 later", "Dorm 1 later"],
    ],
  });
});

test("a room is left by a move or an early check-out too, and taken with its whole house", async (t) => {
  const { desk, clock, book, planOn } = await houseOn10July(t);
  const [a, b, c, d] = [
    await desk.addRoom({ name: "A" }),
    await desk.addRoom({ name: "B" }),
    await desk.addRoom({ name: "C" }),
    await desk.addRoom({ name: "D" }),
  ];
  const house = await desk.addRoom({ name: "House", includes: [a.id] });
  const checkOut = async (stay, more) =>
    desk.edit(await desk.edit(stay, { status: "checked_in" }), {
      status: "checked_out",
      ...more,
    });
  await checkOut(await book(a, 8, 12, "Released"), { release: true });
  await book(house, 10, 11, "Party");
  const kept = await checkOut(await book(b, 8, 12, "Kept"));
  const { id, version } = await book(c, 9, 12, "Moved");
  await desk.post(`/reservations/${id}/move`, {
    ...{ version, roomId: d.id, from: july(10) },
  });
  assert.deepEqual(await planOn(10), {
    arriving: ["Party"],
    leaving: ["Released", "Kept"],
    staying: ["Moved"],
    toClean: ["A 1 first", "B 1 later", "C 1 later"],
  });
  clock.set("2027-07-11T03:00:00Z");
  await desk.edit(kept, { paidAmount: 1000 });
  assert.deepEqual(await planOn(11), {
    arriving: [],
    leaving: ["Party"],
    staying: ["Moved"],
    toClean: ["House 1 later"],
  });
});
