import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import { syncsInHand } from "../../../server/channels/sources/index.js";
import { on } from "../../../standIns/channelDesk.js";
import { openClosingDesk } from "../../support/closingDesk.js";
import { freezeClock, openDesk, PASSWORD } from "../../../standIns/desk.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";
import { startMailRelay } from "../../support/mailRelay.js";

async function putBack({ app, clock }, ms = DAY_MS) {
  await app.jobs.run("clock");
  clock.advance(-ms);
  await app.jobs.run("clock");
}

async function poll({ app, clock }, afterMs = 0) {
  clock.advance(afterMs);
  await app.jobs.run("polls");
  await syncsInHand(app);
}

for (const [name, ms] of Object.entries({
  "an hour": HOUR_MS,
  "a day": DAY_MS,
})) {
  test(`with the clock put back ${name}, links are polled and failed ones tried again`, async (t) => {
    const desk = await openClosingDesk(t);
    const [good, failing] = [
      await desk.link("airbnb"),
      await desk.link("agoda"),
    ];
    failing.calendar.misbehave("error");
    await poll(desk);
    failing.calendar.misbehave(null);
    good.calendar.events = [on("07-10/07-12")];
    failing.calendar.events = [on("07-20/07-22")];

    await putBack(desk, ms);
    await poll(desk);
    assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-22"]);
    good.calendar.events.push(on("07-14/07-15"));
    await poll(desk, MINUTE_MS);
    assert.equal((await desk.live()).length, 2);
    await poll(desk, 4 * MINUTE_MS);
    assert.equal((await desk.live()).length, 3);
  });
}

test("a clock put back while the server was stopped is noticed, and a right one ends no wait", async (t) => {
  const desk = await openClosingDesk(t);
  const { calendar } = await desk.link("airbnb");
  await poll(desk);
  calendar.events = [on("07-10/07-12")];
  await putBack(desk, 0);
  await poll(desk);
  assert.deepEqual(await desk.brief(), []);

  t.mock.timers.reset();
  const unwatched = await openClosingDesk(t);
  await unwatched.link("airbnb", unwatched.room, calendar);
  calendar.events = [];
  await poll(unwatched);
  calendar.events = [on("07-10/07-12")];
  unwatched.clock.advance(-DAY_MS);
  await unwatched.app.jobs.run("clock");
  await poll(unwatched);
  assert.deepEqual(await unwatched.brief(), ["07-10/07-12"]);
});

test("a failed push and a refused mail are tried again", async (t) => {
  const relay = await startMailRelay(t);
  const environment = {
    SMTP_URL: relay.url,
    PUBLIC_URL: "https://desk.example.com",
  };
  const desk = await openClosingDesk(t, { environment });
  const feed = await desk.sellOnFeed();
  await desk.push();
  feed.refusePushes(true);
  relay.refusing = true;
  await desk.take("07-10/07-11");
  await desk.post("/staff/invite", { email: "staff@example.com" });
  await desk.app.jobs.run("clock");
  await desk.push();
  await desk.app.jobs.run("mail");
  feed.refusePushes(false);
  relay.refusing = false;

  await putBack(desk, 3 * HOUR_MS);
  await desk.push();
  await desk.app.jobs.run("mail");
  assert.deepEqual([feed.lastPush(), relay.received.length], [["07-10 0"], 1]);
});

test("a lock on signing in does not grow, and an invitation keeps its week", async (t) => {
  const desk = await openClosingDesk(t);
  const { email, token } = await desk.post("/staff/invite", {
    email: "staff@example.com",
  });
  const signIn = async (password) =>
    (await desk.send("POST", "/auth/sign-in", { email: desk.email, password }))
      .status;
  for (let tries = 0; tries < 10; tries++) await signIn("wrong");
  assert.equal(await signIn(PASSWORD), 429);

  await putBack(desk);
  desk.clock.advance(15 * MINUTE_MS);
  assert.equal(await signIn(PASSWORD), 200);
  await desk.post("/auth/sign-up", { email, token, password: PASSWORD });
});

imapTest("a mailbox that waits to be tried again is", async (t) => {
  const desk = await openMailDesk(t);
  await desk.put("/mailbox", desk.dovecot.account);
  const retryAt = new Date(Date.now() + MINUTE_MS).toISOString();
  await desk.app.db.updateTable("mailboxes").set({ retryAt }).execute();
  await desk.deliver(naverMail(1));
  await putBack(desk);
  await desk.untilListed(1);
  assert.deepEqual(await desk.numbers(), [1]);
});

test("an echo that outlasts its stay is asked about in its usual time", async (t) => {
  const desk = await openClosingDesk(t);
  const link = await desk.link("booking");
  await link.close();
  const stay = await desk.take("07-10/07-12");
  await link.readExport();
  await link.close("07-10/07-12");
  await desk.answer("dismiss");
  await desk.edit(stay, { status: "cancelled" });
  await link.readExport();

  await putBack(desk);
  await poll(desk, 3 * HOUR_MS);
  assert.deepEqual(await desk.why(), ["closed_nights lingering"]);
});

test("backups go on, one a day, and push none out before its time", async (t) => {
  const clock = freezeClock(t, "2027-07-01T03:00:00Z");
  const { app } = await openDesk(t, { onDisk: true });
  const kept = () => fs.readdirSync(path.join(app.settings.dataDir, "backups"));
  async function run(times, stepMs) {
    for (let turn = 0; turn < times; turn++) {
      clock.advance(stepMs);
      await app.jobs.run("backup");
    }
  }
  await run(14, DAY_MS);
  const before = kept();

  clock.advance(-DAY_MS);
  await run(8, 3 * HOUR_MS + MINUTE_MS);
  const added = kept().filter((name) => !before.includes(name));
  assert.deepEqual(
    [kept().length, added.map((name) => name.slice(0, 10))],
    [16, ["2027-07-14", "2027-07-15"]],
  );
  clock.set("2020-01-01T00:00:00Z");
  await run(3, HOUR_MS);
  assert.equal(kept().length, 17);
});
