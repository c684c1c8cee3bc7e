import { StyleSheet } from "react-native";
import { radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  brief: { fontSize: 12, lineHeight: 16 },
});
