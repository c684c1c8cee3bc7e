import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { notSavedEntries } from "../../src/lib/offline/notSaved.js";
import {
  createWrite,
  editWrite,
  withWrites,
} from "../../src/lib/offline/overlay.js";
import { openWriteStore } from "../../src/lib/offline/writeStore.js";
import { openDesk } from "../../standIns/desk.js";
import { diskOf, IDLE, LATER, NOW, openApp, storageOver } from "./queuedApp.js";

async function setUp(t) {
  const owner = await openDesk(t);
  const room = await owner.addRoom();
  const booking = (day = 10, more) =>
    owner.bookingFor(room, `2031-07-${day}`, `2031-07-${day + 2}`, more);
  return { owner, room, booking };
}

test("a create, an edit and a check-in made offline survive a restart", async (t) => {
  const { owner, booking } = await setUp(t);
  const disk = new Map();
  const app = openApp(owner, disk);
  const { id, ...fields } = booking();
  await app.submit(createWrite({ id, ...fields }), LATER);
  await app.submit(editWrite(app.shown(id), { memo: "Late" }), LATER);
  await app.submit(editWrite(app.shown(id), { status: "checked_in" }), LATER);
  assert.equal(app.shown(id).status, "checked_in");

  await openApp(owner, disk, "someone else").flush();
  assert.deepEqual(await owner.stays(), []);

  const restarted = openApp(owner, disk);
  await restarted.flush();
  const [stay] = await owner.stays();
  assert.deepEqual(
    [stay.memo, stay.status, stay.amount, stay.version],
    ["Late", "checked_in", 300000, 3],
  );
  assert.deepEqual(restarted.getState(), IDLE);
});

test("after a lost reply, the next edit does not overwrite a change that it never saw", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  const fields = booking();
  app.faults.push("replyLost");
  await app.submit(createWrite(fields), NOW);
  await app.submit(editWrite(app.shown(fields.id), { memo: "Phone" }), LATER);
  await owner.edit({ id: fields.id, version: 1 }, { memo: "Desktop" });

  await app.flush();
  assert.deepEqual(
    (await owner.stays()).map((stay) => stay.memo),
    ["Desktop"],
  );
  const [entry] = notSavedEntries(app.getState().refused);
  assert.equal(entry.refusal.code, "changed_elsewhere");
  assert.deepEqual(entry.fields, { memo: "Phone" });
});

/** A channel's booking that one device entered offline, and another has saved meanwhile. */
async function enteredTwice(t) {
  const { owner, booking } = await setUp(t);
  const { id: channelId } = await owner.post("/channels", { code: "naver" });
  const ofChannel = { source: "channel", channelId, externalId: "1044871" };
  const disk = new Map();
  const app = openApp(owner, disk);
  const entered = booking(10, { ...ofChannel, guestPhone: "010-4402-9917" });
  await app.submit(createWrite(entered), LATER);
  const listed = await owner.post("/reservations", booking(10, ofChannel));
  return { owner, disk, app, seen: () => app.shown(entered.id), listed };
}

test("edits of a booking that the list already had go to that record, across a lost reply and a restart", async (t) => {
  const { owner, disk, app, seen, listed } = await enteredTwice(t);
  await app.submit(editWrite(seen(), { memo: "Late" }), LATER);
  await app.submit(editWrite(seen(), { status: "checked_in" }), LATER);
  app.faults.push("replyLost", undefined, "lost");
  await app.flush();
  await app.flush();
  assert.deepEqual(app.announced, [listed.id]);
  assert.equal(seen(), undefined);
  assert.equal(app.shown(listed.id).memo, "Late");

  const restarted = openApp(owner, disk);
  await restarted.flush();
  assert.deepEqual(restarted.getState().refused, []);
  assert.deepEqual(
    (await owner.stays()).map((it) => [
      it.id,
      it.guestPhone,
      it.memo,
      it.status,
    ]),
    [[listed.id, "010-4402-9917", "Late", "checked_in"]],
  );
});

test("cancelling a double entry offline does not cancel the booking that the list already had", async (t) => {
  const { owner, app, seen, listed } = await enteredTwice(t);
  await app.submit(editWrite(seen(), { status: "cancelled" }), LATER);
  await app.flush();
  const [stay] = await owner.stays();
  assert.equal(stay.status, "confirmed");
  const [entry] = notSavedEntries(app.getState().refused);
  assert.deepEqual(
    [entry.id, entry.refusal.code],
    [listed.id, "cancel_of_listed"],
  );

  const { record } = await app.submit(
    editWrite(stay, { status: "cancelled" }),
    NOW,
  );
  assert.equal(record.status, "cancelled");
});

test("a form opened on a waiting write still saves after that write went", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  const stay = await owner.post("/reservations", booking());
  await app.submit(editWrite(stay, { adults: 2 }), LATER);
  const seen = app.shown(stay.id, [stay]);
  await app.flush();
  const { record } = await app.submit(editWrite(seen, { memo: "Cot" }), NOW);
  assert.deepEqual([record.adults, record.memo], [2, "Cot"]);
});

test("a refused create is kept whole with its edits, and holds up no other", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  const lost = booking(10, { guestName: "서지우" });
  await app.submit(createWrite(lost), LATER);
  await app.submit(editWrite(app.shown(lost.id), { memo: "Dog" }), LATER);
  await app.submit(
    editWrite(app.shown(lost.id), { status: "checked_in" }),
    LATER,
  );
  await app.submit(createWrite(booking(20)), LATER);
  await owner.post("/reservations", booking(11));

  await app.flush();
  assert.equal((await owner.stays()).length, 2);
  const [entry, ...others] = notSavedEntries(app.getState().refused);
  assert.deepEqual(others, []);
  assert.deepEqual({ id: entry.id, ...entry.fields }, { ...lost, memo: "Dog" });
  assert.deepEqual(entry.steps, [
    { kind: "edit", fields: { status: "checked_in" } },
  ]);
  assert.equal(entry.refusal.details.date, "2031-07-11");

  await app.discard(entry.writes);
  assert.deepEqual(app.getState().refused, []);
});

test("a create that was saved, and failed only when sent again, is not offered as a new booking", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  app.faults.push("replyLost", 500);
  await app.submit(createWrite(booking()), NOW);
  await app.flush();

  const { refused } = app.getState();
  assert.equal(notSavedEntries(refused, [])[0].isNew, true);
  assert.equal(notSavedEntries(refused, await owner.stays())[0].isNew, false);
});

test("booking over doubt covers the write that met it, and not a later move into other doubt", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  const fields = booking(10);
  const later = { checkIn: "2031-07-20", checkOut: "2031-07-22" };
  await app.submit(createWrite(fields), LATER);
  await app.submit(editWrite(app.shown(fields.id), later), LATER);
  for (const date of [10, 20]) {
    await owner.post("/intake/messages", {
      text: `[네이버 예약] 예약 확정\n예약번호: 70000000${date}\n예약자: 문가은\n체크인: 2031-07-${date}\n체크아웃: 2031-07-${date + 1}`,
    });
  }
  const refusedOn = async () => {
    await app.flush();
    const [entry] = notSavedEntries(app.getState().refused);
    assert.equal(entry.refusal.code, "room_in_doubt");
    return [entry, entry.refusal.details.date];
  };

  const [entry, first] = await refusedOn();
  await app.requeue(entry.writes, { despiteDoubt: true });
  const [move, second] = await refusedOn();
  assert.deepEqual([first, second], ["2031-07-10", "2031-07-20"]);
  assert.deepEqual(move.fields, later);

  await app.requeue(move.writes, { despiteDoubt: true });
  await app.flush();
  assert.deepEqual(
    (await owner.stays()).map((stay) => stay.checkIn),
    ["2031-07-20"],
  );
});

test("a refusal goes to the operator who is waiting for it, and is not kept", async (t) => {
  const { owner, booking } = await setUp(t);
  const app = openApp(owner);
  await owner.post("/reservations", booking());
  await assert.rejects(app.submit(createWrite(booking()), NOW), {
    code: "room_full",
  });
  assert.deepEqual(app.getState(), IDLE);
});

test("a full device gives up the cache for a write, and fails loudly if that is not enough", async () => {
  const storage = storageOver(new Map());
  let isFull = true;
  const setItem = (...pair) =>
    isFull ? Promise.reject(new Error("Full")) : storage.setItem(...pair);
  const storeThat = (makeRoom) =>
    openWriteStore({ ...storage, setItem }, "home", makeRoom);

  await assert.rejects(storeThat(() => {}).put({ id: "a" }), /Full/);
  const store = storeThat(() => (isFull = false));
  await store.put({ id: "a", kind: "create" });
  assert.equal((await store.all()).length, 1);
});

test("a queue stored in format 1 opens whole, and a later format is left alone", async (t) => {
  const { owner, room } = await setUp(t);
  const disk = diskOf("queueFormat1.json", { ROOM_ID: room.id });
  // The stay that the receipt stands for, at the version that the receipt names.
  const sent = await owner.book(room, "2031-07-20", "2031-07-21", {
    id: "5d1c2b7a-90e4-4f0b-8a36-1e7c44d0b922",
  });
  await owner.edit(sent, { adults: 2 });

  const app = openApp(owner, disk);
  await app.reload();
  assert.deepEqual(
    withWrites([], app.getState().waiting).map((stay) => [
      stay.guestName,
      stay.roomName,
      stay.amount,
      stay.status,
    ]),
    [
      ["문하람", "Ocean A", 150000, "checked_in"],
      ["배시온", "Ocean A", 150000, "confirmed"],
    ],
  );

  await app.flush();
  assert.deepEqual(
    (await owner.stays()).map((stay) => [
      stay.checkIn,
      stay.guestPhone,
      stay.memo,
      stay.status,
      stay.version,
    ]),
    [
      ["2031-07-01", "010-4402-9917", "아기 침대", "checked_in", 3],
      ["2031-07-20", sent.guestPhone, "늦은 입실", "confirmed", 3],
    ],
  );
  const [entry, ...others] = notSavedEntries(app.getState().refused);
  assert.deepEqual(
    [
      entry.isNew,
      entry.fields.guestName,
      entry.fields.amount,
      entry.refusal.code,
      others,
    ],
    [true, "임하린", 120000, "room_full", []],
  );
  assert.deepEqual(
    [...disk.keys()],
    ["writes:home:refused", "writes:home:later"],
  );
});

test("two tabs on a bad line save every write exactly once", async (t) => {
  const owner = await openDesk(t);
  const room = await owner.addRoom({ units: 200 });
  const faults = fc.array(
    fc.constantFrom(undefined, "lost", "replyLost", 401, 503),
    { maxLength: 8 },
  );
  const tab = fc.record({ faults, edits: fc.nat(3), sendNow: fc.boolean() });

  async function work(app, { faults: planned, edits, sendNow }) {
    app.faults.push(...planned);
    const fields = owner.bookingFor(room, "2031-07-01", "2031-07-02");
    let write = createWrite(fields);
    for (let count = 0; count <= edits; count++) {
      const { writeId, record } = await app.submit(write, { sendNow });
      const seen = record ?? withWrites([], [{ ...write, id: writeId }])[0];
      write = editWrite(seen, { children: count + 1 });
    }
    return { id: fields.id, edits };
  }

  const property = fc.asyncProperty(tab, tab, async (...plans) => {
    const disk = new Map();
    const made = await Promise.all(
      plans.map((plan) => work(openApp(owner, disk), plan)),
    );
    const app = openApp(owner, disk);
    await app.flush();
    assert.deepEqual(app.getState(), IDLE);
    for (const { id, edits } of made) {
      const { children, events } = await owner.get(`/reservations/${id}`);
      assert.deepEqual([children, events.length], [edits, edits + 1]);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
