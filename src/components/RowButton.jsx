import { ActivityIndicator } from "react-native";
import styles from "../styles/RowButton.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * The button in a list's row, where Paper's would be a third of the row's time. It keeps its
 * width: an icon or the spinner takes the label's place.
 */
export default function RowButton({
  label,
  accessibilityLabel = label,
  kind = "primary",
  icon,
  isLow,
  loading,
  onPress,
  ...props
}) {
  const color = kind === "primary" ? colors.white : colors.text;
  function content() {
    if (loading) return <ActivityIndicator size={16} color={color} />;
    if (icon) return <Icon name={icon} size={16} color={color} />;
    return (
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, kind === "primary" && styles.onPrimary]}
      >
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      {...props}
      label={accessibilityLabel}
      // Still enabled while it loads, so that it keeps the keyboard's focus.
      onPress={() => loading || onPress()}
      style={[styles.button, styles[kind], isLow && styles.low]}
    >
      {content()}
    </Touchable>
  );
}
