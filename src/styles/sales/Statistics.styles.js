import { StyleSheet } from "react-native";
import { TOUCH } from "../theme";

export default StyleSheet.create({
  tabs: { justifyContent: "center" },
  allYears: { lineHeight: TOUCH, textAlign: "center" },
});
