import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "./theme";

export const ROW_BUTTON_WIDTH = 80;

export default StyleSheet.create({
  button: {
    minWidth: ROW_BUTTON_WIDTH,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  primary: { backgroundColor: colors.navy, borderColor: colors.navy },
  secondary: { backgroundColor: colors.card, borderColor: colors.line },
  low: { minHeight: 32 },
  label: { fontSize: 13, fontWeight: "800" },
  onPrimary: { color: colors.white },
});
