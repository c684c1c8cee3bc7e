// Korea's public holidays: as gazetted where a year has been, and by the law's rules after that.
import * as gazetted from "@hyunbinseo/holidays-kr/all";
import { memoize } from "es-toolkit";
import KoreanLunarCalendar from "korean-lunar-calendar";
import { addDays, weekdayOf } from "./dates.js";

const SUNDAY = 0;
const SATURDAY = 6;
const WEEKEND = [SATURDAY, SUNDAY];

// Names are as gazetted. A holiday gets a substitute day if it falls on a `madeUpOn` weekday or on another holiday.
const BY_LAW = [
  { name: "1월 1일", solar: "01-01" },
  { name: "설날 전날", lunar: [1, 1], shift: -1, madeUpOn: [SUNDAY] },
  { name: "설날", lunar: [1, 1], madeUpOn: [SUNDAY] },
  { name: "설날 다음 날", lunar: [1, 2], madeUpOn: [SUNDAY] },
  { name: "3ㆍ1절", solar: "03-01", madeUpOn: WEEKEND },
  { name: "노동절", solar: "05-01", madeUpOn: WEEKEND },
  { name: "어린이날", solar: "05-05", madeUpOn: WEEKEND },
  { name: "부처님 오신 날", lunar: [4, 8], madeUpOn: WEEKEND },
  { name: "현충일", solar: "06-06" },
  { name: "제헌절", solar: "07-17", madeUpOn: WEEKEND },
  { name: "광복절", solar: "08-15", madeUpOn: WEEKEND },
  { name: "추석 전날", lunar: [8, 14], madeUpOn: [SUNDAY] },
  { name: "추석", lunar: [8, 15], madeUpOn: [SUNDAY] },
  { name: "추석 다음 날", lunar: [8, 16], madeUpOn: [SUNDAY] },
  { name: "개천절", solar: "10-03", madeUpOn: WEEKEND },
  { name: "한글날", solar: "10-09", madeUpOn: WEEKEND },
  { name: "기독탄신일", solar: "12-25", madeUpOn: WEEKEND },
];

/** Null for a lunar day past the converter's last year, 2050. */
function dateOf({ solar, lunar, shift = 0 }, year) {
  if (solar) return `${year}-${solar}`;
  const calendar = new KoreanLunarCalendar();
  if (!calendar.setLunarDate(year, ...lunar, false)) return null;
  const { month, day } = calendar.getSolarCalendar();
  const padded = (number) => String(number).padStart(2, "0");
  return addDays(`${year}-${padded(month)}-${padded(day)}`, shift);
}

/** `{ [date]: names }`. Election days and one-off holidays follow no rule, and are not among them. */
export function holidaysByLaw(year) {
  const holidays = {};
  const lost = [];
  for (const holiday of BY_LAW) {
    const date = dateOf(holiday, year);
    if (!date) continue;
    const { name, madeUpOn } = holiday;
    if (madeUpOn && (holidays[date] || madeUpOn.includes(weekdayOf(date)))) {
      lost.push(date);
    }
    (holidays[date] ??= []).push(name);
  }
  for (let date of lost) {
    while (holidays[date] || WEEKEND.includes(weekdayOf(date))) {
      date = addDays(date, 1);
    }
    holidays[date] = ["대체공휴일"];
  }
  return holidays;
}

const GAZETTED = { ...gazetted };
const holidaysIn = memoize(
  (year) => GAZETTED[`y${year}`] ?? holidaysByLaw(Number(year)),
);

/** The Korean name of the public holiday on `date`, or undefined. */
export const holidayOn = (date) => holidaysIn(date.slice(0, 4))[date]?.[0];
