import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
});
