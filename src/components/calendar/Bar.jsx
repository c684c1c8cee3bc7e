import { View } from "react-native";
import { flagsOf, sourceLabel } from "../../lib/desk/stayWords";
import styles from "../../styles/calendar/Bar.styles";
import { colors, tones } from "../../styles/theme";
import Icon from "../Icon";
import Text from "../Text";

const STATUS_ICONS = {
  checked_in: "bed",
  checked_out: "check",
  no_show: "account-off",
};

function lookOf({ stay, closure }, entry, words) {
  if (closure) {
    const text = closure.note || words.t("desk.calendar.closed");
    return { text, icon: "lock", fill: colors.line, ink: colors.text };
  }
  const name = stay.guestName ?? sourceLabel(stay, words);
  return {
    text: name,
    mark: stay.guestName && entry?.initials,
    icon: flagsOf(stay)[0]?.icon ?? STATUS_ICONS[stay.status],
    fill: stay.overbooked ? tones.danger.solid : (entry?.color ?? colors.navy),
    ink: colors.white,
  };
}

/** A stay or a closure. `entry` is the catalogue's for the stay's channel. */
export default function Bar({ bar, entry, words }) {
  const { text, mark, icon, fill, ink } = lookOf(bar, entry, words);
  const isLong = bar.end - bar.start > 1;
  // One night has room for a name, or for a warning.
  const showsIcon = icon && (isLong || bar.stay?.overbooked);
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
    variant: "label",
  };
  return (
    <View
      style={[
        styles.bar,
        isLong && styles.long,
        bar.startsEarlier && styles.openStart,
        bar.endsLater && styles.openEnd,
        { backgroundColor: fill },
      ]}
    >
      {showsIcon && <Icon name={icon} size={14} color={ink} />}
      <Text {...line} style={[styles.text, { color: ink }]}>
        {text}
      </Text>
      {isLong && mark && (
        <Text {...line} style={[styles.mark, { color: ink }]}>
          {mark}
        </Text>
      )}
    </View>
  );
}
