import assert from "node:assert/strict";
import { test } from "node:test";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const FILE = { route: "file" };

test("an order's party is shared among its rooms, and an unread count stays unknown", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const rooms = { otherRoomCodes: ["Ocean A", "Ocean A"] };
  await desk.report(
    "agoda",
    on("07-10/07-12", { externalId: "A1", adults: 7, ...rooms }),
  );
  const stays = await desk.stays();
  assert.deepEqual(stays.map((it) => it.adults).sort(), [2, 2, 3]);
  assert.ok(stays.every(({ children }) => children === null));
});

test("requests go on the stay, apart from the owner's memo", async (t) => {
  const desk = await openChannelDesk(t);
  const booking = on("07-10/07-12", { externalId: "N1", requests: "BBQ" });
  await desk.report("naver", booking);
  await desk.editArriving("07-10", { memo: "Regular" });
  await desk.report("naver", { ...booking, isChange: true, requests: "Cot" });
  const [{ requests, memo }] = await desk.stays();
  assert.deepEqual([requests, memo], ["Cot", "Regular"]);
});

test("a party that cannot fit, with no count of rooms, holds one and asks; the answer outlasts later exports", async (t) => {
  const desk = await openChannelDesk(t, { units: 4 });
  const uncounted = (externalId, span, adults) =>
    on(span, { externalId, adults, noRoomCount: true });
  const rows = [
    uncounted("A1", "07-10/07-12", 7),
    uncounted("A2", "07-20/07-21", 2),
  ];
  await desk.report("agoda", rows, FILE);
  assert.deepEqual(await desk.why(), ["unreadable too_many_guests"]);
  assert.equal((await desk.inbox())[0].details.holdsNights, true);

  await desk.answer("complete", { units: 4 });
  await desk.report(
    "agoda",
    [...rows, uncounted("A3", "08-01/08-02", 1)],
    FILE,
  );
  assert.equal(await desk.isFree("07-10/07-11"), false);
  assert.deepEqual([(await desk.live()).length, await desk.why()], [6, []]);
});

test("a row with no room goes to the only room, to the stay that its link shows, or to the Inbox", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  const roomless = (externalId, span, more) =>
    on(span, { externalId, roomCode: undefined, ...more });
  await desk.report(
    "booking",
    roomless("B1", "07-03/07-04", { units: 2 }),
    FILE,
  );
  assert.deepEqual(await desk.brief(), ["07-03/07-04", "07-03/07-04"]);

  const link = await desk.link(
    "booking",
    await desk.addRoom({ name: "Forest" }),
  );
  await link.close("07-10/07-12");
  const rows = [roomless("B2", "07-10/07-12"), roomless("B3", "07-20/07-22")];
  await desk.report("booking", rows, FILE);
  const { externalId, roomName } = await desk.arriving("07-10");
  assert.deepEqual([externalId, roomName], ["B2", "Forest"]);
  assert.deepEqual(await desk.why(), ["unreadable no_room"]);
});
