import { StyleSheet } from "react-native";
import { colors, space } from "./theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 60,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  titles: { flex: 1 },
  title: { color: colors.white },
  subtitle: { color: colors.onDark },
  body: { flex: 1 },
});
