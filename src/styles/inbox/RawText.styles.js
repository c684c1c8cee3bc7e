import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  frame: {
    flexGrow: 0,
    maxHeight: 124,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  tall: { maxHeight: 360 },
  content: { padding: space.md },
});
