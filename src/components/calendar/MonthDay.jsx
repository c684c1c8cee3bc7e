import { View } from "react-native";
import { calendarDay } from "../../../rules/dates.js";
import { dayMarks } from "../../lib/calendar/dayMarks";
import { freeKindsIn, freeWords } from "../../lib/calendar/freeCounts";
import styles from "../../styles/calendar/MonthDay.styles";
import { tones } from "../../styles/theme";
import { DOUBT_ICON, UNIT_ICONS } from "../../styles/toneIcons";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** `free` is the night's entry of `freeByDay`, without `counts` where the device does not know it. */
export default function MonthDay({
  date,
  free,
  isPicked,
  isWide,
  words,
  onPress,
}) {
  const { t, today } = words;
  const { tone, holiday, label } = dayMarks(date, words);
  const isToday = date === today;
  const isPast = date < today;

  const tag = (tagTone, text, icon) => (
    <View
      key={icon}
      style={[styles.tag, { backgroundColor: tones[tagTone].soft }]}
    >
      {icon && <Icon name={icon} size={13} color={tones[tagTone].solid} />}
      {Boolean(text) && (
        <Text {...FIXED_SIZE} variant="label" tone={tagTone}>
          {text}
        </Text>
      )}
    </View>
  );

  function vacancy({ counts, hasDoubt }) {
    if (!counts) return tag("neutral", "?");
    const kinds = freeKindsIn(counts);
    const count = (kind) =>
      isWide
        ? t(`desk.calendar.units.${kind}`, { count: counts[kind] })
        : counts[kind];
    if (kinds.length === 0 && !hasDoubt) {
      return tag("neutral", t("desk.calendar.night.full"));
    }
    return [
      ...kinds.map((kind) => tag("success", count(kind), UNIT_ICONS[kind])),
      hasDoubt && tag("warning", isWide && t("desk.doubt.label"), DOUBT_ICON),
    ];
  }

  const name = [
    isToday && t("picker.today"),
    label,
    !isPast && freeWords(free, t),
  ];
  return (
    <Touchable
      testID={`month-${date}`}
      label={name.filter(Boolean).join(", ")}
      selected={isPicked}
      disabled={isPast}
      onPress={onPress}
      style={[styles.day, isWide && styles.wide, isPicked && styles.picked]}
    >
      <Text
        {...FIXED_SIZE}
        variant="heading"
        tone={tone}
        style={[styles.number, isToday && styles.today]}
      >
        {calendarDay(date).date()}
      </Text>
      <Text
        {...FIXED_SIZE}
        tone={holiday ? tone : "accent"}
        style={styles.note}
      >
        {holiday?.short ?? (isToday && t("picker.today"))}
      </Text>
      {!isPast && vacancy(free)}
    </Touchable>
  );
}
