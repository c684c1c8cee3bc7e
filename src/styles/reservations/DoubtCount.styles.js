import { StyleSheet } from "react-native";
import { doubtLook, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  row: {
    ...doubtLook,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
