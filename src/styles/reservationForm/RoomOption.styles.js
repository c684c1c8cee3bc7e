import { StyleSheet } from "react-native";
import { colors, doubtLook, radius, space, tones, TOUCH } from "../theme";

export default StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flex: 1 },
  price: { fontVariant: ["tabular-nums"] },
  full: { backgroundColor: tones.neutral.soft, borderColor: colors.border },
  doubt: doubtLook,
  picked: { backgroundColor: colors.navy, borderColor: colors.navy },
  pickedText: { color: colors.white },
});
