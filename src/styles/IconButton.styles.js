import { StyleSheet } from "react-native";
import { radius, TOUCH } from "./theme";

export default StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
