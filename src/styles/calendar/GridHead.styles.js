import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  head: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  corner: {
    justifyContent: "flex-end",
    alignItems: "flex-end",
    paddingHorizontal: space.sm,
    paddingBottom: 2,
  },
  topRoom: { alignSelf: "flex-start", marginBottom: "auto", marginTop: 2 },
});
