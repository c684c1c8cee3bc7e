import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  fact: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  label: { width: 104, paddingTop: 1 },
  value: { flex: 1, fontWeight: "600" },
  // A 44 px button beside a 20 px line.
  control: { marginVertical: -space.md },
});
