import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  // In line with the words beside the icon.
  under: { paddingLeft: 18 + space.sm },
  way: { alignSelf: "flex-start", marginVertical: space.xs },
});
