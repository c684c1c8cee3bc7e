import { StyleSheet } from "react-native";

export default StyleSheet.create({
  // Level with the number, below the field's label.
  left: { marginTop: 36 },
});
