// The two presets, answered by arithmetic when no model is set up.
import { calendarDay } from "../../rules/dates.js";
import { moneyText, sellerName } from "../sales/words.js";
import { ASSISTANT_WORDS } from "./words.js";

const PERCENT_OFF = [
  { occupancyBelow: 30, percent: 15 },
  { occupancyBelow: 80, percent: 10 },
];

function datesText(first, last, language) {
  const format = { month: "short", day: "numeric", timeZone: "UTC" };
  const [from, to] = [first, last].map((date) =>
    calendarDay(date).toDate().toLocaleDateString(language, format),
  );
  return first === last ? from : `${from} – ${to}`;
}

function summarizeWeek({ thisWeek, lastWeek, currency }, language) {
  const words = ASSISTANT_WORDS[language];
  const money = (amount) => moneyText(amount, currency, language);
  const describe = (name, { buckets, total }) =>
    words.week({
      ...total,
      name,
      dates: datesText(buckets[0].key, buckets.at(-1).key, language),
      revenue: money(total.revenue),
    });
  const rise = thisWeek.total.revenue - lastWeek.total.revenue;
  const changed = rise > 0 ? words.revenueUp : words.revenueDown;
  const [top] = thisWeek.channels;
  const { unknownAmounts } = thisWeek.total;
  return {
    sentences: [
      describe(words.thisWeek, thisWeek),
      describe(words.lastWeek, lastWeek),
      rise === 0 ? words.revenueSame : changed(money(Math.abs(rise))),
      top && words.topChannel(sellerName(top, language), top.share),
      unknownAmounts && words.unknownAmounts(unknownAmounts),
    ].filter(Boolean),
  };
}

function suggestDiscount({ emptiest }, language) {
  const words = ASSISTANT_WORDS[language];
  if (!emptiest) return { sentences: [words.nothingOnSale] };
  const dates = datesText(emptiest.first, emptiest.last, language);
  const finding = words.emptiest({ ...emptiest, dates });
  const step = PERCENT_OFF.find((it) => emptiest.occupancy < it.occupancyBelow);
  if (!step) return { sentences: [finding, words.fullEnough] };
  return {
    sentences: [finding, words.suggestion(step.percent)],
    suggestedDiscount: {
      name: words.discountName(dates, step.percent),
      kind: "period",
      startDate: emptiest.first,
      endDate: emptiest.last,
      valueType: "percent",
      value: step.percent,
    },
  };
}

const BY_PRESET = { week: summarizeWeek, discount: suggestDiscount };

export function workOutAnswer(figures, { preset, language }) {
  const words = ASSISTANT_WORDS[language];
  if (!preset) return { answer: words.noModel };
  const { sentences, suggestedDiscount } = BY_PRESET[preset](figures, language);
  const answer = `${sentences.join("\n")}\n\n${words.workedOut}`;
  return { answer, suggestedDiscount };
}
