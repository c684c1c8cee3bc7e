// Channels book, change and cancel at random, tell us late, twice or not at all, and fail now and then.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addDays,
  MINUTE_MS,
  nightsOf,
  timestamp,
} from "../../../rules/dates.js";
import { openChannelDesk } from "../../support/channelDesk.js";
import { withScope } from "../../support/scope.js";

const CODES = ["airbnb", "booking", "ddnayo", "naver"];
const FIRST_DAY = "2027-07-10";
// A listing with no booking at all is a mass disappearance, which has tests of its own.
const ANCHOR = {
  id: "HMANCHOR00",
  checkIn: "2027-10-01",
  checkOut: "2027-10-02",
};

const step = fc.record({
  code: fc.constantFrom(...CODES),
  act: fc.constantFrom(
    "book",
    "book",
    "book",
    "change",
    "cancel",
    "repeat",
    "fail",
    "phone",
  ),
  pick: fc.nat(20),
  start: fc.nat(12),
  nights: fc.integer({ min: 1, max: 4 }),
  misbehaviour: fc.constantFrom("empty", "error", "login", "cutShort", "blink"),
  isMailed: fc.boolean(),
});

const nightsIn = (stays) =>
  stays.flatMap((it) => nightsOf(it.checkIn, it.checkOut)).sort();
const isLive = ({ status }) => status !== "cancelled";

async function openWorld(t) {
  const desk = await openChannelDesk(t);
  const links = {
    airbnb: await desk.link("airbnb"),
    booking: await desk.link("booking"),
  };
  const feed = await desk.feed("ddnayo");
  const truth = Object.fromEntries(CODES.map((code) => [code, []]));
  const told = [];

  function tell(code, { id, status, reportedAt, ...dates }) {
    if (code === "ddnayo")
      return feed.send({ id, status, updatedAt: reportedAt, ...dates });
    const kind = status === "cancelled" ? status : "booked";
    return desk.report(code, { kind, externalId: id, reportedAt, ...dates });
  }
  const poll = (code) =>
    links[code]?.list(
      [...truth[code].filter(isLive), ANCHOR].map(
        ({ id, checkIn, checkOut }) => ({ code: id, checkIn, checkOut }),
      ),
    );

  async function play({
    code,
    act,
    pick,
    start,
    nights,
    misbehaviour,
    isMailed,
  }) {
    desk.clock.advance(MINUTE_MS);
    const dates = {
      checkIn: addDays(FIRST_DAY, start),
      checkOut: addDays(FIRST_DAY, start + nights),
    };
    const live = truth[code].filter(isLive);
    let booking = act === "book" ? undefined : live[pick % live.length];
    const others = nightsIn(live.filter((it) => it !== booking));
    const fits = nightsIn([dates]).every((night) => !others.includes(night));

    if (act === "phone") {
      const taken = nightsIn((await desk.stays()).filter(isLive));
      const isFree = nightsIn([dates]).every((night) => !taken.includes(night));
      const { status } = await desk.send(
        "POST",
        "/reservations",
        desk.bookingFor(desk.room, dates.checkIn, dates.checkOut),
      );
      assert.equal(status, isFree ? 201 : 422);
      return;
    }
    if (act === "repeat")
      return told.length > 0 && tell(...told[pick % told.length]);
    if (act === "fail") {
      const link = links[code];
      if (misbehaviour !== "blink") link?.calendar.misbehave(misbehaviour);
      await link?.list([]);
      return link?.calendar.behave();
    }
    if (act === "book" && fits) {
      booking = {
        id: `HM${String(truth[code].length).padStart(8, "0")}`,
        status: "confirmed",
        ...dates,
      };
      truth[code].push(booking);
    } else if (act === "change" && booking && fits)
      Object.assign(booking, dates);
    else if (act === "cancel" && booking) booking.status = "cancelled";
    else return;

    // Booking.com's link alone cannot say which guest a change is about, so a guest once mailed is always mailed.
    booking.isMailed ??= isMailed || !links[code];
    const { isMailed: mails, ...facts } = booking;
    if (pick % 2 === 0) await poll(code);
    if (mails) {
      told.push([code, { ...facts, reportedAt: timestamp() }]);
      await tell(...told.at(-1));
    }
    await poll(code);
  }
  return { desk, truth, play, poll };
}

test("whatever channels do, no booking is lost, doubled or wrongly cancelled", async () => {
  const check = async (run, steps) => {
    const { desk, truth, play, poll } = await openWorld(run);
    for (const each of steps) await play(each);
    for (const code of CODES) await poll(code);

    const stays = (await desk.stays()).filter(
      (it) => isLive(it) && it.checkIn !== ANCHOR.checkIn,
    );
    for (const code of CODES) {
      const ours = stays.filter((it) => it.channelCode === code);
      const theirs = truth[code].filter(isLive);
      assert.deepEqual(nightsIn(ours), nightsIn(theirs), code);
      for (const { id, checkIn, checkOut, isMailed } of theirs) {
        if (code === "booking" && !isMailed) continue;
        const found = ours.filter((it) => it.externalId === id);
        assert.deepEqual(
          found.map((it) => [it.checkIn, it.checkOut]),
          [[checkIn, checkOut]],
        );
      }
    }
    const unflagged = nightsIn(stays.filter((it) => !it.overbooked));
    assert.equal(new Set(unflagged).size, unflagged.length);
    assert.deepEqual(
      (await desk.asked()).filter((kind) => kind !== "overbooked"),
      [],
    );
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 60, size: "max" }),
      (steps) => withScope((run) => check(run, steps)),
    ),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 12),
    },
  );
});
