import assert from "node:assert/strict";
import { test } from "node:test";
import { createInstance } from "i18next";
import { nightsOf } from "../../rules/dates.js";
import { holidayOn } from "../../rules/holidays.js";
import { dayMarks, holidaysBetween } from "../../src/lib/calendar/dayMarks.js";
import { weeksOf } from "../../src/lib/calendar/months.js";
import en from "../../src/locales/en/grid.js";
import ko from "../../src/locales/ko/grid.js";

async function wordsIn(lng, grid) {
  const resources = { [lng]: { translation: { grid } } };
  const interpolation = { escapeValue: false };
  const t = await createInstance().init({ lng, resources, interpolation });
  return { t, format: { day: (date) => date } };
}

const english = await wordsIn("en", en);
const korean = await wordsIn("ko", ko);

test("Saturday is blue, and Sunday and a holiday are red, also on a Saturday", () => {
  const days = ["2027-01-15", "2027-01-16", "2027-01-17", "2027-10-09"];
  assert.deepEqual(
    days.map((date) => dayMarks(date, english).tone),
    [undefined, "info", "danger", "danger"],
  );
  assert.equal(dayMarks("2027-10-09", english).label, "2027-10-09, Hangul Day");
  assert.deepEqual(dayMarks("2027-03-01", korean).holiday, {
    name: "삼일절",
    short: "삼일절",
  });
});

test("every holiday has its own name in both languages, and a short one that fits", () => {
  for (const date of nightsOf("2018-01-01", "2051-01-01").filter(holidayOn)) {
    const { name, short } = dayMarks(date, english).holiday;
    assert.match(name, /^(?!Public holiday|grid\.)[A-Z][\w' ]+$/, date);
    assert.ok(short.length <= 7, date);
    assert.match(dayMarks(date, korean).holiday.short, /^[가-힣 ]{2,4}$/, date);
  }
});

test("a month lists Seollal once, and the day that makes up for it apart", () => {
  assert.deepEqual(holidaysBetween("2027-02-01", "2027-03-01", korean.t), [
    { from: "2027-02-06", to: "2027-02-09", name: "설 연휴" },
    { from: "2027-02-09", to: "2027-02-10", name: "대체공휴일" },
  ]);
});

test("a month's weeks start on Sunday and are whole", () => {
  assert.deepEqual(
    weeksOf("2026-02-01").map((week) => week[0]),
    ["2026-02-01", "2026-02-08", "2026-02-15", "2026-02-22"],
  );
  const january = weeksOf("2027-01-01");
  assert.deepEqual(january[0].slice(4), [null, "2027-01-01", "2027-01-02"]);
  assert.deepEqual(january[5], ["2027-01-31", ...Array(6).fill(null)]);
});
