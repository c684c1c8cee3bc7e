import { StyleSheet } from "react-native";
import { colors, space, tones, TOUCH } from "../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  offline: { backgroundColor: tones.warning.solid },
  notSaved: { minHeight: TOUCH, backgroundColor: tones.danger.solid },
  text: { color: colors.white },
  facts: { flex: 1 },
});
