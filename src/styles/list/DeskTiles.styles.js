import { StyleSheet } from "react-native";
import { TOUCH } from "../theme";

export default StyleSheet.create({
  tile: { minHeight: TOUCH, flexBasis: "auto", paddingVertical: 0 },
});
