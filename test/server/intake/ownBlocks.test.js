import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

/** A Booking.com link with an own block from tonight to 07-04, and a guest. */
async function blocked(t) {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.close("07-01/07-04", "07-10/07-12");
  const record = await desk.edit((await desk.stays())[0], { memo: "painters" });
  await desk.post(`/reservations/${record.id}/own-block`);
  const blocks = async () =>
    (await desk.get("/own-blocks")).items.map(
      (it) => `${it.from.slice(5)}/${it.to.slice(5)}`,
    );
  const seen = async () => [
    await desk.brief(),
    await blocks(),
    await desk.why(),
  ];
  return { desk, link, record, seen };
}

const AS_BLOCKED = [["07-10/07-12"], ["07-01/07-04"], []];

test("an own block is a block and no cancelled guest, takes no unit, and can be undone", async (t) => {
  const { desk, link, record, seen } = await blocked(t);
  assert.deepEqual(await seen(), AS_BLOCKED);
  const { available, warnings } = await desk.quote("07-02/07-03");
  assert.deepEqual([available, warnings[0].code], [true, "closed_on_channel"]);
  assert.equal((await desk.get(`/reservations/${record.id}`)).ownBlock, true);

  const { ownBlockId } = await desk.get(
    `/reservations/${record.id}/feed-actions`,
  );
  await desk.delete(`/own-blocks/${ownBlockId}`);
  await link.sync();
  assert.deepEqual(await seen(), [["07-01/07-04", "07-10/07-12"], [], []]);
  const [{ id, memo }] = await desk.stays();
  assert.deepEqual([id, memo], [record.id, "painters"]);
  assert.equal(
    (await desk.send("DELETE", `/own-blocks/${ownBlockId}`)).status,
    404,
  );
});

test("an own block ends when its nights reopen, and a guest beside it is a guest", async (t) => {
  const { link, seen } = await blocked(t);
  await link.close("07-01/07-06", "07-10/07-12");
  assert.deepEqual(await seen(), [
    ["07-04/07-06", "07-10/07-12"],
    ["07-01/07-04"],
    [],
  ]);
  await link.close("07-04/07-06", "07-10/07-12");
  await link.close("07-01/07-06", "07-10/07-12");
  assert.deepEqual(await seen(), [
    ["07-01/07-04", "07-04/07-06", "07-10/07-12"],
    [],
    [],
  ]);
});

for (const span of ["07-01/07-03", "07-01/07-05"]) {
  test(`after an empty calendar, ${span} on an own block's nights is not free`, async (t) => {
    const { desk, link } = await blocked(t);
    await link.list([]);
    await link.close(span, "07-10/07-12");
    assert.equal((await desk.quote("07-01/07-02")).available, false);
  });
}

test("an own block outlives a link's silence, unless it was all that the link listed", async (t) => {
  const { desk, link, seen } = await blocked(t);
  const silence = async (ms) => {
    const { events } = link.calendar;
    await link.list([]);
    desk.clock.advance(ms);
    await link.list(events);
  };
  await silence(9 * HOUR_MS);
  assert.deepEqual(await seen(), AS_BLOCKED);

  await link.list([on("07-01/07-04")]);
  await silence(5 * MINUTE_MS);
  assert.deepEqual(await desk.why(), []);
  await silence(HOUR_MS);
  assert.deepEqual(await desk.why(), ["closed_nights block_changed"]);
});

const INTERRUPTIONS = {
  async "a pause"({ desk, link }) {
    for (const status of ["paused", "connected"]) {
      await desk.patch(`/channels/${link.channel.id}`, { status });
    }
  },
  async "connecting the channel again"({ desk, link }) {
    await desk.delete(`/channels/${link.channel.id}`);
    const feedUrl = link.calendar.url;
    const mappings = [{ externalRoomCode: "A", roomId: desk.room.id, feedUrl }];
    await desk.post("/channels", { code: "booking", mappings });
  },
  async "a new address"({ desk, link }) {
    const { url } = desk.standIn.addCalendar("booking", link.calendar.events);
    await desk.patch(`/mappings/${link.mapping.id}`, { feedUrl: url });
  },
  async "taking the address out and putting it on another code"({
    desk,
    link,
  }) {
    await desk.patch(`/mappings/${link.mapping.id}`, { feedUrl: null });
    const mapping = {
      externalRoomCode: "B",
      roomId: desk.room.id,
      feedUrl: link.calendar.url,
    };
    await desk.post(`/channels/${link.channel.id}/mappings`, mapping);
  },
};

for (const [what, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`stays and own blocks outlive ${what}`, async (t) => {
    const site = await blocked(t);
    const before = await site.desk.stays();
    await interrupt(site);
    site.desk.clock.advance(2 * HOUR_MS);
    assert.equal((await site.link.sync()).health, "synced");
    assert.deepEqual(
      [await site.seen(), await site.desk.stays()],
      [AS_BLOCKED, before],
    );
  });
}
