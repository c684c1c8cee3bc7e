import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

export default StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH + space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  title: { width: "36%" },
  value: { flex: 1 },
});
