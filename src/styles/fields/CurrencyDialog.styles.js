import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 44,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
});
