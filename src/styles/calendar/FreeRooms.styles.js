import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  panel: { gap: space.sm },
  days: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  day: { flex: 1, alignItems: "center" },
  caption: { flex: 1 },
  step: { backgroundColor: colors.tray },
  count: { minWidth: 80, textAlign: "center" },
});
