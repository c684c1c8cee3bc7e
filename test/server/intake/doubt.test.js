// An open question with dates and a likely room holds a unit.
import assert from "node:assert/strict";
import { test } from "node:test";
import { pushesInHand } from "../../../server/channels/outbound/push.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";

const RENAMED = on("07-10/07-12", {
  externalId: "Y1",
  roomCode: "별채 [특가]",
});

/** Two rooms, of which NOL sells the first as 별채. */
async function annex(t, options) {
  const desk = await openChannelDesk(t, options);
  const spare = await desk.addRoom({ name: "Forest B" });
  const { id } = await desk.connect("yanolja");
  await desk.post(`/channels/${id}/mappings`, {
    externalRoomCode: "별채",
    roomId: desk.room.id,
  });
  const save = (span, more) => {
    const { checkIn, checkOut } = on(span);
    return desk.send(
      "POST",
      "/reservations",
      desk.bookingFor(desk.room, checkIn, checkOut, more),
    );
  };
  const free = async () =>
    (await desk.get("/calendar?from=2027-07-09&to=2027-07-12")).rooms[0].free;
  return { ...desk, spare, save, free };
}

test("a renamed room's booking holds its nights everywhere while its question waits", async (t) => {
  const desk = await annex(t);
  const link = await desk.link("airbnb");
  const feed = desk.standIn.addFeed();
  const mappings = [{ externalRoomCode: "A", roomId: desk.room.id }];
  await desk.connect("ddnayo", { bookingFeed: { url: feed.url }, mappings });
  await desk.connect("naver", { mappings });
  async function everywhere() {
    await desk.app.jobs.run("pushes");
    await pushesInHand(desk.app);
    const { items } = await desk.get("/inbox?kind=close_by_hand");
    return {
      available: (await desk.quote("07-11/07-13")).available,
      free: await desk.free(),
      exported: await link.exported(),
      pushed: feed.night("A", "2027-07-11").available,
      byHand: items
        .map((it) => `${it.channelCode} ${it.details.ranges[0].from}`)
        .sort(),
      doubts: (await desk.get("/doubts")).items.length,
    };
  }
  const before = await everywhere();

  await desk.report("yanolja", RENAMED);
  assert.deepEqual(await everywhere(), {
    available: false,
    free: [1, 0, 0, 1],
    exported: ["07-10/07-12"],
    pushed: 0,
    byHand: ["naver 2027-07-10", "yanolja 2027-07-10"],
    doubts: 1,
  });
  assert.deepEqual(await desk.stays(), []);
  assert.equal((await desk.get("/settlement?month=2027-07")).total.bookings, 0);
  assert.equal((await desk.quote("07-10/07-12", desk.spare)).available, true);

  await desk.answer("not_a_room");
  assert.deepEqual(await everywhere(), before);
});

test("a save meets the doubt, may book over it, and is not flagged until the doubt is a guest", async (t) => {
  const desk = await annex(t);
  await desk.report("yanolja", RENAMED);
  const { status, body } = await desk.save("07-09/07-11");
  const [doubt] = body.doubts;
  assert.deepEqual(
    [status, body.code, body.date, doubt.kind, doubt.channelCode],
    [422, "room_in_doubt", "2027-07-10", "unmapped_room", "yanolja"],
  );
  assert.equal(
    (await desk.get(`/inbox?id=${doubt.questionId}`)).items.length,
    1,
  );

  const stay = (await desk.save("07-09/07-11", { despiteDoubt: true })).body;
  assert.deepEqual(
    [await desk.brief(), await desk.free()],
    [["07-09/07-11"], [0, 0, 0, 1]],
  );
  assert.equal(
    (await desk.save("07-10/07-11", { despiteDoubt: true })).body.code,
    "room_full",
  );

  const edited = await desk.edit(stay, { memo: "told them it is not sure" });
  const longer = { version: edited.version, checkOut: "2027-07-12" };
  const path = `/reservations/${stay.id}`;
  assert.equal(
    (await desk.send("PATCH", path, longer)).body.code,
    "room_in_doubt",
  );
  await desk.patch(path, { ...longer, despiteDoubt: true });

  await desk.answer("map", { roomId: desk.room.id });
  assert.deepEqual(await desk.brief(), [
    "07-09/07-12",
    "07-10/07-12 overbooked",
  ]);
});

test("a booking takes one unit, however many of its messages wait", async (t) => {
  const desk = await annex(t, { units: 3 });
  await desk.report("yanolja", [RENAMED, { ...RENAMED, adults: 2 }]);
  assert.deepEqual(await desk.free(), [3, 2, 2, 3]);

  const { id } = await desk.connect("yanolja");
  await desk.patch(`/channels/${id}`, { status: "paused" });
  const held = { ...RENAMED, externalId: "Y2", roomCode: "별채" };
  await desk.report("yanolja", [held, { ...held, adults: 2 }]);
  assert.deepEqual(await desk.free(), [3, 1, 1, 3]);
});

test("a question about a stay takes no second unit on its nights", async (t) => {
  const desk = await annex(t, { units: 2 });
  await desk.report("yanolja", { ...RENAMED, roomCode: "별채" });
  await desk.report("yanolja", {
    ...RENAMED,
    checkOut: "2027-07-13",
    isChange: true,
  });
  assert.deepEqual(
    [await desk.asked(), await desk.free()],
    [["unmapped_room"], [2, 1, 1, 1]],
  );
});

const UNREAD = {
  kind: "unreadable",
  reason: "no_id",
  found: on("07-10/07-12"),
};
for (const [what, report, options, holds] of [
  [
    "a text that names the room",
    { ...UNREAD, text: "예약: 별채 2인" },
    {},
    true,
  ],
  ["a text that names no room", { ...UNREAD, text: "예약" }, {}, false],
  [
    "a text that names two rooms",
    { ...UNREAD, text: "별채, Forest B" },
    {},
    false,
  ],
  [
    "day use",
    on("07-10/07-10", { externalId: "Y3", roomCode: "별채" }),
    {},
    false,
  ],
  [
    "mail that failed its sender check",
    { ...RENAMED, roomCode: "별채" },
    { trust: "unverified" },
    false,
  ],
]) {
  test(`${what} ${holds ? "holds the room" : "only warns"}`, async (t) => {
    const desk = await annex(t);
    await desk.report("yanolja", report, options);
    const { available, warnings } = await desk.quote("07-10/07-11");
    assert.deepEqual(
      [available, warnings.map(({ code }) => code)],
      [!holds, ["open_question"]],
    );
  });
}

test("a property's only room is the likely one", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", { ...RENAMED, roomCode: "Deluxe" });
  assert.equal((await desk.quote("07-10/07-11")).available, false);
});

test("up to 30 new nights in a long event are held, and never exported to their own link", async (t) => {
  const desk = await openChannelDesk(t);
  const [booking, airbnb] = [
    await desk.link("booking"),
    await desk.link("airbnb"),
  ];
  await booking.close("08-01/09-15");
  assert.deepEqual(await desk.why(), ["closed_nights long"]);
  assert.deepEqual(
    [(await desk.quote("08-05/08-06")).available, await airbnb.exported()],
    [true, []],
  );
  await desk.answer("dismiss");

  await booking.close("07-29/09-15");
  assert.deepEqual(
    [await desk.why(), await airbnb.exported(), await booking.exported()],
    [["closed_nights beside_closure"], ["07-29/08-01"], []],
  );
});

test("staff see that nights are in doubt, and nothing of the message", async (t) => {
  const desk = await annex(t);
  await desk.report(
    "yanolja",
    { ...RENAMED, guestName: "Secret Guest" },
    { text: "raw words" },
  );
  const staff = await desk.addStaff();
  for (const url of ["/doubts", "/calendar?from=2027-07-09&to=2027-07-12"]) {
    const text = JSON.stringify(await staff.get(url));
    assert.match(text, /unmapped_room/);
    assert.doesNotMatch(text, /Secret|raw words/);
  }
});

test("what is left of a long closure is held, also while that was still asked about", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("agoda");
  await link.close("07-20/08-30");
  await link.close("08-01/08-04");
  assert.deepEqual(
    [await desk.why(), await desk.isFree("08-01/08-04")],
    [["closed_nights under_closure"], false],
  );
});
