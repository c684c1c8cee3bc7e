import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { freezeClock, openDesk } from "../../standIns/desk.js";

async function deskWithRoom(t, room) {
  const clock = freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  return { desk, clock, room: await desk.addRoom(room) };
}

const tryBooking = (desk, ...booking) =>
  desk.send("POST", "/reservations", desk.bookingFor(...booking));

const tryEdit = (desk, { id, version }, edits) =>
  desk.send("PATCH", `/reservations/${id}`, { version, ...edits });

test("a phone booking is priced, listed and on the calendar", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  assert.equal(stay.amount, 300000);
  assert.equal(stay.nights, 2);
  assert.deepEqual(await desk.stays("from=2027-07-12&to=2027-07-12"), [stay]);
  assert.deepEqual(await desk.stays("from=2027-07-13"), []);

  const { rooms } = await desk.get("/calendar?from=2027-07-09&to=2027-07-12");
  assert.deepEqual(rooms[0].free, [1, 0, 0, 1]);
  assert.equal(rooms[0].stays[0].id, stay.id);
});

test("an overlap is refused with its first full night; a turnover day is free", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  await desk.book(room, "2027-07-10", "2027-07-12");
  const refused = await tryBooking(desk, room, "2027-07-08", "2027-07-12");
  assert.equal(refused.status, 422);
  assert.equal(refused.body.message, "Room full on 2027-07-10");
  await desk.book(room, "2027-07-12", "2027-07-14");
  assert.equal((await desk.stays()).length, 2);
});

test("units are counted night by night, not stay by stay", async (t) => {
  const { desk, room } = await deskWithRoom(t, { units: 2 });
  await desk.book(room, "2027-07-10", "2027-07-11");
  await desk.book(room, "2027-07-11", "2027-07-12");
  await desk.book(room, "2027-07-10", "2027-07-12");
  const quote = await desk.get(
    `/quote?roomId=${room.id}&checkIn=2027-07-09&checkOut=2027-07-11&adults=3`,
  );
  assert.equal(quote.fullOn, "2027-07-10");
  assert.deepEqual(quote.warnings, [{ code: "too_many_guests", maxGuests: 2 }]);
});

test("the same create sent twice makes one reservation", async (t) => {
  const { desk, room } = await deskWithRoom(t, { units: 2 });
  const booking = desk.bookingFor(room, "2027-07-10", "2027-07-12");
  const [first, second] = await Promise.all(
    [1, 2].map(() => desk.send("POST", "/reservations", booking)),
  );
  assert.deepEqual([first.status, second.status].sort(), [200, 201]);
  assert.deepEqual(second.body, first.body);
  assert.equal((await desk.stays()).length, 1);
});

test("of twenty creates at once for the last unit, one succeeds", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () =>
      tryBooking(desk, room, "2027-07-10", "2027-07-11"),
    ),
  );
  const refusals = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refusals.map(({ body }) => body.message),
    Array(19).fill("Room full on 2027-07-10"),
  );
});

test("a stale version is refused with the current record", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  await desk.edit(stay, { memo: "late arrival" });
  const { status, body } = await tryEdit(desk, stay, { memo: "early" });
  assert.equal(status, 409);
  assert.equal(body.message, "Changed elsewhere");
  assert.equal(body.current.memo, "late arrival");
});

test("a replayed edit changes nothing and names the version that it made", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  const edit = { changeId: "c1", memo: "first" };
  await desk.edit(await desk.edit(stay, edit), { memo: "second" });
  const { status, body, headers } = await tryEdit(desk, stay, edit);
  assert.deepEqual([status, body.memo, body.version], [200, "second", 3]);
  assert.equal(headers["saved-version"], "2");
});

test("new dates are checked and priced", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const priced = await desk.book(room, "2027-07-10", "2027-07-12");
  await desk.book(room, "2027-07-13", "2027-07-14");
  const longer = await desk.edit(priced, { checkOut: "2027-07-13" });
  assert.equal(longer.amount, 450000);
  const clash = await tryEdit(desk, longer, { checkOut: "2027-07-14" });
  assert.equal(clash.body.message, "Room full on 2027-07-13");
  const backwards = await tryEdit(desk, longer, { checkIn: "2027-07-13" });
  assert.deepEqual([backwards.status, backwards.body.field], [400, "checkOut"]);
});

test("statuses move only as allowed, and only cancelling frees the nights", async (t) => {
  const { desk, room, clock } = await deskWithRoom(t);
  const stay = await desk.book(room, "2027-07-01", "2027-07-04");
  const early = await tryEdit(desk, stay, { status: "no_show" });
  assert.equal(early.body.code, "no_show_too_early");
  const skipped = await tryEdit(desk, stay, { status: "checked_out" });
  assert.equal(skipped.body.code, "status_move");

  clock.set("2027-07-01T15:30:00Z");
  await desk.edit(stay, { status: "no_show" });
  const held = await tryBooking(desk, room, "2027-07-03", "2027-07-04");
  assert.equal(held.status, 422);

  const other = await desk.book(room, "2027-07-10", "2027-07-12");
  await desk.edit(other, { status: "cancelled" });
  await desk.book(room, "2027-07-10", "2027-07-12");
  assert.equal((await desk.stays("status=cancelled")).length, 1);
});

test("history says who changed what, and an empty edit adds nothing", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  const staff = await desk.addStaff();
  const url = `/reservations/${stay.id}`;
  await staff.patch(url, { version: 1, status: "checked_in" });
  await staff.patch(url, { version: 2, guestName: stay.guestName });
  const { events, version } = await desk.get(url);
  assert.equal(version, 2);
  assert.deepEqual(
    events.map(({ kind, actorName }) => [kind, actorName]),
    [
      ["created", "owner@example.com"],
      ["changed", "staff@example.com"],
    ],
  );
  assert.deepEqual(JSON.parse(events[1].change), {
    status: { from: "confirmed", to: "checked_in" },
  });
});

test("search finds names and any run of phone digits, and takes no wildcard", async (t) => {
  const { desk, room } = await deskWithRoom(t, { units: 2 });
  await desk.book(room, "2027-07-10", "2027-07-12", {
    guestPhone: "+82 10-1234-5678",
  });
  await desk.book(room, "2029-01-10", "2029-01-12", {
    guestName: "Ann O'Neil",
  });
  const found = async (q) =>
    (await desk.stays(new URLSearchParams({ q }))).map((it) => it.guestName);
  for (const q of ["길동", "홍길동".normalize("NFD"), "010 1234", "34-56"]) {
    assert.deepEqual(await found(q), ["홍길동"], q);
  }
  assert.deepEqual(await found("o'neil"), ["Ann O'Neil"]);
  assert.deepEqual(await found("%"), []);
});

test("pages cover every stay once, in either order", async (t) => {
  const { desk, room } = await deskWithRoom(t, { units: 7 });
  for (let i = 0; i < 7; i++) {
    await desk.book(room, `2027-07-1${i % 2}`, "2027-07-15");
  }
  for (const order of ["asc", "desc"]) {
    const seen = [];
    let cursor = "";
    do {
      const page = await desk.get(
        `/reservations?limit=3&order=${order}&cursor=${cursor}`,
      );
      seen.push(...page.items);
      cursor = page.next;
    } while (cursor);
    assert.deepEqual(seen, await desk.stays(`order=${order}`));
    assert.equal(seen.length, 7);
  }
});

test("bad input names its field and saves nothing", async (t) => {
  const { desk, room } = await deskWithRoom(t);
  const cases = [
    [{ checkIn: "2027-02-30" }, "checkIn", "not_a_date"],
    [{ checkOut: "2027-07-10" }, "checkOut", "not_after_start"],
    [{ checkOut: "2029-07-10" }, "checkOut", "too_many_nights"],
    [{ guestName: "  " }, "guestName", "required"],
    [{ amount: 1.5 }, "amount", "not_a_number"],
    [{ amount: -1 }, "amount", "too_small"],
    [{ memo: "x".repeat(2001) }, "memo", "too_long"],
    [{ source: "fax" }, "source", "not_a_choice"],
  ];
  for (const [bad, field, problem] of cases) {
    const { status, body } = await tryBooking(
      desk,
      room,
      "2027-07-10",
      "2027-07-12",
      bad,
    );
    assert.deepEqual([status, body.field, body.problem], [400, field, problem]);
    assert.ok(body.message.startsWith(`${field}: `));
  }
  assert.deepEqual(await desk.stays(), []);
});

test("a list shows each later change to a stay, also one that makes no new version", async (t) => {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const room = await desk.addRoom({ unitNames: ["201"] });
  const long = await desk.book(room, "2026-07-20", "2027-07-10");
  const stay = await desk.book(room, "2027-07-10", "2027-07-12");
  async function assertListIsCurrent() {
    const listed = await desk.stays("from=2027-07-10&to=2027-07-10");
    assert.deepEqual(
      listed.map(({ id }) => id),
      [long.id, stay.id],
    );
    for (const it of listed) {
      const record = await desk.get(`/reservations/${it.id}`);
      assert.deepEqual(it, pick(record, Object.keys(it)));
    }
    return listed[1];
  }
  await assertListIsCurrent();
  await desk.edit(stay, { memo: "Late" });
  assert.equal((await assertListIsCurrent()).memo, "Late");
  await desk.patch(`/rooms/${room.id}`, { unitNames: ["301"] });
  assert.equal((await assertListIsCurrent()).unit, "301");
  await desk.patch(`/rooms/${room.id}`, { name: "Pine" });
  assert.equal((await assertListIsCurrent()).roomName, "Pine");
});
