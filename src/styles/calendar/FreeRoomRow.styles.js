import { StyleSheet } from "react-native";
import { colors, doubtLook, radius, space, tones } from "../theme";

export default StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  doubt: doubtLook,
  full: { borderColor: colors.border, backgroundColor: tones.neutral.soft },
  wide: { flex: 1 },
  facts: { marginRight: space.sm },
});
