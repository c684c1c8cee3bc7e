import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  head: { paddingBottom: space.sm },
  row: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { fontSize: 12, textAlign: "right", fontVariant: ["tabular-nums"] },
});
