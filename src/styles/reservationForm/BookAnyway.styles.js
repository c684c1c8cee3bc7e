import { StyleSheet } from "react-native";

export default StyleSheet.create({
  banner: { alignItems: "center" },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
