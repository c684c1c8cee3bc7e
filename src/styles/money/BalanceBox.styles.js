import { StyleSheet } from "react-native";
import { radius, space, tones } from "../theme";

export default StyleSheet.create({
  box: {
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.accent.soft,
  },
});
