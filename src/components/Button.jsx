import { ActivityIndicator, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useOnline } from "../lib/offline/online";
import styles, { INKS } from "../styles/Button.styles";
import Icon from "./Icon";
import Text from "./Text";

const ICON_SIZE = 16;

/**
 * Built on Paper's ripple: its whole button copies the theme and animates a shadow, which was an eighth of opening a stay.
 * In a list, `size` is "narrow" or "low". Such a button keeps its width: an icon takes the label's place.
 */
export default function Button({
  label,
  kind = "primary",
  size,
  icon,
  onPress,
  loading,
  disabled,
  needsServer,
  accessibilityLabel = label,
  style,
  ...props
}) {
  const online = useOnline();
  const isDisabled = Boolean(disabled || (needsServer && !online));
  const { color, ripple } = INKS[kind];
  const sign = loading ? (
    <ActivityIndicator size={ICON_SIZE} color={color} />
  ) : (
    Boolean(icon) && <Icon name={icon} size={ICON_SIZE} color={color} />
  );
  return (
    <View
      style={[
        styles.button,
        styles[kind],
        size && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <TouchableRipple
        {...props}
        role="button"
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        // Still enabled while it loads, so that it keeps the keyboard's focus.
        onPress={() => loading || onPress()}
        rippleColor={ripple}
        style={[
          styles.target,
          styles[size],
          kind === "secondary" && styles.outline,
        ]}
      >
        <View style={styles.content}>
          {sign}
          {!(size && sign) && (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={[styles.label, size && styles.smallLabel, { color }]}
            >
              {label}
            </Text>
          )}
        </View>
      </TouchableRipple>
    </View>
  );
}
