import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, gap: 2 },
});
