import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";
import { DAY_HEIGHT } from "./StripDay.styles";

export const weekTheme = {
  calendarBackground: colors.card,
  // The library's week has margins that leave no room for 44 px days on a phone.
  stylesheet: { expandable: { main: { week: { flexDirection: "row" } } } },
};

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
});
