import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  section: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
});
