import { Text as NativeText } from "react-native";
import styles from "../styles/Text.styles";
import { tones } from "../styles/theme";

export default function Text({
  variant = "body",
  tone,
  muted,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.base,
        styles[variant],
        (muted || variant === "caption") && styles.muted,
        tone && { color: tones[tone].solid },
        style,
      ]}
    />
  );
}
