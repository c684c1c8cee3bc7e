import { StyleSheet } from "react-native";

export default StyleSheet.create({
  action: { flexGrow: 1 },
});
