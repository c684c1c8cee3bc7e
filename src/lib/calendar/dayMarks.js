// How a Korean calendar marks a day: Saturday blue, Sunday and public holidays red.
import { nightsOf, runsOf, weekdayOf } from "../../../rules/dates.js";
import { holidayOn } from "../../../rules/holidays.js";

// The gazette words one holiday in several ways, such as "설날 전날" and "대체공휴일(설날)". The first match counts.
const HOLIDAYS = Object.entries({
  substitute: "대체공휴일",
  election: "선거",
  temporary: "임시공휴일",
  newYear: "1월 1일",
  seollalBreak: "설날 ",
  seollal: "설날",
  marchFirst: "1절",
  labor: "노동절",
  children: "어린이날",
  buddha: "부처님",
  memorial: "현충일",
  constitution: "제헌절",
  liberation: "광복절",
  chuseokBreak: "추석 ",
  chuseok: "추석",
  foundation: "개천절",
  hangul: "한글날",
  christmas: "기독탄신일",
});

function holidayOf(date, t) {
  const gazetted = holidayOn(date);
  if (!gazetted) return undefined;
  const [key] = HOLIDAYS.find(([, it]) => gazetted.includes(it)) ?? ["other"];
  const shortKeys = [key, "other"].map((it) => `grid.shortHoliday.${it}`);
  const name = t(`grid.holiday.${key}`);
  return { name, short: t(shortKeys, { name }) };
}

export const weekdayTone = (weekday) => ({ 0: "danger", 6: "info" })[weekday];

/** `{ tone, holiday, label }`. A holiday has its `name`, and a `short` one that fits under a date. */
export function dayMarks(date, { t, format }) {
  const holiday = holidayOf(date, t);
  return {
    tone: holiday ? "danger" : weekdayTone(weekdayOf(date)),
    holiday,
    label: [format.day(date), holiday?.name].filter(Boolean).join(", "),
  };
}

/** The holidays from `from` up to `to`, each `{ from, to, name }`. The three days of Seollal or Chuseok are one. */
export function holidaysBetween(from, to, t) {
  const holidayAt = (date) => holidayOn(date).replace(/ (전날|다음 날)$/, "");
  return runsOf(
    nightsOf(from, to).filter(holidayOn),
    (first, next) => holidayAt(first) === holidayAt(next),
  ).map((run) => ({ ...run, name: holidayOf(run.from, t).name }));
}
