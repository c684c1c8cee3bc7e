import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { openHouse } from "../../support/house.js";

const LEAVE = { status: "checked_out", release: true };
const CODE = { code: "HMAAAAAAA1" };

/** Checks in the stay that arrives on 07-01, and moves the clock on to 07-02. */
async function nextMorning(desk) {
  const stay = await desk.editArriving("07-01", { status: "checked_in" });
  desk.clock.set("2027-07-02T10:00:00+09:00");
  return stay;
}

test("an early check-out frees the nights from today only if asked, and keeps dates and amount", async (t) => {
  const desk = await openHouse(t);
  const stay = await desk.take(desk.room, "07-01/07-04");
  assert.equal(await desk.alter(stay, { release: true }), "release_too_early");
  await nextMorning(desk);
  await desk.alter(stay, { status: "checked_out" });
  assert.deepEqual(await desk.free(desk.room, "07-01/07-04"), [0, 0, 0]);
  const left = await desk.alter(stay, { release: true });
  assert.deepEqual(
    [left.checkOut, left.amount, left.releasedFrom],
    ["2027-07-04", 450000, "2027-07-02"],
  );
  assert.deepEqual(await desk.free(desk.room, "07-01/07-04"), [0, 1, 1]);

  await desk.take(desk.room, "07-02/07-04");
  assert.equal(
    (await desk.alter(stay, { memo: "Left for a funeral" })).overbooked,
    false,
  );
  const { buckets, total } = await desk.get("/statistics?period=day");
  assert.deepEqual([buckets[1].occupancy, total.revenue], [100, 750000]);
});

test("a no-show's release ends the clash that it caused", async (t) => {
  const desk = await openHouse(t);
  const stay = await desk.take(desk.room, "06-30/07-04");
  await desk.report("naver", on("07-02/07-03", { externalId: "1" }));
  await desk.alter(stay, { status: "no_show", release: true });
  assert.deepEqual(await desk.brief(), ["06-30/07-04 no_show", "07-02/07-03"]);
});

for (const [code, list] of [
  ["airbnb", (link) => link.list([on("07-01/07-05", CODE)])],
  ["booking", (link) => link.close("07-01/07-05")],
]) {
  test(`${code}: a link that still lists released nights does not take them back`, async (t) => {
    const desk = await openHouse(t);
    const [link, other] = [await desk.link(code), await desk.link("vrbo")];
    await list(link);
    await desk.alter(await nextMorning(desk), LEAVE);
    for (const day of ["02", "03"]) {
      desk.clock.set(`2027-07-${day}T15:00:00+09:00`);
      await list(link);
      assert.deepEqual(await desk.brief(), ["07-01/07-05 checked_out"]);
      assert.equal(await desk.isFree("07-03/07-05"), true);
    }
    assert.deepEqual(await desk.asked(), []);
    assert.deepEqual(
      (await other.exported()).filter((it) => it > "07"),
      [],
    );
  });
}

test("a new guest on released closed nights is a stay of their own", async (t) => {
  const desk = await openHouse(t);
  const link = await desk.link("booking");
  await link.close("07-01/07-06");
  await desk.alter(await nextMorning(desk), LEAVE);
  await desk.report(
    "booking",
    on("07-03/07-04", { externalId: "5", guestName: "Jo" }),
  );
  await link.close("07-02/07-06");
  assert.deepEqual(await desk.brief(), [
    "07-01/07-06 checked_out",
    "07-03/07-04",
  ]);
  assert.deepEqual(await desk.free(desk.room, "07-02/07-06"), [1, 0, 1, 1]);
});

test("a channel may give up released nights unasked, and new nights are held again", async (t) => {
  const desk = await openHouse(t);
  const link = await desk.link("airbnb");
  await link.list([on("07-01/07-06", CODE)]);
  await desk.alter(await nextMorning(desk), LEAVE);
  await link.list([on("07-01/07-03", CODE)]);
  assert.deepEqual(await desk.asked(), []);
  assert.equal(await desk.isFree("07-02/07-06"), true);

  await desk.report(
    "naver",
    on("07-01/07-02", {
      externalId: "1",
      roomCode: (await desk.addRoom({ name: "B" })).name,
    }),
  );
  const missed = (await desk.stays()).find((it) => it.roomName === "B");
  await desk.report(
    "naver",
    on("07-01/07-03", { externalId: "1", roomCode: "B", isChange: true }),
  );
  await desk.alter(missed, { status: "no_show", release: true });
  await desk.report(
    "naver",
    on("07-08/07-10", { externalId: "1", roomCode: "B", isChange: true }),
  );
  assert.deepEqual(
    await desk.free({ id: missed.roomId }, "07-08/07-10"),
    [0, 0],
  );
});

test("undo takes back a check-out with its release, then the check-in, each with a history row", async (t) => {
  const desk = await openHouse(t);
  const stay = await desk.take(desk.room, "07-01/07-04");
  assert.equal(await desk.undo(stay), "nothing_to_undo");
  await desk.alter(await nextMorning(desk), LEAVE);
  await desk.alter(stay, { memo: "Slip" });
  assert.deepEqual((await desk.read(stay)).undo, {
    from: "checked_in",
    to: "checked_out",
  });
  const back = await desk.undo(stay, { changeId: "u1" });
  assert.deepEqual([back.status, back.releasedFrom], ["checked_in", undefined]);
  assert.equal(
    (await desk.undo(stay, { changeId: "u1" })).status,
    "checked_in",
  );
  assert.deepEqual(await desk.free(desk.room, "07-02/07-04"), [0, 0]);
  assert.equal((await desk.undo(stay)).status, "confirmed");
  const { events, undo } = await desk.read(stay);
  assert.deepEqual([events.at(-1).note, undo], [{ code: "undone" }, null]);
  assert.equal(
    await desk.alter(stay, { status: "checked_out" }),
    "status_move",
  );
});

test("undo is refused when the nights or the room have gone", async (t) => {
  const desk = await openHouse(t);
  const annex = await desk.addRoom({ name: "Annex" });
  const missed = await desk.take(desk.room, "06-30/07-03");
  const cancelled = await desk.take(desk.room, "07-10/07-12");
  const homeless = await desk.take(annex, "07-10/07-12");
  await desk.alter(missed, { status: "no_show", release: true });
  for (const stay of [cancelled, homeless])
    await desk.alter(stay, { status: "cancelled" });
  const next = await desk.take(desk.room, "07-02/07-11");
  await desk.delete(`/rooms/${annex.id}`);
  assert.equal(await desk.undo(missed), "room_full 07-02");
  assert.equal(await desk.undo(cancelled), "room_full 07-10");
  assert.equal(await desk.undo(homeless), "room_removed");
  await desk.alter(next, { status: "cancelled" });
  assert.equal((await desk.undo(cancelled)).status, "confirmed");
});

for (const [code, list] of [
  [
    "airbnb",
    (link, ...spans) =>
      link.list(spans.map((it) => on(it, { code: `HMAAAAAAA${it[1]}` }))),
  ],
  ["booking", (link, ...spans) => link.close(...spans)],
]) {
  test(`${code}: undoing a cancellation settles its question, unless the channel has cancelled too`, async (t) => {
    const desk = await openHouse(t);
    const link = await desk.link(code);
    await list(link, "07-10/07-12", "09-01/09-02");
    const stay = await desk.editArriving("07-10", { status: "cancelled" });
    desk.clock.set("2027-07-01T15:00:00+09:00");
    await link.sync();
    assert.deepEqual(await desk.asked(), ["still_listed"]);
    assert.equal((await desk.undo(stay)).status, "confirmed");
    assert.deepEqual(await desk.asked(), []);
    await link.sync();
    assert.deepEqual(await desk.brief(), ["07-10/07-12", "09-01/09-02"]);

    await desk.alter(stay, { status: "cancelled" });
    await list(link, "09-01/09-02");
    assert.equal(await desk.undo(stay), "cancelled_on_channel");
  });
}

test("a channel's own cancellation cannot be undone, before or after the desk's", async (t) => {
  const desk = await openHouse(t);
  const spans = { 1: "07-10/07-12", 2: "07-12/07-14", 3: "07-14/07-16" };
  await desk.report(
    "naver",
    Object.entries(spans).map(([externalId, span]) => on(span, { externalId })),
  );
  const [first, second, third] = await desk.stays();
  for (const stay of [second, third])
    await desk.alter(stay, { status: "cancelled" });
  await desk.report(
    "naver",
    ["1", "2"].map((externalId) => ({ kind: "cancelled", externalId })),
  );
  assert.equal(await desk.undo(first), "nothing_to_undo");
  assert.equal(await desk.undo(second), "cancelled_on_channel");
  assert.equal((await desk.undo(third)).status, "confirmed");
});

test("a released stay that is expected again, or comes later, holds its nights", async (t) => {
  const desk = await openHouse(t, { units: 2 });
  const feed = await desk.feed();
  const booking = on("06-30/07-05", { id: "A1" });
  await feed.send(booking);
  await desk.report("naver", on("06-30/07-05", { externalId: "1" }));
  for (const stay of await desk.stays())
    await desk.alter(stay, { status: "no_show", release: true });
  await feed.send({
    id: "A1",
    status: "cancelled",
    updatedAt: "2027-07-01T04:00:00Z",
  });
  await feed.send({ ...booking, updatedAt: "2027-07-01T05:00:00Z" });
  await desk.report(
    "naver",
    on("07-03/07-05", { externalId: "1", isChange: true }),
  );
  assert.deepEqual(await desk.free(desk.room, "07-01/07-05"), [1, 1, 0, 0]);
});

test("another guest on the very dates of a released stay is not taken for it", async (t) => {
  const desk = await openHouse(t);
  await (await desk.link("booking")).close("07-01/07-03");
  await desk.alter(
    await desk.editArriving("07-01", { status: "checked_in" }),
    LEAVE,
  );
  await desk.report(
    "booking",
    on("07-01/07-03", { externalId: "5", guestName: "Jo" }),
  );
  assert.deepEqual(await desk.brief(), [
    "07-01/07-03",
    "07-01/07-03 checked_out",
  ]);
});

test("neither a blink of the link nor the channel's word of the early end makes a guest of released nights", async (t) => {
  const desk = await openHouse(t);
  const link = await desk.link("booking");
  const spans = ["07-01/07-05", "08-01/08-02"];
  await link.close(...spans);
  await desk.alter(await nextMorning(desk), LEAVE);
  await desk.take(desk.room, "07-02/07-04");
  await link.close();
  await link.close(...spans);
  await desk.report(
    "booking",
    on("07-01/07-02", { externalId: "5", guestName: "Jo" }),
  );
  assert.deepEqual(await desk.brief(), [
    "07-01/07-02 checked_out",
    "07-02/07-04",
    "08-01/08-02",
  ]);
});

test("an undone cancellation takes what the channel has said meanwhile, and its replay changes nothing", async (t) => {
  const desk = await openHouse(t);
  await desk.report(
    "naver",
    on("07-10/07-12", { externalId: "1", pending: true }),
  );
  const stay = await desk.editArriving("07-10", { status: "cancelled" });
  desk.clock.advance(60_000);
  await desk.report(
    "naver",
    on("07-10/07-14", { externalId: "1", isChange: true, pending: true }),
  );
  await desk.undo(stay, { changeId: "u" });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-14 pending"], []],
  );
  await desk.alter(stay, { status: "cancelled" });
  assert.equal((await desk.undo(stay, { changeId: "u" })).status, "cancelled");
});

test("a cancellation cannot be undone once its listing has sold the nights again", async (t) => {
  const desk = await openHouse(t, { units: 2 });
  const link = await desk.link("booking");
  await link.close("07-10/07-14");
  const stay = await desk.editArriving("07-10", { status: "cancelled" });
  await link.close();
  desk.clock.set("2027-07-02T12:00:00+09:00");
  await link.close("07-10/07-14");
  assert.equal(await desk.undo(stay), "cancelled_on_channel");
});
