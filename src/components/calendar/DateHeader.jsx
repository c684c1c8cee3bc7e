import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { calendarDay } from "../../../rules/dates.js";
import { freeWords } from "../../lib/calendar/freeCounts";
import { useFormat } from "../../lib/format";
import styles from "../../styles/calendar/DateHeader.styles";
import { NIGHT_WIDTH } from "../../styles/calendar/NightGrid.styles";
import Text from "../Text";
import Touchable from "../Touchable";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** `days` have their `dayMarks`, and `free` is `freeByDay`'s. Under each date is a line for each of `kinds`. */
function DateHeader({
  days,
  drawnNights,
  today,
  picked,
  free,
  kinds,
  scrollX,
  onPick,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasHoliday = days.some(({ holiday }) => holiday);

  function column({ date, label, tone, holiday }, night) {
    const day = calendarDay(date);
    const isToday = date === today;
    const ink = isToday && styles.todayText;
    const { counts } = free[night];
    return (
      <Touchable
        key={date}
        label={`${label}, ${freeWords(free[night], t)}`}
        selected={date === picked}
        // The month view has the same days for the keyboard, and none of them out of sight.
        tabIndex={-1}
        onPress={() => onPick(date)}
        style={[styles.column, date === picked && styles.picked]}
      >
        <View style={[styles.day, isToday && styles.today]}>
          <Text {...FIXED_SIZE} variant="caption" tone={tone} style={ink}>
            {isToday ? t("picker.today") : format.weekday(day.day())}
          </Text>
          <Text {...FIXED_SIZE} variant="heading" tone={tone} style={ink}>
            {day.format(day.date() === 1 ? "M/D" : "D")}
          </Text>
        </View>
        {hasHoliday && (
          <Text {...FIXED_SIZE} tone={tone} style={styles.holiday}>
            {holiday?.short ?? "\u00a0"}
          </Text>
        )}
        {kinds.map((kind) => (
          <Text
            {...FIXED_SIZE}
            key={kind}
            variant="label"
            tone={!counts ? "neutral" : counts[kind] ? "success" : "danger"}
            style={styles.free}
          >
            {counts ? (counts[kind] ?? "\u00a0") : "?"}
          </Text>
        ))}
      </Touchable>
    );
  }

  const follow = useMemo(
    () => ({ transform: [{ translateX: Animated.multiply(scrollX, -1) }] }),
    [scrollX],
  );
  return (
    <View style={styles.window}>
      <Animated.View
        style={[styles.days, { width: days.length * NIGHT_WIDTH }, follow]}
      >
        {days.slice(0, drawnNights).map(column)}
      </Animated.View>
    </View>
  );
}

export default memo(DateHeader);
