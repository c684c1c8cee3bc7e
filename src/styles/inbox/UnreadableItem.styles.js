import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  sideBySide: { flexDirection: "row", flexWrap: "wrap", gap: space.lg },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: space.md },
  form: { flexBasis: 340 },
});
