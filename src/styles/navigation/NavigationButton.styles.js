import { StyleSheet } from "react-native";
import { colors, radius } from "../theme";

export default StyleSheet.create({
  button: { marginLeft: -10 },
  dot: {
    position: "absolute",
    top: 8,
    right: 6,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.navy,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
});
