import { StyleSheet } from "react-native";
import { colors, radius } from "../theme";

export const DAY_HEIGHT = 46;

export default StyleSheet.create({
  day: {
    width: "100%",
    maxWidth: 72,
    height: DAY_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
  },
  weekday: { fontSize: 12, lineHeight: 15 },
  number: { lineHeight: 19 },
  withMonth: { fontSize: 12 },
  today: { backgroundColor: colors.accentSoft },
  todayText: { color: colors.accentText },
  picked: { backgroundColor: colors.accentText },
  pickedText: { color: colors.white },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  busyDot: { backgroundColor: colors.accent },
  pickedDot: { backgroundColor: colors.white },
});
