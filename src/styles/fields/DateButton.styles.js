import { StyleSheet } from "react-native";
import { colors, radius, tones } from "../theme";

export default StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.faint,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: tones.danger.solid },
  date: { fontSize: 15, fontWeight: "600" },
});
