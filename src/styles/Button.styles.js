import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "./theme";

export default StyleSheet.create({
  button: { borderRadius: radius.md, maxWidth: "100%" },
  outlined: { borderColor: colors.line },
  content: { minHeight: TOUCH },
  label: { fontSize: 14, fontWeight: "800", marginHorizontal: space.lg },
  besideIcon: { marginLeft: 22 },
  // The same size filled or outlined, so that a row keeps its height when the button changes.
  small: {
    minWidth: 80,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.sm,
  },
  narrow: { minHeight: TOUCH - 2 },
  low: { minHeight: 30 },
  smallLabel: { fontSize: 13, marginHorizontal: 6, marginVertical: 0 },
  iconAlone: { marginLeft: space.xxl, marginRight: 0 },
});
