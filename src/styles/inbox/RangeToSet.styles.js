import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  range: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
  done: { textDecorationLine: "line-through" },
});
