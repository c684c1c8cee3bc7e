import { StyleSheet } from "react-native";

export default StyleSheet.create({
  stay: { flex: 1 },
});
