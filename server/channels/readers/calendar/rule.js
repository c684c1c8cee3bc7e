// The days that one RRULE names. ical.js works them out, for the rules that it gets right and can finish.
import { omitBy } from "es-toolkit";
import ICAL from "ical.js";

// Enough steps for 50 years of a daily rule, and for a gap of 4 years between two of a rule's days.
const MOST_STEPS = 20_000;
const MOST_STEPS_TO_NEXT = 1500;
const LONGEST_INTERVAL = 400;

const PLAIN_PARTS = ["freq", "interval", "count", "wkst"];
const TIME_PARTS = ["byhour", "byminute", "bysecond"];
// The other parts that each frequency may have together, in alphabetical order.
// A night is sold once, so nothing repeats within a day.
const SHAPES = {
  DAILY: ["", "byday", "bymonth", "bymonthday", "byday bymonth"],
  WEEKLY: ["", "byday", "bymonth", "byday bymonth"],
  MONTHLY: ["", "byday", "bymonthday", "byday bysetpos"],
  YEARLY: [
    ...["", "byday", "bymonth", "byyearday", "byday bymonth"],
    ...["bymonth bymonthday", "byday bymonth bysetpos"],
  ],
};

/** ical.js searches for ever for a day that cannot come. It makes this check at each step. */
class BoundedIterator extends ICAL.RecurIterator {
  #steps = 0;
  #lastStep = 0;

  next(...given) {
    this.#lastStep = Math.min(this.#steps + MOST_STEPS_TO_NEXT, MOST_STEPS);
    return super.next(...given);
  }

  check_contracting_rules() {
    if (++this.#steps > this.#lastStep) throw new RangeError("Too many steps");
    return super.check_contracting_rules();
  }
}

function isSupported(parts) {
  const {
    freq,
    interval = 1,
    count = 1,
    bymonth,
    bymonthday,
    bysetpos,
  } = parts;
  const shape = Object.keys(parts)
    .filter((name) => !PLAIN_PARTS.includes(name))
    .sort()
    .join(" ");
  const countsInSeveralMonths =
    Array.isArray(bymonth) && (bymonthday || bysetpos);
  return (
    SHAPES[freq]?.includes(shape) &&
    !countsInSeveralMonths &&
    interval <= LONGEST_INTERVAL &&
    count > 0
  );
}

/**
 * The dates after `first` and up to `last` on which a rule falls. `written` are its parts
 * as ical.js parses them, without UNTIL. Throws if the rule cannot be followed.
 */
export function datesOfRule(written, first, last) {
  // A single hour, minute or second does not affect the dates, so it is dropped.
  const parts = omitBy(
    written,
    (value, name) => TIME_PARTS.includes(name) && !Array.isArray(value),
  );
  if (!isSupported(parts)) throw new RangeError("Unsupported rule");
  const iterator = new BoundedIterator({
    rule: ICAL.Recur.fromData({ ...parts, until: last }),
    dtstart: ICAL.Time.fromDateString(first),
  });
  const months = parts.bymonth && [parts.bymonth].flat();
  const dates = [];
  for (let day = iterator.next(); day; day = iterator.next()) {
    // ical.js lets a 30 February run over into March.
    if (!months || months.includes(day.month)) dates.push(day.toString());
  }
  return dates.filter((date) => date > first);
}
