import { StyleSheet } from "react-native";
import { space } from "../theme";

const CODE_SIZE = 208;

export default StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.lg,
  },
  words: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
  code: { width: CODE_SIZE, height: CODE_SIZE },
});
