import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: space.md },
});
