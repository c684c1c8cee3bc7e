import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../../rules/dates.js";
import { applyReports } from "../../../server/channels/intake/index.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { addOwner } from "../../../standIns/desk.js";
import { assertReconciled } from "../../support/reconcileAgain.js";

const row = (guestName, span, more) =>
  on(span, { kind: "booked", guestName, roomCode: "Ocean A", ...more });

const importInto = ({ app, property }, reports, more) =>
  applyReports(app, {
    propertyId: property.id,
    route: "list",
    reports: reports.map((it) => ({ text: JSON.stringify(it), ...it })),
    ...more,
  });

async function openLedger(t) {
  const desk = await openChannelDesk(t);
  await desk.addRoom({ name: "Forest" });
  return {
    ...desk,
    take: (...rows) => importInto(desk, rows),
    named: async (name) =>
      (await desk.stays()).filter(({ guestName }) => guestName === name),
  };
}

const KIM = row("김하나", "07-03/07-04");
const LEE = row("이두리", "07-10/07-11", { amount: 180000, memo: "BBQ" });

for (const [what, edit, expected] of [
  ["dates, to other nights", on("08-20/08-22"), on("08-20/08-22")],
  ["end", on("07-10/07-13"), on("07-10/07-13")],
  ["room", { roomCode: "Forest" }, { roomName: "Forest" }],
  [
    "room and dates",
    on("08-20/08-22", { roomCode: "Forest" }),
    on("08-20/08-22", { roomName: "Forest" }),
  ],
  [
    "payment and memo",
    { paidAmount: 180000, memo: "Late" },
    { paidAmount: 180000, memo: "Late" },
  ],
  ["status", { kind: "cancelled" }, { status: "cancelled" }],
]) {
  test(`an edit of a row's ${what} changes its stay, and so does taking the edit back`, async (t) => {
    const desk = await openLedger(t);
    const first = { ...LEE, paidAmount: 0 };
    await desk.take(KIM, first);
    const [before] = await desk.named("이두리");

    const preview = await importInto(desk, [KIM, { ...first, ...edit }], {
      preview: true,
    });
    const outcome = await desk.take(KIM, { ...first, ...edit });
    assert.deepEqual(preview, outcome);
    assert.deepEqual([outcome.created, outcome.unchanged], [0, 1]);
    const [after, twin] = await desk.named("이두리");
    assert.deepEqual({ ...after, ...expected, id: before.id }, after);
    assert.equal(twin, undefined);
    assert.equal((await desk.take(KIM, { ...first, ...edit })).unchanged, 2);

    await desk.take(KIM, first);
    const { version, updatedAt } = before;
    assert.deepEqual(
      (await desk.named("이두리")).map((it) => ({ ...it, version, updatedAt })),
      [before],
    );
  });
}

test("an edited row leaves alone what the desk has changed since", async (t) => {
  const desk = await openLedger(t);
  await desk.take(KIM, LEE);
  await desk.editArriving("07-10", {
    checkOut: "2027-07-12",
    amount: 300000,
    memo: "BBQ\nCot",
  });
  await desk.take(KIM, { ...LEE, paidAmount: 50000, memo: "No BBQ" });
  const [{ checkOut, amount, paidAmount, memo }] = await desk.named("이두리");
  assert.deepEqual(
    [checkOut, amount, paidAmount, memo],
    ["2027-07-12", 300000, 50000, "No BBQ\nCot"],
  );
});

test("a guest who comes again gets a second stay, whether or not the old row is kept", async (t) => {
  const desk = await openLedger(t);
  const august = row("이두리", "08-20/08-22");
  await desk.take(KIM, LEE);
  await desk.take(KIM, LEE, august);
  desk.clock.set("2027-07-15T12:00:00+09:00");
  await desk.take(august, row("김하나", "09-03/09-04"));
  assert.deepEqual(await desk.brief(), [
    "07-03/07-04",
    "07-10/07-11",
    "08-20/08-22",
    "09-03/09-04",
  ]);
  assert.deepEqual(await desk.why(), []);
});

for (const [action, stays] of [
  ["join", ["07-03/07-04", "08-20/08-22"]],
  ["new_stay", ["07-03/07-04", "07-10/07-11", "08-20/08-22"]],
]) {
  test(`the same guest in another list is asked about and holds the room; answer ${action}`, async (t) => {
    const desk = await openLedger(t);
    await desk.take(KIM, LEE);
    await desk.take(row("이두리", "08-20/08-22"));
    assert.deepEqual(await desk.why(), ["ambiguous edited_row"]);
    assert.equal(await desk.isFree("08-20/08-21"), false);

    const { id } = await desk.arriving("07-10");
    await desk.answer(action, action === "join" && { reservationId: id });
    await desk.take(row("이두리", "08-20/08-22"));
    assert.deepEqual([await desk.brief(), await desk.why()], [stays, []]);
  });
}

test("a mended name is the same stay if the phone says so, and is asked about if nothing does", async (t) => {
  const desk = await openLedger(t);
  const lee = { ...LEE, guestPhone: "010-1111-2222" };
  const park = row("박세나", "07-20/07-21");
  await desk.take(KIM, lee, park);
  await desk.take(
    KIM,
    { ...lee, guestName: "이둘이" },
    { ...park, guestName: "최네온" },
  );
  assert.deepEqual(
    (await desk.stays()).map(({ guestName }) => guestName),
    ["김하나", "이둘이", "박세나"],
  );
  assert.deepEqual(await desk.why(), ["ambiguous edited_row"]);
});

test("a row of two rooms shares its money and party, and can lose or gain a room", async (t) => {
  const desk = await openLedger(t);
  const one = { ...LEE, amount: 400000, paidAmount: 100000, adults: 7 };
  const both = { ...one, otherRoomCodes: ["Forest"] };
  const shares = async () =>
    (await desk.live())
      .map((it) => `${it.roomName} ${it.amount} ${it.paidAmount} ${it.adults}`)
      .sort();
  const shared = ["Forest 200000 50000 3", "Ocean A 200000 50000 4"];
  await desk.take(both);
  assert.deepEqual(await shares(), shared);
  await desk.take(one);
  assert.deepEqual(await shares(), ["Ocean A 400000 100000 7"]);
  await desk.take(both);
  assert.deepEqual(await shares(), shared);
});

test("a question goes when a later import mends its row, and stays while the row is only absent", async (t) => {
  const desk = await openLedger(t);
  const found = { ...LEE, checkIn: undefined, checkOut: undefined };
  const undated = { kind: "unreadable", reason: "bad_dates", found };
  const park = row("박세나", "07-20/07-21", { roomCode: "Forrest" });
  await desk.take(KIM, undated, park);
  await desk.take(KIM);
  assert.equal((await desk.why()).length, 2);
  await desk.take(KIM, LEE, { ...park, roomCode: "Forest" });
  assert.deepEqual(await desk.why(), []);
  assert.equal((await desk.stays()).length, 3);
});

test("a row that an edit has spoilt keeps its stay, which the answer then changes", async (t) => {
  const desk = await openLedger(t);
  await desk.take(KIM, LEE);
  await desk.take(KIM, { ...LEE, ...on("07-10/07-12"), roomCode: "Oecan" });
  assert.deepEqual(await desk.brief(), ["07-03/07-04", "07-10/07-11"]);
  await desk.answer("complete", { roomId: desk.room.id });
  assert.deepEqual(await desk.brief(), ["07-03/07-04", "07-10/07-12"]);
});

test("a channel's row that waits for want of a number goes when a whole export has it", async (t) => {
  const desk = await openLedger(t);
  const unread = { kind: "unreadable", reason: "damaged_id", found: LEE };
  await desk.report("yanolja", unread, { route: "file" });
  await desk.report("yanolja", { ...LEE, externalId: "Y1" }, { route: "file" });
  assert.deepEqual(
    [await desk.why(), await desk.brief()],
    [[], ["07-10/07-11"]],
  );
});

for (const order of ["list first", "message first", "connected later"]) {
  test(`a channel's row and that channel's message are one stay: ${order}`, async (t) => {
    const desk = await openLedger(t);
    const sold = { ...LEE, soldOn: "naver", guestPhone: "010-1111-2222" };
    const message = on("07-10/07-11", { externalId: "N1", guestName: "이*리" });
    if (order === "list first") await desk.connect("naver");
    if (order === "message first") await desk.report("naver", message);
    await desk.take(KIM, sold);
    await desk.report("naver", message);
    await desk.take(KIM, { ...sold, memo: "Late" });

    assert.deepEqual(
      (await desk.named("이두리")).map((it) => [
        ...[it.channelCode, it.externalId, it.guestPhone, it.amount, it.memo],
      ]),
      [["naver", "N1", "010-1111-2222", 180000, "Late"]],
    );
    assert.equal((await desk.stays()).length, 2);

    const moved = await desk.take(KIM, { ...sold, kind: "cancelled" });
    assert.equal(moved.results[1].reason, "set_by_channel");
    assert.equal((await desk.live()).length, 2);
    await desk.report("naver", { kind: "cancelled", externalId: "N1" });
    assert.equal((await desk.live()).length, 1);
    await assertReconciled(desk);
  });
}

test("a row names the guest of a link's stay if it names the channel, and asks if it names none", async (t) => {
  const desk = await openLedger(t);
  const link = await desk.link("booking");
  await link.close("07-03/07-04", "07-10/07-11");
  await desk.take(KIM, { ...LEE, soldOn: "booking" });
  assert.deepEqual(await desk.why(), ["ambiguous channel_stay"]);
  await desk.answer("join", {
    reservationId: (await desk.arriving("07-03")).id,
  });
  await link.sync();
  assert.deepEqual(
    (await desk.stays()).map((it) => [it.guestName, it.channelCode]),
    [
      ["김하나", "booking"],
      ["이두리", "booking"],
    ],
  );
});

test("a live row never joins a cancelled stay of the same guest", async (t) => {
  const desk = await openLedger(t);
  const sold = { ...LEE, externalId: "N1" };
  await desk.report("naver", [sold, { ...sold, kind: "cancelled" }]);
  await desk.take(KIM, LEE);
  await desk.editArriving("07-03", { status: "cancelled" });
  await desk.take({ ...KIM, ...on("07-05/07-06") }, LEE);
  assert.deepEqual(await desk.brief(), [
    "07-05/07-06",
    "07-10/07-11",
    "07-10/07-11 cancelled",
  ]);
});

test("a row's later dates do not take a guest out of the house", async (t) => {
  const desk = await openLedger(t);
  await desk.take(KIM, row("이두리", "07-01/07-03"));
  await desk.editArriving("07-01", { status: "checked_in" });
  await desk.take(KIM, row("이두리", "08-20/08-22"));
  assert.deepEqual(await desk.brief(), [
    "07-01/07-03 checked_in",
    "07-03/07-04",
    "08-20/08-22",
  ]);
});

test("two months' sheets that share a row are not one list", async (t) => {
  const desk = await openLedger(t);
  const shared = row("박세나", "07-31/08-02");
  await desk.take(LEE, shared);
  await desk.take(shared, row("이두리", "08-20/08-22"));
  assert.deepEqual(await desk.why(), ["ambiguous edited_row"]);
  assert.ok(await desk.arriving("07-10"));
});

test("a channel's stay under another spelling is asked about, and a row's number takes no other guest's", async (t) => {
  const desk = await openLedger(t);
  await desk.report("agoda", {
    ...LEE,
    externalId: "1",
    guestName: "Duri Lee",
  });
  await desk.take(
    { ...LEE, soldOn: "agoda" },
    { ...KIM, soldOn: "agoda", externalId: "1" },
  );
  assert.deepEqual(await desk.why(), ["ambiguous channel_stay"]);
  assert.deepEqual(await desk.brief(), ["07-03/07-04", "07-10/07-11"]);
});

test("a row whose channel is corrected goes to the right one", async (t) => {
  const desk = await openLedger(t);
  await desk.connect("naver");
  await desk.take({ ...LEE, soldOn: "naver" });
  await desk.take({ ...LEE, soldOn: "yanolja" });
  await desk.report("yanolja", { ...LEE, externalId: "Y1" });
  assert.deepEqual(
    (await desk.stays()).map((it) => it.channelCode),
    ["yanolja"],
  );
});

test("the question about a spoilt edit goes when the row is mended, or put back", async (t) => {
  const desk = await openLedger(t);
  for (const mended of [LEE, { ...LEE, ...on("07-10/07-13") }]) {
    await desk.take(KIM, LEE);
    await desk.take(KIM, { ...LEE, roomCode: "Oecan" });
    assert.deepEqual(await desk.why(), ["unreadable unknown_room"]);
    await desk.take(KIM, mended);
    assert.deepEqual([(await desk.stays()).length, await desk.why()], [2, []]);
  }
});

test("a channel's cancellation leaves the room of the same row that was taken by phone", async (t) => {
  const desk = await openLedger(t);
  await desk.report("naver", { ...LEE, externalId: "N1" });
  await desk.take({ ...LEE, otherRoomCodes: ["Forest"] });
  await desk.report("naver", { kind: "cancelled", externalId: "N1" });
  assert.deepEqual(
    (await desk.live()).map((it) => it.roomName),
    ["Forest"],
  );
});

test("after any edits of one sheet, the stays are the sheet's rows", async (t) => {
  const { app } = await openChannelDesk(t);
  const place = fc.record({
    day: fc.nat(40),
    nights: fc.integer({ min: 1, max: 3 }),
    roomCode: fc.constantFrom("Ocean", "Forest"),
    paidAmount: fc.constantFrom(0, 50000),
  });
  const edits = fc.array(
    fc.array(fc.tuple(fc.nat(5), place), { maxLength: 4 }),
    {
      minLength: 2,
      maxLength: 5,
    },
  );
  const rowOf = ([guest, { day, nights, ...more }]) => ({
    kind: "booked",
    guestName: `Guest${guest}`,
    checkIn: addDays("2027-08-01", day),
    checkOut: addDays("2027-08-01", day + nights),
    ...more,
  });
  const lineOf = (it) =>
    [
      it.guestName,
      it.roomName ?? it.roomCode,
      it.checkIn,
      it.checkOut,
      it.paidAmount,
    ].join();
  const property = fc.asyncProperty(edits, async (rounds) => {
    const owner = await addOwner(app);
    for (const name of ["Ocean", "Forest"]) await owner.addRoom({ name });
    const sheet = new Map();
    for (const round of rounds) {
      for (const [guest, at] of round) sheet.set(guest, at);
      const rows = [KIM, LEE].map((it) => ({
        ...it,
        roomCode: "Ocean",
        paidAmount: 0,
      }));
      rows.push(...[...sheet].map(rowOf));
      await importInto(owner, rows);
      assert.deepEqual(
        (await owner.stays()).map(lineOf).sort(),
        rows.map(lineOf).sort(),
      );
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 15 });
});
