import { StyleSheet } from "react-native";
import { colors, doubtLook, radius, space, tones } from "../theme";
import { clipped } from "./NightGrid.styles";

export default StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginHorizontal: 2,
    marginVertical: 5,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    ...clipped,
  },
  long: { paddingHorizontal: 6 },
  doubt: { ...doubtLook, justifyContent: "center" },
  block: {
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.card,
  },
  shared: {
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dotted",
    borderColor: colors.placeholder,
    backgroundColor: tones.neutral.soft,
  },
  openStart: {
    marginLeft: 0,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
  openEnd: {
    marginRight: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  moveSign: { marginHorizontal: -4 },
  text: { flex: 1, fontSize: 12 },
  mark: { fontSize: 11, fontWeight: "400" },
});
