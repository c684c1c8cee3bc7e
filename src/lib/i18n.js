import { retry } from "es-toolkit";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { isDate } from "../../rules/dates.js";
import { LOAD_WORDS } from "../locales";
import { formatDate } from "./dateText";
import AsyncStorage from "./device/asyncStorage";

const KEY = "language";
const RETRY_MS = 2000;

export const LANGUAGES = [
  { value: "ko", label: "한국어" },
  { value: "en", label: "English" },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  lng: getLocales()[0]?.languageCode === "ko" ? "ko" : "en",
  fallbackLng: false,
  initAsync: false,
  // React draws text as text, and a guest's name is never a key.
  interpolation: { escapeValue: false },
  nsSeparator: false,
});

i18n.services.formatter.add("day", (date, language) =>
  isDate(date) ? formatDate(date, language, "day") : date,
);

async function speak(language) {
  const { default: words } = await LOAD_WORDS[language]().catch((cause) => {
    throw Object.assign(new Error("No words", { cause }), {
      code: "unreachable",
    });
  });
  i18n.addResourceBundle(language, "translation", words, false, false, {
    skipCopy: true,
  });
  await i18n.changeLanguage(language);
}

/** The app has no words until this is done, so it tries until they come. */
export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(KEY).catch(() => null);
  await retry(() => speak(chosen ?? i18n.language), { delay: RETRY_MS });
}

export async function chooseLanguage(language) {
  await speak(language);
  await AsyncStorage.setItem(KEY, language);
}

/** Words for one entry of what `check` in rules/problems.js finds. */
export const problemWords = ({ problem, limit }) =>
  i18n.t([`problems.${problem}`, "problems.invalid"], { replace: { limit } });

/** Words for a failure, by its code. A `message` is English, so only the English words quote it. */
export function errorText({ code, message, details = {} }) {
  if (details.problem) return problemWords(details);
  // A form has put its own problem into words already.
  if (code === "form") return message;
  return i18n.t(
    code ? [`errors.${code}`, "errors.unknown"] : "errors.unexpected",
    {
      count: details.count,
      replace: { ...details, message },
    },
  );
}
