import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { freezeClock, openDesk } from "../../../standIns/desk.js";
import { startStandInChannel } from "../../../standIns/standInChannel.js";

test(
  "pushed rates follow nightly prices, and a discount as it is made, changed and deleted",
  { timeout: 60_000 },
  async (t) => {
    const clock = freezeClock(t, "2027-07-01T03:00:00Z");
    const desk = await openDesk(t);
    const room = await desk.addRoom();
    const feed = (await startStandInChannel(t)).addFeed();
    const channel = await desk.post("/channels", {
      code: "ddnayo",
      externalAccount: "A1",
      bookingFeed: { url: feed.url },
    });
    await desk.post(`/channels/${channel.id}/mappings`, {
      externalRoomCode: "OCEAN",
      roomId: room.id,
    });
    const rateOn = (date) => feed.night("OCEAN", date)?.rate;
    async function expectSundayAt(rate) {
      while (rateOn("2027-07-11") !== rate && !t.signal.aborted) {
        clock.advance(1000);
        await desk.app.jobs.run("pushes");
        await pause(10);
      }
      assert.equal(rateOn("2027-07-10"), 150000);
    }
    const offer = {
      name: "Sundays",
      kind: "permanent",
      valueType: "percent",
      weekdays: [0],
    };
    await desk.post("/discounts", { ...offer, value: 50 });
    await expectSundayAt(150000);

    const { id } = await desk.post("/discounts", {
      ...offer,
      value: 10,
      channelIds: [channel.id],
    });
    await expectSundayAt(135000);
    await desk.patch(`/discounts/${id}`, { value: 20 });
    await expectSundayAt(120000);
    const seasons = [
      { name: "Fair", from: "2027-07-11", to: "2027-07-11", basePrice: 200000 },
    ];
    await desk.patch(`/rooms/${room.id}`, { seasons, fridayPrice: 180000 });
    await expectSundayAt(160000);
    await desk.delete(`/discounts/${id}`);
    await expectSundayAt(200000);
    assert.equal(rateOn("2027-07-09"), 180000);
  },
);
