import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { placeOfRow } from "../../lib/calendar/cellWords";
import { useFormat } from "../../lib/format";
import styles from "../../styles/calendar/DropTarget.styles";
import {
  LANE_HEIGHT,
  NIGHT_WIDTH,
} from "../../styles/calendar/NightGrid.styles";
import { colors, tones } from "../../styles/theme";
import { TONE_ICONS } from "../../styles/toneIcons";
import Icon from "../Icon";
import Text from "../Text";

const TONES = {
  free: "success",
  givesWay: "success",
  doubt: "warning",
  full: "danger",
  taken: "danger",
};
// Near the last night, words that start with the outline would be cut off.
const NIGHTS_FOR_WORDS = 7;

/** The nights that a dragged stay would take in the row under the mouse, and whether it can have them. */
export default function DropTarget({ target, row, nights }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { index, start, end, verdict, date } = target;
  const tone = TONES[verdict];
  const color = tones[tone].solid;
  const top = index * LANE_HEIGHT;
  const left = start * NIGHT_WIDTH;
  const side =
    start + NIGHTS_FOR_WORDS > nights
      ? { right: (nights - end) * NIGHT_WIDTH }
      : { left };
  const says = t(`grid.drop.${verdict}`, { date: date && format.day(date) });
  return (
    <>
      <View
        style={[
          styles.outline,
          { top, left, width: (end - start) * NIGHT_WIDTH, borderColor: color },
        ]}
      />
      <View
        role="status"
        style={[
          styles.words,
          index === 0 ? styles.below : styles.above,
          { top, backgroundColor: color, ...side },
        ]}
      >
        <Icon name={TONE_ICONS[tone]} size={14} color={colors.white} />
        <Text variant="label" numberOfLines={1} style={styles.text}>
          {`${placeOfRow(row)} · ${says}`}
        </Text>
      </View>
    </>
  );
}
