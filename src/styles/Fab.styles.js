import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  beside: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: space.xs,
    gap: space.sm,
  },
  fab: {
    width: 52,
    height: 52,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: "0 2px 6px rgba(15, 23, 42, 0.3)",
  },
});
