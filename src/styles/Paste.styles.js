import { StyleSheet } from "react-native";

export default StyleSheet.create({
  messages: { height: 220 },
});
