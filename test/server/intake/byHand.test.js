import assert from "node:assert/strict";
import { test } from "node:test";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { assertReconciled } from "../../support/reconcileAgain.js";

async function openDeskWith(t, code, options) {
  const desk = await openChannelDesk(t, options);
  const channel = await desk.connect(code, { commissionPct: 10 });
  const bodyFor = (span, more) => ({
    ...desk.bookingFor(desk.room),
    ...on(span, { source: "channel", channelId: channel.id, ...more }),
  });
  const enter = (...booking) => desk.post("/reservations", bodyFor(...booking));
  return { ...desk, channel, bodyFor, enter };
}

test("a channel's booking entered by hand settles under that channel, and is not priced", async (t) => {
  const desk = await openDeskWith(t, "naver");
  const staff = await desk.addStaff();
  const body = desk.bodyFor("07-10/07-12", { externalId: "1400000001" });
  const first = await staff.send("POST", "/reservations", body);
  const again = await staff.send("POST", "/reservations", body);
  assert.deepEqual([first.status, again.status], [201, 200]);
  const { id, source, channelCode, amount, adults, byHand } = first.body;
  assert.deepEqual(
    [id, source, channelCode, amount, adults, byHand],
    [body.id, "channel", "naver", null, null, true],
  );
  const { events } = await desk.get(`/reservations/${id}`);
  assert.equal(events[0].actorName, "staff@example.com");

  await desk.edit(first.body, { amount: 200000 });
  const { lines } = await desk.get("/settlement?month=2027-07");
  assert.deepEqual(
    lines.map((it) => [it.channelId, it.commission]),
    [[desk.channel.id, 20000]],
  );
});

test("its later messages join it by number, change it and cancel it, and keep the desk's work", async (t) => {
  const desk = await openDeskWith(t, "naver");
  const booking = { externalId: "N1", memo: "BBQ", paidAmount: 50000 };
  const { id } = await desk.enter("07-10/07-12", booking);
  const message = { externalId: "N1", guestName: "홍*동", amount: 280000 };
  await desk.report("naver", on("07-11/07-13", message));

  const [stay, other] = await desk.stays();
  assert.deepEqual(
    [stay.id, stay.checkIn, stay.guestName, stay.amount, stay.memo, other],
    [id, "2027-07-11", "홍길동", 280000, "BBQ", undefined],
  );
  assert.deepEqual([stay.paidAmount, stay.byHand], [50000, undefined]);
  const edit = { version: stay.version, checkOut: "2027-07-14" };
  const refused = await desk.send("PATCH", `/reservations/${id}`, edit);
  assert.equal(refused.body.code, "set_by_channel");

  await desk.report("naver", { kind: "cancelled", externalId: "N1" });
  assert.deepEqual(await desk.brief(), ["07-11/07-13 cancelled"]);
  await assertReconciled(desk);
});

test("a slip in its room, dates or number can be mended until the channel tells of it", async (t) => {
  const desk = await openDeskWith(t, "naver");
  const forest = await desk.addRoom({ name: "Forest" });
  await desk.report("naver", on("08-01/08-02", { externalId: "N7" }));
  const stay = await desk.enter("07-10/07-12", { externalId: "N9" });
  const taken = await desk.send("PATCH", `/reservations/${stay.id}`, {
    version: stay.version,
    externalId: "N7",
  });
  assert.equal(taken.body.code, "number_taken");
  const mended = await desk.edit(stay, {
    ...on("07-20/07-22", { externalId: "N1", roomId: forest.id }),
  });
  assert.equal(mended.amount, null);

  await desk.report("naver", [
    on("07-10/07-12", { externalId: "N9" }),
    on("07-20/07-22", { externalId: "N1", roomCode: "Forest" }),
  ]);
  assert.equal((await desk.arriving("07-20")).id, stay.id);
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-20/07-22",
    "08-01/08-02",
  ]);
});

test("without a number it is joined by room, dates and name, and a near miss is asked about", async (t) => {
  const desk = await openDeskWith(t, "yanolja");
  await desk.enter("07-10/07-12", { guestPhone: "010-1111-2222" });
  await desk.enter("07-20/07-22", { guestName: "박민준" });
  await desk.report("yanolja", [
    on("07-10/07-12", {
      externalId: "Y1",
      guestName: "홍길동",
      guestPhone: "0507-0000-9999",
    }),
    on("07-21/07-23", { externalId: "Y2", guestName: "박민준" }),
  ]);
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-20/07-22"]);
  assert.equal((await desk.arriving("07-10")).externalId, "Y1");

  const { id } = await desk.arriving("07-20");
  await desk.answer("join", { reservationId: id });
  assert.deepEqual(await desk.brief(), ["07-10/07-12", "07-21/07-23"]);
  await assertReconciled(desk);
});

test("a booking that the list has already is not entered twice", async (t) => {
  const desk = await openDeskWith(t, "naver");
  await desk.report(
    "naver",
    on("07-10/07-12", { externalId: "N1", amount: 9 }),
  );
  const [sent] = await desk.stays();
  const body = desk.bodyFor("07-10/07-13", { externalId: "N1", amount: 5 });
  for (let times = 0; times < 2; times++) {
    const { status, body: stay } = await desk.send(
      "POST",
      "/reservations",
      body,
    );
    assert.deepEqual(
      [status, stay.id, stay.guestName, stay.amount, stay.checkOut],
      [200, sent.id, "홍길동", 9, "2027-07-12"],
    );
  }
  assert.equal((await desk.stays()).length, 1);
});

test("the channel has sold it, so a full room flags it and does not refuse it", async (t) => {
  const desk = await openDeskWith(t, "naver");
  await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await desk.enter("07-11/07-13");
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12",
    "07-11/07-13 overbooked",
  ]);
});

test("it answers a message that waited for its room and dates", async (t) => {
  const desk = await openDeskWith(t, "booking");
  const mail = { externalId: "B1", roomCode: undefined, checkIn: "2027-07-10" };
  await desk.report("booking", mail);
  assert.deepEqual(await desk.why(), ["unreadable no_dates"]);
  await desk.enter("07-10/07-12", { externalId: "B1" });
  assert.deepEqual(
    [await desk.why(), await desk.brief()],
    [[], ["07-10/07-12"]],
  );
  await desk.report("booking", { kind: "cancelled", externalId: "B1" });
  assert.deepEqual(await desk.brief(), ["07-10/07-12 cancelled"]);
});

for (const [order, closed] of [
  ["before", ["07-10/07-12"]],
  ["after", ["07-10/07-12"]],
  ["before", ["07-08/07-14"]],
  ["after", ["07-08/07-14"]],
]) {
  test(`a link that closes ${closed} ${order} it is entered holds each night once`, async (t) => {
    const desk = await openDeskWith(t, "booking");
    const link = await desk.link("booking");
    await link.close(...(order === "before" ? closed : []));
    const { id } = await desk.enter("07-10/07-12", { externalId: "B1" });
    await link.close(...closed);

    const stay = await desk.arriving("07-10");
    assert.deepEqual(
      [stay.id, stay.externalId, stay.guestName, stay.checkOut],
      [id, "B1", "홍길동", "2027-07-12"],
    );
    const live = await desk.live();
    assert.equal(
      live.reduce((sum, { nights }) => sum + nights, 0),
      closed[0] === "07-10/07-12" ? 2 : 6,
    );
    assert.deepEqual(await desk.why(), []);
    await desk.report("booking", { kind: "cancelled", externalId: "B1" });
    assert.equal(await desk.arriving("07-10"), undefined);
    await assertReconciled(desk);
  });
}

for (const externalId of ["HMAAAA1111", undefined]) {
  test(`a link of bookings takes it over and moves it, entered ${externalId ? "with" : "without"} its code`, async (t) => {
    const desk = await openDeskWith(t, "airbnb");
    const link = await desk.link("airbnb");
    const { id } = await desk.enter("07-10/07-12", { externalId });
    await link.list([on("07-10/07-12", { code: "HMAAAA1111" })]);
    await link.list([on("07-10/07-13", { code: "HMAAAA1111" })]);
    assert.deepEqual(
      (await desk.stays()).map((it) => [it.id, it.checkOut, it.externalId]),
      [[id, "2027-07-13", "HMAAAA1111"]],
    );
    assert.deepEqual(await desk.why(), []);
  });
}

test("it needs a channel of this property", async (t) => {
  const desk = await openDeskWith(t, "naver");
  const statusWith = async (channelId) => {
    const body = desk.bodyFor("07-10/07-12", { channelId });
    return (await desk.send("POST", "/reservations", body)).status;
  };
  assert.equal(await statusWith(undefined), 400);
  assert.equal(await statusWith(crypto.randomUUID()), 404);
});

test("a number that another guest's stay has is refused, and that stay is left alone", async (t) => {
  const desk = await openDeskWith(t, "naver");
  await desk.report("naver", on("07-10/07-12", { externalId: "N1" }));
  const before = await desk.stays();
  const slip = desk.bodyFor("09-01/09-02", { externalId: "n1", paidAmount: 5 });
  const { body } = await desk.send("POST", "/reservations", slip);
  assert.deepEqual(
    [body.code, body.reservationId],
    ["number_taken", before[0].id],
  );
  assert.deepEqual(await desk.stays(), before);
});

test("entered twice it is one stay; in another room, or after the desk cancelled it, it holds that room", async (t) => {
  const desk = await openDeskWith(t, "naver");
  const { id: roomId } = await desk.addRoom({ name: "Forest" });
  const first = await desk.enter("07-10/07-12", { externalId: "N1" });
  const again = await desk.enter("07-10/07-13", { externalId: "N1" });
  assert.equal(again.id, first.id);
  await desk.enter("07-10/07-12", { externalId: "N1", roomId });
  await desk.edit(again, { status: "cancelled" });
  await desk.enter("07-10/07-12", { externalId: "N1" });
  assert.deepEqual((await desk.live()).map((it) => it.roomName).sort(), [
    "Forest",
    "Ocean A",
  ]);
});

test("a number typed with dashes is the message's number", async (t) => {
  const desk = await openDeskWith(t, "naver");
  await desk.enter("07-10/07-12", { externalId: "#1234-5678" });
  await desk.report("naver", on("07-10/07-12", { externalId: "12345678" }));
  assert.deepEqual(
    (await desk.stays()).map((it) => it.externalId),
    ["12345678"],
  );
});
