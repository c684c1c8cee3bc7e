import { StyleSheet } from "react-native";
import { colors, radius, space } from "./theme";

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignSelf: "stretch",
    minHeight: 60,
    justifyContent: "center",
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  text: { textAlign: "center" },
  label: { fontSize: 12, lineHeight: 16 },
  onSelected: { color: colors.white },
});
