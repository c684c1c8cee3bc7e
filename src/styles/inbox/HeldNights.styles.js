import { StyleSheet } from "react-native";
import { doubtLook, radius, space, tones } from "../theme";

export default StyleSheet.create({
  box: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: tones.neutral.soft,
  },
  held: doubtLook,
});
