// Turns a repeating event into its occurrences. Each is known by the day on which the series puts it.
import { difference, uniq } from "es-toolkit";
import ICAL from "ical.js";
import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { addDays, earlierOf, nightsBetween } from "../../../../rules/dates.js";
import { momentOf } from "./dates.js";
import { datesOfRule } from "./rule.js";

// The date in two time zones differs by at most this many days.
const ZONE_SLACK_DAYS = 2;
const EDGE_OF_DAY = ["00:00:00", "23:59:59"];

const occurrenceUid = (uid, date) => `${uid}/${date}`;
const startOf = ({ properties }) =>
  properties?.has("dtstart") ? momentOf(properties.get("dtstart")) : null;

/** An override is one occurrence that was moved, changed or cancelled. */
const isOverride = ({ properties }) =>
  Boolean(properties?.has("recurrence-id"));

export const isSeries = (raw) =>
  !isOverride(raw) && raw.repeatLines.some((line) => !/^EXDATE/i.test(line));

/** Sites mix dates and times in one series, so each is put in the form of the series' `start`. */
function inSeries(clock, start, moment) {
  if (!moment) throw new RangeError("No such day");
  if (!moment.time) return { ...start, date: moment.date };
  if (start.time) return { ...moment, zone: moment.zone ?? start.zone };
  const namesItsDay = EDGE_OF_DAY.includes(moment.time);
  return { date: namesItsDay ? moment.date : clock.localDate(moment) };
}

/** Gives each override the UID of the occurrence that it replaces. */
export function withOverrideUids(clock, raws) {
  const starts = new Map(
    raws.filter(isSeries).map((raw) => [raw.uid, startOf(raw)]),
  );
  return raws.map((raw) => {
    if (!isOverride(raw)) return raw;
    const replaced = raw.properties.get("recurrence-id");
    const moment = momentOf(replaced);
    // RANGE would change every later occurrence too.
    if (!moment || replaced.parameters.range) {
      return { ...raw, reason: "repeating_event" };
    }
    const original = inSeries(clock, starts.get(raw.uid) ?? moment, moment);
    const date = clock.localDate(original);
    return { ...raw, uid: raw.uid && occurrenceUid(raw.uid, date) };
  });
}

function startsByRule(clock, start, { until, ...parts }, { from, to }) {
  const end =
    until && inSeries(clock, start, momentOf({ value: until, parameters: {} }));
  const last = addDays(end ? earlierOf(end.date, to) : to, ZONE_SLACK_DAYS);
  const first = addDays(from, -ZONE_SLACK_DAYS);
  const endsAt = end && clock.instantOf(end);
  return datesOfRule(parts, start.date, last)
    .filter((date) => date >= first)
    .map((date) => ({ ...start, date }))
    .filter((moment) => !end || clock.instantOf(moment) <= endsAt);
}

/** Throws if the series cannot be followed. */
function checkInsOf(clock, raw, window) {
  const start = startOf(raw);
  const moments = { rrule: [start], rdate: [], exdate: [] };
  for (const line of raw.repeatLines) {
    // A rule's words may come in lower case, and with a semicolon at the end.
    const [name, parameters, , ...values] = ICAL.parse.property(
      /^RRULE/i.test(line) ? line.toUpperCase().replace(/;$/, "") : line,
    );
    if (name === "exrule") throw new RangeError("Unsupported rule");
    for (const value of values) {
      moments[name].push(
        name === "rrule"
          ? startsByRule(clock, start, value, window)
          : inSeries(clock, start, momentOf({ value, parameters })),
      );
    }
  }
  const given = [moments.rrule, moments.rdate].flat(2).map(clock.localDate);
  return difference(uniq(given), moments.exdate.map(clock.localDate))
    .filter((date) => date >= window.from && date <= window.to)
    .sort();
}

/** The occurrences of a series that end today or later, as far as it is followed; null if it cannot be read. */
export function occurrencesOf(clock, { raw, event }, today) {
  const nights = nightsBetween(event.checkIn, event.checkOut);
  const window = {
    from: addDays(today, -nights),
    to: addDays(today, SYNC_LIMITS.repeatDays),
  };
  try {
    return checkInsOf(clock, raw, window).map((checkIn) => ({
      ...event,
      uid: occurrenceUid(event.uid, checkIn),
      checkIn,
      checkOut: addDays(checkIn, nights),
    }));
  } catch {
    return null;
  }
}
