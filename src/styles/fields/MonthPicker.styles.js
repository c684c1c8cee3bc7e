import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

export default StyleSheet.create({
  month: { color: colors.white },
  weekday: {
    flex: 1,
    paddingVertical: space.sm,
    textAlign: "center",
    color: colors.onDark,
  },
  // Room for six weeks, so that the arrows stay put from month to month.
  calendar: { minHeight: 6 * (TOUCH + 2), paddingLeft: 0, paddingRight: 0 },
});

export const calendarTheme = {
  calendarBackground: colors.dark,
  weekVerticalMargin: 1,
};
