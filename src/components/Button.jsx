import { memo } from "react";
import { Button as PaperButton } from "react-native-paper";
import { useOnline } from "../lib/offline/online";
import { useSteadyHandler } from "../lib/steadyHandler";
import styles from "../styles/Button.styles";
import { colors, tones } from "../styles/theme";

const filled = (buttonColor) => ({
  mode: "contained",
  buttonColor,
  textColor: colors.white,
});

const KINDS = {
  primary: filled(colors.navy),
  accent: filled(colors.accentText),
  danger: filled(tones.danger.solid),
  secondary: {
    mode: "outlined",
    buttonColor: colors.card,
    textColor: colors.text,
  },
  quiet: { mode: "text", textColor: colors.accentText },
  onDark: filled(colors.glass),
};

// Paper's button is a dozen components, so it is drawn again only when its look changes.
const DrawnButton = memo(function DrawnButton({
  label,
  kind = "primary",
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
  const hasIcon = Boolean(props.icon || loading);
  return (
    <PaperButton
      {...KINDS[kind]}
      {...props}
      accessibilityLabel={accessibilityLabel}
      loading={loading}
      disabled={isDisabled}
      // Still enabled while it loads, so that it keeps the keyboard's focus.
      onPress={() => loading || onPress()}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, kind === "secondary" && styles.outlined, style]}
      contentStyle={styles.content}
      labelStyle={[
        styles.label,
        hasIcon && styles.besideIcon,
        isDisabled && kind === "onDark" && styles.disabledOnDark,
      ]}
    >
      {label}
    </PaperButton>
  );
});

export default function Button({ onPress, ...props }) {
  return <DrawnButton {...props} onPress={useSteadyHandler(onPress)} />;
}
