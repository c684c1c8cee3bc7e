import { StyleSheet } from "react-native";
import { colors, radius, space, tones } from "../theme";

export default StyleSheet.create({
  // Under 16 px, Safari zooms the page in on a field.
  input: { minWidth: 0, fontSize: 16, backgroundColor: colors.card },
  line: { height: 48 },
  tall: { minHeight: 96 },
  content: { minWidth: 0, width: "100%", flexShrink: 1 },
  tallContent: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  outline: { borderRadius: radius.md },
  locked: { borderColor: colors.border, backgroundColor: tones.neutral.soft },
});
