import { chunk } from "es-toolkit";
import { calendarDay, nightsOf, weekdayOf } from "../../../rules/dates.js";

export const firstOfMonth = (date, monthsOn = 0) =>
  calendarDay(date)
    .startOf("month")
    .add(monthsOn, "month")
    .format("YYYY-MM-DD");

/** The weeks, Sunday first, of the month that starts on `first`. Another month's days are null. */
export function weeksOf(first) {
  const next = firstOfMonth(first, 1);
  const blanks = (count) => new Array(count).fill(null);
  return chunk(
    [
      ...blanks(weekdayOf(first)),
      ...nightsOf(first, next),
      ...blanks((7 - weekdayOf(next)) % 7),
    ],
    7,
  );
}
