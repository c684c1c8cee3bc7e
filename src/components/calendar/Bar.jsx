import { View } from "react-native";
import { channelLabel } from "../../lib/desk/doubtWords";
import { flagsOf, sourceLabel } from "../../lib/desk/stayWords";
import styles from "../../styles/calendar/Bar.styles";
import { colors, tones } from "../../styles/theme";
import { BLOCK_ICON, DOUBT_ICON } from "../../styles/toneIcons";
import Icon from "../Icon";
import Text from "../Text";

const STATUS_ICONS = {
  checked_in: "bed",
  checked_out: "check",
  no_show: "account-off",
};

function lookOf({ stay, closure, doubt, block }, entry, words) {
  if (closure) {
    const text = closure.note || words.t("desk.calendar.closed");
    return { text, icon: "lock", fill: colors.line, ink: colors.text };
  }
  if (doubt) {
    return {
      text: words.t("desk.doubt.label"),
      mark: entry?.initials,
      icon: DOUBT_ICON,
      outline: styles.doubt,
      ink: tones.warning.solid,
    };
  }
  if (block) {
    const text = channelLabel(block, words);
    return { text, icon: BLOCK_ICON, outline: styles.block, ink: colors.muted };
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

/** A stay, closure, doubt or own block. `entry` is the catalogue's for its channel. */
export default function Bar({ bar, entry, words }) {
  const { text, mark, icon, fill, outline, ink } = lookOf(bar, entry, words);
  const nights = bar.end - bar.start;
  const isLong = nights > 1;
  // One night has room for a name, or for a warning.
  const showsIcon = icon && (isLong || outline || bar.stay?.overbooked);
  const showsText = isLong || !outline;
  const showsMark = mark && nights > (outline ? 2 : 1);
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
        outline ?? { backgroundColor: fill },
      ]}
    >
      {showsIcon && <Icon name={icon} size={14} color={ink} />}
      {showsText && (
        <Text {...line} style={[styles.text, { color: ink }]}>
          {text}
        </Text>
      )}
      {showsMark && (
        <Text {...line} style={[styles.mark, { color: ink }]}>
          {mark}
        </Text>
      )}
    </View>
  );
}
