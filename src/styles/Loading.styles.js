import { StyleSheet } from "react-native";
import { space } from "./theme";

export default StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
