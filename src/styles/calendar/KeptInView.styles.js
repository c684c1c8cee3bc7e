import { StyleSheet } from "react-native";
import { space } from "../theme";
import { clipped } from "./NightGrid.styles";

export default StyleSheet.create({
  track: { flex: 1, ...clipped },
  words: { flexDirection: "row", alignItems: "center", gap: 3 },
  // A sticky box stops at its parent's end. So the words are as wide as the track, in a parent twice that.
  runway: { width: "200%" },
  sticky: { position: "sticky", left: space.sm, width: "50%" },
});
