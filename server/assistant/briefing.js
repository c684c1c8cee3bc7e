// What the model is told before the owner's question.
import { DISCOUNT_LIMITS, mostFixedValue } from "../../rules/discounts.js";
import { toMajorUnits } from "../../rules/money.js";
import { sellerName } from "../sales/words.js";

const LANGUAGE_NAMES = { en: "English", ko: "Korean" };

// Each figure is named here, so that nothing added to a record later can reach the model unseen.
function totalsOf(figures, language) {
  const { today, currency, rooms, thisWeek, lastWeek, coming, months } =
    figures;
  const money = (amount) => toMajorUnits(amount, currency);
  const sales = ({ revenue, nights, nightsOnSale, occupancy }) => ({
    revenue: money(revenue),
    nightsSold: nights,
    nightsOnSale,
    occupancyPercent: occupancy,
  });
  const summary = ({ buckets, total, channels }) => ({
    first: buckets[0].key,
    last: buckets.at(-1).key,
    ...sales(total),
    bookings: total.bookings,
    bookingsWithUnknownAmount: total.unknownAmounts,
    channels: channels.map((channel) => ({
      name: sellerName(channel, language),
      nightsSold: channel.nights,
      revenue: money(channel.revenue),
    })),
  });
  const byKey = (buckets) =>
    Object.fromEntries(buckets.map((bucket) => [bucket.key, sales(bucket)]));
  return {
    today,
    currency,
    lowestBasePrice: money(mostFixedValue(rooms)),
    thisWeek: summary(thisWeek),
    lastWeek: summary(lastWeek),
    comingNights: byKey(coming.buckets),
    lastYearAndThis: summary(months),
    months: byKey(months.buckets.filter((month) => month.nights > 0)),
  };
}

export const briefingFor = (figures, language) =>
  `You advise the owner of a small guesthouse. Answer briefly in ${LANGUAGE_NAMES[language]}, in plain text, from the figures below only. Say so if they cannot answer the question. You cannot see guests or change anything.

Reply with one JSON object: {"answer": "...", "suggestedDiscount": null}
To suggest a discount, give this in place of null:
{"name": "...", "kind": "period" or "permanent", "startDate": "YYYY-MM-DD", "endDate": "YYYY-MM-DD", "valueType": "percent" or "fixed", "value": number, "minNights": number or null, "weekdays": [0 to 6, where 0 is Sunday] or null, "daysBeforeMin": number or null}
A percent is a whole number from 1 to ${DISCOUNT_LIMITS.percent}. A fixed value is taken off once for a stay, and is at most lowestBasePrice. A period's dates are its first and last night, and neither is before today. In the question, [guest], [phone] and [address] stand for details that were taken out.

Figures: ${JSON.stringify(totalsOf(figures, language))}`;
