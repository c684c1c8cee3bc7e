import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, nightsOf } from "../../../rules/dates.js";
import { readCalendar } from "../../../server/channels/readers/calendar/index.js";
import { openChannelDesk } from "../../../standIns/channelDesk.js";

const event = (...lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"];
const calendarOf = (...events) =>
  ["BEGIN:VCALENDAR", ...events.flat(), "END:VCALENDAR"].join("\r\n");
const read = (events, today = "2027-07-01") =>
  readCalendar(calendarOf(...events), { timeZone: "Asia/Seoul", today });
const checkIns = (...lines) =>
  read([event("UID:a", ...lines)])
    .events.map(({ checkIn }) => checkIn.replace("2027-", ""))
    .join(" ");

// Friday to Sunday.
const WEEKEND = ["DTSTART;VALUE=DATE:20270702", "DTEND;VALUE=DATE:20270704"];
const FOUR_WEEKENDS = ["UID:a", ...WEEKEND, "RRULE:FREQ=WEEKLY;COUNT=4"];

test("a repeating event takes the nights of every occurrence, and gives back one that is left out", async (t) => {
  const desk = await openChannelDesk(t);
  const { calendar, sync } = await desk.link("other");
  const isFree = async (night) =>
    (
      await desk.get(
        `/quote?roomId=${desk.room.id}&checkIn=${night}&checkOut=${addDays(night, 1)}`,
      )
    ).available;
  calendar.text = calendarOf(event(...FOUR_WEEKENDS));
  await sync();
  assert.deepEqual(
    [await isFree("2027-07-16"), await isFree("2027-07-30")],
    [false, true],
  );

  calendar.text = calendarOf(
    event(...FOUR_WEEKENDS, "EXDATE;VALUE=DATE:20270716"),
  );
  await sync();
  assert.deepEqual(await desk.brief(), [
    "07-02/07-04",
    "07-09/07-11",
    "07-16/07-18 cancelled",
    "07-23/07-25",
  ]);
  assert.deepEqual(await desk.asked(), []);
});

test("rules, added dates and left-out dates give the days that they name", () => {
  for (const [lines, expected] of [
    ["RRULE:FREQ=DAILY;INTERVAL=3;COUNT=3", "07-02 07-05 07-08"],
    ["rrule:freq=weekly;byday=mo,fr;until=20270709;", "07-02 07-05 07-09"],
    ["RRULE:FREQ=WEEKLY;BYHOUR=15;COUNT=2", "07-02 07-09"],
    ["RRULE:FREQ=MONTHLY;BYDAY=1FR;COUNT=3", "07-02 08-06 09-03"],
    ["RRULE:FREQ=MONTHLY;BYDAY=FR;BYSETPOS=1;COUNT=2", "07-02 08-06"],
    [
      "RRULE:FREQ=MONTHLY;BYMONTHDAY=31;UNTIL=20271101",
      "07-02 07-31 08-31 10-31",
    ],
    ["RRULE:FREQ=YEARLY", "07-02 2028-07-02"],
    ["RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "07-02"],
    ["RRULE:", "07-02"],
    ["RDATE;VALUE=DATE:20270801,20270702 RDATE:20270720", "07-02 07-20 08-01"],
    [
      "RRULE:FREQ=WEEKLY;COUNT=4 EXDATE:20270702,20270709 EXDATE:20270723",
      "07-16",
    ],
    // Midnight in Seoul, and the end of a day.
    ["RRULE:FREQ=WEEKLY;UNTIL=20270708T150000Z", "07-02 07-09"],
    ["RRULE:FREQ=WEEKLY;UNTIL=20270708T235959Z", "07-02"],
  ]) {
    assert.equal(checkIns(...WEEKEND, ...lines.split(" ")), expected, lines);
  }
});

test("a series repeats on its own zone's clock, and lands on the property's dates", () => {
  // 10:30 in New York is before midnight in Seoul in summer, and after it in winter.
  const start = "DTSTART;TZID=America/New_York:20271029T103000";
  const weekly = "RRULE:FREQ=WEEKLY;COUNT=4";
  for (const [lines, expected] of [
    [[weekly], "10-29 11-05 11-13 11-20"],
    [[weekly, "EXDATE:20271112T153000Z"], "10-29 11-05 11-20"],
    [[weekly, "EXDATE;VALUE=DATE:20271119"], "10-29 11-05 11-13"],
    [["RRULE:FREQ=WEEKLY;UNTIL=20271112T153000Z"], "10-29 11-05 11-13"],
    [["RRULE:FREQ=WEEKLY;UNTIL=20271112T152959Z"], "10-29 11-05"],
  ]) {
    assert.equal(checkIns(start, ...lines), expected, lines.join(" "));
  }
});

test("an endless series is followed for 400 days, and an occurrence keeps its UID as days pass", () => {
  const nightly = [event("UID:a", "DTSTART:20150101", "RRULE:FREQ=DAILY")];
  const uidsOn = (today) => read(nightly, today).events.map(({ uid }) => uid);
  const uids = (from, to) => nightsOf(from, to).map((date) => `a/${date}`);
  assert.deepEqual(uidsOn("2027-07-01"), uids("2027-06-30", "2028-08-05"));
  assert.deepEqual(uidsOn("2027-07-02"), uids("2027-07-01", "2028-08-06"));
});

test("a long list of left-out dates counts to its end", () => {
  const nights = nightsOf("2027-07-02", "2028-08-04");
  const times = nights.map((date) => `${date.replaceAll("-", "")}T060000Z`);
  assert.equal(
    checkIns("DTSTART:20270702T060000Z", "RRULE:FREQ=DAILY", `EXDATE:${times}`),
    "2028-08-04",
  );
});

test("an override moves or cancels its own occurrence, and a broken one spoils no other", () => {
  const override = (day, ...lines) =>
    event("UID:a", `RECURRENCE-ID;VALUE=DATE:202707${day}`, ...lines);
  const { events, unreadable } = read([
    override("09", "DTSTART:20270712", "SEQUENCE:3", "SUMMARY:Ida"),
    event(...FOUR_WEEKENDS, "SUMMARY:Kim"),
    override("16", "DTSTART:20270716", "STATUS:CANCELLED"),
    override("23", "DTSTART:20270732"),
  ]);
  assert.deepEqual(
    events.map((it) => [it.uid, it.checkIn, it.guestName, it.cancelled]).sort(),
    [
      ["a/2027-07-02", "2027-07-02", "Kim", false],
      ["a/2027-07-09", "2027-07-12", "Ida", false],
      ["a/2027-07-16", "2027-07-16", null, true],
    ],
  );
  assert.deepEqual(
    unreadable.map(({ uid, reason }) => [uid, reason]),
    [["a/2027-07-23", "bad_dates"]],
  );
});

test("only the newest version of a series repeats, and a block repeats as blocks", () => {
  const { events } = read([
    event(...FOUR_WEEKENDS),
    event(
      "UID:a",
      "SEQUENCE:1",
      "SUMMARY:휴무",
      "DTSTART:20270705",
      "RRULE:FREQ=WEEKLY;COUNT=2",
    ),
  ]);
  assert.deepEqual(
    events.map(({ checkIn, isBlock }) => [checkIn, isBlock]),
    [
      ["2027-07-05", true],
      ["2027-07-12", true],
    ],
  );
});

test("a series that cannot be read, or would never finish, is set aside and spoils no other", () => {
  for (const line of [
    "RRULE:FREQ=SECONDLY",
    "RRULE:FREQ=SOMETIMES",
    "RRULE:COUNT=3",
    "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=MO",
    "RRULE:FREQ=DAILY;INTERVAL=99999999999",
    "RRULE:FREQ=DAILY;BYHOUR=1,2",
    "RRULE:FREQ=DAILY;UNTIL=soon",
    "RRULE:FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO",
    "RRULE:RSCALE=CHINESE;FREQ=YEARLY",
    "EXRULE:FREQ=DAILY",
    "RDATE:20270230",
    "RDATE;VALUE=PERIOD:20270801T060000Z/P5D",
    "RECURRENCE-ID;RANGE=THISANDFUTURE:20270702",
  ]) {
    const { events, unreadable } = read([
      event("UID:a", ...WEEKEND, line),
      event("UID:b", "DTSTART:20270710"),
    ]);
    assert.deepEqual(
      [
        events.map(({ uid }) => uid),
        unreadable.map((it) => [it.uid, it.reason]),
      ],
      [["b"], [["a", "repeating_event"]]],
      line,
    );
  }
});

test("the limit of events counts occurrences", () => {
  const series = (count) =>
    Array.from({ length: count }, (_, n) =>
      event(`UID:${n}`, ...WEEKEND, "RRULE:FREQ=DAILY"),
    );
  assert.equal(read(series(25)).events.length, 10_000);
  assert.throws(() => read(series(26)), { code: "too_many_events" });
});
