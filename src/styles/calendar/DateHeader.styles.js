import { StyleSheet } from "react-native";
import { colors, radius } from "../theme";
import { NIGHT_WIDTH } from "./NightGrid.styles";

export default StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  days: { flexDirection: "row" },
  day: {
    width: NIGHT_WIDTH - 4,
    margin: 2,
    paddingVertical: 2,
    alignItems: "center",
    borderRadius: radius.sm,
  },
  today: { backgroundColor: colors.accentText },
  todayText: { color: colors.white },
  free: { textAlign: "center", paddingBottom: 2 },
});
