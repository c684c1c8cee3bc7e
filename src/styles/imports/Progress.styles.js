import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  frame: { gap: space.sm, minHeight: TOUCH, justifyContent: "center" },
  track: { height: space.sm },
  bar: {
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tray,
  },
});
