import { StyleSheet } from "react-native";

export default StyleSheet.create({
  tile: { flexBasis: 150 },
});
