import { partition } from "es-toolkit";
import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { nightsBetween } from "../../../../rules/dates.js";
import { SyncProblem } from "../../../net/problem.js";
import { removeCardNumbers } from "../values/index.js";
import { clockFor, stayDatesOf } from "./dates.js";
import {
  DIALECTS,
  dialectOfEvent,
  dialectOfProduct,
  OWN_PLACEHOLDER,
  OWN_PRODUCT,
  OWN_UID_SUFFIX,
} from "./dialects.js";
import { parseCalendar } from "./parse.js";
import { isSeries, occurrencesOf, withOverrideUids } from "./repeats.js";

/**
 * An unknown site is read as the channel that its PRODID or all its events name.
 * A known channel's link is read as another's only if both agree: it was pasted in the wrong place.
 */
function recognise(expected, { prodId, events }) {
  const byProduct = dialectOfProduct(prodId);
  const named = new Set(events.map(dialectOfEvent));
  const byEvents = named.size === 1 ? [...named][0] : undefined;
  if (expected === "standard") return byProduct ?? byEvents ?? expected;
  return byProduct && byProduct === byEvents ? byProduct : expected;
}

function guestOf(dialect, { summary, description }) {
  const text = `${summary}\n${description}`;
  const find = (pattern) => pattern?.exec(text)?.[1].trim() || null;
  const digits = find(dialect.phoneDigits);
  return {
    code: find(dialect.code),
    guestName: dialect.nameInTitle?.(summary) || find(dialect.guestName),
    guestPhone: digits && `****${digits}`,
  };
}

/** A site may show our placeholder night back. It is dropped, so that such a calendar still counts as empty. */
const isNoPlaceholder = ({ checkIn, checkOut }) =>
  checkIn !== OWN_PLACEHOLDER.from || checkOut !== OWN_PLACEHOLDER.to;

function readEvent(raw, dialect, clock) {
  if (!raw.properties) return { raw, reason: "bad_event" };
  const {
    checkIn,
    checkOut,
    reason = raw.reason,
  } = stayDatesOf(clock, raw.properties);
  const nights = reason ? 0 : nightsBetween(checkIn, checkOut);
  const isBlock =
    raw.uid.endsWith(OWN_UID_SUFFIX) ||
    Boolean(dialect.isBlock?.({ ...raw, nights }));
  if (reason) return { raw, reason, isBlock };
  const event = {
    uid: raw.uid || `${checkIn}/${checkOut}`,
    checkIn,
    checkOut,
    isBlock,
    cancelled: raw.status === "CANCELLED",
    pending:
      raw.status === "TENTATIVE" || Boolean(dialect.pending?.test(raw.summary)),
    ...guestOf(dialect, isBlock ? { summary: "", description: "" } : raw),
  };
  return { raw, event };
}

/** Of one UID's events the highest SEQUENCE counts. Sites that reuse a UID keep every stay. */
function withOwnUids(readings) {
  const byUid = new Map();
  for (const reading of readings) {
    const { uid } = reading.event;
    if (!byUid.has(uid)) byUid.set(uid, []);
    byUid.get(uid).push(reading);
  }
  return [...byUid.values()].flatMap((versions) => {
    const newest = Math.max(...versions.map(({ raw }) => raw.sequence));
    const byDates = new Map(
      versions
        .filter(({ raw }) => raw.sequence === newest)
        .map((it) => [`${it.event.checkIn}/${it.event.checkOut}`, it]),
    );
    if (byDates.size === 1) return [...byDates.values()];
    return [...byDates].map(([dates, { raw, event }]) => ({
      raw,
      event: { ...event, uid: `${event.uid}/${dates}` },
    }));
  });
}

/** Each series becomes its occurrences, but for those that the calendar lists by themselves. */
function withOccurrences(clock, readings, listedUids, today) {
  let count = 0;
  return readings.flatMap((reading) => {
    const { raw, event } = reading;
    const events = isSeries(raw)
      ? occurrencesOf(clock, reading, today)?.filter(
          ({ uid }) => !listedUids.has(uid),
        )
      : [event];
    if (!events) {
      return { raw, reason: "repeating_event", isBlock: event.isBlock };
    }
    count += events.length;
    if (count > SYNC_LIMITS.calendarEvents) {
      throw new SyncProblem("too_many_events");
    }
    return events.map((it) => ({ raw, event: it }));
  });
}

/**
 * What a calendar lists, with dates in `timeZone` and repeating events followed from `today`.
 * `dialect` is a key of DIALECTS; the result's is the one that it was read in.
 * Throws a SyncProblem if `text` is no whole calendar.
 */
export function readCalendar(
  text,
  { dialect: expected = "standard", timeZone, today },
) {
  const parsed = parseCalendar(text);
  if (parsed.prodId.includes(Object.values(OWN_PRODUCT).join("//"))) {
    throw new SyncProblem("own_calendar");
  }
  const dialect = recognise(expected, parsed);
  const clock = clockFor(timeZone, parsed.zoneOffsets);
  const raws = withOverrideUids(clock, parsed.events);
  const [readable, broken] = partition(
    raws.map((raw) => {
      const own = dialect === "standard" ? dialectOfEvent(raw) : undefined;
      return readEvent(raw, DIALECTS[own ?? dialect], clock);
    }),
    ({ event }) => event,
  );
  const listedUids = new Set(raws.map(({ uid }) => uid));
  const readings = broken.concat(
    withOccurrences(clock, withOwnUids(readable), listedUids, today),
  );
  const { lists, closesEvenings = false } = DIALECTS[dialect];
  const isUnknownSite =
    expected === "standard" && !dialectOfProduct(parsed.prodId);
  return {
    dialect,
    lists,
    mayEcho: lists === "nights" || isUnknownSite,
    closesEvenings,
    events: readings
      .flatMap(({ event }) => event ?? [])
      .filter(isNoPlaceholder),
    unreadable: readings
      .filter(({ reason, isBlock }) => reason && !isBlock)
      .map(({ raw, reason }) => ({
        uid: raw.uid || null,
        reason,
        text: removeCardNumbers(raw.lines.join("\n")),
      })),
  };
}
