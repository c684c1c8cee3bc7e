import { StyleSheet } from "react-native";
import { colors, space } from "../theme";
import { LANE_HEIGHT } from "./NightGrid.styles";

export default StyleSheet.create({
  lane: {
    position: "absolute",
    left: 0,
    right: 0,
    height: LANE_HEIGHT,
    flexDirection: "row",
  },
  lastLane: { borderBottomColor: colors.line, borderBottomWidth: 1 },
  name: { alignItems: "center", paddingHorizontal: space.sm },
  full: { backgroundColor: colors.tray, opacity: 0.6 },
  hovered: { backgroundColor: colors.accent, opacity: 0.3 },
  dimmed: { opacity: 0.8 },
});
