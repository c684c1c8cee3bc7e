import { StyleSheet } from "react-native";
import { colors, SIDEBAR_WIDTH, space } from "../theme";

export default StyleSheet.create({
  drawer: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.navy,
  },
  menu: { flex: 1 },
  header: {
    gap: 2,
    padding: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.dark,
  },
  property: { color: colors.white },
  account: { color: colors.onDark },
  role: { color: colors.accent },
  rows: { paddingVertical: space.sm },
});
