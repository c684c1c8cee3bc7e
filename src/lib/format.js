import { memoize } from "es-toolkit";
import { useTranslation } from "react-i18next";
import {
  addDays,
  dateIn,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  nightsBetween,
} from "../../rules/dates.js";
import { toMajorUnits } from "../../rules/money.js";
import { formatDate, formatInstant } from "./dateText";
import { i18n } from "./i18n";
import { useProperty, useToday } from "./propertyTime";

const A_SUNDAY = "2023-01-01";

const numberFormats = new Map();

function formatNumber(value, language, currency) {
  const key = `${language} ${currency}`;
  if (!numberFormats.has(key)) {
    const options = currency && { style: "currency", currency };
    numberFormats.set(key, new Intl.NumberFormat(language, options));
  }
  return numberFormats.get(key).format(value);
}

export const weekdayName = (weekday, language) =>
  formatDate(addDays(A_SUNDAY, weekday), language, "weekday");

/** Formatters for one language and property. A date in another year than `today` names its year. */
export function createFormat(language, { currency, timeZone }, today) {
  const t = i18n.getFixedT(language);
  const isThisYear = (date) => date.slice(0, 4) === today.slice(0, 4);
  const dated = (style) => (date) =>
    formatDate(date, language, isThisYear(date) ? style : `${style}WithYear`);
  const day = dated("day");
  const shortDay = dated("shortDay");
  const number = (value) => formatNumber(value, language);
  const brief = (date, style) => {
    const [year, month, dayOfMonth] = date.split("-").map(Number);
    return t(`desk.brief.${style}`, {
      year,
      month,
      monthName: formatDate(date, language, "shortMonth"),
      day: dayOfMonth,
      weekday: formatDate(date, language, "weekday"),
    }).replaceAll(" ", "\u00a0");
  };
  // A list's rows repeat the same few dates and lengths, and translating is slow.
  const briefIn = memoize((style) => memoize((date) => brief(date, style)));
  const nights = memoize((count) => t("common.nights", { count }));

  return {
    day,
    shortDay,
    number,
    nights,
    briefDay: (date) => brief(date, "day"),
    /** As short as a row needs it: the end leaves out the year, and the month too if it is the same. */
    briefRange(from, to) {
      const start = isThisYear(from) ? "day" : "withYear";
      const end = from.slice(0, 7) === to.slice(0, 7) ? "inMonth" : "day";
      return `${briefIn(start)(from)}\u00a0– ${briefIn(end)(to)}`;
    },
    range: (from, to) => `${day(from)} – ${day(to)}`,
    /** Nights as a channel's calendar has them: the first to the last, without the check-out day. */
    firstToLast: (from, to) =>
      [...new Set([from, addDays(to, -1)])]
        .map((date) => day(date).replaceAll(" ", "\u00a0"))
        .join(" – "),
    // In a narrow column the line breaks between the dates, never inside one.
    stay: (from, to) =>
      [`${day(from)} –`, `${day(to)} ·`, nights(nightsBetween(from, to))]
        .map((part) => part.replaceAll(" ", "\u00a0"))
        .join(" "),
    month: (month) => formatDate(`${month.slice(0, 7)}-01`, language, "month"),
    weekday: (weekday) => weekdayName(weekday, language),

    money(amount, code = currency) {
      if (amount == null) return t("common.unknownAmount");
      if (code === "KRW" && language === "ko") return `${number(amount)}원`;
      return formatNumber(toMajorUnits(amount, code), language, code);
    },

    instant: (instant) =>
      `${shortDay(dateIn(timeZone, instant))} ${formatInstant(instant, language, "time", timeZone)}`,

    age(instant) {
      const ms = Date.now() - new Date(instant).getTime();
      const ago = (unit, unitMs) =>
        t(`common.${unit}Ago`, { count: Math.floor(ms / unitMs) });
      if (ms < MINUTE_MS) return t("common.justNow");
      if (ms < HOUR_MS) return ago("minutes", MINUTE_MS);
      return ms < DAY_MS ? ago("hours", HOUR_MS) : ago("days", DAY_MS);
    },
  };
}

// Components share one set of formatters, and with it what they remember.
const formatOf = memoize((key) => createFormat(...JSON.parse(key)));

export function useFormat() {
  const { language } = useTranslation().i18n;
  const { currency, timeZone } = useProperty();
  const today = useToday();
  return formatOf(JSON.stringify([language, { currency, timeZone }, today]));
}
