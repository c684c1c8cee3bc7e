import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import styles from "../../styles/fields/PickerDay.styles";
import Text from "../Text";
import Touchable from "../Touchable";

export const PickerState = createContext(null);

export default function PickerDay({ date: { dateString: date, day } }) {
  const { t } = useTranslation();
  const { from, to, min, max, marks, today, format, onPick } = use(PickerState);
  const isEnd = date === from || date === to;
  const mark = marks.get(date);
  const note = mark ? t(`picker.${mark}`) : date === today && t("picker.today");
  return (
    <Touchable
      testID={`day-${date}`}
      label={[format.day(date), note].filter(Boolean).join(", ")}
      selected={isEnd}
      disabled={date < min || date > max}
      onPress={() => onPick(date)}
      style={[
        styles.day,
        from < date && date < to && styles.between,
        isEnd && styles.end,
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        style={[styles.number, styles[mark], isEnd && styles.onEnd]}
      >
        {day}
      </Text>
      {Boolean(note) && (
        <Text
          maxFontSizeMultiplier={1.3}
          style={[styles.note, styles[mark], isEnd && styles.onEnd]}
        >
          {note}
        </Text>
      )}
    </Touchable>
  );
}
