import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "./theme";

export default StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 280,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
