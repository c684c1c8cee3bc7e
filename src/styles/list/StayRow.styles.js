import { StyleSheet } from "react-native";
import { colors, radius } from "../theme";

export const ROW_INSET = 10;

export default StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  last: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  hovered: { backgroundColor: colors.page },
  open: {
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 3px 0 0 ${colors.accent}`,
  },
  // The button is taller than the two lines beside it.
  call: { marginTop: -10, marginLeft: -6 },
  lowName: { fontSize: 14, lineHeight: 17 },
  lowCall: { width: 32, height: 32 },
});
