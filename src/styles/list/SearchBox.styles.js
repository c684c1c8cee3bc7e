import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  input: {
    height: TOUCH,
    paddingLeft: 40,
    paddingRight: space.md,
    borderWidth: 1,
    borderColor: colors.faint,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    color: colors.text,
    // Under 16 px, Safari zooms the page in on a field.
    fontSize: 16,
  },
  besideClear: { paddingRight: TOUCH },
  side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  start: { left: space.md, pointerEvents: "none" },
  end: { right: 0 },
});
