import { StyleSheet } from "react-native";
import { colors, doubtLook, radius, space, tones } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  doubt: doubtLook,
  full: { borderColor: colors.border, backgroundColor: tones.neutral.soft },
  room: { flex: 1 },
  offer: { alignItems: "flex-end", maxWidth: "50%" },
});
