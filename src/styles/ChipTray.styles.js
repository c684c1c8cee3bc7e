import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  tray: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingVertical: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.tray,
    overflow: "hidden",
  },
  chips: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 6,
    paddingHorizontal: space.sm,
  },
  unfolded: { flex: 1, flexWrap: "wrap" },
});
