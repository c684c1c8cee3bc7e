import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { dayMarks } from "../../lib/calendar/dayMarks";
import styles from "../../styles/fields/PickerDay.styles";
import { tonesOnDark } from "../../styles/theme";
import Text from "../Text";
import Touchable from "../Touchable";

export const PickerState = createContext(null);

export default function PickerDay({ date: { dateString: date, day } }) {
  const { t } = useTranslation();
  const { from, to, min, max, marks, today, format, onPick } = use(PickerState);
  const isEnd = date === from || date === to;
  const mark = marks.get(date);
  const { tone, holiday, label } = dayMarks(date, { t, format });
  const state = mark
    ? t(`picker.${mark}`)
    : date === today && t("picker.today");
  const note = state || holiday?.short;
  const ink = isEnd ? styles.onEnd : tone && { color: tonesOnDark[tone] };
  return (
    <Touchable
      testID={`day-${date}`}
      label={[label, state].filter(Boolean).join(", ")}
      selected={isEnd}
      disabled={date < min || date > max}
      onPress={() => onPick(date)}
      style={[
        styles.day,
        from < date && date < to && styles.between,
        isEnd && styles.end,
      ]}
    >
      <Text maxFontSizeMultiplier={1.3} style={[styles.number, ink]}>
        {day}
      </Text>
      {Boolean(note) && (
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={[styles.note, (isEnd || !state) && ink, styles[mark]]}
        >
          {note}
        </Text>
      )}
      {/* Another word has replaced the holiday's name, so a dot marks it: colour alone is not enough. */}
      {holiday && state && (
        <View style={[styles.dot, { backgroundColor: ink.color }]} />
      )}
    </Touchable>
  );
}
