import { StyleSheet } from "react-native";
import { colors, type } from "./theme";

export default StyleSheet.create({
  ...type,
  base: { color: colors.text, flexShrink: 1 },
  muted: { color: colors.muted },
});
