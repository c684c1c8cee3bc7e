import assert from "node:assert/strict";
import { test } from "node:test";
import { createInstance } from "i18next";
import { tellEvent } from "../../src/lib/stay/history.js";
import desk from "../../src/locales/en/desk.js";
import shared from "../../src/locales/en/shared.js";
import { freezeClock, openDesk } from "../../standIns/desk.js";

async function wordsFor(rooms) {
  const t = await createInstance().init({
    lng: "en",
    resources: { en: { translation: { ...shared, desk } } },
    interpolation: { escapeValue: false },
  });
  const format = {
    day: (date) => date,
    range: (from, to) => `${from} to ${to}`,
    money: (amount, currency = "KRW") => `${amount} ${currency}`,
    instant: () => "just now",
  };
  return {
    t,
    format,
    roomName: (id) => rooms.find((room) => room.id === id)?.name,
  };
}

test("history says who changed what, from what to what", async (t) => {
  const owner = await openDesk(t);
  const ocean = await owner.addRoom();
  const loft = await owner.addRoom({ name: "Loft", basePrice: 90000 });
  let stay = await owner.book(ocean, "2031-07-10", "2031-07-12", {
    memo: "Cot",
  });
  stay = await owner.edit(stay, {
    roomId: loft.id,
    memo: "",
    guestPhone: "010-7000-1234",
  });
  await owner.edit(stay, { status: "checked_in" });

  const words = await wordsFor([ocean]);
  const { events } = await owner.get(`/reservations/${stay.id}`);
  const told = events.map((event) => tellEvent(event, words));
  assert.equal(told[0].who, "owner@example.com");
  assert.deepEqual(
    told.map(({ sentences }) => sentences),
    [
      ["Booked: Ocean A · 2031-07-10 to 2031-07-12 · 300000 KRW"],
      [
        "Room changed from “Ocean A” to “a removed room”",
        "Phone set to “010-7000-1234”",
        "Amount changed from “300000 KRW” to “180000 KRW”",
        "Memo “Cot” removed",
      ],
      ["Status changed from Confirmed to Checked in"],
    ],
  );
});

test("history words units, moves, releases and undoing", async (t) => {
  freezeClock(t, "2031-07-12T10:00:00+09:00");
  const owner = await openDesk(t);
  const unitNames = ["A", "B", "C"];
  const dorm = await owner.addRoom({
    name: "Dorm",
    basePrice: 30000,
    units: 3,
    unitNames,
  });
  const loft = await owner.addRoom({ name: "Loft" });
  let stay = await owner.book(dorm, "2031-07-10", "2031-07-14", {
    units: 3,
    unitNames,
  });
  const post = (action, body) =>
    owner.post(`/reservations/${stay.id}/${action}`, {
      version: stay.version,
      ...body,
    });
  stay = await owner.edit(stay, { units: 2, unitNames: ["A", "C"] });
  stay = await post("move", { roomId: loft.id, units: 1, from: "2031-07-11" });
  stay = await owner.edit(stay, { status: "no_show", release: true });
  stay = await post("undo");
  stay = await post("move", { roomId: loft.id, units: 1 });

  const words = await wordsFor([dorm, loft]);
  const { events } = await owner.get(`/reservations/${stay.id}`);
  assert.deepEqual(
    events.map((event) => tellEvent(event, words).sentences),
    [
      [
        "Booked: Dorm\u00a0×3 (A, B, C) · 2031-07-10 to 2031-07-14 · 360000 KRW",
      ],
      [
        "Rooms or beds changed from “3” to “2”",
        "Unit changed from “A, B, C” to “A, C”",
        "Amount changed from “360000 KRW” to “240000 KRW”",
      ],
      ["From 2031-07-11 on: Loft", "Moved, with the same dates and amount."],
      [
        "Status changed from Confirmed to No-show",
        "The nights from 2031-07-12 on were released",
      ],
      [
        "Status changed from No-show to Confirmed",
        "The nights from 2031-07-12 on are held again",
        "The status change before was undone.",
      ],
      [
        "The whole stay moved from Dorm\u00a0×2 (A, C) to Loft",
        "Moved, with the same dates and amount.",
      ],
    ],
  );
});

test("flags and notes are worded, and nothing unknown shows as code", async () => {
  const words = await wordsFor([]);
  const tell = (change, note) =>
    tellEvent(
      { actorId: "system", change: JSON.stringify(change), note },
      words,
    );

  assert.deepEqual(tell({ overbooked: { from: true, to: false } }), {
    who: "Automatic",
    when: "just now",
    sentences: ["No longer overbooked"],
  });
  assert.match(
    tell({}, { code: "foreign_amount", amount: 8524, currency: "USD" })
      .sentences[0],
    /gave 8524 USD/,
  );
  assert.deepEqual(tell({}, { code: "from_a_later_release" }).sentences, [
    "Details updated",
  ]);
  assert.deepEqual(tell({ claim: { from: 1, to: 2 } }).sentences, [
    "Details updated",
  ]);
});
