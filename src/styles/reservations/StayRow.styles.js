import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  open: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  top: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderRadius: radius.lg,
  },
  foot: {
    minHeight: TOUCH,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.sm,
  },
  waiting: { paddingHorizontal: space.lg, paddingBottom: space.md },
  money: { flex: 1 },
});
