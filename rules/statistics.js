import { sum } from "es-toolkit";
import { holdOf, legsOf } from "./availability.js";
import { calendarDay, earlierOf, laterOf, nightsBetween } from "./dates.js";
import { splitEvenly } from "./money.js";
import { sumOf } from "./settlement.js";

export const PERIODS = ["day", "month", "year"];

/** What a tab covers: the days of a month, the months of a year. The year tab covers all time. */
export const SPAN_OF = { day: "month", month: "year" };

const KEY_LENGTH = { day: 10, month: 7, year: 4 };
const TENTHS_OF_PERCENT = 1000;

const asDate = (day) => day.format("YYYY-MM-DD");

/** The whole months or years from the one that holds `first` to the one that holds `last`. */
export const spanAround = (unit, first, last = first) => ({
  from: asDate(calendarDay(first).startOf(unit)),
  to: asDate(calendarDay(last).startOf(unit).add(1, unit)),
});

function emptyBuckets(period, span) {
  const buckets = [];
  for (let from = span.from; from < span.to; from = buckets.at(-1).to) {
    const to = asDate(calendarDay(from).add(1, period));
    const key = from.slice(0, KEY_LENGTH[period]);
    buckets.push({ key, from, to, revenue: 0, nights: 0 });
  }
  return buckets;
}

/** Percentages with one decimal that add up to exactly 100.0: the largest remainders round up. */
export function sharesOf(weights) {
  const whole = weights.reduce((all, weight) => all + BigInt(weight), 0n);
  if (whole === 0n) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const scaled = BigInt(weight) * BigInt(TENTHS_OF_PERCENT);
    return { tenths: Number(scaled / whole), left: scaled % whole };
  });
  const spare = TENTHS_OF_PERCENT - sumOf(parts, "tenths");
  const byRemainder = [...parts].sort((a, b) => Number(b.left - a.left));
  for (const part of byRemainder.slice(0, spare)) part.tenths += 1;
  return parts.map((part) => part.tenths / 10);
}

// Nights sold while nothing was on sale are a full house, not an empty one.
const occupancyOf = (nights, onSale) =>
  nights && Math.round((nights * TENTHS_OF_PERCENT) / (onSale || nights)) / 10;

export function totalOf(buckets) {
  const nights = sumOf(buckets, "nights");
  const nightsOnSale = sumOf(buckets, "nightsOnSale");
  const occupancy = occupancyOf(nights, nightsOnSale);
  const revenue = sumOf(buckets, "revenue");
  return { revenue, nights, nightsOnSale, occupancy };
}

/** What a leg fills in each era: for a whole house, the rooms that it included then. */
const filledBy = (leg, eras) =>
  eras.map(({ from, to, wholeHouses }) => ({
    from: laterOf(leg.from, from),
    to: earlierOf(leg.to, to),
    units: wholeHouses.get(leg.roomId) ?? leg.units,
  }));

/** `edges` are where the buckets begin and the last one ends, in nights from the span's start. */
function addOccupancy(buckets, edges, eras) {
  const onSale = [].concat(...eras.map((era) => era.onSale));
  for (const [at, bucket] of buckets.entries()) {
    bucket.nightsOnSale = sum(onSale.slice(edges[at], edges[at + 1]));
    bucket.occupancy = occupancyOf(bucket.nights, bucket.nightsOnSale);
  }
}

/** Gives a date as nights from `origin`. Dates repeat, and reading one costs more than finding it. */
function nightNumbersFrom(origin) {
  const known = new Map();
  return (date) => {
    if (!known.has(date)) known.set(date, nightsBetween(origin, date));
    return known.get(date);
  };
}

function withShares(channels) {
  // Calendar links carry no amounts, so a property may know its nights and no revenue.
  const shareBy = sumOf(channels, "revenue") > 0 ? "revenue" : "nights";
  channels.sort((a, b) => b.revenue - a.revenue || b.nights - a.nights);
  const shares = sharesOf(channels.map((channel) => channel[shareBy]));
  return {
    shareBy,
    channels: channels.map((it, index) => ({ ...it, share: shares[index] })),
  };
}

const NO_SALES = { bookings: 0, nights: 0, revenue: 0, unknownAmounts: 0 };

/**
 * Revenue and occupancy for each `period` of `span`, and each channel's part of the whole.
 * `eras` cover the span. `stays` have a night in the span, and their amounts are spread over their nights.
 * `subtotals` are further stays, already added up by channel, each within the bucket of its `date`.
 * Both count one unit a night. The `uneven` among them come again, to be counted by the units that they fill.
 */
export function tally({ period, span, eras, stays, subtotals, uneven = [] }) {
  const buckets = emptyBuckets(period, span);
  const numberOf = nightNumbersFrom(span.from);
  const edges = [0, ...buckets.map((bucket) => numberOf(bucket.to))];
  const indexOf = (night) =>
    buckets.findIndex((_, at) => night < edges[at + 1]);

  const byChannel = new Map();
  function countBookings({ channelId }, bookings, unknownAmounts) {
    if (!byChannel.has(channelId)) {
      byChannel.set(channelId, { channelId, ...NO_SALES });
    }
    const channel = byChannel.get(channelId);
    channel.bookings += bookings;
    channel.unknownAmounts += unknownAmounts;
    return channel;
  }
  function countNights(channel, bucket, nights, revenue) {
    for (const figures of [channel, bucket]) {
      figures.nights += nights;
      figures.revenue += revenue;
    }
  }

  for (const part of subtotals) {
    const channel = countBookings(part, part.bookings, part.unknownAmounts);
    const bucket = buckets[indexOf(numberOf(part.date))];
    countNights(channel, bucket, part.nights, part.revenue);
  }
  for (const stay of stays) {
    const channel = countBookings(stay, 1, Number(stay.amount === null));
    const first = numberOf(stay.checkIn);
    const end = numberOf(stay.checkOut);
    const nightly = splitEvenly(stay.amount ?? 0, end - first);
    for (let at = indexOf(first); buckets[at] && edges[at] < end; at++) {
      const start = Math.max(0, edges[at] - first);
      const amounts = nightly.slice(start, edges[at + 1] - first);
      const revenue = sum(amounts);
      countNights(channel, buckets[at], amounts.length, revenue);
    }
  }
  function countUnits(channel, { from, to }, units) {
    const [first, end] = [numberOf(from), numberOf(to)];
    for (let at = indexOf(first); buckets[at] && edges[at] < end; at++) {
      const nights = Math.min(end, edges[at + 1]) - Math.max(first, edges[at]);
      countNights(channel, buckets[at], nights * units, 0);
    }
  }
  for (const stay of uneven) {
    const channel = countBookings(stay, 0, 0);
    countUnits(channel, holdOf(stay), -1);
    for (const hold of legsOf(stay).flatMap((leg) => filledBy(leg, eras))) {
      if (hold.from < hold.to) countUnits(channel, hold, hold.units);
    }
  }
  addOccupancy(buckets, edges, eras);

  const { channels, shareBy } = withShares([...byChannel.values()]);
  const total = {
    ...totalOf(buckets),
    bookings: sumOf(channels, "bookings"),
    unknownAmounts: sumOf(channels, "unknownAmounts"),
  };
  return { buckets, channels, shareBy, total };
}
