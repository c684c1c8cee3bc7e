import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  lines: { gap: 6 },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
  },
  amount: { fontVariant: ["tabular-nums"] },
  total: { paddingTop: 6, borderTopWidth: 1, borderColor: colors.border },
});
