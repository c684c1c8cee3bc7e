import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  event: {
    gap: 2,
    paddingLeft: space.md,
    borderLeftColor: colors.line,
    borderLeftWidth: 2,
  },
});
