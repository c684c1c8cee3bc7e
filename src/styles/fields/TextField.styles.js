import { StyleSheet } from "react-native";
import { space, TOUCH } from "../theme";

export default StyleSheet.create({
  eye: { position: "absolute", top: 2, right: 2 },
  besideEye: { paddingRight: TOUCH + space.xs },
});
