import { StyleSheet } from "react-native";

export default StyleSheet.create({
  origin: { flex: 1 },
  words: { gap: 2 },
});
