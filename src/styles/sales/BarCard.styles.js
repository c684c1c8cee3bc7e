import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  chart: { minHeight: 185, overflow: "hidden" },
  axis: { fontSize: 11, color: colors.muted, textAlign: "center" },
});
