import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export const BESIDE_FROM = 960;

export default StyleSheet.create({
  parts: { gap: space.lg },
  beside: { flexDirection: "row" },
  part: { gap: space.md },
  original: { flex: 4 },
  form: { flex: 5 },
  again: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tray,
  },
});
