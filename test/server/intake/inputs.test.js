// What a channel said is kept, so a wrong reading can be put right later.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../../../rules/dates.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { clientOf, PASSWORD } from "../../../standIns/desk.js";
import { csvOf, upload } from "../../support/files.js";

const KIM = on("07-10/07-12", {
  externalId: "N1",
  guestName: "김하늘",
  text: "first words",
});
const CANCEL = { kind: "cancelled", externalId: "N1", roomCode: undefined };
const LONGER = { ...KIM, checkOut: "2027-07-13" };

const detailOf = async (desk) =>
  desk.get(`/reservations/${(await desk.stays())[0].id}`);

async function mappingOf(desk, code) {
  const { id } = await desk.connect("naver");
  const { items } = await desk.get(`/channels/${id}/mappings`);
  return items.find(({ externalRoomCode }) => externalRoomCode === code);
}

test("a stay shows its owner the messages and rows that made it, and staff none", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM);
  const { id } = await desk.connect("naver");
  const header = ["예약번호", "객실", "체크인", "체크아웃", "카드번호"];
  const row = [
    "N1",
    "Ocean A",
    "2027-07-10",
    "2027-07-12",
    "4111 1111 1111 1111",
  ];
  for (const rows of [
    [row],
    [row, row.with(0, "N2").with(2, "2027-07-20").with(3, "2027-07-21")],
  ]) {
    await upload(desk, `/channels/${id}/import`, csvOf([header, ...rows]), {
      encoding: "utf-8",
    });
  }
  const { inputs, id: stayId } = await detailOf(desk);
  const receivedAt = "2027-07-01T03:00:00.000Z";
  assert.deepEqual(inputs, [
    { route: "message", receivedAt, text: "first words" },
    {
      route: "file",
      receivedAt,
      text: "예약번호: N1\n객실: Ocean A\n체크인: 2027-07-10\n체크아웃: 2027-07-12",
    },
  ]);
  assert.ok(!desk.app.sqlite.serialize().includes("4111"));
  assert.equal(
    (await (await desk.addStaff()).get(`/reservations/${stayId}`)).inputs,
    undefined,
  );
});

test("correcting a mapping moves the coming stays that it placed, and no others", async (t) => {
  const desk = await openChannelDesk(t, { units: 3 });
  const right = await desk.addRoom({ name: "Forest B" });
  const forest = { ...KIM, roomCode: "숲속" };
  await desk.report("naver", [
    forest,
    { ...forest, ...on("06-10/06-12"), externalId: "past" },
    { ...KIM, ...on("07-11/07-12"), externalId: "other code" },
  ]);
  await desk.answer("map", { roomId: desk.room.id });
  const before = await desk.edit((await desk.stays("q=N1"))[0], {
    memo: "cot",
  });

  await desk.patch(`/mappings/${(await mappingOf(desk, "숲속")).id}`, {
    roomId: right.id,
  });
  assert.deepEqual(
    (await desk.stays()).map((it) => `${it.externalId} ${it.roomName}`),
    ["past Ocean A", "N1 Forest B", "other code Ocean A"],
  );
  const { memo, inputs } = await desk.get(`/reservations/${before.id}`);
  assert.deepEqual(
    [memo, inputs.map(({ text }) => text)],
    ["cot", ["first words"]],
  );
});

test("a code that was taken for no room gives its bookings once it is one, and the reverse is asked", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", { ...KIM, roomCode: "글램핑" });
  await desk.answer("not_a_room");
  const path = `/mappings/${(await mappingOf(desk, "글램핑")).id}`;
  await desk.patch(path, { roomId: desk.room.id });
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
  await desk.patch(path, { roomId: null });
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-12 missing"], ["missing not_in_order"]],
  );
  await desk.answer("cancel");
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-12 cancelled"], []],
  );
});

test("a booking that was cancelled while it waited for its room gets its record once that is mapped", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", { ...KIM, roomCode: "R9" });
  await desk.report("naver", CANCEL);
  assert.deepEqual([await desk.brief(), await desk.asked()], [[], []]);
  const { id } = await desk.connect("naver");
  await desk.post(`/channels/${id}/mappings`, {
    externalRoomCode: "R9",
    roomId: desk.room.id,
  });
  const { status, guestName } = await detailOf(desk);
  assert.deepEqual([status, guestName], ["cancelled", "김하늘"]);
});

test("a message with no date of its own undoes no file; one that says it is a change is asked about", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", KIM, { route: "file" });
  await desk.report("naver", LONGER, { trust: "forwarded" });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12"], []],
  );

  await desk.report("naver", { ...LONGER, isChange: true });
  assert.deepEqual(
    [
      await desk.brief(),
      await desk.why(),
      (await desk.quote("07-12/07-13")).available,
    ],
    [["07-10/07-12"], ["held change_unsure"], false],
  );
  await desk.answer("apply");
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-13"], []],
  );
});

test("a booking's message that comes after its cancellation is history, whatever its time", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", { ...CANCEL, reportedAt: "2027-07-01T01:00:00Z" });
  await desk.report("naver", { ...KIM, reportedAt: "2027-07-01T02:00:00Z" });
  desk.clock.advance(DAY_MS);
  await desk.report("naver", { ...KIM, adults: 2 }, { trust: "forwarded" });
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [["07-10/07-12 cancelled"], []],
  );
});

test("a cancellation that is dated before the booking's last change is asked about", async (t) => {
  const desk = await openChannelDesk(t);
  await desk.report("naver", {
    ...LONGER,
    isChange: true,
    reportedAt: "2027-07-01T02:00:00Z",
  });
  await desk.report("naver", { ...CANCEL, reportedAt: "2027-07-01T01:00:00Z" });
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-13"], ["held cancel_unsure"]],
  );
  await desk.answer("apply");
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-10/07-13 cancelled"], []],
  );
});

test("an open feed with no times can go back to what it said before, and undoes no message by repeating itself", async (t) => {
  const desk = await openChannelDesk(t);
  const feed = await desk.feed();
  const booking = on("07-10/07-12", { id: "N1" });
  for (const checkOut of ["2027-07-12", "2027-07-14", "2027-07-12"]) {
    await feed.send({ ...booking, checkOut });
  }
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
  await desk.report("ddnayo", { ...LONGER, isChange: true });
  await feed.send(booking);
  assert.deepEqual(await desk.brief(), ["07-10/07-13"]);
});

test("inputs go 90 days after their stay ends, and what they cancelled stays cancelled", async (t) => {
  const desk = await openChannelDesk(t);
  const early = { ...CANCEL, externalId: "N2", text: "early words" };
  await desk.report("naver", [KIM, early]);
  async function textsOn(day) {
    desk.clock.set(`${day}T12:00:00+09:00`);
    await desk.app.jobs.run("inputs");
    const rows = await desk.app.db
      .selectFrom("inputs")
      .select("text")
      .execute();
    return rows.map(({ text }) => text);
  }
  assert.deepEqual(await textsOn("2027-10-10"), ["first words"]);
  assert.deepEqual(await textsOn("2027-10-11"), []);

  const { unchanged, cancelled } = await desk.report("naver", [
    KIM,
    { ...KIM, ...on("12-01/12-03"), externalId: "N2" },
  ]);
  const { token } = await clientOf(desk.app).post("/auth/sign-in", {
    email: desk.email,
    password: PASSWORD,
  });
  const { items } = await clientOf(desk.app, token).get("/reservations");
  assert.deepEqual(
    [unchanged, cancelled, items.map((it) => it.status)],
    [1, 1, ["confirmed", "cancelled"]],
  );
});
