import { union } from "es-toolkit";
import { CURRENCIES } from "../../../rules/money.js";
import { LANGUAGES } from "../i18n";

// These come first. Their names are here because Hermes has no Intl.DisplayNames, and a search needs both languages.
const COMMON = {
  KRW: { en: "South Korean won", ko: "대한민국 원" },
  USD: { en: "US dollar", ko: "미국 달러" },
  JPY: { en: "Japanese yen", ko: "일본 엔" },
  EUR: { en: "Euro", ko: "유로" },
  CNY: { en: "Chinese yuan", ko: "중국 위안" },
  TWD: { en: "New Taiwan dollar", ko: "대만 달러" },
  THB: { en: "Thai baht", ko: "태국 바트" },
  VND: { en: "Vietnamese dong", ko: "베트남 동" },
};

const systemNames = new Map();

function nameOf(code, language) {
  if (COMMON[code]) return COMMON[code][language];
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
  return union(Object.keys(COMMON), CURRENCIES).filter((code) =>
    LANGUAGES.some(({ value }) =>
      currencyLabel(code, value).toLowerCase().includes(wanted),
    ),
  );
}
