import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

export default StyleSheet.create({
  line: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1, justifyContent: "center", minHeight: TOUCH },
});
