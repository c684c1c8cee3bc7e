import { useContext } from "react";
import { View } from "react-native";
import { nightsBetween, weekdayOf } from "../../../rules/dates.js";
import { dayMarks } from "../../lib/dayMarks";
import { StripContext } from "../../lib/desk/stripContext";
import styles from "../../styles/reservations/StripDay.styles";
import Text from "../Text";
import Touchable from "../Touchable";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export default function StripDay({ date: { dateString: date, month, day } }) {
  const strip = useContext(StripContext);
  const { t, format } = strip;
  const isToday = date === strip.today;
  const isPicked = date === strip.picked;
  const count = strip.arrivals.get(date) ?? 0;
  const { tone, label } = dayMarks(date, strip);
  const ink = isPicked ? styles.pickedText : isToday && styles.todayText;
  const name = [
    isToday && t("picker.today"),
    label,
    t("desk.strip.arrivals", { count }),
  ];
  // The weeks on either side can be swiped to and tapped, but are not in the keyboard's way.
  const offset = nightsBetween(strip.week, date);
  const aside = (offset < 0 || offset >= 7) && {
    "aria-hidden": true,
    tabIndex: -1,
  };
  const namesMonth = day === 1 || (offset % 7 === 0 && !isToday);

  return (
    <Touchable
      {...aside}
      dataSet={{ date }}
      label={name.filter(Boolean).join(", ")}
      selected={isPicked}
      disabled={date < strip.first || date > strip.last}
      onPress={() => strip.pick(isPicked ? undefined : date)}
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
          count > 0 && (isPicked ? styles.pickedDot : styles.busyDot),
        ]}
      />
    </Touchable>
  );
}
