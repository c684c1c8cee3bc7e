import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { isDate } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import { firstOfMonth } from "../../lib/calendar/months";
import { useToday } from "../../lib/propertyTime";
import styles, { calendarTheme } from "../../styles/fields/MonthPicker.styles";
import HolidayList from "../calendar/HolidayList";
import WeekdayRow from "../calendar/WeekdayRow";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";
import PickerDay, { PickerState } from "./PickerDay";

// The library's own header cannot be reached by keyboard or screen reader.
const NoHeader = () => null;

export default function MonthPicker({
  from,
  to,
  min,
  max,
  fullNights = [],
  doubtNights = [],
  onPick,
  onMonth,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(isDate(from) ? from : today));

  const announce = useEffectEvent((shown) => onMonth?.(shown));
  useEffect(() => void announce(month), [month]);

  const marks = new Map([
    ...fullNights.map((night) => [night, "full"]),
    ...doubtNights.map((night) => [night, "doubt"]),
  ]);
  return (
    <View>
      <Row spread>
        <IconButton
          onDark
          icon="chevron-left"
          label={t("picker.previousMonth")}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <Text variant="heading" aria-live="polite" style={styles.month}>
          {format.month(month)}
        </Text>
        <IconButton
          onDark
          icon="chevron-right"
          label={t("picker.nextMonth")}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </Row>
      <WeekdayRow onDark />
      <PickerState value={{ from, to, min, max, marks, today, format, onPick }}>
        <Calendar
          initialDate={month}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={PickerDay}
          theme={calendarTheme}
          style={styles.calendar}
        />
      </PickerState>
      <HolidayList month={month} style={styles.holidays} />
    </View>
  );
}
