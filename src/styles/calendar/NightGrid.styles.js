import { Platform, StyleSheet } from "react-native";
import { colors, TOUCH } from "../theme";

export const NIGHT_WIDTH = 52;
export const NAMES_WIDTH = 98;
export const LANE_HEIGHT = TOUCH;

// To a browser, a box with hidden overflow can be scrolled: focus shifts it, and sticky words stick to it.
export const clipped = {
  overflow: Platform.select({ web: "clip", default: "hidden" }),
};

const names = {
  borderRightColor: colors.line,
  borderRightWidth: 1,
  backgroundColor: colors.card,
};

export default StyleSheet.create({
  grid: { flex: 1, borderTopColor: colors.line, borderTopWidth: 1 },
  names: { ...names, width: NAMES_WIDTH },
  wideNames: { ...names, width: 168 },
  body: { flexDirection: "row", alignItems: "flex-start" },
  nights: { flexDirection: "row", backgroundColor: colors.card },
  night: {
    width: NIGHT_WIDTH,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  today: { backgroundColor: colors.accentSoft },
  picked: {
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderLeftColor: colors.accent,
    borderRightColor: colors.accent,
  },
});
