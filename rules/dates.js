// A date is "YYYY-MM-DD" text. The arithmetic uses the UTC calendar only because
// it has no daylight saving: no device's zone can shift a date.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const calendarDay = (date) => dayjs.utc(date);

/** Lists and imports convert the same few thousand dates over and over. */
function remembered(convert) {
  const results = new Map();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      if (results.size >= 20_000) results.clear();
      results.set(input, (result = convert(input)));
    }
    return result;
  };
}

const startMs = remembered((date) => Date.parse(date));
const dateAt = remembered((ms) => new Date(ms).toISOString().slice(0, 10));

export function isDate(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const ms = startMs(text);
  return !Number.isNaN(ms) && dateAt(ms) === text;
}

export const addDays = (date, days) => dateAt(startMs(date) + days * DAY_MS);

export const nightsBetween = (from, to) =>
  (startMs(to) - startMs(from)) / DAY_MS;

/** The nights from `from` up to, but not including, `to`. */
export function nightsOf(from, to) {
  const first = startMs(from);
  return Array.from({ length: Math.max(0, nightsBetween(from, to)) }, (_, i) =>
    dateAt(first + i * DAY_MS),
  );
}

/** The unbroken runs in `nights`, each `{ from, to }`. `belongTogether(night, next)` may part them further. */
export function runsOf(nights, belongTogether = () => true) {
  const runs = [];
  for (const night of [...nights].sort()) {
    const last = runs.at(-1);
    const to = addDays(night, 1);
    if (last?.to === night && belongTogether(last.from, night)) last.to = to;
    else runs.push({ from: night, to });
  }
  return runs;
}

/** 0 is Sunday. */
export const weekdayOf = (date) => calendarDay(date).day();

export const earlierOf = (a, b) => (a < b ? a : b);
export const laterOf = (a, b) => (a > b ? a : b);

// Building a formatter costs a hundred times more than using one.
const zoneFormats = new Map();

/** The date that a wall clock in `timeZone` shows at `instant`. */
export function dateIn(timeZone, instant) {
  if (!zoneFormats.has(timeZone)) {
    const digits = { year: "numeric", month: "2-digit", day: "2-digit" };
    const format = new Intl.DateTimeFormat("en-US", { timeZone, ...digits });
    zoneFormats.set(timeZone, format);
  }
  const [month, day, year] = zoneFormats
    .get(timeZone)
    .format(new Date(instant))
    .split("/");
  return `${year}-${month}-${day}`;
}

export const todayIn = (timeZone) => dateIn(timeZone, Date.now());

const hourFormats = new Map();

/** The hour, 0 to 23, that a wall clock in `timeZone` shows now. */
export function hourIn(timeZone) {
  if (!hourFormats.has(timeZone)) {
    const options = { timeZone, hour: "numeric", hourCycle: "h23" };
    hourFormats.set(timeZone, new Intl.DateTimeFormat("en-US", options));
  }
  return Number(hourFormats.get(timeZone).format(Date.now()));
}

export function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone: name }));
  } catch {
    return false;
  }
}

/** An ISO timestamp for now, or for `offsetMs` from now. */
export const timestamp = (offsetMs = 0) =>
  new Date(Date.now() + offsetMs).toISOString();
