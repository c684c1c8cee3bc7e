import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const KIM = on("07-10/07-12", {
  externalId: "N1",
  guestName: "김하늘",
  amount: 300000,
});
const CANCEL = { kind: "cancelled", externalId: "N1", roomCode: undefined };
const at = (hour) => `2027-06-30T${hour}:00:00Z`;

const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, i) =>
        orders(items.toSpliced(i, 1)).map((rest) => [item, ...rest]),
      );

for (const [code, externalId, event] of [
  ["airbnb", "HMAAAAAAA1", { code: "HMAAAAAAA1" }],
  ["agoda", "1900000001", {}],
  ["expedia", "2500000009", {}],
]) {
  for (const order of orders(["feed", "mail", "file"])) {
    test(`${code} by ${order.join(", ")}, twice over, is one stay with the best of each`, async (t) => {
      const desk = await openChannelDesk(t);
      const link = await desk.link(code);
      const known = on("07-10/07-12", { externalId });
      const routes = {
        feed: () => link.list([on("07-10/07-12", event)]),
        mail: () =>
          desk.report(code, {
            ...known,
            guestName: "김*늘",
            guestPhone: "010-5555-4821",
            amount: 300000,
            reportedAt: at(10),
          }),
        file: () =>
          desk.report(
            code,
            {
              ...known,
              guestName: "김하늘",
              guestPhone: "***4821",
              adults: 2,
              amount: 255000,
              amountIsNet: true,
            },
            { route: "file" },
          ),
      };
      for (const route of order) await routes[route]();
      const stays = await desk.stays();
      for (const route of order) await routes[route]();
      assert.deepEqual(await desk.stays(), stays);
      assert.deepEqual(
        stays.map((it) => [
          it.externalId,
          it.guestName,
          it.guestPhone,
          it.adults,
          it.amount,
          it.amountIsNet,
        ]),
        [[externalId, "김하늘", "010-5555-4821", 2, 300000, false]],
      );
      assert.deepEqual(await desk.asked(), []);
      await link.list([on("08-01/08-02", { uid: "next" })]);
      assert.equal((await desk.brief())[0], "07-10/07-12 cancelled");
    });
  }
}

test("a booking for an unknown room waits whole, and is applied once when it is mapped", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = await desk.feed();
  await feed.send(
    { ...KIM, id: "A", roomCode: "R9" },
    on("07-20/07-21", { id: "B", roomCode: "r9" }),
  );
  const [{ kind, details, report }, another] = await desk.inbox();
  assert.deepEqual(
    [kind, details.count, report.guestName, another],
    ["unmapped_room", 2, "김하늘", undefined],
  );
  await desk.post(`/channels/${feed.channel.id}/mappings`, {
    externalRoomCode: "R9",
    roomId: desk.room.id,
  });
  await feed.send();
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12", "07-20/07-21"], []],
  );
  assert.equal((await desk.stays())[0].amount, 300000);
});

test("the Inbox maps a code, or marks a product as no room", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", { ...KIM, roomCode: "바베큐" });
  await desk.answer("not_a_room");
  const again = await desk.report("naver", {
    ...KIM,
    externalId: "N2",
    roomCode: "바베큐",
  });
  assert.equal(again.ignored, 1);
  await desk.report("naver", {
    ...KIM,
    externalId: "N3",
    roomCode: "오션 (2인)",
  });
  await desk.answer("map", { roomId: desk.room.id });
  assert.deepEqual(
    (await desk.stays()).map((it) => it.externalId),
    ["N3"],
  );
});

test("a booking that is cancelled while it waits needs no answer", async (t) => {
  const desk = await openChannelDesk(t);
  const { inbox, results } = await desk.report("naver", [
    { ...KIM, roomCode: "R9" },
    CANCEL,
  ]);
  assert.deepEqual([inbox, results[0].reason], [0, "cancelled_since"]);
  assert.deepEqual([await desk.brief(), await desk.asked()], [[], []]);
});

test("an older or repeated report undoes nothing", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM);
  await desk.report("naver", {
    ...KIM,
    checkOut: "2027-07-13",
    amount: 450000,
    reportedAt: at(12),
  });
  assert.equal((await desk.report("naver", KIM)).unchanged, 1);
  await desk.report("naver", { ...KIM, adults: 3, reportedAt: at(11) });
  const [{ nights, amount, adults }] = await desk.stays();
  assert.deepEqual([nights, amount, adults], [3, 450000, 3]);
});

test("undated messages keep their order: a change beats the first message, and may be changed back", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("agoda", {
    ...KIM,
    checkOut: "2027-07-13",
    isChange: true,
  });
  await desk.report("agoda", KIM);
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
  await desk.report("agoda", { ...KIM, isChange: true });
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a mail that was pasted before it arrived is a repeat", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM);
  await desk.report("naver", { ...KIM, checkOut: "2027-07-13" });
  await desk.report(
    "naver",
    { ...KIM, reportedAt: at(10) },
    { text: "the mail" },
  );
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
});

test("a cancellation keeps the record and amount, also when it comes first", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM);
  await desk.report("naver", { ...CANCEL, amount: 0 });
  await desk.report("naver", { ...KIM, adults: 2 }, { route: "file" });
  await desk.report("yanolja", CANCEL);
  await desk.report("yanolja", KIM);
  const stays = await desk.stays();
  assert.deepEqual(
    stays.map((it) => [it.status, it.amount]),
    Array(2).fill(["cancelled", 300000]),
  );
});

test("only a newer updatedAt revives what the open feed cancelled", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = await desk.feed();
  const booking = on("07-10/07-12", { id: "A" });
  await feed.send({ ...booking, status: "pending", updatedAt: at(10) });
  assert.deepEqual(await desk.brief(), ["07-10/07-12 pending"]);
  await feed.send({ id: "A", status: "cancelled", updatedAt: at(12) });
  await feed.send({ ...booking, updatedAt: at(11) });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 cancelled"], []],
  );
  await feed.send({ ...booking, updatedAt: at(13) });
  await feed.send({ id: "A", status: "cancelled", updatedAt: at(12) });
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a new number that replaces an old one takes its memo and does not clash with it", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM);
  await desk.edit((await desk.stays())[0], { memo: "cot" });
  await desk.report("naver", [
    {
      ...KIM,
      externalId: "N2",
      replacesExternalId: "N1",
      checkOut: "2027-07-13",
    },
    CANCEL,
  ]);
  assert.deepEqual(await desk.brief(), [
    "07-10/07-12 cancelled",
    "07-10/07-13",
  ]);
  assert.equal((await desk.stays("status=confirmed"))[0].memo, "cot");
});

test("an order for several rooms shares its amount and is cancelled whole", async (t) => {
  const desk = await openChannelDesk(t, { units: 2 });
  await desk.addRoom({ name: "Forest B" });
  const order = {
    ...KIM,
    otherRoomCodes: ["oceana", "Forest B"],
    amount: 100000,
  };
  assert.equal((await desk.report("naver", order)).created, 3);
  await desk.report("naver", order, { route: "file" });
  assert.deepEqual(
    (await desk.stays()).map((it) => it.amount).sort(),
    [33333, 33333, 33334],
  );
  assert.equal((await desk.report("naver", CANCEL)).cancelled, 3);
});

test("another currency stays unknown, with the figure in the history", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("expedia", {
    ...KIM,
    amount: 8524,
    currency: "CAD",
    soldVia: "hotels-com",
  });
  const { amount, soldVia, events } = await desk.get(
    `/reservations/${(await desk.stays())[0].id}`,
  );
  assert.deepEqual([amount, soldVia], [null, "hotels-com"]);
  assert.deepEqual(events[0].note, {
    code: "foreign_amount",
    amount: 8524,
    currency: "CAD",
  });
});

test("a clash is flagged and told once; a moved stay stays where the owner put it", async (t) => {
  const desk = await openChannelDesk(t);
  const spare = await desk.addRoom({ name: "Forest B" });
  const phone = await desk.book(desk.room, "2027-07-11", "2027-07-13");
  await desk.report("naver", KIM);
  const [item] = await desk.inbox();
  await desk.edit(item.stays[0], { memo: "called her" });
  await desk.report("naver", { ...KIM, adults: 2 });
  const { items } = await desk.get("/notices");
  assert.equal(items.filter(({ kind }) => kind === "overbooked").length, 1);
  assert.deepEqual(
    [item.details.date, item.stays[1].id],
    ["2027-07-11", phone.id],
  );
  assert.deepEqual(item.details.freeRooms[item.reservationId], [
    { id: spare.id, name: "Forest B", units: 1, from: "2027-07-10" },
  ]);

  await desk.answer("move", { roomId: spare.id });
  await desk.report("naver", { ...KIM, checkIn: "2027-07-09" });
  const [stay] = await desk.stays();
  assert.deepEqual(
    [stay.roomName, stay.overbooked, stay.nights],
    ["Forest B", false, 3],
  );
});

test("an unreadable report and a day-use booking wait, while the rest is applied", async (t) => {
  const desk = await openChannelDesk(t);
  const outcome = await desk.report("yanolja", [
    {
      kind: "unreadable",
      reason: "no_dates",
      text: "예약 Y7",
      found: { externalId: "Y7" },
    },
    on("07-03/07-03", { externalId: "Y8" }),
    KIM,
  ]);
  assert.deepEqual([outcome.created, outcome.inbox], [1, 2]);
  await desk.report("yanolja", { ...CANCEL, externalId: "Y8" });
  await desk.answer("complete", on("08-01/08-02", { roomId: desk.room.id }));
  await desk.report("yanolja", { ...CANCEL, externalId: "Y7" });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12", "08-01/08-02 cancelled"], []],
  );
});

test("mail from an unverified sender, or for a paused channel, waits", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM, { trust: "unverified" });
  assert.deepEqual(await desk.brief(), []);
  await desk.answer("apply");

  const url = `/channels/${(await desk.connect("naver")).id}`;
  await desk.patch(url, { status: "paused" });
  await desk.report("naver", CANCEL);
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12"], ["held"]],
  );
  await desk.patch(url, { status: "connected" });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 cancelled"], []],
  );
});

test("a forwarded text cancels only by exact number, and nothing cancels a guest in the house", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("stayfolio", { ...KIM, externalId: undefined });
  await desk.report(
    "stayfolio",
    { ...KIM, kind: "cancelled" },
    { trust: "forwarded" },
  );
  assert.equal((await desk.inbox())[0].details.reason, "cancel_unsure");
  await desk.answer("apply");
  assert.deepEqual(await desk.brief(), ["07-10/07-12 cancelled"]);

  await desk.report("naver", KIM);
  await desk.edit((await desk.stays("status=confirmed"))[0], {
    status: "checked_in",
  });
  await desk.report("naver", CANCEL);
  assert.equal((await desk.inbox())[0].details.reason, "cancel_checked_in");
});

test("a file's old cancellation does not take the nights of the guest who came after", async (t) => {
  const desk = await openChannelDesk(t);
  await (await desk.link("agoda")).list([on("07-10/07-12")]);
  await desk.report(
    "agoda",
    [
      { ...KIM, kind: "cancelled" },
      { ...KIM, externalId: "N2", guestName: "Bo" },
    ],
    { route: "file" },
  );
  assert.equal((await desk.stays("status=confirmed"))[0].guestName, "Bo");
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12", "07-10/07-12 cancelled"], []],
  );
});

test("different guests never join, and with several candidates the owner is asked", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const nameless = on("07-10/07-12");
  await desk.report("stayfolio", KIM);
  await desk.report("stayfolio", { ...nameless, guestName: "박바다" });
  await desk.report("stayfolio", { ...nameless, adults: 4 });
  const [{ kind, stays }] = await desk.inbox();
  assert.deepEqual([kind, stays.length], ["ambiguous", 2]);
  await desk.answer("join", { reservationId: stays[1].id });
  assert.equal((await desk.get(`/reservations/${stays[1].id}`)).adults, 4);
  assert.equal((await desk.stays()).length, 2);
});

test("a large file makes one notice, and its preview keeps nothing", async (t) => {
  const desk = await openChannelDesk(t);
  const rows = Array.from({ length: 250 }, (_, i) => ({
    externalId: `R${i}`,
    checkIn: addDays("2027-08-01", i),
    checkOut: addDays("2027-08-01", i + 1),
  }));
  const preview = await desk.report("naver", rows, {
    route: "file",
    preview: true,
  });
  assert.deepEqual([preview.created, await desk.stays()], [250, []]);
  await desk.report("naver", rows, { route: "file" });
  const { items } = await desk.get("/notices");
  assert.deepEqual(
    items.map((it) => [it.kind, it.details.booked]),
    [["bulk", 250]],
  );
});
