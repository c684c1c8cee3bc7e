import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { range } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { callOut } from "../../../server/net/call.js";
import { isLocalHostname, isPublicAddress } from "../../../server/net/guard.js";
import { calendarText } from "../../../standIns/channelCalendars.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { startServer } from "../../../standIns/desk.js";
import { startStandInChannel } from "../../../standIns/standInChannel.js";

const STAY = on("07-10/07-12");
const check = (desk, feedUrl) =>
  desk.post("/links/check", { code: "other", feedUrl });
const problemOf = async (desk, feedUrl) =>
  (await check(desk, feedUrl)).problem?.code;
const redirectTo =
  (location, status = 302) =>
  (response) =>
    response.writeHead(status, { location }).end();

test("only global unicast addresses are public", () => {
  for (const address of [
    ...["127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.0.9", "169.254.1.1"],
    ...["100.64.0.1", "0.0.0.0", "224.0.0.1", "255.255.255.255", "198.18.0.1"],
    ...["::", "::1", "fe80::1", "fd00::1", "::ffff:10.0.0.1", "::a00:1"],
    ...["64:ff9b::a00:1", "2002:a00:1::"],
  ]) {
    assert.equal(isPublicAddress(address), false, address);
  }
  for (const address of ["223.130.200.1", "172.32.0.1", "2400:cb00::1"]) {
    assert.equal(isPublicAddress(address), true, address);
  }
  const names = ["frontdesk", "nas.local", "[::1]", "desk.example.com"];
  assert.deepEqual(names.map(isLocalHostname), [true, true, true, false]);
});

test("a private address is refused by default, however it is spelled", async (t) => {
  const desk = await openChannelDesk(t, {
    environment: { ALLOW_PRIVATE_HOSTS: "" },
  });
  const { calendar, sync } = await desk.link("airbnb");
  assert.equal((await sync()).errorCode, "private_address");
  for (const host of [
    "localhost",
    "2130706433",
    "127.1",
    "[::ffff:127.0.0.1]",
  ]) {
    const url = calendar.url.replace("127.0.0.1", host);
    assert.equal(await problemOf(desk, url), "private_address", host);
  }
  assert.equal((await (await desk.feed()).send()).errorCode, "private_address");
  assert.equal(calendar.requests.length, 0);
});

test("the target of a redirect is checked too", async (t) => {
  const desk = await openChannelDesk(t);
  const target = (await startStandInChannel(t)).addCalendar("standard");
  const first = desk.standIn.addCalendar("standard");
  first.misbehave((response) => {
    // The first hop stands for a public site.
    desk.app.settings.allowPrivateHosts = false;
    redirectTo(target.url)(response);
  });
  assert.equal(await problemOf(desk, first.url), "private_address");
  assert.equal(target.requests.length, 0);
});

test("redirects are followed, but not for ever, nor off the web", async (t) => {
  const desk = await openChannelDesk(t);
  const moved = desk.standIn.addCalendar("standard");
  const target = desk.standIn.addCalendar("standard", [STAY]);
  moved.misbehave(redirectTo(new URL(target.url).pathname));
  assert.equal((await check(desk, moved.url)).found.stays, 1);
  for (const location of [moved.url, "data:text/calendar,", ""]) {
    moved.misbehave(redirectTo(location));
    assert.equal(await problemOf(desk, moved.url), "bad_redirect");
  }
});

test("a token is not passed on to another site", async (t) => {
  const desk = await openChannelDesk(t);
  const first = desk.standIn.addCalendar("standard");
  const elsewhere = (await startStandInChannel(t)).addCalendar("standard");
  first.misbehave(redirectTo(elsewhere.url));
  await callOut(desk.app, first.url, { accept: "*/*", token: "s3cret" });
  assert.equal(first.requests[0].headers.authorization, "Bearer s3cret");
  assert.equal(elsewhere.requests[0].headers.authorization, undefined);
});

test("a webcal link, pasted with its brackets, is fetched over TLS", async (t) => {
  const desk = await openChannelDesk(t);
  let firstByte;
  const server = net.createServer((socket) =>
    socket.once("data", (bytes) => {
      [firstByte] = bytes;
      socket.destroy();
    }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  await check(
    desk,
    ` <WEBCAL://127.0.0.1:${server.address().port}/a.ics>\u200b\n`,
  );
  const TLS_HANDSHAKE = 22;
  assert.equal(firstByte, TLS_HANDSHAKE);
});

test("an answer past the size limit is refused, also when it is packed", async (t) => {
  const desk = await openChannelDesk(t);
  const link = desk.standIn.addCalendar("standard");
  link.text = " ".repeat(SYNC_LIMITS.answerBytes + 1);
  assert.equal(await problemOf(desk, link.url), "too_large");
  link.misbehave((response, body) =>
    response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync(body)),
  );
  assert.equal(await problemOf(desk, link.url), "too_large");
});

test("the time limit ends a call that hangs before or during its answer", async (t) => {
  const desk = await openChannelDesk(t);
  const link = desk.standIn.addCalendar("standard");
  for (const how of ["hang", (response) => response.write("BEGIN:VCAL")]) {
    link.misbehave(how);
    await assert.rejects(
      callOut(desk.app, link.url, { accept: "*/*", timeoutMs: 100 }),
      { code: "timed_out" },
    );
  }
});

test("a connection that breaks in the body is cut short", async (t) => {
  const desk = await openChannelDesk(t);
  const link = desk.standIn.addCalendar("standard", [STAY]);
  link.misbehave((response, body) =>
    response.write(body, () => response.destroy()),
  );
  assert.equal(await problemOf(desk, link.url), "cut_short");
});

test("a host that does not answer gets eight new calls a moment, the most pressing first, and another host does not wait", async (t) => {
  const app = await startServer(t);
  const busy = (await startStandInChannel(t)).addCalendar("standard");
  const other = (await startStandInChannel(t)).addCalendar("standard");
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const call = (url, order) => callOut(app, url, { accept: "*/*", ...order });
  const open = [];
  busy.misbehave((response) => open.push(response));
  async function calledAfter(count) {
    while (open.length < count) await nextTurn();
    await call(other.url);
    return busy.requests
      .map(({ query }) => Number(query.n))
      .sort((a, b) => a - b);
  }

  const calls = range(20).map((n) =>
    call(`${busy.url}?n=${n}`, {
      rank: n === 8 ? Infinity : n,
      isUrgent: n === 19,
    }),
  );
  assert.deepEqual(await calledAfter(8), range(8));
  t.mock.timers.tick(SYNC_LIMITS.hostPlaceMs);
  assert.deepEqual(await calledAfter(16), [...range(8), ...range(9, 16), 19]);
  busy.behave();
  for (const response of open) response.end();
  await Promise.all(calls);
  assert.equal(busy.requests.length, 20);
});

test("a Hangul letter that is folded between its bytes is whole again", async (t) => {
  const desk = await openChannelDesk(t);
  const link = desk.standIn.addCalendar("standard");
  const bytes = Buffer.from(
    `\ufeff${calendarText("standard", [{ ...STAY, guestName: "남궁민" }])}`,
  );
  const cut = bytes.indexOf("궁") + 1;
  link.text = Buffer.concat([
    bytes.subarray(0, cut),
    Buffer.from("\r\n "),
    bytes.subarray(cut),
  ]);
  assert.equal((await check(desk, link.url)).upcoming[0].guestName, "남궁민");
  assert.deepEqual(await desk.stays(), []);
});
