import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "../../rules/dates.js";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";
import { addOwner } from "../../standIns/desk.js";
import { startMailRelay } from "../support/mailRelay.js";

const BOOKING = on("07-10/07-12", {
  id: "A",
  guestName: "김하늘\r\nBcc: x@example.com",
});

async function mailingDesk(t) {
  const relay = await startMailRelay(t);
  const environment = { SMTP_URL: relay.url, MAIL_FROM: "desk@example.com" };
  const desk = await openChannelDesk(t, { environment });
  const kinds = async (query = "") =>
    (await desk.get(`/notices?${query}`)).items.map(({ kind }) => kind);
  return { desk, relay, kinds, feed: await desk.feed() };
}

test("an overbooking is mailed to the owner once, after the relay recovers", async (t) => {
  const { desk, relay, feed } = await mailingDesk(t);
  await desk.addStaff();
  await desk.book(desk.room, "2027-07-11", "2027-07-13");
  relay.refusing = true;
  await feed.send(BOOKING);
  await desk.app.jobs.run("mail");
  relay.refusing = false;
  for (const waitMs of [0, MINUTE_MS, 10 * MINUTE_MS]) {
    desk.clock.advance(waitMs);
    await feed.send(BOOKING);
    await desk.app.jobs.run("mail");
    assert.equal(relay.received.length, waitMs === 0 ? 0 : 1);
  }
  const [{ to, bcc, subject, text }] = relay.received;
  assert.deepEqual([to.text, bcc], ["owner@example.com", undefined]);
  assert.match(subject, /Overbooked/);
  assert.match(text, /Ocean A · 김하늘[^]*2027-07-10 ~ 2027-07-12/);
});

test("a channel's new, changed and cancelled bookings make notices; the desk's own do not", async (t) => {
  const { desk, relay, feed, kinds } = await mailingDesk(t);
  await desk.book(desk.room, "2027-08-01", "2027-08-02");
  await feed.send(BOOKING);
  const [{ position, details }] = (await desk.get("/notices")).items;
  assert.equal(details.roomName, "Ocean A");
  await feed.send({ ...BOOKING, checkOut: "2027-07-13" });
  await feed.send({ id: "A", status: "cancelled" });
  assert.deepEqual(await kinds(), ["cancelled", "changed", "booked"]);
  assert.deepEqual(await kinds(`after=${position}`), ["cancelled", "changed"]);
  await desk.app.jobs.run("mail");
  assert.deepEqual(relay.received, []);
});

test("toggles hide a kind and stop its mail", async (t) => {
  const { desk, relay, feed, kinds } = await mailingDesk(t);
  await desk.put("/notices/preferences", { booked: false, mail: false });
  await feed.send(BOOKING, { ...BOOKING, id: "B", roomCode: "R9" });
  await desk.app.jobs.run("mail");
  assert.deepEqual([await kinds(), relay.received], [["unplaced"], []]);

  await desk.post("/notices/mail/test");
  assert.match(relay.received[0].subject, /Test alert/);
});

const unseenBy = async (client) =>
  (await client.get("/notices/unseen")).reservationIds;

test("an overbooking stays unseen for each member until they see it, and a new clash is news again", async (t) => {
  const desk = await openChannelDesk(t);
  const staff = await desk.addStaff();
  const feed = await desk.feed();
  await desk.book(desk.room, "2027-07-11", "2027-07-13");
  await feed.send(BOOKING);
  const { id } = await desk.arriving("07-10");
  const { notice } = await desk.get("/notices/unseen");
  assert.deepEqual(
    [notice.kind, notice.reservationId, notice.details.checkIn],
    ["overbooked", id, "2027-07-10"],
  );

  const neighbour = await addOwner(desk.app);
  await neighbour.post("/notices/seen", { reservationIds: [id] });
  assert.deepEqual(await unseenBy(neighbour), []);
  await staff.post("/notices/seen", { reservationIds: [id] });
  await staff.post("/notices/seen", { reservationIds: [id] });
  assert.deepEqual([await unseenBy(desk), await unseenBy(staff)], [[id], []]);

  await feed.send({ ...BOOKING, checkOut: "2027-07-11" });
  assert.deepEqual(await desk.get("/notices/unseen"), {
    reservationIds: [],
    notice: null,
  });
  await feed.send({ ...BOOKING, checkOut: "2027-07-13" });
  assert.deepEqual([await unseenBy(desk), await unseenBy(staff)], [[id], [id]]);

  await staff.put("/notices/preferences", { overbooked: false });
  assert.deepEqual(await unseenBy(staff), []);
  desk.clock.set("2027-07-13T00:00:00+09:00");
  assert.deepEqual(await unseenBy(desk), []);
});

test("overbookings that came as one notice stay unseen one by one", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = await desk.feed();
  await desk.book(desk.room, "2027-07-10", "2027-07-20");
  const days = [14, 13, 12, 11, 10];
  await feed.send(
    ...days.map((day) => on(`07-${day}/07-${day + 1}`, { id: `B${day}` })),
  );
  const brief = async () => {
    const { checkIn, count } = (await desk.get("/notices/unseen")).notice
      .details;
    return [checkIn, count];
  };
  assert.deepEqual(await brief(), ["2027-07-10", 5]);

  await feed.send({ id: "B10", status: "cancelled" });
  const { id } = await desk.arriving("07-11");
  await desk.post("/notices/seen", { reservationIds: [id] });
  assert.deepEqual(await brief(), ["2027-07-12", 3]);
});

test("mail about nights to close ends on the last night, not the check-out day", async (t) => {
  const { desk, relay } = await mailingDesk(t);
  const { id } = await desk.connect("naver");
  await desk.post(`/channels/${id}/mappings`, {
    externalRoomCode: "A",
    roomId: desk.room.id,
  });
  await desk.book(desk.room, "2027-07-03", "2027-07-05");
  await desk.app.jobs.run("byHand");
  await desk.app.jobs.run("mail");
  assert.match(
    relay.received[0].text,
    /^네이버 예약 \/ Naver Booking · .*2027-07-03 ~ 2027-07-04/,
  );
});
