// Cuts a calendar into its events, so that one broken event spoils no other.
import { partition } from "es-toolkit";
import ICAL from "ical.js";
import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { SyncProblem } from "../../../net/problem.js";

// Lets a date stand without VALUE=DATE, as many feeds write it.
ICAL.design.strict = false;

const CONTENT_LINE = /^[A-Z][A-Z0-9-]*[;:]/i;
const REPEAT_LINE = /^(RRULE|RDATE|EXRULE|EXDATE)[;:]./i;
const LONGEST_LINE = 4000;
const MOST_LINES = 15 * SYNC_LIMITS.calendarEvents;

const unfold = (text) => text.replace(/(?:\r\n?|\n)[ \t]/g, "");

/** A fold can fall between the bytes of one Hangul letter, so lines are joined before decoding. */
export const decodeCalendar = (bytes) =>
  Buffer.from(unfold(bytes.toString("latin1")), "latin1").toString();

/** A guess without parsing. The rules before the first event are its time zones'. */
export const mayRepeat = (text) =>
  /^(RRULE|RDATE)/im.test(text.slice(text.search(/^BEGIN:VEVENT/im)));

function requireWholeCalendar(text, lines) {
  if (text === "") throw new SyncProblem("empty_answer");
  if (text.startsWith("<")) throw new SyncProblem("web_page");
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw new SyncProblem("not_a_calendar");
  const lastMark = lines.findLast((line) => /^(BEGIN|END):/i.test(line));
  if (!/^END:VCALENDAR$/i.test(lastMark)) throw new SyncProblem("cut_short");
}

/** The lines of each `name` component; one that lacks its END runs up to the next. */
function linesOfEach(name, lines) {
  const components = [];
  let open = null;
  for (const line of lines) {
    const mark = line.toUpperCase();
    if (mark === `BEGIN:${name}`) components.push((open = []));
    open?.push(line);
    if (mark === `END:${name}`) open = null;
  }
  return components;
}

const valueIn = (lines, pattern) =>
  lines.map((line) => pattern.exec(line)?.[1]).find(Boolean);

/** A component's own properties by name, each `{ parameters, value }`; null if it is malformed. */
function propertiesOf(lines) {
  try {
    const [, properties] = ICAL.parse(lines.join("\r\n"));
    return new Map(
      properties.map(([name, parameters, , value]) => [
        name,
        // VALUE= can turn any property into a period or a rule. We read neither, so it counts as blank.
        { parameters, value: typeof value === "object" ? "" : value },
      ]),
    );
  } catch {
    return null;
  }
}

function parseEvent(allLines) {
  // DTSTAMP is the time of the fetch, and would make the same event look new.
  const lines = allLines.filter((line) => !/^DTSTAMP/i.test(line));
  // Kept apart: an event can have several of each, and a broken one has a reason of its own.
  const [repeatLines, others] = partition(lines, (it) => REPEAT_LINE.test(it));
  const properties = propertiesOf(others);
  const textOf = (name) =>
    String(properties?.get(name)?.value ?? "")
      .trim()
      .normalize("NFC");
  return {
    lines,
    repeatLines,
    properties,
    uid: textOf("uid") || valueIn(lines, /^UID:(.+)/i) || "",
    summary: textOf("summary"),
    description: textOf("description"),
    status: textOf("status").toUpperCase(),
    sequence: Number(textOf("sequence")) || 0,
  };
}

/** Each zone's standard offset, such as "+09:00", by the calendar's own name for it. */
function zoneOffsetsIn(lines) {
  return new Map(
    linesOfEach("VTIMEZONE", lines).map((zone) => [
      valueIn(zone, /^TZID:(.+)/i),
      valueIn(
        linesOfEach("STANDARD", zone).flat(),
        /^TZOFFSETTO:([+-]\d{4})/i,
      )?.replace(/\d\d$/, ":$&"),
    ]),
  );
}

export function parseCalendar(body) {
  const text = body.trim();
  const written = unfold(text).split(/[\r\n]+/, MOST_LINES);
  if (written.length === MOST_LINES) throw new SyncProblem("too_many_events");
  const lines = written
    // Long lines are cut, but not those about repeats: half a list of dates would give the wrong nights.
    .map((line) =>
      REPEAT_LINE.test(line) ? line : line.slice(0, LONGEST_LINE),
    )
    .map((line) => line.trimEnd())
    .filter((line) => CONTENT_LINE.test(line));
  requireWholeCalendar(text, lines);
  const events = linesOfEach("VEVENT", lines);
  if (events.length > SYNC_LIMITS.calendarEvents) {
    throw new SyncProblem("too_many_events");
  }
  return {
    prodId: lines.find((line) => /^PRODID/i.test(line)) ?? "",
    zoneOffsets: zoneOffsetsIn(lines),
    events: events.map(parseEvent),
  };
}
