import { StyleSheet } from "react-native";
import { radius, space, TOUCH } from "./theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    // A thumb's height, without pushing its neighbours apart.
    marginVertical: -space.sm,
    borderRadius: radius.sm,
  },
  title: { flex: 1 },
});
