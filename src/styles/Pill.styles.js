import { StyleSheet } from "react-native";
import { radius, space } from "./theme";

export default StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  small: { paddingVertical: 1, paddingHorizontal: space.sm },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "800" },
});
