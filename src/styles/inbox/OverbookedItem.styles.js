import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  sideBySide: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  side: { flexGrow: 1, flexBasis: "40%", minWidth: 140 },
});
