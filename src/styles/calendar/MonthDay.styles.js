import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";

export default StyleSheet.create({
  day: {
    flexGrow: 1,
    minHeight: 88,
    gap: 2,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
  },
  wide: { paddingHorizontal: space.sm },
  picked: {
    backgroundColor: colors.accentSoft,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: "solid",
    outlineColor: colors.accent,
  },
  number: { alignSelf: "center", minWidth: 28, textAlign: "center" },
  today: {
    borderRadius: radius.sm,
    backgroundColor: colors.accentText,
    color: colors.white,
  },
  note: { minHeight: 14, fontSize: 11, lineHeight: 14, textAlign: "center" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 20,
    borderRadius: 6,
  },
});
