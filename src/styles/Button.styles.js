import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "./theme";

export default StyleSheet.create({
  button: { borderRadius: radius.md, maxWidth: "100%" },
  outlined: { borderColor: colors.line },
  content: { minHeight: TOUCH },
  label: { fontSize: 14, fontWeight: "800", marginHorizontal: space.lg },
  besideIcon: { marginLeft: 22 },
  disabledOnDark: { color: colors.faint },
});
