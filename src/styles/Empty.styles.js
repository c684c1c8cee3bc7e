import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.tray,
  },
  words: { maxWidth: 400, textAlign: "center" },
  actions: { justifyContent: "center", marginTop: space.sm },
});
