import { StyleSheet } from "react-native";
import { colors, radius, space, tones, TOUCH } from "./theme";

export const SMALL_BUTTON_WIDTH = 80;

const SMALL = { paddingHorizontal: 6, borderRadius: radius.sm };

const ON_FILL = { color: colors.white, ripple: "rgba(255, 255, 255, 0.2)" };
const onLight = (color) => ({ color, ripple: "rgba(15, 23, 42, 0.12)" });

/** For each kind, the colours of its label and of a press. */
export const INKS = {
  primary: ON_FILL,
  accent: ON_FILL,
  danger: ON_FILL,
  onDark: ON_FILL,
  secondary: onLight(colors.text),
  quiet: onLight(colors.accentText),
  muted: onLight(colors.muted),
};

export default StyleSheet.create({
  button: {
    minWidth: 64,
    maxWidth: "100%",
    borderRadius: radius.md,
    overflow: "hidden",
  },
  primary: { backgroundColor: colors.navy },
  accent: { backgroundColor: colors.accentText },
  danger: { backgroundColor: tones.danger.solid },
  onDark: { backgroundColor: colors.glass },
  secondary: { backgroundColor: colors.card },
  outline: { borderWidth: 1, borderColor: colors.line },
  disabled: { opacity: 0.45 },
  target: {
    flexGrow: 1,
    minHeight: TOUCH,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  label: { fontWeight: "800", userSelect: "none" },
  small: { minWidth: SMALL_BUTTON_WIDTH, borderRadius: radius.sm },
  narrow: SMALL,
  low: { ...SMALL, minHeight: 32 },
  smallLabel: { fontSize: 13 },
});
