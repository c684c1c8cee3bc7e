import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  facts: { gap: space.xs, paddingHorizontal: space.md },
});
