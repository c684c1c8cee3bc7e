import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays } from "../../../rules/dates.js";
import { everyStay, install } from "../../support/installation.js";
import { MAIN } from "../../support/serverProcess.js";

const KILLS = 100;

const nightNumber = (n) => [
  addDays("2040-01-01", n % 900),
  addDays("2040-01-02", n % 900),
];
const sorted = (values) => [...values].sort();

test("killed a hundred times amid writes and syncs, it loses and doubles nothing", async (t) => {
  const site = await install(t);
  const { owner, room, feed, syncUrl } = site;
  const calendar = site.standIn.addCalendar("airbnb");
  const airbnb = await owner.post("/channels", { code: "airbnb" });
  await owner.post(`/channels/${airbnb.id}/mappings`, {
    externalRoomCode: "1",
    roomId: room.id,
    feedUrl: calendar.url,
  });
  const syncUrls = [syncUrl, `/channels/${airbnb.id}/sync?wait=true`];
  const acknowledged = new Set();
  const published = [];
  let unanswered = null;
  let [server, client] = [site.server, owner];

  for (let kill = 0; kill < KILLS; kill++) {
    let answered;
    const firstAnswer = new Promise((resolve) => (answered = resolve));
    const writing = (async () => {
      for (;;) {
        // Only a write that got no answer is sent again, as the app's queue does.
        unanswered ??= owner.bookingFor(
          room,
          ...nightNumber(acknowledged.size),
        );
        acknowledged.add((await client.post("/reservations", unanswered)).id);
        unanswered = null;
        answered();
      }
    })();
    await Promise.race([firstAnswer, writing]);

    for (let i = 0; i < 8; i++) {
      const id = `HM${String(published.length).padStart(8, "0")}`;
      const [checkIn, checkOut] = nightNumber(published.push(id));
      if (i === 0) calendar.events.push({ code: id, checkIn, checkOut });
      else
        feed.publish({
          id,
          status: "confirmed",
          roomCode: room.name,
          checkIn,
          checkOut,
        });
    }
    const callsBefore = feed.bookings.requests.length;
    const syncs = Promise.allSettled(syncUrls.map((url) => client.post(url)));
    const ended = Promise.allSettled([writing, syncs]);
    // The kill is timed from the sync's first call. One sync in ten may finish,
    // so that on a slow machine the backlog stays within one sync's pages.
    while (feed.bookings.requests.length === callsBefore) await sleep(2);
    await (kill % 10 === 0 ? syncs : sleep((kill * 37) % 180));
    await server.stop("SIGKILL");
    const [{ reason }] = await ended;
    assert.ok(
      reason instanceof TypeError,
      `only the kill ends the writes: ${reason}`,
    );
    ({ server, client } = await site.startAgain());
  }

  acknowledged.add((await client.post("/reservations", unanswered)).id);
  for (const url of syncUrls) await client.post(url);
  const stays = await everyStay(client);
  const [direct, fromChannels] = [
    stays.filter((it) => !it.channelId),
    stays.filter((it) => it.channelId),
  ];
  assert.deepEqual(sorted(direct.map(({ id }) => id)), sorted(acknowledged));
  assert.deepEqual(sorted(fromChannels.map((it) => it.externalId)), published);
  assert.ok(stays.every((it) => it.status === "confirmed" && it.version === 1));
});

test("SIGTERM answers the request in hand, then exits cleanly", async (t) => {
  const { server, owner, room, startAgain } = await install(t);
  const booking = owner.bookingFor(room, ...nightNumber(1));
  const text = JSON.stringify(booking);
  const body = new TransformStream();
  const writer = body.writable.getWriter();
  const answer = fetch(`${server.origin}/reservations`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${owner.token}`,
      "content-type": "application/json",
    },
    body: body.readable,
    duplex: "half",
  });
  await writer.write(Buffer.from(text.slice(0, 20)));
  await fetch(`${server.origin}/events`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  await owner.get("/rooms");

  const exited = server.stop("SIGTERM");
  while (
    await fetch(`${server.origin}/health`).then(
      (it) => it.ok,
      () => false,
    )
  );
  await writer.write(Buffer.from(text.slice(20)));
  await writer.close();
  assert.deepEqual([(await answer).status, await exited], [201, 0]);
  const { client } = await startAgain();
  assert.deepEqual(
    (await everyStay(client)).map(({ id }) => id),
    [booking.id],
  );
});

test("a disk that takes no more is a clear error, and loses nothing", async (t) => {
  const site = await install(t);
  await site.server.stop();
  // The limit on file size makes real writes fail, as a full disk does.
  const command = [
    "sh",
    "-c",
    `ulimit -f 2000; exec "$0" "$1"`,
    process.execPath,
    MAIN,
  ];
  const full = await site.startAgain(site.dataDir, { command });
  const saved = [];
  let answer;
  do {
    const booking = site.owner.bookingFor(
      site.room,
      ...nightNumber(saved.length),
    );
    answer = await full.client.send("POST", "/reservations", booking);
  } while (answer.status === 201 && saved.push(answer.body.id) < 500);

  assert.deepEqual([answer.status, answer.body.code], [507, "disk_full"]);
  assert.equal((await everyStay(full.client)).length, saved.length);
  await full.server.stop();
  const { client } = await site.startAgain();
  assert.deepEqual(
    sorted((await everyStay(client)).map(({ id }) => id)),
    sorted(saved),
  );
});
