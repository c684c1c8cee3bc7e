import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const A = on("07-10/07-12", { code: "HMAAAAAAA1" });
const B = on("07-12/07-15", { code: "HMBBBBBBB2" });
const C = on("07-20/07-21", { code: "HMCCCCCCC3" });
const D = on("07-25/07-27", { code: "HMDDDDDDD4" });

async function listing(t, events, code = "airbnb") {
  const desk = await openChannelDesk(t);
  const link = await desk.link(code);
  await link.list(events);
  return { desk, link };
}

test("stays are stored, blocks are not, and a second sync writes nothing", async (t) => {
  const { desk, link } = await listing(t, [
    A,
    B,
    on("08-01/08-09", { isBlock: true }),
  ]);
  const stays = await desk.stays();
  assert.deepEqual(
    stays.map((it) => [it.externalId, it.amount]),
    [
      [A.code, null],
      [B.code, null],
    ],
  );
  desk.clock.advance(HOUR_MS);
  await link.sync();
  assert.deepEqual(await desk.stays(), stays);
});

test("dates are locked, and what the feed lacks may be filled in and is kept", async (t) => {
  const { desk, link } = await listing(t, [A]);
  const [stay] = await desk.stays();
  const moved = await desk.send("PATCH", `/reservations/${stay.id}`, {
    version: 1,
    checkOut: "2027-07-13",
  });
  assert.equal(moved.body.code, "set_by_channel");
  const filled = {
    guestName: "김하늘",
    guestPhone: "010-5555-4821",
    amount: 280000,
  };
  await desk.edit(stay, filled);
  await link.list([{ ...A, checkOut: "2027-07-13" }]);
  const [{ guestName, guestPhone, amount, nights }] = await desk.stays();
  assert.deepEqual(
    { guestName, guestPhone, amount, nights },
    { ...filled, nights: 3 },
  );
});

test("a dropped stay is cancelled at once, and comes back when it is listed again", async (t) => {
  const { desk, link } = await listing(t, [A, B]);
  await link.list([B]);
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 cancelled",
    "07-12/07-15",
  ]);
  await link.list([A, B]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-12/07-15"]);

  await link.list([B]);
  await link.list([B, { ...A, ...on("09-10/09-12") }]);
  assert.deepEqual(await desk.brief(), ["07-12/07-15", "09-10/09-12"]);
});

test("a feed's only stay is held and asked about when it goes, however long it takes", async (t) => {
  const { desk, link } = await listing(t, [A]);
  await link.list([]);
  desk.clock.advance(8 * 24 * HOUR_MS);
  await link.sync();
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 missing"], ["missing"]],
  );
  await link.list([D]);
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 cancelled", "07-25/07-27"], []],
  );
});

for (const [action, expected] of [
  ["cancel", "07-10/07-12 cancelled"],
  ["keep", "07-10/07-12"],
]) {
  test(`the owner may ${action} a missing stay, and is not asked again`, async (t) => {
    const { desk, link } = await listing(t, [A]);
    await link.list([]);
    await desk.answer(action);
    desk.clock.advance(13 * HOUR_MS);
    await link.sync();
    assert.deepEqual(
      [await desk.brief(), await desk.asked()],
      [[expected], []],
    );
  });
}

test("a mass loss waits for the owner, until one returning stay settles the rest", async (t) => {
  const { desk, link } = await listing(t, [A, B, C, D]);
  await link.list([D]);
  desk.clock.advance(48 * HOUR_MS);
  const later = ["08-01/08-02", "08-03/08-04", "08-05/08-06"].map((span, i) =>
    on(span, { code: `HMNEWNEWN${i}` }),
  );
  await link.list([D, ...later]);
  await link.sync();
  const [item, another] = await desk.inbox();
  assert.deepEqual([item.stays.length, another], [3, undefined]);

  await link.list([A, D, ...later]);
  assert.deepEqual((await desk.brief()).slice(0, 3), [
    "07-10/07-12",
    "07-12/07-15 cancelled",
    "07-20/07-21 cancelled",
  ]);
  assert.deepEqual(await desk.asked(), []);
});

test("a guest who has arrived is never cancelled by a feed", async (t) => {
  const { desk, link } = await listing(t, [A, B, D]);
  desk.clock.set("2027-07-10T18:00:00+09:00");
  await desk.edit((await desk.stays())[0], { status: "checked_in" });
  await link.list([B, D]);
  assert.equal((await desk.brief())[0], "07-10/07-12 checked_in missing");

  desk.clock.set("2027-07-13T09:00:00+09:00");
  await link.list([{ ...B, status: "CANCELLED" }, D]);
  assert.equal((await desk.brief())[1], "07-12/07-15 missing");
});

test("a finished stay that leaves the feed keeps its place in the month's gross", async (t) => {
  const { desk, link } = await listing(t, [A, D]);
  await desk.edit((await desk.stays())[0], { amount: 300000 });
  for (const day of ["12", "14"]) {
    desk.clock.set(`2027-07-${day}T09:00:00+09:00`);
    await link.list([D]);
  }
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-25/07-27"]);
  assert.equal(
    (await desk.get("/settlement?month=2027-07")).total.gross,
    300000,
  );
});

test("a feed that trims passed nights does not change them", async (t) => {
  const { desk, link } = await listing(
    t,
    [{ ...B, code: undefined, uid: "u1" }],
    "other",
  );
  desk.clock.set("2027-07-14T09:00:00+09:00");
  await link.list([on("07-14/07-16", { uid: "u2" })]);
  assert.deepEqual(await desk.brief(), ["07-12/07-16"]);
});

test("a new UID on the nights of one that went is the same stay", async (t) => {
  const { desk, link } = await listing(
    t,
    [on("07-10/07-12", { uid: "u1" })],
    "other",
  );
  await desk.edit((await desk.stays())[0], { memo: "cot" });
  await link.list([on("07-10/07-13", { uid: "u2" })]);
  const stays = await desk.stays();
  assert.deepEqual(
    stays.map((it) => [it.nights, it.memo, it.status]),
    [[3, "cot", "confirmed"]],
  );
});

test("a new guest on a cancelled stay's nights is no clash", async (t) => {
  const { desk, link } = await listing(t, [A]);
  await link.list([{ ...A, code: "HMOTHEROT5" }]);
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-10/07-12 cancelled",
  ]);
  const { items } = await desk.get("/notices");
  assert.ok(items.every(({ kind }) => kind !== "overbooked"));
});

test("a booking that moves to another listing moves room, whichever link is read first", async (t) => {
  const { desk, link } = await listing(t, [A, B]);
  const second = await desk.link(
    "airbnb",
    await desk.addRoom({ name: "Forest B" }),
  );
  const places = async () =>
    (await desk.stays()).map((it) => `${it.roomName} ${it.status}`);
  link.calendar.events = [B];
  await second.list([A]);
  assert.deepEqual(await places(), ["Forest B confirmed", "Ocean A confirmed"]);
  link.calendar.events = [A, B];
  await second.list([]);
  assert.deepEqual(await places(), ["Ocean A confirmed", "Ocean A confirmed"]);
});

test("two listings that number their events alike keep their own stays", async (t) => {
  const { desk } = await listing(t, [on("07-10/07-12", { uid: "1" })], "other");
  const second = await desk.link(
    "other",
    await desk.addRoom({ name: "Forest B" }),
  );
  await second.list([on("07-11/07-13", { uid: "1" })]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-11/07-13"]);
});

test("an unreadable event is asked about and never counts as absent", async (t) => {
  const { desk, link } = await listing(t, [A, B]);
  await link.list([{ ...A, checkOut: "2027-02-30" }, B, C]);
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-12/07-15",
    "07-20/07-21",
  ]);
  assert.match((await desk.inbox())[0].text, /20270230/);
  await link.list([A, B, C]);
  assert.deepEqual(await desk.asked(), []);
});

for (const [action, expected] of [
  ["restore", ["07-10/07-12"]],
  ["new_guest", ["07-10/07-12", "07-10/07-12 cancelled"]],
  ["dismiss", ["07-10/07-12 cancelled"]],
]) {
  test(`a lagging feed revives nothing; an hour later the owner may ${action}`, async (t) => {
    const { desk, link } = await listing(t, [A]);
    await desk.report("airbnb", { kind: "cancelled", externalId: A.code });
    await link.sync();
    assert.deepEqual(
      [await desk.brief(), await desk.asked()],
      [["07-10/07-12 cancelled"], []],
    );

    desk.clock.advance(HOUR_MS);
    await link.sync();
    const quote = await desk.get(
      `/quote?roomId=${desk.room.id}&checkIn=2027-07-11&checkOut=2027-07-13`,
    );
    assert.equal(quote.warnings[0].kind, "still_listed");
    await desk.answer(action);
    await link.sync();
    assert.deepEqual([await desk.brief(), await desk.asked()], [expected, []]);
  });
}

test("a feed whose event has not changed does not undo a message", async (t) => {
  const { desk, link } = await listing(t, [A]);
  await desk.report("airbnb", on("07-10/07-14", { externalId: A.code }));
  desk.clock.advance(2 * HOUR_MS);
  await link.sync();
  assert.deepEqual(await desk.brief(), ["07-10/07-14"]);
});

test("a stay that a link's new address lacks is absent like any other", async (t) => {
  const { desk, link } = await listing(t, [A, B]);
  const renewed = desk.standIn.addCalendar("airbnb", [B]);
  await desk.patch(`/mappings/${link.mapping.id}`, { feedUrl: renewed.url });
  await link.sync();
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 cancelled",
    "07-12/07-15",
  ]);
  renewed.events = [];
  await link.sync();
  assert.equal((await desk.brief())[1], "07-12/07-15 missing");
});

test("a link that is removed and added again doubles no stay, past ones included", async (t) => {
  const events = [
    on("06-01/06-03", { uid: "past" }),
    on("07-10/07-12", { uid: "coming" }),
  ];
  const { desk, link } = await listing(t, events, "vrbo");
  await desk.delete(`/mappings/${link.mapping.id}`);
  await (await desk.link("vrbo")).list(events);
  assert.deepEqual(await desk.brief(), ["06-01/06-03", "07-10/07-12"]);
});

for (const code of ["vrbo", "booking"]) {
  test(`a ${code} link that was on the wrong room takes its guests along`, async (t) => {
    const { desk, link } = await listing(
      t,
      [on("07-10/07-12", { uid: "u1" })],
      code,
    );
    const right = await desk.addRoom({ name: "Forest B" });
    await desk.patch(`/mappings/${link.mapping.id}`, { roomId: right.id });
    await link.sync();
    assert.deepEqual(
      (await desk.stays()).map((it) => it.roomName),
      ["Forest B"],
    );
  });
}

test("pasting the first mail does not undo dates that the link has changed since", async (t) => {
  const { desk, link } = await listing(t, [A]);
  await link.list([{ ...A, checkOut: "2027-07-13" }]);
  await desk.report("airbnb", on("07-10/07-12", { externalId: A.code }));
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
});

test("nights that a message took off, but the link still lists an hour later, are asked about", async (t) => {
  const { desk, link } = await listing(t, [B]);
  await desk.report("airbnb", on("07-12/07-13", { externalId: B.code }));
  desk.clock.advance(HOUR_MS);
  await link.sync();
  assert.deepEqual(await desk.brief(), ["07-12/07-13"]);
  await desk.answer("book");
  await link.sync();
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-12/07-15"], []],
  );
});

test("a stay that moves to another listing just after its mail is not cancelled on the way", async (t) => {
  const { desk, link } = await listing(t, [A, B]);
  const second = await desk.link(
    "airbnb",
    await desk.addRoom({ name: "Forest B" }),
  );
  await desk.report("airbnb", on("07-10/07-12", { externalId: A.code }));
  link.calendar.events = [B];
  await second.list([A]);
  const [{ roomName, status }] = await desk.stays();
  assert.deepEqual([roomName, status], ["Forest B", "confirmed"]);
});

test("a calendar that has not changed is still gone over when its stays have", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("airbnb");
  const [first, second] = ["07-10/07-12", "07-20/07-22"].map((span, i) =>
    on(span, { code: `HMAAAAAAA${i}` }),
  );
  // The second has blinked and is gone again, so it is held with no question for now.
  for (const events of [[first, second], [first], [first, second], [first]])
    await link.list(events);
  await desk.editArriving("07-10", { status: "cancelled" });
  await link.sync();
  assert.deepEqual(await desk.why(), []);
  desk.clock.advance(7 * HOUR_MS);
  await link.sync();
  assert.deepEqual((await desk.why()).sort(), [
    "missing blinking",
    "still_listed cancelled",
  ]);
});
