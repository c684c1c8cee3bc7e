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
  heading: { backgroundColor: tones.neutral.soft },
  namedLane: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  lastLane: { borderBottomColor: colors.line, borderBottomWidth: 1 },
  name: { alignItems: "center", paddingHorizontal: space.sm },
  // "Unassigned" is one long word.
  warning: { paddingRight: 0 },
  underHeading: { paddingLeft: space.lg },
  gap: { alignItems: "center", justifyContent: "center" },
  full: shaded,
  none: shaded,
  doubt: { backgroundColor: tones.warning.soft },
  hovered: { backgroundColor: colors.accent, opacity: 0.3 },
  dimmed: { opacity: 0.8 },
});
