import { StyleSheet } from "react-native";
import { colors, space } from "./theme";

export const DETAIL_BESIDE_FROM = 1100;

export default StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  list: { flex: 1 },
  pane: { flex: 1, borderLeftColor: colors.border, borderLeftWidth: 1 },
  days: { gap: space.sm },
  hidden: { display: "none" },
});
