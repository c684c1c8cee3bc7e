import { View } from "react-native";
import { takerLabel } from "../../lib/calendar/cellWords";
import { channelLabel } from "../../lib/stay/doubtWords";
import { movesFrom } from "../../lib/calendar/dragMove";
import { flagsOf, sourceLabel } from "../../lib/stay/stayWords";
import styles from "../../styles/calendar/Bar.styles";
import { colors, tones } from "../../styles/theme";
import { BLOCK_ICON, DOUBT_ICON } from "../../styles/toneIcons";
import Icon from "../Icon";
import Text from "../Text";
import KeptInView from "./KeptInView";

const STATUS_ICONS = {
  checked_in: "bed",
  checked_out: "check",
  no_show: "account-off",
};

function lookOf(bar, entry, words) {
  const { stay, closure, doubt, block, shared } = bar;
  if (shared) {
    const others = bar.others > 0 ? ` +${bar.others}` : "";
    return {
      text: `${shared.roomName}${others} · ${takerLabel(shared, words)}`,
      shortText: shared.roomName,
      icon: shared.doubt ? DOUBT_ICON : "link-variant",
      outline: shared.doubt ? styles.doubt : styles.shared,
      ink: shared.doubt ? tones.warning.solid : colors.muted,
    };
  }
  if (closure) {
    const text = closure.note || words.t("desk.calendar.closed");
    const mark = bar.count > 1 && `×${bar.count}`;
    return { text, mark, icon: "lock", fill: colors.line, ink: colors.text };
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
    mark: stay.units > 1 ? `×${stay.units}` : stay.guestName && entry?.initials,
    icon: flagsOf(stay)[0]?.icon ?? STATUS_ICONS[stay.status],
    fill: stay.overbooked ? tones.danger.solid : (entry?.color ?? colors.navy),
    ink: colors.white,
  };
}

/** A bar of lib/calendar/bars.js. `entry` is the catalogue's for its channel. */
export default function Bar({ bar, entry, words }) {
  const { text, shortText, mark, icon, fill, outline, ink } = lookOf(
    bar,
    entry,
    words,
  );
  const { stay } = bar;
  const nights = bar.end - bar.start;
  const isLong = nights > 1;
  // A one-night bar has room for a name or a warning, not both.
  const warns = stay?.overbooked || stay?.unitClash;
  const showsIcon = icon && (isLong || (outline && !shortText) || warns);
  const showsText = isLong || !outline || Boolean(shortText);
  const showsMark = mark && nights > (outline ? 2 : 1);
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
    variant: "label",
  };
  // A one-night bar has no room for this sign, so only its square end shows the move.
  const moveSign = isLong && (
    <View style={styles.moveSign}>
      <Icon name="chevron-double-right" size={14} color={ink} />
    </View>
  );
  const label = (
    <>
      {showsIcon && <Icon name={icon} size={14} color={ink} />}
      {showsText && (
        <Text {...line} style={[styles.text, { color: ink }]}>
          {nights > 2 ? text : (shortText ?? text)}
        </Text>
      )}
    </>
  );
  return (
    <View
      dataSet={stay && movesFrom(stay, words.today) && { bar: bar.key }}
      style={[
        styles.bar,
        isLong && styles.long,
        (bar.startsEarlier || stay?.movesIn) && styles.openStart,
        (bar.endsLater || stay?.movesOn) && styles.openEnd,
        outline ?? { backgroundColor: fill },
      ]}
    >
      {stay?.movesIn && !bar.startsEarlier && moveSign}
      {isLong ? <KeptInView bar={bar}>{label}</KeptInView> : label}
      {showsMark && (
        <Text {...line} style={[styles.mark, { color: ink }]}>
          {mark}
        </Text>
      )}
      {stay?.movesOn && !bar.endsLater && moveSign}
    </View>
  );
}
