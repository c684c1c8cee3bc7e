import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  steps: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  number: {
    minWidth: 20,
    lineHeight: 20,
    borderRadius: radius.pill,
    overflow: "hidden",
    textAlign: "center",
    color: colors.white,
    backgroundColor: colors.navy,
  },
  words: { flex: 1 },
});
