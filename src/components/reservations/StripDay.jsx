import { useContext } from "react";
import { View } from "react-native";
import { nightsBetween, weekdayOf } from "../../../rules/dates.js";
import { StripContext } from "../../lib/desk/stripContext";
import styles from "../../styles/reservations/StripDay.styles";
import Text from "../Text";
import Touchable from "../Touchable";

export default function StripDay({ date: { dateString: date, day } }) {
  const strip = useContext(StripContext);
  const { t, format } = strip;
  const offset = nightsBetween(strip.week, date);
  // Only the weeks on either side can be swiped into view.
  if (offset < -7 || offset >= 14 || date < strip.first || date > strip.last) {
    return <View style={styles.day} />;
  }

  const isToday = date === strip.today;
  const isPicked = date === strip.picked;
  const count = strip.arrivals.get(date) ?? 0;
  const ink = isPicked ? styles.pickedText : isToday && styles.todayText;
  const face = (
    <>
      <Text
        variant="caption"
        muted
        style={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {isToday ? t("picker.today") : format.weekday(weekdayOf(date))}
      </Text>
      <Text variant="heading" style={ink} maxFontSizeMultiplier={1.2}>
        {day}
      </Text>
      <View
        style={[
          styles.dot,
          count > 0 && (isPicked ? styles.pickedDot : styles.busyDot),
        ]}
      />
    </>
  );

  if (offset < 0 || offset >= 7) {
    return (
      <View aria-hidden style={styles.day}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      label={[
        isToday && t("picker.today"),
        format.day(date),
        t("desk.strip.arrivals", { count }),
      ]
        .filter(Boolean)
        .join(", ")}
      selected={isPicked}
      onPress={() => strip.onPick(isPicked ? undefined : date)}
      style={[styles.day, isToday && styles.today, isPicked && styles.picked]}
    >
      {face}
    </Touchable>
  );
}
