import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH,
    paddingHorizontal: space.lg,
  },
  current: { backgroundColor: colors.accent },
  title: { flex: 1, fontSize: 15, fontWeight: "700" },
  group: {
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.dark,
  },
});
