import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
  },
  outside: { position: "absolute", inset: 0, cursor: "auto" },
  card: {
    width: "100%",
    maxWidth: 460,
    flexShrink: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  dark: { maxWidth: 380, backgroundColor: colors.dark },
  header: {
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: 20,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
  onDark: { color: colors.white },
  scroll: { flexGrow: 0 },
  body: { gap: space.md, paddingHorizontal: 20, paddingBottom: 20 },
  darkBody: { paddingHorizontal: space.sm, paddingBottom: space.md },
  actions: {
    justifyContent: "flex-end",
    paddingHorizontal: 20,
    paddingBottom: 20,
  },
});
