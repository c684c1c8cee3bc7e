import { StyleSheet } from "react-native";
import { colors, space, tones } from "../theme";
import { LANE_HEIGHT } from "./NightGrid.styles";

const shaded = { backgroundColor: colors.tray, opacity: 0.6 };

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
  full: shaded,
  none: shaded,
  doubt: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.warning.soft,
  },
  hovered: { backgroundColor: colors.accent, opacity: 0.3 },
  dimmed: { opacity: 0.8 },
});
