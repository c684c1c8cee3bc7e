import { StyleSheet } from "react-native";
import { radius, space, tones } from "./theme";

export default StyleSheet.create({
  link: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.neutral.soft,
  },
  value: { flex: 1, minWidth: 0 },
});
