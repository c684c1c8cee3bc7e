// The owner changes links, mappings and rooms while they have guests.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import {
  CHANNEL_BLOCK,
  NOT_YET_ON_SALE,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";

const CODED = on("07-20/07-22", { code: "HMAAAAAAA1" });
const briefAndAsked = async (desk) => [await desk.brief(), await desk.why()];

for (const code of ["booking", "expedia", "airbnb"]) {
  const listing = (span) => [
    on(span, code === "airbnb" && { code: `HMAAAAAA${span.slice(3, 5)}` }),
    code === "booking" ? NOT_YET_ON_SALE : CHANNEL_BLOCK,
  ];

  test(`${code}: a link that is taken off one room and added to another takes its guest along`, async (t) => {
    const desk = await openChannelDesk(t);
    const right = await desk.addRoom({ name: "Forest B" });
    const link = await desk.link(code);
    await link.list(listing("07-10/07-12"));
    await desk.delete(`/mappings/${link.mapping.id}`);
    await (await desk.link(code, right, link.calendar)).sync();
    assert.deepEqual(await briefAndAsked(desk), [["07-10/07-12"], []]);
    assert.equal((await desk.arriving("07-10")).roomId, right.id);
  });

  test(`${code}: a new address that is added before the old one goes doubles nobody`, async (t) => {
    const desk = await openChannelDesk(t);
    const old = await desk.link(code);
    await old.list(listing("07-10/07-12"));
    old.calendar.misbehave("gone");
    const link = await desk.link(code);
    await link.list(listing("07-10/07-12"));
    assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
    await desk.delete(`/mappings/${old.mapping.id}`);
    await link.sync();
    assert.deepEqual(await briefAndAsked(desk), [["07-10/07-12"], []]);
  });

  test(`${code}: two units get new addresses one after the other, and each keeps its guest`, async (t) => {
    const desk = await openChannelDesk(t, { units: 2 });
    const spans = ["07-10/07-12", "07-20/07-22"];
    const old = [await desk.link(code), await desk.link(code)];
    for (const [i, link] of old.entries()) await link.list(listing(spans[i]));
    for (const link of old) await desk.delete(`/mappings/${link.mapping.id}`);
    for (const span of spans) {
      await (await desk.link(code)).list(listing(span));
      assert.deepEqual(await briefAndAsked(desk), [spans, []]);
      desk.clock.advance(2 * HOUR_MS);
    }
  });
}

for (const [code, event, externalId] of [
  ["expedia", {}, "77"],
  ["booking", {}, "77"],
  ["stayfolio", { code: "555" }, undefined],
]) {
  test(`${code}: a mail's room is corrected to the one whose link has the same guest`, async (t) => {
    const desk = await openChannelDesk(t);
    const wrong = await desk.addRoom({ name: "Forest B" });
    const link = await desk.link(code);
    await link.list([on("07-10/07-12", event)]);
    const mapping = await desk.post(`/channels/${link.channel.id}/mappings`, {
      externalRoomCode: "Deluxe",
      roomId: wrong.id,
    });
    await desk.report(
      code,
      on("07-10/07-12", { externalId, roomCode: "Deluxe", guestName: "Jane" }),
    );
    await desk.patch(`/mappings/${mapping.id}`, { roomId: desk.room.id });
    desk.clock.advance(3 * HOUR_MS);
    await link.sync();
    assert.deepEqual(
      (await desk.live()).map((it) => [it.guestName, it.roomId]),
      [["Jane", desk.room.id]],
    );
    assert.deepEqual(await desk.why(), []);
  });
}

test("correcting a mapping leaves a guest who is in the house where they are", async (t) => {
  const desk = await openChannelDesk(t);
  const other = await desk.addRoom({ name: "Forest B" });
  const { id } = await desk.connect("naver");
  const mapping = await desk.post(`/channels/${id}/mappings`, {
    externalRoomCode: "X",
    roomId: desk.room.id,
  });
  await desk.report(
    "naver",
    on("06-29/07-03", { externalId: "1", roomCode: "X" }),
  );
  await desk.editArriving("06-29", { status: "checked_in" });
  await desk.patch(`/mappings/${mapping.id}`, { roomId: other.id });
  assert.equal((await desk.arriving("06-29")).roomId, desk.room.id);
});

test("a guest returns after the room that they were moved to is gone, and has the room that was sold", async (t) => {
  const desk = await openChannelDesk(t);
  const other = await desk.addRoom({ name: "Forest B" });
  const link = await desk.link("airbnb");
  const phoned = await desk.book(desk.room, CODED.checkIn, CODED.checkOut);
  await link.list([CODED, CHANNEL_BLOCK]);
  await desk.answer("move", { roomId: other.id });
  await desk.edit(phoned, { status: "cancelled" });
  await link.list([CHANNEL_BLOCK]);
  await desk.delete(`/rooms/${other.id}`);
  await link.list([CODED, CHANNEL_BLOCK]);
  assert.deepEqual(
    (await desk.live()).map(({ roomId }) => roomId),
    [desk.room.id],
  );
});

test("a booking that comes back for a room that is gone asks for a room", async (t) => {
  const desk = await openChannelDesk(t);
  const other = await desk.addRoom({ name: "Forest B" });
  const feed = await desk.feed();
  const send = (status) => {
    desk.clock.advance(MINUTE_MS);
    const updatedAt = new Date().toISOString();
    return feed.send(
      on("07-10/07-12", { id: "1", roomCode: other.name, status, updatedAt }),
    );
  };
  await send("confirmed");
  await send("cancelled");
  await desk.delete(`/rooms/${other.id}`);
  await send("confirmed");
  await desk.answer("map", { roomId: desk.room.id });
  assert.deepEqual(
    (await desk.live()).map(({ roomId }) => roomId),
    [desk.room.id],
  );
});

for (const [what, stop] of [
  ["removed", (desk, { mapping }) => desk.delete(`/mappings/${mapping.id}`)],
  [
    "paused",
    (desk, { channel }) =>
      desk.patch(`/channels/${channel.id}`, { status: "paused" }),
  ],
]) {
  test(`a blinking stay whose link is ${what} is still asked about, and the answer takes`, async (t) => {
    const desk = await openChannelDesk(t);
    const link = await desk.link("airbnb");
    for (const events of [[CODED], [], [CODED], []])
      await link.list([...events, CHANNEL_BLOCK]);
    await stop(desk, link);
    desk.clock.advance(2 * DAY_MS);
    await desk.app.jobs.run("missing");
    assert.deepEqual(await desk.why(), ["missing blinking"]);
    await desk.answer("cancel");
    assert.deepEqual(await briefAndAsked(desk), [
      ["07-20/07-22 cancelled"],
      [],
    ]);
  });
}

test("a booking that waits for its room when its channel is removed can be discarded", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report(
    "naver",
    on("07-10/07-12", { externalId: "1", roomCode: "X" }),
  );
  await desk.delete(`/channels/${(await desk.connect("naver")).id}`);
  assert.deepEqual(await desk.why(), ["held channel_not_connected"]);
  await desk.answer("dismiss");
  assert.equal(await desk.isFree("07-10/07-12"), true);
});

test("a brand's file and the link of the channel that it sells through give one stay", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("expedia");
  const guest = on("07-10/07-12", { guestName: "Jane" });
  await link.list([guest, CHANNEL_BLOCK]);
  await desk.report(
    "hotels-com",
    { ...guest, externalId: "77" },
    { route: "file" },
  );
  await link.sync();
  assert.deepEqual(await briefAndAsked(desk), [["07-10/07-12"], []]);
});
