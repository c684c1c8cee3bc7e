import { StyleSheet } from "react-native";

export default StyleSheet.create({
  named: { flexDirection: "row", alignItems: "center", gap: 6, flexShrink: 1 },
  mark: { alignItems: "center", justifyContent: "center" },
  initials: { fontWeight: "900" },
});
