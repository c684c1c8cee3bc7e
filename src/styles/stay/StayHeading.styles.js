import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  lines: { flex: 1, gap: 2 },
  name: { flex: 1 },
});
