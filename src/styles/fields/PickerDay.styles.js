import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "../theme";

export default StyleSheet.create({
  day: {
    alignSelf: "stretch",
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
  },
  between: { backgroundColor: `${colors.accent}38` },
  end: { borderRadius: radius.md, backgroundColor: colors.accent },
  number: { fontSize: 15, fontWeight: "700", color: colors.white },
  note: { fontSize: 11, lineHeight: 13, color: colors.onDark },
  full: { color: colors.dangerOnDark },
  doubt: { color: colors.warningOnDark },
  onEnd: { color: colors.navy },
});
