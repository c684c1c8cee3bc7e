import { StyleSheet } from "react-native";
import { colors, TOUCH } from "../theme";
import { DAY_HEIGHT } from "./StripDay.styles";

export const weekTheme = {
  calendarBackground: colors.page,
  // The library's week has margins that leave no room for 44 px days on a phone.
  stylesheet: { expandable: { main: { week: { flexDirection: "row" } } } },
};

export default StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center" },
  // On a phone the arrows give way before the days do.
  arrow: { flexShrink: 100, minWidth: 24 },
  weeks: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 7 * TOUCH,
    height: DAY_HEIGHT,
    overflow: "hidden",
  },
});
