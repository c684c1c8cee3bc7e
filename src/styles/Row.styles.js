import { StyleSheet } from "react-native";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
  share: { flex: 1, minWidth: 0 },
});
