import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  group: { gap: space.sm, maxWidth: 420 },
  button: { flexGrow: 1 },
});
