import { union } from "es-toolkit";
import { CURRENCIES } from "../../../rules/money.js";
import { i18n, LANGUAGES } from "../i18n";

// These come first, and have names in our own words: Hermes has no Intl.DisplayNames.
const COMMON = ["KRW", "USD", "JPY", "EUR", "CNY", "TWD", "THB", "VND"];

const systemNames = new Map();

function nameOf(code, language) {
  if (COMMON.includes(code)) {
    return i18n.t(`account.currency.names.${code}`, { lng: language });
  }
  // eslint-disable-next-line no-restricted-properties -- only used where it exists
  const { DisplayNames } = Intl;
  if (!DisplayNames) return undefined;
  if (!systemNames.has(language)) {
    const options = { type: "currency", fallback: "none" };
    systemNames.set(language, new DisplayNames(language, options));
  }
  return systemNames.get(language).of(code);
}

export const currencyLabel = (code, language) =>
  [code, nameOf(code, language)].filter(Boolean).join(" · ");

/** The codes whose code or name, in either language, has `query` in it. */
export function searchCurrencies(query) {
  const wanted = query.trim().toLowerCase();
  return union(COMMON, CURRENCIES).filter((code) =>
    LANGUAGES.some(({ value }) =>
      currencyLabel(code, value).toLowerCase().includes(wanted),
    ),
  );
}
