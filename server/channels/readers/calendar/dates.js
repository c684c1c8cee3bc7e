import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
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

/** A DTSTART or DTEND as written; null if it names no real day, such as 30 February. */
function momentOf({ value, parameters }) {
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

/** Returns `(properties) => { checkIn, checkOut } | { reason }`, with dates in `timeZone`. */
export function stayDatesReader(timeZone, zoneOffsets) {
  const knownZones = new Map();

  function instantOf(wallClock, zone) {
    if (zone === "UTC") return Date.parse(`${wallClock}Z`);
    if (!knownZones.has(zone)) knownZones.set(zone, isTimeZone(zone));
    if (knownZones.get(zone)) return dayjs.tz(wallClock, zone).valueOf();
    // Outlook's own names, such as "Korea Standard Time".
    return Date.parse(`${wallClock}${zoneOffsets.get(zone)}`);
  }

  function localDate({ date, time, zone }) {
    if (!time || !zone || zone === timeZone) return date;
    const instant = instantOf(`${date}T${time}`, zone);
    return Number.isNaN(instant) ? date : dateIn(timeZone, instant);
  }

  function checkOutOf(properties, start) {
    const [end, duration] = [
      properties.get("dtend"),
      properties.get("duration"),
    ];
    if (!end && !duration) return addDays(localDate(start), 1);
    const moment = end ? momentOf(end) : afterDuration(start, duration.value);
    return moment && localDate(moment);
  }

  return (properties) => {
    if (!properties.has("dtstart")) return { reason: "no_dates" };
    const start = momentOf(properties.get("dtstart"));
    const checkIn = start && localDate(start);
    const checkOut = start && checkOutOf(properties, start);
    const areGood = isDate(checkIn) && isDate(checkOut) && checkIn <= checkOut;
    return areGood ? { checkIn, checkOut } : { reason: "bad_dates" };
  };
}
