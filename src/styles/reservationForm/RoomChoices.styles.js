import { StyleSheet } from "react-native";
import { colors, doubtLook, radius, space, tones, TOUCH } from "../theme";

export default StyleSheet.create({
  field: { gap: space.sm },
  options: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  slot: { width: "50%", padding: space.xs },
  option: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  full: { backgroundColor: tones.neutral.soft, borderColor: colors.border },
  doubt: doubtLook,
  picked: { backgroundColor: colors.navy, borderColor: colors.navy },
  pickedText: { color: colors.white },
});
