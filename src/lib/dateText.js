import { calendarDay } from "../../rules/dates.js";

const STYLES = {
  day: { month: "short", day: "numeric", weekday: "short" },
  dayWithYear: {
    year: "numeric",
    month: "short",
    day: "numeric",
    weekday: "short",
  },
  shortDay: { month: "short", day: "numeric" },
  shortDayWithYear: { year: "numeric", month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
  monthName: { month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "short" },
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
};

// Building a formatter costs far more than using one.
const formats = new Map();

export function formatInstant(instant, language, style, timeZone) {
  const key = `${language} ${style} ${timeZone}`;
  if (!formats.has(key)) {
    const options = { ...STYLES[style], timeZone };
    formats.set(key, new Intl.DateTimeFormat(language, options));
  }
  return formats.get(key).format(new Date(instant));
}

// A list or a calendar names the same few dates hundreds of times.
const dateTexts = new Map();

/** Read and written in UTC, so that the device's zone cannot shift the date. */
export function formatDate(date, language, style) {
  const key = `${language} ${style} ${date}`;
  if (!dateTexts.has(key)) {
    const instant = calendarDay(date).valueOf();
    dateTexts.set(key, formatInstant(instant, language, style, "UTC"));
  }
  return dateTexts.get(key);
}
