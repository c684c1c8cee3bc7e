import { StyleSheet } from "react-native";
import { colors, space, tones, TOUCH } from "../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    backgroundColor: tones.danger.solid,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  text: { color: colors.white },
  open: { textDecorationLine: "underline" },
});
