import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "../theme";

// Filled, so that it does not look like a holiday's red name.
const tag = (backgroundColor) => ({
  paddingHorizontal: 3,
  borderRadius: 4,
  backgroundColor,
  color: colors.navy,
  fontWeight: "700",
});

export default StyleSheet.create({
  day: {
    alignSelf: "stretch",
    minHeight: TOUCH,
    alignItems: "center",
    // The numbers stand in one line, with a note under them or without.
    paddingTop: 9,
  },
  between: { backgroundColor: `${colors.accent}38` },
  end: { borderRadius: radius.md, backgroundColor: colors.accent },
  number: { fontSize: 15, fontWeight: "700", color: colors.white },
  note: { fontSize: 11, lineHeight: 13, color: colors.onDark },
  full: tag(colors.dangerOnDark),
  doubt: tag(colors.warningOnDark),
  dot: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
  },
  onEnd: { color: colors.navy },
});
