import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

export default StyleSheet.create({
  month: { color: colors.white },
  // Room for six weeks and two lines of holidays, so that the arrows stay put from month to month.
  calendar: { minHeight: 6 * (TOUCH + 2), paddingLeft: 0, paddingRight: 0 },
  holidays: {
    minHeight: 36,
    paddingHorizontal: space.md,
    color: colors.dangerOnDark,
  },
});

export const calendarTheme = {
  calendarBackground: colors.dark,
  weekVerticalMargin: 1,
};
