import { StyleSheet } from "react-native";
import { space, tones } from "../theme";

export default StyleSheet.create({
  card: { backgroundColor: tones.warning.soft },
  lines: { gap: space.xs },
});
