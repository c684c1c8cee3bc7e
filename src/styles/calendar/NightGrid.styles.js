import { StyleSheet } from "react-native";
import { colors, space, tones, TOUCH } from "../theme";

export const NIGHT_WIDTH = 52;
export const LANE_HEIGHT = TOUCH;

const names = {
  borderRightColor: colors.line,
  borderRightWidth: 1,
  backgroundColor: colors.card,
};

export default StyleSheet.create({
  grid: { flex: 1, borderTopColor: colors.line, borderTopWidth: 1 },
  head: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  corner: {
    justifyContent: "flex-end",
    alignItems: "flex-end",
    paddingHorizontal: space.sm,
    paddingBottom: 2,
  },
  topRoom: { alignSelf: "flex-start", marginBottom: "auto", marginTop: 2 },
  names: { ...names, width: 98 },
  wideNames: { ...names, width: 168 },
  body: { flexDirection: "row", alignItems: "flex-start" },
  nights: { flexDirection: "row", backgroundColor: colors.card },
  night: {
    width: NIGHT_WIDTH,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  weekend: { backgroundColor: tones.neutral.soft },
  today: { backgroundColor: colors.accentSoft },
});
