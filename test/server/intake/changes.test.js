// A booking changes its dates, room or number, and its routes tell of that in any order.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import {
  CHANNEL_BLOCK,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";

const FILE = { route: "file" };
const now = () => new Date().toISOString();
const changeTo = (span, more) =>
  on(span, { externalId: "1", isChange: true, reportedAt: now(), ...more });

for (const route of ["message", "file"]) {
  test(`a link drops a guest whom a ${route} then puts in a room with no link, and that room is held`, async (t) => {
    const desk = await openChannelDesk(t);
    const other = await desk.addRoom({ name: "Forest B" });
    const link = await desk.link("airbnb");
    await link.list([on("07-10/07-12", { code: "HMAAAAAAA1" }), CHANNEL_BLOCK]);
    desk.clock.advance(DAY_MS);
    const move = changeTo("07-10/07-12", {
      externalId: "HMAAAAAAA1",
      roomCode: other.name,
    });
    desk.clock.advance(MINUTE_MS);
    await link.list([CHANNEL_BLOCK]);
    await desk.report("airbnb", move, { route });
    assert.equal(await desk.isFree("07-10/07-12", other), false);
    await desk.answer("restore");
    assert.deepEqual(
      (await desk.live()).map(({ roomId }) => roomId),
      [other.id],
    );
  });
}

test("a link reopens a guest's old nights before it closes the new, and the mail comes between", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.close("07-10/07-12");
  await desk.report("booking", on("07-10/07-12", { externalId: "1" }), FILE);
  desk.clock.advance(DAY_MS);
  const change = changeTo("07-20/07-22");
  desk.clock.advance(MINUTE_MS);
  await link.close();
  await desk.report("booking", change);
  assert.equal(await desk.isFree("07-20/07-22"), false);
  await link.close("07-20/07-22");
  assert.deepEqual(
    [(await desk.live()).map((it) => it.externalId), await desk.why()],
    [["1"], []],
  );
});

test("a link shows a change as a new event, and the mail makes the two records one", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("expedia");
  const guestName = "Jane Doe";
  await link.list([on("07-10/07-12", { guestName }), CHANNEL_BLOCK]);
  await desk.report(
    "expedia",
    on("07-10/07-12", { externalId: "1", guestName }),
  );
  await desk.editArriving("07-10", { memo: "cot" });
  desk.clock.advance(DAY_MS);
  await link.list([on("07-20/07-22", { guestName }), CHANNEL_BLOCK]);
  await desk.report("expedia", changeTo("07-20/07-22", { guestName }));
  desk.clock.advance(2 * HOUR_MS);
  await link.sync();
  assert.deepEqual(
    (await desk.live()).map((it) => [it.checkIn, it.externalId, it.memo]),
    [["2027-07-20", "1", "cot"]],
  );
});

test("an open feed's cancellation with no time does not outweigh the booking that follows it", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = await desk.feed();
  await feed.send(on("07-10/07-12", { id: "1", updatedAt: now() }));
  desk.clock.advance(HOUR_MS);
  const again = on("07-10/07-13", { id: "1", updatedAt: now() });
  desk.clock.advance(2 * MINUTE_MS);
  await feed.send({ id: "1", status: "cancelled" }, again);
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
});

test("an order that comes back does so without the room that it had dropped", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const later = (report) => {
    desk.clock.advance(HOUR_MS);
    return desk.report("naver", { ...report, reportedAt: now() });
  };
  await later(
    on("07-10/07-12", { externalId: "1", otherRoomCodes: ["Ocean A"] }),
  );
  await later(changeTo("07-10/07-12"));
  await desk.answer("cancel");
  await later({ kind: "cancelled", externalId: "1" });
  await later(changeTo("07-11/07-13"));
  assert.equal((await desk.live()).length, 1);
});

test("an undated change of room that disagrees with a file is asked about", async (t) => {
  const desk = await openChannelDesk(t);
  const other = await desk.addRoom({ name: "Forest B" });
  await desk.report("naver", on("07-10/07-12", { externalId: "1" }), FILE);
  await desk.report(
    "naver",
    changeTo("07-10/07-12", { roomCode: other.name, reportedAt: undefined }),
  );
  assert.deepEqual(await desk.why(), ["held change_unsure"]);
});

test("while the owner is asked about new dates for a guest in the house, they are held", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", on("07-01/07-03", { externalId: "1" }));
  await desk.editArriving("07-01", { status: "checked_in" });
  await desk.report("naver", changeTo("07-10/07-12"));
  assert.deepEqual(
    [await desk.brief(), await desk.isFree("07-10/07-12")],
    [["07-01/07-03 checked_in"], false],
  );
});

for (const isCancelledFirst of [false, true]) {
  test(`a guest in the house who extends under a new number keeps their record (old number's mail first: ${isCancelledFirst})`, async (t) => {
    const desk = await openChannelDesk(t);
    await desk.report("naver", on("07-01/07-03", { externalId: "1" }));
    await desk.editArriving("07-01", {
      status: "checked_in",
      paidAmount: 5000,
    });
    const mails = [
      on("07-01/07-05", { externalId: "2", replacesExternalId: "1" }),
      { kind: "cancelled", externalId: "1" },
    ];
    for (const mail of isCancelledFirst ? mails.toReversed() : mails)
      await desk.report("naver", mail);
    const { externalId, paidAmount } = await desk.arriving("07-01");
    assert.deepEqual(
      [await desk.brief(), await desk.why(), externalId, paidAmount],
      [["07-01/07-05 checked_in"], [], "2", 5000],
    );
  });
}

test("a file's bookings find the right one of two units' links, though none is a whole event", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  await (await desk.link("booking")).close("07-10/07-18");
  await (await desk.link("booking")).close("07-12/07-15");
  const spans = ["07-12/07-14", "07-14/07-15", "07-10/07-16", "07-16/07-18"];
  await desk.report(
    "booking",
    spans.map((span, i) => on(span, { externalId: `N${i}` })),
    FILE,
  );
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [spans.toSorted(), []],
  );
});

test("a message that cannot be read takes no second unit once a link has its stay", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  const link = await desk.link("airbnb");
  const found = on("07-10/07-12", {
    externalId: "HMAAAAAAA1",
    roomCode: "Ocean A",
  });
  await desk.report("airbnb", {
    kind: "unreadable",
    reason: "unknown_kind",
    text: "x",
    found,
  });
  await link.list([on("07-10/07-12", { code: "HMAAAAAAA1" })]);
  assert.equal(await desk.isFree("07-10/07-12"), true);
});

test("a change that a later one undid can be made again in the same words", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", on("07-10/07-12", { externalId: "1" }));
  for (const span of ["07-20/07-22", "07-10/07-12", "07-20/07-22"]) {
    desk.clock.advance(HOUR_MS);
    await desk.report("naver", changeTo(span), { text: `Changed to ${span}` });
  }
  assert.deepEqual(await desk.brief(), ["07-20/07-22"]);
});
