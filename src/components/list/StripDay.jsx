import { memo } from "react";
import { View } from "react-native";
import { weekdayOf } from "../../../rules/dates.js";
import { dayMarks } from "../../lib/calendar/dayMarks";
import styles from "../../styles/list/StripDay.styles";
import Text from "../Text";
import Touchable from "../Touchable";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function StripDay({
  date,
  arrivals,
  isToday,
  isPicked,
  isAside,
  startsWeek,
  disabled,
  onPick,
  t,
  format,
}) {
  const [, month, day] = date.split("-").map(Number);
  const { tone, label } = dayMarks(date, { t, format });
  const ink = isPicked ? styles.pickedText : isToday && styles.todayText;
  const name = [
    isToday && t("picker.today"),
    label,
    t("desk.strip.arrivals", { count: arrivals }),
  ];
  // The weeks on either side can be swiped to and tapped, but are not in the keyboard's way.
  const aside = isAside && { "aria-hidden": true, tabIndex: -1 };
  const namesMonth = day === 1 || (startsWeek && !isToday);

  return (
    <Touchable
      {...aside}
      dataSet={{ date }}
      label={name.filter(Boolean).join(", ")}
      selected={isPicked}
      disabled={disabled}
      onPress={() => onPick(isPicked ? undefined : date)}
      style={[styles.day, isToday && styles.today, isPicked && styles.picked]}
    >
      <Text
        {...FIXED_SIZE}
        variant="caption"
        tone={tone}
        style={[styles.weekday, ink]}
      >
        {isToday ? t("picker.today") : format.weekday(weekdayOf(date))}
      </Text>
      <Text
        {...FIXED_SIZE}
        variant="heading"
        tone={tone}
        style={[styles.number, namesMonth && styles.withMonth, ink]}
      >
        {namesMonth ? `${month}/${day}` : day}
      </Text>
      <View
        style={[
          styles.dot,
          arrivals > 0 && (isPicked ? styles.pickedDot : styles.busyDot),
        ]}
      />
    </Touchable>
  );
}

export default memo(StripDay);
