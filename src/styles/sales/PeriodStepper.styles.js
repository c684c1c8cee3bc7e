import { StyleSheet } from "react-native";

export default StyleSheet.create({
  stepper: { justifyContent: "center" },
  label: { minWidth: 160, flexShrink: 1, textAlign: "center" },
});
