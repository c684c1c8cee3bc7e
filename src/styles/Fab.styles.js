import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  fab: {
    position: "absolute",
    right: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: "0 4px 12px rgba(15, 23, 42, 0.3)",
  },
});
