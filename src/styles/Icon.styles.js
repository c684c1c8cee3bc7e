import { StyleSheet } from "react-native";

export default StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: "none" },
});
