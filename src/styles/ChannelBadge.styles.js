import { StyleSheet } from "react-native";

export default StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 6 },
  named: { flexShrink: 1 },
  mark: { alignItems: "center", justifyContent: "center" },
  initials: { fontWeight: "900" },
});
