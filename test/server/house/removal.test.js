import assert from "node:assert/strict";
import { test } from "node:test";
import { freezeClock, openDesk } from "../../../standIns/desk.js";

const noonOf = (day) => `2027-07-${day}T03:00:00Z`;

async function openRooms(t) {
  const clock = freezeClock(t, noonOf("10"));
  const desk = await openDesk(t);
  const [a, b] = [await desk.addRoom(), await desk.addRoom({ name: "B" })];
  const floor = await desk.addRoom({ name: "Floor", includes: [a.id] });
  const house = await desk.addRoom({ name: "House", includes: [floor.id] });
  return {
    ...{ desk, clock, a, b, floor, house },
    checkIn: async (room) =>
      desk.edit(await desk.book(room, "2027-07-10", "2027-07-12"), {
        status: "checked_in",
      }),
    /** Gives the refusal, which the preview has too, or "deleted". */
    async remove({ id }) {
      const preview = await desk.send("GET", `/rooms/${id}/removal`);
      const { body } = await desk.send("DELETE", `/rooms/${id}`);
      assert.equal(preview.body.code, body.code);
      return body.code ?? "deleted";
    },
  };
}

test("a room stays until its guest is checked out, on the last morning and after it", async (t) => {
  const { desk, clock, a, checkIn, remove } = await openRooms(t);
  const stay = await checkIn(a);
  for (const day of ["12", "15"]) {
    clock.set(noonOf(day));
    assert.equal(await remove(a), "room_has_guest");
  }
  await desk.edit(stay, { status: "checked_out" });
  assert.equal(await remove(a), "deleted");
});

test("a guest who moved keeps the room that they are in, not the one that they left", async (t) => {
  const { desk, clock, a, b, checkIn, remove } = await openRooms(t);
  const { id, version } = await checkIn(a);
  await desk.post(`/reservations/${id}/move`, {
    version,
    roomId: b.id,
    from: "2027-07-11",
  });
  clock.set(noonOf("12"));
  assert.equal(await remove(b), "room_has_guest");
  assert.equal(await remove(a), "deleted");
});

test("a whole house's guest keeps every room in it, and a room's guest keeps no house", async (t) => {
  const { desk, clock, a, b, floor, house, checkIn, remove } =
    await openRooms(t);
  const stay = await checkIn(house);
  assert.equal(await remove(a), "room_has_guest");
  clock.set(noonOf("12"));
  for (const room of [a, floor, house])
    assert.equal(await remove(room), "room_has_guest");
  assert.equal(await remove(b), "deleted");

  await desk.edit(stay, { status: "checked_out" });
  await desk.edit(await desk.book(a, "2027-07-12", "2027-07-13"), {
    status: "checked_in",
  });
  assert.equal(await remove(house), "deleted");
});

test("the preview names what goes with a room, and changes nothing", async (t) => {
  const { desk, a, b } = await openRooms(t);
  const { id, displayName } = await desk.post("/channels", {
    code: "naver",
    mappings: [a, b].map((it) => ({
      externalRoomCode: it.name,
      roomId: it.id,
    })),
  });
  const covered = { Alone: [a.id], Both: [a.id, b.id], Other: [b.id], All: [] };
  for (const [name, roomIds] of Object.entries(covered)) {
    await desk.post("/discounts", {
      name,
      roomIds,
      kind: "permanent",
      valueType: "percent",
      value: 5,
    });
  }
  const { discounts, ...rest } = await desk.get(`/rooms/${a.id}/removal`);
  assert.deepEqual(rest, {
    mappings: [
      {
        channelCode: "naver",
        channelName: displayName,
        externalRoomCode: "Ocean A",
        hasLink: false,
      },
    ],
    wholeHouses: [{ name: "Floor" }],
  });
  assert.deepEqual(
    Object.fromEntries(discounts.map((it) => [it.name, it.hasOtherRooms])),
    { Alone: false, Both: true },
  );
  assert.equal((await desk.get(`/channels/${id}/mappings`)).items.length, 2);
});
