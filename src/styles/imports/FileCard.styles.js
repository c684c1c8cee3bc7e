import { StyleSheet } from "react-native";

export default StyleSheet.create({
  name: { flex: 1 },
});
