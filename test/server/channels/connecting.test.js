import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { syncsInHand } from "../../../server/channels/sources/index.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { addOwner } from "../../../standIns/desk.js";

const STAY = on("07-10/07-12", { code: "HMAAAA1111" });

async function refusalOf(client, ...request) {
  const { status, body } = await client.send(...request);
  return [status, body.code, body.field].filter(Boolean).join(" ");
}

test("a channel starts with its usual commission, says what it waits for, and connects once", async (t) => {
  const desk = await openChannelDesk(t);
  const [naver, airbnb] = [
    await desk.connect("naver"),
    await desk.connect("airbnb"),
  ];
  assert.deepEqual(
    [naver.commissionPct, naver.health, naver.closesByHand],
    [3, "waiting_for_message", true],
  );
  assert.deepEqual([airbnb.health, airbnb.closesByHand], ["needs_link", false]);
  for (const [body, refusal] of [
    [{ code: "NAVER" }, /^422 channel_connected/],
    [{ code: "nowhere" }, /^400 .* code$/],
    [{ code: "agoda", commissionPct: 101 }, /^400 .* commissionPct$/],
    [{ code: "agoda", bookingFeed: { url: "ftp://a.example" } }, /^400 /],
  ]) {
    assert.match(await refusalOf(desk, "POST", "/channels", body), refusal);
  }
});

test("connecting with any refused mapping saves nothing, and sending it again makes one channel", async (t) => {
  const desk = await openChannelDesk(t);
  const taken = await desk.link("booking");
  const pine = await desk.addRoom({ name: "Pine" });
  const strangers = await (await addOwner(desk.app)).addRoom();
  const [first, second] = [desk.room, pine].map(({ id, name }) => ({
    externalRoomCode: name,
    roomId: id,
    feedUrl: desk.standIn.addCalendar("airbnb").url,
  }));
  const form = (more) => ({
    code: "airbnb",
    externalAccount: "A1",
    mappings: [first, { ...second, ...more }],
  });
  const codes = async () =>
    (await desk.get("/channels")).items.map(({ code }) => code);

  for (const [more, refusal] of [
    [{ feedUrl: "my calendar" }, "400 invalid_input mappings.1.feedUrl"],
    [{ feedUrl: taken.calendar.url }, "422 link_in_use mappings.1.feedUrl"],
    [{ feedUrl: first.feedUrl }, "422 link_in_use mappings.1.feedUrl"],
    [{ roomId: null }, "422 link_needs_room mappings.1.roomId"],
    [{ roomId: strangers.id }, "404 not_found mappings.1.roomId"],
    [
      { externalRoomCode: first.externalRoomCode },
      "422 room_code_taken mappings.1.externalRoomCode",
    ],
  ]) {
    assert.equal(
      await refusalOf(desk, "POST", "/channels", form(more)),
      refusal,
    );
    assert.deepEqual(await codes(), ["booking"]);
  }

  const { id } = await desk.post("/channels", form());
  assert.deepEqual(await codes(), ["airbnb", "booking"]);
  const { items } = await desk.get(`/channels/${id}/mappings`);
  assert.deepEqual(
    items.map((it) => pick(it, Object.keys(first))),
    [first, second],
  );

  await desk.delete(`/channels/${id}`);
  await desk.send("POST", "/channels", form({ roomId: null }));
  assert.deepEqual(await codes(), ["booking"]);
});

test("an open feed that is connected with its rooms is read at once", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = desk.standIn.addFeed();
  feed.publish(
    on("07-10/07-12", { id: "1", status: "confirmed", roomCode: "R7" }),
  );
  await desk.connect("ddnayo", {
    bookingFeed: { url: feed.url },
    mappings: [{ externalRoomCode: "R7", roomId: desk.room.id }],
  });
  await desk.app.jobs.run("polls");
  await syncsInHand(desk.app);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a removed channel keeps its stays, and connecting it again doubles none", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar, list, sync } = await desk.link("airbnb");
  await list([STAY]);
  await desk.delete(`/channels/${channel.id}`);
  assert.deepEqual((await desk.get("/channels")).items, []);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);

  const again = await desk.post("/channels", { code: "airbnb" });
  await desk.post(`/channels/${again.id}/mappings`, {
    externalRoomCode: "Ocean",
    roomId: desk.room.id,
    feedUrl: calendar.url,
  });
  assert.equal((await sync()).health, "synced");
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a code names one room, and a link serves one mapping", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, calendar } = await desk.link("airbnb");
  const pine = await desk.addRoom({ name: "Pine" });
  const path = `/channels/${channel.id}/mappings`;
  const mapping = { externalRoomCode: "Pine 1", roomId: pine.id };
  const first = await desk.post(path, mapping);
  assert.equal((await desk.post(path, mapping)).id, first.id);
  for (const [more, refusal] of [
    [
      { externalRoomCode: "pine1", roomId: desk.room.id },
      /^422 room_code_taken/,
    ],
    [{ feedUrl: calendar.url.replace("http:", "webcal:") }, /^422 link_in_use/],
    [{ roomId: null, feedUrl: `${calendar.url}?2` }, /^422 link_needs_room/],
    [{ feedUrl: "my calendar" }, /^400 .* feedUrl$/],
  ]) {
    assert.match(
      await refusalOf(desk, "POST", path, { ...mapping, ...more }),
      refusal,
    );
  }
  assert.equal((await desk.get(path)).items.length, 2);
});

test("removing a failing link clears the error and cancels nothing", async (t) => {
  const desk = await openChannelDesk(t);
  const { mapping, calendar, list, sync } = await desk.link("airbnb");
  await list([STAY]);
  calendar.misbehave("gone");
  assert.equal((await sync()).status, "error");
  await desk.delete(`/mappings/${mapping.id}`);
  assert.equal((await sync()).status, "connected");
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("staff see only names, and another property sees nothing", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, mapping } = await desk.link("airbnb");
  const [staff, stranger] = [await desk.addStaff(), await addOwner(desk.app)];
  const [seen] = (await staff.get("/channels")).items;
  assert.deepEqual(Object.keys(seen), ["id", "code", "displayName", "status"]);
  for (const request of [
    ["GET", `/channels/${channel.id}/mappings`],
    ["POST", `/channels/${channel.id}/sync`],
    ["PATCH", `/channels/${channel.id}`, { status: "paused" }],
    ["DELETE", `/channels/${channel.id}`],
    ["DELETE", `/mappings/${mapping.id}`],
    ["POST", `/mappings/${mapping.id}/renew-export`],
  ]) {
    assert.equal((await staff.send(...request)).status, 403);
    assert.equal((await stranger.send(...request)).status, 404);
  }
  const { id: roomId } = await stranger.addRoom();
  assert.match(
    await refusalOf(desk, "PATCH", `/mappings/${mapping.id}`, { roomId }),
    /^404/,
  );
});

test("an exported stay ends on its check-out day, which stays on sale", async (t) => {
  const desk = await openChannelDesk(t);
  const { exported } = await desk.link("booking");
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  assert.deepEqual(await exported(), ["07-10/07-12"]);
  await desk.book(desk.room, "2027-07-12", "2027-07-14");
  assert.deepEqual(await exported(), ["07-10/07-14"]);
});

test("an export has no guest, none of its link's own stays, and no night with a unit left", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  const { list, readExport, exported } = await desk.link("airbnb");
  await list([STAY]);
  const guest = {
    guestName: "Ida Berg",
    guestPhone: "010-0123-4567",
    memo: "late",
  };
  const stay = await desk.book(desk.room, "2027-07-10", "2027-07-16", guest);
  await desk.book(desk.room, "2027-07-15", "2027-07-18", guest);
  const text = await readExport();
  assert.deepEqual(await exported(), ["07-15/07-16"]);
  for (const secret of [...Object.values(guest), stay.id, "Ocean"])
    assert.ok(!text.includes(secret));
});

test("a browser's visit, a chat's preview and HEAD are not reads of the export, and any other fetch is", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, mapping } = await desk.link("booking");
  const url = new URL(mapping.exportUrl).pathname;
  async function isRead(headers, method = "GET") {
    desk.clock.advance(1000);
    const answer = await desk.app.inject({ url, method, headers });
    assert.match(answer.headers["content-type"], /^text\/calendar/);
    const { items } = await desk.get(`/channels/${channel.id}/mappings`);
    return items[0].exportReadAt === new Date().toISOString();
  }

  assert.equal(await isRead({ "sec-fetch-mode": "navigate" }), false);
  assert.equal(await isRead({}, "HEAD"), false);
  for (const agent of [
    "facebookexternalhit/1.1; kakaotalk-scrap/1.0; +https://devtalk.kakao.com/t/scrap/33984",
    "Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)",
    "TelegramBot (like TwitterBot)",
    "WhatsApp/2.23.20.0 A",
    "Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)",
    "facebookexternalhit/1.1;line-poker/1.0",
    "Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0",
    "Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5",
  ]) {
    assert.equal(await isRead({ "user-agent": agent }), false, agent);
  }
  for (const headers of [
    { "user-agent": "Java/17.0.2", accept: "text/html, image/gif, */*; q=.2" },
    { "user-agent": "node", "sec-fetch-mode": "cors" },
    { "user-agent": "Mozilla/5.0 (compatible; Online calendar importer)" },
    { "user-agent": undefined },
  ]) {
    assert.equal(await isRead(headers), true, headers["user-agent"]);
  }
});

test("a renewed export link replaces the old one at once", async (t) => {
  const desk = await openChannelDesk(t);
  const { mapping } = await desk.link("booking");
  const renewed = await desk.post(`/mappings/${mapping.id}/renew-export`);
  const statusOf = async ({ exportUrl }) =>
    (await desk.app.inject(new URL(exportUrl).pathname)).statusCode;
  assert.match(renewed.exportUrl, /\.ics$/);
  assert.deepEqual(
    [await statusOf(mapping), await statusOf(renewed)],
    [404, 200],
  );
});

test("the server's own export is refused as a channel's link", async (t) => {
  const desk = await openChannelDesk(t);
  const { calendar, readExport, sync } = await desk.link("other");
  calendar.text = await readExport();
  assert.equal((await sync()).errorCode, "own_calendar");
});
