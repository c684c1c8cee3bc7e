import { StyleSheet } from "react-native";
import { radius, space, tones } from "../theme";

export default StyleSheet.create({
  row: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.neutral.soft,
  },
  words: { flex: 1 },
});
