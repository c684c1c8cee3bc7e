// Gives years to the dates of the owner's list that have none: from a title, a
// weekday, a dated row nearby, or the order of the rows and today.
import { minBy, uniq } from "es-toolkit";
import { DAY_MS } from "../../../../../rules/dates.js";

// A list with no other clue is taken to be in use: it reaches this near to today.
const NEAR_DAYS = 92;
// The years to try, from this one, for dates that have none.
const AROUND = [0, 1, -1, 2, -2];

const dayOf = ({ month, day }, year) => Date.UTC(year, month - 1, day) / DAY_MS;
const fitsWeekday = (date, year) =>
  new Date(dayOf(date, year) * DAY_MS).getUTCDay() === date.weekday;
const hasWeekday = (date) => date.weekday !== undefined;
const isLate = ({ month }) => month >= 9;
const isEarly = ({ month }) => month <= 4;

function turnsGoingDown(dates) {
  let turn = 0;
  return dates.map((date, i) => {
    const above = dates[i - 1] ?? date;
    if (isLate(above) && isEarly(date) && above.month - date.month > 6) turn++;
    // A November or December row among January's or February's is still the old year's.
    else if (turn > 0 && above.month <= 2 && date.month >= 11) turn--;
    return turn;
  });
}

function isInOrder(dates) {
  const turns = turnsGoingDown(dates);
  const days = dates.map((date, i) => dayOf(date, 2000 + turns[i]));
  return days.every((day, i) => i === 0 || day >= days[i - 1]);
}

/** For each date, how many New Years lie before it in the list, which may have its newest first. */
function turnsOf(dates) {
  const reversed = dates.toReversed();
  const isNewestFirst =
    dates.length > 2 && !isInOrder(dates) && isInOrder(reversed);
  return isNewestFirst
    ? turnsGoingDown(reversed).reverse()
    : turnsGoingDown(dates);
}

/** How far today lies outside the span of the dates. */
function daysFromToday(dates, years, today) {
  const now = Date.parse(today) / DAY_MS;
  const days = dates
    .map((date, i) => dayOf(date, years[i]))
    .sort((a, b) => a - b);
  return Math.max(0, days[0] - now, now - days.at(-1));
}

/** A year's sheet may begin in the December before, and run into the January after. */
function yearsUnderTitle(dates, { year, month }, today) {
  const monthsOff = (date) => ((date.month - month + 18) % 12) - 6;
  if (month && dates.every((date) => Math.abs(monthsOff(date)) <= 2)) {
    return dates.map(
      (date) => year + Math.floor((month - 1 + monthsOff(date)) / 12),
    );
  }
  const turns = turnsOf(dates);
  const spillsLittle = (years) =>
    years.includes(year) &&
    years.every(
      (it, i) =>
        it === year ||
        (it === year - 1 && isLate(dates[i])) ||
        (it === year + 1 && isEarly(dates[i])),
    );
  const readings = [year, year - 1]
    .map((first) => turns.map((turn) => first + turn))
    .filter(spillsLittle);
  return (
    minBy(readings, (years) => daysFromToday(dates, years, today)) ??
    dates.map(() => year)
  );
}

/** A row whose weekday does not fit the title's year gets no year. If most do not fit, the title is old and ignored. */
function fromTitle(dates, period, today) {
  const years = yearsUnderTitle(dates, period, today);
  const denies = dates.map(
    (date, i) => hasWeekday(date) && !fitsWeekday(date, years[i]),
  );
  const denials = denies.filter(Boolean).length;
  if (denials > 1 && denials > dates.filter(hasWeekday).length / 2) return;
  for (const [i, date] of dates.entries())
    date.year = denies[i] ? null : years[i];
}

/** A mistyped weekday gives the wrong year, so a row whose year differs from both its neighbours' gets none. */
function fromWeekdays(dates, thisYear) {
  for (const date of dates) {
    date.year = AROUND.map((off) => thisYear + off).find((year) =>
      fitsWeekday(date, year),
    );
  }
  const strays = dates.filter((date, i) => {
    const [above, below] = [dates[i - 1], dates[i + 1]];
    if (!above?.year || above.year !== below?.year) return false;
    const isBetween = above.month <= date.month && date.month <= below.month;
    return isBetween && date.year !== above.year;
  });
  for (const date of strays) date.year = null;
}

function fromNeighbours(dates) {
  const turns = turnsOf(dates);
  let known = dates.findIndex((date) => date.year);
  if (known < 0) return;
  for (const [i, date] of dates.entries()) {
    if (date.year) known = i;
    if (date.year === undefined)
      date.year = dates[known].year + turns[i] - turns[known];
  }
}

/** Excel gives "1/2" the year in which it was typed, which is wrong for a stay after New Year. */
function fromTypedYears(dates) {
  const typed = dates.filter(({ record }) => record.typedYear);
  const isOneYear =
    uniq(typed.map(({ record }) => record.typedYear)).length === 1;
  if (isOneYear && turnsOf(typed).some(Boolean)) return;
  for (const date of typed) date.year = date.record.typedYear;
}

/** The owner's answer is the first row's year. Without one, it is the only year that comes near today. */
function fromOrder(dates, thisYear, { today, year: answer }) {
  const turns = turnsOf(dates);
  const startingIn = (first) => turns.map((turn) => first + turn - turns[0]);
  const readings = Number(answer)
    ? [startingIn(Number(answer))]
    : AROUND.map((off) => startingIn(thisYear + off)).filter(
        (years) => daysFromToday(dates, years, today) <= NEAR_DAYS,
      );
  if (readings.length !== 1 || answer === "upcoming") return;
  for (const [i, date] of dates.entries()) date.year = readings[0][i];
}

/**
 * `years` has, by record, the year of each check-in that is written without one:
 * null if the clues disagree, and nothing if there are none. `guessed` is the
 * first record whose year rests on the order of the rows alone.
 */
export function inferYears(records, startOf, options) {
  const dates = records.flatMap((record) => {
    const start = startOf(record);
    return start ? [{ ...start, record }] : [];
  });
  const yearless = dates.filter((date) => !date.year);
  if (!yearless.length) return { years: new Map() };
  const open = () => yearless.filter((date) => date.year === undefined);
  const thisYear = Number(options.today.slice(0, 4));

  for (const period of uniq(yearless.map(({ record }) => record.period))) {
    const own = yearless.filter(({ record }) => record.period === period);
    if (period.year) fromTitle(own, period, options.today);
  }
  fromWeekdays(open().filter(hasWeekday), thisYear);
  fromTypedYears(open());
  fromNeighbours(dates);
  const clueless = open();
  if (clueless.length) fromOrder(clueless, thisYear, options);
  return {
    years: new Map(yearless.map(({ record, year }) => [record, year])),
    guessed: clueless.find((date) => date.year)?.record,
  };
}
