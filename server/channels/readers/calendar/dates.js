import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import { memoize } from "es-toolkit";
import ICAL from "ical.js";
import {
  addDays,
  calendarDay,
  dateIn,
  isDate,
  isTimeZone,
} from "../../../../rules/dates.js";

dayjs.extend(timezone);

const MOMENT =
  /^(\d{4}-\d\d-\d\d)(?:T((?:[01]\d|2[0-4]):[0-5]\d:[0-6]\d)(Z?))?$/;
const LONGEST_DURATION_S = 100 * 366 * 86400;

/** A date or time as written; null if it names no real day, such as 30 February. */
export function momentOf({ value, parameters }) {
  const [, date, time, utc] = MOMENT.exec(value) ?? [];
  if (!isDate(date)) return null;
  return { date, time, zone: utc ? "UTC" : parameters.tzid };
}

function afterDuration(start, duration) {
  let seconds;
  try {
    seconds = ICAL.Duration.fromString(duration).toSeconds();
  } catch {
    return null;
  }
  if (Math.abs(seconds) > LONGEST_DURATION_S) return null;
  const end = calendarDay(`${start.date}T${start.time ?? "00:00:00"}`).add(
    seconds,
    "second",
  );
  const time = start.time && end.format("HH:mm:ss");
  return { ...start, date: end.format("YYYY-MM-DD"), time };
}

/** Reads a calendar's moments for a property in `timeZone`. `zoneOffsets` are the calendar's own zones. */
export function clockFor(timeZone, zoneOffsets) {
  const isKnownZone = memoize(isTimeZone);

  /** A moment with no zone, or one that nothing explains, is in the property's. */
  function instantOf({ date, time = "00:00:00", zone = timeZone }) {
    const wallClock = `${date}T${time}`;
    if (zone === "UTC") return Date.parse(`${wallClock}Z`);
    if (isKnownZone(zone)) return dayjs.tz(wallClock, zone).valueOf();
    // Outlook's own names, such as "Korea Standard Time".
    const offset = zoneOffsets.get(zone);
    return offset ? Date.parse(wallClock + offset) : instantOf({ date, time });
  }

  function localDate(moment) {
    const { date, time, zone } = moment;
    if (!time || !zone || zone === timeZone) return date;
    const instant = instantOf(moment);
    return Number.isNaN(instant) ? date : dateIn(timeZone, instant);
  }

  return { instantOf, localDate };
}

function checkOutOf({ localDate }, properties, start) {
  const [end, duration] = [properties.get("dtend"), properties.get("duration")];
  if (!end && !duration) return addDays(localDate(start), 1);
  const moment = end ? momentOf(end) : afterDuration(start, duration.value);
  return moment && localDate(moment);
}

/** An event's `{ checkIn, checkOut }`, or the `{ reason }` why it has none. */
export function stayDatesOf(clock, properties) {
  if (!properties.has("dtstart")) return { reason: "no_dates" };
  const start = momentOf(properties.get("dtstart"));
  const checkIn = start && clock.localDate(start);
  const checkOut = start && checkOutOf(clock, properties, start);
  const areGood = isDate(checkIn) && isDate(checkOut) && checkIn <= checkOut;
  return areGood ? { checkIn, checkOut } : { reason: "bad_dates" };
}
