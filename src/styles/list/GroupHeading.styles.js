import { StyleSheet } from "react-native";
import { colors, radius, tones } from "../theme";
import { ROW_INSET } from "./StayRow.styles";

export default StyleSheet.create({
  heading: {
    marginTop: 6,
    paddingVertical: 2,
    paddingLeft: ROW_INSET,
    paddingRight: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: tones.neutral.soft,
  },
  // As wide as a row's badge and guest.
  title: { flexGrow: 1, flexBasis: 30, minWidth: 0 },
  column: { fontSize: 12 },
});
