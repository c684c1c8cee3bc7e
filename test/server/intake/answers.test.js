// An answer does what its card says and no more, also when things have changed since it was asked.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "../../../rules/dates.js";
import {
  CHANNEL_BLOCK,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";

const UNVERIFIED = { trust: "unverified" };
const now = () => new Date().toISOString();

test("believing a stranger's cancellation is not yet cancelling a guest who has checked in", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", on("07-01/07-04", { externalId: "1" }));
  await desk.report(
    "naver",
    { kind: "cancelled", externalId: "1" },
    UNVERIFIED,
  );
  await desk.editArriving("07-01", { status: "checked_in" });
  await desk.answer("apply");
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-01/07-04 checked_in"], ["held cancel_checked_in"]],
  );
});

test("messages that are believed out of order count by their own dates", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report(
    "naver",
    [
      on("07-20/07-22", { externalId: "1", isChange: true, reportedAt: now() }),
      on("07-10/07-12", {
        externalId: "1",
        reportedAt: "2027-06-01T00:00:00Z",
      }),
    ],
    UNVERIFIED,
  );
  for (const { id } of await desk.inbox())
    await desk.post(`/inbox/${id}/resolve`, { action: "apply" });
  assert.deepEqual(await desk.brief(), ["07-20/07-22"]);
});

test("a booking is not joined to a stay that was cancelled since the question", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  const link = await desk.link("hipcamp");
  await link.list(
    [1, 2].map((n) => on("07-10/07-12", { uid: `hipcamp-bookings-${n}` })),
  );
  await desk.report("hipcamp", on("07-10/07-12", { externalId: "1" }));
  const [{ id, stays }] = await desk.inbox();
  await desk.edit(stays[0], { status: "cancelled" });
  const { body } = await desk.send("POST", `/inbox/${id}/resolve`, {
    action: "join",
    reservationId: stays[0].id,
  });
  assert.equal(body.code, "already_cancelled");
});

test("restoring one room of an order leaves the other's check-in", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const order = { externalId: "1", otherRoomCodes: ["Ocean A"] };
  await desk.report("naver", on("07-01/07-03", order));
  const [first, second] = await desk.stays();
  await desk.edit(first, { status: "checked_in" });
  await desk.edit(second, { status: "cancelled" });
  desk.clock.advance(HOUR_MS);
  await desk.report(
    "naver",
    on("07-01/07-04", { ...order, isChange: true, reportedAt: now() }),
  );
  await desk.answer("restore");
  assert.deepEqual(await desk.brief(), [
    "07-01/07-04",
    "07-01/07-04 checked_in",
  ]);
});

test("completing an order that could not be read gives every room of it", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const found = {
    kind: "booked",
    externalId: "1",
    roomCode: "Ocean A",
    otherRoomCodes: ["Ocean A"],
  };
  await desk.report("naver", {
    kind: "unreadable",
    reason: "no_dates",
    text: "x",
    found,
  });
  await desk.answer("complete", { roomId: desk.room.id, ...on("07-10/07-12") });
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-10/07-12"]);
});

test("completing an event that has a stay already corrects that stay", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("other");
  await link.list([on("07-10/07-12", { uid: "a" }), CHANNEL_BLOCK]);
  await link.list([on("07-12/07-10", { uid: "a" }), CHANNEL_BLOCK]);
  await desk.answer("complete", { roomId: desk.room.id, ...on("07-10/07-13") });
  await link.sync();
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-13"], []],
  );
});

test("a row that the owner discarded is not asked about by the next export", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("expedia")).list([on("07-10/07-12"), CHANNEL_BLOCK]);
  const row = on("07-10/07-12", { kind: "cancelled", externalId: "OLD" });
  await desk.report("expedia", [row], { route: "file" });
  await desk.answer("dismiss");
  desk.clock.advance(DAY_MS);
  await desk.report("expedia", [row, on("09-01/09-02", { externalId: "N" })], {
    route: "file",
  });
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-12", "09-01/09-02"], []],
  );
});

test("undoing an own block gives its stay to the mail that waited for one", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("booking")).close("07-10/07-12");
  await desk.post(
    `/reservations/${(await desk.arriving("07-10")).id}/own-block`,
  );
  await desk.report("booking", {
    externalId: "1",
    roomCode: undefined,
    checkIn: "2027-07-10",
  });
  const [block] = (await desk.get("/own-blocks")).items;
  await desk.delete(`/own-blocks/${block.id}`);
  assert.deepEqual(
    [(await desk.arriving("07-10")).externalId, await desk.why()],
    ["1", []],
  );
});

test("nights that return to a stay which was joined to the next shorten neither", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  for (const span of ["07-10/07-14", "07-10/07-17", "07-12/07-17"])
    await link.close(span);
  const [first, next] = [
    await desk.arriving("07-12"),
    await desk.arriving("07-14"),
  ];
  await desk.post(`/reservations/${first.id}/join`, { otherId: next.id });
  desk.clock.advance(2 * DAY_MS);
  await link.close("07-10/07-17");
  assert.deepEqual(
    (await desk.live()).map(({ checkIn, checkOut }) => ({ checkIn, checkOut })),
    [on("07-10/07-17")],
  );
});
