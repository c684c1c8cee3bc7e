import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { calendarDay } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import styles from "../../styles/calendar/DateHeader.styles";
import { NIGHT_WIDTH } from "../../styles/calendar/NightGrid.styles";
import Text from "../Text";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function DateHeader({ days, today, free, scrollX }) {
  const { t } = useTranslation();
  const format = useFormat();

  function column({ date, label }, night) {
    const day = calendarDay(date);
    const isToday = date === today;
    const ink = isToday && styles.todayText;
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={t("desk.calendar.dayFree", {
          date: label,
          count: free[night],
        })}
      >
        <View style={[styles.day, isToday && styles.today]}>
          <Text {...FIXED_SIZE} variant="caption" muted style={ink}>
            {isToday ? t("picker.today") : format.weekday(day.day())}
          </Text>
          <Text {...FIXED_SIZE} variant="heading" style={ink}>
            {day.format(day.date() === 1 ? "M/D" : "D")}
          </Text>
        </View>
        <Text
          {...FIXED_SIZE}
          variant="label"
          tone={free[night] ? "success" : "danger"}
          style={styles.free}
        >
          {free[night]}
        </Text>
      </View>
    );
  }

  const follow = {
    transform: [{ translateX: Animated.multiply(scrollX, -1) }],
  };
  return (
    <View style={styles.window}>
      <Animated.View
        style={[styles.days, { width: days.length * NIGHT_WIDTH }, follow]}
      >
        {days.map(column)}
      </Animated.View>
    </View>
  );
}

export default memo(DateHeader);
