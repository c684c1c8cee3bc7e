import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  preset: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  presetWords: { flexShrink: 1 },
});
