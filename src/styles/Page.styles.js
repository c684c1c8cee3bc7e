import { StyleSheet } from "react-native";
import { colors, space } from "./theme";

export default StyleSheet.create({
  footer: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerColumn: {
    width: "100%",
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});
