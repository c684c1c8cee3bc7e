// Settles written dates into calendar dates. A failure is `{ problem }`, named
// as a report's reason: no_dates, bad_dates or ambiguous_dates.
import {
  addDays,
  isDate,
  nightsBetween,
  weekdayOf,
} from "../../../../rules/dates.js";
import { DATE_ORDERS } from "../../../../rules/imports.js";
import { LIMITS } from "../../../../rules/limits.js";
import { findDates } from "./dateSpellings.js";

// How far from the reference date a weekday may place a date that has no year.
const DAYS_BACK = 183;
const DAYS_AHEAD = 731;
const DAYS_LATE = 14;
// "27.07.16 ~ 27.07.17" read day first is exactly a year; nobody means that.
const YEAR_NIGHTS = 365;

/** A year in which every day and month exists, to read a date before its year is known. */
export const LEAP_YEAR = 2028;

const twoDigits = (number) => String(number).padStart(2, "0");

function dateOf({ month, day }, year) {
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const isInRange = date >= LIMITS.firstDate && date <= LIMITS.lastDate;
  return isInRange && isDate(date) ? date : null;
}

const partsOf = (written, order) => written.orders.any ?? written.orders[order];

const fitsWeekday = (written, date) =>
  written?.weekday === undefined || weekdayOf(date) === written.weekday;

/** The stay if it starts in `year`. An end with no year of its own follows the start. */
function stayIn(year, start, end, nights) {
  const checkIn = dateOf(start, year);
  if (!checkIn) return null;
  if (!end) return { checkIn, checkOut: addDays(checkIn, nights ?? 0) };
  const endYear = end.year ?? year + Number(end.month < start.month);
  const checkOut = dateOf(end, endYear);
  return checkOut && checkOut >= checkIn ? { checkIn, checkOut } : null;
}

function withInferredYear([first, second], stays, reference) {
  const fitting = stays.filter(
    ({ checkIn, checkOut }) =>
      fitsWeekday(first, checkIn) &&
      fitsWeekday(second, checkOut) &&
      nightsBetween(reference, checkIn) <= DAYS_AHEAD,
  );
  // A message sent just after midnight still speaks of yesterday's night.
  const endsWithin = (days) => (stay) =>
    nightsBetween(stay.checkOut, reference) <= days;
  const hasWeekday = (first.weekday ?? second?.weekday) !== undefined;
  if (hasWeekday) return fitting.find(endsWithin(DAYS_BACK));
  // A stay that has just ended may be a late message's, or next year's.
  const nearest = fitting.find(endsWithin(DAYS_LATE));
  return nearest && endsWithin(1)(nearest) ? nearest : undefined;
}

function readInOrder(written, order, { reference, nights, year: assumed }) {
  const [start, end] = written.map((date) => partsOf(date, order));
  if (!start || (written[1] && !end)) return { problem: "bad_dates" };
  const year =
    start.year ??
    (end?.year ? end.year - Number(end.month < start.month) : assumed);
  if (year) return stayIn(year, start, end, nights) ?? { problem: "bad_dates" };
  if (!reference) return { problem: "ambiguous_dates" };

  const thisYear = Number(reference.slice(0, 4));
  const stays = [-1, 0, 1, 2]
    .map((offset) => stayIn(thisYear + offset, start, end, nights))
    .filter(Boolean);
  if (!stays.length) return { problem: "bad_dates" };
  const stay = withInferredYear(written, stays, reference);
  return stay ?? { problem: "ambiguous_dates" };
}

/** Those that pass `test`, unless none does. */
function prefer(readings, test) {
  const passing = readings.filter(test);
  return passing.length ? passing : readings;
}

/** The best readings of one or two written dates: `{ order, checkIn, checkOut }` each. */
function readingsOf(written, options) {
  const isCertain = written.every((date) => date.orders.any);
  const asked = options.order ? [options.order] : DATE_ORDERS;
  const all = (isCertain ? ["any"] : asked).map((order) => ({
    order,
    ...readInOrder(written, order, options),
  }));
  if (all.length === 1) return all;
  const readable = all.filter((reading) => !reading.problem);
  if (!readable.length) {
    return prefer(all, ({ problem }) => problem === "ambiguous_dates");
  }
  const nightsOf = (stay) => nightsBetween(stay.checkIn, stay.checkOut);
  return [
    (stay) => fitsWeekday(written[0], stay.checkIn),
    (stay) => nightsOf(stay) === options.nights,
    (stay) => nightsOf(stay) < YEAR_NIGHTS,
  ].reduce(prefer, readable);
}

function settle(written, options) {
  const [{ problem, checkIn, checkOut }, ...others] = readingsOf(
    written,
    options,
  );
  if (problem) return { problem };
  const agrees = (other) =>
    other.checkIn === checkIn && other.checkOut === checkOut;
  return others.every(agrees)
    ? { checkIn, checkOut }
    : { problem: "ambiguous_dates" };
}

/** The count in "(2박 3일)", "2 nights" or a bare "2"; undefined if there is none. */
export function readNights(text) {
  const match = /(?<!\d)(\d{1,3}) ?(?:박(?!스)|泊|nights?\b)|^(\d{1,3})$/i.exec(
    text,
  );
  return match ? Number(match[1] ?? match[2]) : undefined;
}

export const countDates = (text) => findDates(text).length;

export const hasDate = (text) => countDates(text) > 0;

/**
 * The first date in `text`: `{ date }` or `{ problem }`.
 * `reference` is the date on which it was written, for a missing year.
 * `order` is one of DATE_ORDERS, where the writer's habit is known.
 */
export function readDate(text, { reference, order } = {}) {
  const [first] = findDates(text);
  if (!first) return { problem: "no_dates" };
  const { problem, checkIn } = settle([first], { reference, order });
  return problem ? { problem } : { date: checkIn };
}

function writtenStay(texts, options) {
  const [startText = "", endText] = [texts].flat();
  const [first, second] = findDates(startText);
  const end = endText ? findDates(endText)[0] : second;
  const nights = options.nights ?? readNights(`${startText} ${endText ?? ""}`);
  const written = first ? [first, end].filter(Boolean) : [];
  return { written, options: { ...options, nights } };
}

/**
 * `{ checkIn, checkOut }` from a range, from `[checkInText, checkOutText]`, or
 * from one date and `nights` (an option, or in the text). Otherwise
 * `{ problem }`, with `checkIn` if only the end is missing. Options as readDate,
 * and `year` for a check-in that has none.
 */
export function readStay(texts, given = {}) {
  const { written, options } = writtenStay(texts, given);
  if (!written.length) return { problem: "no_dates" };
  const stay = settle(written, options);
  const hasEnd = written.length > 1 || options.nights !== undefined;
  if (hasEnd || stay.problem) return stay;
  return { problem: "no_dates", checkIn: stay.checkIn };
}

/**
 * The check-in as `{ year?, month, day, weekday? }`, with no year unless one is
 * written; null if it cannot be read or fits several orders. Options as readStay.
 */
export function readStart(texts, given) {
  const { written, options } = writtenStay(texts, given);
  if (!written.length) return null;
  const { checkIn } = settle(written, { ...options, year: LEAP_YEAR });
  if (!checkIn) return null;
  const [year, month, day] = checkIn.split("-").map(Number);
  const hasYear = written.some(({ orders }) => Object.values(orders)[0]?.year);
  const { weekday } = written[0];
  return { year: hasYear ? year : undefined, month, day, weekday };
}

/** The DATE_ORDERS in which a stay reads best; null if it says nothing about order. */
export function fittingOrders(texts, given) {
  const { written, options } = writtenStay(texts, given);
  if (!written.length) return null;
  const readings = readingsOf(written, options);
  const { problem, order } = readings[0];
  return problem || order === "any" ? null : readings.map((one) => one.order);
}
