import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.sm },
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  week: {
    flexGrow: 1,
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  slot: { flex: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  notes: { gap: space.xs, paddingHorizontal: space.sm },
});
