import { StyleSheet } from "react-native";

export default StyleSheet.create({
  words: { flex: 1 },
});
