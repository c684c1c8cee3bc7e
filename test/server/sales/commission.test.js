import assert from "node:assert/strict";
import { test } from "node:test";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import { startMailRelay } from "../../support/mailRelay.js";
import { addChannel, liveUntil, sell, sheetsOf } from "../../support/sales.js";

const MONTHS = ["06", "07", "08", "09", "10", "11"].map((it) => `2027-${it}`);

/** A channel that was connected at 15% in July, with 100,000 sold in each of MONTHS. It is now September. */
async function inSeptember(t, options) {
  const desk = await openChannelDesk(t, options);
  const channel = await addChannel(desk, "airbnb", 15);
  for (const month of MONTHS) {
    await sell(desk, channel, desk.room, `${month}-10`, `${month}-11`, {
      amount: 100000,
    });
  }
  await liveUntil(desk, "2027-09-15");
  const path = `/channels/${channel.id}`;
  const thousandsIn = async (month) =>
    (await desk.get(`/settlement?month=${month}`)).total.commission / 1000;
  return {
    desk,
    path,
    set: (commissionPct, commissionFrom) =>
      desk.patch(path, { commissionPct, commissionFrom }),
    settled: () => Promise.all(MONTHS.map(thousandsIn)),
  };
}

test("a rate set in September leaves July's settlement, spreadsheet and mail as they were", async (t) => {
  const relay = await startMailRelay(t);
  const { desk, set, settled } = await inSeptember(t, {
    environment: { SMTP_URL: relay.url },
  });
  const channel = await set(20);
  assert.equal(channel.commissionPct, 20);
  assert.deepEqual(channel.commissionRates, [
    { from: "2000-01", commissionPct: 15 },
    { from: "2027-09", commissionPct: 20 },
  ]);
  assert.deepEqual(await settled(), [15, 15, 15, 20, 20, 20]);

  const { items } = await desk.get("/settlement/stays?month=2027-07");
  assert.equal(items[0].commissionPct, 15);
  const file = await desk.send("GET", "/settlement/export?month=2027-07");
  assert.deepEqual(
    sheetsOf(file.bytes).Summary.rows[1].slice(2, 6),
    [100000, 0.15, 15000, 85000],
  );
  await desk.post("/settlement/email", {
    month: "2027-07",
    to: "tax@example.com",
  });
  assert.match(relay.received[0].text, /Commission: ₩15,000/);
});

test("rates follow one another, and a correction holds from its month on", async (t) => {
  const { set, settled } = await inSeptember(t);
  await set(12.5, "2027-08");
  await set(25);
  await set(20);
  assert.deepEqual(await settled(), [15, 15, 12.5, 20, 20, 20]);
  await set(20, "2027-08");
  assert.deepEqual(await settled(), [15, 15, 20, 20, 20, 20]);
  await set(10, "2027-07");
  assert.deepEqual(await settled(), [15, 10, 10, 10, 10, 10]);
  const { commissionRates } = await set(0, "2000-01");
  assert.deepEqual(commissionRates, [{ from: "2000-01", commissionPct: 0 }]);
  assert.deepEqual(await settled(), [0, 0, 0, 0, 0, 0]);
});

test("a later month's rate waits for it, outlasts the present rate sent again, and can be taken back", async (t) => {
  const { desk, path, set, settled } = await inSeptember(t);
  assert.equal((await set(18, "2027-11")).commissionPct, 15);
  await set(15);
  await desk.patch(path, { externalAccount: "A1" });
  assert.deepEqual(await settled(), [15, 15, 15, 15, 15, 18]);
  assert.equal((await set(15, "2027-11")).commissionRates.length, 1);

  await set(18, "2027-10");
  await liveUntil(desk, "2027-10-01");
  assert.equal((await desk.get(path)).commissionPct, 18);
});

test("this month is the property's, which begins before UTC's", async (t) => {
  const { desk, set, settled } = await inSeptember(t);
  await liveUntil(desk, "2027-09-30");
  desk.clock.set("2027-09-30T15:00:00Z");
  await set(20);
  assert.deepEqual(await settled(), [15, 15, 15, 15, 20, 20]);
});

test("a month needs a rate, and must be a month", async (t) => {
  const { desk, path } = await inSeptember(t);
  for (const [details, field] of [
    [{ commissionFrom: "2027-07" }, "commissionPct"],
    [{ commissionPct: 9, commissionFrom: "2027-13" }, "commissionFrom"],
    [{ commissionPct: 9, commissionFrom: "1999-12" }, "commissionFrom"],
  ]) {
    const { status, body } = await desk.send("PATCH", path, details);
    assert.deepEqual([status, body.field], [400, field]);
  }
});

test("a channel that is connected again has its rates, and another rate counts from this month", async (t) => {
  const { desk, path, set, settled } = await inSeptember(t);
  await set(17, "2027-08");
  await set(18, "2027-11");
  const removed = async () =>
    (await desk.get("/removed-channels")).items.map((it) => [
      it.code,
      it.commissionPct,
    ]);
  for (const commissionPct of [undefined, 17]) {
    await desk.delete(path);
    assert.deepEqual(await removed(), [["airbnb", 17]]);
    assert.deepEqual(await settled(), [15, 15, 17, 17, 17, 18]);
    assert.equal(
      (await addChannel(desk, "airbnb", commissionPct)).commissionPct,
      17,
    );
    assert.deepEqual(await settled(), [15, 15, 17, 17, 17, 18]);
  }
  await desk.delete(path);
  await addChannel(desk, "airbnb", 3);
  assert.deepEqual(await settled(), [15, 15, 17, 3, 3, 3]);
  assert.deepEqual(await removed(), []);
});
