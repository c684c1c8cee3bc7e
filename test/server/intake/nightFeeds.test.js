import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const notYetOnSale = (checkIn = "2027-12-01", checkOut = "2029-01-01") => ({
  checkIn,
  checkOut,
});

async function closing(t, spans, options) {
  const desk = await openChannelDesk(t, options);
  const link = await desk.link("booking");
  const close = (...more) =>
    link.list([...more.map((span) => on(span)), notYetOnSale()]);
  await close(...spans);
  return { desk, link, close };
}

test("touching events are two stays, and merging them changes nothing", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-12", "07-12/07-14"]);
  const stays = await desk.stays();
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-12/07-14"]);
  await close("07-10/07-14", "07-11/07-12");
  assert.deepEqual([await desk.stays(), await desk.asked()], [stays, []]);
});

test("a guest in the house keeps one unchanged stay through every midnight", async (t) => {
  const { desk, close } = await closing(t, ["07-02/07-05"]);
  const stays = await desk.stays();
  for (const [day, ...spans] of [
    ["03", "07-03/07-05"],
    ["04", "07-04/07-05"],
    ["05"],
  ]) {
    desk.clock.set(`2027-07-${day}T00:05:00+09:00`);
    await close(...spans);
  }
  assert.deepEqual(await desk.stays(), stays);
});

test("nights that reopen shorten, split or cancel", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-16", "07-20/07-22"]);
  await close("07-10/07-12", "07-13/07-15");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-13/07-15",
    "07-20/07-22 cancelled",
  ]);
  desk.clock.set("2027-07-11T10:00:00+09:00");
  await close("07-13/07-15", "07-20/07-22");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-11",
    "07-13/07-15",
    "07-20/07-22",
    "07-20/07-22 cancelled",
  ]);
});

test("a long event makes and cancels nothing, and is asked about once", async (t) => {
  const { desk, close } = await closing(t, ["08-10/08-12"]);
  await close("08-10/09-20");
  assert.deepEqual(await desk.brief(), ["08-10/08-12"]);
  const [{ kind, details }] = await desk.inbox();
  assert.deepEqual(
    [kind, details.from, details.to],
    ["closed_nights", "2027-08-12", "2027-09-20"],
  );
  await desk.answer("dismiss");
  desk.clock.set("2027-09-01T10:00:00+09:00");
  await close("09-01/09-20");
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["08-10/08-12"], []],
  );
});

test("the window not yet on sale may slide, but growth at its start is asked about", async (t) => {
  const { desk, link } = await closing(t, []);
  await link.list([notYetOnSale("2027-12-01", "2029-01-02")]);
  assert.deepEqual(await desk.asked(), []);
  await link.list([notYetOnSale("2027-11-28", "2029-01-03")]);
  await desk.answer("book");
  await link.sync();
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["11-28/12-01"], []],
  );
});

test("a short event that appears from under a long one is asked about", async (t) => {
  const { desk, link } = await closing(t, []);
  await link.list([on("12-24/12-26"), notYetOnSale("2028-02-01")]);
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [[], ["closed_nights"]],
  );
  await link.list([notYetOnSale("2028-02-01")]);
  assert.deepEqual(await desk.asked(), []);
});

test("an empty calendar is a blink, however long it lasts", async (t) => {
  const { desk, link, close } = await closing(t, ["07-10/07-12"]);
  await link.list([]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12 missing"]);
  await close("07-10/07-12");
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12"], []],
  );

  await link.list([]);
  desk.clock.advance(100 * HOUR_MS);
  await link.sync();
  await close("07-10/07-12");
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("the later of two channels' bookings is flagged, and still takes its other nights", async (t) => {
  const desk = await openChannelDesk(t, { now: "2027-05-20T12:00:00+09:00" });
  const airbnb = await desk.link("airbnb");
  await airbnb.list([on("06-01/06-02", { code: "HMAAAAAAA1" })]);
  await (await desk.link("booking")).list([on("06-01/06-10")]);
  assert.deepEqual(await desk.brief(), [
    "06-01/06-02",
    "06-01/06-10 overbooked",
  ]);
  const { rooms } = await desk.get("/calendar?from=2027-06-01&to=2027-06-10");
  assert.deepEqual(rooms[0].free, [-1, 0, 0, 0, 0, 0, 0, 0, 0, 1]);

  await airbnb.list([on("06-20/06-21", { code: "HMBBBBBBB2" })]);
  assert.deepEqual(await desk.asked(), []);
});

test("later polls respect a split, a join and an own block", async (t) => {
  const { desk, close } = await closing(t, [
    "07-10/07-14",
    "07-14/07-15",
    "07-20/07-22",
  ]);
  const [merged, extra, block] = await desk.stays();
  await desk.post(`/reservations/${merged.id}/split`, { date: "2027-07-12" });
  const { neighbours } = await desk.get(
    `/reservations/${extra.id}/feed-actions`,
  );
  await desk.post(`/reservations/${extra.id}/join`, {
    otherId: neighbours[0].id,
  });
  await desk.post(`/reservations/${block.id}/own-block`);
  desk.clock.advance(2 * HOUR_MS);
  await close("07-10/07-15", "07-20/07-22");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-12/07-15",
    "07-14/07-15 cancelled",
  ]);
  assert.deepEqual(await desk.asked(), []);
});

test("real bookings take over the merged nights that they lie in", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-16"]);
  await desk.report(
    "booking",
    on("07-12/07-14", { externalId: "2", guestName: "Bo" }),
  );
  await desk.report(
    "booking",
    [
      on("07-10/07-12", { externalId: "1" }),
      on("07-14/07-16", { externalId: "3" }),
    ],
    { route: "file" },
  );
  await close("07-10/07-16");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-12/07-14",
    "07-14/07-16",
  ]);
  assert.deepEqual(
    (await desk.stays()).map((it) => it.externalId),
    ["1", "2", "3"],
  );

  await close("07-10/07-11", "07-14/07-16");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 missing",
    "07-12/07-14 cancelled",
    "07-14/07-16",
  ]);
});

test("a mail with only an arrival waits for the link, then names the stay", async (t) => {
  const { desk, close } = await closing(t, []);
  const mail = {
    externalId: "5550001111",
    checkIn: "2027-07-10",
    roomCode: undefined,
  };
  await desk.report("booking", mail);
  assert.deepEqual(await desk.asked(), ["unreadable"]);
  await close("07-10/07-12");
  assert.deepEqual(await desk.asked(), []);
  await desk.edit((await desk.stays())[0], { memo: "vegan" });

  await close("07-20/07-23");
  await desk.report("booking", { ...mail, checkIn: "2027-07-20" });
  const live = await desk.stays("status=confirmed");
  assert.deepEqual(
    live.map((it) => [it.externalId, it.nights, it.memo]),
    [["5550001111", 3, "vegan"]],
  );
});

test("nights that stay closed after a cancellation are asked about", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-12"]);
  await desk.report(
    "booking",
    on("07-10/07-12", { kind: "cancelled", externalId: "7" }),
  );
  desk.clock.advance(HOUR_MS);
  await close("07-10/07-12");
  await desk.answer("new_guest");
  await close("07-10/07-12");
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12", "07-10/07-12 cancelled"], []],
  );
});

test("which of two like bookings a link holds is asked, not guessed", async (t) => {
  const { desk, close } = await closing(t, [], { units: 2 });
  await desk.report(
    "booking",
    ["1", "2"].map((externalId) => on("07-10/07-12", { externalId })),
  );
  await close("07-10/07-12");
  const second = (await desk.stays()).find((it) => it.externalId === "2");
  await desk.answer("join", { reservationId: second.id });
  await close("07-10/07-12");
  await close();
  assert.deepEqual(
    (await desk.stays("status=cancelled")).map((it) => it.id),
    [second.id],
  );
  assert.equal((await desk.stays()).length, 2);
});

test("nights that closed before the channel read our export are a second booking", async (t) => {
  const { desk, link } = await closing(t, []);
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  link.calendar.events = [on("07-10/07-12"), notYetOnSale()];
  await link.readExport();
  await link.sync();
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-10/07-12 overbooked",
  ]);
});

test("an unknown site's copy of our block is no booking either", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("other");
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await link.readExport();
  await link.list([
    on("07-10/07-12", { uid: "copy" }),
    on("07-20/07-21", { uid: "guest" }),
  ]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-21"]);
});

test("a booking that took over an extension's nights is still its link's to cancel", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-12"]);
  await desk.report("booking", on("07-10/07-12", { externalId: "1" }));
  await close("07-10/07-14");
  await desk.report("booking", on("07-10/07-14", { externalId: "1" }));
  await close();
  assert.deepEqual(await desk.stays("status=confirmed"), []);
});

test("in a room of two units, a message that is ahead of its link is not doubled", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-11"], { units: 2 });
  await desk.report("booking", on("07-10/07-12", { externalId: "1" }));
  await close("07-10/07-12");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-11 cancelled",
    "07-10/07-12",
  ]);
});

test("a booking that is read after its nights came and went is not held unasked", async (t) => {
  const { desk, close } = await closing(t, ["07-10/07-12"]);
  await close();
  await desk.report("booking", on("07-10/07-12", { externalId: "1" }));
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 cancelled"], ["ambiguous"]],
  );
  await close("07-10/07-12");
  assert.deepEqual(
    [(await desk.stays("status=confirmed"))[0].externalId, await desk.asked()],
    ["1", []],
  );
});

test("nights that a message added and the link never shows are asked about after an hour", async (t) => {
  const { desk, link } = await closing(t, ["07-10/07-12"]);
  await desk.report("booking", on("07-10/07-13", { externalId: "1" }));
  await link.sync();
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
  desk.clock.advance(HOUR_MS);
  await link.sync();
  assert.deepEqual(await desk.brief(), ["07-10/07-13 missing"]);
});
