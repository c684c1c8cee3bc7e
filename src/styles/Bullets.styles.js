import { StyleSheet } from "react-native";
import { space } from "./theme";

export default StyleSheet.create({
  list: { gap: space.xs },
  item: { flexDirection: "row", gap: space.sm },
  line: { flex: 1 },
});
