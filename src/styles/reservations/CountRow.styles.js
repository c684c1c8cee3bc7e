import { StyleSheet } from "react-native";
import { radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
