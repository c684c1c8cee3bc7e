import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  line: {
    gap: 2,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
});
