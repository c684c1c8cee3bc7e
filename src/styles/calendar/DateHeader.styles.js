import { StyleSheet } from "react-native";
import { colors, radius } from "../theme";
import { clipped, NIGHT_WIDTH } from "./NightGrid.styles";

export default StyleSheet.create({
  window: { flex: 1, ...clipped },
  days: { flexDirection: "row" },
  column: { width: NIGHT_WIDTH, paddingBottom: 2 },
  picked: {
    backgroundColor: colors.accentSoft,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: "solid",
    outlineColor: colors.accent,
  },
  day: {
    margin: 2,
    paddingVertical: 2,
    alignItems: "center",
    borderRadius: radius.sm,
  },
  today: { backgroundColor: colors.accentText },
  todayText: { color: colors.white },
  holiday: { marginTop: -2, fontSize: 11, lineHeight: 14, textAlign: "center" },
  free: { textAlign: "center" },
});
