import { StyleSheet } from "react-native";

export default StyleSheet.create({
  titles: { flex: 1 },
  figure: { textAlign: "right", fontVariant: ["tabular-nums"] },
  net: { fontWeight: "800" },
});
