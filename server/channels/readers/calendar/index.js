import { nightsBetween } from "../../../../rules/dates.js";
import { SyncProblem } from "../../../net/problem.js";
import { removeCardNumbers } from "../values/index.js";
import { stayDatesReader } from "./dates.js";
import {
  DIALECTS,
  dialectOfEvent,
  dialectOfProduct,
  OWN_PRODUCT,
  OWN_UID_SUFFIX,
} from "./dialects.js";
import { parseCalendar } from "./parse.js";

const REPEATS = ["rrule", "rdate", "recurrence-id"];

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

function readEvent(raw, dialect, readDates) {
  if (!raw.properties) return { raw, reason: "bad_event" };
  const { checkIn, checkOut, reason: dateReason } = readDates(raw.properties);
  const nights = dateReason ? 0 : nightsBetween(checkIn, checkOut);
  const isBlock =
    raw.uid.endsWith(OWN_UID_SUFFIX) ||
    Boolean(dialect.isBlock?.({ ...raw, nights }));
  const repeats = REPEATS.some((name) => raw.properties.has(name));
  const reason = dateReason ?? (repeats ? "repeating_event" : undefined);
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
        .map(({ event }) => [`${event.checkIn}/${event.checkOut}`, event]),
    );
    return [...byDates].map(([dates, event]) =>
      byDates.size > 1 ? { ...event, uid: `${event.uid}/${dates}` } : event,
    );
  });
}

/**
 * What a calendar lists, with dates in `timeZone`. `dialect` is a key of DIALECTS;
 * the result's is the one that it was read in. Throws a SyncProblem if `text` is no whole calendar.
 */
export function readCalendar(
  text,
  { dialect: expected = "standard", timeZone },
) {
  const parsed = parseCalendar(text);
  if (parsed.prodId.includes(Object.values(OWN_PRODUCT).join("//"))) {
    throw new SyncProblem("own_calendar");
  }
  const dialect = recognise(expected, parsed);
  const readDates = stayDatesReader(timeZone, parsed.zoneOffsets);
  const readings = parsed.events.map((raw) => {
    const own = dialect === "standard" ? dialectOfEvent(raw) : undefined;
    return readEvent(raw, DIALECTS[own ?? dialect], readDates);
  });
  const { lists } = DIALECTS[dialect];
  const isUnknownSite =
    expected === "standard" && !dialectOfProduct(parsed.prodId);
  return {
    dialect,
    lists,
    mayEcho: lists === "nights" || isUnknownSite,
    events: withOwnUids(readings.filter(({ event }) => event)),
    unreadable: readings
      .filter(({ reason, isBlock }) => reason && !isBlock)
      .map(({ raw, reason }) => ({
        uid: raw.uid || null,
        reason,
        text: removeCardNumbers(raw.lines.join("\n")),
      })),
  };
}
