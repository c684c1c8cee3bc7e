import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  unplaced: { borderStyle: "dashed", borderColor: colors.faint },
  facts: { flexGrow: 1, gap: 2, padding: space.md, borderRadius: radius.md },
  answers: { gap: space.xs, padding: space.sm, paddingTop: 0 },
});
