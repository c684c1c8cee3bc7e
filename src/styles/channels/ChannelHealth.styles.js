import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  names: { flex: 1 },
  facts: { gap: space.xs },
});
