// Each release's fixture has what that release answered.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { HOUR_MS } from "../../rules/dates.js";
import { restore } from "../../server/backups/restore.js";
import { applyReports } from "../../server/channels/intake/index.js";
import { readSettings } from "../../server/settings.js";
import { on } from "../../standIns/channelDesk.js";
import { freezeClock } from "../../standIns/desk.js";
import { copyRelease, openCopy, RELEASES } from "../support/releases.js";
import { startStandInChannel } from "../../standIns/standInChannel.js";

/** `actual` without the fields that later releases have added. */
function asKnownTo(expected, actual) {
  if (typeof expected !== "object" || !expected || !actual) return actual;
  if (Array.isArray(actual))
    return actual.map((it, i) => asKnownTo(expected[i], it));
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      asKnownTo(value, actual[key]),
    ]),
  );
}

const isTask = ({ kind }) => kind === "close_by_hand";

/** Later releases also ask for lowered counts and unread links, so only the full nights of by-hand channels compare. */
const comparableInbox = ({ items }) => ({
  questions: items.filter((item) => !isTask(item)),
  toClose: items
    .filter((item) => isTask(item) && item.details.reason !== "link")
    .flatMap(({ details }) =>
      details.ranges
        .filter(({ available }) => available === 0)
        .map(({ roomId, from, to }) => [roomId, from, to].join()),
    )
    .sort(),
});

async function openRelease(t, format, { asBackup } = {}) {
  const dataDir = copyRelease(t, format);
  const release = JSON.parse(
    fs.readFileSync(path.join(dataDir, "answers.json")),
  );
  const clock = freezeClock(t, release.now);
  if (asBackup) {
    await restore(
      readSettings({ DATA_DIR: dataDir }),
      path.join(RELEASES, format),
    );
  }
  return { ...release, clock, ...(await openCopy(t, dataDir)) };
}

for (const format of fs.readdirSync(RELEASES)) {
  test(`a database of ${format} opens whole, and takes a booking`, async (t) => {
    const { owner, answers } = await openRelease(t, format);
    for (const [url, answer] of Object.entries(answers)) {
      const comparable = url === "/inbox" ? comparableInbox : (it) => it;
      const expected = comparable(answer);
      const actual = comparable(await owner.get(url));
      assert.deepEqual(asKnownTo(expected, actual), expected, url);
    }

    const { amount } = await owner.post("/reservations", {
      id: crypto.randomUUID(),
      source: "onsite",
      roomId: answers["/rooms"].items[0].id,
      checkIn: "2027-09-01",
      checkOut: "2027-09-03",
      guestName: "Walk-in",
    });
    assert.equal(amount, 270000);
  });

  test(`a backup of ${format} is restored over a database of that format`, async (t) => {
    const { owner, answers } = await openRelease(t, format, { asBackup: true });
    const [stays, actual] = [
      answers["/reservations"],
      await owner.get("/reservations"),
    ];
    assert.deepEqual(asKnownTo(stays, actual), stays);
    const [{ details }] = (await owner.get("/inbox?kind=restored")).items;
    assert.deepEqual([details.isCarried, details.lostStays], [true, []]);
  });
}

/** Serves again what the release's links and open feed last gave. The feed starts from its first booking. */
async function serveSites(t, { owner, sites }) {
  const standIn = await startStandInChannel(t);
  const calendars = {};
  for (const { mappingId, dialect, events } of sites.links) {
    calendars[dialect] = standIn.addCalendar(dialect, events);
    await owner.patch(`/mappings/${mappingId}`, {
      feedUrl: calendars[dialect].url,
    });
  }
  const feed = standIn.addFeed();
  feed.publish(...sites.feed.bookings);
  await owner.patch(`/channels/${sites.feed.channelId}`, {
    bookingFeed: { url: feed.url },
  });
  async function syncAll() {
    for (const { channelId } of [...sites.links, sites.feed]) {
      const { lastError } = await owner.post(
        `/channels/${channelId}/sync?wait=true`,
      );
      assert.equal(lastError, null);
    }
  }
  return { calendars, syncAll };
}

for (const format of ["format-1-channels", "format-2", "format-3"]) {
  test(`syncing on from ${format} changes nothing and asks nothing new`, async (t) => {
    const release = await openRelease(t, format);
    const { app, owner, clock } = release;
    const state = async () => ({
      stays: (await owner.get("/reservations")).items,
      asked: (await owner.get("/inbox")).items.map((it) => [
        it.id,
        it.kind,
        it.createdAt,
      ]),
      blocks: await owner.get("/own-blocks"),
      notices: await owner.get("/notices"),
    });
    const before = await state();
    await app.jobs.run("inputs");
    const { syncAll } = await serveSites(t, release);
    assert.deepEqual(await state(), before);
    for (const hours of [0, 7]) {
      clock.advance(hours * HOUR_MS);
      await syncAll();
      assert.deepEqual(await state(), before);
    }
  });

  test(`what ${format} remembered still counts`, async (t) => {
    const release = await openRelease(t, format);
    const { app, owner } = release;
    const { calendars, syncAll } = await serveSites(t, release);
    const { items: channels } = await owner.get("/channels");
    const { items: rooms } = await owner.get("/rooms");
    const stayOf = async (number) =>
      (await owner.get(`/reservations?q=${number}`)).items[0];
    const tell = (code, report) =>
      applyReports(app, {
        propertyId: channels[0].propertyId,
        channel: channels.find((it) => it.code === code),
        route: "message",
        reports: [{ kind: "booked", roomCode: "Ocean A", ...report }],
      });

    await tell("naver", on("09-10/09-12", { externalId: "N-EARLY" }));
    assert.equal((await stayOf("N-EARLY")).status, "cancelled");
    calendars.airbnb.events.push(on("09-10/09-12", { code: "HMFIXTURE9" }));
    calendars.booking.events.push(on("08-12/08-14"));
    await syncAll();
    assert.equal((await stayOf("HMFIXTURE9")).status, "cancelled");
    const vanished = await owner.get(
      "/reservations?from=2027-08-13&to=2027-08-13",
    );
    assert.deepEqual(
      vanished.items.map((it) => it.status),
      ["confirmed"],
    );

    for (const adults of [undefined, 2]) {
      await tell(
        "naver",
        on("07-18/07-20", { externalId: "N-CHANGED", adults }),
      );
    }
    assert.equal((await stayOf("N-CHANGED")).checkOut, "2027-07-21");
    await tell(
      "booking",
      on("07-20/07-21", { externalId: "4000000001", roomCode: "Pine" }),
    );
    assert.equal((await stayOf("4000000001")).checkOut, "2027-07-22");

    const block = (await owner.get("/own-blocks")).items.find(
      (it) => it.reservationId,
    );
    await owner.delete(`/own-blocks/${block.id}`);
    const guest = await owner.get(`/reservations/${block.reservationId}`);
    assert.deepEqual(
      [guest.checkIn, guest.status],
      ["2027-07-17", "confirmed"],
    );

    const [waiting] = (await owner.get("/inbox?kind=unmapped_room")).items;
    await owner.post(`/inbox/${waiting.id}/resolve`, {
      action: "map",
      roomId: rooms[0].id,
    });
    assert.equal((await stayOf("N-WAIT")).guestName, "Guest Three");
  });
}

test("format-3's taught layout, booking by hand and own list go on working", async (t) => {
  const { app, owner } = await openRelease(t, "format-3");
  for (const text of [
    "<별밤> 51003/9.25/1박/Yard/홍길동/90,000원",
    "<별밤> 51005/11.3/3박/Yard/이솔/300,000원",
  ]) {
    await owner.post("/intake/messages", { text });
  }
  const { id: propertyId } = await owner.get("/properties/current");
  const row = (guestName, span) =>
    on(span, { kind: "booked", roomCode: "Yard", guestName });
  await applyReports(app, {
    propertyId,
    route: "list",
    reports: [
      row("Listed One", "10-01/10-02"),
      row("Listed Two", "10-20/10-21"),
    ],
  });

  const { items } = await owner.get("/reservations?from=2027-09-25");
  assert.deepEqual(
    items
      .filter(({ roomName }) => roomName === "Yard")
      .map((it) => [it.checkIn.slice(5), it.amount]),
    [
      ["09-25", 90000],
      ["09-27", null],
      ["10-01", null],
      ["10-20", null],
      ["11-03", 300000],
    ],
  );
});

test("format-1's stays are found by their memo, and by the name behind a mask", async (t) => {
  const { owner } = await openRelease(t, "format-1");
  const found = async (q, field) =>
    (await owner.get(`/reservations?q=${encodeURIComponent(q)}`)).items.map(
      (stay) => stay[field],
    );
  assert.deepEqual(await found("늦은 도착", "memo"), ["늦은 도착"]);
  assert.deepEqual(await found("박바다", "guestName"), ["박*다"]);
});
