// A span is `{ from, to, dates }`, and a night is an index into its dates.
import { isDate, nightsBetween, nightsOf } from "../../../rules/dates.js";

export const spanOf = (from, to) => ({ from, to, dates: nightsOf(from, to) });

export const covers = ({ from, to }, date) => from <= date && date < to;

/** The first night of `span` that the range has, and the night after its last. */
export const boundsIn = (span, from, to) => [
  Math.max(0, nightsBetween(span.from, from)),
  Math.max(0, Math.min(span.dates.length, nightsBetween(span.from, to))),
];

/** 1 for each night of `span` that lies in one of `ranges`, else 0. */
export function nightsIn(ranges, span) {
  const nights = new Uint8Array(span.dates.length);
  for (const { from, to } of ranges)
    nights.fill(1, ...boundsIn(span, from, to));
  return nights;
}

/** Runs of touching nights that the owner sets in one go. */
export function rangesOf(nights, span) {
  const ranges = [];
  for (const { night, available, change, awaitsRead, isRecheck } of nights) {
    const from = span.dates[night];
    let range = ranges.at(-1);
    const goesOn =
      range?.to === from &&
      range.available === available &&
      range.awaitsRead === awaitsRead;
    if (!goesOn) ranges.push((range = { from, available, change, awaitsRead }));
    range.to = span.dates[night + 1] ?? span.to;
    if (change === "close") range.change = change;
    if (isRecheck) range.isRecheck = true;
  }
  return ranges;
}

/** An id says what the owner was asked to set, so Done records just that, whatever has changed since. */
export const idOfRange = ({ targetId, from, to, available }) =>
  [targetId, from, to, available].join(":");

const RANGE_ID = /^([^:]+):(\d{4}-\d\d-\d\d):(\d{4}-\d\d-\d\d):(\d{1,3})$/;

/** Undefined for what is no range's id. */
export function rangeOfId(id) {
  const [, targetId, from, to, available] = RANGE_ID.exec(id) ?? [];
  if (!isDate(from) || !isDate(to)) return undefined;
  return { targetId, from, to, available: Number(available) };
}
