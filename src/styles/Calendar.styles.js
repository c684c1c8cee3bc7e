import { StyleSheet } from "react-native";

export default StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  calendar: { flex: 1 },
});
