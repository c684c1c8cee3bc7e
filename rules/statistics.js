import { freeByNight } from "./availability.js";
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
  const whole = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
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

/** Several buckets as one. */
export function totalOf(buckets) {
  const nights = sumOf(buckets, "nights");
  const nightsOnSale = sumOf(buckets, "nightsOnSale");
  const occupancy = occupancyOf(nights, nightsOnSale);
  const revenue = sumOf(buckets, "revenue");
  return { revenue, nights, nightsOnSale, occupancy };
}

/** Unit-nights that `room` had on sale, for each night of the span. */
function onSaleByNight(room, { from, to }) {
  const { units, closures, opensOn, closesOn } = room;
  const holds = [...closures];
  if (opensOn) holds.push({ from, to: opensOn, units });
  if (closesOn) holds.push({ from: closesOn, to, units });
  return freeByNight(units, holds, from, to);
}

function addNightsOnSale(buckets, rooms, span) {
  const byRoom = rooms.map((room) => onSaleByNight(room, span));
  for (const bucket of buckets) {
    const first = nightsBetween(span.from, bucket.from);
    const end = nightsBetween(span.from, bucket.to);
    bucket.nightsOnSale = 0;
    for (const units of byRoom) {
      for (let night = first; night < end; night++) {
        bucket.nightsOnSale += Math.max(0, units[night]);
      }
    }
    bucket.occupancy = occupancyOf(bucket.nights, bucket.nightsOnSale);
  }
}

/** The part of a stay that falls in each bucket, starting with the one at `index`. */
function* partsOf({ checkIn, checkOut, amount }, buckets, index) {
  const nightly = splitEvenly(amount ?? 0, nightsBetween(checkIn, checkOut));
  for (let at = index; buckets[at]?.from < checkOut; at++) {
    const bucket = buckets[at];
    const amounts = nightly.slice(
      nightsBetween(checkIn, laterOf(checkIn, bucket.from)),
      nightsBetween(checkIn, earlierOf(checkOut, bucket.to)),
    );
    const revenue = amounts.reduce((sum, it) => sum + it, 0);
    yield [bucket, { revenue, nights: amounts.length }];
  }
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

const CHANNEL_FIGURES = ["bookings", "nights", "revenue", "unknownAmounts"];

/**
 * Revenue and occupancy for each `period` of `span`, and each channel's part of the whole.
 * `stays` have a night in the span, and their amounts are spread over their nights.
 * `subtotals` are further stays, already added up by channel, each within the bucket of its `date`.
 */
export function tally({ period, span, rooms, stays, subtotals }) {
  const buckets = emptyBuckets(period, span);
  const indexByKey = new Map(buckets.map(({ key }, index) => [key, index]));
  const indexOf = (date) =>
    indexByKey.get(laterOf(date, span.from).slice(0, KEY_LENGTH[period]));

  const byChannel = new Map();
  function count(channelId, figures, bucket) {
    if (!byChannel.has(channelId)) {
      const zeros = Object.fromEntries(CHANNEL_FIGURES.map((it) => [it, 0]));
      byChannel.set(channelId, { channelId, ...zeros });
    }
    const channel = byChannel.get(channelId);
    for (const field of CHANNEL_FIGURES) channel[field] += figures[field] ?? 0;
    if (!bucket) return;
    bucket.revenue += figures.revenue;
    bucket.nights += figures.nights;
  }

  for (const subtotal of subtotals) {
    count(subtotal.channelId, subtotal, buckets[indexOf(subtotal.date)]);
  }
  for (const stay of stays) {
    const unknownAmounts = Number(stay.amount === null);
    count(stay.channelId, { bookings: 1, unknownAmounts });
    const parts = partsOf(stay, buckets, indexOf(stay.checkIn));
    for (const [bucket, part] of parts) count(stay.channelId, part, bucket);
  }
  addNightsOnSale(buckets, rooms, span);

  const { channels, shareBy } = withShares([...byChannel.values()]);
  const total = {
    ...totalOf(buckets),
    bookings: sumOf(channels, "bookings"),
    unknownAmounts: sumOf(channels, "unknownAmounts"),
  };
  return { buckets, channels, shareBy, total };
}
