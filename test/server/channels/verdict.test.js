import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import { pushesInHand } from "../../../server/channels/outbound/push.js";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import { FORMS, messageText } from "../../support/channelMessages.js";
import { clientOf } from "../../../standIns/desk.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";

const NOON = "2027-07-01T03:00:00.000Z";

const channelOf = (desk, { id }) => desk.get(`/channels/${id}`);

/** A card in few words: "attention: synced / to_close unread". */
async function card(desk, channel) {
  const { verdict, bookingsIn, closuresOut } = await channelOf(desk, channel);
  const states = ({ findings }) => findings.map((it) => it.state).join(" ");
  return `${verdict}: ${states(bookingsIn)} / ${states(closuresOut)}`;
}

async function mapped(desk, code, room = desk.room, name = room.name) {
  const channel = await desk.connect(code);
  await desk.post(`/channels/${channel.id}/mappings`, {
    externalRoomCode: name,
    roomId: room.id,
  });
  return channel;
}

async function forward(desk, text) {
  const { pathname } = new URL((await desk.get("/forwarding")).url);
  return clientOf(desk.app).post(pathname, { text });
}

const finishTasks = (desk, { id }) =>
  desk.post(`/inbox/close_by_hand:${id}/resolve`, { action: "done" });

test("a linked channel works only while it has read every listing's export within 6 hours", async (t) => {
  const desk = await openChannelDesk(t);
  const ocean = await desk.link("airbnb");
  const garden = await desk.link(
    "airbnb",
    await desk.addRoom({ name: "Garden" }),
  );
  const { channel } = ocean;
  await ocean.sync();
  assert.equal(await card(desk, channel), "attention: synced / unread");

  await ocean.readExport();
  assert.deepEqual((await channelOf(desk, channel)).closuresOut, {
    works: false,
    findings: [
      { state: "unread", works: false, at: null, rooms: ["Garden"] },
      { state: "read", works: true, at: NOON, rooms: ["Ocean A"] },
    ],
  });

  desk.clock.advance(6 * HOUR_MS - MINUTE_MS);
  await garden.readExport();
  await ocean.sync();
  assert.equal(await card(desk, channel), "working: synced / read");
  assert.equal(
    (await channelOf(desk, channel)).closuresOut.findings[0].at,
    NOON,
  );

  desk.clock.advance(MINUTE_MS);
  assert.equal(
    await card(desk, channel),
    "attention: synced / read_long_ago read",
  );
  assert.equal((await channelOf(desk, channel)).status, "connected");
  const { items } = await desk.get(`/channels/${channel.id}/mappings`);
  assert.deepEqual(items.map((it) => it.exportState).sort(), [
    "read",
    "read_long_ago",
  ]);
});

test("tonight's sale keeps a linked channel from working until it is read", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("airbnb");
  await link.sync();
  await link.readExport();
  await desk.book(desk.room, "2027-07-01", "2027-07-02");
  assert.equal(
    await card(desk, link.channel),
    "attention: synced / to_close read",
  );
  await link.readExport();
  assert.equal(await card(desk, link.channel), "working: synced / read");
});

test("a link that fails, or is no longer polled, says when it last worked", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("airbnb");
  await link.sync();
  await link.readExport();
  desk.clock.advance(HOUR_MS);
  assert.equal(await card(desk, link.channel), "attention: sync_late / read");

  link.calendar.misbehave("gone");
  const { verdict, bookingsIn } = await link.sync();
  const [{ state, at, rooms, problem }] = bookingsIn.findings;
  assert.deepEqual(
    [verdict, state, at, rooms, problem.code],
    ["error", "sync_failing", NOON, ["Ocean A"], "link_gone"],
  );
});

test("a room with no link needs messages, and a second name for a linked room needs nothing", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await mapped(desk, "booking", desk.room, "Deluxe Double");
  await link.sync();
  await link.readExport();
  assert.equal(await card(desk, link.channel), "working: synced / read");

  await mapped(desk, "booking", await desk.addRoom({ name: "Dorm", units: 6 }));
  assert.equal(
    await card(desk, link.channel),
    "attention: no_link synced / read by_hand",
  );
  const { bookingsIn } = await channelOf(desk, link.channel);
  assert.deepEqual(bookingsIn.findings[0].rooms, ["Dorm"]);

  await forward(desk, messageText(FORMS.booking, { room: "Dorm" }));
  assert.equal(
    await card(desk, link.channel),
    "working: synced forwarded / read by_hand",
  );
});

test("pasting proves no way in; a forwarder does, until it falls silent or its address is renewed", async (t) => {
  const desk = await openChannelDesk(t, { units: 9 });
  const channel = await desk.connect("yanolja");
  assert.equal(await card(desk, channel), "attention: no_message / no_rooms");
  await mapped(desk, "yanolja");
  const naver = await mapped(desk, "naver");
  const text = messageText(FORMS.nol);
  await desk.post("/intake/messages", { text });
  assert.equal(await card(desk, channel), "attention: paste_needed / by_hand");

  await forward(desk, text);
  assert.equal(await card(desk, channel), "working: forwarded / by_hand");
  assert.match(await card(desk, naver), /^attention: no_message/);

  desk.clock.advance(7 * DAY_MS);
  assert.equal(
    await card(desk, channel),
    "attention: forwarder_silent / by_hand",
  );
  await forward(desk, "저녁 먹었어?");
  assert.equal(await card(desk, channel), "working: forwarded / by_hand");
  assert.equal(
    (await channelOf(desk, channel)).bookingsIn.findings[0].at,
    NOON,
  );

  await desk.post("/forwarding/renew");
  assert.equal(
    await card(desk, channel),
    "attention: forwarder_silent / by_hand",
  );
});

imapTest(
  "a mailbox is a way in once it has brought the channel's mail, and while it can be read",
  async (t) => {
    const desk = await openMailDesk(t);
    const channel = await mapped(desk, "naver");
    await desk.connectMailbox();
    assert.equal(await card(desk, channel), "attention: no_message / by_hand");

    await desk.deliver(naverMail(1));
    await desk.until(
      async () => (await card(desk, channel)) === "working: mail / by_hand",
    );
    assert.equal(
      (await channelOf(desk, channel)).bookingsIn.findings[0].at,
      NOON,
    );

    await desk.dovecot.stop();
    await desk.until(async () => {
      desk.clock.advance(MINUTE_MS);
      return (await desk.get("/mailbox")).status === "error";
    });
    assert.equal(await card(desk, channel), "error: mail_failing / by_hand");

    await desk.delete("/mailbox");
    assert.equal(
      await card(desk, channel),
      "attention: paste_needed / by_hand",
    );
  },
);

test("a channel that is closed by hand works while no task waits, to close or to reopen", async (t) => {
  const desk = await openChannelDesk(t);
  const channel = await mapped(desk, "yanolja");
  await forward(desk, messageText(FORMS.nol));
  const stay = await desk.book(desk.room, "2027-07-10", "2027-07-12");
  assert.equal(
    await card(desk, channel),
    "attention: forwarded / to_close by_hand",
  );

  await finishTasks(desk, channel);
  assert.equal(await card(desk, channel), "working: forwarded / by_hand");
  assert.equal(
    (await channelOf(desk, channel)).closuresOut.findings[0].at,
    NOON,
  );

  await desk.edit(stay, { status: "cancelled" });
  assert.equal(
    await card(desk, channel),
    "attention: forwarded / to_reopen by_hand",
  );
});

test("an open feed works while it takes our pushes", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = desk.standIn.addFeed();
  const channel = await desk.connect("ddnayo", {
    bookingFeed: { url: feed.url },
  });
  await mapped(desk, "ddnayo");
  async function push() {
    await desk.app.jobs.run("pushes");
    await pushesInHand(desk.app);
  }
  assert.equal(
    await card(desk, channel),
    "attention: sync_waiting / push_waiting",
  );
  await desk.post(`/channels/${channel.id}/sync?wait=true`);
  await push();
  assert.equal(await card(desk, channel), "working: synced / pushed");

  feed.inventory.misbehave("busy");
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await push();
  assert.equal(
    await card(desk, channel),
    "error: synced / to_close push_failing",
  );
});

test("a paused channel still sells, and says what is open there", async (t) => {
  const desk = await openChannelDesk(t);
  const { channel, sync, readExport } = await desk.link("airbnb");
  await sync();
  await readExport();
  await desk.patch(`/channels/${channel.id}`, { status: "paused" });
  assert.equal(await card(desk, channel), "paused: paused / still_selling");
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  assert.equal(
    await card(desk, channel),
    "paused: paused / to_close still_selling",
  );
});

test("staff are told what is open elsewhere, also on a channel with no room mapped", async (t) => {
  const desk = await openChannelDesk(t);
  const staff = await desk.addStaff();
  const naver = await mapped(desk, "naver");
  const link = await desk.link("airbnb");
  await desk.connect("yeogi");
  const open = async () =>
    Object.fromEntries(
      (await staff.get("/open-elsewhere")).items.map((it) => [
        it.channelCode,
        it.unmapped ? "unmapped" : [it.toClose, it.toReopen],
      ]),
    );
  assert.deepEqual(await open(), {});

  const stay = await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await desk.book(desk.room, "2027-08-10", "2027-08-12");
  assert.deepEqual(await open(), {
    airbnb: [2, 0],
    naver: [2, 0],
    yeogi: "unmapped",
  });

  await link.readExport();
  await finishTasks(staff, naver);
  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await open(), { naver: [0, 1], yeogi: "unmapped" });
});
