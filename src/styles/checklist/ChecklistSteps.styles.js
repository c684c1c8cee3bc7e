import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  step: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
  close: { alignSelf: "center", marginTop: space.xs, marginBottom: -space.md },
});
