import { StyleSheet } from "react-native";

export default StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
