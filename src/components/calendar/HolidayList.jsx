import { useTranslation } from "react-i18next";
import { addDays, calendarDay } from "../../../rules/dates.js";
import { holidaysBetween } from "../../lib/calendar/dayMarks";
import { firstOfMonth } from "../../lib/calendar/months";
import Text from "../Text";

const dayOf = (date) => calendarDay(date).date();

/** The full names of the holidays in the month that starts on `month`, which no day's cell has room for. */
export default function HolidayList({ month, style }) {
  const { t } = useTranslation();
  const holidays = holidaysBetween(month, firstOfMonth(month, 1), t).map(
    ({ from, to, name }) => {
      const days = [...new Set([from, addDays(to, -1)])].map(dayOf).join("–");
      // The line breaks between holidays, never inside one.
      return t("grid.holidayOn", { days, name }).replaceAll(" ", "\u00a0");
    },
  );
  return (
    <Text variant="caption" tone="danger" style={style}>
      {holidays.join(" · ")}
    </Text>
  );
}
