import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.page,
    contain: "strict",
  },
  covered: { contentVisibility: "hidden" },
});
