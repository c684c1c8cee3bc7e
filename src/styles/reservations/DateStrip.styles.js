import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";
import { DAY_HEIGHT } from "./StripDay.styles";

export const weekTheme = { calendarBackground: colors.card };

export default StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  head: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, alignItems: "flex-start", paddingLeft: space.xs },
  month: { paddingLeft: space.sm },
  weeks: { height: DAY_HEIGHT, overflow: "hidden" },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
