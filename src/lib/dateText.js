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

/** Read and written in UTC, so that the device's zone cannot shift the date. */
export const formatDate = (date, language, style) =>
  formatInstant(calendarDay(date).valueOf(), language, style, "UTC");
