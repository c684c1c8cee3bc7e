import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  answer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    rowGap: space.xs,
  },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  // On one line, the words take all that is left.
  means: { flexGrow: 1000, flexShrink: 1, flexBasis: 240 },
});
