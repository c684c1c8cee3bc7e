import { StyleSheet } from "react-native";
import { colors, radius, space, tones, TOUCH } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  label: { fontWeight: "700" },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  on: { alignItems: "flex-end", backgroundColor: tones.success.solid },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
