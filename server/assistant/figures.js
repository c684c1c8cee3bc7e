// The totals that an answer rests on. None of them tells anything about a guest.
import { addDays, todayIn, weekdayOf } from "../../rules/dates.js";
import { spanAround, totalOf } from "../../rules/statistics.js";
import { listRooms } from "../rooms/rooms.js";
import { figuresFor } from "../sales/statistics.js";

const WEEK = 7;
const NIGHTS_AHEAD = 4 * WEEK;

const nightsFrom = (from, count) => ({ from, to: addDays(from, count) });

/** The seven nights in a row with the lowest occupancy, the earliest of equals; null if none is on sale. */
function emptiestWeek(days) {
  let emptiest = null;
  for (let start = 0; start + WEEK <= days.length; start++) {
    const open = days
      .slice(start, start + WEEK)
      .filter((day) => day.nightsOnSale > 0);
    if (open[0] !== days[start]) continue;
    const total = totalOf(open);
    if (emptiest?.occupancy <= total.occupancy) continue;
    emptiest = { first: open[0].key, last: open.at(-1).key, ...total };
  }
  return emptiest;
}

export async function gatherFigures(db, property) {
  const today = todayIn(property.timeZone);
  const monday = addDays(today, -((weekdayOf(today) + 6) % WEEK));
  const byDay = (from, count) =>
    figuresFor(db, property, "day", nightsFrom(from, count));
  const coming = await byDay(addDays(today, 1), NIGHTS_AHEAD);
  const lastYear = `${Number(today.slice(0, 4)) - 1}-01-01`;
  const twoYears = spanAround("year", lastYear, today);
  return {
    today,
    currency: property.currency,
    rooms: await listRooms(db, property.id),
    thisWeek: await byDay(monday, WEEK),
    lastWeek: await byDay(addDays(monday, -WEEK), WEEK),
    coming,
    emptiest: emptiestWeek(coming.buckets),
    months: await figuresFor(db, property, "month", twoYears),
  };
}
