import { useTranslation } from "react-i18next";
import { LocaleConfig } from "react-native-calendars";
import { formatDate } from "./dateText";
import { weekdayName } from "./format";
import { i18n, LANGUAGES } from "./i18n";

for (const { value: language } of LANGUAGES) {
  const monthNames = Array.from({ length: 12 }, (_, index) =>
    formatDate(
      `2023-${String(index + 1).padStart(2, "0")}-01`,
      language,
      "monthName",
    ),
  );
  const dayNames = Array.from({ length: 7 }, (_, weekday) =>
    weekdayName(weekday, language),
  );
  LocaleConfig.locales[language] = {
    monthNames,
    monthNamesShort: monthNames,
    dayNames,
    dayNamesShort: dayNames,
  };
}

LocaleConfig.defaultLocale = i18n.language;
i18n.on("languageChanged", (language) => {
  LocaleConfig.defaultLocale = language;
});

/** A calendar reads its language once, so give it this `key`. */
export function useCalendarLocale() {
  const { t } = useTranslation();
  return { key: i18n.language, monthFormat: t("picker.monthFormat") };
}
