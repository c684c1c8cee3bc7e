import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
